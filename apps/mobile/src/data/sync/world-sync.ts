import {
  takeOpBatch,
  WIRE_LIMITS,
  type SnapshotChunk,
  type SyncRequest,
  type SyncResponse,
} from '@village-planner/domain/wire';
import type { DetachReason, OutboxEntry, Replica } from '../store/database/rows.ts';
import type { AccountSession } from './account-session.ts';
import type { SyncEnvironment } from './environment.ts';
import { hasErrorCode } from './errors.ts';
import { getOpNotices } from './notices.ts';
import { watchPulledRows } from './pull-notices.ts';
import { applySyncResponse, type Exchange } from './replica/apply-response.ts';
import { clearDetachState, fetchFallbackCopy } from './replica/copies.ts';
import { attachServerWorld, detachWorld, markUploadComplete } from './replica/lifecycle.ts';
import { pruneAcknowledgedOps, queryOutbox } from './replica/outbox.ts';
import { FullPull, resetReplica } from './replica/recovery.ts';
import { SyncApiError } from './sync-api.ts';

const PRUNE_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Returns null for a failure that is worth a retry. */
function getDetachReason(error: unknown, isUploading: boolean): DetachReason | null {
  if (isUploading) {
    if (hasErrorCode(error, 'WORLD_LIMIT')) return 'worldLimit';
    return hasErrorCode(error, 'SNAPSHOT_REFUSED', 'FORBIDDEN', 'INVALID_REQUEST', 'TOO_LARGE')
      ? 'uploadRefused'
      : null;
  }
  if (!(error instanceof SyncApiError) || error.code !== 'FORBIDDEN') return null;
  if (error.reason === 'MEMBERSHIP_ENDED') return 'membershipEnded';
  return error.reason === 'WORLD_DELETED' ? 'worldDeleted' : 'worldUnknown';
}

/** The protocol for one world. The caller runs one step at a time. */
export class WorldSync {
  private readonly environment: SyncEnvironment;
  private readonly session: AccountSession;
  private readonly worldId: string;
  private nextPruneTime = 0;

  constructor(environment: SyncEnvironment, session: AccountSession, worldId: string) {
    this.environment = environment;
    this.session = session;
    this.worldId = worldId;
  }

  /** Resolves with true when another step is needed. */
  async runStep(): Promise<boolean> {
    const { store } = this.environment;
    const { accountId } = this.session;
    const replica = await store.tables.replicas.fetchRow(this.worldId);
    if (!replica) return this.reattachWorld();
    try {
      // Another account that uses this device is also a member, and holds the device's copy.
      if (replica.accountId !== accountId) await this.pullWholeWorld();
      else if (replica.uploadId !== null) await this.uploadSnapshot(replica.uploadId);
      else return await this.exchangeOrRecover(replica);
      return true;
    } catch (error) {
      const isUploading = replica.accountId === accountId && replica.uploadId !== null;
      const reason = getDetachReason(error, isUploading);
      if (reason === null) throw error;
      await detachWorld(store, { worldId: this.worldId, accountId }, reason);
      return false;
    }
  }

  /** Another account took over the replica and then left. Resolves with true if a download follows. */
  private async reattachWorld(): Promise<boolean> {
    const { store } = this.environment;
    const { worldId } = this;
    const { accountId } = this.session;
    if (!(await fetchFallbackCopy(store, { worldId, accountId }))) return false;
    await attachServerWorld(store, worldId, accountId);
    return true;
  }

  private async uploadSnapshot(uploadId: string): Promise<void> {
    const { worldId } = this;
    const { store, api } = this.environment;
    const chunkCount = await store.tables.uploadChunks.fetchCount({ worldId });
    // The server answers each chunk with the index of the first one that it lacks.
    let chunkIndex: number | null = 0;
    while (chunkIndex !== null) {
      const [storedChunk] = await store.tables.uploadChunks.fetchRows({ worldId, chunkIndex });
      if (!storedChunk) throw new Error(`chunkIndex ${chunkIndex} exceeds ${chunkCount} chunks.`);
      const chunk: SnapshotChunk = { uploadId, chunkIndex, chunkCount, rows: storedChunk.rows };
      const progress = await this.session.authorizeRequest((accessToken) =>
        api.uploadSnapshotChunk(accessToken, worldId, chunk),
      );
      chunkIndex = progress.nextChunkIndex;
    }
    await markUploadComplete(store, worldId);
  }

  private async exchangeOrRecover(replica: Replica): Promise<boolean> {
    const entries = replica.isDownloading
      ? []
      : await this.queryPendingEntries(replica, WIRE_LIMITS.opsPerExchange);
    try {
      const response = await this.exchangeOrPull(replica, entries);
      if (response.hasMore || (await this.queryPendingEntries(replica, 1)).length > 0) return true;
      await this.pruneRecoveryData(replica, response.serverTime);
      return false;
    } catch (error) {
      if (!hasErrorCode(error, 'CURSOR_MISMATCH')) throw error;
      await this.pullWholeWorld();
      return true;
    }
  }

  /** While the outbox waits for a server that knows its first op, friends' changes still arrive. */
  private async exchangeOrPull(replica: Replica, entries: OutboxEntry[]): Promise<SyncResponse> {
    try {
      return await this.exchangeOps(replica, entries);
    } catch (error) {
      if (entries.length === 0 || !hasErrorCode(error, 'SERVER_TOO_OLD')) throw error;
      const response = await this.exchangeOps(replica, []);
      if (response.hasMore) return response;
      throw error;
    }
  }

  private queryPendingEntries(replica: Replica, limit: number): Promise<OutboxEntry[]> {
    return queryOutbox(this.environment.store.tables, replica, 'pending', { limit });
  }

  /** Sends as many of `entries` as fit in one request. */
  private async sendEntries(replica: Replica, entries: OutboxEntry[]): Promise<Exchange> {
    const { store } = this.environment;
    const ops = takeOpBatch(entries.map(({ op }) => op));
    const sentAt = store.getTime();
    const response = await this.sendSyncRequest(() => ({
      cursor: replica.cursor,
      ops,
      deviceTime: Math.max(store.getTime() + replica.serverOffset, 0),
      pulledClock: replica.worldClock,
    }));
    const answeredEntries = entries.slice(0, response.results.length);
    if (ops.length > 0 && answeredEntries.length === 0) {
      throw new Error(`The sync response has no result for any of ${ops.length} ops.`);
    }
    return { replica, answeredEntries, response, sentAt, receivedAt: store.getTime() };
  }

  private async exchangeOps(replica: Replica, entries: OutboxEntry[]): Promise<SyncResponse> {
    const { store, showNotices } = this.environment;
    const exchange = await this.sendEntries(replica, entries);
    const { answeredEntries, response } = exchange;
    const fetchPullNotices = await watchPulledRows(store, replica, response.rows);
    await applySyncResponse(store, exchange);
    const opNotices = getOpNotices(answeredEntries, response.results);
    const notices = [...opNotices, ...(await fetchPullNotices(opNotices))];
    if (notices.length > 0) showNotices(notices);
    return response;
  }

  private async pruneRecoveryData(replica: Replica, serverTime: number): Promise<void> {
    if (serverTime < this.nextPruneTime) return;
    this.nextPruneTime = serverTime + PRUNE_INTERVAL_MS;
    const { store } = this.environment;
    await clearDetachState(store, { worldId: replica.id, accountId: replica.accountId });
    await pruneAcknowledgedOps(store, replica, serverTime);
  }

  /** Stores nothing before the last page, so an interruption leaves the device's copy whole. */
  private async pullWholeWorld(): Promise<void> {
    const { store } = this.environment;
    const pull = new FullPull(store, this.worldId);
    let response: SyncResponse | undefined;
    do {
      const cursor: string | null = response?.cursor ?? null;
      response = await this.sendSyncRequest(() => ({ cursor, ops: [] }));
      await pull.addPage(response.rows);
    } while (response.hasMore);
    this.session.requireOpen();
    await resetReplica(store, pull, { ...response, accountId: this.session.accountId });
  }

  /** `createRequest` runs after any session renewal, so that its `deviceTime` is current. */
  private async sendSyncRequest(createRequest: () => SyncRequest): Promise<SyncResponse> {
    const response = await this.session.authorizeRequest((accessToken) =>
      this.environment.api.syncWorld(accessToken, this.worldId, createRequest()),
    );
    // A later sign-in may already be syncing this world.
    this.session.requireOpen();
    if (response.rows.worlds.some((world) => world.deleted)) {
      const message = `World ${this.worldId} is deleted.`;
      throw new SyncApiError({ code: 'FORBIDDEN', reason: 'WORLD_DELETED', message });
    }
    return response;
  }
}
