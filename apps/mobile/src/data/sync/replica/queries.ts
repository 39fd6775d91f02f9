import { combineLatest, map } from 'rxjs';
import { copyOrigins } from '../../store/queries/copy-origins.ts';
import { observeFetchedValue, shareQuery } from '../../store/queries/live-query.ts';
import { observeAccountId } from '../../store/queries/settings.ts';
import { observeReplicas } from '../../store/queries/worlds.ts';
import type { Store } from '../../store/store.ts';
import { countUnsentOps } from './outbox.ts';

export const observeUnsentOpCount = shareQuery((store, worldId: string, accountId: string) =>
  observeFetchedValue(store.tables.outbox, () =>
    countUnsentOps(store.tables, { id: worldId, accountId }),
  ),
);

export const observeDetachNotices = shareQuery((store) => store.tables.detachNotices.observeRows());

function observeOwnership(store: Store) {
  return combineLatest({
    replicas: observeReplicas(store),
    origins: copyOrigins.observeAllValues(store),
    accountId: observeAccountId(store),
  });
}

export const observeDownloadingWorldIds = shareQuery((store) =>
  observeOwnership(store).pipe(
    map(({ replicas, accountId }) =>
      replicas
        .filter((replica) => replica.isDownloading && replica.accountId === accountId)
        .map(({ id }) => id),
    ),
  ),
);

/** Counts the copies of deleted accounts, other than the signed-in account's own. */
export function observeOrphanedCopyCount(store: Store) {
  return observeOwnership(store).pipe(
    map(
      ({ replicas, origins, accountId }) =>
        [...origins].filter(
          ([worldId, origin]) =>
            origin?.isAccountDeleted &&
            origin.accountId !== accountId &&
            !replicas.some(({ id }) => id === worldId),
        ).length,
    ),
  );
}
