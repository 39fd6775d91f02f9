export interface DatabaseLock {
  /** Resolves once this instance may open the database. Calls `onBlocked` if it has to wait. */
  acquire: (onBlocked: () => void) => Promise<void>;
  /** Asks the instance that holds the lock to release it. */
  requestTakeover: () => void;
}

/** A phone runs one instance of the app, so the lock is never contended. */
export const databaseLock: DatabaseLock = {
  acquire: () => Promise.resolve(),
  requestTakeover: () => undefined,
};
