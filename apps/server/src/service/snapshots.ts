import { mapTables } from '@village-planner/domain';
import type {
  Account,
  SnapshotChunk,
  SnapshotProgress,
  SnapshotRows,
} from '@village-planner/domain/wire';
import { createNonMemberError, requireAccount } from './access.ts';
import { ApiError, createForbiddenError } from './api-error.ts';
import { createCommit, createNotification } from './commits.ts';
import type { ServiceContext, WorldNotification } from './context.ts';
import { DAY_MS } from './durations.ts';
import { createMemberRow } from './members.ts';
import { createSnapshotRefusedError, SnapshotConverter } from './snapshot-converter.ts';
import type { Transaction, UploadKey, WorldHead, WorldRepository } from './store.ts';

const CHUNK_LIFETIME_MS = DAY_MS;

async function requireUnusedRowIds(repository: WorldRepository, chunk: SnapshotRows) {
  const rows = { ...chunk, counterEntries: [] };
  const ids = mapTables((table) => (rows[table] ?? []).map((row) => row.id));
  const storedRows = await repository.fetchRows(ids);
  if (Object.values(storedRows).some((tableRows) => tableRows.length > 0)) {
    throw createSnapshotRefusedError('a row id occurs in two chunks');
  }
}

async function createWorldFromChunks(
  context: ServiceContext,
  transaction: Transaction,
  { key, chunkCount, owner }: { key: UploadKey; chunkCount: number; owner: Account },
): Promise<WorldNotification> {
  const now = context.getTime();
  const repository = transaction.getWorld(key.worldId);
  let head: WorldHead = { seq: 0, clock: now, version: 0, token: '', uploadId: key.uploadId };
  if (!(await repository.insertHead(head))) throw createForbiddenError();

  const converter = new SnapshotConverter(key, now);
  for (let index = 0; index < chunkCount; index++) {
    const json = await transaction.temporary.takeChunk(key, index);
    if (json === undefined) throw new ApiError('UNAVAILABLE', `Chunk ${index} has just expired.`);
    const chunk = JSON.parse(json) as SnapshotRows;
    if (index > 0) await requireUnusedRowIds(repository, chunk);
    const commit = createCommit(context, head, converter.convertChunk(chunk));
    await repository.saveCommit(commit);
    head = commit.head;
  }

  // An event's order derives from its op's seq, which must therefore start past the snapshot's.
  const commit = createCommit(
    context,
    { ...head, seq: converter.eventCount },
    { members: [createMemberRow(key.worldId, owner, 'owner', now)] },
  );
  await repository.saveCommit(commit);
  return createNotification(key.worldId, commit.head, [owner.userId]);
}

/** Stages one chunk of a first share. The last chunk creates the world in one transaction. */
export async function uploadSnapshotChunk(
  context: ServiceContext,
  userId: string,
  worldId: string,
  { uploadId, chunkIndex, chunkCount, rows }: SnapshotChunk,
): Promise<SnapshotProgress> {
  if (chunkIndex >= chunkCount) {
    throw new ApiError('INVALID_REQUEST', 'body.chunkIndex must be less than body.chunkCount.');
  }
  const key = { userId, worldId, uploadId };
  const { nextChunkIndex, notification } = await context.store.runTransaction(
    'write',
    async (transaction) => {
      const owner = await requireAccount(transaction, userId);
      const repository = transaction.getWorld(worldId);
      const state = await repository.readState({ opIds: [], versions: [] });
      if (state) {
        if (!state.memberIds.includes(userId)) throw await createNonMemberError(repository, userId);
        if (state.head.uploadId !== uploadId) throw createForbiddenError();
        return { nextChunkIndex: null };
      }

      const expiresAt = context.getTime() + CHUNK_LIFETIME_MS;
      await transaction.temporary.saveChunk(key, chunkIndex, JSON.stringify(rows), expiresAt);
      const storedIndexes = new Set(await transaction.temporary.listChunkIndexes(key));
      let missingIndex = 0;
      while (storedIndexes.has(missingIndex)) missingIndex += 1;
      if (missingIndex < chunkCount) return { nextChunkIndex: missingIndex };

      return {
        nextChunkIndex: null,
        notification: await createWorldFromChunks(context, transaction, { key, chunkCount, owner }),
      };
    },
  );
  if (notification) context.publishNotification(notification);
  return { nextChunkIndex };
}
