import type { HaulEntry, QuantityError } from '@village-planner/catalog/material-lists';
import { LIMITS } from '@village-planner/domain';

/** The entries of one item, or a single entry whose item is unknown. */
export interface HaulItem {
  itemId: string | null;
  entries: [HaulEntry, ...HaulEntry[]];
  amount: number | QuantityError;
}

function addAmounts(left: HaulItem['amount'], right: HaulItem['amount']): HaulItem['amount'] {
  if (typeof left === 'string') return left;
  if (typeof right === 'string') return right;
  return left + right > LIMITS.amount ? 'tooLarge' : left + right;
}

export function groupEntries(entries: readonly HaulEntry[]): HaulItem[] {
  const items = new Map<string | number, HaulItem>();
  for (const entry of entries) {
    const { itemId, amount } = entry;
    const key = itemId ?? entry.start;
    const item = items.get(key);
    if (item) {
      item.entries.push(entry);
      item.amount = addAmounts(item.amount, amount);
    } else {
      items.set(key, { itemId, entries: [entry], amount });
    }
  }
  return [...items.values()];
}
