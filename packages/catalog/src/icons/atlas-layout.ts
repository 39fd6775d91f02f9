/** Side of an icon, in art pixels. */
export const ICON_SIZE = 32;

/** Transparent margin around each icon, so that filtering never samples a neighbour. */
const CELL_PADDING = 1;
const CELL_SIZE = ICON_SIZE + 2 * CELL_PADDING;

/** A 6 x 6 atlas decodes to 1.5 MB, below the 2 MB entry limit of React Native's iOS image cache. */
const COLUMN_COUNT = 6;
export const ICONS_PER_ATLAS = COLUMN_COUNT * COLUMN_COUNT;

/** Side of an atlas, in art pixels. */
export const ATLAS_SIZE = COLUMN_COUNT * CELL_SIZE;

/**
 * Image pixels per art pixel. React Native always interpolates when it scales an image, so atlases
 * are stored already enlarged to the density of a 3x screen.
 */
export const ATLAS_SCALE = 3;

export interface IconLocation {
  readonly atlasIndex: number;
  /** Offset of the icon in its atlas, in art pixels. */
  readonly x: number;
  readonly y: number;
}

export function getCellLocation(cellIndex: number): IconLocation {
  const indexInAtlas = cellIndex % ICONS_PER_ATLAS;
  return {
    atlasIndex: Math.floor(cellIndex / ICONS_PER_ATLAS),
    x: (indexInAtlas % COLUMN_COUNT) * CELL_SIZE + CELL_PADDING,
    y: Math.floor(indexInAtlas / COLUMN_COUNT) * CELL_SIZE + CELL_PADDING,
  };
}

export function getAtlasFileName(atlasIndex: number): string {
  return `atlas-${atlasIndex}.webp`;
}

/** The first cells hold the icons for ids that the catalog does not contain. */
export const UNKNOWN_ITEM_CELL_INDEX = 0;
export const CUSTOM_ITEM_CELL_INDEX = 1;
