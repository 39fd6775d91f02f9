import {
  defer,
  finalize,
  firstValueFrom,
  ReplaySubject,
  share,
  startWith,
  switchMap,
  timer,
  type Observable,
} from 'rxjs';
import type { Store } from '../store.ts';

/** Bridges the time from a render to its effects, and from one screen to the next. */
const RELEASE_DELAY_MS = 1_000;

/** Emits the present value, and then each new one. Its arguments must be JSON values. */
export type LiveQuery<Arguments extends unknown[], Value> = (
  store: Store,
  ...args: Arguments
) => Observable<Value>;

/** Makes subscribers with equal arguments share one subscription, which ends with the last of them. */
export function shareQuery<Arguments extends unknown[], Value>(
  observeValue: LiveQuery<Arguments, Value>,
): LiveQuery<Arguments, Value> {
  const activeQueriesByStore = new WeakMap<Store, Map<string, Observable<Value>>>();
  return (store, ...args) =>
    defer(() => {
      const activeQueries = activeQueriesByStore.get(store) ?? new Map<string, Observable<Value>>();
      const key = JSON.stringify(args);
      const query =
        activeQueries.get(key) ??
        observeValue(store, ...args).pipe(
          finalize(() => activeQueries.delete(key)),
          share({
            connector: () => new ReplaySubject(1),
            resetOnRefCountZero: () => timer(RELEASE_DELAY_MS),
          }),
        );
      activeQueriesByStore.set(store, activeQueries.set(key, query));
      return query;
    });
}

/** The result of `fetchValue`, fetched again after each batch that changes `table`. */
export function observeFetchedValue<Value>(
  table: { changes: Observable<unknown> },
  fetchValue: () => Promise<Value>,
): Observable<Value> {
  return table.changes.pipe(startWith(null), switchMap(fetchValue));
}

/**
 * The query's present value, which needs no read while a screen shows it. A value that comes from
 * `observeFetchedValue` can lag behind the last batch.
 */
export function fetchQueryValue<Value>(query: Observable<Value>): Promise<Value> {
  return firstValueFrom(query);
}
