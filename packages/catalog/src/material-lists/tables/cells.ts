import Papa from 'papaparse';

/** Stands for any run of two or more spaces, which align the columns of a plain text table. */
export const SPACES_DELIMITER = '  ';

/** Spaces before an opening quote hide it from the CSV parser. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  const isQuoted = !cell.startsWith('"') && text.startsWith('"') && text.endsWith('"');
  return isQuoted ? text.slice(1, -1).trim() : text;
}

function parseCsv(text: string, delimiter: string) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return { rows: data.map((cells) => cells.map(cleanCell)), isWellFormed: errors.length === 0 };
}

export function splitCells(line: string, delimiter: string): string[] {
  if (delimiter === SPACES_DELIMITER) return line.trim().split(/\s{2,}/);
  if (!line.includes('"')) return line.split(delimiter).map((cell) => cell.trim());
  return parseCsv(line, delimiter).rows[0] ?? [];
}

/** A quoted cell may span lines. */
export function splitRows(lines: readonly string[], delimiter: string): string[][] {
  const csv = delimiter === SPACES_DELIMITER ? undefined : parseCsv(lines.join('\n'), delimiter);
  // An unclosed quote would otherwise take every later row into one cell.
  return csv?.isWellFormed ? csv.rows : lines.map((line) => splitCells(line, delimiter));
}

export function formatCells(cells: readonly string[]): string {
  return cells.filter((cell) => cell !== '').join(' | ');
}
