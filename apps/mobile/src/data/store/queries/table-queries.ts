import type { StoredRow, StoredTable } from '../database/rows.ts';
import type { Store } from '../store.ts';
import type { LiveQuery } from './live-query.ts';
import { patchRows, type RowsById } from './rows-by-id.ts';

/** Holds the result of `fetchValue`, and fetches only while it is stale and has a subscriber. */
class CachedQuery<Value> implements LiveQuery<Value> {
  private readonly listeners = new Set<() => void>();
  private readonly fetchValue: () => Promise<Value>;
  private value: Value | undefined;
  private failure: { error: unknown } | undefined;
  private isStale = true;
  private isFetching = false;

  constructor(fetchValue: () => Promise<Value>) {
    this.fetchValue = fetchValue;
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    void this.refresh();
    return () => {
      this.listeners.delete(listener);
      // The next subscriber retries a failed fetch.
      if (this.listeners.size === 0) this.failure = undefined;
    };
  };

  getValue = () => {
    if (this.failure) throw this.failure.error;
    return this.value;
  };

  invalidate = () => {
    this.isStale = true;
    void this.refresh();
  };

  /** Updates an up-to-date value without a fetch. */
  patchValue(getPatchedValue: (value: Value) => Value): void {
    if (this.value === undefined || this.isStale || this.isFetching) return this.invalidate();
    const value = getPatchedValue(this.value);
    if (value === this.value) return;
    this.value = value;
    this.notifyListeners();
  }

  private async refresh(): Promise<void> {
    while (this.isStale && !this.isFetching && !this.failure && this.listeners.size > 0) {
      this.isStale = false;
      this.isFetching = true;
      try {
        this.value = await this.fetchValue();
      } catch (error) {
        this.failure = { error };
        this.isStale = true;
      }
      this.isFetching = false;
      this.notifyListeners();
    }
  }

  private notifyListeners(): void {
    for (const listener of [...this.listeners]) listener();
  }
}

const COLUMN_BY_FIELD = { worldId: 'world_id', listId: 'list_id' } as const;

/**
 * The rows of a table, or those of one world or list. They are read once; after that each batch
 * patches the result, and an unchanged row keeps its identity.
 */
export function observeRows<Table extends StoredTable>(
  store: Store,
  table: Table,
  parent?: { field: keyof typeof COLUMN_BY_FIELD & keyof StoredRow<Table>; id: string },
): LiveQuery<RowsById<StoredRow<Table>>> {
  const query = new CachedQuery<RowsById<StoredRow<Table>>>(async () => {
    const filter = parent && { column: COLUMN_BY_FIELD[parent.field], id: parent.id };
    const rows = await store.tables[table].queryRowsInBulk(filter);
    return new Map(rows.map((row) => [row.id, row]));
  });
  store.tables[table].observeChanges((changes) =>
    query.patchValue((rows) => {
      const ownChanges = [...changes].filter(([id, row]) =>
        row === null ? rows.has(id) : !parent || row[parent.field] === parent.id,
      );
      return patchRows(rows, new Map(ownChanges));
    }),
  );
  return query;
}

/** The result of `fetchValue`, fetched again after each batch that changes `table`. */
export function observeFetchedValue<Value>(
  store: Store,
  table: StoredTable,
  fetchValue: () => Promise<Value>,
): LiveQuery<Value> {
  const query = new CachedQuery(fetchValue);
  store.tables[table].observeChanges(query.invalidate);
  return query;
}
