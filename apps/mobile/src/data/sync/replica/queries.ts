import { observeFetchedValue, shareQuery } from '../../store/queries/live-query.ts';
import { countUnsentOps } from './outbox.ts';

export const observeUnsentOpCount = shareQuery((store, worldId: string, accountId: string) =>
  observeFetchedValue(store.tables.outbox, () =>
    countUnsentOps(store.tables, { id: worldId, accountId }),
  ),
);

export const observeDetachNotices = shareQuery((store) => store.tables.detachNotices.observeRows());
