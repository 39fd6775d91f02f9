import { combineLatest, map } from 'rxjs';
import { observeAccountId } from '../../data/store/queries/settings.ts';
import type { Store } from '../../data/store/store.ts';

/** Why `observeWorld` has no world for `worldId`, as far as this device can tell. */
export function observeAbsenceReason(store: Store, worldId: string) {
  return combineLatest([observeAccountId(store), store.tables.replicas.observeRow(worldId)]).pipe(
    map(([accountId, replica]) => {
      if (!accountId) return 'signedOut';
      if (!replica) return 'unknown';
      if (replica.accountId !== accountId) return 'otherAccount';
      return replica.isDownloading ? 'downloading' : 'unknown';
    }),
  );
}
