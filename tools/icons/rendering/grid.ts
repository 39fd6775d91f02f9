const TRANSPARENT_SYMBOL = '.';

/** A rectangular drawing with one palette symbol per pixel. */
export interface Grid {
  readonly width: number;
  readonly height: number;
  /** Returns undefined for a transparent pixel and outside the grid. */
  getSymbol(x: number, y: number): string | undefined;
}

/** Parses rows of symbols separated by whitespace. */
export function parseGrid(drawing: string): Grid {
  const rows = drawing.trim().split(/\s+/);
  const width = Math.max(...rows.map((row) => row.length));
  if (rows.some((row) => row.length !== width)) {
    throw new Error(`Every row of a drawing must have ${width} symbols:${drawing}`);
  }
  return {
    width,
    height: rows.length,
    getSymbol(x, y) {
      const symbol = rows[y]?.[x];
      return symbol === TRANSPARENT_SYMBOL ? undefined : symbol;
    },
  };
}

/** Pads `grid` with transparent pixels to `width` x `height`. */
export function centerGrid(grid: Grid, width: number, height: number): Grid {
  if (grid.width > width || grid.height > height) {
    throw new Error(`A ${grid.width} x ${grid.height} drawing exceeds ${width} x ${height}`);
  }
  const left = Math.floor((width - grid.width) / 2);
  const top = Math.ceil((height - grid.height) / 2);
  return { width, height, getSymbol: (x, y) => grid.getSymbol(x - left, y - top) };
}
