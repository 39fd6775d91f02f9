import { map } from 'rxjs';
import type { Store } from '../store.ts';
import { shareQuery } from './live-query.ts';

/** Oldest first. */
export const observeFavorites = shareQuery((store) =>
  store.tables.favorites.observeRows({}, { sortBy: 'addedAt' }),
);

export function observeIsFavorite(store: Store, itemId: string) {
  return observeFavorites(store).pipe(
    map((favorites) => favorites.some(({ id }) => id === itemId)),
  );
}

export function toggleFavorite(store: Store, itemId: string): Promise<void> {
  return store.write(async (transaction) => {
    if (await store.tables.favorites.fetchRow(itemId)) transaction.deleteRow('favorites', itemId);
    else transaction.putRow('favorites', { id: itemId, addedAt: store.getTime() });
  });
}
