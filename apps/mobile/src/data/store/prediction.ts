import { TABLE_NAMES, type RowSet, type TableName } from '@village-planner/domain';
import type { ConfirmedRow } from './database/rows.ts';
import { getTable } from './database/tables.ts';
import type { Transaction } from './database/transaction.ts';

const PREDICTED_SEQ_BASE = 2 ** 40;

/** The `seq` of a pending op: after every confirmed op, and the same in each replay of the outbox. */
export function getPredictedSeq(outboxPosition: number): number {
  return PREDICTED_SEQ_BASE + outboxPosition;
}

export function getConfirmedRowId(table: TableName, rowId: string): string {
  return `${table}/${rowId}`;
}

export function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/**
 * Returns the stored version of each of `changedRows`, as a row of `confirmedRows`. The history rows
 * and events of `newOpIds` have none, and are not looked up.
 */
export async function fetchStoredVersions(
  { tables }: Transaction,
  worldId: string,
  changedRows: RowSet,
  newOpIds: ReadonlySet<string> = new Set(),
): Promise<ConfirmedRow[]> {
  const versions: ConfirmedRow[] = [];
  for (const table of TABLE_NAMES) {
    const rowIds = changedRows[table].map(({ id }) => id);
    const olderRowIds = changedRows[table]
      .filter((row) => !newOpIds.has('opId' in row ? row.opId : row.id))
      .map(({ id }) => id);
    const storedRows = indexById(await getTable(tables, table).fetchRowsById(olderRowIds));
    for (const rowId of rowIds) {
      const row = storedRows.get(rowId) ?? null;
      versions.push({ id: getConfirmedRowId(table, rowId), worldId, table, rowId, row });
    }
  }
  return versions;
}

/** Keeps the server's version of each row that a pending op changes for the first time. */
export async function stageConfirmedRows(
  transaction: Transaction,
  worldId: string,
  changedRows: RowSet,
  newOpIds: ReadonlySet<string>,
): Promise<void> {
  const versions = await fetchStoredVersions(transaction, worldId, changedRows, newOpIds);
  const savedRows = indexById(
    await transaction.tables.confirmedRows.fetchRowsById(versions.map(({ id }) => id)),
  );
  for (const version of versions) {
    if (!savedRows.has(version.id)) transaction.putRow('confirmedRows', version);
  }
}
