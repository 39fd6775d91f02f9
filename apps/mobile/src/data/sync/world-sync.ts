import { Q } from '@nozbe/watermelondb';
import { TABLE_NAMES } from '@village-planner/domain';
import {
  splitSnapshot,
  takeOpBatch,
  type SnapshotRows,
  type SyncRequest,
  type SyncResponse,
} from '@village-planner/domain/wire';
import type { DetachReason, OutboxEntry, Replica } from '../store/database/rows.ts';
import { fetchQueryValue } from '../store/queries/live-query.ts';
import { observeReplicas } from '../store/queries/worlds.ts';
import type { AccountSession } from './account-session.ts';
import type { SyncEnvironment } from './environment.ts';
import { hasErrorCode } from './errors.ts';
import { getNotices } from './notices.ts';
import {
  advanceReplica,
  applySyncResponse,
  queryFollowingEntries,
  type Exchange,
} from './replica/apply-response.ts';
import { createOverlay, queryConfirmedWorld } from './replica/confirmed-rows.ts';
import { detachWorld, markUploadComplete } from './replica/lifecycle.ts';
import { pruneAcknowledgedOps, queryOutbox } from './replica/outbox.ts';
import { resetReplica } from './replica/recovery.ts';
import { SyncApiError } from './sync-api.ts';

/** Below the server's limit, because a tap waits while a response is being stored. */
const OPS_PER_EXCHANGE = 250;
const PRUNE_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** A request that was sent while the previous response was being stored. */
interface PipelinedRequest {
  cursor: string;
  exchange: Promise<Exchange>;
}

/** Returns null for a failure that is worth a retry. */
function getDetachReason(error: unknown, replica: Replica): DetachReason | null {
  if (replica.uploadId !== null) {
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
  /** Kept between retries of an upload. */
  private snapshotChunks: SnapshotRows[] | undefined;
  private pipelinedRequest: PipelinedRequest | undefined;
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
    const replica = (await fetchQueryValue(observeReplicas(store))).get(this.worldId);
    if (!replica) return false;
    try {
      // Another account that uses this device is also a member, and holds the device's copy.
      if (replica.accountId !== accountId) await this.pullWholeWorld();
      else if (replica.uploadId !== null) await this.uploadSnapshot(replica.uploadId);
      else return await this.exchangeOrRecover(replica);
      return true;
    } catch (error) {
      const reason = getDetachReason(error, replica);
      if (reason === null) throw error;
      await detachWorld(store, { worldId: this.worldId, accountId }, reason);
      return false;
    }
  }

  private async uploadSnapshot(uploadId: string): Promise<void> {
    let chunkIndex: number | null = 0;
    while (chunkIndex !== null) chunkIndex = await this.uploadChunk(uploadId, chunkIndex);
    await markUploadComplete(this.environment.store, this.worldId);
    this.snapshotChunks = undefined;
  }

  /** Resolves with the index of the first chunk that the server lacks, or null if it has all. */
  private async uploadChunk(uploadId: string, chunkIndex: number): Promise<number | null> {
    const chunks = (this.snapshotChunks ??= await this.readSnapshotChunks());
    const rows = chunks[chunkIndex];
    if (!rows) throw new Error(`chunkIndex ${chunkIndex} exceeds ${chunks.length} chunks.`);
    const chunk = { uploadId, chunkIndex, chunkCount: chunks.length, rows };
    const { nextChunkIndex } = await this.session.authorizeRequest((accessToken) =>
      this.environment.api.uploadSnapshotChunk(accessToken, this.worldId, chunk),
    );
    return nextChunkIndex;
  }

  private async readSnapshotChunks(): Promise<SnapshotRows[]> {
    const { tables } = this.environment.store;
    const { worlds, counterEntries, ...rows } = await queryConfirmedWorld(tables, this.worldId);
    const [world] = worlds;
    if (!world) throw new Error(`No world has worldId ${this.worldId}.`);
    return splitSnapshot({ ...rows, world });
  }

  private async exchangeOrRecover(replica: Replica): Promise<boolean> {
    try {
      return await this.exchangeOps(replica);
    } catch (error) {
      if (!hasErrorCode(error, 'CURSOR_MISMATCH')) throw error;
      await this.pullWholeWorld();
      return true;
    }
  }

  private queryPendingEntries(replica: Replica, limit: number): Promise<OutboxEntry[]> {
    return queryOutbox(this.environment.store.tables, replica, ['pending'], Q.take(limit));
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
    const sentEntries = entries.slice(0, ops.length);
    return { replica, sentEntries, response, sentAt, receivedAt: store.getTime() };
  }

  private async fetchNextExchange(replica: Replica): Promise<Exchange> {
    const request = this.pipelinedRequest;
    this.pipelinedRequest = undefined;
    if (request?.cursor === replica.cursor) return request.exchange;
    if (replica.isDownloading) return this.sendEntries(replica, []);
    return this.sendEntries(replica, await this.queryPendingEntries(replica, OPS_PER_EXCHANGE));
  }

  /** In a long outbox, lets the server apply the next batch while the device stores `previous`. */
  private async pipelineNextRequest(previous: Exchange): Promise<PipelinedRequest | undefined> {
    const { tables } = this.environment.store;
    const entries = await queryFollowingEntries(tables, previous, OPS_PER_EXCHANGE);
    if (entries.length === 0) return undefined;
    const exchange = this.sendEntries(advanceReplica(previous), entries);
    // The next step handles a failure. A request that no step awaits is like a lost reply.
    exchange.catch(() => undefined);
    return { cursor: previous.response.cursor, exchange };
  }

  private async exchangeOps(replica: Replica): Promise<boolean> {
    const { store, showNotices } = this.environment;
    const exchange = await this.fetchNextExchange(replica);
    const { sentEntries, response } = exchange;
    const nextRequest = await this.pipelineNextRequest(exchange);
    await applySyncResponse(store, exchange);
    this.pipelinedRequest = nextRequest;
    const notices = getNotices(sentEntries, response.results);
    if (notices.length > 0) showNotices(notices);

    if (response.hasMore || (await this.queryPendingEntries(replica, 1)).length > 0) return true;
    if (response.serverTime >= this.nextPruneTime) {
      this.nextPruneTime = response.serverTime + PRUNE_INTERVAL_MS;
      await pruneAcknowledgedOps(store, replica, response.serverTime);
    }
    return false;
  }

  /** Stores nothing before the last page, so an interruption leaves the device's copy whole. */
  private async pullWholeWorld(): Promise<void> {
    const rows = createOverlay();
    let response: SyncResponse | undefined;
    do {
      const cursor: string | null = response?.cursor ?? null;
      response = await this.sendSyncRequest(() => ({ cursor, ops: [] }));
      for (const table of TABLE_NAMES) {
        for (const row of response.rows[table]) rows[table].set(row.id, row);
      }
    } while (response.hasMore);
    await resetReplica(
      this.environment.store,
      { worldId: this.worldId, accountId: this.session.accountId },
      { rows, cursor: response.cursor, serverTime: response.serverTime },
    );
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
