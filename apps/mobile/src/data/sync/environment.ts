import type { OpNotice, RefusalReason } from '@village-planner/domain';
import type { SyncOperation } from '../../platform/monitoring/monitor.ts';
import type { SecureStorage } from '../../platform/secure-storage-types.ts';
import type { Store } from '../store/store.ts';
import type { SyncApi } from './sync-api.ts';

type Unsubscribe = () => void;

/** What the player must be told after an exchange. */
export type SyncNotice =
  | { type: 'refused'; reason: RefusalReason; opCount: number }
  | { type: 'applied'; notice: OpNotice; opCount: number }
  /** The server no longer has the account, so the device has signed out. */
  | { type: 'accountRemoved' }
  | { type: 'gameVersionChanged'; worldName: string; gameVersion: string }
  /** Another member removed what holds amounts that this player logged. */
  | { type: 'loggedLineRemoved' | 'loggedListDeleted'; listName: string };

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
