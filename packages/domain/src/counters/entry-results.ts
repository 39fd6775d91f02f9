import { LIMITS } from '../limits.ts';
import type { CounterChange, CounterEffect, CounterEntry } from '../rows/history-schemas.ts';
import { isComplete } from '../rules/amounts.ts';
import { getUpdates } from './changes.ts';
import {
  addEffect,
  getCounter,
  getEffect,
  isSameCounter,
  type Counter,
  type Counters,
} from './counters.ts';

export type EntryResults = Pick<CounterEntry, 'effects' | 'rise' | 'completedTarget'>;

export const NO_RESULTS: EntryResults = { effects: [], rise: 0, completedTarget: null };

/** Whether the change is an amount that a member logged. */
export function isLoggedAmount({ action }: CounterChange): boolean {
  return action === 'adjust' || action === 'setHave' || action === 'finish';
}

/** An op over a limit is refused, but a late op can still push a later entry over one. */
export function clampToLimits(counter: Counter): Counter {
  return {
    target: Math.min(counter.target, LIMITS.amount),
    have: Math.min(counter.have, LIMITS.total),
    discardedHave: Math.min(counter.discardedHave, LIMITS.total),
    removed: counter.removed,
  };
}

/** The effect on the counter that the entry was made on. */
export function findOwnEffect({
  listId,
  effects,
}: Pick<CounterEntry, 'listId' | 'effects'>): CounterEffect | undefined {
  return effects.find((effect) => effect.listId === listId);
}

export function getCompletedTarget(before: Counter, after: Counter): number | null {
  const isCrossing = !before.removed && !after.removed && !isComplete(before) && isComplete(after);
  return isCrossing ? after.target : null;
}

/** The results of `entry` when it follows the state `counters`. */
export function getEntryResults(counters: Counters, entry: CounterEntry): EntryResults {
  if (entry.undone) return NO_RESULTS;
  const effects: CounterEffect[] = [];
  for (const [listId, update] of getUpdates(counters, entry.listId, entry.change)) {
    const [counter, newCounter] = [getCounter(counters, listId), clampToLimits(update)];
    if (!isSameCounter(counter, newCounter)) effects.push(getEffect(listId, counter, newCounter));
  }

  const ownEffect = findOwnEffect({ listId: entry.listId, effects });
  if (!ownEffect) return { ...NO_RESULTS, effects };
  const before = getCounter(counters, entry.listId);
  const after = addEffect(before, ownEffect, 1);
  // A member who recounts a removed line still saw the amount that the removal discarded.
  const recountedAmount = before.removed ? -ownEffect.discardedHave : 0;
  const netAmount = effects.reduce((sum, effect) => sum + effect.have, 0) - recountedAmount;
  return {
    effects,
    rise: isLoggedAmount(entry.change) ? Math.max(netAmount, 0) : 0,
    completedTarget: getCompletedTarget(before, after),
  };
}

function isSameEffect(left: CounterEffect, right: CounterEffect | undefined): boolean {
  return (
    left.listId === right?.listId &&
    left.target === right.target &&
    left.have === right.have &&
    left.discardedHave === right.discardedHave &&
    left.togglesRemoved === right.togglesRemoved
  );
}

export function hasSameResults(left: EntryResults, right: EntryResults): boolean {
  return (
    left.rise === right.rise &&
    left.completedTarget === right.completedTarget &&
    left.effects.length === right.effects.length &&
    left.effects.every((effect, index) => isSameEffect(effect, right.effects[index]))
  );
}
