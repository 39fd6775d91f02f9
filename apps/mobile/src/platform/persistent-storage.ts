/** A phone never evicts an app's database. */
export function requestPersistentStorage(): void {}
