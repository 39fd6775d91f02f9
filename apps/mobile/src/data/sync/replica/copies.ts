import type { Replica } from '../../store/database/rows.ts';
import type { Transaction } from '../../store/database/transaction.ts';
import { LocalCopyWriter } from '../../store/local-copy.ts';
import { stageWorldPurge } from '../../store/purge.ts';
import { copyOrigins, type CopyOrigin } from '../../store/queries/copy-origins.ts';
import type { Store } from '../../store/store.ts';
import { visitWorldPages } from '../../store/world-pages.ts';

export interface AccountWorldKey {
  worldId: string;
  accountId: string;
}

interface StoredCopy {
  worldId: string;
  origin: CopyOrigin;
}

async function fetchCopies(store: Store): Promise<StoredCopy[]> {
  return [...(await copyOrigins.fetchAllValues(store))].flatMap(([worldId, origin]) =>
    worldId && origin ? [{ worldId, origin }] : [],
  );
}

export async function fetchFallbackCopies(store: Store, accountId: string): Promise<StoredCopy[]> {
  const copies = await fetchCopies(store);
  return copies.filter(
    ({ origin }) => origin.kind === 'fallback' && origin.accountId === accountId,
  );
}

export async function fetchFallbackCopy(store: Store, { worldId, accountId }: AccountWorldKey) {
  const copies = await fetchFallbackCopies(store, accountId);
  return copies.find(({ origin }) => origin.sharedWorldId === worldId);
}

async function stageFallbackPurge(
  store: Store,
  transaction: Transaction,
  key: AccountWorldKey,
): Promise<void> {
  const copy = await fetchFallbackCopy(store, key);
  if (copy) await stageWorldPurge(transaction, copy.worldId);
}

/**
 * Copies the world as the replica's account sees it, in place of that account's fallback copy. The
 * last batch stays staged. Returns the copy's id, or null if the world is deleted or incomplete.
 */
export async function writeCopy(
  store: Store,
  transaction: Transaction,
  { id: worldId, accountId, isDownloading }: Replica,
  kind: CopyOrigin['kind'],
): Promise<string | null> {
  const world = await store.tables.worlds.fetchRow(worldId);
  if (!world || world.deleted || isDownloading) return null;
  const writer = new LocalCopyWriter(store, transaction, accountId);
  await visitWorldPages(store, worldId, ({ table, rows }) => writer.writeChunk({ [table]: rows }));
  const copy = writer.stageWorld();

  // After an unfinished first share, the world is what it was before.
  const origin =
    world.ownerId === null && kind !== 'fallback'
      ? (await copyOrigins.fetchAllValues(store)).get(worldId)
      : {
          sharedWorldId: worldId,
          accountId,
          createdAt: store.getTime(),
          kind,
          isAccountDeleted: false,
        };
  if (origin) copyOrigins.stageValue(transaction, { worldId: copy.id }, origin);
  await stageFallbackPurge(store, transaction, { worldId, accountId });
  return copy.id;
}

/** Makes the account's fallback copy visible. Returns its id, or null if there is none. */
export async function stageFallbackPromotion(
  store: Store,
  transaction: Transaction,
  key: AccountWorldKey,
): Promise<string | null> {
  const copy = await fetchFallbackCopy(store, key);
  if (!copy) return null;
  copyOrigins.stageValue(transaction, copy, { ...copy.origin, kind: 'copy' });
  return copy.worldId;
}

/** An account that syncs a world again needs no fallback copy of it, nor a notice that it had left. */
export function clearDetachState(store: Store, key: AccountWorldKey): Promise<void> {
  return store.write(async (transaction) => {
    const replica = await store.tables.replicas.fetchRow(key.worldId);
    if (replica?.accountId !== key.accountId) return;
    await stageFallbackPurge(store, transaction, key);
    for (const { worldId, origin } of await fetchCopies(store)) {
      if (origin.sharedWorldId === key.worldId && origin.accountId === key.accountId) {
        transaction.deleteRow('detachNotices', worldId);
      }
    }
  });
}

export function markAccountDeleted(store: Store, accountId: string): Promise<void> {
  return store.write(async (transaction) => {
    for (const copy of await fetchCopies(store)) {
      if (copy.origin.accountId !== accountId) continue;
      copyOrigins.stageValue(transaction, copy, { ...copy.origin, isAccountDeleted: true });
    }
  });
}

/** Gives `accountId` the copies of deleted accounts, since a returning player gets a new user id. */
export function adoptOrphanedCopies(store: Store, accountId: string): Promise<void> {
  return store.write(async (transaction) => {
    for (const copy of await fetchCopies(store)) {
      if (!copy.origin.isAccountDeleted) continue;
      const origin = { ...copy.origin, accountId, isAccountDeleted: false };
      copyOrigins.stageValue(transaction, copy, origin);
    }
  });
}
