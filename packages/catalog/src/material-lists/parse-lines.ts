import { isCustomItemId } from '../items/index.ts';
import { formatCells, splitCells } from './cells.ts';
import { IMPORT_LIMITS } from './limits.ts';
import { isQuantity, parseQuantity } from './quantity.ts';
import { listTypedReadings } from './typed-readings.ts';
import type { ParsedList, ParsedRow, Reading } from './types.ts';

const TITLE_PATTERN = /^(?:#+ +(.+)|(\D+):)$/;
/** A bullet or an ordinal, then a checkbox. "-5" is a negative number, not a bullet. */
const LIST_MARKER_PATTERN = /^(?:-(?!\d)|[–—*•·◦▪>+]|\d{1,4}[.)]\s)?\s*(?:\[[ x]?\]|[☐☑✅⬜])?\s*/i;
const MARKDOWN_OR_FINAL_PUNCTUATION_PATTERN = /\*\*|`|[.,;]$/g;
/** A comma or semicolon between a name and a cell that holds only a number. */
const CSV_DELIMITER_PATTERN =
  /[^\d\s]\s*([,;])\s*"?\d[\d.]*"?\s*(?:[,;]|$)|^"?\d+"?([,;])\s*[^\d\s]/;
const GROUPED_AMOUNT_PATTERN = /^([^,]*[^,\d]),( ?)\d{1,3},\d{3}$/;
const ROW_NUMBER_PATTERN = /^(\d+)[\t,;]/;
/** Held and target, as a line shows them: "Stone 10/64". */
const PROGRESS_PATTERN = /^(.*[^\d\s])\s+(\d{1,7}) ?\/ ?(\d[\d.,]*)$/;
const ENTRY_SEPARATOR_PATTERN = /[,;]\s+(?:and |y )?| (?:and|y) (?=\d)/;

/** A row copied without its header: each name takes the number beside it. */
function parseCells(cells: readonly string[]): ParsedRow {
  const quantities = cells.map(parseQuantity);
  const readings = cells.flatMap((name, index): Reading[] => {
    if (quantities[index] !== 'notNumeric') return [];
    const after = quantities[index + 1] ?? 'empty';
    const before = quantities[index - 1] ?? 'empty';
    if (!isQuantity(before)) return [{ name, quantity: after }];
    return [{ name, quantity: isQuantity(after) ? 'ambiguous' : before }];
  });
  return {
    text: formatCells(cells),
    readings: [
      ...readings.filter(({ quantity }) => isQuantity(quantity)),
      ...readings.flatMap(({ name }) => listTypedReadings(name)),
      ...readings,
    ],
  };
}

function parseEntry(text: string): ParsedRow {
  if (text.length > IMPORT_LIMITS.rowLength) return { text, readings: [] };
  const [, name, held, target] = PROGRESS_PATTERN.exec(text) ?? [];
  if (name !== undefined && target !== undefined) {
    return { text, readings: listTypedReadings(`${name} ${target}`), inventory: Number(held) };
  }
  return { text, readings: [...listTypedReadings(text), { name: text, quantity: 'empty' }] };
}

/** "64 stone, 32 dirt" is two rows. "3 stacks, 12 stone" is one. */
function parseEntries(text: string): ParsedRow[] {
  const entries = text.split(ENTRY_SEPARATOR_PATTERN, IMPORT_LIMITS.rows + 1).map(parseEntry);
  const isWholeEntry = (entry: ParsedRow) =>
    entry.readings.length > 1 && !isQuantity(parseQuantity(entry.text));
  return entries.length === 1 || entries.every(isWholeEntry) ? entries : [parseEntry(text)];
}

/** Reads a line that belongs to no table. */
function parseLine(line: string): ParsedRow[] {
  const content = line.trim().replace(LIST_MARKER_PATTERN, '');
  if (isCustomItemId(content)) return [parseEntry(content)];
  const text = content.replace(MARKDOWN_OR_FINAL_PUNCTUATION_PATTERN, '').trim();
  if (text === '') return [];
  if (text.length > IMPORT_LIMITS.rowLength) return parseEntries(text);

  const [, name, space] = GROUPED_AMOUNT_PATTERN.exec(text) ?? [];
  if (name !== undefined) {
    return [space ? parseEntry(text) : { text, readings: [{ name, quantity: 'ambiguous' }] }];
  }
  // In "Stone: 2 stacks, 5" the comma is part of the amount.
  const csvMatch = /^[^",;]*: \d/.test(text) ? null : CSV_DELIMITER_PATTERN.exec(text);
  const delimiter = /[\t|]/.exec(text)?.[0] ?? csvMatch?.[1] ?? csvMatch?.[2];
  return delimiter === undefined ? parseEntries(text) : [parseCells(splitCells(text, delimiter))];
}

function hasRowNumbers(lines: readonly string[]): boolean {
  const numbers = lines.map((line) => Number(ROW_NUMBER_PATTERN.exec(line)?.[1]));
  const isConsecutive = numbers.every((number, index) => number - index === numbers[0]);
  return lines.length > 1 && isConsecutive && lines.some((line) => /\D[\t,;]\d/.test(line));
}

/** Removes the prefixes that only the whole list tells from amounts. */
function removePrefixes(lines: readonly string[]): readonly string[] {
  if (hasRowNumbers(lines)) return lines.map((line) => line.replace(ROW_NUMBER_PATTERN, ''));
  // When every line starts with a hyphen, "-64 stone" has a bullet after all.
  const isBulleted = lines.length > 1 && lines.every((line) => line.trim().startsWith('-'));
  return isBulleted ? lines.map((line) => line.replace('-', '')) : lines;
}

/** Stops once it is over the row limit. */
export function parseLines(lines: readonly string[]): ParsedRow[] {
  const rows: ParsedRow[] = [];
  for (const line of removePrefixes(lines)) {
    rows.push(...parseLine(line));
    if (rows.length > IMPORT_LIMITS.rows) break;
  }
  return rows;
}

/** Reads typed text, and rows copied without their header. */
export function parseTypedList(lines: readonly string[]): ParsedList {
  const titleMatch = TITLE_PATTERN.exec(lines[0]?.trim() ?? '');
  const title = titleMatch?.[1] ?? titleMatch?.[2];
  return { title, rows: parseLines(title === undefined ? lines : lines.slice(1)) };
}
