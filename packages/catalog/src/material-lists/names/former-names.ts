import type { ParsedRow } from '../rows/types.ts';

/** "Oak Wood Plank" shows that a list has the names from before 1.13, as blueprint sites do. */
const FORMER_NAME_PATTERN = /^(oak|spruce|birch|jungle|acacia|dark oak) wood (plank|stair|slab)/i;
/** From the item that has a name now to the item that had it then. */
const RENAMES: readonly (readonly [currentId: RegExp, formerId: string])[] = [
  [/^(minecraft:(?:oak|spruce|birch|jungle|acacia|dark_oak))_wood$/, '$1_log'],
  [/^minecraft:stone_slab$/, 'minecraft:smooth_stone_slab'],
  [/^minecraft:nether_brick$/, 'minecraft:nether_bricks'],
  [/^minecraft:snow$/, 'minecraft:snow_block'],
];
/** A block state in words: "Oak Door (Hinge Left, Upper)". */
const SECOND_HALF_PATTERN = /\b(door|bed) \(([^()]*, )?(upper|head)( half| of the bed)?[,)]/i;

function offerFormerItem(row: ParsedRow, formerId: string): ParsedRow {
  if (row.itemId === null || row.text.includes('minecraft:')) return row;
  return { ...row, itemId: null, candidateIds: [formerId, row.itemId] };
}

function convertFormerRow(row: ParsedRow): ParsedRow {
  if (SECOND_HALF_PATTERN.test(row.text)) return { ...row, itemsPerBlock: 0 };
  const itemId = row.itemId ?? '';
  const rename = RENAMES.find(([pattern]) => pattern.test(itemId));
  return rename ? offerFormerItem(row, itemId.replace(...rename)) : row;
}

/** Leaves for the player to check each name that may be meant as an older game used it. */
export function reviewFormerNames(rows: readonly ParsedRow[]): ParsedRow[] {
  const hasFormerNames = rows.some(({ name }) => FORMER_NAME_PATTERN.test(name));
  const hasGrassBlock = rows.some(({ itemId }) => itemId === 'minecraft:grass_block');
  return rows.map((row) => {
    if (!hasGrassBlock && /^grass$/i.test(row.name))
      return offerFormerItem(row, 'minecraft:grass_block');
    return hasFormerNames ? convertFormerRow(row) : row;
  });
}
