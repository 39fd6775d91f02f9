import { defineProcess } from '../../../recipes/draft-builders.ts';

export const FUSION_SHRINE = {
  ...defineProcess('spectrum:fusion_shrine', 'spectrum:fusion_shrine_basalt'),
  name: 'multiblock.spectrum.fusion_shrine',
};
export const SPIRIT_INSTILLER = defineProcess(
  'spectrum:spirit_instiller',
  'spectrum:spirit_instiller',
);
export const TITRATION_BARREL = defineProcess(
  'spectrum:titration_barrel',
  'spectrum:titration_barrel',
);
export const POTION_WORKSHOP = defineProcess(
  'spectrum:potion_workshop',
  'spectrum:potion_workshop',
);
export const ENCHANTER = defineProcess('spectrum:enchanter', 'spectrum:enchanter');

export function definePedestal(stationItemId: string) {
  return {
    ...defineProcess('spectrum:pedestal', stationItemId),
    name: 'block.spectrum.pedestal',
    hasRemainders: true,
  };
}

export const BASIC_PEDESTAL = definePedestal('spectrum:pedestal_basic_amethyst');

/** A process that acts on dropped items, named as Spectrum's recipe viewer names it. */
export function defineDropProcess(path: string, iconItemId: string) {
  return {
    ...defineProcess(`spectrum:${path}`),
    name: `container.spectrum.rei.${path}.title`,
    iconItemId,
  };
}

export function defineDipping(fluid: string) {
  return defineDropProcess(`${fluid}_converting`, `spectrum:${fluid}_bucket`);
}

export const PRIMORDIAL_FIRE = defineDropProcess(
  'primordial_fire_burning',
  'spectrum:primordial_torch',
);
