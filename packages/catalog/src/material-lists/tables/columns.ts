import { readUnit, tokenize } from '@village-planner/domain/quantities';
import { isRecognized, isWrittenId } from '../names/match-name.ts';
import { IMPORT_LIMITS } from '../rows/limits.ts';
import { BLANK_PATTERN, readAmountCell } from '../typed/amount-cell.ts';
import { readPhrase, type ReadContext } from '../typed/create-row.ts';
import { AMOUNT_ROLES, classifyHeading, NAME_ROLES, type Heading } from './headings.ts';

export interface Column extends Heading {
  readonly index: number;
  readonly heading: string;
  /** One for each row of the table. */
  readonly cells: readonly string[];
  readonly content: 'blank' | 'irrelevant' | 'amounts' | 'units' | 'ticks' | 'text';
}

/** The columns of one list. A sheet may hold several side by side. */
export interface ColumnGroup {
  readonly columns: readonly Column[];
  readonly nameColumn: Column;
  readonly idColumn: Column | undefined;
}

export const TICKED_PATTERN =
  /^(true|yes|y|x|ok|done|completed?|verdadero|s[ií]|hecho|listo|[✓✔✅☑]\ufe0f?)$/i;
export const UNTICKED_PATTERN =
  /^(false|no|n|none|n\/a|to ?do|not started|in progress|pending|falso|nada|pendiente|en curso|[☐⬜❌✗])$/i;
/** A percentage, a date, a link or a colour. */
const IRRELEVANT_CELL_PATTERN =
  /^\(?[\d.,]{1,9} ?%\)?$|^\d{1,4}([-/.])\d\d?\1\d{1,4}\b|^https?:|^#[\da-f]{6}$/i;
/** A column is judged by this many of its first cells. */
const SAMPLE_SIZE = 40;

export function isAmountCell(cell: string): boolean {
  const { quantity } = readAmountCell(cell).amount;
  return quantity !== 'empty' && quantity !== 'notNumeric' && !/^an?$/i.test(cell);
}

function isUnitCell(cell: string): boolean {
  const tokens = tokenize(cell.slice(0, IMPORT_LIMITS.rowLength));
  return cell.length > 1 && readUnit(tokens, 0)?.end === tokens.length;
}

function sampleCells(cells: readonly string[]): string[] {
  return cells.filter((cell) => !BLANK_PATTERN.test(cell)).slice(0, SAMPLE_SIZE);
}

function classifyContent(
  { role }: Heading,
  heading: string,
  cells: readonly string[],
): Column['content'] {
  const sample = sampleCells(cells);
  const isMostly = (matches: (cell: string) => boolean) =>
    sample.filter(matches).length * 2 >= sample.length;
  const isTick = (cell: string) => TICKED_PATTERN.test(cell) || UNTICKED_PATTERN.test(cell);

  if (sample.length === 0) return role === 'total' ? 'amounts' : 'blank';
  if (role === 'irrelevant' || sample.every((cell) => IRRELEVANT_CELL_PATTERN.test(cell))) {
    return 'irrelevant';
  }
  if (sample.every(isTick) && (role === 'held' || role === 'placed' || !/\p{L}/u.test(heading))) {
    return 'ticks';
  }
  if (AMOUNT_ROLES.includes(role)) {
    // A "Status" or a "Box" column may hold words.
    return role === 'total' || role === 'amount' || sample.some(isAmountCell) ? 'amounts' : 'text';
  }
  if (role === 'note' || role === 'name') return 'text';
  if (isMostly(isAmountCell)) return role === 'id' ? 'irrelevant' : 'amounts';
  const namesUnits =
    sample.every(isUnitCell) && !sample.every((cell) => /shulker.box|de shulker/i.test(cell));
  return role === 'unit' || namesUnits ? 'units' : 'text';
}

function isRowNumberColumn({ role, cells }: Column, isFirst: boolean): boolean {
  const numbers = cells.filter((cell) => cell !== '').map(Number);
  const isConsecutive =
    numbers.length > 1 && numbers.every((number, index) => number - index === numbers[0]);
  return role === 'ordinal' || (role === 'unknown' && isFirst && isConsecutive);
}

function createColumns(
  headings: readonly string[],
  rows: readonly (readonly string[])[],
): Column[] {
  const columns = headings.map((heading, index): Column => {
    const cells = rows.map((row) => row[index] ?? '');
    const meaning = classifyHeading(heading);
    return { ...meaning, index, heading, cells, content: classifyContent(meaning, heading, cells) };
  });
  if (columns.filter(({ content }) => content === 'amounts').length < 2) return columns;
  const firstColumn = columns.find(({ content }) => content !== 'blank');
  return columns.map((column) =>
    column.content === 'amounts' && isRowNumberColumn(column, column === firstColumn)
      ? { ...column, role: 'ordinal' }
      : column,
  );
}

function getItemShare({ cells }: Column, context: ReadContext): number {
  const sample = sampleCells(cells);
  return (
    sample.filter((cell) => isRecognized(readPhrase(cell, context).match)).length / sample.length
  );
}

function isIdColumn({ role, cells }: Column): boolean {
  return role === 'id' || sampleCells(cells).every(isWrittenId);
}

function hasAmounts(columns: readonly Column[]): boolean {
  return columns.some(({ content }) => content === 'amounts');
}

/** Divides `columns` between each two name columns that both have amounts of their own. */
function splitSideBySide(
  columns: readonly Column[],
  nameColumns: readonly Column[],
): (readonly Column[])[] {
  const areAmountsLast = hasAmounts(columns.slice(nameColumns.at(-1)?.index));
  const groups: (readonly Column[])[] = [];
  let start = 0;
  for (const [position, { index }] of nameColumns.entries()) {
    const previousIndex = nameColumns[position - 1]?.index ?? index;
    const between = columns.slice(previousIndex + 1, index);
    const end =
      between.findLast(({ content, heading }) => content === 'blank' && heading === '')?.index ??
      (areAmountsLast ? index : previousIndex + 1);
    if (
      hasAmounts(between) &&
      hasAmounts(columns.slice(start, end)) &&
      hasAmounts(columns.slice(end))
    ) {
      groups.push(columns.slice(start, end));
      start = end;
    }
  }
  return [...groups, columns.slice(start)];
}

/** Finds the columns of each list in a table. `headings` has an entry for every column. */
export function findColumnGroups(
  headings: readonly string[],
  rows: readonly (readonly string[])[],
  context: ReadContext,
): ColumnGroup[] {
  const allColumns = createColumns(headings, rows);
  const textColumns = allColumns.filter(
    ({ content, role }) => content === 'text' && role !== 'note',
  );
  // A name heading counts as much as an item in half of the cells.
  const scores = new Map(
    textColumns.map((column) => [
      column,
      (textColumns.length > 1 ? getItemShare(column, context) : 1) +
        (NAME_ROLES.includes(column.role) ? 0.5 : 0),
    ]),
  );
  const getScore = (column: Column) => scores.get(column) ?? 0;
  const nameColumns = textColumns.filter(
    (column) =>
      column.role !== 'id' &&
      (column.heading === textColumns[0]?.heading
        ? getScore(column) >= 0.5
        : column.role !== 'unknown' && getScore(column) >= 1),
  );

  return splitSideBySide(allColumns, nameColumns).flatMap((columns) => {
    const candidates = columns
      .filter((column) => scores.has(column))
      .sort((left, right) => getScore(right) - getScore(left));
    const idColumn = candidates.find(isIdColumn);
    const nameColumn =
      candidates.find((column) => column !== idColumn && (!idColumn || getScore(column) > 0)) ??
      idColumn;
    return nameColumn
      ? { columns, nameColumn, idColumn: idColumn === nameColumn ? undefined : idColumn }
      : [];
  });
}
