import { getSpareAmounts } from '@village-planner/domain';
import { combineLatest, map, type Observable } from 'rxjs';
import { observeSurplusLines } from './lines.ts';
import { shareQuery } from './live-query.ts';

/** Every item that the world's Storage has ever held, so also those with `have` 0, in no order. */
export const observeStorageItems = shareQuery((store, worldId: string) =>
  store.tables.storageItems.observeRows({ worldId }),
);

/** Storage plus the lines' surplus, by item id. */
export const observeSpareAmounts = shareQuery(
  (store, worldId: string): Observable<ReadonlyMap<string, number>> =>
    combineLatest([observeSurplusLines(store, worldId), observeStorageItems(store, worldId)]).pipe(
      map(([lines, storageItems]) => getSpareAmounts(lines, storageItems)),
    ),
);
