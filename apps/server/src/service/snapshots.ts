import {
  createRowSet,
  createShareConverter,
  mapTables,
  SnapshotError,
} from '@village-planner/domain';
import type {
  Account,
  SnapshotChunk,
  SnapshotProgress,
  SnapshotRows,
} from '@village-planner/domain/wire';
import { createNonMemberError, requireAccount, requireWorldLimit } from './access.ts';
import { ApiError, createForbiddenError } from './api-error.ts';
import { createCommit, createNotification } from './commits.ts';
import type { ServiceContext, WorldNotification } from './context.ts';
import { DAY_MS } from './durations.ts';
import { createMemberRow } from './members.ts';
import type { Transaction, UploadKey, WorldHead, WorldRepository } from './store.ts';

const CHUNK_LIFETIME_MS = DAY_MS;
const UPLOAD_RETRY_SECONDS = 60;

async function requireUnusedRowIds(repository: WorldRepository, chunk: SnapshotRows) {
  const rows = { ...createRowSet(), ...chunk };
  const ids = mapTables((table) => rows[table].map((row) => row.id));
  const storedRows = await repository.fetchRows(ids);
  if (Object.values(storedRows).some((tableRows) => tableRows.length > 0)) {
    throw new SnapshotError('INVALID');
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

  const converter = createShareConverter({ worldId: key.worldId, ownerId: owner.userId, now });
  for (let index = 0; index < chunkCount; index++) {
    const json = await transaction.temporary.takeChunk(key, index);
    if (json === undefined) throw new ApiError('UNAVAILABLE', `Chunk ${index} has just expired.`);
    const chunk = JSON.parse(json) as SnapshotRows;
    if (index > 0) await requireUnusedRowIds(repository, chunk);
    else if (chunk.worlds?.[0]?.id !== key.worldId) throw new SnapshotError('INVALID');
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

async function requireUploadLimit(
  context: ServiceContext,
  transaction: Transaction,
  userId: string,
) {
  const { unfinishedUploads } = context.limits;
  const uploads = await transaction.temporary.listUploads(userId, context.getTime());
  if (uploads.length <= unfinishedUploads) return;
  throw new ApiError('RATE_LIMITED', `The account has ${unfinishedUploads} unfinished uploads.`, {
    retryAfterSeconds: UPLOAD_RETRY_SECONDS,
  });
}

async function storeChunk(
  context: ServiceContext,
  transaction: Transaction,
  key: UploadKey,
  { chunkIndex, chunkCount, rows }: SnapshotChunk,
): Promise<SnapshotProgress & { notification?: WorldNotification }> {
  const { userId, worldId, uploadId } = key;
  const owner = await requireAccount(transaction, userId);
  const repository = transaction.getWorld(worldId);
  const state = await repository.readState({ opIds: [], versions: [] });
  if (state) {
    if (!state.memberIds.includes(userId)) throw await createNonMemberError(repository, userId);
    if (state.head.uploadId !== uploadId) throw createForbiddenError();
    return { nextChunkIndex: null };
  }
  await requireWorldLimit(context, transaction, userId);

  const expiresAt = context.getTime() + CHUNK_LIFETIME_MS;
  await transaction.temporary.saveChunk(key, chunkIndex, JSON.stringify(rows), expiresAt);
  const storedIndexes = new Set(await transaction.temporary.listChunkIndexes(key));
  let missingIndex = 0;
  while (storedIndexes.has(missingIndex)) missingIndex += 1;
  if (missingIndex < chunkCount) {
    await requireUploadLimit(context, transaction, userId);
    return { nextChunkIndex: missingIndex };
  }
  return {
    nextChunkIndex: null,
    notification: await createWorldFromChunks(context, transaction, { key, chunkCount, owner }),
  };
}

/** Stages one chunk of a first share. The last chunk creates the world in one transaction. */
export async function uploadSnapshotChunk(
  context: ServiceContext,
  userId: string,
  worldId: string,
  chunk: SnapshotChunk,
): Promise<SnapshotProgress> {
  if (chunk.chunkIndex >= chunk.chunkCount) {
    throw new ApiError('INVALID_REQUEST', 'body.chunkIndex must be less than body.chunkCount.');
  }
  const { store } = context;
  const key = { userId, worldId, uploadId: chunk.uploadId };
  try {
    const { nextChunkIndex, notification } = await store.runTransaction('write', (transaction) =>
      storeChunk(context, transaction, key, chunk),
    );
    if (notification) context.publishNotification(notification);
    return { nextChunkIndex };
  } catch (error) {
    if (!(error instanceof SnapshotError)) throw error;
    await store.runTransaction('write', ({ temporary }) => temporary.deleteUpload(key));
    throw new ApiError('SNAPSHOT_REFUSED', error.message);
  }
}
