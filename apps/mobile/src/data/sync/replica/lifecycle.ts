import type { DetachReason, Replica } from '../../store/database/rows.ts';
import type { Transaction } from '../../store/database/transaction.ts';
import { purgeAbandonedWorlds } from '../../store/local-copy.ts';
import { stageHistoryDeletion, stageWorldPurge } from '../../store/purge.ts';
import { defineWorldSetting } from '../../store/queries/world-settings.ts';
import type { Store } from '../../store/store.ts';
import { stageFallbackPromotion, writeCopy, type AccountWorldKey } from './copies.ts';
import { writeUploadChunks } from './upload-chunks.ts';

/** The account that cancelled a first share, which the server may have completed nonetheless. */
export const cancelledUploads = defineWorldSetting<string | null>('cancelledUpload', null);

export function createReplica(worldId: string, accountId: string): Replica {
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

/** Another account on this device may still be a member, so the clock of its outbox stays. */
async function stageReplicaPurge(transaction: Transaction, replica: Replica): Promise<void> {
  const { outbox, opClocks } = transaction.tables;
  const { id: worldId, accountId } = replica;
  await stageWorldPurge(transaction, worldId);
  const [otherEntry] = await outbox.fetchRows({ worldId }, 'and accountId != ? limit 1', [
    accountId,
  ]);
  const clock = await opClocks.fetchRow(worldId);
  if (clock && otherEntry) transaction.putRow('opClocks', clock);
}

/** Nobody can remove a world's only member, so that member stopped sharing it. */
async function resolveDetachReason(
  { tables }: Store,
  { id: worldId, accountId }: Replica,
  reason: DetachReason | null,
): Promise<DetachReason | null> {
  if (reason !== 'membershipEnded') return reason;
  const members = await tables.members.fetchRows({ worldId });
  const [firstMember, ...otherMembers] = members.filter(({ leftAt }) => leftAt === null);
  return firstMember?.userId === accountId && otherMembers.length === 0 ? 'sharingStopped' : reason;
}

/**
 * Turns the account's shared world into a local one under fresh ids, unsent edits included. A world
 * that the player deleted, or never saw, is only removed. A null `cause` leaves no notice. The
 * shared world stays whole until the one batch that replaces it with the finished copy.
 */
export async function detachWorld(
  store: Store,
  key: AccountWorldKey,
  cause: DetachReason | null,
): Promise<void> {
  const { worldId, accountId } = key;
  await purgeAbandonedWorlds(store);
  await store.write(async (transaction) => {
    const replica = await store.tables.replicas.fetchRow(worldId);
    let reason = cause;
    let copyId: string | null = null;
    if (replica?.accountId === accountId) {
      reason = await resolveDetachReason(store, replica, cause);
      const kind =
        reason === 'sharingStopped' || reason === 'uploadCancelled' ? 'unshared' : 'copy';
      copyId = await writeCopy(store, transaction, replica, kind);
      await stageReplicaPurge(transaction, replica);
    }
    copyId ??= await stageFallbackPromotion(store, transaction, key);
    stageHistoryDeletion(transaction, 'outbox', { worldId, accountId });
    if (reason === 'uploadCancelled') cancelledUploads.stageValue(transaction, key, accountId);
    if (reason && copyId)
      transaction.putRow('detachNotices', { id: copyId, worldId: copyId, reason });
  });
}
