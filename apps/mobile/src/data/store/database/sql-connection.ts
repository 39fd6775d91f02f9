export type SqlValue = string | number | boolean | null;
export type SqlRow = Record<string, unknown>;

/** One open SQLite database. The caller makes one call at a time. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  selectRows(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
}

export async function rollBackTransaction(connection: SqlConnection): Promise<void> {
  // After some errors, such as a full disk, SQLite has already rolled back and `rollback` fails.
  await connection.executeScript('rollback').catch(() => undefined);
}

/**
 * Runs `script` atomically, in one call, because each call waits for another thread. Inside an open
 * transaction it becomes part of that one, which a failure then rolls back too.
 */
export async function executeTransaction(connection: SqlConnection, script: string): Promise<void> {
  try {
    await connection.executeScript(`savepoint batch; ${script}; release batch`);
  } catch (error) {
    await rollBackTransaction(connection);
    throw error;
  }
}
