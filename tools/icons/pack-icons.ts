import { BASE_PACK_ID } from '@village-planner/catalog/items';
import { loadBaseGameIcons, tintBaseGameIcon } from './base-game-icons.ts';
import { readIconFile } from './icon-file.ts';
import { renderShape } from './rendering/shape.ts';
import { SHAPE_NAMES, SHAPES } from './shapes/index.ts';
import type { ItemIcon } from './write-atlases.ts';

/** Drawn icons are ordered by shape, so that similar items share an atlas. */
export async function loadPackIcons(packId: string): Promise<ItemIcon[]> {
  const entries = readIconFile(packId);
  const drawnIcons = entries
    .filter((entry) => 'shape' in entry)
    .sort((left, right) => SHAPE_NAMES.indexOf(left.shape) - SHAPE_NAMES.indexOf(right.shape))
    .map(({ id, shape, colors, markColor }) => ({
      itemId: id,
      pixels: renderShape(SHAPES[shape], colors, markColor),
    }));
  const tintedIcons = await Promise.all(
    entries
      .filter((entry) => 'tint' in entry)
      .map(async ({ id, baseItemId, tint }) => ({
        itemId: id,
        pixels: await tintBaseGameIcon(baseItemId, tint),
      })),
  );
  const baseGameIcons = packId === BASE_PACK_ID ? await loadBaseGameIcons() : [];
  return [...baseGameIcons, ...drawnIcons, ...tintedIcons];
}
