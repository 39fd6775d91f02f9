import { getSurplus, type ItemLine, type StorageItem } from '@village-planner/domain';
import type { TableSort } from '../../ui/index.ts';

export interface StorageRow {
  itemId: string;
  name: string;
  stackSize: number;
  have: number;
  /** What the unarchived lists still use of the item. */
  needed: number;
  /** What lines hold beyond their targets. */
  surplus: number;
  note: string;
}

export type ColumnKey = 'name' | 'have' | 'stacks' | 'needed' | 'surplus' | 'note' | 'log';

export function sumSurplusByItem(lines: readonly ItemLine[]): Map<string, number> {
  const amounts = new Map<string, number>();
  for (const line of lines) {
    amounts.set(line.itemId, (amounts.get(line.itemId) ?? 0) + getSurplus(line));
  }
  return amounts;
}

/** The items that have a row before anything is searched for. */
export function listHeldItemIds(
  items: readonly StorageItem[],
  surplusAmounts: ReadonlyMap<string, number>,
): string[] {
  const heldItems = items.filter(({ have, note }) => have > 0 || note !== '');
  return [...new Set([...heldItems.map(({ itemId }) => itemId), ...surplusAmounts.keys()])];
}

/** A null `sort` keeps the order of `rows`, as do equal values. */
export function sortRows(
  rows: readonly StorageRow[],
  sort: TableSort<ColumnKey> | null,
  collator: Intl.Collator,
): readonly StorageRow[] {
  if (!sort || sort.key === 'log') return rows;
  const { key, direction } = sort;
  function compareRows(left: StorageRow, right: StorageRow): number {
    if (key === 'name' || key === 'note') return collator.compare(left[key], right[key]);
    if (key === 'stacks') return left.have / left.stackSize - right.have / right.stackSize;
    return left[key] - right[key];
  }
  const sign = direction === 'ascending' ? 1 : -1;
  return [...rows].sort((left, right) => sign * compareRows(left, right));
}

/** Held items before others, except that an equal name leads: Enter logs to the first row. */
export function rankMatches(
  heldIds: readonly string[],
  otherIds: readonly string[],
  hasEqualName: (itemId: string) => boolean,
): string[] {
  const itemIds = [...heldIds, ...otherIds];
  return [...new Set([...itemIds.filter(hasEqualName), ...itemIds])];
}
