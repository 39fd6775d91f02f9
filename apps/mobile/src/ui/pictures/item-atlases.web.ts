export { ATLAS_LOADERS } from '@village-planner/catalog/generated/icons/web-atlas-loaders.ts';
export { WEB_ATLAS_LAYOUT as ATLAS_LAYOUT } from '@village-planner/catalog/icons';
