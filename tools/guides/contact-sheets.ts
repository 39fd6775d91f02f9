/** Draws every guide picture onto numbered PNG sheets, in light and in dark. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  GUIDES,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  drawStepPicture,
  findGuide,
  getImageRef,
} from '@village-planner/catalog/guides';
import type { Picture } from '@village-planner/catalog/guides';
import sharp from 'sharp';
import { formatPicture, formatText } from './format-svg.ts';

interface CaptionedPicture {
  readonly caption: string;
  readonly picture: Picture;
}

const USAGE = 'Usage: node tools/guides/contact-sheets.ts OUTPUT_DIRECTORY [GUIDE_ID...]';
const COLUMN_COUNT = 6;
const PICTURES_PER_SHEET = 30;
const CELL_WIDTH = PICTURE_WIDTH + 6;
const CELL_HEIGHT = PICTURE_HEIGHT + 24;
/** Two variants show both appearances and the labels of both languages. */
const VARIANTS = [
  { appearance: 'light', language: 'en' },
  { appearance: 'dark', language: 'es' },
] as const;

function formatSheet(pictures: readonly CaptionedPicture[]): string {
  const cells = pictures.map(({ caption, picture }, index) => {
    const x = (index % COLUMN_COUNT) * CELL_WIDTH;
    const y = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
    const captionText = formatText({
      text: caption,
      x: PICTURE_WIDTH / 2,
      y: PICTURE_HEIGHT + 16,
      fill: '#ffffff',
      fontSize: 16,
    });
    return `<g transform="translate(${x} ${y})">${formatPicture(picture)}${captionText}</g>`;
  });
  const width = COLUMN_COUNT * CELL_WIDTH;
  const height = Math.ceil(pictures.length / COLUMN_COUNT) * CELL_HEIGHT;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${cells.join('')}</svg>`;
}

const [outputDirectory, ...guideIds] = parseArgs({ allowPositionals: true }).positionals;
const unknownId = guideIds.find((id) => !findGuide(id));
if (!outputDirectory || unknownId) {
  console.error(unknownId ? `Unknown guide id "${unknownId}".` : USAGE);
  process.exit(1);
}

const guides = GUIDES.filter((guide) => guideIds.length === 0 || guideIds.includes(guide.id));
await mkdir(outputDirectory, { recursive: true });
for (const { appearance, language } of VARIANTS) {
  const pictures = guides.flatMap((guide) =>
    guide.steps.map((_, stepIndex) => ({
      caption: getImageRef(guide, stepIndex),
      picture: drawStepPicture(guide, stepIndex, appearance, language),
    })),
  );
  for (let start = 0; start < pictures.length; start += PICTURES_PER_SHEET) {
    const svg = formatSheet(pictures.slice(start, start + PICTURES_PER_SHEET));
    const filePath = path.join(
      outputDirectory,
      `${appearance}-${start / PICTURES_PER_SHEET + 1}.png`,
    );
    await sharp(Buffer.from(svg)).flatten({ background: '#555555' }).toFile(filePath);
    console.log(filePath);
  }
}
