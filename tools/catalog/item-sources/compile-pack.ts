import type { ItemSource, PlaceId } from '@village-planner/catalog/source-file';
import { readBiomes } from './biomes.ts';
import { listBlockCandidates } from './block-sources.ts';
import type { PackContext, SourceDraft } from './context.ts';
import { findLootTableRule, listLootCandidates } from './loot-sources.ts';
import { rankSources } from './rank-sources.ts';
import { listLabelFields, matchesId } from './rules.ts';
import { listTradeCandidates } from './trade-sources.ts';

const PLACE_BY_KIND: Readonly<Record<ItemSource['kind'], PlaceId>> = {
  ore: 'underground',
  block: 'plains',
  crop: 'farms',
  mob: 'mobs',
  trade: 'villagers',
  barter: 'mobs',
  fishing: 'oceans',
  archaeology: 'structures',
  chest: 'structures',
  other: 'base',
  unobtainable: 'unobtainable',
};

function choosePlace({ dimensions, baseRules }: PackContext, source: SourceDraft): PlaceId {
  const richestBiomeId = source.kind === 'block' ? source.biomes?.[0] : undefined;
  return (
    source.place ??
    dimensions.find(({ id }) => id === source.dimension)?.place ??
    baseRules.biomePlaces?.find(
      ({ ids }) => richestBiomeId !== undefined && matchesId(ids, richestBiomeId),
    )?.place ??
    PLACE_BY_KIND[source.kind]
  );
}

function applyItemLabels(
  { rules, hasRecipe }: PackContext,
  itemId: string,
  compiledSources: readonly SourceDraft[],
): SourceDraft[] {
  const labelledSources = listLabelFields(rules.items, itemId).map((fields): SourceDraft => ({
    kind: 'other',
    ...compiledSources.find(({ kind, from }) => kind === fields.kind && from === fields.from),
    ...fields,
  }));
  const sources = [...labelledSources, ...compiledSources];
  if (sources.length > 0) return sources;
  return listLabelFields(rules.fallbackItems, itemId)
    .slice(0, 1)
    .filter(({ kind }) => kind !== 'unobtainable' || !hasRecipe(itemId))
    .map((fields) => ({ kind: 'other', ...fields }));
}

/** Keeps the first source of each block, mob, villager and structure. */
function removeDuplicates(context: PackContext, sources: readonly SourceDraft[]): SourceDraft[] {
  const getKey = ({ kind, from = '', dimension }: SourceDraft) =>
    [kind, findLootTableRule(context, from)?.name?.en ?? from, dimension].join();
  return [...Map.groupBy(sources, getKey).values()].flatMap((group) => group.slice(0, 1));
}

/** By item id, the sources that the pack adds, the usual way first. */
export function compilePack(context: PackContext): Map<string, ItemSource[]> {
  const biomes = readBiomes(context);
  const candidatesByItemId = Map.groupBy(
    [
      ...listBlockCandidates(context, biomes),
      ...listLootCandidates(context, biomes),
      ...listTradeCandidates(context),
    ],
    (candidate) => candidate.itemId,
  );

  const sourcesByItemId = new Map<string, ItemSource[]>();
  for (const itemId of new Set([...context.ownItemIds, ...candidatesByItemId.keys()])) {
    const compiledSources = rankSources(context, candidatesByItemId.get(itemId) ?? []);
    const drafts = context.ownItemIds.has(itemId)
      ? applyItemLabels(context, itemId, compiledSources)
      : compiledSources;
    const sources = removeDuplicates(context, drafts).map((source) => ({
      ...source,
      place: choosePlace(context, source),
    }));
    if (sources.length > 0) sourcesByItemId.set(itemId, sources);
  }
  return sourcesByItemId;
}
