import { fetchQueryValue } from '../store/queries/live-query.ts';
import { observeSelfMemberId, observeWorlds } from '../store/queries/worlds.ts';
import { readWorldSnapshot, stageLocalCopy } from '../store/snapshots.ts';
import type { Store } from '../store/store.ts';
import type { Backup } from './backup-file.ts';

/** The worlds that the player sees, and the favorites. */
export async function collectBackup(store: Store): Promise<Backup> {
  const visibleWorlds = await fetchQueryValue(observeWorlds(store));
  const worlds = await Promise.all(
    visibleWorlds.map(async ({ id }) => ({
      selfMemberId: await fetchQueryValue(observeSelfMemberId(store, id)),
      snapshot: await store.write((transaction) => readWorldSnapshot(transaction, id)),
    })),
  );
  const favorites = await store.tables.favorites.queryRows();
  return {
    createdAt: store.getTime(),
    worlds,
    favorites: favorites.map(({ id, addedAt }) => ({ itemId: id, addedAt })),
  };
}

/** Adds each world as a new local one, and the missing favorites. Stores all of it or nothing. */
export function restoreBackup(store: Store, { worlds, favorites }: Backup): Promise<void> {
  return store.write(async (transaction) => {
    for (const { snapshot, selfMemberId } of worlds) {
      stageLocalCopy(store, transaction, snapshot, selfMemberId);
    }
    const storedFavorites = await transaction.tables.favorites.queryRows();
    const storedItemIds = new Set(storedFavorites.map(({ id }) => id));
    for (const { itemId, addedAt } of favorites) {
      if (!storedItemIds.has(itemId))
        transaction.putCheckedRow('favorites', { id: itemId, addedAt });
    }
  });
}
