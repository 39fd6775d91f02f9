import { mapChannels, mixColors, parseHexColor, scaleColor, type Rgb } from './color.ts';

/** The colours that distinguish items of one shape, as `#rrggbb`. */
export type IconColors = readonly [primary: string, secondary: string, accent: string];

/** Maps each symbol that a drawing may use to its colour. */
export type Palette = ReadonlyMap<string, Rgb>;

/** The primary colour as tinted glass. */
export const TRANSLUCENT_SYMBOL = '~';

/** A line too thin for an outline, such as a bowstring. */
export const THREAD_SYMBOL = '-';

const HIGHLIGHT_COLOR: Rgb = [255, 253, 240];

const MATERIAL_TARGET_VALUE = 104;
/** Accents are often drawn on black. */
const ACCENT_TARGET_VALUE = 210;

/** Weak channels darken faster than strong ones, so shadows gain saturation as painted ones do. */
function darkenColor(color: Rgb, factor: number): Rgb {
  const strongestChannel = Math.max(...color, 1);
  return mapChannels(
    (channel) => color[channel] * factor ** (2 - color[channel] / strongestChannel),
  );
}

function lightenColor(color: Rgb, amount: number): Rgb {
  return mixColors(scaleColor(color, 1 + amount), HIGHLIGHT_COLOR, amount);
}

/** Brightens a dark colour halfway to `targetValue`, so that its tones can be told apart. */
function liftDarkColor(color: Rgb, targetValue: number): Rgb {
  const value = Math.max(...color);
  const increase = Math.max(0, targetValue - value) / 2;
  return mapChannels(
    (channel) => color[channel] + (increase * (color[channel] + 16)) / (value + 16),
  );
}

/** Assigns five tones of `hexColor` to `symbols`, darkest first. */
function createRamp(symbols: string, hexColor: string, targetValue: number): [string, Rgb][] {
  const color = liftDarkColor(parseHexColor(hexColor), targetValue);
  const tones = [
    darkenColor(color, 0.64),
    darkenColor(color, 0.82),
    color,
    lightenColor(color, 0.11),
    lightenColor(color, 0.3),
  ];
  return tones.map((tone, index) => [symbols.charAt(index), tone]);
}

/** Materials that look the same on every item. */
const FIXED_COLORS = {
  foliage: { f: '#2c6420', g: '#468f2e', h: '#72b945' },
  glass: { i: '#a9cbdc', j: '#dcedf5' },
  steel: { l: '#3c3e44', m: '#62666c', n: '#8f9398', o: '#bcc0c3', p: '#e2e4e5' },
  paper: { q: '#c4b48c', r: '#e3d7b4', s: '#f6f0dc' },
  wood: { t: '#45301a', u: '#654623', v: '#876333', w: '#ad8850' },
  gold: { x: '#b47a26', y: '#e3b341', z: '#fbe58a' },
  fire: { R: '#d4291c', O: '#f2861d' },
  water: { U: '#2f7fe0', V: '#55c8f5' },
  thread: { [THREAD_SYMBOL]: '#96999c' },
  blackAndWhite: { k: '#1d1b22', '*': '#ffffff' },
};

const FIXED_ENTRIES = Object.values(FIXED_COLORS)
  .flatMap((material) => Object.entries<string>(material))
  .map(([symbol, hexColor]): [string, Rgb] => [symbol, parseHexColor(hexColor)]);

export function createPalette([primary, secondary, accent]: IconColors): Palette {
  return new Map([
    ...FIXED_ENTRIES,
    [TRANSLUCENT_SYMBOL, parseHexColor(primary)],
    ...createRamp('12345', primary, MATERIAL_TARGET_VALUE),
    ...createRamp('abcde', secondary, MATERIAL_TARGET_VALUE),
    ...createRamp('ABCDE', accent, ACCENT_TARGET_VALUE),
  ]);
}
