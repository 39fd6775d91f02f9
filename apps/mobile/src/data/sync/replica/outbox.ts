import { Q } from '@nozbe/watermelondb';
import type { RowTables } from '../../store/database/row-table.ts';
import type { OutboxEntry, Replica } from '../../store/database/rows.ts';
import type { Store } from '../../store/store.ts';

/** How long an acknowledged op is kept, and how long a blocked op waits. */
export const OP_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const PRUNE_BATCH_SIZE = 500;

/** Each account has an outbox of its own for each world. */
type OutboxKey = Pick<Replica, 'id' | 'accountId'>;

/** Returns the entries that have one of `statuses`, oldest first. */
export function queryOutbox(
  tables: RowTables,
  { id, accountId }: OutboxKey,
  statuses: OutboxEntry['status'][],
  ...clauses: Q.Clause[]
): Promise<OutboxEntry[]> {
  return tables.outbox.queryRows(
    Q.where('world_id', id),
    Q.where('account_id', accountId),
    Q.where('status', Q.oneOf(statuses)),
    Q.sortBy('position'),
    ...clauses,
  );
}

export async function countUnsentOps(
  tables: RowTables,
  { id, accountId }: OutboxKey,
): Promise<number> {
  // Unlike `fetchCount`, this statement reads only the index.
  const [result] = await tables.outbox.querySql<{ count: number }>(
    `select count(*) as count from outbox
     where world_id = ? and account_id = ? and status in ('pending', 'blocked')`,
    [id, accountId],
  );
  return result?.count ?? 0;
}

export async function pruneAcknowledgedOps(
  store: Store,
  outboxKey: OutboxKey,
  serverTime: number,
): Promise<void> {
  let prunedCount: number;
  do {
    prunedCount = await store.write(async (transaction) => {
      const expiredEntries = await queryOutbox(
        transaction.tables,
        outboxKey,
        ['acknowledged'],
        Q.where('acknowledged_at', Q.lt(serverTime - OP_RETENTION_MS)),
        Q.take(PRUNE_BATCH_SIZE),
      );
      for (const { id } of expiredEntries) transaction.deleteRow('outbox', id);
      return expiredEntries.length;
    });
  } while (prunedCount === PRUNE_BATCH_SIZE);
}
