import { HISTORY_LAYOUTS } from './database/history-layouts.ts';
import { MODEL_CLASSES } from './database/models.ts';
import { encodeTextLiteral } from './database/statements.ts';
import { getTable } from './database/tables.ts';
import type { Transaction } from './database/transaction.ts';

type HistoryTableName = keyof typeof HISTORY_LAYOUTS;

/** Stages the deletion of the rows that have all of `values`, without reading them. */
export function stageHistoryDeletion(
  transaction: Transaction,
  table: HistoryTableName,
  values: Record<string, string> & { worldId: string },
): void {
  const terms = Object.entries(values).map(
    ([column, value]) => `"${column}" = ${encodeTextLiteral(value)}`,
  );
  transaction.addStatement(`delete from "${table}" where ${terms.join(' and ')}`);
}

/** Stages the removal of a world from this device. Outboxes belong to accounts, and are left alone. */
export async function stageWorldPurge(transaction: Transaction, worldId: string): Promise<void> {
  for (const table of Object.keys(HISTORY_LAYOUTS) as HistoryTableName[]) {
    if (table !== 'outbox') stageHistoryDeletion(transaction, table, { worldId });
  }
  for (const table of ['worlds', 'opClocks', 'replicas'] as const) {
    transaction.deleteRow(table, worldId);
  }
  for (const table of Object.keys(MODEL_CLASSES) as (keyof typeof MODEL_CLASSES)[]) {
    if (!('worldId' in MODEL_CLASSES[table].columns)) continue;
    const rows = await getTable(transaction.tables, table).fetchRows({ worldId });
    for (const { id } of rows) transaction.deleteRow(table, id);
  }
}
