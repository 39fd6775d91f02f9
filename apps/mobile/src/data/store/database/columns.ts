import type { SqlRow, SqlValue } from './sql-connection.ts';

/** A `?` allows null. A `json` column holds text. */
export type ColumnType = 'string' | 'string?' | 'number' | 'number?' | 'boolean' | 'json';

type ColumnTypeOf<Value> = [Value] extends [boolean]
  ? 'boolean'
  : [Value] extends [string | null]
    ? `string${null extends Value ? '?' : ''}`
    : [Value] extends [number | null]
      ? `number${null extends Value ? '?' : ''}`
      : 'json';

/** Besides `id`, a table has one column for each field of its row, under the field's name. */
export type Columns<Row> = { [Field in Exclude<keyof Row, 'id'>]: ColumnTypeOf<Row[Field]> };

export interface TableLayout {
  table: string;
  columns: Record<string, ColumnType>;
  /** Each is the SQL that follows the table's name in `create index`. */
  indexes: string[];
}

export function encodeRow({ columns }: TableLayout, row: { id: string }): Record<string, SqlValue> {
  const fields: SqlRow = row;
  const values: Record<string, SqlValue> = { id: row.id };
  for (const name in columns) {
    values[name] =
      columns[name] === 'json' ? JSON.stringify(fields[name]) : (fields[name] as SqlValue);
  }
  return values;
}

function decodeValue(type: ColumnType | undefined, value: unknown): unknown {
  if (type === 'json') return JSON.parse(value as string);
  return type === 'boolean' ? Boolean(value) : value;
}

export function decodeRow<Row>({ columns }: TableLayout, values: SqlRow): Row {
  const row: SqlRow = { id: values.id };
  for (const name in columns) row[name] = decodeValue(columns[name], values[name]);
  return row as Row;
}
