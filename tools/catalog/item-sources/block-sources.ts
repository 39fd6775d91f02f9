import type { ItemSource } from '@village-planner/catalog/source-file';
import type { Biome } from './biomes.ts';
import type { Candidate, PackContext } from './context.ts';
import type { DataPack } from './data-pack.ts';
import { listDeposits, type Deposit } from './deposits.ts';
import type { LootTool } from './loot-conditions.ts';
import { describeYield, listDrops } from './loot-drops.ts';
import { calculateOreHeights } from './ore-heights.ts';

/** The easiest to come by first. */
const LOOT_TOOLS: readonly LootTool[] = ['plain', 'shears', 'knife', 'silk_touch'];

interface BlockCandidate extends Candidate {
  readonly deposit: Deposit;
}

function findHarvestTool(data: DataPack, blockId: string): ItemSource['harvestTool'] {
  const hasTag = (tagPath: string) =>
    data.listTagMembers('block', `minecraft:${tagPath}`).has(blockId);
  const tool = (['pickaxe', 'shovel', 'axe', 'hoe'] as const).find((name) =>
    hasTag(`mineable/${name}`),
  );
  const tier = (['diamond', 'iron', 'stone'] as const).find((name) => hasTag(`needs_${name}_tool`));
  if (tool === 'pickaxe' && tier) return `${tier}_pickaxe`;
  // Older versions list plants under the axe, although they break at once by hand.
  return hasTag('sword_efficient') || hasTag('crops') ? undefined : tool;
}

/** `tools` are all that make the block drop the item, in the order of `LOOT_TOOLS`. */
function describeTools(
  tools: readonly LootTool[],
  harvestTool: ItemSource['harvestTool'],
): Partial<ItemSource> {
  const [tool] = tools;
  if (tool === 'plain') return { tool: harvestTool };
  if (tool === 'silk_touch') return { tool, harvestTool };
  return { tool, acceptsSilkTouch: tools.includes('silk_touch') || undefined };
}

function listDepositCandidates(context: PackContext, deposit: Deposit): BlockCandidate[] {
  const table = context.data.findEntry('loot_table', deposit.blockId.replace(':', ':blocks/'));
  const drops = LOOT_TOOLS.flatMap((tool) =>
    listDrops(context, table, tool).map((drop) => ({ ...drop, tool })),
  );
  const { harvestTool = findHarvestTool(context.data, deposit.blockId), ...source } =
    deposit.source;
  return [...Map.groupBy(drops, (drop) => drop.itemId).values()].flatMap((itemDrops) => {
    const toolFields = describeTools(
      itemDrops.map((drop) => drop.tool),
      harvestTool,
    );
    return itemDrops.slice(0, 1).map((drop) => ({
      ...drop,
      deposit,
      source: { ...source, ...toolFields, ...describeYield(drop) },
    }));
  });
}

/** Makes one source of the blocks of the same veins that drop the same item. */
function mergeOreBlocks(candidates: readonly BlockCandidate[]): Candidate[] {
  const ore = candidates[0]?.deposit.ore;
  if (!ore) return [];
  const getHeights = (blockIds: string[]) =>
    calculateOreHeights(ore.veins, blockIds, ore.dimension);
  const [first, ...others] = candidates.filter(({ deposit }) => getHeights([deposit.blockId]));
  if (!first) return [];
  const otherBlocks = others.map(({ deposit }) => deposit.blockId);
  const heights = getHeights([first.deposit.blockId, ...otherBlocks]);
  const bestY = first.source.bestY ?? heights?.bestY;
  return [
    {
      ...first,
      source: { ...first.source, ...heights, bestY, ...(others.length > 0 && { otherBlocks }) },
    },
  ];
}

/** Only deposits count, so placing a block and breaking it again is no source. */
export function listBlockCandidates(context: PackContext, biomes: readonly Biome[]): Candidate[] {
  const candidates = listDeposits(context, biomes).flatMap((deposit) =>
    listDepositCandidates(context, deposit),
  );
  const oreGroups = Map.groupBy(
    candidates.filter(({ deposit }) => deposit.ore),
    ({ itemId, deposit }) => [itemId, deposit.ore?.key].join(),
  );
  return [
    ...[...oreGroups.values()].flatMap(mergeOreBlocks),
    ...candidates.filter(({ deposit }) => !deposit.ore),
  ];
}
