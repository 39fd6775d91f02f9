export { getAtlasSize, ICON_SIZE, NATIVE_ATLAS_LAYOUT, WEB_ATLAS_LAYOUT } from './atlas-layout.ts';
export { getIconLocation, getIconRef } from './icon-lookup.ts';
