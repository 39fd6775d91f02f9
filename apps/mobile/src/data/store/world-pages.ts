import {
  SNAPSHOT_TABLES,
  type SnapshotTable,
  type TableName,
  type WorldSnapshot,
} from '@village-planner/domain';
import { getTable } from './database/tables.ts';
import type { Store } from './store.ts';

const PAGE_ROW_COUNT = 1_000;

/** Rows of one table. */
export interface WorldPage {
  table: SnapshotTable;
  rows: WorldSnapshot[SnapshotTable][number][];
}

type PageVisitor = (page: WorldPage) => void | Promise<void>;

export async function fetchWorldRowIds(
  store: Store,
  worldId: string,
  table: TableName,
): Promise<string[]> {
  const sql = `select id from "${table}" where ${table === 'worlds' ? 'id' : 'worldId'} = ?`;
  return (await store.selectRows<{ id: string }>(sql, [worldId])).map(({ id }) => id);
}

async function visitStatePages(
  store: Store,
  worldId: string,
  table: SnapshotTable,
  visitPage: PageVisitor,
): Promise<void> {
  const allIds = await fetchWorldRowIds(store, worldId, table);
  for (let start = 0; start < allIds.length; start += PAGE_ROW_COUNT) {
    const ids = allIds.slice(start, start + PAGE_ROW_COUNT);
    const rows = await getTable(store.tables, table).selectRows(
      'where id in (select value from json_each(?))',
      [JSON.stringify(ids)],
    );
    await visitPage({ table, rows });
  }
}

async function visitEventPages(
  store: Store,
  worldId: string,
  visitPage: PageVisitor,
): Promise<void> {
  let lastEvent = { createdAt: -1, order: 0, id: '' };
  for (;;) {
    const rows = await store.tables.activityEvents.fetchRows(
      { worldId },
      'and (createdAt, "order", id) > (?, ?, ?) order by createdAt, "order", id limit ?',
      [lastEvent.createdAt, lastEvent.order, lastEvent.id, PAGE_ROW_COUNT],
    );
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    lastEvent = lastRow;
    await visitPage({ table: 'activityEvents', rows });
  }
}

/**
 * Reads a world's snapshot with one page in memory at a time, in the order that `SnapshotConverter`
 * needs. Call it inside a write, so that no other write lands between two pages.
 */
export async function visitWorldPages(
  store: Store,
  worldId: string,
  visitPage: PageVisitor,
): Promise<void> {
  const listIds = new Set(await fetchWorldRowIds(store, worldId, 'lists'));
  // An interrupted pull can have stored a row before its list.
  const visitWholeRows: PageVisitor = ({ table, rows }) =>
    visitPage({
      table,
      rows: rows.filter(
        (row) => !('listId' in row) || row.listId === null || listIds.has(row.listId),
      ),
    });
  for (const table of SNAPSHOT_TABLES) {
    if (table === 'activityEvents') await visitEventPages(store, worldId, visitWholeRows);
    else await visitStatePages(store, worldId, table, visitWholeRows);
  }
}
