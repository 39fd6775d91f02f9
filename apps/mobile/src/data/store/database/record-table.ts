import type { Collection, Model, Q } from '@nozbe/watermelondb';
import { RowTable, type PreparedChanges, type RowChanges } from './row-table.ts';
import type { StoredRow, StoredTable } from './rows.ts';
import { encodeColumns } from './schema.ts';
import type { SqlValue } from './sql-connection.ts';

/** Keeps the records that writes have touched, so that a repeated tap reads nothing from SQLite. */
export class RecordTable<Table extends StoredTable> extends RowTable<Table> {
  private readonly recordsById = new Map<string, Model>();
  private readonly decodedRows = new WeakMap<Model, { data: string; row: StoredRow<Table> }>();

  constructor(table: Table, collection: Collection<Model>) {
    super(table, collection);
    collection.changes.subscribe((changeSet) => {
      if (this.listeners.size === 0) return;
      const changes = new Map(
        changeSet.map(({ record, type }) => [
          record.id,
          type === 'destroyed' ? null : this.decodeRow(record),
        ]),
      );
      this.notifyListeners(changes);
    });
  }

  async loadRows(...clauses: Q.Clause[]): Promise<StoredRow<Table>[]> {
    const records = await this.collection.query(clauses).fetch();
    for (const record of records) this.recordsById.set(record.id, record);
    return records.map((record) => this.decodeRow(record));
  }

  getLoadedRow(id: string): StoredRow<Table> | undefined {
    const record = this.recordsById.get(id);
    return record && this.decodeRow(record);
  }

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
