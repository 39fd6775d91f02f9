import type { Op } from '../ops/schemas.ts';
import type { CounterEntry } from '../rows/schemas.ts';
import { mapTables, TABLE_NAMES, type RowSet, type TableName } from '../rows/tables.ts';
import { getOpListId, getOpRowKeys, type RowKey } from './read-set.ts';
import { WorkingSet } from './working-set.ts';

export type RowIds = Record<TableName, string[]>;

export interface HistoryRange {
  counterId: string;
  /** Inclusive lower bound on the entries' `at`. */
  since: number;
}

/** Read access to the stored rows of one world. An id of another world matches nothing. */
export interface RowSource {
  fetchRows(ids: RowIds): Promise<Partial<RowSet>>;
  fetchEntriesOfOps(opIds: string[]): Promise<CounterEntry[]>;
  fetchEntriesInRanges(ranges: HistoryRange[]): Promise<CounterEntry[]>;
}

/**
 * Loads what `applyOp` reads for `ops`. That is one `fetchRows` call, unless an op is late or an
 * undo, which also loads the end of that counter's history.
 */
export async function loadWorkingSet(
  source: RowSource,
  worldId: string,
  ops: readonly Op[],
): Promise<WorkingSet> {
  const earliestReadTimes = mapTables(() => new Map<string, number>());
  const addRead = ({ table, id }: RowKey, at: number) => {
    earliestReadTimes[table].set(id, Math.min(at, earliestReadTimes[table].get(id) ?? at));
  };

  addRead({ table: 'worlds', id: worldId }, 0);
  for (const op of ops) {
    const listId = getOpListId(op);
    if (listId !== undefined) addRead({ table: 'lists', id: listId }, op.at);
    for (const key of getOpRowKeys(worldId, op)) addRead(key, op.at);
  }

  const undoneOpIds = ops.flatMap((op) => (op.kind === 'undo' ? [op.args.opId] : []));
  const undoneEntries = undoneOpIds.length > 0 ? await source.fetchEntriesOfOps(undoneOpIds) : [];
  for (const entry of undoneEntries) {
    addRead({ table: 'lists', id: entry.listId }, entry.at);
    // One millisecond early, so that entries with an equal `at` and a greater `seq` load too.
    addRead({ table: entry.counterTable, id: entry.counterId }, entry.at - 1);
  }

  const workingSet = new WorkingSet(worldId);
  const rows = await source.fetchRows(mapTables((table) => [...earliestReadTimes[table].keys()]));
  for (const table of TABLE_NAMES) workingSet.loadRows(table, rows[table] ?? []);

  const ranges: HistoryRange[] = [];
  for (const table of ['materialLines', 'stocks'] as const) {
    for (const [counterId, since] of earliestReadTimes[table]) {
      const counter = workingSet.getRow(table, counterId);
      if (counter && since < counter.updatedAt) ranges.push({ counterId, since });
    }
  }
  if (ranges.length > 0) {
    workingSet.loadRows('counterEntries', await source.fetchEntriesInRanges(ranges));
  }
  return workingSet;
}
