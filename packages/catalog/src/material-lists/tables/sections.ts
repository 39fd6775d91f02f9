import { isCustomItemId } from '../../items/index.ts';
import { isRecognized } from '../names/match-name.ts';
import { IMPORT_LIMITS } from '../rows/limits.ts';
import { readAmountCell } from '../typed/amount-cell.ts';
import type { ReadContext } from '../typed/create-row.ts';
import { removeMarkers } from '../typed/line-markers.ts';
import { hasAmount, readEntry } from '../typed/read-entry.ts';
import { formatCells, SPACES_DELIMITER, splitCells, splitRows } from './cells.ts';
import { isAmountCell, UNTICKED_PATTERN } from './columns.ts';
import { isHeaderRow } from './headings.ts';

/** Lines under one header. A row of a table is an array of cells, and any other line a string. */
export interface Section {
  readonly headings: readonly string[] | undefined;
  readonly lines: (string | readonly string[])[];
}

interface Layout {
  /** The lines above the first header. */
  readonly preamble: readonly string[];
  readonly sections: readonly Section[];
}

const DELIMITERS = ['\t', '|', ';', ','];
const MAX_PREAMBLE_LINES = 30;
const MAX_ROW_LENGTH = 2_000;

function findHeader(lines: readonly string[]) {
  for (const [lineIndex, line] of lines.slice(0, MAX_PREAMBLE_LINES).entries()) {
    const delimiter = [...DELIMITERS, SPACES_DELIMITER].find(
      (candidate) => line.length <= MAX_ROW_LENGTH && isHeaderRow(splitCells(line, candidate)),
    );
    if (delimiter !== undefined) return { lineIndex, delimiter };
  }
  return undefined;
}

/** Each header that differs from the one before it starts a section. */
function splitAtHeaders(cellRows: readonly string[][]): Section[] {
  const sections: Section[] = [];
  for (const cells of cellRows) {
    const section = sections.at(-1);
    const filledCells = cells.filter((cell) => cell !== '');
    if (section && !isHeaderRow(cells)) {
      const [firstCell = ''] = filledCells;
      const isTypedLine =
        filledCells.length <= 1 && !UNTICKED_PATTERN.test(firstCell) && firstCell !== '0';
      section.lines.push(isTypedLine ? firstCell : cells);
    } else if (formatCells(cells) !== formatCells(section?.headings ?? [])) {
      sections.push({ headings: cells, lines: [] });
    }
  }
  return sections;
}

/** The delimiter between a name and a cell that holds only an amount. */
function findDelimiter(line: string, context: ReadContext): string | undefined {
  if (line.length > MAX_ROW_LENGTH) return undefined;
  // In "stone, 1,200", only the comma before a space divides cells.
  const delimiters =
    line.includes(', ') && !line.includes('"') ? ['\t', '|', ';', ', '] : DELIMITERS;
  return delimiters.find((delimiter) => {
    const cells = line.includes(delimiter) ? splitCells(line, delimiter) : [];
    if (cells.length > IMPORT_LIMITS.columns || !cells.some(isAmountCell)) return false;
    const name = cells.find((cell) => /\p{L}/u.test(cell) && !isAmountCell(cell));
    if (
      name === undefined ||
      (line.startsWith('- ') && isCustomItemId(removeMarkers(line).content))
    )
      return false;
    if (delimiter === '\t' || delimiter === '|') return true;
    const isBracketOpen = name.lastIndexOf('(') > name.lastIndexOf(')');
    const hasPlainAmount = cells.some(
      (cell) =>
        isAmountCell(cell) && (/^\S+ \(/.test(cell) || readAmountCell(cell).remarks.length === 0),
    );
    return hasPlainAmount && !isBracketOpen && !hasAmount(readEntry(name, context));
  });
}

/** Finds the rows of a table that has no header, or one in unknown words. */
function findUnheadedTable(sourceLines: readonly string[], context: ReadContext): Layout {
  const delimiters = sourceLines.map((line) => findDelimiter(line, context));
  const lines = sourceLines.map((line, index) => {
    const delimiter = delimiters[index];
    return delimiter === undefined ? line : splitCells(line, delimiter);
  });
  const firstRowIndex = delimiters.findIndex((delimiter) => delimiter !== undefined);
  const headings = splitCells(
    sourceLines[firstRowIndex - 1] ?? '',
    delimiters[firstRowIndex] ?? ',',
  );
  const isHeader =
    firstRowIndex > 0 &&
    headings.length === lines[firstRowIndex]?.length &&
    headings.filter((cell) => cell !== '').length > 1 &&
    !headings.some((cell) => /^\d/.test(cell) || isRecognized(readEntry(cell, context)));
  if (!isHeader) return { preamble: [], sections: [{ headings: undefined, lines }] };
  const headerLine = sourceLines[firstRowIndex - 1];
  const bodyLines = lines.filter(
    (_, index) => index >= firstRowIndex && sourceLines[index] !== headerLine,
  );
  return {
    preamble: sourceLines.slice(0, firstRowIndex - 1),
    sections: [{ headings, lines: bodyLines }],
  };
}

export function splitSections(lines: readonly string[], context: ReadContext): Layout {
  const header = findHeader(lines);
  if (!header) return findUnheadedTable(lines, context);
  return {
    preamble: lines.slice(0, header.lineIndex),
    sections: splitAtHeaders(splitRows(lines.slice(header.lineIndex), header.delimiter)),
  };
}
