import type { Transaction } from '../store/database/transaction.ts';
import { LocalCopyWriter, purgeAbandonedWorlds } from '../store/local-copy.ts';
import type { Store } from '../store/store.ts';
import type { Backup } from './read-backup.ts';

async function stageWorlds(
  store: Store,
  transaction: Transaction,
  { visitChunks }: Backup,
  worldNames: readonly (string | null)[],
): Promise<void> {
  const writers: (LocalCopyWriter | null)[] = [];
  await visitChunks(({ selfMemberId, ...rows }) => {
    if (selfMemberId) {
      const isSelected = worldNames[writers.length] !== null;
      writers.push(isSelected ? new LocalCopyWriter(store, transaction, selfMemberId) : null);
    }
    return writers.at(-1)?.writeChunk(rows);
  });
  for (const [index, name] of worldNames.entries()) if (name) writers[index]?.stageWorld({ name });
}

/**
 * Adds the missing favorites, and each world as a new local one. `worldNames` has a name for each of
 * `backup.worlds`, or null to leave that world out. All of it appears, or nothing.
 */
export async function restoreBackup(
  store: Store,
  backup: Backup,
  worldNames: readonly (string | null)[],
): Promise<void> {
  try {
    await store.write(async (transaction) => {
      await stageWorlds(store, transaction, backup, worldNames);
      const storedItemIds = new Set((await store.tables.favorites.fetchRows()).map(({ id }) => id));
      for (const { itemId, addedAt } of backup.favorites) {
        if (!storedItemIds.has(itemId)) transaction.putRow('favorites', { id: itemId, addedAt });
      }
    });
  } catch (error) {
    await purgeAbandonedWorlds(store);
    throw error;
  }
}
