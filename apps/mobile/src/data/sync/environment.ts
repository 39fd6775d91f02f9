import type { RefusalReason } from '@village-planner/domain';
import type { SyncOperation } from '../../platform/monitoring/monitor.ts';
import type { SecureStorage } from '../../platform/secure-storage-types.ts';
import type { Store } from '../store/store.ts';
import type { SyncApi } from './sync-api.ts';

type Unsubscribe = () => void;

/** What the player must be told about edits that the server has answered. */
export type SyncNotice =
  | { type: 'refused'; reason: RefusalReason; opCount: number }
  | { type: 'lineRemoved'; opCount: number };

/** Everything that the sync engine needs from outside. */
export interface SyncEnvironment {
  /** Also supplies the clock and ids. */
  store: Store;
  api: SyncApi;
  secureStorage: SecureStorage;
  /** Returns a function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
  /** Returns a number in [0, 1). */
  getRandomNumber: () => number;
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
  showNotices: (notices: SyncNotice[]) => void;
  /** Called once for each run of failures, and not for a missing connection. */
  reportFailure: (operation: SyncOperation, error: unknown) => void;
}
