import { LIMITS } from '@village-planner/domain';
import { countItems } from '@village-planner/domain/quantities';
import { normalizeText, parseText } from '@village-planner/domain/validation';
import { createCustomItemId, type ItemCatalog } from '../items/index.ts';
import { countTarget } from './rows/quantities.ts';
import type { ImportRow, ListLine, QuantityError } from './rows/types.ts';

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

/** What the row says is placed, and what it says is in the inventory. */
export function countProgress(row: ImportRow, catalog: ItemCatalog) {
  const stackSize = catalog.getStackSize(row.itemId ?? '');
  const [placed = 0, inventory = 0] = [row.placed, row.inventory].map((quantity) =>
    Math.max(Math.round(countItems(quantity, stackSize)), 0),
  );
  return { placed, inventory };
}

function joinNotes(lineNote: string | undefined, rowNote: string): Pick<ListLine, 'note'> {
  const notes = lineNote?.includes(rowNote)
    ? lineNote
    : [lineNote, rowNote].filter(Boolean).join('; ');
  const note = notes && normalizeText([...notes].slice(0, LIMITS.noteLength).join(''));
  return note === '' ? {} : { note };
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
    const target = countTarget(row, catalog.getStackSize(itemId ?? ''));
    if (row.isSkipped) return { row, status: 'skipped', target };
    if (itemId === null || typeof target === 'string') return { row, status: 'unresolved', target };

    const line = lines.get(itemId) ?? { itemId, target: 0, have: 0 };
    if (line.target + target > LIMITS.amount)
      return { row, status: 'unresolved', target: 'tooLarge' };
    const { placed, inventory } = countProgress(row, catalog);
    // The inventory also holds what this build does not need.
    const have = Math.min((countsPlaced ? placed : 0) + (countsInventory ? inventory : 0), target);
    lines.set(itemId, {
      itemId,
      target: line.target + target,
      have: line.have + have,
      ...joinNotes(line.note, row.note),
    });
    return { row, status: 'ready', itemId, target, have, ...joinNotes(undefined, row.note) };
  }

  return { rows: rows.map(reviewRow), lines: [...lines.values()] };
}

/** The id that keeps `row` as a custom item. Undefined if its name is blank or too long. */
export function findCustomItemId(row: Pick<ImportRow, 'name'>): string | undefined {
  const name = parseText('customItemName', row.name);
  return name.ok ? createCustomItemId(name.value) : undefined;
}
