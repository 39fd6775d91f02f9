import { Q, type Collection, type Model } from '@nozbe/watermelondb';
import type { StoredRow, StoredTable } from '../rows.ts';
import { encodeColumns } from './schema.ts';
import type { SqlValue } from './sql-connection.ts';

/** New rows by id. Null deletes the row. */
export type RowChanges<Row> = ReadonlyMap<string, Row | null>;

export interface PreparedChanges {
  records: Model[];
  /** Call after the batch has been stored. */
  confirm(): void;
  /** Call after the batch has failed. */
  revert(): void;
}

/** A WatermelonDB collection, read and written as immutable rows. */
export class RecordTable<Table extends StoredTable> {
  private readonly table: Table;
  private readonly collection: Collection<Model>;
  /** The records that writes have touched, so that a repeated tap reads nothing from SQLite. */
  private readonly recordsById = new Map<string, Model>();
  /** Ids that are known to match no row, unless `recordsById` has them. */
  private readonly absentIds = new Set<string>();
  private readonly decodedRows = new WeakMap<Model, { data: string; row: StoredRow<Table> }>();
  private readonly listeners = new Set<(changes: RowChanges<StoredRow<Table>>) => void>();

  constructor(table: Table, collection: Collection<Model>) {
    this.table = table;
    this.collection = collection;
    collection.changes.subscribe((changeSet) => {
      if (this.listeners.size === 0) return;
      const changes = new Map(
        changeSet.map(({ record, type }) => [
          record.id,
          type === 'destroyed' ? null : this.decodeRow(record),
        ]),
      );
      for (const listener of [...this.listeners]) listener(changes);
    });
  }

  /** Reads committed rows without creating records, which WatermelonDB would keep in memory. */
  async queryRows(...clauses: Q.Clause[]): Promise<StoredRow<Table>[]> {
    const rawRecords = (await this.collection.query(clauses).unsafeFetchRaw()) as {
      data: string;
    }[];
    return rawRecords.map(({ data }) => JSON.parse(data) as StoredRow<Table>);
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

  /** Inside a write: reads matching rows and keeps their records, ready to be changed. */
  async loadRows(...clauses: Q.Clause[]): Promise<StoredRow<Table>[]> {
    const records = await this.collection.query(clauses).fetch();
    for (const record of records) this.recordsById.set(record.id, record);
    return records.map((record) => this.decodeRow(record));
  }

  /** Inside a write: like `loadRows`, by id. An id that matches no row is left out. */
  async loadRowsById(ids: readonly string[]): Promise<StoredRow<Table>[]> {
    const cachedRows = ids.flatMap((id) => this.getLoadedRow(id) ?? []);
    const unknownIds = ids.filter((id) => !this.recordsById.has(id) && !this.absentIds.has(id));
    if (unknownIds.length === 0) return cachedRows;
    const loadedRows = await this.loadRows(Q.where('id', Q.oneOf(unknownIds)));
    for (const id of unknownIds) if (!this.recordsById.has(id)) this.absentIds.add(id);
    return [...cachedRows, ...loadedRows];
  }

  getLoadedRow(id: string): StoredRow<Table> | undefined {
    const record = this.recordsById.get(id);
    return record && this.decodeRow(record);
  }

  /** Every existing row in `changes` must have been loaded. */
  prepareChanges(changes: RowChanges<StoredRow<Table>>): PreparedChanges {
    const records: Model[] = [];
    const previousRaws = new Map<Model, Model['_raw']>();
    for (const [id, row] of changes) {
      const record = this.recordsById.get(id);
      const columns = row && encodeColumns(this.table, row);
      if (!record) {
        if (columns) records.push(this.collection.prepareCreateFromDirtyRaw({ ...columns, id }));
      } else if (columns?.data !== record._getRaw('data')) {
        previousRaws.set(record, { ...record._raw });
        records.push(
          columns ? prepareRecordUpdate(record, columns) : record.prepareDestroyPermanently(),
        );
      }
    }
    return {
      records,
      confirm: () => {
        for (const record of records) {
          if (changes.get(record.id)) {
            this.recordsById.set(record.id, record);
          } else {
            this.recordsById.delete(record.id);
            this.absentIds.add(record.id);
          }
        }
      },
      // WatermelonDB changes its cached records before the batch, and keeps the changes if it fails.
      revert: () => {
        for (const [record, raw] of previousRaws) record._raw = raw;
      },
    };
  }

  private decodeRow(record: Model): StoredRow<Table> {
    const data = record._getRaw('data') as string;
    let decoded = this.decodedRows.get(record);
    if (decoded?.data !== data) {
      decoded = { data, row: JSON.parse(data) as StoredRow<Table> };
      this.decodedRows.set(record, decoded);
    }
    return decoded.row;
  }
}

function prepareRecordUpdate(record: Model, columns: Record<string, SqlValue>): Model {
  return record.prepareUpdate(() => {
    for (const [name, value] of Object.entries(columns)) record._setRaw(name, value);
  });
}

export type RecordTables = { [Table in StoredTable]: RecordTable<Table> };
