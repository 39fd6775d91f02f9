import type { Store } from '../store.ts';

/** A query result that follows the database, in the shape that `useSyncExternalStore` takes. */
export interface LiveQuery<Value> {
  subscribe: (listener: () => void) => () => void;
  /** Undefined until the first load ends. Throws the error of a failed load. */
  getValue: () => Value | undefined;
}

/** Wraps `createQuery` so that one store and equal arguments always give the same query. */
export function memoizeQuery<Arguments extends (string | number | boolean)[], Value>(
  createQuery: (store: Store, ...args: Arguments) => LiveQuery<Value>,
): typeof createQuery {
  const queriesByStore = new WeakMap<Store, Map<string, LiveQuery<Value>>>();
  return (store, ...args) => {
    const queries = queriesByStore.get(store) ?? new Map<string, LiveQuery<Value>>();
    const key = args.join('\n');
    const query = queries.get(key) ?? createQuery(store, ...args);
    queriesByStore.set(store, queries.set(key, query));
    return query;
  };
}

/** Computes a value from other queries, again only when one of them has changed. */
export function deriveQuery<const Inputs extends readonly unknown[], Value>(
  sources: { [Index in keyof Inputs]: LiveQuery<Inputs[Index]> },
  computeValue: (...inputs: Inputs) => Value,
): LiveQuery<Value> {
  let cached: { inputs: unknown[]; value: Value } | undefined;
  return {
    subscribe(listener) {
      const unsubscribers = sources.map((source) => source.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    getValue() {
      const inputs = sources.map((source) => source.getValue());
      if (inputs.includes(undefined)) return undefined;
      if (!cached?.inputs.every((input, index) => input === inputs[index])) {
        cached = { inputs, value: computeValue(...(inputs as unknown as Inputs)) };
      }
      return cached.value;
    },
  };
}

/** Resolves with the query's current value, loading it first if necessary. */
export async function fetchQueryValue<Value>(query: LiveQuery<Value>): Promise<Value> {
  let resolveChange = () => {};
  const unsubscribe = query.subscribe(() => resolveChange());
  try {
    let value = query.getValue();
    while (value === undefined) {
      await new Promise<void>((resolve) => (resolveChange = resolve));
      value = query.getValue();
    }
    return value;
  } finally {
    unsubscribe();
  }
}
