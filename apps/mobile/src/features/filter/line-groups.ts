/** An item belongs to the first group that its id names, so `dark_oak` precedes `oak`. */
// prettier-ignore
const NAMED_GROUPS = [
  'dark_oak', 'pale_oak', 'oak', 'spruce', 'birch', 'jungle', 'acacia', 'mangrove', 'cherry',
  'bamboo', 'crimson', 'warped', 'deepslate', 'blackstone', 'cobblestone', 'andesite', 'diorite',
  'granite', 'tuff', 'red_sandstone', 'sandstone', 'end_stone', 'stone', 'concrete', 'terracotta',
  'wool', 'carpet', 'glass', 'copper', 'iron', 'quartz', 'prismarine', 'mud', 'nether_brick', 'brick',
] as const;

export type LineGroup = (typeof NAMED_GROUPS)[number] | 'other';

export function getLineGroup(itemId: string): LineGroup {
  const words = `_${itemId.slice(itemId.indexOf(':') + 1)}_`.replace('_bricks_', '_brick_');
  return NAMED_GROUPS.find((group) => words.includes(`_${group}_`)) ?? 'other';
}
