import { formatCells, splitCells, splitRows } from './cells.ts';
import { parseLines } from './parse-lines.ts';
import { convertRecords, type MaterialRecord } from './records.ts';
import { findColumns, type Columns } from './table-columns.ts';
import type { ParsedList } from './types.ts';

const DELIMITERS = ['\t', '|', ';', ','];
const MAX_PREAMBLE_LINES = 30;
const MAX_HEADER_LENGTH = 2_000;

const TOTALS_ROW_PATTERN = /^((grand |sub)?totals?|totales|sum|suma):?$/i;
const QUOTED_TITLE_PATTERN = /(?:^|\s)'(.+)'/;
// A spreadsheet, and the CSV writer, put this before text that would start a formula.
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;

function findHeader(lines: readonly string[]) {
  for (const [lineIndex, line] of lines.slice(0, MAX_PREAMBLE_LINES).entries()) {
    if (line.length > MAX_HEADER_LENGTH) return undefined;
    for (const delimiter of DELIMITERS) {
      const cells = splitCells(line, delimiter);
      const columns = findColumns(cells);
      if (columns) return { lineIndex, delimiter, columns, text: formatCells(cells) };
    }
  }
  return undefined;
}

/** Text for `parseQuantity`, such as "3 stacks + 12". */
function joinUnitCells(boxes: string, stacks: string, remainder: string): string {
  const terms = [boxes && `${boxes} sb`, stacks && `${stacks} stacks`, remainder];
  return terms.filter((term) => term !== '').join(' + ');
}

function createRecord(cells: readonly string[], columns: Columns): MaterialRecord {
  const getCell = (column: keyof Columns) => cells[columns[column]] ?? '';
  // An "ID" column may hold row numbers instead of item ids.
  const id = /^\d*$/.test(getCell('id')) ? '' : getCell('id');
  return {
    text: formatCells(cells),
    names: [id, getCell('name')].map((name) => name.replace(FORMULA_ESCAPE_PATTERN, '')),
    total:
      columns.total >= 0
        ? getCell('total')
        : joinUnitCells(getCell('boxes'), getCell('stacks'), getCell('remainder')),
    missing: getCell('missing'),
    inventory: getCell('inventory'),
  };
}

/** Reads Litematica's table and CSV, and any sheet with headings. Undefined without a header row. */
export function parseTable(lines: readonly string[]): ParsedList | undefined {
  const header = findHeader(lines);
  if (!header) return undefined;
  const preamble = lines.slice(0, header.lineIndex);
  const cellRows = splitRows(lines.slice(header.lineIndex + 1), header.delimiter);

  const records = cellRows
    .filter((cells) => cells.length > 1)
    .map((cells) => createRecord(cells, header.columns))
    .filter(({ text, names }) => text !== header.text && !TOTALS_ROW_PATTERN.test(names.join('')));
  const typedLines = cellRows.filter((cells) => cells.length === 1).flat();
  return {
    title: preamble.map((line) => QUOTED_TITLE_PATTERN.exec(line)?.[1]).find(Boolean),
    rows: [
      ...parseLines(preamble).map((row) => ({ ...row, isPreamble: true })),
      ...convertRecords(records),
      ...parseLines(typedLines),
    ],
  };
}
