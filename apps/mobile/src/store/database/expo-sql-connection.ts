import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlRow } from './sql-connection.ts';

const DATABASE_FILE_NAME = 'village-planner.db';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  // Writes use a fixed set of statements, so they stay prepared for the life of the connection.
  const statements = new Map<string, SQLiteStatement>();
  return {
    executeScript: (sql) => database.execAsync(sql),
    selectRows: (sql, parameters) => database.getAllAsync<SqlRow>(sql, parameters),
    async runStatement(sql, parameters) {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.set(sql, statement);
      await statement.executeAsync(parameters);
    },
  };
}
