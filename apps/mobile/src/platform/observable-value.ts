import { useSyncExternalStore } from 'react';

export interface ObservableValue<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

/** State that lives outside React, so that plain functions can change it. */
export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useObservableValue<Value>({ subscribe, getValue }: ObservableValue<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}
