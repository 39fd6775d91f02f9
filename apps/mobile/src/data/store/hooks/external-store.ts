import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { distinctUntilChanged, Observable, switchMap, take } from 'rxjs';

type Navigation = NavigationProp<ParamListBase> | undefined;

function observeIsFocused(navigation: Navigation): Observable<boolean> {
  return new Observable<boolean>((subscriber) => {
    subscriber.next(navigation?.isFocused() ?? true);
    subscriber.add(navigation?.addListener('focus', () => subscriber.next(true)));
    subscriber.add(navigation?.addListener('blur', () => subscriber.next(false)));
  }).pipe(distinctUntilChanged());
}

/** Gives `query` the shape that `useSyncExternalStore` takes. */
export function createExternalStore<Value>(query: Observable<Value>, navigation: Navigation) {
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
