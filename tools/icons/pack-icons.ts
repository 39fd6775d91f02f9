import { BASE_PACK_ID } from '@village-planner/catalog/items';
import { loadBaseGameIcons } from './base-game-icons.ts';
import { readIconFile } from './icon-file.ts';
import { renderShape } from './rendering/shape.ts';
import { SHAPE_NAMES, SHAPES } from './shapes/index.ts';
import type { ItemIcon } from './write-atlases.ts';

/** A mod's icons are ordered by shape, so that similar items share an atlas. */
export async function loadPackIcons(packId: string): Promise<ItemIcon[]> {
  if (packId === BASE_PACK_ID) return loadBaseGameIcons();
  return readIconFile(packId)
    .sort((left, right) => SHAPE_NAMES.indexOf(left.shape) - SHAPE_NAMES.indexOf(right.shape))
    .map(({ id, shape, colors }) => ({ itemId: id, pixels: renderShape(SHAPES[shape], colors) }));
}
