import { findPack } from '@village-planner/catalog/items';
import sharp from 'sharp';
import { ICON_SIZE } from '../../packages/catalog/src/icons/atlas-layout.ts';
import { loadPackIcons } from './pack-icons.ts';
import { RGBA_CHANNEL_COUNT } from './rendering/shape.ts';
import type { ItemIcon } from './write-atlases.ts';

const COLUMN_COUNT = 18;
const CELL_WIDTH = 80;
const CELL_HEIGHT = 90;
const DISPLAY_SIZE = 2 * ICON_SIZE;
const LABEL_LINE_LENGTH = 14;

function getCellOffset(index: number) {
  return {
    left: (index % COLUMN_COUNT) * CELL_WIDTH + (CELL_WIDTH - DISPLAY_SIZE) / 2,
    top: Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT,
  };
}

function formatLabel({ itemId }: ItemIcon, index: number): string {
  const { left, top } = getCellOffset(index);
  const path = itemId.replace(/.*:/, '');
  return `<g transform="translate(${left + DISPLAY_SIZE / 2} ${top + DISPLAY_SIZE})">
    <text y="10">${path.slice(0, LABEL_LINE_LENGTH)}</text>
    <text y="20">${path.slice(LABEL_LINE_LENGTH, 2 * LABEL_LINE_LENGTH)}</text>
  </g>`;
}

async function writeContactSheet(icons: readonly ItemIcon[], filePath: string) {
  const height = Math.ceil(icons.length / COLUMN_COUNT) * CELL_HEIGHT;
  const backgroundSvg = `<svg width="${COLUMN_COUNT * CELL_WIDTH}" height="${height}">
    <rect width="100%" height="100%" fill="#ecebe4"/>
    <g font-family="sans-serif" font-size="10" text-anchor="middle">${icons.map(formatLabel).join('')}</g>
  </svg>`;
  const raw = { width: ICON_SIZE, height: ICON_SIZE, channels: RGBA_CHANNEL_COUNT } as const;
  const overlays = await Promise.all(
    icons.map(async ({ pixels }, index) => ({
      input: await sharp(pixels, { raw })
        .resize({ width: DISPLAY_SIZE, kernel: 'nearest' })
        .png()
        .toBuffer(),
      ...getCellOffset(index),
    })),
  );
  await sharp(Buffer.from(backgroundSvg)).composite(overlays).toFile(filePath);
}

const [packId, outputPath] = process.argv.slice(2);
if (packId && findPack(packId) && outputPath) {
  await writeContactSheet(await loadPackIcons(packId), outputPath);
} else {
  console.error('Usage: node tools/icons/draw-contact-sheet.ts PACK_ID OUTPUT.png');
  process.exitCode = 1;
}
