import { first } from 'rxjs';
import { observeWorlds } from '../data/store/queries/worlds.ts';
import type { Store } from '../data/store/store.ts';
import { requestPersistentStorage } from '../platform/persistent-storage';

/** Requests persistent storage once a world exists. Firefox prompts, so a visitor is not asked. */
export function protectStoredWorlds(store: Store): void {
  observeWorlds(store)
    .pipe(first((worlds) => worlds.length > 0))
    .subscribe(() => requestPersistentStorage());
}
