import {
  createGatherOps,
  createLineLogOp,
  distributeAmount,
  getHaveAfterEntry,
  getSurplus,
  type ItemLine,
  type LineAmounts,
  type LogEntry,
  type OpInput,
  type Share,
} from '@village-planner/domain';
import { findProducer } from '../graph/resources.ts';
import { addAmount, sumBy, sumHeld } from '../solve/amounts.ts';
import type { Plan } from '../solve/types.ts';

/** A row of a crafted item is for a tool, and fills no line. */
function listRowLines({ graph, linesByItemId }: Plan, itemId: string): readonly ItemLine[] {
  return findProducer(graph, itemId) ? [] : (linesByItemId.get(itemId) ?? []);
}

/** What a Gather row shows. `have` is what its lines hold plus what is spare. */
export function getGatherAmounts(plan: Plan, itemId: string): LineAmounts {
  const { amount = 0, requiredAmount = 0 } =
    plan.materials.find(({ resourceId }) => resourceId === itemId) ?? {};
  const lineAmount = sumHeld(listRowLines(plan, itemId));
  const spareAmount = plan.spare.get(itemId) ?? 0;
  const neededSpareAmount =
    amount > 0 ? spareAmount + amount : Math.min(requiredAmount, spareAmount);
  return { have: lineAmount + spareAmount, target: lineAmount + neededSpareAmount };
}

/** A fall empties Storage, then surplus, then the row's lines from the last list to the first. */
function distributeFall(amount: number, sources: readonly Share[]): Share[] {
  const deltaByListId = new Map<string | null, number>();
  let remainingAmount = amount;
  for (const source of sources) {
    const sourceAmount = Math.min(remainingAmount, source.amount);
    if (sourceAmount > 0) addAmount(deltaByListId, source.listId, -sourceAmount);
    remainingAmount -= sourceAmount;
  }
  return [...deltaByListId].map(([listId, delta]) => ({ listId, amount: delta }));
}

/**
 * The ops for an entry on a Gather row. `surplusLines` has the world's lines whose surplus is part of
 * `plan.spare`; lines of other items and lines without surplus are ignored.
 */
export function createGatherEntryOps(
  plan: Plan,
  itemId: string,
  entry: LogEntry,
  surplusLines: readonly ItemLine[],
): OpInput[] {
  const amounts = getGatherAmounts(plan, itemId);
  const delta = getHaveAfterEntry(amounts, entry) - amounts.have;
  const rowLines = listRowLines(plan, itemId);
  if (entry.mode === 'collected' || entry.mode === 'done') {
    return createGatherOps(itemId, distributeAmount(delta, rowLines));
  }

  const spareLines = surplusLines.filter((line) => line.itemId === itemId);
  const storedAmount = (plan.spare.get(itemId) ?? 0) - sumBy(spareLines, getSurplus);
  const shares =
    delta >= 0
      ? distributeAmount(delta, rowLines)
      : distributeFall(-delta, [
          { listId: null, amount: storedAmount },
          ...spareLines.map((line) => ({ listId: line.listId, amount: getSurplus(line) })),
          ...rowLines.map((line) => ({ listId: line.listId, amount: sumHeld([line]) })).reverse(),
        ]);
  // A count is absolute, so that two members who enter the same one do not double it.
  return shares.map(({ listId, amount }): OpInput => {
    const line = [...rowLines, ...spareLines].find((candidate) => candidate.listId === listId);
    return line
      ? createLineLogOp(line, { mode: 'total', amount: line.have + amount })
      : { kind: 'storage.setHave', args: { itemId, have: storedAmount + amount } };
  });
}
