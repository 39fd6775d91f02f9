import {
  NavigationContext,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { createContext, use, useMemo, useSyncExternalStore } from 'react';
import { distinctUntilChanged, Observable, switchMap, take } from 'rxjs';
import type { LiveQuery } from '../queries/live-query.ts';
import type { Store } from '../store.ts';

type Navigation = NavigationProp<ParamListBase> | undefined;

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore must be called inside a StoreContext provider.');
  return store;
}

function observeIsFocused(navigation: Navigation): Observable<boolean> {
  return new Observable<boolean>((subscriber) => {
    subscriber.next(navigation?.isFocused() ?? true);
    subscriber.add(navigation?.addListener('focus', () => subscriber.next(true)));
    subscriber.add(navigation?.addListener('blur', () => subscriber.next(false)));
  }).pipe(distinctUntilChanged());
}

/** Gives `query` the shape that `useSyncExternalStore` takes. */
function createExternalStore<Value>(query: Observable<Value>, navigation: Navigation) {
  let value: Value | undefined;
  let failure: { error: unknown } | undefined;

  function subscribe(listener: () => void): () => void {
    const subscription = observeIsFocused(navigation)
      .pipe(switchMap((isFocused) => (isFocused ? query : query.pipe(take(1)))))
      .subscribe({
        next(nextValue) {
          value = nextValue;
          listener();
        },
        error(error: unknown) {
          failure = { error };
          listener();
        },
      });
    return () => subscription.unsubscribe();
  }

  function getValue(): Value | undefined {
    if (failure) throw failure.error;
    return value;
  }

  // A value that is already in memory is part of the first render.
  query
    .subscribe({ next: (firstValue) => (value = firstValue), error: () => undefined })
    .unsubscribe();
  return { subscribe, getValue };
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
