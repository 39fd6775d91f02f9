import { getItemPath } from '@village-planner/catalog/items';
import { listHabitats, type Biome } from './biomes.ts';
import type { Candidate, PackContext, SourceDraft } from './context.ts';
import { describeYield, listDrops } from './loot-drops.ts';
import {
  listLabelFields,
  matchesId,
  OVERWORLD,
  type LootTableRule,
  type SourceRules,
} from './rules.ts';

const MOB_TABLE_ID = /^(\w+):entities\/(?:natural\/)?(\w+)/;

function getRulesOf({ rules, baseRules }: PackContext, id: string): SourceRules {
  return id.startsWith('minecraft:') ? baseRules : rules;
}

export function findLootTableRule(
  context: PackContext,
  tableId: string,
): LootTableRule | undefined {
  return getRulesOf(context, tableId).lootTables?.find((rule) => matchesId(rule.ids, tableId));
}

/** The base-game table that a mod adds `tableId` to, or else `tableId`. */
function resolveInjectedTable({ rules }: PackContext, tableId: string): string {
  const path = getItemPath(tableId);
  const prefixes = Object.entries(rules.injectedTablePrefixes ?? {}).find(([prefix]) =>
    path.startsWith(prefix),
  );
  return prefixes ? `minecraft:${path.replace(...prefixes)}` : tableId;
}

function describeMob(
  context: PackContext,
  biomes: readonly Biome[],
  mobId: string,
): SourceDraft | undefined {
  const { ignoredMobs, mobDetails } = getRulesOf(context, mobId);
  if (!context.hasMob(mobId) || matchesId(ignoredMobs, mobId)) return undefined;
  const [habitat] = listHabitats(biomes, (biome) => biome.weightByMobId.get(mobId));
  const [details] = listLabelFields(mobDetails, mobId);
  return {
    kind: 'mob',
    from: mobId,
    dimension: habitat?.dimension.id,
    biomes: habitat?.listedBiomeIds,
    ...details,
  };
}

/** Undefined for a table that is only part of others, or that no rule describes. */
function describeTable(
  context: PackContext,
  biomes: readonly Biome[],
  tableId: string,
): SourceDraft | undefined {
  const rule = findLootTableRule(context, tableId);
  if (rule) {
    const { kind, from = tableId, dimension = OVERWORLD } = rule;
    return { kind, from, dimension, tool: kind === 'archaeology' ? 'brush' : undefined };
  }
  const mobId = MOB_TABLE_ID.exec(tableId)?.slice(1).join(':');
  return mobId === undefined ? undefined : describeMob(context, biomes, mobId);
}

/** The drops of mobs, and the loot of chests, bartering, fishing and archaeology. */
export function listLootCandidates(context: PackContext, biomes: readonly Biome[]): Candidate[] {
  return context.data.listOwnEntries('loot_table').flatMap(([tableId, table]) => {
    const source = describeTable(context, biomes, resolveInjectedTable(context, tableId));
    if (!source) return [];
    return listDrops(context, table).map((drop) => ({
      ...drop,
      source: source.kind === 'mob' ? { ...source, ...describeYield(drop) } : source,
    }));
  });
}

/** The chest tables that need a rule to name their structure. */
export function listUnnamedChestIds(context: PackContext): string[] {
  return context.data
    .listOwnEntries('loot_table')
    .map(([tableId]) => resolveInjectedTable(context, tableId))
    .filter(
      (tableId) =>
        tableId.includes(':chests/') &&
        !findLootTableRule(context, tableId) &&
        !matchesId(getRulesOf(context, tableId).ignoredChests, tableId),
    );
}
