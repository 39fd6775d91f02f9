import {
  createInput,
  createLabel,
  defineProcess,
  markKept,
} from '../../../recipes/draft-builders.ts';
import type { RecipeDraft } from '../../../recipes/draft.ts';
import { createBuiltInRecipe, defineWorldProcess } from '../../../recipes/in-world.ts';

const ATTUNEMENT = defineWorldProcess(
  'ae2:attunement',
  'ae2:me_p2p_tunnel',
  'Attunement',
  'Sintonización',
);

function createTunnelRecipe(tunnel: string): RecipeDraft {
  return createBuiltInRecipe(
    ATTUNEMENT,
    [
      createInput('ae2:me_p2p_tunnel'),
      markKept(createInput(`#ae2:p2p_attunements/${tunnel}_p2p_tunnel`)),
    ],
    `ae2:${tunnel}_p2p_tunnel`,
    createLabel('Use the item on the placed tunnel', 'Usa el objeto en el túnel colocado'),
  );
}

/** The condenser accepts any item; cobblestone is what players feed it. */
function createCondenserRecipe(
  itemId: string,
  itemCount: number,
  componentId: string,
): RecipeDraft {
  return createBuiltInRecipe(
    defineProcess('ae2:condenser', 'ae2:condenser'),
    [createInput('minecraft:cobblestone', itemCount), markKept(createInput(componentId))],
    itemId,
    createLabel(
      'Any other item can replace the cobblestone',
      'Cualquier otro objeto puede sustituir a la roca',
    ),
  );
}

export const BUILT_IN_RECIPES = [
  ...['fe', 'fluid', 'item', 'light', 'redstone'].map(createTunnelRecipe),
  createCondenserRecipe('ae2:matter_ball', 256, 'ae2:cell_component_1k'),
  createCondenserRecipe('ae2:singularity', 256_000, 'ae2:cell_component_64k'),
];
