import { BASE_PACK_ID } from '@village-planner/domain';
import { ICON_INDEX } from '../../generated/icons/icon-index.ts';
import {
  CUSTOM_ITEM_CELL_INDEX,
  getAtlasFileName,
  getCellLocation,
  ICON_SIZE,
  NATIVE_ATLAS_LAYOUT,
  UNKNOWN_ITEM_CELL_INDEX,
  type AtlasLayout,
  type IconLocation,
} from './atlas-layout.ts';

/** Filled one namespace at a time, so that start-up pays only for the packs on screen. */
const cellIndexesByNamespace = new Map<string, ReadonlyMap<string, number>>();

function getCellIndexes(namespace: string): ReadonlyMap<string, number> | undefined {
  const cachedIndexes = cellIndexesByNamespace.get(namespace);
  if (cachedIndexes) return cachedIndexes;

  const section = ICON_INDEX.find((candidate) => candidate.namespace === namespace);
  if (!section) return undefined;

  const cellIndexes = new Map<string, number>();
  section.paths.split(' ').forEach((path, offset) => {
    cellIndexes.set(path, section.firstCellIndex + offset);
  });
  cellIndexesByNamespace.set(namespace, cellIndexes);
  return cellIndexes;
}

function getCellIndex(itemId: string): number {
  const [namespace = '', path = ''] = itemId.split(':');
  if (namespace === 'custom') return CUSTOM_ITEM_CELL_INDEX;
  // A variant without an icon of its own shows its base item, which may be the base game's.
  const [basePath = ''] = path.split('/');
  const cellIndexes = getCellIndexes(namespace);
  const baseGameIndexes = basePath === path ? undefined : getCellIndexes(BASE_PACK_ID);
  return (
    cellIndexes?.get(path) ??
    cellIndexes?.get(basePath) ??
    baseGameIndexes?.get(basePath) ??
    UNKNOWN_ITEM_CELL_INDEX
  );
}

/** Custom items and unknown ids each resolve to a generic icon. */
export function getIconLocation(layout: AtlasLayout, itemId: string): IconLocation {
  return getCellLocation(layout, getCellIndex(itemId));
}

/** Returns the native atlas's path in this package, with the icon's region as a media fragment. */
export function getIconRef(itemId: string): string {
  const layout = NATIVE_ATLAS_LAYOUT;
  const { atlasIndex, x, y } = getIconLocation(layout, itemId);
  const region = [x, y, ICON_SIZE, ICON_SIZE].map((value) => value * layout.scale);
  return `generated/icons/${getAtlasFileName(layout, atlasIndex)}#xywh=${region.join(',')}`;
}
