import path from 'node:path';
import {
  getIconLocation,
  getIconRef,
  ICON_SIZE,
  WEB_ATLAS_LAYOUT,
} from '@village-planner/catalog/icons';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { loadPackIcons } from './pack-icons.ts';

const CATALOG_DIRECTORY = path.join(import.meta.dirname, '../../packages/catalog');
const SAMPLE_ITEMS = [
  ['minecraft:iron_chain', 'minecraft'],
  ['create:cogwheel', 'create'],
  ['mekanismtools:steel_paxel', 'mekanism'],
  ['primalmagick:hexium_ingot', 'primalmagick'],
];

function openIconRef(iconRef) {
  const [atlasPath, region] = iconRef.split('#xywh=');
  const [left, top, width, height] = region.split(',').map(Number);
  return sharp(path.join(CATALOG_DIRECTORY, atlasPath))
    .extract({ left, top, width, height })
    .resize({ width: ICON_SIZE, kernel: 'nearest' });
}

function openWebIcon(itemId) {
  const { atlasIndex, x, y } = getIconLocation(WEB_ATLAS_LAYOUT, itemId);
  const atlasPath = path.join(CATALOG_DIRECTORY, `generated/icons/web-atlas-${atlasIndex}.webp`);
  return sharp(atlasPath).extract({ left: x, top: y, width: ICON_SIZE, height: ICON_SIZE });
}

/** Flattening discards the colour of transparent pixels, which WebP does not preserve. */
function readVisiblePixels(image) {
  return image.flatten({ background: '#ff00ff' }).raw().toBuffer();
}

async function readSourcePixels(itemId, packId) {
  const { pixels } = (await loadPackIcons(packId)).find((icon) => icon.itemId === itemId);
  return readVisiblePixels(
    sharp(pixels, { raw: { width: ICON_SIZE, height: ICON_SIZE, channels: 4 } }),
  );
}

describe('generated atlases', () => {
  it('give every item but a colourless variant a cell of its own', () => {
    const items = loadItemCatalog().items.filter(({ variant }) => !variant || variant.color);
    const itemIds = [...items.map((item) => item.id), 'other_mod:unknown_item'];
    expect(new Set(itemIds.map(getIconRef)).size).toBe(itemIds.length);
  });

  it("give a colourless variant its base item's cell", () => {
    const variants = loadItemCatalog().items.filter(({ variant }) => variant && !variant.color);
    expect(variants.map(({ id }) => getIconRef(id))).toEqual(
      variants.map(({ variant }) => getIconRef(variant.baseItemId)),
    );
  });

  it.each(SAMPLE_ITEMS)('hold the exact pixels of %s at its icon ref', async (itemId, packId) => {
    expect(await readVisiblePixels(openIconRef(getIconRef(itemId)))).toEqual(
      await readSourcePixels(itemId, packId),
    );
  });

  it.each(SAMPLE_ITEMS)('hold the exact pixels of %s in the web layout', async (itemId, packId) => {
    expect(await readVisiblePixels(openWebIcon(itemId))).toEqual(
      await readSourcePixels(itemId, packId),
    );
  });
});
