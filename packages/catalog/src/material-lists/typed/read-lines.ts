import { getTokenText, readUnit, tokenize } from '@village-planner/domain/quantities';
import { isCustomItemId } from '../../items/index.ts';
import { isRecognized } from '../names/match-name.ts';
import { isTwoBlockItem } from '../names/placed-blocks.ts';
import { IMPORT_LIMITS } from '../rows/limits.ts';
import { isQuantity } from '../rows/quantities.ts';
import type { ParsedRow } from '../rows/types.ts';
import { normalizeName } from '../rows/words.ts';
import { readAmountCell } from './amount-cell.ts';
import { MULTIPLICATION_SIGNS } from './counts.ts';
import { createRow, markDone, qualifyRow, type ReadContext } from './create-row.ts';
import { removeMarkers, type MarkedLine } from './line-markers.ts';
import { readEntries } from './read-entries.ts';
import { hasAmount } from './read-entry.ts';
import { hasAmountChangingWord } from './remarks.ts';

interface TypedLines {
  readonly title: string | undefined;
  /** In the order of the lines. Ends early once it is over the row limit. */
  readonly rowsByLine: readonly (readonly ParsedRow[])[];
}

/** A share with three decimals, as WorldEdit's `//distr` prints it. */
const DISTRIBUTION_PATTERN = /\d[.,]\d{3}%/;
/** The numeric block id that old WorldEdit versions append. */
const NUMERIC_ID_PATTERN = / #\d{1,4}(:\d{1,2})?$/;

const NUMBERED_HEADING_PATTERN =
  /^(layer|floor|level|step|part|capa|piso|planta|nivel|paso|parte) \d+$/i;

const HELD_HEADING_PATTERN =
  /^((what|i|we|already|ya) )*(have|got|done|collected|gathered|tengo|tenemos|hecho|conseguido)$/i;

/** Cobblestone under "Walls" is no cobblestone wall, and oak under "Wood" is rarely Oak Wood. */
const GENERAL_HEADING_PATTERN = /^(walls?|wood|muros?|pared(es)?|madera)$/i;

/** The text export writes "custom:Name: 5", and the name may hold anything. */
function readCustomLine(content: string, context: ReadContext): ParsedRow {
  const separatorIndex = content.lastIndexOf(': ');
  const name = separatorIndex < 0 ? content : content.slice(0, separatorIndex);
  const { amount, remarks } = readAmountCell(content.slice(name.length + 1));
  return createRow(content, { name, match: context.matchName(name), remarks }, amount, context);
}

/** A distribution counts both halves of a door, unless it gives block states. */
function halveTwoBlockItem(row: ParsedRow): ParsedRow {
  const { itemId, quantity, itemsPerBlock } = row;
  if (!isTwoBlockItem(itemId ?? '') || itemsPerBlock !== undefined || !isQuantity(quantity)) {
    return row;
  }
  const items = Math.ceil(quantity.items / 2);
  return { ...row, quantity: { ...quantity, items }, isAmbiguous: true };
}

function readLine(line: string, content: string, context: ReadContext): ParsedRow[] {
  if (isCustomItemId(content)) return [readCustomLine(content, context)];
  if (!DISTRIBUTION_PATTERN.test(line)) return readEntries(content, context).map(({ row }) => row);
  const entries = readEntries(content.replace(NUMERIC_ID_PATTERN, ''), context);
  return entries.map(({ row }) => halveTwoBlockItem(row));
}

/** Text copied from a web page often has each name and its amount on two lines. */
function joinAmountLines(lines: readonly string[]): readonly string[] {
  const isAmount = (line = '') => /\d/.test(line) && readAmountCell(line).isBare;
  const offset = isAmount(lines[0]) ? -1 : 1;
  if (offset === 1 && !isAmount(lines.at(-1))) return lines;
  const flags = lines.map(isAmount);
  return lines.map((line, index) => {
    if (flags[index]) return flags[index - offset] === false ? '' : line;
    return flags[index + offset] ? `${line}: ${lines[index + offset]}` : line;
  });
}

/** Whether the rows under a heading may not be needed as written: "Tower x4", "Already have". */
function mayChangeAmounts(heading: string): boolean {
  const tokens = tokenize(heading);
  const isNumber = (index: number) => tokens[index]?.kind === 'number';
  // "9x9 house" has a size, not a multiplier.
  const isMultiplier = (index: number) =>
    MULTIPLICATION_SIGNS.has(getTokenText(tokens, index)) &&
    isNumber(index - 1) !== isNumber(index + 1);
  return (
    hasAmountChangingWord(tokens) ||
    tokens.some(
      ({ text }, index) =>
        isMultiplier(index) || (text.length > 2 && readUnit(tokens, index)?.value.stacks),
    )
  );
}

function isHeading(line: MarkedLine, rows: readonly ParsedRow[], hasColonRows: boolean): boolean {
  const { content, hasHeadingMarker } = line;
  if (content.length > IMPORT_LIMITS.rowLength) return false;
  if (rows.some((row) => hasAmount(row) && isRecognized(row))) return false;
  if (NUMBERED_HEADING_PATTERN.test(content)) return true;
  // Among rows such as "Dirt: 5", "Stone:" is a row that lacks its amount.
  if (content.endsWith(':')) return !(hasColonRows && rows.some(isRecognized));
  return hasHeadingMarker && (line.isTitle || !rows.some(hasAmount));
}

/** What a heading may add to the names under it, as "Spruce:" does to "64 logs". */
function getQualifier(heading: string): string | undefined {
  const qualifier = normalizeName(heading);
  return GENERAL_HEADING_PATTERN.test(qualifier) ? undefined : qualifier;
}

/** Reads lines that belong to no table. */
export function readTypedLines(sourceLines: readonly string[], context: ReadContext): TypedLines {
  const lines = joinAmountLines(sourceLines);
  const digitLines = lines.filter((line) => /^\s?-?\d/.test(line));
  const hasHyphenBullets =
    lines.filter((line) => line.trimStart().startsWith('-')).length > 1 &&
    digitLines.every((line) => line.trimStart().startsWith('-'));
  const markedLines = lines.map((line) => removeMarkers(line, hasHyphenBullets));
  const hasColonRows = markedLines.some(({ content }) => /: ?\d/.test(content));
  // A tick on every row is a bullet.
  const countsTicks = markedLines.some(({ content, isTicked }) => !isTicked && /\d/.test(content));

  const rowsByLine: ParsedRow[][] = [];
  let title: string | undefined;
  let isSectionAmbiguous = false;
  let qualifier: string | undefined;
  let rowCount = 0;
  for (const [index, line] of markedLines.entries()) {
    let rows = readLine(lines[index] ?? '', line.content, context);
    const isPlainTitle =
      lines.length > 2 &&
      rows.length === 1 &&
      !/\d/.test(line.content) &&
      rows.every((row) => row.name !== '' && !hasAmount(row) && !isRecognized(row));
    if ((index === 0 && (line.isTitle || isPlainTitle)) || isHeading(line, rows, hasColonRows)) {
      const heading = line.content.slice(0, IMPORT_LIMITS.rowLength);
      if (index === 0) title = line.isTitle ? heading : heading.replace(/^\[|[\s:=\]-]+$/g, '');
      const sectionHeading = index === 0 && line.isTitle ? '' : heading;
      isSectionAmbiguous = mayChangeAmounts(sectionHeading);
      qualifier = getQualifier(sectionHeading);
      rows = [];
    } else if (rows[0] && !rows.some(hasAmount)) {
      // A name without an amount may be an unmarked heading.
      qualifier = getQualifier(rows[0].text);
      isSectionAmbiguous ||= HELD_HEADING_PATTERN.test(rows[0].text);
    } else {
      rows = rows.map((row) => (qualifier ? (qualifyRow(row, qualifier, context) ?? row) : row));
    }
    if (isSectionAmbiguous) rows = rows.map((row) => ({ ...row, isAmbiguous: true }));
    if (line.isTicked && countsTicks) rows = rows.map(markDone);
    rowsByLine.push(rows);
    rowCount += rows.length;
    if (rowCount > IMPORT_LIMITS.rows) break;
  }
  return { title, rowsByLine };
}
