import {
  createRowSet,
  fetchRowsOfOps,
  TABLE_NAMES,
  type Op,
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

function mergeRowSets(rowSets: Partial<RowSet>[]): RowSet {
  const mergedRows = createRowSet();
  for (const table of TABLE_NAMES) {
    const rows = rowSets.flatMap<RowByTable[TableName]>((rowSet) => rowSet[table] ?? []);
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    for (const row of rowsById.values()) addRow(mergedRows, table, row);
  }
  return mergedRows;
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

/**
 * Adds to a page that is not the last the rows that cannot wait: those of the answered `ops`, whose
 * predictions the device drops with this response, and the newest events on a first pull.
 */
export async function addPriorityRows(
  repository: WorldRepository,
  pageRows: RowSet,
  { ops, isFirstPull }: { ops: Op[]; isFirstPull: boolean },
): Promise<RowSet> {
  const opRows = ops.length > 0 ? await fetchRowsOfOps(repository, repository.worldId, ops) : {};
  const activityEvents = isFirstPull
    ? await repository.listActivity(NEWEST_ACTIVITY_POSITION, RECENT_EVENT_COUNT)
    : [];
  return mergeRowSets([pageRows, opRows, { activityEvents }]);
}
