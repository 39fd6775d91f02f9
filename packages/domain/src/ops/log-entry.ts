import type { LineAmounts } from '../rules/amounts.ts';
import type { Craft, OpInput } from './schemas.ts';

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
export function createLineLogOp(
  line: LineAmounts & { listId: string; itemId: string },
  entry: LogEntry,
  craft?: Craft,
): OpInput<'line.collect' | 'line.setHave'> {
  const commonArgs = { listId: line.listId, itemId: line.itemId, ...(craft && { craft }) };
  if (entry.mode === 'collected') {
    return { kind: 'line.collect', args: { ...commonArgs, amount: entry.amount } };
  }
  const have = getHaveAfterEntry(line, entry);
  return { kind: 'line.setHave', args: { ...commonArgs, ...entry, mode: entry.mode, have } };
}
