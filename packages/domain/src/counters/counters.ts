import type { CounterEffect } from '../rows/history-schemas.ts';

export interface Counter {
  readonly target: number;
  readonly have: number;
  readonly discardedHave: number;
  readonly removed: boolean;
}

/** One item's counters: its lines by list id, and Storage under null. */
export type Counters = Map<string | null, Counter>;

const ABSENT_LINE: Counter = { target: 0, have: 0, discardedHave: 0, removed: true };
export const EMPTY_STORAGE: Counter = { ...ABSENT_LINE, removed: false };

export function getCounter(counters: Counters, listId: string | null): Counter {
  return counters.get(listId) ?? (listId === null ? EMPTY_STORAGE : ABSENT_LINE);
}

/** Returns `counter` with `effect` applied (`sign` 1) or rewound (`sign` -1). */
export function addEffect(counter: Counter, effect: CounterEffect, sign: 1 | -1): Counter {
  return {
    target: counter.target + sign * effect.target,
    have: counter.have + sign * effect.have,
    discardedHave: counter.discardedHave + sign * effect.discardedHave,
    removed: counter.removed !== effect.togglesRemoved,
  };
}

export function getEffect(listId: string | null, before: Counter, after: Counter): CounterEffect {
  return {
    listId,
    target: after.target - before.target,
    have: after.have - before.have,
    discardedHave: after.discardedHave - before.discardedHave,
    togglesRemoved: after.removed !== before.removed,
  };
}

export function isSameCounter(left: Counter, right: Counter): boolean {
  return (
    left.target === right.target &&
    left.have === right.have &&
    left.discardedHave === right.discardedHave &&
    left.removed === right.removed
  );
}
