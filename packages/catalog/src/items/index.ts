export { BASE_PACK_ID } from '@village-planner/domain';
export { createItemCatalog, DEFAULT_STACK_SIZE, isItemInScope } from './item-catalog.ts';
export {
  createCustomItemId,
  findFormerItemId,
  getItemIdInVersion,
  getItemPath,
  isCustomItemId,
  resolveItemId,
} from './item-ids.ts';
export { GAME_LOCALES, getDisplayName, getLocaleLanguage } from './item-names.ts';
export {
  findNewestGameVersion,
  findPack,
  findPackOfItem,
  GAME_VERSIONS,
  listGameVersions,
  PACKS,
} from './packs.ts';
export type {
  CatalogItem,
  CatalogScope,
  GameLocale,
  ItemAvailability,
  ItemCatalog,
  Language,
  Pack,
} from './types.ts';
