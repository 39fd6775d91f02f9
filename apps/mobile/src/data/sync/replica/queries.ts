import { memoizeQuery } from '../../store/queries/live-query.ts';
import { observeFetchedValue, observeRows } from '../../store/queries/table-queries.ts';
import { countUnsentOps } from './outbox.ts';

export const observeUnsentOpCount = memoizeQuery((store, worldId: string, accountId: string) =>
  observeFetchedValue(store, 'outbox', () =>
    countUnsentOps(store.tables, { id: worldId, accountId }),
  ),
);

/** Notices by the id that each world had while it was shared. */
export const observeDetachNotices = memoizeQuery((store) => observeRows(store, 'detachNotices'));
