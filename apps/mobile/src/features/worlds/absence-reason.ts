import { combineLatest, map } from 'rxjs';
import { copyOrigins } from '../../data/store/queries/copy-origins.ts';
import { observeAccountId } from '../../data/store/queries/settings.ts';
import type { Store } from '../../data/store/store.ts';

/** Why `observeWorld` has no world for `worldId`, as far as this device can tell. */
export function observeAbsenceReason(store: Store, worldId: string) {
  return combineLatest([
    observeAccountId(store),
    store.tables.replicas.observeRow(worldId),
    copyOrigins.observeValue(store, { worldId }),
  ]).pipe(
    map(([accountId, replica, origin]) => {
      if (!accountId) return 'signedOut';
      if (!replica && origin?.isAccountDeleted) return 'deletedAccount';
      const holder = replica ?? origin;
      if (holder && holder.accountId !== accountId) return 'otherAccount';
      return replica?.isDownloading ? 'downloading' : 'unknown';
    }),
  );
}
