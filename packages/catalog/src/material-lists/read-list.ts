import { addQuantity, ZERO_QUANTITY } from '@village-planner/domain/quantities';
import { findForeignNames, isOtherLanguage } from './names/foreign-names.ts';
import { isRecognized } from './names/match-name.ts';
import { resolveRegionalNames } from './names/regional-names.ts';
import { applyRememberedName } from './names/remembered-names.ts';
import { parseList } from './parse-list.ts';
import { isQuantity } from './rows/quantities.ts';
import { SEPARATOR_QUESTION } from './rows/questions.ts';
import type {
  FileAnswers,
  ImportedList,
  ListRefusal,
  MatchContext,
  ParsedRow,
} from './rows/types.ts';
import { createReadContext } from './typed/create-row.ts';
import { hasAmount } from './typed/read-entry.ts';

type ReadResult = { ok: true; list: ImportedList } | { ok: false; reason: ListRefusal };

const AMBIGUOUS_NUMBER_PATTERN = /\b\d{1,3}[.,]\d{3}\b/;

/** The rows of the items that a player carries to place the row's blocks. */
function convertToCarriedItems(row: ParsedRow): ParsedRow[] {
  const { itemsPerBlock = 1, companionId, quantity } = row;
  if (itemsPerBlock === 0) return [];
  const companionRows =
    companionId === undefined ? [] : [{ ...row, name: companionId, itemId: companionId }];
  const isMultiplied = itemsPerBlock > 1 && isQuantity(quantity);
  return [
    isMultiplied ? { ...row, quantity: addQuantity(ZERO_QUANTITY, quantity, itemsPerBlock) } : row,
    ...companionRows,
  ];
}

function isMaterialRow(row: ParsedRow): boolean {
  return isRecognized(row) || (hasAmount(row) && /\p{L}/u.test(row.name));
}

/** A few such rows get suggestions instead, as in a Spanish list saved as Windows-1252. */
function isMostlyUndecoded(rows: readonly ParsedRow[]): boolean {
  return rows.filter(({ name }) => name.includes('\ufffd')).length > rows.length / 2;
}

/**
 * Reads any supported format, loading another game language if the names need it. Rows that depend
 * on one of the list's `questions` have no amount until `answers` settles it.
 */
export async function readMaterialList(
  text: string,
  context: MatchContext,
  answers: FileAnswers = {},
): Promise<ReadResult> {
  const { itemSearch } = context;
  let list = parseList(text, createReadContext(context, answers));
  const foreignNames =
    typeof list === 'string' ? undefined : await findForeignNames(list.rows, itemSearch);
  if (foreignNames)
    list = parseList(text, createReadContext({ ...context, foreignNames }, answers));
  if (typeof list === 'string') return { ok: false, reason: list };

  const rows = resolveRegionalNames(list.rows, itemSearch)
    .flatMap(convertToCarriedItems)
    .map((row, index) =>
      applyRememberedName({ ...row, index, isSkipped: false, isRemembered: false }, context),
    );
  if (isMostlyUndecoded(rows)) return { ok: false, reason: 'notText' };
  if (!rows.some(isMaterialRow)) return { ok: false, reason: 'noRows' };

  const separatorRow = rows.find((row) =>
    SEPARATOR_QUESTION.id in answers
      ? AMBIGUOUS_NUMBER_PATTERN.test(row.text)
      : row.quantity === 'ambiguousSeparator',
  );
  const questions = separatorRow
    ? [...list.questions, { ...SEPARATOR_QUESTION, exampleRow: separatorRow.text }]
    : list.questions;
  return {
    ok: true,
    list: {
      ...list,
      rows,
      questions,
      foreignNames,
      isOtherLanguage: isOtherLanguage(rows, itemSearch),
    },
  };
}
