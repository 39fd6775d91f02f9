import type { AccountSession } from './account-session.ts';
import type { SyncEnvironment } from './environment.ts';
import { classifyFailure } from './errors.ts';
import { maintainLiveConnection } from './live-connection.ts';
import { attachServerWorld, cancelledUploads } from './replica/lifecycle.ts';
import { RetryLoop } from './retry-loop.ts';
import type { SyncResult, SyncStateStore } from './sync-state.ts';
import { WorldSync } from './world-sync.ts';

/** Bounds the delay that a lost notification or a blocked WebSocket causes. */
const POLL_INTERVAL_MS = 60_000;

async function runRecordedStep(
  runStep: () => Promise<boolean>,
  recordResult: (result: SyncResult) => void,
): Promise<boolean> {
  try {
    const hasMoreWork = await runStep();
    recordResult('succeeded');
    return hasMoreWork;
  } catch (error) {
    recordResult(classifyFailure(error));
    throw error;
  }
}

/** Decides when each world of the signed-in account syncs. */
export class AccountSync {
  readonly session: AccountSession;
  private readonly environment: SyncEnvironment;
  private readonly stateStore: SyncStateStore;
  private readonly worldLoops = new Map<string, RetryLoop>();
  private readonly discoveryLoop: RetryLoop;
  private readonly unsubscribers: (() => void)[] = [];
  private stopLiveConnection: (() => void) | undefined;
  private cancelPoll: (() => void) | undefined;
  private isForeground = true;

  constructor(environment: SyncEnvironment, session: AccountSession, stateStore: SyncStateStore) {
    this.environment = environment;
    this.session = session;
    this.stateStore = stateStore;
    this.discoveryLoop = new RetryLoop(environment, 'listWorlds', () =>
      runRecordedStep(
        () => this.discoverWorlds(),
        (result) => stateStore.setDiscoveryResult(result),
      ),
    );
  }

  start(worldIds: readonly string[]): void {
    const { store, subscribeToConnectivity, subscribeToForeground } = this.environment;
    for (const worldId of worldIds) this.getWorldLoop(worldId);
    this.resumeSync();
    // Every dispatch advances its world's op clock.
    const subscription = store.tables.opClocks.changes.subscribe((clocks) => {
      for (const worldId of clocks.keys()) this.worldLoops.get(worldId)?.requestRun();
    });
    subscription.add(
      store.tables.replicas.changes.subscribe((replicas) => {
        for (const [worldId, replica] of replicas) if (!replica) this.removeWorldLoop(worldId);
      }),
    );
    this.unsubscribers.push(
      () => subscription.unsubscribe(),
      subscribeToConnectivity((isOnline) => {
        if (isOnline) this.resumeSync();
      }),
      subscribeToForeground((isForeground) => {
        this.isForeground = isForeground;
        if (isForeground) this.resumeSync();
        else this.stopListening();
      }),
    );
  }

  stop(): void {
    this.session.close();
    this.stopListening();
    for (const unsubscribe of this.unsubscribers.splice(0)) unsubscribe();
    for (const loop of this.getAllLoops()) loop.stop();
  }

  /** Resolves when the world has nothing left to send or pull. Rejects with the first failure. */
  syncWorld(worldId: string): Promise<void> {
    return this.getWorldLoop(worldId).runUntilIdle();
  }

  /** Resolves when every world has finished or failed. */
  async syncAllWorlds(): Promise<void> {
    await Promise.allSettled([...this.worldLoops.values()].map((loop) => loop.runUntilIdle()));
  }

  /** Resolves when the device has all of every world of the account. Rejects with the first failure. */
  async downloadAllWorlds(): Promise<void> {
    await this.discoveryLoop.runUntilIdle();
    await Promise.all([...this.worldLoops.values()].map((loop) => loop.runUntilIdle()));
  }

  private resumeSync(): void {
    for (const loop of this.getAllLoops()) loop.skipBackoff();
    this.stopListening();
    if (!this.isForeground) return;
    this.stopLiveConnection = maintainLiveConnection(this.environment, this.session, {
      onReady: () => this.getAllLoops().forEach((loop) => loop.skipBackoff()),
      onWorldChanged: (worldId, cursor) => void this.handleWorldChange(worldId, cursor),
    });
    this.schedulePoll();
  }

  private stopListening(): void {
    this.stopLiveConnection?.();
    this.cancelPoll?.();
  }

  private schedulePoll(): void {
    this.cancelPoll = this.environment.startTimer(() => {
      for (const loop of this.getAllLoops()) loop.requestRun();
      this.schedulePoll();
    }, POLL_INTERVAL_MS);
  }

  private async handleWorldChange(worldId: string, cursor: string): Promise<void> {
    const loop = this.worldLoops.get(worldId);
    if (!loop) return this.discoveryLoop.requestRun();
    // The notification of this device's own edit arrives before the response has been stored.
    await loop.waitForRunEnd();
    // If this read fails, the run that follows reports the failure.
    const replica = await this.environment.store.tables.replicas
      .fetchRow(worldId)
      .catch(() => undefined);
    if (replica?.cursor !== cursor) loop.requestRun();
  }

  /** Downloads the worlds that the account shared or joined on another device. */
  private async discoverWorlds(): Promise<boolean> {
    const { store, api } = this.environment;
    const worlds = await this.session.authorizeRequest((accessToken) =>
      api.listWorlds(accessToken),
    );
    const replicas = await store.tables.replicas.fetchRows({ accountId: this.session.accountId });
    const cancellingAccountIds = await cancelledUploads.fetchAllValues(store);
    for (const { id } of worlds) {
      if (replicas.some((replica) => replica.id === id) && this.worldLoops.has(id)) continue;
      if (cancellingAccountIds.get(id) === this.session.accountId) {
        await this.session.authorizeRequest((accessToken) => api.leaveWorld(accessToken, id));
        await cancelledUploads.saveValue(store, { worldId: id }, null);
        continue;
      }
      await attachServerWorld(store, id, this.session.accountId);
      this.getWorldLoop(id).requestRun();
    }
    return false;
  }

  private getAllLoops(): RetryLoop[] {
    return [...this.worldLoops.values(), this.discoveryLoop];
  }

  private getWorldLoop(worldId: string): RetryLoop {
    // A loop created after `stop` would never be stopped.
    this.session.requireOpen();
    const loop = this.worldLoops.get(worldId) ?? this.createWorldLoop(worldId);
    this.worldLoops.set(worldId, loop);
    return loop;
  }

  private createWorldLoop(worldId: string): RetryLoop {
    const worldSync = new WorldSync(this.environment, this.session, worldId);
    return new RetryLoop(this.environment, 'syncWorld', () =>
      runRecordedStep(
        () => worldSync.runStep(),
        (result) => this.stateStore.setWorldResult(worldId, result),
      ),
    );
  }

  private removeWorldLoop(worldId: string): void {
    this.worldLoops.get(worldId)?.stop();
    this.worldLoops.delete(worldId);
  }
}
