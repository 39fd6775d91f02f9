import { ICON_SIZE } from '../../../packages/catalog/src/icons/atlas-layout.ts';
import { parseHexColor, scaleColor } from './color.ts';
import { createPalette, TRANSLUCENT_SYMBOL, type IconColors } from './palette.ts';

export interface ShapePixel {
  /** A palette symbol. */
  readonly symbol: string;
  /** Multiplies the symbol's colour. */
  readonly brightness: number;
}

/** An icon without its colours: pixels in row-major order, undefined where transparent. */
export type Shape = readonly (ShapePixel | undefined)[];

export const RGBA_CHANNEL_COUNT = 4;
const TRANSLUCENT_ALPHA = 110;

export function createShape(getPixel: (x: number, y: number) => ShapePixel | undefined): Shape {
  return Array.from({ length: ICON_SIZE * ICON_SIZE }, (_, index) =>
    getPixel(index % ICON_SIZE, Math.floor(index / ICON_SIZE)),
  );
}

const MARK_SIZE = 8;
const MARK_OUTLINE_BRIGHTNESS = 0.36;

/** Draws an outlined square in the bottom right corner of `pixels`. */
function drawCornerMark(pixels: Uint8Array, hexColor: string): void {
  const color = parseHexColor(hexColor);
  const start = ICON_SIZE - MARK_SIZE;
  for (let y = start; y < ICON_SIZE; y++) {
    for (let x = start; x < ICON_SIZE; x++) {
      const isOutline = Math.min(x, y) === start || Math.max(x, y) === ICON_SIZE - 1;
      const shade = scaleColor(color, isOutline ? MARK_OUTLINE_BRIGHTNESS : 1);
      pixels.set([...shade, 255], (y * ICON_SIZE + x) * RGBA_CHANNEL_COUNT);
    }
  }
}

/** Returns the icon's RGBA pixels. */
export function renderShape(shape: Shape, colors: IconColors, markColor?: string): Uint8Array {
  const palette = createPalette(colors);
  const pixels = new Uint8Array(shape.length * RGBA_CHANNEL_COUNT);
  shape.forEach((pixel, index) => {
    if (!pixel) return;
    const color = palette.get(pixel.symbol);
    if (!color) throw new Error(`Unknown palette symbol "${pixel.symbol}"`);
    const offset = index * RGBA_CHANNEL_COUNT;
    pixels.set(scaleColor(color, pixel.brightness), offset);
    pixels[offset + 3] = pixel.symbol === TRANSLUCENT_SYMBOL ? TRANSLUCENT_ALPHA : 255;
  });
  if (markColor !== undefined) drawCornerMark(pixels, markColor);
  return pixels;
}
