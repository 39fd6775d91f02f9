import type { LineAmounts } from '../rules/amounts.ts';
import type { OpInput, StockChange } from './schemas.ts';

export type LogMode = 'collected' | 'total' | 'missing';

/** An amount as the player entered it. */
export type LogEntry = { mode: LogMode; amount: number } | { mode: 'done' };

export function getHaveAfterEntry({ have, target }: LineAmounts, entry: LogEntry): number {
  switch (entry.mode) {
    case 'collected':
      return have + entry.amount;
    case 'total':
      return entry.amount;
    case 'missing':
      return Math.max(target - entry.amount, 0);
    case 'done':
      return Math.max(target, have);
  }
}

/** Missing and Mark done become absolute here, against the target that the player saw. */
export function createLogOp(
  counterKind: 'line' | 'stock',
  counter: LineAmounts & { listId: string; itemId: string },
  entry: LogEntry,
  stockChanges: StockChange[] = [],
): OpInput {
  const { listId, itemId } = counter;
  const commonArgs = { listId, itemId, ...(stockChanges.length > 0 && { stockChanges }) };
  if (entry.mode === 'collected') {
    return { kind: `${counterKind}.collect`, args: { ...commonArgs, amount: entry.amount } };
  }
  const have = getHaveAfterEntry(counter, entry);
  return {
    kind: `${counterKind}.setHave`,
    args: { ...commonArgs, ...entry, mode: entry.mode, have },
  };
}
