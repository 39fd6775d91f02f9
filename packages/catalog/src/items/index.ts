export { BASE_PACK_ID } from '@village-planner/domain';
export { createItemCatalog, DEFAULT_STACK_SIZE, isItemInScope } from './item-catalog.ts';
export {
  createCustomItemId,
  findEqualCustomItemId,
  getCustomItemKey,
  findAliasId,
  getItemIdInVersion,
  getItemPath,
  isCustomItemId,
  resolveItemId,
} from './item-ids.ts';
export { GAME_LOCALES, getDisplayName, getLocaleLanguage } from './item-names.ts';
export {
  findModVersion,
  findNewestGameVersion,
  findPack,
  findPackOfItem,
  GAME_RELEASES,
  GAME_VERSIONS,
  getCatalogVersion,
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
