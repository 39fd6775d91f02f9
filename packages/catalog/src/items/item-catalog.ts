import { BASE_PACK_ID } from '@village-planner/domain';
import { getItemPath, isCustomItemId, resolveItemId } from './item-ids.ts';
import { getDisplayName } from './item-names.ts';
import { getCatalogVersion } from './packs.ts';
import type { CatalogItem, CatalogScope, ItemCatalog } from './types.ts';

export const DEFAULT_STACK_SIZE = 64;

function isPackEnabled({ packId }: CatalogItem, { enabledPacks }: CatalogScope): boolean {
  return enabledPacks === undefined || packId === BASE_PACK_ID || enabledPacks.includes(packId);
}

function isInGameVersion({ gameVersions }: CatalogItem, { gameVersion }: CatalogScope): boolean {
  return gameVersion === undefined || gameVersions.includes(getCatalogVersion(gameVersion));
}

/** `scope.enabledPacks` is taken as it is, so a pack filter can leave out the base game. */
export function isItemInScope(item: CatalogItem, scope: CatalogScope): boolean {
  return (scope.enabledPacks?.includes(item.packId) ?? true) && isInGameVersion(item, scope);
}

export function createItemCatalog(items: readonly CatalogItem[]): ItemCatalog {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const findItem = (itemId: string) => itemsById.get(resolveItemId(itemId));

  return {
    items,
    findItem,
    listItems: (scope) => items.filter((item) => isItemInScope(item, scope)),
    getName(itemId, language) {
      const item = findItem(itemId);
      if (item) return getDisplayName(item, language);
      return isCustomItemId(itemId) ? getItemPath(itemId) : itemId;
    },
    getStackSize: (itemId) => findItem(itemId)?.stackSize ?? DEFAULT_STACK_SIZE,
    getAvailability(itemId, scope) {
      const item = findItem(itemId);
      if (!item) return isCustomItemId(itemId) ? 'custom' : 'unknown';
      if (!isPackEnabled(item, scope)) return 'packDisabled';
      return isInGameVersion(item, scope) ? 'available' : 'notInVersion';
    },
  };
}
