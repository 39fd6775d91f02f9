import {
  createLineLogOp,
  getHaveAfterEntry,
  getRemaining,
  type Craft,
  type ItemLine,
  type LineAmounts,
  type LogEntry,
  type OpInput,
} from '@village-planner/domain';
import { sumBy, sumHeld } from '../solve/amounts.ts';
import type { Plan } from '../solve/types.ts';
import { getLineCraft } from './line-entry.ts';

interface LineChange {
  readonly line: ItemLine;
  readonly delta: number;
}

/** The sum of an item's lines. One line's surplus does not cover another line. */
export function getItemAmounts({ linesByItemId }: Plan, itemId: string): LineAmounts {
  const lines = linesByItemId.get(itemId) ?? [];
  return { have: sumHeld(lines), target: sumBy(lines, (line) => line.target) };
}

function getItemCraft(plan: Plan, itemId: string, entry: LogEntry): Craft | undefined {
  const listId = plan.linesByItemId.get(itemId)?.[0]?.listId;
  if (listId === undefined) return undefined;
  return getLineCraft(plan, { listId, itemId, ...getItemAmounts(plan, itemId) }, entry);
}

/** Fills `lines` in their order. The last one takes what is over. */
function distributeRise(amount: number, lines: readonly ItemLine[]): LineChange[] {
  let remainingAmount = amount;
  return lines.map((line) => {
    const delta =
      line === lines.at(-1) ? remainingAmount : Math.min(remainingAmount, getRemaining(line));
    remainingAmount -= delta;
    return { line, delta };
  });
}

/** Empties `lines` from the last to the first. */
function distributeFall(amount: number, lines: readonly ItemLine[]): LineChange[] {
  let remainingAmount = amount;
  return [...lines].reverse().map((line) => {
    const lineAmount = Math.min(remainingAmount, sumHeld([line]));
    remainingAmount -= lineAmount;
    return { line, delta: -lineAmount };
  });
}

function createLineEntry({ mode }: LogEntry, { line, delta }: LineChange): LogEntry {
  switch (mode) {
    case 'done':
      return { mode };
    case 'collected':
      return { mode, amount: delta };
    case 'total':
      return { mode, amount: sumHeld([line]) + delta };
    case 'missing':
      return { mode, amount: getRemaining(line) - delta };
  }
}

/** The ops for an entry on the sum of an item's lines. A rise uses up spare inputs, as on one line. */
export function createItemEntryOps(plan: Plan, itemId: string, entry: LogEntry): OpInput[] {
  const craft = getItemCraft(plan, itemId, entry);
  const lines = plan.linesByItemId.get(itemId) ?? [];
  const amounts = getItemAmounts(plan, itemId);
  const totalDelta = getHaveAfterEntry(amounts, entry) - amounts.have;
  const allChanges =
    totalDelta >= 0 ? distributeRise(totalDelta, lines) : distributeFall(-totalDelta, lines);
  // Total held counts everything on the lines, so it also replaces a surplus.
  const changes = allChanges.filter(
    ({ line, delta }) => delta !== 0 || (entry.mode === 'total' && line.have > line.target),
  );
  return changes.map((change, index) => {
    // Mark done takes spare items for the first lines, so the crafted ones go to the last.
    const laterAmount = sumBy(changes.slice(index + 1), ({ delta }) => delta);
    const amount = Math.min((craft?.amount ?? 0) - laterAmount, change.delta);
    const lineCraft =
      craft && change.delta > 0 && amount >= 0
        ? { amount, changes: laterAmount === 0 ? craft.changes : [] }
        : undefined;
    return createLineLogOp(change.line, createLineEntry(entry, change), lineCraft);
  });
}
