import { centerGrid, parseGrid, type Grid } from './grid.ts';
import { THREAD_SYMBOL } from './palette.ts';
import { createShape, type Shape, type ShapePixel } from './shape.ts';

/** Flat items have half the resolution of blocks, as in the game. */
const SPRITE_SIZE = 16;
const SPRITE_SCALE = 2;

/** The light comes from the top left, so the outline is darker below and to the right. */
const LIT_OUTLINE_BRIGHTNESS = 0.46;
const SHADED_OUTLINE_BRIGHTNESS = 0.36;

function hasOutline(symbol: string | undefined): boolean {
  return symbol !== undefined && symbol !== THREAD_SYMBOL;
}

function getOutlinedPixel(grid: Grid, x: number, y: number): ShapePixel | undefined {
  const symbol = grid.getSymbol(x, y);
  if (symbol) return { symbol, brightness: 1 };

  const precedingSymbol = [grid.getSymbol(x, y - 1), grid.getSymbol(x - 1, y)].find(hasOutline);
  if (precedingSymbol) return { symbol: precedingSymbol, brightness: SHADED_OUTLINE_BRIGHTNESS };

  const followingSymbol = [grid.getSymbol(x, y + 1), grid.getSymbol(x + 1, y)].find(hasOutline);
  if (followingSymbol) return { symbol: followingSymbol, brightness: LIT_OUTLINE_BRIGHTNESS };

  return undefined;
}

/** Centres a drawing of at most 14 x 14 symbols and adds a one-pixel outline. */
export function drawSprite(drawing: string): Shape {
  const interior = centerGrid(parseGrid(drawing), SPRITE_SIZE - 2, SPRITE_SIZE - 2);
  const grid = centerGrid(interior, SPRITE_SIZE, SPRITE_SIZE);
  return createShape((x, y) =>
    getOutlinedPixel(grid, Math.floor(x / SPRITE_SCALE), Math.floor(y / SPRITE_SCALE)),
  );
}
