import { getRemaining, getSurplus, type LineAmounts } from '../rules/amounts.ts';
import type { Craft, OpInput } from './schemas.ts';

export interface ItemLine extends LineAmounts {
  readonly listId: string;
  readonly itemId: string;
}

/** The part of an amount that goes to one list's line or, for a null `listId`, to Storage. */
export interface Share {
  listId: string | null;
  amount: number;
}

/** Storage plus surplus, by item id. `lines` are the live lines of every undeleted list. */
export function getSpareAmounts(
  lines: Iterable<Omit<ItemLine, 'listId'>>,
  storageItems: Iterable<{ readonly itemId: string; readonly have: number }>,
): Map<string, number> {
  const amounts = new Map<string, number>();
  const addAmount = (itemId: string, amount: number) => {
    if (amount > 0) amounts.set(itemId, (amounts.get(itemId) ?? 0) + amount);
  };
  for (const line of lines) addAmount(line.itemId, getSurplus(line));
  for (const { itemId, have } of storageItems) addAmount(itemId, have);
  return amounts;
}

/** Fills one item's `lines` in their order, and gives the rest to Storage. Omits empty shares. */
export function distributeAmount(amount: number, lines: readonly ItemLine[]): Share[] {
  const shares: Share[] = [];
  let remainingAmount = amount;
  for (const line of lines) {
    const lineAmount = Math.min(remainingAmount, getRemaining(line));
    shares.push({ listId: line.listId, amount: lineAmount });
    remainingAmount -= lineAmount;
  }
  shares.push({ listId: null, amount: remainingAmount });
  return shares.filter((share) => share.amount > 0);
}

function createCollectOp(itemId: string, { listId, amount }: Share, craft?: Craft): OpInput {
  const args = { itemId, amount, ...(craft && { craft }) };
  return listId === null
    ? { kind: 'storage.collect', args }
    : { kind: 'line.collect', args: { ...args, listId } };
}

/** The ops for items that a member gathered. They use nothing up. */
export function createGatherOps(itemId: string, shares: readonly Share[]): OpInput[] {
  return shares.map((share) => createCollectOp(itemId, share));
}

/** The ops for runs of a recipe. `shares` is empty if the runs yielded nothing. */
export function createCraftOps(
  itemId: string,
  shares: readonly Share[],
  changes: Craft['changes'],
): OpInput[] {
  const nonEmptyShares = shares.length > 0 ? shares : [{ listId: null, amount: 0 }];
  return nonEmptyShares.map((share, index) =>
    createCollectOp(itemId, share, { amount: share.amount, changes: index === 0 ? changes : [] }),
  );
}

/** One op for each of `lines`, in their order, that spare items can fill in whole or in part. */
export function createTakeOps(
  lines: readonly ItemLine[],
  spareAmounts: ReadonlyMap<string, number>,
): OpInput<'line.take'>[] {
  const remainingAmounts = new Map(spareAmounts);
  const ops: OpInput<'line.take'>[] = [];
  for (const line of lines) {
    const { listId, itemId } = line;
    const spareAmount = remainingAmounts.get(itemId) ?? 0;
    const amount = Math.min(spareAmount, getRemaining(line));
    if (amount === 0) continue;
    remainingAmounts.set(itemId, spareAmount - amount);
    ops.push({ kind: 'line.take', args: { listId, itemId, amount } });
  }
  return ops;
}
