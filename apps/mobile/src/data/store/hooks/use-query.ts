import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useMemo, useSyncExternalStore } from 'react';
import type { LiveQuery } from '../queries/live-query.ts';
import type { Store } from '../store.ts';
import { createExternalStore } from './external-store.ts';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore must be called inside a StoreContext provider.');
  return store;
}

/**
 * The value of `query`, or undefined while it loads. A screen that another covers keeps its last
 * value, and a failed load throws to the error boundary. `query` must keep its identity between
 * renders, and `args` are compared by value.
 */
export function useQuery<Arguments extends unknown[], Value>(
  query: LiveQuery<Arguments, Value>,
  ...args: NoInfer<Arguments>
): Value | undefined {
  const store = useStore();
  const navigation = use(NavigationContext);
  const encodedArgs = JSON.stringify(args);
  const { subscribe, getValue } = useMemo(
    () => createExternalStore(query(store, ...(JSON.parse(encodedArgs) as Arguments)), navigation),
    [query, store, encodedArgs, navigation],
  );
  return useSyncExternalStore(subscribe, getValue);
}
