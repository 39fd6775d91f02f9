import type { OutboxEntry, Replica } from '../../store/database/rows.ts';
import type { Tables } from '../../store/database/tables.ts';
import type { Store } from '../../store/store.ts';

/** How long an acknowledged op is kept, and how long a blocked op waits. */
export const OP_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const PRUNE_BATCH_SIZE = 500;
const NO_LIMIT = -1;

/** Each account has an outbox of its own for each world. */
type OutboxKey = Pick<Replica, 'id' | 'accountId'>;

/** Returns the entries that have `status`, oldest first. Only a single status is read in index order. */
export function queryOutbox(
  tables: Tables,
  { id: worldId, accountId }: OutboxKey,
  status: OutboxEntry['status'] | OutboxEntry['status'][],
  { limit = NO_LIMIT, offset = 0 } = {},
): Promise<OutboxEntry[]> {
  const clauses = 'order by position limit ? offset ?';
  return tables.outbox.fetchRows({ worldId, accountId, status }, clauses, [limit, offset]);
}

export function countUnsentOps(tables: Tables, { id, accountId }: OutboxKey): Promise<number> {
  return tables.outbox.fetchCount({ worldId: id, accountId, status: ['pending', 'blocked'] });
}

export async function pruneAcknowledgedOps(
  store: Store,
  { id: worldId, accountId }: OutboxKey,
  serverTime: number,
): Promise<void> {
  let prunedCount: number;
  do {
    prunedCount = await store.write(async (transaction) => {
      const expiredEntries = await store.tables.outbox.fetchRows(
        { worldId, accountId, status: 'acknowledged' },
        'and acknowledgedAt < ? limit ?',
        [serverTime - OP_RETENTION_MS, PRUNE_BATCH_SIZE],
      );
      for (const { id } of expiredEntries) transaction.deleteRow('outbox', id);
      return expiredEntries.length;
    });
  } while (prunedCount === PRUNE_BATCH_SIZE);
}
