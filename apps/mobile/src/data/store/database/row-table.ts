import { Q, type Collection, type Model } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { StoredRow, StoredTable } from './rows.ts';
import type { SqlValue } from './sql-connection.ts';

/** New rows by id. Null deletes the row. */
export type RowChanges<Row> = ReadonlyMap<string, Row | null>;

/** One table's part of a batch. */
export interface PreparedChanges {
  records?: Model[];
  /** Changes that have no record. */
  operations?: BatchOperation[];
  /** Call after the batch has been stored. */
  confirm(): void;
  /** Call after the batch has failed. */
  revert?(): void;
}

/** A WatermelonDB collection, read and written as immutable rows. */
export abstract class RowTable<Table extends StoredTable> {
  protected readonly table: Table;
  protected readonly collection: Collection<Model>;
  /** Ids that are known to match no row, unless `getLoadedRow` finds them. */
  protected readonly absentIds = new Set<string>();
  protected readonly listeners = new Set<(changes: RowChanges<StoredRow<Table>>) => void>();

  constructor(table: Table, collection: Collection<Model>) {
    this.table = table;
    this.collection = collection;
  }

  /** Inside a write: reads matching rows and keeps them, ready to be changed. */
  abstract loadRows(...clauses: Q.Clause[]): Promise<StoredRow<Table>[]>;

  abstract getLoadedRow(id: string): StoredRow<Table> | undefined;

  /** Every existing row in `changes` must have been loaded. */
  abstract prepareChanges(changes: RowChanges<StoredRow<Table>>): PreparedChanges;

  /** Reads committed rows without creating records, which WatermelonDB would keep in memory. */
  async queryRows(...clauses: Q.Clause[]): Promise<StoredRow<Table>[]> {
    const rawRecords = (await this.collection.query(clauses).unsafeFetchRaw()) as {
      data: string;
    }[];
    return rawRecords.map(({ data }) => JSON.parse(data) as StoredRow<Table>);
  }

  /** Like `queryRows`, in no order. One JSON text leaves SQLite faster than many rows do. */
  async queryRowsInBulk(filter?: {
    column: 'world_id' | 'list_id';
    id: string;
  }): Promise<StoredRow<Table>[]> {
    const condition = filter ? `${filter.column} = ?` : 'true';
    const [result] = await this.querySql<{ data: string | null }>(
      `select group_concat(data) as data from "${this.table}" where ${condition}`,
      filter ? [filter.id] : [],
    );
    return JSON.parse(`[${result?.data ?? ''}]`) as StoredRow<Table>[];
  }

  /** For aggregates, which WatermelonDB's query language lacks. */
  querySql<Result>(sql: string, parameters: SqlValue[]): Promise<Result[]> {
    return this.collection.query(Q.unsafeSqlQuery(sql, parameters)).unsafeFetchRaw() as Promise<
      Result[]
    >;
  }

  /** Calls `listener` after each committed batch that changes this table. */
  observeChanges(listener: (changes: RowChanges<StoredRow<Table>>) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Inside a write: like `loadRows`, by id. An id that matches no row is left out. */
  async loadRowsById(ids: readonly string[]): Promise<StoredRow<Table>[]> {
    const cachedRows = ids.flatMap((id) => this.getLoadedRow(id) ?? []);
    const unknownIds = ids.filter((id) => !this.getLoadedRow(id) && !this.absentIds.has(id));
    if (unknownIds.length === 0) return cachedRows;
    const loadedRows = await this.loadRows(Q.where('id', Q.oneOf(unknownIds)));
    for (const id of unknownIds) if (!this.getLoadedRow(id)) this.absentIds.add(id);
    return [...cachedRows, ...loadedRows];
  }

  protected notifyListeners(changes: RowChanges<StoredRow<Table>>): void {
    for (const listener of [...this.listeners]) listener(changes);
  }
}

export type RowTables = { [Table in StoredTable]: RowTable<Table> };
