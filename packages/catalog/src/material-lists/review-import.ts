import { LIMITS } from '@village-planner/domain';
import { parseText } from '@village-planner/domain/validation';
import { createCustomItemId, DEFAULT_STACK_SIZE, type ItemCatalog } from '../items/index.ts';
import { countItems } from './quantity.ts';
import type { ImportRow, ListLine, QuantityError } from './types.ts';

export interface ProgressOptions {
  readonly countsPlaced: boolean;
  readonly countsInventory: boolean;
}

/** An `unresolved` row has no item or no valid amount, and the player has not skipped it. */
export type ReviewedRow = { readonly row: ImportRow } & (
  | ({ readonly status: 'ready' } & ListLine)
  | { readonly status: 'unresolved' | 'skipped'; readonly target: number | QuantityError }
);

interface ImportReview {
  readonly rows: readonly ReviewedRow[];
  /** The ready rows, summed by item. */
  readonly lines: readonly ListLine[];
}

/** What importing `rows` would store. */
export function reviewImport(
  rows: readonly ImportRow[],
  catalog: ItemCatalog,
  { countsPlaced, countsInventory }: ProgressOptions,
): ImportReview {
  const lines = new Map<string, ListLine>();

  function reviewRow(row: ImportRow): ReviewedRow {
    const { itemId } = row;
    const stackSize = itemId === null ? DEFAULT_STACK_SIZE : catalog.getStackSize(itemId);
    const target = countItems(row.quantity, stackSize);
    if (row.isSkipped) return { row, status: 'skipped', target };
    if (itemId === null || typeof target === 'string') return { row, status: 'unresolved', target };

    const line = lines.get(itemId) ?? { target: 0, have: 0 };
    if (line.target + target > LIMITS.amount)
      return { row, status: 'unresolved', target: 'tooLarge' };
    // The inventory also holds what this build does not need.
    const have = Math.min(
      (countsPlaced ? row.placed : 0) + (countsInventory ? row.inventory : 0),
      target,
    );
    lines.set(itemId, { itemId, target: line.target + target, have: line.have + have });
    return { row, status: 'ready', itemId, target, have };
  }

  return { rows: rows.map(reviewRow), lines: [...lines.values()] };
}

/** The id that keeps `row` as a custom item. Undefined if its name is blank or too long. */
export function findCustomItemId(row: ImportRow): string | undefined {
  const name = parseText('customItemName', row.name);
  return name.ok ? createCustomItemId(name.value) : undefined;
}
