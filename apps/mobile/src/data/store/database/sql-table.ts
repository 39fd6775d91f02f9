import type { Model } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { decodeRow, type TableLayout } from './columns.ts';
import type { SqlValue } from './sql-connection.ts';
import type { SqliteAdapter } from './sqlite-adapter.ts';

/** Matches the rows that have each given value, or one of an array's values. */
export type RowFilter<Row> = {
  [Field in keyof Row]?: Extract<Row[Field], SqlValue> | readonly Extract<Row[Field], string>[];
};

/** New rows by id. Null deletes the row. */
export type RowChanges<Row> = ReadonlyMap<string, Row | null>;

/** One table's part of a batch. */
export interface PreparedChanges {
  records?: Model[];
  statements?: string[];
  onCommitted?: () => void;
  onFailed?: () => void;
}

/** A field whose value is undefined is no condition. */
export function listConditions(filter: object): [column: string, value: SqlValue | string[]][] {
  return Object.entries(filter).filter(([, value]) => value !== undefined);
}

/** A table that is read as immutable rows. Only a `Transaction` writes it. */
export abstract class SqlTable<Row extends { id: string }> {
  readonly layout: TableLayout;
  protected readonly adapter: SqliteAdapter;
  /** Emits after each committed batch that changes this table. */
  abstract readonly changes: Observable<RowChanges<Row>>;

  constructor(layout: TableLayout, adapter: SqliteAdapter) {
    this.layout = layout;
    this.adapter = adapter;
  }

  abstract fetchRows(filter?: RowFilter<Row>): Promise<Row[]>;

  /** An id that matches no row is left out. */
  abstract fetchRowsById(ids: readonly string[]): Promise<Row[]>;

  /** The returned function prepares the changes, and must be called right before the batch. */
  abstract loadChanges(changes: RowChanges<Row>): Promise<() => PreparedChanges>;

  async fetchRow(id: string): Promise<Row | undefined> {
    const [row] = await this.fetchRowsById([id]);
    return row;
  }

  /** Reads rows without keeping them in memory. `clauses` is the SQL after the table's name. */
  async selectRows(clauses: string, parameters: SqlValue[]): Promise<Row[]> {
    const { table } = this.layout;
    const sql = `select "${table}".* from "${table}" ${clauses}`;
    const rows = await this.adapter.selectRows(sql, parameters);
    return rows.map((row) => decodeRow<Row>(this.layout, row));
  }
}
