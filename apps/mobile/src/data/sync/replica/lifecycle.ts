import { Q } from '@nozbe/watermelondb';
import type { DetachReason, Replica } from '../../store/database/rows.ts';
import type { Transaction } from '../../store/database/transaction.ts';
import { readWorldSnapshot, stageLocalCopy, stageWorldPurge } from '../../store/snapshots.ts';
import type { Store } from '../../store/store.ts';

const HISTORY_BATCH_SIZE = 1_000;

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

/** Returns false while the world still has counter history to delete. */
async function stageUploadStart(
  transaction: Transaction,
  replica: Replica & { uploadId: string },
): Promise<boolean> {
  if (await transaction.loadRow('replicas', replica.id)) return true;
  const world = await transaction.loadRow('worlds', replica.id);
  if (!world) throw new Error(`No world has worldId ${replica.id}.`);

  // A snapshot has no counter history, so the device's copy must have none either.
  const entries = await transaction.tables.counterEntries.loadRows(
    Q.where('world_id', replica.id),
    Q.sortBy('counter_id'),
    Q.sortBy('at'),
    Q.take(HISTORY_BATCH_SIZE),
  );
  for (const { id } of entries) transaction.deleteRow('counterEntries', id);
  if (entries.length === HISTORY_BATCH_SIZE) return false;

  transaction.putCheckedRow('worlds', { ...world, shared: true });
  transaction.putCheckedRow('replicas', replica);
  return true;
}

/** Starts a first share: the world's present rows are its snapshot, and later edits are queued. */
export async function attachLocalWorld(
  store: Store,
  worldId: string,
  accountId: string,
): Promise<void> {
  const replica = { ...createReplica(worldId, accountId), uploadId: store.createId() };
  let isAttached = false;
  while (!isAttached) {
    isAttached = await store.write((transaction) => stageUploadStart(transaction, replica));
  }
}

/** Starts the download of a world of the account, unless the device already has that world. */
export function attachServerWorld(store: Store, worldId: string, accountId: string): Promise<void> {
  return store.write(async (transaction) => {
    if (await transaction.loadRow('replicas', worldId)) return;
    transaction.putCheckedRow('replicas', {
      ...createReplica(worldId, accountId),
      isDownloading: true,
    });
  });
}

export function markUploadComplete(store: Store, worldId: string): Promise<void> {
  return store.write(async (transaction) => {
    const replica = await transaction.loadRow('replicas', worldId);
    if (replica) transaction.putCheckedRow('replicas', { ...replica, uploadId: null });
  });
}

/** Another account on this device may still be a member, so its outbox stays. */
async function stageReplicaPurge(transaction: Transaction, replica: Replica): Promise<void> {
  await stageWorldPurge(transaction, replica.id);
  const otherEntries = await transaction.tables.outbox.loadRows(
    Q.where('world_id', replica.id),
    Q.where('account_id', Q.notEq(replica.accountId)),
  );
  for (const entry of otherEntries) transaction.putCheckedRow('outbox', entry);
  const clock = await transaction.loadRow('opClocks', replica.id);
  if (clock && otherEntries.length > 0) transaction.putCheckedRow('opClocks', clock);
}

/**
 * Turns the account's shared world into a local one under fresh ids, unsent edits included. A world
 * that the player deleted, or never saw, is only removed. A null `reason` leaves no notice.
 */
export function detachWorld(
  store: Store,
  { worldId, accountId }: { worldId: string; accountId: string },
  reason: DetachReason | null,
): Promise<void> {
  return store.write(async (transaction) => {
    const replica = await transaction.loadRow('replicas', worldId);
    if (replica?.accountId !== accountId) return;
    const world = await transaction.loadRow('worlds', worldId);
    if (world && !world.deleted && !replica.isDownloading) {
      const snapshot = await readWorldSnapshot(transaction, worldId);
      const copyId = stageLocalCopy(store, transaction, snapshot, accountId);
      if (reason) transaction.putRow('detachNotices', { id: worldId, worldId: copyId, reason });
    }
    await stageReplicaPurge(transaction, replica);
  });
}
