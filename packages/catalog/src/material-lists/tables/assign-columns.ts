import type { FileQuestion } from '../rows/types.ts';
import type { ReadContext } from '../typed/create-row.ts';
import {
  isDifferenceColumn,
  isRestatingColumn,
  listQuantities,
  readAmountColumn,
  sumCounts,
  type AmountColumn,
  type RowFacts,
} from './amount-columns.ts';
import { listColumnSums } from './column-sums.ts';
import type { ColumnGroup } from './columns.ts';
import { PROGRESS_ROLES, type ColumnRole } from './headings.ts';
import { createQuestionnaire } from './questionnaire.ts';

type Columns = readonly AmountColumn[];

/** The columns that add up to each kind of progress. */
interface ProgressColumns {
  readonly held: Columns;
  readonly placed: Columns;
  /** Not yet placed, whatever is held. */
  readonly missing: Columns;
}

export interface ColumnAssignment extends ProgressColumns {
  readonly total: Columns;
  /** The assignment holds once each of these has an answer. */
  readonly questions: readonly FileQuestion[];
}

interface Table extends ReturnType<typeof createQuestionnaire> {
  readonly columns: Columns;
  readonly facts: RowFacts;
}

const PART_ROLES: readonly ColumnRole[] = ['part', 'items', 'remainder'];
const NO_PROGRESS: ProgressColumns = { held: [], placed: [], missing: [] };

function listByRole({ columns }: Table, ...roles: ColumnRole[]): Columns {
  return columns.filter(({ role }) => roles.includes(role));
}

function restatesProgress(table: Table, column: AmountColumn): boolean {
  return listByRole(table, ...PROGRESS_ROLES).some(
    (base) => base.index < column.index && isRestatingColumn(column, base.counts, table.facts),
  );
}

function chooseSum(table: Table, kind: 'amountColumns' | 'progressColumns', candidates: Columns) {
  const sums = listColumnSums(candidates, table.facts);
  return sums.length > 1 ? table.askColumns(kind, sums) : sums[0];
}

/** Undefined while its question has no answer. */
function chooseTotal(
  table: Table,
  { held, placed, missing }: ProgressColumns,
): Columns | undefined {
  const totals = listByRole(table, 'total');
  const named = totals.length > 0 ? totals : listByRole(table, 'amount');
  if (named.length > 0) {
    const parts = listByRole(table, ...PART_ROLES).filter((part) => !restatesProgress(table, part));
    return chooseSum(table, 'amountColumns', [...named, ...parts]);
  }
  const progressSum = [...missing, ...held, ...placed];
  const unnamed = listByRole(table, ...PART_ROLES, 'unknown', 'unit');
  if (missing.length > 0 && unnamed.every((column) => restatesProgress(table, column))) {
    // Litematica's Missing includes what is Available, and a player's may not.
    const hasAvailable = listByRole(table, 'available').length > 0;
    return hasAvailable ? table.askColumns('amountColumns', [progressSum, missing]) : progressSum;
  }
  if (unnamed.length > 0) return chooseSum(table, 'amountColumns', unnamed);
  if (progressSum.length > 0) return table.askColumns('amountColumns', [progressSum]);
  return listByRole(table, 'ordinal').slice(-1);
}

/** In a player's own sheet, Missing is Total less Available. In Litematica's, it is unplaced. */
function isMissingDerived(missing: AmountColumn, total: Columns, held: Columns): boolean {
  const [heldColumn] = held;
  if (!heldColumn || !isDifferenceColumn(missing, sumCounts(total), sumCounts(held))) return false;
  const hasLitematicaLayout = heldColumn.role === 'available' && missing.index < heldColumn.index;
  return !hasLitematicaLayout || heldColumn.counts.filter(Boolean).length > 2;
}

/** Accounts for every column of numbers outside `total`: it is derived, is progress, or is asked about. */
function assignOtherColumns(
  table: Table,
  total: Columns,
  headed: ProgressColumns,
): ProgressColumns {
  const { placed } = headed;
  const independentMissing = headed.missing.filter(
    (column) =>
      !total.includes(column) &&
      ![[...headed.held, ...placed], placed].some((progress) =>
        isMissingDerived(column, total, progress),
      ),
  );
  const isMissingContradicted = listByRole(table, 'held', 'placed').length > 0;
  const held = [...headed.held];
  const missing = isMissingContradicted ? [] : independentMissing;
  const unassigned = [
    ...listByRole(table, 'unknown'),
    // Beside a Total, "Needed" or "Qty" is something else.
    ...(listByRole(table, 'total').length > 0 ? listByRole(table, 'amount') : []),
    ...(isMissingContradicted ? independentMissing : []),
  ].filter((column) => !total.includes(column));

  // In "House, Barn, Total", the other columns are the total's breakdown.
  const unassignedSums = sumCounts(unassigned).map((sum) => sum ?? 0);
  const isBreakdown = total.every(
    (column) => column.role !== 'unknown' && isDifferenceColumn(column, unassignedSums, []),
  );
  for (const column of isBreakdown ? [] : unassigned) {
    const isDerived =
      !column.counts.some(Boolean) ||
      restatesProgress(table, column) ||
      isRestatingColumn(column, sumCounts(total), table.facts) ||
      [held, missing].some((known) =>
        isDifferenceColumn(column, sumCounts(total), sumCounts(known)),
      );
    const meaning = isDerived
      ? 'ignored'
      : table.askAboutColumn('meaning', column, ['held', 'missing', 'ignored']);
    // The answer may explain the next column too.
    if (meaning === undefined) break;
    if (meaning !== 'ignored') (meaning === 'held' ? held : missing).push(column);
  }
  return { held, placed, missing };
}

/** The brackets of "Amount (wagons)" may hold a unit. */
function confirmTotalUnit(table: Table, column: AmountColumn): AmountColumn {
  if (column.role !== 'unknown' || column.unit || !/\(\p{L}{2}/u.test(column.heading))
    return column;
  const unit = table.askAboutColumn('unit', column, ['items', 'stack', 'sb']);
  return readAmountColumn({ ...column, unit }, table.facts);
}

/** Beside a total in stacks, a bare "Have" may count stacks or items. */
function confirmProgressUnit(table: Table, column: AmountColumn, total: Columns): AmountColumn {
  const totalUnit = total.length === 1 ? total[0]?.unit : undefined;
  if (totalUnit === undefined || totalUnit === 'items' || column.unit !== undefined) return column;
  const hasOwnUnits = listQuantities(column).some(
    ({ shulkerBoxes, stacks }) => shulkerBoxes + stacks > 0,
  );
  if (hasOwnUnits || !column.counts.some(Boolean)) return column;
  const unit = table.askAboutColumn('unit', column, [totalUnit, 'items']);
  return readAmountColumn({ ...column, unit }, table.facts);
}

/** Decides what each column of numbers means, and asks where the table does not tell. */
export function assignColumns(
  group: ColumnGroup,
  facts: RowFacts,
  { answers, isPlacement }: ReadContext,
): ColumnAssignment {
  const columns = group.columns
    .filter(({ content }) => content === 'amounts')
    .map((column) => readAmountColumn(column, facts));
  const table: Table = { ...createQuestionnaire(group, answers), columns, facts };
  const { questions } = table;
  const chooseProgress = (...roles: ColumnRole[]) =>
    chooseSum(table, 'progressColumns', listByRole(table, ...roles)) ?? [];
  const headed = {
    held: chooseProgress('held', 'available'),
    placed: chooseProgress('placed'),
    missing: chooseProgress('missing'),
  };

  const total = chooseTotal(table, headed) ?? [];
  // A lone Have column that the player confirmed as the amount is no progress as well.
  const isProgressTheTotal =
    headed.missing.length === 0 && total.some(({ role }) => PROGRESS_ROLES.includes(role));
  if (total.length === 0 || isProgressTheTotal) return { total, ...NO_PROGRESS, questions };

  const { held, placed, missing } = assignOtherColumns(table, total, headed);
  const confirmUnit = (column: AmountColumn) => confirmProgressUnit(table, column, total);
  return {
    total: total.map((column) => confirmTotalUnit(table, column)),
    held: held.map(confirmUnit),
    placed: placed.map(confirmUnit),
    // An area analysis has 0 missing in every row, which does not mean that it is built.
    missing: missing.filter(({ counts }) => isPlacement || counts.some(Boolean)).map(confirmUnit),
    questions,
  };
}
