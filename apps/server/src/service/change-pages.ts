import {
  createRowSet,
  TABLE_NAMES,
  type RowByTable,
  type RowSet,
  type TableName,
} from '@village-planner/domain';
import { WIRE_LIMITS, type SyncResponse } from '@village-planner/domain/wire';
import { encodeCursor, type Cursor } from './cursor.ts';
import { NEWEST_ACTIVITY_POSITION } from './queries.ts';
import type { RowChange, WorldHead, WorldRepository } from './store.ts';

export type ChangePage = Pick<SyncResponse, 'rows' | 'cursor' | 'hasMore'>;

/** Enough to fill the feed's first screens while older history is still downloading. */
const RECENT_EVENT_COUNT = 100;

function addRow<Table extends TableName>(rows: RowSet, table: Table, row: RowByTable[Table]): void {
  rows[table].push(row);
}

/** `changes` are the rows after `cursor`: either all of them, or more than one page holds. */
export function createChangePage(
  changes: RowChange[],
  cursor: Cursor,
  head: WorldHead,
): ChangePage {
  const rows = createRowSet();
  for (const { table, row } of changes.slice(0, WIRE_LIMITS.rowsPerPage)) addRow(rows, table, row);

  const nextChange = changes[WIRE_LIMITS.rowsPerPage];
  if (!nextChange) return { rows, cursor: encodeCursor(head), hasMore: false };

  const tableVersions = { ...cursor.tableVersions, [nextChange.table]: nextChange.version - 1 };
  const completeTables = TABLE_NAMES.slice(0, TABLE_NAMES.indexOf(nextChange.table));
  for (const table of completeTables) tableVersions[table] = head.version;
  return { rows, cursor: encodeCursor(head, tableVersions), hasMore: true };
}

/** Adds the newest events to the first page of a world that takes several. */
export async function addRecentEvents(repository: WorldRepository, rows: RowSet): Promise<RowSet> {
  const recentEvents = await repository.listActivity(NEWEST_ACTIVITY_POSITION, RECENT_EVENT_COUNT);
  const pageEventIds = new Set(rows.activityEvents.map(({ id }) => id));
  const addedEvents = recentEvents.filter(({ id }) => !pageEventIds.has(id));
  return { ...rows, activityEvents: [...rows.activityEvents, ...addedEvents] };
}
