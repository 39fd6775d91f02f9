import type { LocalizedName, SubstanceKind } from '@village-planner/catalog/recipe-file';
import type { ProcessDraft } from '../draft.ts';
import type { NameLookup } from './name-lookup.ts';

/** The prefixes of the language keys that may name a substance. */
const KEY_PREFIXES: Record<SubstanceKind, string[]> = {
  fluid: ['fluid', 'block'],
  chemical: ['chemical', 'gas', 'infuse_type', 'pigment', 'slurry'],
  energy: [],
};

export type Descriptions = ReturnType<typeof createDescriptions>;

/** Resolves the names and icons of processes and substances. */
export function createDescriptions(
  names: NameLookup,
  itemIds: ReadonlySet<string>,
  substanceNames: Readonly<Record<string, LocalizedName>>,
) {
  function describeProcess(process: ProcessDraft) {
    const { id, stationItemIds, iconItemId = stationItemIds[0] ?? '', usesFuel = false } = process;
    const unknownId = [iconItemId, ...stationItemIds].find((itemId) => !itemIds.has(itemId));
    if (unknownId !== undefined) throw new Error(`Process ${id} has unknown item "${unknownId}".`);
    const name =
      typeof process.name === 'string'
        ? names.getName(process.name)
        : (process.name ?? names.getItemName(iconItemId));
    return { id, name, stationItemIds, iconItemId, usesFuel };
  }

  function describeSubstance(id: string) {
    const [kind, gameId] = id.split('/') as [SubstanceKind, string];
    const keys = KEY_PREFIXES[kind].map((prefix) => `${prefix}.${gameId}`);
    const bucketItemId = `${gameId}_bucket`;
    return {
      id,
      kind,
      name: substanceNames[id] ?? names.getName(...keys),
      bucketItemId: kind === 'fluid' && itemIds.has(bucketItemId) ? bucketItemId : null,
    };
  }

  return { describeProcess, describeSubstance };
}
