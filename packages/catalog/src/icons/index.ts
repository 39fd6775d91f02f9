export { ATLAS_SIZE, ICON_SIZE } from './atlas-layout.ts';
export { getIconLocation, getIconRef } from './icon-lookup.ts';
