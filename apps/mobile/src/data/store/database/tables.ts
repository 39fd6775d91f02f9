import type { Database } from '@nozbe/watermelondb';
import { HISTORY_LAYOUTS } from './history-layouts.ts';
import { HistoryTable } from './history-table.ts';
import { ModelTable } from './model-table.ts';
import { MODEL_CLASSES } from './models.ts';
import type { StoredRow, StoredTable } from './rows.ts';
import type { SqlTable } from './sql-table.ts';
import type { SqliteAdapter } from './sqlite-adapter.ts';

export type Tables = {
  [Table in StoredTable]: Table extends keyof typeof HISTORY_LAYOUTS
    ? HistoryTable<StoredRow<Table>>
    : ModelTable<StoredRow<Table>>;
};

export function createTables(database: Database, adapter: SqliteAdapter): Tables {
  const tables = [
    ...Object.values(MODEL_CLASSES).map((model) => new ModelTable(model, adapter, database)),
    ...Object.values(HISTORY_LAYOUTS).map((layout) => new HistoryTable(layout, adapter)),
  ];
  return Object.fromEntries<unknown>(tables.map((table) => [table.layout.table, table])) as Tables;
}

/** For code that treats several tables alike. */
export function getTable<Table extends StoredTable>(
  tables: Tables,
  table: Table,
): SqlTable<StoredRow<Table>> {
  return tables[table] as unknown as SqlTable<StoredRow<Table>>;
}
