import type { FileAnswers, FileQuestion } from '../rows/types.ts';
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

/** The columns that add up to each figure of a row. */
export interface ColumnAssignment {
  readonly total: Columns;
  readonly held: Columns;
  readonly placed: Columns;
  /** Not yet placed, whatever is held. */
  readonly missing: Columns;
  /** The assignment holds once each of these has an answer. */
  readonly questions: readonly FileQuestion[];
}

/** In a player's own sheet, Missing is Total less Available. In Litematica's, it is unplaced. */
function isMissingDerived(missing: AmountColumn, total: Columns, held: Columns): boolean {
  const [heldColumn] = held;
  if (!heldColumn || !isDifferenceColumn(missing, sumCounts(total), sumCounts(held))) return false;
  const hasLitematicaLayout = heldColumn.role === 'available' && missing.index < heldColumn.index;
  return !hasLitematicaLayout || heldColumn.counts.filter(Boolean).length > 2;
}

/** Decides what each column of numbers means, and asks where the table does not tell. */
export function assignColumns(
  group: ColumnGroup,
  facts: RowFacts,
  answers: FileAnswers,
): ColumnAssignment {
  const { questions, askColumns, askAboutColumn } = createQuestionnaire(group, answers);
  const columns = group.columns
    .filter(({ content }) => content === 'amounts')
    .map((column) => readAmountColumn(column, facts));
  const listByRole = (...roles: ColumnRole[]) => columns.filter(({ role }) => roles.includes(role));
  const progressColumns = listByRole(...PROGRESS_ROLES);
  const restatesProgress = (column: AmountColumn) =>
    progressColumns.some(
      (base) => base.index < column.index && isRestatingColumn(column, base.counts, facts),
    );

  function chooseSum(kind: 'amountColumns' | 'progressColumns', candidates: Columns) {
    const sums = listColumnSums(candidates, facts);
    return sums.length > 1 ? askColumns(kind, sums) : sums[0];
  }

  const chooseProgress = (...roles: ColumnRole[]) => [
    ...(chooseSum('progressColumns', listByRole(...roles)) ?? []),
  ];
  const held = chooseProgress('held', 'available');
  const placed = chooseProgress('placed');
  const headedMissing = chooseProgress('missing');

  function chooseTotal(): Columns | undefined {
    const named = listByRole('total').length > 0 ? listByRole('total') : listByRole('amount');
    const parts = listByRole('part', 'items', 'remainder');
    if (named.length > 0) {
      return chooseSum('amountColumns', [
        ...named,
        ...parts.filter((part) => !restatesProgress(part)),
      ]);
    }
    const progressSum = [...headedMissing, ...held, ...placed];
    const unnamed = listByRole('part', 'items', 'remainder', 'unknown', 'unit');
    if (headedMissing.length > 0 && unnamed.every(restatesProgress)) {
      // Litematica's Missing includes what is Available, and a player's may not.
      return listByRole('available').length > 0
        ? askColumns('amountColumns', [progressSum, headedMissing])
        : progressSum;
    }
    if (unnamed.length > 0) return chooseSum('amountColumns', unnamed);
    return progressSum.length > 0
      ? askColumns('amountColumns', [progressSum])
      : listByRole('ordinal').slice(-1);
  }

  /** The brackets of "Amount (wagons)" may hold a unit. */
  function confirmUnit(column: AmountColumn): AmountColumn {
    if (column.role !== 'unknown' || column.unit || !/\(\p{L}{2}/u.test(column.heading))
      return column;
    return readAmountColumn(
      { ...column, unit: askAboutColumn('unit', column, ['items', 'stack', 'sb']) },
      facts,
    );
  }

  const totalColumns = chooseTotal();
  const total = totalColumns?.map(confirmUnit);
  if (!total) return { total: [], held, placed, missing: [], questions };
  if (headedMissing.length === 0 && total.some((column) => progressColumns.includes(column))) {
    return { total, held: [], placed: [], missing: [], questions };
  }

  const missing: AmountColumn[] = [];
  const unassigned = listByRole('unknown', 'amount').filter(
    (column) =>
      !totalColumns?.includes(column) &&
      (column.role === 'unknown' || listByRole('total').length > 0),
  );
  for (const column of headedMissing.filter((candidate) => !total.includes(candidate))) {
    if (
      isMissingDerived(column, total, [...held, ...placed]) ||
      isMissingDerived(column, total, placed)
    )
      continue;
    const contradictsProgress = listByRole('held', 'placed').length > 0;
    (contradictsProgress ? unassigned : missing).push(column);
  }

  // "House, Barn, Total": the other columns are the total's breakdown.
  const isBreakdown = total.every(
    (column) =>
      column.role !== 'unknown' &&
      isDifferenceColumn(
        column,
        sumCounts(unassigned).map((sum) => sum ?? 0),
        [],
      ),
  );
  for (const column of isBreakdown ? [] : unassigned) {
    const isDerived =
      !column.counts.some(Boolean) ||
      restatesProgress(column) ||
      isRestatingColumn(column, sumCounts(total), facts) ||
      [held, missing].some((known) =>
        isDifferenceColumn(column, sumCounts(total), sumCounts(known)),
      );
    const meaning = isDerived
      ? 'ignored'
      : askAboutColumn('meaning', column, ['held', 'missing', 'ignored']);
    if (meaning === undefined) break;
    if (meaning !== 'ignored') (meaning === 'held' ? held : missing).push(column);
  }

  /** Beside a total in stacks, a bare "Have" may count stacks or items. */
  function applyTotalUnit(column: AmountColumn): AmountColumn {
    const totalUnit = total?.length === 1 ? total[0]?.unit : undefined;
    const isBare =
      column.unit === undefined &&
      column.counts.some(Boolean) &&
      listQuantities(column).every(({ shulkerBoxes, stacks }) => shulkerBoxes + stacks === 0);
    if (totalUnit === undefined || totalUnit === 'items' || !isBare) return column;
    const unit = askAboutColumn('unit', column, [totalUnit, 'items']);
    return readAmountColumn({ ...column, unit }, facts);
  }

  return {
    total,
    held: held.map(applyTotalUnit),
    placed: placed.map(applyTotalUnit),
    // An area analysis has 0 missing in every row, which does not mean that it is built.
    missing: missing.filter(({ counts }) => counts.some(Boolean)).map(applyTotalUnit),
    questions,
  };
}
