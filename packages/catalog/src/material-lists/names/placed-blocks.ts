import { getItemPath, resolveItemId, type ItemCatalog } from '../../items/index.ts';
import placedBlocks from '../../../data/list-names/placed-blocks.json' with { type: 'json' };
import type { ItemMatch } from '../rows/types.ts';

/** What a player carries to place the blocks that have no item of their own id. */
export interface PlacedBlockRule {
  readonly namespace: string;
  /** Matches the whole path of a block id, or its English name with underscores. */
  readonly pattern: string;
  /** The item, then any second item. `$1` is the pattern's group. Empty: the block takes no item. */
  readonly itemPaths: readonly string[];
  /** The block count need not be the item count, as with water, so the player confirms it. */
  readonly isSuggestion?: boolean;
}

const RULES = placedBlocks.map((rule: PlacedBlockRule) => ({
  ...rule,
  pattern: new RegExp(`^(?:${rule.pattern})$`),
}));

const SECOND_HALF_PATTERN = /\b(half=upper|part=head)\b/;
const COUNT_STATE_PATTERN = /\b(?:candles|pickles|eggs|layers|flower_amount|segment_amount)=(\d)/;
const TWO_BLOCK_ITEM_PATTERN =
  /_(door|bed)$|:(tall_grass|large_fern|sunflower|lilac|rose_bush|peony|pitcher_plant|small_dripleaf)$/;

/** A `blockId` without a namespace may be of any pack. */
export function matchPlacedBlock(blockId: string, catalog: ItemCatalog): ItemMatch | undefined {
  const path = getItemPath(blockId);
  const rule = RULES.find(
    ({ namespace, pattern }) =>
      pattern.test(path) && (blockId === path || blockId === `${namespace}:${path}`),
  );
  if (!rule) return undefined;
  const itemIds = rule.itemPaths.map((itemPath) =>
    resolveItemId(`${rule.namespace}:${path.replace(rule.pattern, itemPath)}`),
  );
  if (!itemIds.every((id) => catalog.findItem(id))) return undefined;
  const [itemId, companionId] = itemIds;
  if (itemId === undefined) return { itemId: null, candidateIds: [], itemsPerBlock: 0 };
  if (rule.isSuggestion) return { itemId: null, candidateIds: itemIds };
  if (companionId === itemId) return { itemId, candidateIds: [], itemsPerBlock: 2 };
  return { itemId, candidateIds: [], companionId };
}

/** `blockState` is such as "facing=north,type=double". */
export function countItemsPerBlock(blockState: string): number {
  if (SECOND_HALF_PATTERN.test(blockState)) return 0;
  if (blockState.includes('type=double')) return 2;
  return Number(COUNT_STATE_PATTERN.exec(blockState)?.[1] ?? 1);
}

export function isTwoBlockItem(itemId: string): boolean {
  return TWO_BLOCK_ITEM_PATTERN.test(itemId);
}
