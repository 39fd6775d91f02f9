import path from 'node:path';
import sharp from 'sharp';
import { parseGrid } from './rendering/grid.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');
const PLAINS_ACCENT = '#2f7d32';

const HOUSE = parseGrid(`
  .........HH...SSS...
  ........HRRH..ssn...
  .......HRRRRH.ssn...
  ......HRRrrRRHssn...
  .....HRRreerRRHsn...
  ....HRRrewwerRRHn...
  ...HRRrewTTwerRRH...
  ..HRRrewwTTwwerRRH..
  .HRRrewwwwwwwwerRRH.
  HRRrttttttttttttrRRH
  RRrteeeeeeeeeeeetrRR
  rr.twwwwwwwwwwwwt.rr
  ...twTTTTwwGGggwt...
  ...twTddTwwGGggwt...
  ...twTddTwwggggwt...
  ...twTdGTwwttttwt...
  ...twTddTwwwwwwwt...
  ..SSSTddTSSSSSSSSS..
  ..nsnnnnnsnnsnnsnn..
`);

/** Maps symbols of `HOUSE` to colours. A symbol without a colour is transparent. */
type HouseColors = Readonly<Record<string, string>>;

const WALL_COLORS = {
  w: '#fff6de',
  e: '#e6d5ac',
  t: '#96602c',
  T: '#5c3718',
  d: '#b9772f',
  g: '#f7b32b',
  G: '#ffdf6b',
  S: '#d5d8d0',
  s: '#b0b5ab',
  n: '#8c9288',
};
const COLORS_ON_ACCENT = { ...WALL_COLORS, H: '#d3f5c4', R: '#9be08f', r: '#5fb45c' };
const COLORS_ON_DARK = { ...WALL_COLORS, H: '#b4ebaa', R: '#7fd17a', r: '#4c9f4c' };
const COLORS_ON_LIGHT = { ...WALL_COLORS, H: '#55a855', R: PLAINS_ACCENT, r: '#1f5a23' };
const SILHOUETTE_COLORS = Object.fromEntries([...'HRwetSsn'].map((symbol) => [symbol, '#ffffff']));

interface AppImage {
  readonly size: number;
  /** Image pixels per art pixel. */
  readonly scale: number;
  readonly colors: HouseColors;
  readonly background?: string;
}

const HOUSE_ON_ACCENT = { colors: COLORS_ON_ACCENT, background: PLAINS_ACCENT };

/** Adaptive, maskable and splash images keep the house inside the circle that Android may crop to. */
const APP_IMAGES: Readonly<Record<string, AppImage>> = {
  'assets/icon.png': { size: 1024, scale: 36, ...HOUSE_ON_ACCENT },
  'assets/adaptive-icon.png': { size: 1024, scale: 24, colors: COLORS_ON_ACCENT },
  'assets/adaptive-icon-background.png': {
    size: 1024,
    scale: 24,
    colors: {},
    background: PLAINS_ACCENT,
  },
  'assets/adaptive-icon-monochrome.png': { size: 1024, scale: 24, colors: SILHOUETTE_COLORS },
  'assets/splash-light.png': { size: 1152, scale: 30, colors: COLORS_ON_LIGHT },
  'assets/splash-dark.png': { size: 1152, scale: 30, colors: COLORS_ON_DARK },
  'assets/favicon.png': { size: 48, scale: 2, ...HOUSE_ON_ACCENT },
  'public/icons/icon-192.png': { size: 192, scale: 7, ...HOUSE_ON_ACCENT },
  'public/icons/icon-512.png': { size: 512, scale: 18, ...HOUSE_ON_ACCENT },
  'public/icons/icon-maskable-512.png': { size: 512, scale: 15, ...HOUSE_ON_ACCENT },
};

function formatHouseSvg({ size, scale, colors }: AppImage): string {
  const left = Math.floor((size - HOUSE.width * scale) / 2);
  const top = Math.floor((size - HOUSE.height * scale) / 2);
  const rectangles: string[] = [];
  for (let y = 0; y < HOUSE.height; y++) {
    for (let x = 0; x < HOUSE.width; x++) {
      const color = colors[HOUSE.getSymbol(x, y) ?? ''];
      if (color) rectangles.push(`<rect x="${x}" y="${y}" width="1" height="1" fill="${color}"/>`);
    }
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <g transform="translate(${left} ${top}) scale(${scale})">${rectangles.join('')}</g>
  </svg>`;
}

for (const [fileName, appImage] of Object.entries(APP_IMAGES)) {
  const image = sharp(Buffer.from(formatHouseSvg(appImage)));
  // Flattening also removes the alpha channel, which the App Store rejects in an icon.
  if (appImage.background) image.flatten({ background: appImage.background });
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
