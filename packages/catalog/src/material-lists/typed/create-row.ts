import {
  countItems,
  tokenize,
  ZERO_QUANTITY,
  type SeparatorMeaning,
} from '@village-planner/domain/quantities';
import {
  combineNameAndId,
  createNameMatcher,
  isRecognized,
  listMatchedIds,
  NO_MATCH,
} from '../names/match-name.ts';
import { IMPORT_LIMITS } from '../rows/limits.ts';
import { isQuantity, isRestatement } from '../rows/quantities.ts';
import { SEPARATOR_QUESTION } from '../rows/questions.ts';
import type { FileAnswers, ItemMatch, MatchContext, ParsedRow } from '../rows/types.ts';
import { NO_AMOUNT, type Amount } from './amounts.ts';
import { classifyRemark, isRemarkStart, sliceText, splitRemarks } from './remarks.ts';

export interface ReadContext extends MatchContext {
  readonly matchName: (name: string) => ItemMatch;
  readonly answers: FileAnswers;
  /** Litematica counted the list against a placed build, so 0 missing means finished. */
  readonly isPlacement?: boolean;
  /** The text is still being typed, so an unknown name may be an unfinished one. */
  readonly isLiveInput?: boolean;
  readonly separatorMeaning: SeparatorMeaning | undefined;
}

/** A name and the remarks after it. */
export interface Phrase {
  readonly name: string;
  readonly match: ItemMatch;
  readonly remarks: readonly string[];
}

/** An item's own name has at most this many brackets, dashes or words such as "in". */
const MAX_NAME_CLAUSES = 4;

export function createReadContext(context: MatchContext, answers: FileAnswers = {}): ReadContext {
  const { id, options } = SEPARATOR_QUESTION;
  const separatorMeaning = options.find((option) => option === answers[id]);
  return { ...context, matchName: createNameMatcher(context), answers, separatorMeaning };
}

/**
 * Takes the longest start of `text` that names an item, or else all before the first remark.
 *
 *     phrase = name { remark }
 */
export function readPhrase(text: string, { matchName }: ReadContext): Phrase {
  const wholePhrase = { name: text, match: matchName(text), remarks: [] };
  if (isRecognized(wholePhrase.match) || text.length > IMPORT_LIMITS.rowLength) return wholePhrase;

  const tokens = tokenize(text);
  const nameEnds = [...tokens.keys()].filter((index) => index > 0 && isRemarkStart(tokens, index));
  let phrase: Phrase = wholePhrase;
  for (const end of nameEnds.slice(0, MAX_NAME_CLAUSES).reverse()) {
    const name = sliceText(text, tokens, 0, end);
    phrase = { name, match: matchName(name), remarks: splitRemarks(text, tokens, end) };
    if (isRecognized(phrase.match)) break;
  }
  return phrase;
}

/** "Coal: 4 blocks" are coal blocks. A name without such a block keeps its item. */
export function applyBlockUnit(phrase: Phrase, context: ReadContext): Phrase {
  const match = context.matchName(`${phrase.name} block`);
  return isAvailable(match, context) ? { ...phrase, match } : phrase;
}

/** Whether `match` is one item, and not of a pack that is off. */
export function isAvailable({ itemId }: ItemMatch, { catalog, scope }: MatchContext): boolean {
  return itemId !== null && catalog.getAvailability(itemId, scope) !== 'packDisabled';
}

/** The item that `name` and `remark` name together, as in "wool (red)". */
function matchQualifiedName(name: string, remark: string, context: ReadContext) {
  const qualifier = remark.replace(/^(in|en) /i, '');
  return [`${qualifier} ${name}`, `${name} ${qualifier}`]
    .map(context.matchName)
    .find((match) => isAvailable(match, context));
}

function applyAmounts(row: ParsedRow, amounts: readonly Amount[], context: ReadContext): ParsedRow {
  const [firstAmount = NO_AMOUNT, ...otherAmounts] = amounts;
  // "Stone (64)"
  if (row.quantity === 'empty') {
    return applyAmounts({ ...row, ...convertAmount(firstAmount) }, otherAmounts, context);
  }
  if (!isQuantity(row.quantity)) return row;
  const stackSize = context.catalog.getStackSize(row.itemId ?? '');
  const count = countItems(row.quantity, stackSize);
  const isRestated = amounts.every(
    ({ quantity, held }) =>
      isQuantity(quantity) && !held && isRestatement(quantity, count, stackSize),
  );
  return isRestated ? row : { ...row, isAmbiguous: true };
}

export function markDone(row: ParsedRow): ParsedRow {
  return isQuantity(row.quantity) ? { ...row, inventory: row.quantity } : row;
}

export function appendNote(row: ParsedRow, note: string): ParsedRow {
  return { ...row, note: row.note === '' ? note : `${row.note}, ${note}` };
}

export function applyRemark(row: ParsedRow, text: string, context: ReadContext): ParsedRow {
  const remark = classifyRemark(text, context.separatorMeaning);
  switch (remark.kind) {
    case 'irrelevant':
      return row;
    case 'id':
      return { ...row, ...combineNameAndId(row.name, row, context.matchName(text), context) };
    case 'done':
      return markDone(row);
    case 'amounts':
      return applyAmounts(row, remark.amounts, context);
    case 'held': {
      const { quantity, isAmbiguous, held } = remark.amounts[0] ?? NO_AMOUNT;
      const isClear = isQuantity(quantity) && !isAmbiguous && !held;
      return isClear ? { ...row, inventory: quantity } : { ...row, isAmbiguous: true };
    }
    case 'note': {
      const notedRow = applyNote(row, text, context);
      return remark.mayChangeAmount ? { ...notedRow, isAmbiguous: true } : notedRow;
    }
  }
}

/** Undefined unless `text` and the row's name together name another item. */
export function qualifyRow(
  row: ParsedRow,
  text: string,
  context: ReadContext,
): ParsedRow | undefined {
  const qualifiedId = matchQualifiedName(row.name, text, context)?.itemId;
  if (!qualifiedId || qualifiedId === row.itemId) return undefined;
  const name = `${row.name} (${text})`;
  // "Stone (smooth)" may be either item, as may "cobblestone (walls)".
  return row.itemId === null
    ? { ...row, name, itemId: qualifiedId, candidateIds: [] }
    : { ...row, name, itemId: null, candidateIds: [qualifiedId, ...listMatchedIds(row)] };
}

/** Free text is the row's note, unless it completes the name. */
export function applyNote(row: ParsedRow, text: string, context: ReadContext): ParsedRow {
  if (row.itemId !== null && context.matchName(text).itemId === row.itemId) return row;
  return qualifyRow(row, text, context) ?? appendNote(row, text);
}

function convertAmount({ quantity, isAmbiguous = false, held = ZERO_QUANTITY }: Amount) {
  return { quantity, isAmbiguous, inventory: held };
}

/** Each remark is used, known to be irrelevant, or leaves the row for the player to check. */
export function createRow(
  text: string,
  { name, match, remarks }: Phrase,
  amount: Amount,
  context: ReadContext,
): ParsedRow {
  const row: ParsedRow = {
    ...match,
    ...convertAmount(amount),
    text: text.slice(0, IMPORT_LIMITS.rowLength),
    name: name.slice(0, IMPORT_LIMITS.rowLength),
    placed: ZERO_QUANTITY,
    note: '',
  };
  return remarks.reduce((current, remark) => applyRemark(current, remark, context), row);
}

export function createUnreadRow(text: string, context: ReadContext): ParsedRow {
  return createRow(text, { name: '', match: NO_MATCH, remarks: [] }, NO_AMOUNT, context);
}
