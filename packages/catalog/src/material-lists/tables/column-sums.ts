import { STACKS_PER_SHULKER_BOX } from '@village-planner/domain';
import { DEFAULT_STACK_SIZE } from '../../items/index.ts';
import {
  isDifferenceColumn,
  isRestatingColumn,
  listQuantities,
  sumCounts,
  type AmountColumn,
  type RowFacts,
} from './amount-columns.ts';

type Columns = readonly AmountColumn[];

const UNIT_ORDER = ['items', 'stack', 'sb', 'dc'];

function getUnitRank({ unit = 'items' }: AmountColumn): number {
  return UNIT_ORDER.indexOf(unit);
}

/** A column headed only by a unit may hold one part of a sum. */
function isPart({ role }: AmountColumn): boolean {
  return role === 'part' || role === 'items' || role === 'remainder';
}

/** Whether `parts`, smallest unit first, count as a sum does: whole numbers that carry over. */
function isCarriedOver(parts: Columns): boolean {
  return parts.every((column, index) =>
    listQuantities(column).every(
      ({ shulkerBoxes, stacks, items }) =>
        (index === 0 || Number.isInteger(shulkerBoxes + stacks)) &&
        (index === parts.length - 1 ||
          (stacks < STACKS_PER_SHULKER_BOX && items < DEFAULT_STACK_SIZE)),
    ),
  );
}

/** Whether each row fills at most one of `columns`. */
function areAlternatives(columns: Columns): boolean {
  return sumCounts(columns).every((sum, index) =>
    columns.some(({ counts }) => counts[index] === sum),
  );
}

function listPartSums(columns: Columns, facts: RowFacts): Columns[] {
  const parts = [...columns].sort((left, right) => getUnitRank(left) - getUnitRank(right));
  const partialSums = parts.slice(1).map((_, index) => parts.slice(0, index + 1));
  const restatedSum = partialSums.find(
    (summands) =>
      summands.some(({ role }) => role !== 'remainder') &&
      parts
        .slice(summands.length)
        .every((part) => isRestatingColumn(part, sumCounts(summands), facts)),
  );
  if (!isCarriedOver(parts)) {
    return restatedSum ? [restatedSum] : [columns, ...columns.map((column) => [column])];
  }
  const endsWithRemainder = columns.at(-1)?.role === 'remainder';
  return restatedSum && !endsWithRemainder ? [columns, restatedSum] : [columns];
}

/** Whether `column` only says again what `base` says. */
function isRedundant(column: AmountColumn, base: AmountColumn, facts: RowFacts): boolean {
  if (column === base || isPart(base) || !isRestatingColumn(column, base.counts, facts))
    return false;
  // Of two columns that restate each other, the more exact one stays, and else the first.
  if (isRestatingColumn(base, column.counts, facts) && !isPart(column)) {
    return (getUnitRank(column) - getUnitRank(base) || column.index - base.index) > 0;
  }
  // The 1 of "Stone,1,200" is no count of boxes.
  return column.role !== 'unknown' || column.index > base.index || new Set(column.counts).size > 2;
}

/** The sets of `allColumns` whose sum may be the amount that they describe. Several are a question. */
export function listColumnSums(allColumns: Columns, facts: RowFacts): Columns[] {
  if (allColumns.length <= 1) return [allColumns];
  const columns = allColumns.filter(
    (column) =>
      column.counts.some(Boolean) && !allColumns.some((base) => isRedundant(column, base, facts)),
  );
  if (columns.length <= 1) return [columns.length === 0 ? allColumns.slice(0, 1) : columns];

  const hasDistinctUnits = new Set(columns.map(getUnitRank)).size === columns.length;
  if (hasDistinctUnits && areAlternatives(columns)) return [columns];
  if (hasDistinctUnits && columns.every(isPart)) return listPartSums(columns, facts);

  const sumColumn = columns.find((column) =>
    isDifferenceColumn(column, sumCounts(columns), column.counts),
  );
  return sumColumn ? [[sumColumn]] : [...columns.map((column) => [column]), columns];
}
