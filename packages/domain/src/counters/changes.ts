import type { CounterChange } from '../rows/history-schemas.ts';
import { getRemaining, getSurplus } from '../rules/amounts.ts';
import { getCounter, type Counter, type Counters } from './counters.ts';

/** The new value of each counter that a change touches. */
type Updates = [listId: string | null, counter: Counter][];

/** A recount covers whatever a removal discarded, so a later restore must not add that again. */
function recountHave(counter: Counter, have: number): Counter {
  return { ...counter, have, discardedHave: 0 };
}

function addHave(counter: Counter, delta: number): Counter {
  return { ...counter, have: Math.max(counter.have + delta, 0) };
}

function addTarget(counter: Counter, amount: number): Counter {
  return { ...counter, target: (counter.removed ? 0 : counter.target) + amount, removed: false };
}

/** Withdraws up to `maxAmount`: first the surplus of lines outside `skippedListIds`, then Storage. */
function withdrawSpare(counters: Counters, maxAmount: number, skippedListIds: readonly string[]) {
  const listIds = [...counters.keys()]
    .filter((listId) => listId !== null && !skippedListIds.includes(listId))
    .sort();
  const updates: Updates = [];
  let amount = 0;
  for (const listId of [...listIds, null]) {
    const source = getCounter(counters, listId);
    const share = source.removed ? 0 : Math.min(getSurplus(source), maxAmount - amount);
    updates.push([listId, addHave(source, -share)]);
    amount += share;
  }
  return { amount, updates };
}

/** A removed line, or one in a deleted list, takes nothing. */
function withdrawForLine(
  counters: Counters,
  listId: string | null,
  maxAmount: number,
  deletedListIds: readonly string[],
) {
  return listId === null || getCounter(counters, listId).removed || deletedListIds.includes(listId)
    ? { amount: 0, updates: [] }
    : withdrawSpare(counters, maxAmount, [...deletedListIds, listId]);
}

/** The rules of every counter: what `change`, made on the counter `listId`, does to `counters`. */
export function getUpdates(
  counters: Counters,
  listId: string | null,
  change: CounterChange,
): Updates {
  const counter = getCounter(counters, listId);
  switch (change.action) {
    case 'add':
      return [[listId, addTarget(counter, change.amount)]];
    case 'put': {
      const line = { ...counter, target: change.target, removed: false };
      const initialHave = counter.removed && change.initialHave > 0 ? change.initialHave : null;
      const have = change.have ?? initialHave;
      return [[listId, have === null ? line : recountHave(line, have)]];
    }
    case 'setTarget':
      return [[listId, { ...counter, target: change.target }]];
    case 'remove': {
      const amount = counter.removed ? 0 : Math.min(counter.have, change.seenHave);
      const discardedHave = counter.discardedHave + amount;
      return [[listId, { ...addHave(counter, -amount), discardedHave, removed: true }]];
    }
    case 'restore': {
      const amount = Math.min(counter.discardedHave, change.have);
      // A removed line keeps its target, with the requests that have reached it late.
      const line = { ...counter, target: counter.target || change.target, removed: false };
      return [[listId, { ...addHave(line, amount), discardedHave: line.discardedHave - amount }]];
    }
    case 'move': {
      const source = getCounter(counters, change.sourceListId);
      if (source.removed) return [];
      return [
        [listId, addHave(addTarget(counter, source.target), source.have)],
        [change.sourceListId, { ...source, have: 0, removed: true }],
      ];
    }
    case 'adjust':
      return [[listId, addHave(counter, change.delta)]];
    case 'setHave':
      return [[listId, recountHave(counter, change.have)]];
    case 'finish': {
      const lack = Math.max(change.have - counter.have, 0);
      const { updates } = withdrawForLine(counters, listId, lack, change.deletedListIds);
      return [[listId, recountHave(counter, counter.have + lack)], ...updates];
    }
    case 'take': {
      const lack = Math.min(change.amount, getRemaining(counter));
      const { amount, updates } = withdrawForLine(counters, listId, lack, change.deletedListIds);
      return [[listId, addHave(counter, amount)], ...updates];
    }
    case 'use':
      return withdrawSpare(counters, change.amount, change.deletedListIds).updates;
    case 'storeSurplus': {
      const amount = counter.removed ? 0 : getSurplus(counter);
      return [
        [listId, addHave(counter, -amount)],
        [null, addHave(getCounter(counters, null), amount)],
      ];
    }
  }
}
