import { getRemaining, type ItemLine } from '@village-planner/domain';
import type { Fraction } from '../../recipes/index.ts';
import type { RunInput } from '../graph/types.ts';
import type { ResourceAmount } from './types.ts';

export function addAmount<Key>(amounts: Map<Key, number>, key: Key, amount: number): void {
  amounts.set(key, (amounts.get(key) ?? 0) + amount);
}

export function sumBy<Value>(values: Iterable<Value>, getAmount: (value: Value) => number): number {
  let sum = 0;
  for (const value of values) sum += getAmount(value);
  return sum;
}

/** One entry for each resource whose sum is positive. */
export function mergeAmounts(entries: readonly ResourceAmount[]): ResourceAmount[] {
  const amounts = new Map<string, number>();
  for (const { resourceId, amount } of entries) addAmount(amounts, resourceId, amount);
  return [...amounts]
    .filter(([, amount]) => amount > 0)
    .map(([resourceId, amount]) => ({ resourceId, amount }));
}

/** What `lines` still lack. */
export function sumRemaining(lines: readonly ItemLine[] = []): number {
  return sumBy(lines, getRemaining);
}

/** What `lines` hold without their surplus, which is spare. */
export function sumHeld(lines: readonly ItemLine[] = []): number {
  return sumBy(lines, ({ have, target }) => Math.min(have, target));
}

export function getProducedAmount(runCount: number, yieldPerRun: Fraction): number {
  return Math.floor((runCount * yieldPerRun.numerator) / yieldPerRun.denominator);
}

/** What runs before the last one give back of `input`, and later runs take again. */
function getRecycledAmount({ returnedPerRun }: RunInput, runCount: number): number {
  return returnedPerRun ? getProducedAmount(Math.max(runCount - 1, 0), returnedPerRun) : 0;
}

/** What must be at hand of `input` for `runCount` runs. */
export function getInputAmount(input: RunInput, runCount: number): number {
  return runCount * input.amount - getRecycledAmount(input, runCount);
}
