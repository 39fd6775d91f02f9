import type { SqlValue } from '../store/database/sql-connection.ts';
import type { Store } from '../store/store.ts';

// A version 1 table holds each row as JSON in `data`. During the upgrade its name starts with `v1_`.

const VERSION_1_TABLES = [
  'worlds',
  'members',
  'lists',
  'materialLines',
  'taskLines',
  'stocks',
  'planChoices',
  'counterEntries',
  'activityEvents',
  'listTotals',
  'opClocks',
  'replicas',
  'outbox',
  'confirmedRows',
  'detachNotices',
  'favorites',
  'settings',
  'local_storage',
] as const;
type Version1Table = (typeof VERSION_1_TABLES)[number];

const PAGE_ROW_COUNT = 2_000;

export const RENAME_SCRIPT = VERSION_1_TABLES.map(
  (table) => `alter table ${table} rename to v1_${table}`,
).join(';');

export const DROP_SCRIPT = VERSION_1_TABLES.map((table) => `drop table v1_${table}`).join(';');

/** Reads rows as the player saw them. */
export async function readShownRows<Row>(
  store: Store,
  table: Version1Table,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const sql = `select data from v1_${table} ${clauses}`;
  const records = await store.selectRows<{ data: string }>(sql, parameters);
  return records.map(({ data }) => JSON.parse(data) as Row);
}

/** Reads rows without the effects of unsent ops. In `condition`, the table's name is `shown`. */
export async function readConfirmedRows<Row>(
  store: Store,
  table: Version1Table,
  condition: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  const records = await store.selectRows<{ data: string }>(
    `select coalesce(confirmed.data -> 'row', shown.data) as data from v1_${table} as shown
     left join v1_confirmedRows as confirmed on confirmed.id = '${table}/' || shown.id
     where ${condition}`,
    parameters,
  );
  return records.flatMap(({ data }) => (JSON.parse(data) as Row | null) ?? []);
}

/** Like `readConfirmedRows` for a whole table, with one page in memory at a time. */
export async function visitConfirmedPages<Row>(
  store: Store,
  table: Version1Table,
  visitPage: (rows: Row[]) => Promise<void>,
): Promise<void> {
  const sql = `select max(rowid) as lastRowId from (
    select rowid from v1_${table} where rowid > ? order by rowid limit ${PAGE_ROW_COUNT})`;
  let previousRowId = 0;
  for (;;) {
    const [page] = await store.selectRows<{ lastRowId: number | null }>(sql, [previousRowId]);
    if (!page?.lastRowId) return;
    const range = [previousRowId + 1, page.lastRowId];
    await visitPage(await readConfirmedRows(store, table, 'shown.rowid between ? and ?', range));
    previousRowId = page.lastRowId;
  }
}
