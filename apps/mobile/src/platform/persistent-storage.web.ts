/** Asks the browser not to evict the database when disk space is low. It may refuse. */
export function requestPersistentStorage(): void {
  navigator.storage.persist().catch(() => undefined);
}
