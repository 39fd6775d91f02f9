import Papa from 'papaparse';

/** Spaces before an opening quote hide it from the CSV parser. */
function cleanCell(cell: string): string {
  return cell.replace(/^\s+"(.*)"\s*$/, '$1').trim();
}

function parseCsv(text: string, delimiter: string) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return { rows: data.map((cells) => cells.map(cleanCell)), isWellFormed: errors.length === 0 };
}

export function splitCells(line: string, delimiter: string): string[] {
  return parseCsv(line, delimiter).rows[0] ?? [];
}

export function splitRows(lines: readonly string[], delimiter: string): string[][] {
  const { rows, isWellFormed } = parseCsv(lines.join('\n'), delimiter);
  // An unclosed quote would otherwise take every later row into one cell.
  return isWellFormed ? rows : lines.map((line) => splitCells(line, delimiter));
}

export function formatCells(cells: readonly string[]): string {
  return cells.filter((cell) => cell !== '').join(' | ');
}
