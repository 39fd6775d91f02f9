export type SqlValue = string | number | boolean | null;
export type SqlRow = Record<string, unknown>;

/** One open SQLite database. The caller makes one call at a time. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  selectRows(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
}

export async function runInTransaction(
  connection: SqlConnection,
  action: () => Promise<void>,
): Promise<void> {
  await connection.executeScript('begin immediate');
  try {
    await action();
    await connection.executeScript('commit');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and `rollback` fails.
    await connection.executeScript('rollback').catch(() => undefined);
    throw error;
  }
}
