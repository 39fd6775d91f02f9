import { fileURLToPath } from 'node:url';
import manifest from 'minecraft-textures/manifest/26.2.json' with { type: 'json' };
import sharp from 'sharp';
import type { ItemIcon } from './write-atlases.ts';

/** The newest manifest covers every game version, since renamed items go by their newest id. */
export async function loadBaseGameIcons(): Promise<ItemIcon[]> {
  return Promise.all(
    manifest.items.map(async ({ id, texture }) => {
      const filePath = fileURLToPath(import.meta.resolve(`minecraft-textures/assets/${texture}`));
      return { itemId: id, pixels: await sharp(filePath).ensureAlpha().raw().toBuffer() };
    }),
  );
}
