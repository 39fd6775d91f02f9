import type { ShapeName } from '../../../icons/shapes/index.ts';

export { BLOCK_RULES } from './blocks.ts';
export { ITEM_RULES } from './items.ts';

export const SHAPES_BY_TAG_CATEGORY: Readonly<Record<string, ShapeName>> = {
  dusts: 'dust',
  flowers: 'flower',
  foods: 'soup',
  gems: 'gem',
  ingots: 'ingot',
  leaves: 'leaves',
  logs: 'log',
  nuggets: 'nugget',
  ores: 'ore',
  raw_materials: 'raw_ore',
  rods: 'rod',
  small_flowers: 'flower',
  storage_blocks: 'metal_block',
};

export const SHAPES_BY_TEMPLATE: Readonly<Record<string, ShapeName>> = {
  'block/cube_all': 'stone_block',
  'block/cube_bottom_top': 'stone_block',
  'block/cube_column': 'stone_block',
  'block/template_daylight_detector': 'ritual_plate',
  'block/template_farmland': 'layered_block',
  'item/handheld': 'wand',
  'item/handheld_rod': 'fishing_rod',
  'item/template_skull': 'mob_head',
};
