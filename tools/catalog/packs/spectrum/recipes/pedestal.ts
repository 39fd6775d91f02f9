import { createInput, createLabel } from '../../../recipes/draft-builders.ts';
import type { ProcessDraft } from '../../../recipes/draft.ts';
import { extendFormat, type LayoutReader } from '../../../recipes/parsing/layouts.ts';
import { BASIC_PEDESTAL, definePedestal } from './processes.ts';

const POWDER_BY_COLOR = {
  cyan: 'spectrum:topaz_powder',
  magenta: 'spectrum:amethyst_powder',
  yellow: 'spectrum:citrine_powder',
  black: 'spectrum:onyx_powder',
  white: 'spectrum:moonstone_powder',
};

function defineTier(process: ProcessDraft, nameEn: string, nameEs: string) {
  return {
    process,
    requirement: createLabel(`Pedestal tier: ${nameEn}`, `Nivel del pedestal: ${nameEs}`),
  };
}

const TIERS = {
  basic: defineTier(BASIC_PEDESTAL, 'basic', 'básico'),
  simple: defineTier(definePedestal('spectrum:pedestal_all_basic'), 'simple (CMY)', 'simple (CMY)'),
  advanced: defineTier(
    definePedestal('spectrum:pedestal_onyx'),
    'advanced (onyx)',
    'avanzado (ónice)',
  ),
  complex: defineTier(
    definePedestal('spectrum:pedestal_moonstone'),
    'complex (moonstone)',
    'complejo (piedra lunar)',
  ),
};

export function definePedestalFormat(
  defineLayout: (process: ProcessDraft) => LayoutReader,
): LayoutReader {
  return extendFormat(defineLayout(BASIC_PEDESTAL), (file) => {
    const { process, requirement } = file.get('tier').lookUp(TIERS);
    return {
      process: { ...process, hasRemainders: !file.isTrue('skip_recipe_remainders') },
      inputs: Object.entries(POWDER_BY_COLOR).map(([color, itemId]) =>
        createInput(
          itemId,
          (file.find('colors') ?? file).find(color, `spectrum:${color}`)?.asNumber() ?? 0,
        ),
      ),
      requirements: [requirement],
    };
  });
}
