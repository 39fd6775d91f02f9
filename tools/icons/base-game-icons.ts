import { fileURLToPath } from 'node:url';
import manifest from 'minecraft-textures/manifest/26.3.json' with { type: 'json' };
import potionManifest from 'minecraft-textures/manifest/potions/26.3.json' with { type: 'json' };
import sharp from 'sharp';
import { parseHexColor, scaleColor } from './rendering/color.ts';
import { RGBA_CHANNEL_COUNT } from './rendering/shape.ts';
import type { ItemIcon } from './write-atlases.ts';

const ITEM_IDS = new Set(manifest.items.map(({ id }) => id));

async function readTexture(fileName: string): Promise<Uint8Array> {
  const filePath = fileURLToPath(import.meta.resolve(`minecraft-textures/assets/${fileName}`));
  return sharp(filePath).ensureAlpha().raw().toBuffer();
}

export function hasBaseGameIcon(itemId: string): boolean {
  return ITEM_IDS.has(itemId);
}

/** The newest manifest covers the earlier game versions too, since an item has one id in all. */
export async function loadBaseGameIcons(): Promise<ItemIcon[]> {
  return Promise.all(
    manifest.items.map(async ({ id, texture }) => ({
      itemId: id,
      pixels: await readTexture(texture),
    })),
  );
}

async function readPotionTexture(itemId: string, potionId: string): Promise<Uint8Array> {
  const entry = potionManifest.items.find(({ id, potion }) => id === itemId && potion === potionId);
  if (!entry) throw new Error(`minecraft-textures has no ${itemId} of ${potionId}.`);
  return readTexture(entry.texture);
}

/**
 * The icon of a potion or tipped arrow with its liquid in `tint`. The liquid is where two potions'
 * icons differ. Fire resistance has full red, so its red channel is the liquid's shading.
 */
export async function tintBaseGameIcon(itemId: string, tint: string): Promise<Uint8Array> {
  const pixels = await readPotionTexture(itemId, 'minecraft:fire_resistance');
  const otherPixels = await readPotionTexture(itemId, 'minecraft:swiftness');
  const color = parseHexColor(tint);
  for (let offset = 0; offset < pixels.length; offset += RGBA_CHANNEL_COUNT) {
    const red = pixels[offset] ?? 0;
    if (red !== otherPixels[offset]) pixels.set(scaleColor(color, red / 255), offset);
  }
  return pixels;
}
