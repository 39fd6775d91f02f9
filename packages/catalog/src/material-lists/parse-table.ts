import { splitContentWords } from '../search/index.ts';
import { formatCells, splitCells, splitRows } from './cells.ts';
import { parseLines } from './parse-lines.ts';
import { convertRecords, type MaterialRecord } from './records.ts';
import type { ParsedList } from './types.ts';

const DELIMITERS = ['\t', '|', ';', ','];
const MAX_PREAMBLE_LINES = 30;
const MAX_HEADER_LENGTH = 2_000;

/** The headings of each column, in order of preference. */
const HEADINGS = {
  id: ['id', 'item id', 'block id'],
  name: [
    'item',
    'items',
    'item name',
    'block',
    'block name',
    'material',
    'materials',
    'name',
    'resource',
    'objeto',
    'objetos',
    'bloque',
    'materiales',
    'nombre',
    'articulo',
    'recurso',
    'blocks',
    'bloques',
  ],
  total: [
    'total',
    'total needed',
    'amount',
    'quantity',
    'qty',
    'count',
    'needed',
    'need',
    'required',
    'target',
    'goal',
    'cantidad',
    'cantidad total',
    'cant',
    'necesario',
    'necesarios',
    'meta',
    'unidades',
  ],
  missing: ['missing', 'remaining', 'left', 'falta', 'faltan', 'faltante', 'faltantes', 'restante'],
  available: ['available', 'disponible', 'disponibles'],
  collected: ['have', 'collected', 'gathered', 'tengo', 'tenemos', 'recogido', 'conseguido'],
};

/** The index of each column, or -1. */
type Columns = Record<'id' | 'name' | 'total' | 'missing' | 'inventory', number>;

const TOTALS_ROW_PATTERN = /^((grand |sub)?totals?|totales|sum|suma):?$/i;
const QUOTED_TITLE_PATTERN = /(?:^|\s)'(.+)'/;
// A spreadsheet, and the CSV writer, put this before text that would start a formula.
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;

function findColumns(cells: readonly string[]): Columns | undefined {
  // A multiplied list has the heading "Total (x2)".
  const headings = cells.map((cell) => splitContentWords(cell.replace(/\(.*\)/, '')).join(' '));
  const findColumn = (names: string[]) =>
    names.map((name) => headings.indexOf(name)).find((index) => index >= 0) ?? -1;
  const id = findColumn(HEADINGS.id);
  const name = findColumn(HEADINGS.name);
  const total = findColumn([...HEADINGS.total, ...HEADINGS.missing]);
  if (total < 0 || (id < 0 && name < 0)) return undefined;

  const available = findColumn(HEADINGS.available);
  const collected = findColumn(HEADINGS.collected);
  // In a player's own sheet, Missing is Total less Have, so reading both would count progress twice.
  return available < 0 && collected >= 0
    ? { id, name, total, missing: -1, inventory: collected }
    : { id, name, total, missing: findColumn(HEADINGS.missing), inventory: available };
}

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

function createRecord(cells: readonly string[], columns: Columns): MaterialRecord {
  const getCell = (column: keyof Columns) => cells[columns[column]] ?? '';
  // An "ID" column may hold row numbers instead of item ids.
  const id = /^\d*$/.test(getCell('id')) ? '' : getCell('id');
  return {
    text: formatCells(cells),
    names: [id, getCell('name')].map((name) => name.replace(FORMULA_ESCAPE_PATTERN, '')),
    total: getCell('total'),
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
