import { OpRefusedError } from '../ops/outcome.ts';
import type { OpChange } from '../ops/schemas.ts';
import type { List, World } from '../rows/schemas.ts';
import type { RowByTable, TableName } from '../rows/tables.ts';
import type { WorkingSet } from './working-set.ts';

/** What a mutator knows besides its arguments. */
export interface OpContext {
  rows: WorkingSet;
  opId: string;
  at: number;
  seq: number;
  actorId: string;
  change: OpChange | undefined;
  /** The entries and the field edits that the op has made so far. */
  historyRowCounts: { counterEntries: number; fieldEdits: number };
}

export function requireRow<Table extends TableName>(
  rows: WorkingSet,
  table: Table,
  id: string | null,
): RowByTable[Table] {
  const row = id === null ? undefined : rows.getRow(table, id);
  if (!row) throw new OpRefusedError('GONE');
  return row;
}

export function requireWorld({ rows }: OpContext): World {
  const world = requireRow(rows, 'worlds', rows.worldId);
  if (world.deleted) throw new OpRefusedError('GONE');
  return world;
}

export function requireList({ rows }: OpContext, listId: string | null): List {
  const list = requireRow(rows, 'lists', listId);
  if (list.deleted) throw new OpRefusedError('GONE');
  return list;
}

/** The fields that tie the op's next row in a history table to the op. */
export function createHistoryFields(context: OpContext, table: 'counterEntries' | 'fieldEdits') {
  const { rows, opId, actorId, at, seq, historyRowCounts } = context;
  const id = `${opId}:${historyRowCounts[table]}`;
  historyRowCounts[table] += 1;
  return { id, worldId: rows.worldId, opId, memberId: actorId, at, seq, undone: false };
}
