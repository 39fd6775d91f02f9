import { Q, type Collection, type Database, type Query } from '@nozbe/watermelondb';
import {
  distinctUntilChanged,
  filter,
  map,
  merge,
  mergeMap,
  share,
  startWith,
  switchMap,
  take,
  throwError,
  type Observable,
} from 'rxjs';
import { decodeRow, encodeRow, type TableLayout } from './columns.ts';
import type { RowModel } from './models.ts';
import {
  listConditions,
  SqlTable,
  type PreparedChanges,
  type RowChanges,
  type RowFilter,
} from './sql-table.ts';
import type { SqliteAdapter } from './sqlite-adapter.ts';

type NumberField<Row> = {
  [Field in keyof Row]: Row[Field] extends number ? Field : never;
}[keyof Row];

interface ObserveOptions<Row> {
  /** Ascending. Ties go by id, so that every device has the same order. */
  sortBy?: NumberField<Row> & string;
  /** Conditions that a filter cannot express. */
  conditions?: Q.Where[];
}

export function hasSameItems<Item>(left: readonly Item[], right: readonly Item[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/** A WatermelonDB collection. A row keeps its identity until a batch changes it. */
export class ModelTable<Row extends { id: string }> extends SqlTable<Row> {
  readonly changes: Observable<RowChanges<Row>>;
  private readonly collection: Collection<RowModel<Row>>;

  constructor(layout: TableLayout, adapter: SqliteAdapter, database: Database) {
    super(layout, adapter);
    this.collection = database.get<RowModel<Row>>(layout.table);
    // The first subscriber, so that every observer sees the new rows.
    this.collection.experimentalSubscribe((changeSet) => {
      for (const { record, type } of changeSet) {
        if (type === 'updated') record.row = decodeRow(layout, record._raw);
      }
    });
    this.changes = this.collection.changes.pipe(
      map(
        (changeSet) =>
          new Map(
            changeSet.map(({ record, type }) => [
              record.id,
              type === 'destroyed' ? null : record.row,
            ]),
          ),
      ),
      share(),
    );
  }

  async fetchRows(rowFilter: RowFilter<Row> = {}): Promise<Row[]> {
    return (await this.createQuery(rowFilter).fetch()).map(({ row }) => row);
  }

  async fetchRowsById(ids: readonly string[]): Promise<Row[]> {
    return (await this.fetchRecords(ids)).map(({ row }) => row);
  }

  /** Null while no row has `id`. A record that is in memory is emitted synchronously. */
  observeRow(id: string): Observable<Row | null> {
    return this.changes.pipe(
      filter((changes) => changes.has(id)),
      startWith(null),
      switchMap(() =>
        this.adapter.isCached(this.layout.table, id)
          ? this.collection.findAndObserve(id).pipe(take(1))
          : this.fetchRecords([id]).then(([record]) => record),
      ),
      map((record) => record?.row ?? null),
    );
  }

  /**
   * Reads the matching rows once. WatermelonDB then matches each changed record in memory, which it
   * cannot do for a query with `Q.sortBy`, so the rows are sorted here.
   */
  observeRows(
    rowFilter: RowFilter<Row> = {},
    { sortBy, conditions = [] }: ObserveOptions<Row> = {},
  ): Observable<Row[]> {
    const query = this.createQuery(rowFilter, conditions);
    const failure = this.adapter.queryFailures.pipe(
      filter(({ description }) => description === query.description),
      mergeMap(({ error }) => throwError(() => error)),
    );
    return merge(failure, query.observe()).pipe(
      switchMap((records) =>
        this.changes.pipe(
          startWith(null),
          map(() => (sortBy ? sortRecords(records, sortBy) : records).map(({ row }) => row)),
        ),
      ),
      distinctUntilChanged(hasSameItems),
    );
  }

  async loadChanges(changes: RowChanges<Row>): Promise<() => PreparedChanges> {
    const records = await this.fetchRecords([...changes.keys()]);
    return () =>
      this.prepareChanges(changes, new Map(records.map((record) => [record.id, record])));
  }

  private prepareChanges(
    changes: RowChanges<Row>,
    recordsById: ReadonlyMap<string, RowModel<Row>>,
  ): PreparedChanges {
    const previousRaws = Array.from(recordsById.values(), (record) => ({
      record,
      raw: { ...record._raw },
    }));
    const records = [...changes].flatMap(([id, row]) => {
      const record = recordsById.get(id);
      if (!row) return record?.prepareDestroyPermanently() ?? [];
      const values = encodeRow(this.layout, row);
      if (!record) return this.collection.prepareCreateFromDirtyRaw(values);
      const changedValues = Object.entries(values).filter(
        ([column, value]) => value !== record._getRaw(column),
      );
      if (changedValues.length === 0) return [];
      return record.prepareUpdate(() => {
        for (const [column, value] of changedValues) record._setRaw(column, value);
      });
    });
    return {
      records,
      // WatermelonDB changes its records before the batch, and keeps the changes if it fails.
      onFailed: () => {
        for (const { record, raw } of previousRaws) record._raw = raw;
      },
    };
  }

  private createQuery(rowFilter: object, conditions: Q.Where[] = []): Query<RowModel<Row>> {
    const filterConditions = listConditions(rowFilter).map(([column, value]) =>
      Q.where(column, Array.isArray(value) ? Q.oneOf(value) : value),
    );
    return this.collection.query(...filterConditions, ...conditions);
  }

  private async fetchRecords(ids: readonly string[]): Promise<RowModel<Row>[]> {
    const isCached = (id: string) => this.adapter.isCached(this.layout.table, id);
    const otherIds = ids.filter((id) => !isCached(id));
    const records = await Promise.all(ids.filter(isCached).map((id) => this.collection.find(id)));
    if (otherIds.length === 0) return records;
    return [...records, ...(await this.createQuery({ id: otherIds }).fetch())];
  }
}

/** Sorts in place. Most changes keep the order, and checking it is cheaper than a sort. */
function sortRecords<Row>(records: RowModel<Row>[], field: NumberField<Row>): RowModel<Row>[] {
  const compareRecords = (left: RowModel<Row>, right: RowModel<Row>) =>
    Number(left.row[field]) - Number(right.row[field]) || (left.id < right.id ? -1 : 1);
  const isSorted = records.every((record, index) => {
    const nextRecord = records[index + 1];
    return !nextRecord || compareRecords(record, nextRecord) < 0;
  });
  return isSorted ? records : records.sort(compareRecords);
}
