import { isQuantity, parseQuantity } from './quantity.ts';
import type { ParsedRow } from './types.ts';

/** A row of a table or a JSON export, with each value as text. */
export interface MaterialRecord {
  readonly text: string;
  /** The id first, where there is one. */
  readonly names: readonly string[];
  readonly total: string;
  /** Not yet placed, whatever the inventory holds. */
  readonly missing: string;
  readonly inventory: string;
}

function parseItemCount(text: string): number | undefined {
  const quantity = parseQuantity(text);
  const isCount = isQuantity(quantity) && quantity.stacks === 0 && Number.isInteger(quantity.items);
  return isCount ? quantity.items : undefined;
}

export function convertRecords(records: readonly MaterialRecord[]): ParsedRow[] {
  const missingCounts = records.map((record) => parseItemCount(record.missing));
  // An area analysis has 0 missing in every row, which does not mean that it is built.
  const tracksPlacement = missingCounts.some((count) => count !== undefined && count > 0);
  return records.map(({ text, names, total, inventory }, index) => {
    const quantity = parseQuantity(total);
    const missing = missingCounts[index];
    const hasPlacedCount =
      tracksPlacement && missing !== undefined && isQuantity(quantity) && quantity.stacks === 0;
    return {
      text,
      readings: names.filter((name) => name !== '').map((name) => ({ name, quantity })),
      placed: hasPlacedCount ? Math.max(Math.floor(quantity.items) - missing, 0) : 0,
      inventory: parseItemCount(inventory) ?? 0,
    };
  });
}
