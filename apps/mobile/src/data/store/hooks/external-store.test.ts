import { EventEmitter } from 'node:events';
import { BehaviorSubject, throwError } from 'rxjs';
import { expect, test } from 'vitest';
import { createExternalStore } from './external-store.ts';

function subscribeFromScreen() {
  const query = new BehaviorSubject(1);
  const events = new EventEmitter();
  const addListener = (name, listener) => {
    events.on(name, listener);
    return () => events.off(name, listener);
  };
  const { subscribe, getValue } = createExternalStore(query, {
    isFocused: () => true,
    addListener,
  });
  return { query, events, getValue, unsubscribe: subscribe(() => {}) };
}

test('a value that is in memory is available before the subscription', () => {
  expect(createExternalStore(new BehaviorSubject(1), undefined).getValue()).toBe(1);
});

test('a covered screen keeps its value until it is focused again', () => {
  const { query, events, getValue } = subscribeFromScreen();
  events.emit('blur');
  query.next(2);
  const coveredValue = getValue();
  events.emit('focus');
  expect([coveredValue, getValue()]).toEqual([1, 2]);
});

test('repeated visits to a screen leave no subscription behind', () => {
  const { query, events, unsubscribe } = subscribeFromScreen();
  for (const name of ['focus', 'blur', 'focus', 'focus']) events.emit(name);
  unsubscribe();
  expect([query.observed, events.eventNames()]).toEqual([false, []]);
});

test('a failed load throws where the value is read', () => {
  const { subscribe, getValue } = createExternalStore(
    throwError(() => new Error('I/O error')),
    undefined,
  );
  subscribe(() => {});
  expect(getValue).toThrow('I/O error');
});
