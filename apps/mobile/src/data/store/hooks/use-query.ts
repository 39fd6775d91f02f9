import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { LiveQuery } from '../queries/live-query.ts';
import type { Store } from '../store.ts';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore must be called inside a StoreContext provider.');
  return store;
}

/**
 * Renders again only when the selected part of the query's value changes, and not while the screen
 * is covered by another. `select` must return a primitive or an object that the value already holds.
 */
export function useQuerySelector<Value, Selection>(
  query: LiveQuery<Value>,
  select: (value: Value) => Selection,
): Selection | undefined {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const isCovered = navigation?.isFocused() === false;
      let unsubscribeFromQuery = isCovered ? undefined : query.subscribe(listener);
      const removeBlurListener = navigation?.addListener('blur', () => unsubscribeFromQuery?.());
      const removeFocusListener = navigation?.addListener('focus', () => {
        unsubscribeFromQuery = query.subscribe(listener);
        listener();
      });
      return () => {
        removeBlurListener?.();
        removeFocusListener?.();
        unsubscribeFromQuery?.();
      };
    },
    [navigation, query],
  );
  return useSyncExternalStore(subscribe, () => {
    const value = query.getValue();
    return value === undefined ? undefined : select(value);
  });
}

/** The query's value, or undefined while it loads. A failed load throws to the error boundary. */
export function useQuery<Value>(query: LiveQuery<Value>): Value | undefined {
  return useQuerySelector(query, (value) => value);
}
