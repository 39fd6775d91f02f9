import { createObservableValue } from './observable-value.ts';

export interface EvictionRisk {
  /** When each world was last written to a backup file. */
  backupTimesByWorldId: Record<string, number>;
  /** Safari evicts after seven days, and gives an installed app empty storage of its own. */
  isSafari: boolean;
}

/** Null unless a browser has refused persistent storage. A phone never evicts an app's database. */
export const evictionRisk = createObservableValue<EvictionRisk | null>(null);

export function requestPersistentStorage(): void {}

export const recordBackup: (worldIds: readonly string[]) => void = () => undefined;
