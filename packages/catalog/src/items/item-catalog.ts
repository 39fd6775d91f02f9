import { BASE_PACK_ID } from '@village-planner/domain';
import { getItemPath, isCustomItemId, resolveItemId } from './item-ids.ts';
import { getDisplayName } from './item-names.ts';
import { findPackOfItem, getCatalogVersion } from './packs.ts';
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

/** A mod may drop an item that a world still lists. The words of its id then stand for its name. */
function formatUnknownId(itemId: string): string {
  const packId = findPackOfItem(itemId)?.id;
  if (packId === undefined || packId === BASE_PACK_ID) return itemId;
  return getItemPath(itemId)
    .replaceAll('_', ' ')
    .replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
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
      return isCustomItemId(itemId) ? getItemPath(itemId) : formatUnknownId(itemId);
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
