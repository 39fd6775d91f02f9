import type { SqlRow } from './sql-connection.ts';

// A batch is one script, so its values are literals. One JSON literal carries all of a table's rows.

/** In an SQLite string only the quote is special. `text` must hold no NUL, as JSON never does. */
export function encodeTextLiteral(text: string): string {
  return `'${text.replace(/'/g, "''")}'`;
}

function encodeArraySource(values: unknown[]): string {
  return `json_each(${encodeTextLiteral(JSON.stringify(values))})`;
}

/** The statements that write `rows`, which have the same keys, and delete the rows `deletedIds`. */
export function encodeChanges(table: string, rows: SqlRow[], deletedIds: string[]): string[] {
  const statements: string[] = [];
  if (rows[0]) {
    const columns = Object.keys(rows[0]);
    const names = columns.map((column) => `"${column}"`);
    const selectors = columns.map((_, index) => `value ->> ${index}`);
    const source = encodeArraySource(rows.map((row) => columns.map((column) => row[column])));
    statements.push(
      `insert or replace into "${table}" (${names.join()}) select ${selectors.join()} from ${source}`,
    );
  }
  if (deletedIds.length > 0) {
    const source = encodeArraySource(deletedIds);
    statements.push(`delete from "${table}" where id in (select value from ${source})`);
  }
  return statements;
}
