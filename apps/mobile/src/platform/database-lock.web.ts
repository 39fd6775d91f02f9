import type { DatabaseLock } from './database-lock.ts';

const LOCK_NAME = 'village-planner-database';
/** A reloaded page briefly waits for its predecessor, which is not worth reporting. */
const BLOCKED_DELAY_MS = 800;

const takeoverChannel = new BroadcastChannel(LOCK_NAME);
// Reloading releases the lock, or moves a waiting tab to the end of the lock's queue.
takeoverChannel.onmessage = () => location.reload();
// Safari releases the lock of a page that it caches, and another page may have written since.
addEventListener('pageshow', ({ persisted }) => {
  if (persisted) location.reload();
});

export const databaseLock: DatabaseLock = {
  acquire(onBlocked) {
    const timeoutId = setTimeout(onBlocked, BLOCKED_DELAY_MS);
    return new Promise<void>((resolve, reject) => {
      // The callback's promise never settles, so the lock is held until the page unloads.
      navigator.locks.request(LOCK_NAME, () => new Promise(() => resolve())).catch(reject);
    }).finally(() => clearTimeout(timeoutId));
  },
  requestTakeover: () => takeoverChannel.postMessage('takeover'),
};
