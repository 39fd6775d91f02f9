export { ATLAS_LOADERS } from '@village-planner/catalog/generated/icons/atlas-loaders.ts';
export { NATIVE_ATLAS_LAYOUT as ATLAS_LAYOUT } from '@village-planner/catalog/icons';
