import { combineLatest, map } from 'rxjs';
import { observeWorldLines } from '../../data/store/queries/lines.ts';
import { observeStorageItems } from '../../data/store/queries/storage.ts';
import type { Store } from '../../data/store/store.ts';

/** The items of the world's lines and Storage, which include its custom items. */
export function observeWorldItemIds(store: Store, worldId: string) {
  return combineLatest([
    observeWorldLines(store, worldId),
    observeStorageItems(store, worldId),
  ]).pipe(map((rows) => [...new Set(rows.flat().map(({ itemId }) => itemId))]));
}
