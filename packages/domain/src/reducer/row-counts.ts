import { LIMITS } from '../limits.ts';
import { OpRefusedError } from '../ops/outcome.ts';
import type { List, MaterialLine, TaskLine } from '../rows/schemas.ts';
import type { RowByTable, TableName } from '../rows/tables.ts';
import { isOpenLine } from '../rules/progress.ts';
import { requireRow } from './context.ts';
import type { WorkingSet } from './working-set.ts';

/** The tables whose size the world's row counts, to bound it. */
export const BOUNDED_TABLES = {
  storageItems: {
    field: 'storageItemCount',
    limit: LIMITS.storageItemsPerWorld,
    reason: 'STORAGE_LIMIT',
  },
  planChoices: { field: 'choiceCount', limit: LIMITS.choicesPerWorld, reason: 'CHOICE_LIMIT' },
  jobs: { field: 'jobCount', limit: LIMITS.jobsPerWorld, reason: 'JOB_LIMIT' },
} as const;

/** Stores a new row, and refuses the op if that exceeds the table's limit. */
export function insertBoundedRow<Table extends keyof typeof BOUNDED_TABLES>(
  rows: WorkingSet,
  table: Table,
  row: RowByTable[Table],
): RowByTable[Table] {
  const { field, limit, reason } = BOUNDED_TABLES[table];
  const world = requireRow(rows, 'worlds', rows.worldId);
  if (world[field] >= limit) throw new OpRefusedError(reason);
  rows.putRow('worlds', { ...world, [field]: world[field] + 1 });
  rows.putRow(table, row);
  return row;
}

type Line = MaterialLine | TaskLine;

function countLine(rows: WorkingSet, before: Line | undefined, line: Line): void {
  const lineDelta = Number(!line.removed) - Number(before !== undefined && !before.removed);
  const openDelta = Number(isOpenLine(line)) - Number(before !== undefined && isOpenLine(before));
  if (lineDelta === 0 && openDelta === 0) return;
  const list = requireRow(rows, 'lists', line.listId);
  rows.putRow('lists', {
    ...list,
    lineCount: list.lineCount + lineDelta,
    openLineCount: list.openLineCount + openDelta,
  });
}

function countList(rows: WorkingSet, before: List | undefined, list: List): void {
  if (list.deleted === (before?.deleted ?? true)) return;
  const world = requireRow(rows, 'worlds', rows.worldId);
  const listCount = world.listCount + (list.deleted ? -1 : 1);
  if (listCount > LIMITS.listsPerWorld) throw new OpRefusedError('LIST_LIMIT');
  rows.putRow('worlds', { ...world, listCount });
}

/** Stores `row`, and updates the counts that its list or its world keeps of such rows. */
export function saveRow<Table extends TableName>(
  rows: WorkingSet,
  table: Table,
  row: RowByTable[Table],
): void {
  const anyRow: RowByTable[TableName] = row;
  if ('lineCount' in anyRow) countList(rows, rows.getRow('lists', row.id), anyRow);
  else if ('target' in anyRow) countLine(rows, rows.getRow('materialLines', row.id), anyRow);
  else if ('done' in anyRow) countLine(rows, rows.getRow('taskLines', row.id), anyRow);
  rows.putRow(table, row);
}

/** Call after a line was made live. */
export function requireLineLimit(rows: WorkingSet, listId: string): void {
  if (requireRow(rows, 'lists', listId).lineCount > LIMITS.linesPerList) {
    throw new OpRefusedError('LINE_LIMIT');
  }
}
