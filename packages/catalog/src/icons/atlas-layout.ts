/** Side of an icon, in art pixels. */
export const ICON_SIZE = 32;

/** Transparent margin around each icon, so that filtering never samples a neighbour. */
const CELL_PADDING = 1;
const CELL_SIZE = ICON_SIZE + 2 * CELL_PADDING;

/** A set of square atlases that holds every icon. A build bundles only its platform's set. */
export interface AtlasLayout {
  readonly fileNamePrefix: string;
  readonly columnCount: number;
  /** Image pixels per art pixel. */
  readonly scale: number;
}

export const NATIVE_ATLAS_LAYOUT: AtlasLayout = {
  fileNamePrefix: 'atlas',
  // Decodes to 1.5 MB, below the 2 MB entry limit of React Native's iOS image cache.
  columnCount: 6,
  // React Native always interpolates when it scales an image, so this matches a 3x screen.
  scale: 3,
};

/** A browser scales without interpolation, but pays for a request for each atlas. */
export const WEB_ATLAS_LAYOUT: AtlasLayout = {
  fileNamePrefix: 'web-atlas',
  columnCount: 32,
  scale: 1,
};

/** Side of an atlas, in art pixels. */
export function getAtlasSize({ columnCount }: AtlasLayout): number {
  return columnCount * CELL_SIZE;
}

export function getCellsPerAtlas({ columnCount }: AtlasLayout): number {
  return columnCount * columnCount;
}

export interface IconLocation {
  readonly atlasIndex: number;
  /** Offset of the icon in its atlas, in art pixels. */
  readonly x: number;
  readonly y: number;
}

export function getCellLocation(layout: AtlasLayout, cellIndex: number): IconLocation {
  const cellsPerAtlas = getCellsPerAtlas(layout);
  const indexInAtlas = cellIndex % cellsPerAtlas;
  return {
    atlasIndex: Math.floor(cellIndex / cellsPerAtlas),
    x: (indexInAtlas % layout.columnCount) * CELL_SIZE + CELL_PADDING,
    y: Math.floor(indexInAtlas / layout.columnCount) * CELL_SIZE + CELL_PADDING,
  };
}

export function getAtlasFileName(layout: AtlasLayout, atlasIndex: number): string {
  return `${layout.fileNamePrefix}-${atlasIndex}.webp`;
}

/** The first cells hold the icons for ids that the catalog does not contain. */
export const UNKNOWN_ITEM_CELL_INDEX = 0;
export const CUSTOM_ITEM_CELL_INDEX = 1;
