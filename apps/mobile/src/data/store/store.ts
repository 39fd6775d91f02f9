import { Database, Model } from '@nozbe/watermelondb';
import { v4 as uuidv4 } from 'uuid';
import { HISTORY_TABLES, HistoryTable } from './database/history-table.ts';
import { migrateDatabase } from './database/migrate.ts';
import { RecordTable } from './database/record-table.ts';
import type { RowTable, RowTables } from './database/row-table.ts';
import type { StoredTable } from './database/rows.ts';
import { migrations, schema, STORED_TABLES } from './database/schema.ts';
import type { SqlConnection } from './database/sql-connection.ts';
import { createSqliteAdapter } from './database/sqlite-adapter.ts';
import { Transaction } from './database/transaction.ts';

interface StoreEnvironment {
  getTime: () => number;
  createId: () => string;
}

export interface Store extends StoreEnvironment {
  tables: RowTables;
  /** Runs `action` alone, then stores what it staged in one batch. If it throws, nothing is stored. */
  write<Result>(action: (transaction: Transaction) => Result | Promise<Result>): Promise<Result>;
}

// The web build has no shared memory, so its write-ahead log needs the exclusive locking mode.
const CONNECTION_PRAGMAS = `pragma locking_mode = exclusive; pragma journal_mode = wal;
  pragma synchronous = full; pragma temp_store = memory; pragma cache_size = -16000;`;

function createRowTable<Table extends StoredTable>(
  database: Database,
  table: Table,
): RowTable<Table> {
  const TableClass = HISTORY_TABLES.includes(table) ? HistoryTable : RecordTable;
  return new TableClass(table, database.get(table));
}

/** Rejects, and leaves the file as it is, when the database cannot be opened or migrated. */
export async function openStore(
  connection: SqlConnection,
  environment: StoreEnvironment = { getTime: () => Date.now(), createId: () => uuidv4() },
): Promise<Store> {
  await connection.executeScript(CONNECTION_PRAGMAS);
  await migrateDatabase(connection, schema, migrations);
  const adapter = createSqliteAdapter(connection, schema);
  const database = new Database({
    adapter,
    modelClasses: STORED_TABLES.map(
      (table) =>
        class extends Model {
          static override table = table;
        },
    ),
  });
  const tables = Object.fromEntries(
    STORED_TABLES.map((table) => [table, createRowTable(database, table)]),
  ) as RowTables;
  const historyTables = Object.values(tables).filter((table) => table instanceof HistoryTable);

  return {
    ...environment,
    tables,
    write: (action) =>
      database.write(async () => {
        const transaction = new Transaction(tables);
        try {
          const result = await action(transaction);
          await transaction.commit(database, adapter);
          return result;
        } finally {
          for (const table of historyTables) table.releaseRows();
        }
      }),
  };
}
