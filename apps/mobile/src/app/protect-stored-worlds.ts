import { requestPersistentStorage } from '../platform/persistent-storage';
import { observeWorlds } from '../store/queries/worlds.ts';
import type { Store } from '../store/store.ts';

/** Requests persistent storage once a world exists. Firefox prompts, so a visitor is not asked. */
export function protectStoredWorlds(store: Store): void {
  const worlds = observeWorlds(store);
  const unsubscribe = worlds.subscribe(requestIfWorldExists);

  function requestIfWorldExists() {
    if (!worlds.getValue()?.length) return;
    unsubscribe();
    requestPersistentStorage();
  }

  requestIfWorldExists();
}
