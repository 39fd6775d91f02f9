import type { DetachReason, Replica } from '../../store/database/rows.ts';
import type { Transaction } from '../../store/database/transaction.ts';
import { LocalCopyWriter, purgeAbandonedWorlds } from '../../store/local-copy.ts';
import { stageHistoryDeletion, stageWorldPurge } from '../../store/purge.ts';
import type { Store } from '../../store/store.ts';
import { visitWorldPages } from '../../store/world-pages.ts';
import { writeUploadChunks } from './upload-chunks.ts';

function createReplica(worldId: string, accountId: string): Replica {
  return {
    id: worldId,
    accountId,
    uploadId: null,
    isDownloading: false,
    cursor: null,
    serverOffset: 0,
    worldClock: 0,
  };
}

/** Starts a first share: the world's present rows are its snapshot, and later edits are queued. */
export function attachLocalWorld(store: Store, worldId: string, accountId: string): Promise<void> {
  return store.write(async (transaction) => {
    if (await store.tables.replicas.fetchRow(worldId)) return;
    const world = await store.tables.worlds.fetchRow(worldId);
    if (!world) throw new Error(`No world has worldId ${worldId}.`);
    await writeUploadChunks(store, transaction, worldId);

    // A snapshot has no history of ops, so the device's copy must have none either.
    stageHistoryDeletion(transaction, 'counterEntries', { worldId });
    stageHistoryDeletion(transaction, 'fieldEdits', { worldId });
    transaction.putRow('worlds', { ...world, shared: true });
    transaction.putRow('replicas', {
      ...createReplica(worldId, accountId),
      uploadId: store.createId(),
    });
  });
}

/** Starts the download of a world of the account, unless the device already has that world. */
export function attachServerWorld(store: Store, worldId: string, accountId: string): Promise<void> {
  return store.write(async (transaction) => {
    if (await store.tables.replicas.fetchRow(worldId)) return;
    transaction.putRow('replicas', {
      ...createReplica(worldId, accountId),
      isDownloading: true,
    });
  });
}

export function markUploadComplete(store: Store, worldId: string): Promise<void> {
  return store.write(async (transaction) => {
    const replica = await store.tables.replicas.fetchRow(worldId);
    if (replica) transaction.putRow('replicas', { ...replica, uploadId: null });
    stageHistoryDeletion(transaction, 'uploadChunks', { worldId });
  });
}

/** Another account on this device may still be a member, so its outbox stays. */
async function stageReplicaPurge(transaction: Transaction, replica: Replica): Promise<void> {
  const { outbox, opClocks } = transaction.tables;
  const { id: worldId, accountId } = replica;
  await stageWorldPurge(transaction, worldId);
  stageHistoryDeletion(transaction, 'outbox', { worldId, accountId });
  const [otherEntry] = await outbox.fetchRows({ worldId }, 'and accountId != ? limit 1', [
    accountId,
  ]);
  const clock = await opClocks.fetchRow(worldId);
  if (clock && otherEntry) transaction.putRow('opClocks', clock);
}

/**
 * Turns the account's shared world into a local one under fresh ids, unsent edits included. A world
 * that the player deleted, or never saw, is only removed. A null `reason` leaves no notice. The
 * shared world stays whole until the one batch that replaces it with the finished copy.
 */
export async function detachWorld(
  store: Store,
  { worldId, accountId }: { worldId: string; accountId: string },
  reason: DetachReason | null,
): Promise<void> {
  await purgeAbandonedWorlds(store);
  await store.write(async (transaction) => {
    const replica = await store.tables.replicas.fetchRow(worldId);
    if (replica?.accountId !== accountId) return;
    const world = await store.tables.worlds.fetchRow(worldId);
    if (world && !world.deleted && !replica.isDownloading) {
      const writer = new LocalCopyWriter(store, transaction, accountId);
      await visitWorldPages(store, worldId, ({ table, rows }) =>
        writer.writeChunk({ [table]: rows }),
      );
      const copy = writer.stageWorld();
      if (reason) transaction.putRow('detachNotices', { id: worldId, worldId: copy.id, reason });
    }
    await stageReplicaPurge(transaction, replica);
  });
}
