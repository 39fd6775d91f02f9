import { LIMITS, STACKS_PER_SHULKER_BOX } from '@village-planner/domain';
import { countItems, type Quantity } from '@village-planner/domain/quantities';
import { DEFAULT_STACK_SIZE } from '../../items/index.ts';
import type { ParsedRow, QuantityError } from './types.ts';

/** The most by which rounding to one decimal changes a number, with room for floating point. */
export const ROUNDING_TOLERANCE = 0.0501;

export function isQuantity(quantity: Quantity | QuantityError): quantity is Quantity {
  return typeof quantity !== 'string';
}

/** "4.69 stacks" is 300: two decimals tell any two counts apart. */
function isRoundedStackCount({ shulkerBoxes, stacks, items }: Quantity, stackSize: number) {
  const exactStacks = Math.round(stacks * stackSize) / stackSize;
  const decimalCount = String(stacks).split('.')[1]?.length ?? 0;
  return (
    shulkerBoxes + items === 0 &&
    decimalCount >= 2 &&
    Number(exactStacks.toFixed(decimalCount)) === stacks
  );
}

/** The number of items, or why it cannot be a line's target. */
export function countTarget(
  { quantity, isAmbiguous }: Pick<ParsedRow, 'quantity' | 'isAmbiguous'>,
  stackSize: number,
): number | QuantityError {
  if (!isQuantity(quantity)) return quantity;
  if (isAmbiguous) return 'ambiguous';
  const count = countItems(quantity, stackSize);
  if (count > LIMITS.amount) return 'tooLarge';
  if (!Number.isInteger(count) && !isRoundedStackCount(quantity, stackSize)) return 'fractional';
  return count === 0 ? 'zero' : Math.round(count);
}

/** Whether `quantity` is `count` again: exactly, or rounded to its smallest unit. */
export function isRestatement(quantity: Quantity, count: number, stackSize: number): boolean {
  // Most sheets divide by 64 whatever the item.
  return [stackSize, DEFAULT_STACK_SIZE].some((size) => {
    const difference = Math.abs(countItems(quantity, size) - count);
    const unitCount = quantity.stacks || quantity.shulkerBoxes;
    if (quantity.items !== 0 || unitCount === 0) return difference === 0;
    const unitSize = quantity.stacks === 0 ? size * STACKS_PER_SHULKER_BOX : size;
    return difference / unitSize < (Number.isInteger(unitCount) ? 1 : ROUNDING_TOLERANCE);
  });
}

/** Text that `parseAmount` reads back. Empty for an error. */
export function formatQuantity(quantity: Quantity | QuantityError): string {
  if (!isQuantity(quantity)) return '';
  const { shulkerBoxes, stacks, items } = quantity;
  const terms = [
    shulkerBoxes > 0 && `${shulkerBoxes} sb`,
    stacks > 0 && `${stacks} ${stacks === 1 ? 'stack' : 'stacks'}`,
    items > 0 && String(items),
  ];
  return terms.filter(Boolean).join(' + ') || '0';
}
