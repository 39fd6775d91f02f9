import type { List, MaterialLine, TaskLine } from '../rows/schemas.ts';
import { isComplete, type LineAmounts } from './amounts.ts';

/** Sums over a list's live lines. A task counts as a line of target 1. */
export interface ListTotals {
  target: number;
  /** Each line contributes at most its target. */
  have: number;
  materialCount: number;
  completeMaterialCount: number;
  taskCount: number;
  doneTaskCount: number;
}

export const EMPTY_TOTALS: ListTotals = {
  target: 0,
  have: 0,
  materialCount: 0,
  completeMaterialCount: 0,
  taskCount: 0,
  doneTaskCount: 0,
};

/** Returns `totals` with `line` added (`sign` 1) or subtracted (`sign` -1). */
export function addLineToTotals(
  totals: ListTotals,
  line: MaterialLine | TaskLine,
  sign: 1 | -1,
): ListTotals {
  if (line.removed) return totals;
  if ('done' in line) {
    return {
      ...totals,
      target: totals.target + sign,
      have: totals.have + sign * Number(line.done),
      taskCount: totals.taskCount + sign,
      doneTaskCount: totals.doneTaskCount + sign * Number(line.done),
    };
  }
  return {
    ...totals,
    target: totals.target + sign * line.target,
    have: totals.have + sign * Math.min(line.have, line.target),
    materialCount: totals.materialCount + sign,
    completeMaterialCount: totals.completeMaterialCount + sign * Number(isComplete(line)),
  };
}

/** The percentage of a line or a list, rounded down so that 100 means complete. */
export function getPercent({ have, target }: LineAmounts): number {
  return target === 0 ? 0 : Math.floor((100 * Math.min(have, target)) / target);
}

/** The mean of the non-empty lists, rounded down. Exact, because floats put 29% at 28.999…. */
export function getWorldPercent(listTotals: readonly LineAmounts[]): number {
  const nonEmptyTotals = listTotals.filter(({ target }) => target > 0);
  if (nonEmptyTotals.length === 0) return 0;
  let numerator = 0n;
  let denominator = 1n;
  for (const { have, target } of nonEmptyTotals) {
    numerator = numerator * BigInt(target) + BigInt(have) * denominator;
    denominator *= BigInt(target);
  }
  return Number((100n * numerator) / (denominator * BigInt(nonEmptyTotals.length)));
}

/** Whether the line is live and not yet complete. */
export function isOpenLine(line: MaterialLine | TaskLine): boolean {
  return !line.removed && !('done' in line ? line.done : isComplete(line));
}

export function isListFinished({ lineCount, openLineCount }: List): boolean {
  return lineCount > 0 && openLineCount === 0;
}
