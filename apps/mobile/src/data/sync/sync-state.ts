import type { Account } from '@village-planner/domain/wire';
import type { FailureKind } from './errors.ts';

export type SyncResult = 'succeeded' | FailureKind;

export interface SyncState {
  /** Null when nobody is signed in. */
  account: Account | null;
  /** The account's worlds stay editable, and sync is paused until the player signs in again. */
  isSessionEnded: boolean;
  /** The result of each world's latest exchange. A world that has had none yet is absent. */
  worldResults: Readonly<Record<string, SyncResult>>;
  /** The result of the latest request for the account's worlds. */
  discoveryResult: SyncResult | null;
}

/** The engine's state, in the shape that `useSyncExternalStore` takes. */
export class SyncStateStore {
  private readonly listeners = new Set<() => void>();
  private state: SyncState = {
    account: null,
    isSessionEnded: false,
    worldResults: {},
    discoveryResult: null,
  };

  getState = (): SyncState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  updateState(changes: Partial<SyncState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of [...this.listeners]) listener();
  }

  setDiscoveryResult(discoveryResult: SyncResult): void {
    if (this.state.discoveryResult !== discoveryResult) this.updateState({ discoveryResult });
  }

  setWorldResult(worldId: string, result: SyncResult): void {
    const { worldResults } = this.state;
    if (worldResults[worldId] === result) return;
    this.updateState({ worldResults: { ...worldResults, [worldId]: result } });
  }
}
