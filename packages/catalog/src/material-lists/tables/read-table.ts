import {
  addQuantity,
  tokenize,
  ZERO_QUANTITY,
  type Quantity,
} from '@village-planner/domain/quantities';
import { BLOCK_WORDS, combineNameAndId, isRecognized } from '../names/match-name.ts';
import { IMPORT_LIMITS } from '../rows/limits.ts';
import { isQuantity } from '../rows/quantities.ts';
import { isAnswered } from '../rows/questions.ts';
import type { FileQuestion, ParsedRow } from '../rows/types.ts';
import { NO_AMOUNT, type Amount } from '../typed/amounts.ts';
import {
  applyBlockUnit,
  applyNote,
  applyRemark,
  createRow,
  markDone,
  readPhrase,
  type Phrase,
  type ReadContext,
} from '../typed/create-row.ts';
import { removeMarkers } from '../typed/line-markers.ts';
import { readEntry } from '../typed/read-entry.ts';
import type { AmountColumn } from './amount-columns.ts';
import { assignColumns, type ColumnAssignment } from './assign-columns.ts';
import { formatCells } from './cells.ts';
import {
  findColumnGroups,
  TICKED_PATTERN,
  UNTICKED_PATTERN,
  type Column,
  type ColumnGroup,
} from './columns.ts';
import { findUnit } from './headings.ts';

interface Table {
  /** In the order of the cell rows: one for each list that the row has a part in. */
  readonly rowsByLine: readonly (readonly ParsedRow[])[];
  readonly questions: readonly FileQuestion[];
}

// A spreadsheet, and the CSV writer, put this before text that would start a formula.
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;
const SINGLE_ITEM_UNIT_PATTERN = /^(x|ea|each|u|-)?$/i;

function readNameCells(
  { nameColumn, idColumn }: ColumnGroup,
  index: number,
  context: ReadContext,
): Phrase {
  const id = idColumn?.cells[index] ?? '';
  const cell = (nameColumn.cells[index] || id).replace(FORMULA_ESCAPE_PATTERN, '');
  const writtenPhrase = readPhrase(cell, context);
  const phrase = isRecognized(writtenPhrase.match)
    ? writtenPhrase
    : readPhrase(removeMarkers(cell).content, context);
  if (id === '') return phrase;
  const match = combineNameAndId(phrase.name, phrase.match, context.matchName(id), context);
  // Where the id alone decides, the whole cell is the item's name.
  return match.itemId === phrase.match.itemId
    ? { ...phrase, match }
    : { name: cell, match, remarks: [] };
}

/** The sum of a row's cells. A blank one adds nothing, and a ticked one adds `tickedQuantity`. */
function sumCells(
  columns: readonly AmountColumn[],
  index: number,
  tickedQuantity?: Quantity,
): Amount {
  let sum = NO_AMOUNT;
  for (const { amountCells, cells } of columns) {
    let amount = amountCells[index]?.amount ?? NO_AMOUNT;
    if (tickedQuantity && amount.quantity === 'notNumeric') {
      if (TICKED_PATTERN.test(cells[index] ?? '')) amount = { quantity: tickedQuantity };
      if (UNTICKED_PATTERN.test(cells[index] ?? '')) amount = NO_AMOUNT;
    }
    if (amount.quantity === 'empty') continue;
    if (!isQuantity(amount.quantity)) return amount;
    sum = isQuantity(sum.quantity)
      ? {
          quantity: addQuantity(sum.quantity, amount.quantity),
          isAmbiguous: [sum, amount].some((term) => term.isAmbiguous || term.held),
        }
      : amount;
  }
  return sum;
}

function applyProgress(row: ParsedRow, assignment: ColumnAssignment, index: number): ParsedRow {
  const total = row.quantity;
  if (!isQuantity(total)) return row;
  const held = sumCells(assignment.held, index, total);
  const placed = sumCells(assignment.placed, index, total);
  const writtenMissing = sumCells(assignment.missing, index, ZERO_QUANTITY);
  // A sheet shows a surplus as a negative Missing.
  const missing =
    writtenMissing.quantity === 'negative' ? { quantity: ZERO_QUANTITY } : writtenMissing;

  const figures = [held, placed, missing];
  if (figures.some(({ quantity }) => quantity === 'ambiguousSeparator')) {
    return { ...row, quantity: 'ambiguousSeparator' };
  }
  // A Progress cell may read "10/64".
  const getQuantity = (amount: Amount, fallback: Quantity) =>
    amount.held ?? (isQuantity(amount.quantity) ? amount.quantity : fallback);
  return {
    ...row,
    inventory: getQuantity(held, row.inventory),
    placed: getQuantity(placed, addQuantity(total, getQuantity(missing, total), -1)),
    isAmbiguous:
      row.isAmbiguous ||
      figures.some(
        ({ quantity, isAmbiguous }) =>
          isAmbiguous || !(isQuantity(quantity) || quantity === 'empty'),
      ),
  };
}

/** Applies a cell that holds neither the name nor a number. */
function applyOtherCell(
  row: ParsedRow,
  column: Column,
  cell: string,
  context: ReadContext,
): ParsedRow {
  if (column.content === 'ticks' || column.role === 'held') {
    if (UNTICKED_PATTERN.test(cell)) return row;
    if (TICKED_PATTERN.test(cell)) return markDone(row);
  }
  if (column.content === 'units') {
    const isKnownUnit =
      SINGLE_ITEM_UNIT_PATTERN.test(cell) || findUnit(tokenize(cell)) !== undefined;
    return isKnownUnit ? row : { ...row, isAmbiguous: true };
  }
  // A heading explains its cells, except for the end of an unquoted "1,200".
  const isExplained = column.heading !== '' && !/^\d{3}$/.test(cell);
  return isExplained ? applyNote(row, cell, context) : applyRemark(row, cell, context);
}

function readColumnGroup(group: ColumnGroup, context: ReadContext) {
  const { columns, nameColumn, idColumn } = group;
  const phrases = nameColumn.cells.map((_, index) => readNameCells(group, index, context));
  const unitCells = columns.find(({ content }) => content === 'units')?.cells ?? [];
  const facts = {
    stackSizes: phrases.map(({ match }) => context.catalog.getStackSize(match.itemId ?? '')),
    units: unitCells.map((cell) => findUnit(tokenize(cell.slice(0, IMPORT_LIMITS.rowLength)))),
    separatorMeaning: context.separatorMeaning,
  };
  const assignment = assignColumns(group, facts, context);
  const { questions, total } = assignment;
  const isUndecided = questions.some((question) => !isAnswered(question, context.answers));
  const otherColumns = columns.filter(
    (column) =>
      column !== nameColumn &&
      column !== idColumn &&
      ['text', 'ticks', 'units'].includes(column.content),
  );

  const rows = phrases.map((namePhrase, index) => {
    const text = formatCells(columns.map(({ cells }) => cells[index] ?? ''));
    const amount: Amount = isUndecided ? { quantity: 'undecided' } : sumCells(total, index);
    // A sheet's unused rows keep their formulas' zeros.
    if (
      namePhrase.name === '' &&
      !total.some(({ counts }) => counts[index]) &&
      !otherColumns.some(({ content, cells }) => content === 'text' && cells[index])
    ) {
      return undefined;
    }
    const totalCells = total.flatMap(({ amountCells }) => amountCells[index] ?? []);
    const isInBlocks =
      totalCells.some((cell) => cell.isInBlocks) ||
      BLOCK_WORDS.has(unitCells[index]?.toLowerCase() ?? '');
    const phrase = isInBlocks ? applyBlockUnit(namePhrase, context) : namePhrase;
    const remarks = [...phrase.remarks, ...totalCells.flatMap((cell) => cell.remarks)];
    let row = applyProgress(
      createRow(text, { ...phrase, remarks }, amount, context),
      assignment,
      index,
    );
    for (const column of otherColumns) {
      const cell = column.cells[index]?.slice(0, IMPORT_LIMITS.rowLength);
      if (cell && cell !== '-') row = applyOtherCell(row, column, cell, context);
    }
    return row;
  });
  return { rows, questions };
}

/** Reads rows of cells. `headings` is undefined for rows copied without their header. */
export function readTable(
  headings: readonly string[] | undefined,
  cellRows: readonly (readonly string[])[],
  context: ReadContext,
): Table {
  const columnCount =
    headings?.length ?? cellRows.reduce((count, cells) => Math.max(count, cells.length), 0);
  const groups = findColumnGroups(
    headings ?? Array<string>(columnCount).fill(''),
    cellRows,
    context,
  ).map((group) => readColumnGroup(group, context));
  const rowsByLine = cellRows.map((cells, index) => {
    const rows = groups.flatMap((group) => group.rows[index] ?? []);
    // Without a header, "stone,64" may stand beside "32,dirt".
    if (groups.length === 0 || (!headings && rows.some((row) => row.quantity === 'notNumeric'))) {
      return [readEntry(cells.join(' '), context)];
    }
    const extraText = formatCells(cells.slice(columnCount)).slice(0, IMPORT_LIMITS.rowLength);
    if (extraText === '') return rows;
    // Cells beyond the header come from an unquoted delimiter, as in "Stone,1,200".
    const text = formatCells(cells).slice(0, IMPORT_LIMITS.rowLength);
    return rows.map((row) =>
      /\d/.test(extraText)
        ? { ...row, text, isAmbiguous: true }
        : applyRemark({ ...row, text }, extraText, context),
    );
  });
  return { rowsByLine, questions: groups.flatMap((group) => group.questions) };
}
