import { BASE_PACK_ID } from '@village-planner/catalog/items';
import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import {
  BUCKET_MILLIBUCKETS,
  createInput,
  createLabel,
  createOutput,
  getPath,
} from './draft-builders.ts';
import type { InputDraft, ProcessDraft, ReaderContext, RecipeDraft } from './draft.ts';
import type { NameLookup } from './names/name-lookup.ts';

/* Things that are made in the world and so have no recipe file, by rules that every pack follows. */

export const BUCKET = 'minecraft:bucket';

export function defineWorldProcess(
  id: string,
  iconItemId: string,
  nameEn: string,
  nameEs: string,
): ProcessDraft {
  return { id, stationItemIds: [], iconItemId, name: createLabel(nameEn, nameEs) };
}

export const FILLING = defineWorldProcess('minecraft:filling', BUCKET, 'Filling', 'Llenado');
const STRIPPING = defineWorldProcess(
  'minecraft:stripping',
  'minecraft:iron_axe',
  'Stripping',
  'Descortezado',
);
const OXIDIZING = defineWorldProcess(
  'minecraft:oxidizing',
  'minecraft:clock',
  'Oxidizing',
  'Oxidación',
);

export function createBuiltInRecipe(
  process: ProcessDraft,
  inputs: InputDraft[],
  itemId: string,
  ...requirements: LocalizedName[]
): RecipeDraft {
  const idSuffix = `${getPath(process.id)}/${getPath(itemId)}`;
  return { idSuffix, process, inputs, outputs: [createOutput(itemId)], requirements };
}

/** A mod's buckets that hold a fluid, as opposed to a creature. */
export function listFluidBuckets(packItemIds: ReadonlySet<string>, names: NameLookup) {
  return [...packItemIds]
    .filter((itemId) => itemId.endsWith('_bucket') && !itemId.startsWith(`${BASE_PACK_ID}:`))
    .map((itemId) => ({ itemId, fluidId: itemId.replace(/_bucket$/, '') }))
    .filter(({ fluidId }) => names.hasName(`block.${fluidId}`));
}

function getPreviousOxidationStage(itemId: string): string {
  if (itemId === 'minecraft:exposed_copper') return 'minecraft:copper_block';
  return itemId
    .replace(':exposed_', ':')
    .replace(':weathered_', ':exposed_')
    .replace(':oxidized_', ':weathered_');
}

export function listCommonWorldRecipes({ packItemIds, names }: ReaderContext): RecipeDraft[] {
  /** One recipe for each item whose id `getSourceId` maps to another item of the pack. */
  function listConversions(
    process: ProcessDraft,
    getSourceId: (itemId: string) => string,
    requirement: LocalizedName,
  ): RecipeDraft[] {
    return [...packItemIds].flatMap((itemId) => {
      const sourceId = getSourceId(itemId);
      if (sourceId === itemId || !packItemIds.has(sourceId)) return [];
      return createBuiltInRecipe(process, [createInput(sourceId)], itemId, requirement);
    });
  }

  return [
    ...listConversions(
      STRIPPING,
      (itemId) => itemId.replace('stripped_', ''),
      createLabel('Use any axe on the placed block', 'Usa un hacha en el bloque colocado'),
    ),
    ...listConversions(
      OXIDIZING,
      getPreviousOxidationStage,
      createLabel('Place it outdoors and wait', 'Colócalo al aire libre y espera'),
    ),
    ...listFluidBuckets(packItemIds, names).map(({ itemId, fluidId }) =>
      createBuiltInRecipe(
        FILLING,
        [createInput(BUCKET), createInput(`fluid/${fluidId}`, BUCKET_MILLIBUCKETS)],
        itemId,
      ),
    ),
  ];
}
