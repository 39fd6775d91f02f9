import { DatabaseSync } from 'node:sqlite';
import type { SqlConnection, SqlValue } from '../database/sql-connection.ts';

function toNodeParameters(parameters: SqlValue[]) {
  return parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));
}

/** Opening a second store on the same connection is an app restart. */
export function createNodeSqlConnection(database = new DatabaseSync(':memory:')): SqlConnection {
  return {
    executeScript: async (sql) => database.exec(sql),
    selectRows: async (sql, parameters) =>
      database.prepare(sql).all(...toNodeParameters(parameters)),
  };
}
