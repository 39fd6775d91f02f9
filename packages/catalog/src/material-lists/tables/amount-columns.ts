import { STACKS_PER_SHULKER_BOX } from '@village-planner/domain';
import {
  countItems,
  type Quantity,
  type SeparatorMeaning,
} from '@village-planner/domain/quantities';
import { DEFAULT_STACK_SIZE } from '../../items/index.ts';
import { isQuantity, isRestatement, ROUNDING_TOLERANCE } from '../rows/quantities.ts';
import { readAmountCell, type AmountCell } from '../typed/amount-cell.ts';
import type { Column } from './columns.ts';
import type { Heading } from './headings.ts';

/** What reading an amount needs to know about each row of a table. */
export interface RowFacts {
  readonly stackSizes: readonly number[];
  /** From a Unit column. */
  readonly units: readonly Heading['unit'][];
  readonly separatorMeaning: SeparatorMeaning | undefined;
}

export interface AmountColumn extends Column {
  readonly amountCells: readonly AmountCell[];
  /** Undefined for a cell that holds no quantity. */
  readonly counts: readonly (number | undefined)[];
}

type Counts = AmountColumn['counts'];

/** A number whose point or comma cannot separate thousands. */
const DECIMAL_PATTERN = /^(?:\d+([.,])(?:\d\d?|\d{4,})|0([.,])\d+)(?![\d.,])/;

/** How sheets derive a further column from a count. */
const RESTATING_FORMULAS: ((count: number, stackSize: number) => number)[] = [
  (count, stackSize) => count % stackSize,
  (count, stackSize) => Math.floor(count / stackSize) % STACKS_PER_SHULKER_BOX,
  ...[1, STACKS_PER_SHULKER_BOX, 2 * STACKS_PER_SHULKER_BOX].flatMap((stackCount) =>
    [Math.ceil, Math.floor, Math.round, Number].map(
      (round) => (count: number, stackSize: number) => round(count / stackSize / stackCount),
    ),
  ),
];

export function readAmountColumn(column: Column, facts: RowFacts): AmountColumn {
  const decimalCell = column.cells.find((cell) => DECIMAL_PATTERN.test(cell));
  const decimalSeparator = decimalCell && /[.,]/.exec(decimalCell)?.[0];
  const getSeparatorMeaning = (cell: string) => {
    if (!decimalSeparator) return facts.separatorMeaning;
    return cell.includes(decimalSeparator) ? 'decimals' : 'thousands';
  };
  const amountCells = column.cells.map((cell, index) => {
    const unit = column.unit ?? facts.units[index];
    return readAmountCell(cell, unit === 'items' ? undefined : unit, getSeparatorMeaning(cell));
  });
  const counts = amountCells.map(({ amount: { quantity } }, index) =>
    isQuantity(quantity) ? countItems(quantity, facts.stackSizes[index] ?? 0) : undefined,
  );
  return { ...column, amountCells, counts };
}

export function sumCounts(columns: readonly AmountColumn[]): Counts {
  return (columns[0]?.counts ?? []).map((_, index) =>
    columns.reduce<number | undefined>(
      (sum, { counts }) => (counts[index] === undefined ? sum : (sum ?? 0) + counts[index]),
      undefined,
    ),
  );
}

export function listQuantities({ amountCells }: AmountColumn): Quantity[] {
  return amountCells.map(({ amount }) => amount.quantity).filter(isQuantity);
}

/** Whether one formula gives every cell of `column` from `baseCounts`. */
export function isRestatingColumn(
  column: AmountColumn,
  baseCounts: Counts,
  facts: RowFacts,
): boolean {
  const holdsInEveryRow = (
    holds: (quantity: Quantity, count: number, stackSize: number) => boolean,
  ) =>
    column.amountCells.every(({ amount: { quantity } }, index) => {
      const count = baseCounts[index] ?? 0;
      const stackSizes = [facts.stackSizes[index] ?? DEFAULT_STACK_SIZE, DEFAULT_STACK_SIZE];
      return !isQuantity(quantity) || stackSizes.some((size) => holds(quantity, count, size));
    });
  return (
    holdsInEveryRow(isRestatement) ||
    RESTATING_FORMULAS.some((formula) =>
      holdsInEveryRow(({ shulkerBoxes, stacks, items }, count, stackSize) => {
        const writtenNumber = shulkerBoxes / (column.unit === 'dc' ? 2 : 1) + stacks + items;
        return Math.abs(writtenNumber - formula(count, stackSize)) < ROUNDING_TOLERANCE;
      }),
    )
  );
}

/** Whether `column` is `totals` less `subtrahends` in every row. */
export function isDifferenceColumn(
  column: AmountColumn,
  totals: Counts,
  subtrahends: Counts,
): boolean {
  return column.counts.every(
    (count, index) =>
      count === undefined ||
      totals[index] === undefined ||
      count === Math.max(totals[index] - (subtrahends[index] ?? 0), 0),
  );
}
