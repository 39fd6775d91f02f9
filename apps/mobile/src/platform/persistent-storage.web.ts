import { createObservableValue } from './observable-value.ts';
import type { EvictionRisk } from './persistent-storage.ts';

const BACKUP_TIMES_KEY = 'village-planner-backup-times';

export const evictionRisk = createObservableValue<EvictionRisk | null>(null);

function publishEvictionRisk(): void {
  const storedTimes = localStorage.getItem(BACKUP_TIMES_KEY) ?? '{}';
  evictionRisk.setValue({
    backupTimesByWorldId: JSON.parse(storedTimes) as Record<string, number>,
    // Only Apple's browsers have this property.
    isSafari: 'standalone' in navigator,
  });
}

/** Asks the browser not to evict the database. Safari refuses outside an installed app. */
export function requestPersistentStorage(): void {
  navigator.storage.persist().then((isPersistent) => {
    if (!isPersistent) publishEvictionRisk();
  }, publishEvictionRisk);
}

export function recordBackup(worldIds: readonly string[]): void {
  const backupTimes = Object.fromEntries(worldIds.map((worldId) => [worldId, Date.now()]));
  localStorage.setItem(BACKUP_TIMES_KEY, JSON.stringify(backupTimes));
  if (evictionRisk.getValue()) publishEvictionRisk();
}
