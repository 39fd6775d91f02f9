import { CUSTOM_ITEM_PREFIX } from '@village-planner/domain';
import { getCatalogVersion, PACKS } from './packs.ts';

const ALIASES = PACKS.flatMap((pack) => pack.aliases);
const ALIAS_BY_GAME_ID = new Map(ALIASES.map((alias) => [alias.gameId, alias]));
const ALIAS_BY_ITEM_ID = new Map(ALIASES.map((alias) => [alias.itemId, alias]));

/** The catalog's id for an id that some version of the game uses instead; any other id unchanged. */
export function resolveItemId(itemId: string): string {
  return ALIAS_BY_GAME_ID.get(itemId)?.itemId ?? itemId;
}

/** The other id of an item that the game renamed. */
export function findAliasId(itemId: string): string | undefined {
  return ALIAS_BY_ITEM_ID.get(itemId)?.gameId;
}

/** The id by which the game itself knows the item in `gameVersion`. */
export function getItemIdInVersion(itemId: string, gameVersion: string): string {
  const alias = ALIAS_BY_ITEM_ID.get(itemId);
  return alias?.gameVersions.includes(getCatalogVersion(gameVersion)) ? alias.gameId : itemId;
}

export function isCustomItemId(itemId: string): boolean {
  return itemId.startsWith(CUSTOM_ITEM_PREFIX);
}

export function createCustomItemId(name: string): string {
  return CUSTOM_ITEM_PREFIX + name.trim();
}

/** The part after the namespace. */
export function getItemPath(itemId: string): string {
  return itemId.slice(itemId.indexOf(':') + 1);
}

/** Equal for custom items whose names differ only in letter case or spacing. */
export function getCustomItemKey(itemId: string): string {
  return itemId.normalize().toLowerCase().replace(/\s+/g, ' ');
}

/** The id in `itemIds` that has the same `getCustomItemKey` as `itemId`. */
export function findEqualCustomItemId(
  itemId: string,
  itemIds: readonly string[],
): string | undefined {
  if (itemIds.includes(itemId)) return itemId;
  const key = getCustomItemKey(itemId);
  return itemIds.find((otherId) => getCustomItemKey(otherId) === key);
}
