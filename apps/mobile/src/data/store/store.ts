import { Database } from '@nozbe/watermelondb';
import { MODEL_CLASSES } from './database/models.ts';
import { schema } from './database/schema.ts';
import type { SqlConnection, SqlValue } from './database/sql-connection.ts';
import { createSqliteAdapter } from './database/sqlite-adapter.ts';
import { createTables, type Tables } from './database/tables.ts';
import { Transaction } from './database/transaction.ts';

export interface StoreEnvironment {
  getTime: () => number;
  createId: () => string;
}

export interface Store extends StoreEnvironment {
  tables: Tables;
  /** Runs a `select` statement. For aggregates, which WatermelonDB's query language lacks. */
  selectRows<Result>(sql: string, parameters: SqlValue[]): Promise<Result[]>;
  /** Runs `action` alone, then stores what it staged in one batch. If it throws, that is not stored. */
  write<Result>(action: (transaction: Transaction) => Result | Promise<Result>): Promise<Result>;
}

/** `connection` must have the present schema: see `openStore`. */
export function createStore(connection: SqlConnection, environment: StoreEnvironment): Store {
  const adapter = createSqliteAdapter(connection, schema);
  const database = new Database({ adapter, modelClasses: Object.values(MODEL_CLASSES) });
  const tables = createTables(database, adapter);
  return {
    ...environment,
    tables,
    selectRows: <Result>(sql: string, parameters: SqlValue[]) =>
      adapter.selectRows(sql, parameters) as Promise<Result[]>,
    write: (action) =>
      database.write(async () => {
        const transaction = new Transaction(tables, database, adapter);
        const result = await action(transaction);
        await transaction.commit();
        return result;
      }),
  };
}
