import { getEffect, isSameCounter, type Counter } from '../counters/counters.ts';
import { getCompletedTarget, isLoggedAmount } from '../counters/entry-results.ts';
import type { CounterChange, CounterEntry } from '../rows/history-schemas.ts';
import type { CounterEntryV1 } from './version-1.ts';

type CounterV1 = Omit<Counter, 'discardedHave'>;

/** In version 1, a removed line kept its amount in `have`. */
export function upgradeCounter({ target, have, removed }: CounterV1): Counter {
  return { target, removed, have: removed ? 0 : have, discardedHave: removed ? have : 0 };
}

function getCounterBefore(entry: CounterEntryV1): CounterV1 {
  return { target: entry.targetBefore, have: entry.haveBefore, removed: entry.removedBefore };
}

/** The rules of version 1, for an entry that is not undone. */
function getCounterAfter(entry: CounterEntryV1): CounterV1 {
  const counter = getCounterBefore(entry);
  const newLine = { target: entry.amount, have: entry.initialHave, removed: false };
  switch (entry.action) {
    case 'add':
      return counter.removed ? newLine : { ...counter, target: counter.target + entry.amount };
    case 'put':
      return counter.removed ? newLine : { ...counter, target: entry.amount };
    case 'setTarget':
      return { ...counter, target: entry.amount };
    case 'remove':
      return { ...counter, removed: true };
    case 'adjust':
      return { ...counter, have: Math.max(counter.have + entry.amount, 0) };
    case 'setHave':
      return { ...counter, have: entry.amount };
  }
}

/** The difference in `have` that the entry makes while it is not undone. */
export function getHaveDelta(entry: CounterEntryV1): number {
  return getCounterAfter(entry).have - entry.haveBefore;
}

function getChange(entry: CounterEntryV1): CounterChange {
  const { action, amount, initialHave } = entry;
  // Storage is the sum of all stocks, so an entry on one of them is only its difference.
  if (entry.counterTable === 'stocks') return { action: 'adjust', delta: getHaveDelta(entry) };
  switch (action) {
    case 'add':
      return { action, amount };
    case 'put':
      return { action, target: amount, initialHave, have: null };
    case 'setTarget':
      return { action, target: amount };
    case 'remove':
      return { action, seenHave: entry.haveBefore };
    case 'adjust':
      return { action, delta: amount };
    case 'setHave':
      return { action, have: amount };
  }
}

export function upgradeEntry(entry: CounterEntryV1, itemId: string): CounterEntry {
  const { id, worldId, opId, memberId, at, seq, undone } = entry;
  const listId = entry.counterTable === 'stocks' ? null : entry.listId;
  const change = getChange(entry);
  const before = upgradeCounter(getCounterBefore(entry));
  const after = undone ? before : upgradeCounter(getCounterAfter(entry));
  return {
    id,
    worldId,
    opId,
    memberId,
    at,
    seq,
    undone,
    itemId,
    listId,
    change,
    craftedAmount: 0,
    effects: isSameCounter(before, after) ? [] : [getEffect(listId, before, after)],
    rise: isLoggedAmount(change) ? Math.max(after.have - before.have, 0) : 0,
    completedTarget: getCompletedTarget(before, after),
  };
}
