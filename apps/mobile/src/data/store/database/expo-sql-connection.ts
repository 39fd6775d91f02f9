import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlRow } from './sql-connection.ts';

const DATABASE_FILE_NAME = 'village-planner.db';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    selectRows: (sql, parameters) => database.getAllAsync<SqlRow>(sql, parameters),
  };
}
