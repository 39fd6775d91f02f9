import { TABLE_NAMES, type RowSet, type TableName } from '@village-planner/domain';
import type { Transaction } from './database/transaction.ts';

const PREDICTED_SEQ_BASE = 2 ** 40;

/** The `seq` of a pending op: after every confirmed op, and the same in each replay of the outbox. */
export function getPredictedSeq(outboxPosition: number): number {
  return PREDICTED_SEQ_BASE + outboxPosition;
}

export function getConfirmedRowId(table: TableName, rowId: string): string {
  return `${table}/${rowId}`;
}

/** Keeps the server's version of each row that a pending op changes for the first time. */
export async function stageConfirmedRows(
  transaction: Transaction,
  worldId: string,
  changedRows: RowSet,
): Promise<void> {
  const candidates = TABLE_NAMES.flatMap((table) =>
    changedRows[table].map(({ id: rowId }) => ({
      id: getConfirmedRowId(table, rowId),
      worldId,
      table,
      rowId,
      row: transaction.tables[table].getLoadedRow(rowId) ?? null,
    })),
  );
  const storedRows = await transaction.tables.confirmedRows.loadRowsById(
    // A row that this op creates has no earlier version to look up.
    candidates.filter(({ row }) => row !== null).map(({ id }) => id),
  );
  const storedIds = new Set(storedRows.map(({ id }) => id));
  for (const candidate of candidates) {
    if (!storedIds.has(candidate.id)) transaction.putCheckedRow('confirmedRows', candidate);
  }
}
