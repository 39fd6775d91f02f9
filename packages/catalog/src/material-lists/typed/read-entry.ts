import {
  createPhraseReader,
  getTokenText,
  isAttached,
  readNumber,
  tokenize,
  type Token,
} from '@village-planner/domain/quantities';
import { BLOCK_WORDS, isMatched, isRecognized } from '../names/match-name.ts';
import { IMPORT_LIMITS } from '../rows/limits.ts';
import { isQuantity } from '../rows/quantities.ts';
import type { ParsedRow } from '../rows/types.ts';
import { createWordSet } from '../rows/words.ts';
import { listAmounts, mayBeTwoNumbers, NO_AMOUNT, type Amount } from './amounts.ts';
import { MULTIPLICATION_SIGNS } from './counts.ts';
import {
  appendNote,
  applyBlockUnit,
  applyNote,
  createRow,
  createUnreadRow,
  isAvailable,
  readPhrase,
  type ReadContext,
} from './create-row.ts';
import { classifyRemark, isRemarkStart, sliceText, splitRemarks } from './remarks.ts';

/** One way to divide an entry. "3 shulker shells" has two: only the catalog can tell which is meant. */
interface Reading {
  readonly phraseText: string;
  readonly amount: Amount;
  readonly remarks: readonly string[];
  /** What the entry is for, as in "Roof: 64 stone". */
  readonly label?: string;
  readonly isInBlocks?: boolean;
  /** Where no reading names an item, the last one with the highest priority is shown. */
  readonly priority: number;
}

const PRIORITIES = { unlikely: 0, noAmount: 1, plain: 2, amountFirst: 3, marked: 4 };
/** A name or a label has at most this many numbers before the amount. */
const MAX_AMOUNT_POSITIONS = 4;

/** The words of "you will also need" and "hacen falta", which say nothing about an entry. */
const FILLER_WORDS = createWordSet(`
  i we you ll will would ' ’ d also still just only then and plus finally need needs needed want bring
  get grab gather collect buy me us please pls can could someone it this build farm takes requires
  gonna re are missing short required uses materials the hi hey hello ok thanks thx etc ! ? ¡ ¿ . :
  y e tambien ademas aun todavia solo necesito necesitas necesitamos necesita necesitan necesitaras
  necesitaremos necesitar vas vamos voy se nos hace hacen falta faltan trae traed traer traeme
  traigan quiero materiales hola gracias porfa`);
const NEED_WORDS = createWordSet(`
  need needs requires takes bring get grab missing : necesito necesitas necesitamos necesita necesitan necesitaras
  necesitar falta faltan traer trae traed`);
const NAME_SEPARATORS = createWordSet(': = - – — → < > , . … _');
const PREPOSITIONS = createWordSet('of de');
/** Parts of an amount that are in no item's name. */
const AMOUNT_ONLY_WORDS = createWordSet('+ stacks st sb');
/** Units that also start the names of items. */
const CONTAINER_WORDS = createWordSet('shulker box caja cajas');
const readConnector = createPhraseReader([
  ['of, de, full of, worth of, lleno de, llena de, llenos de, llenas de, *, :, =, -, –, —', true],
]);

const readVagueAmount = createPhraseReader([
  [
    `some, a few, several, many, lots of, a lot of, a bunch of, a ton of, plenty of, a bit of,
    unos, unas, algunos, algunas, varios, varias, muchos, muchas, mucho, mucha, algo de, un poco de,
    un monton de`,
    true,
  ],
]);

/** The index of the first token that is not a filler word. */
export function skipFillerWords(tokens: readonly Token[]): number {
  const index = tokens.findIndex(
    ({ text }, position) =>
      !FILLER_WORDS.has(text) &&
      !(text === 'a' && getTokenText(tokens, position + 1) === 'necesitar'),
  );
  return index < 0 ? tokens.length : index;
}

/** Adds the 15 of "2 stacks of sand + 15". */
function addTrailingItems(amount: Amount, tokens: readonly Token[]) {
  const { quantity } = amount;
  const plusIndex = tokens.length - 2;
  const items = getTokenText(tokens, plusIndex) === '+' && readNumber(tokens, plusIndex + 1);
  if (!items || !isQuantity(quantity) || quantity.items > 0)
    return { amount, nameEnd: tokens.length };
  return {
    amount: { ...amount, quantity: { ...quantity, items: items.value } },
    nameEnd: plusIndex,
  };
}

/** `amount ["(" remark ")"] ["of"] phrase ["+" number]` */
function listAmountFirstReadings(
  text: string,
  tokens: readonly Token[],
  start: number,
  { separatorMeaning }: ReadContext,
): Reading[] {
  const isBracketed = '(['.includes(getTokenText(tokens, start));
  const matches = listAmounts(tokens, start + Number(isBracketed), separatorMeaning);
  return matches.flatMap((match) => {
    const restOfAmount = tokens.slice(match.end, matches.at(-1)?.end);
    if (restOfAmount.some((token) => AMOUNT_ONLY_WORDS.has(token.text))) return [];
    const lastText = getTokenText(tokens, match.end - 1);
    const end = match.end + Number(isBracketed);
    if (isBracketed && !')]'.includes(getTokenText(tokens, match.end))) return [];
    const closingIndex = tokens.findIndex((token, index) => index > end && token.text === ')');
    const remarkEnd =
      getTokenText(tokens, end) === '(' && closingIndex > 0 ? closingIndex + 1 : end;
    const nameStart = readConnector(tokens, remarkEnd)?.end ?? remarkEnd;
    // "4 blocks of coal" are not 4 coal, and "2 item vaults" are not 2 vaults.
    if (nameStart >= tokens.length || BLOCK_WORDS.has(lastText) || lastText === 'item') return [];
    const mayStartName =
      CONTAINER_WORDS.has(lastText) && !PREPOSITIONS.has(getTokenText(tokens, end));
    const { amount, nameEnd } = addTrailingItems(match.value, tokens);
    return {
      phraseText: sliceText(text, tokens, nameStart, nameEnd),
      amount,
      remarks: splitRemarks(text, tokens, end, remarkEnd),
      priority: mayStartName ? PRIORITIES.unlikely : PRIORITIES.amountFirst,
    };
  });
}

/** `phrase [":"] amount { remark }` */
function listAmountLastReadings(
  text: string,
  tokens: readonly Token[],
  { separatorMeaning }: ReadContext,
): Reading[] {
  const readings: Reading[] = [];
  for (let start = 1; start < tokens.length && readings.length < MAX_AMOUNT_POSITIONS; start++) {
    const match = listAmounts(tokens, start, separatorMeaning).findLast(
      ({ end }) => end === tokens.length || isRemarkStart(tokens, end),
    );
    let nameEnd = start;
    while (match && NAME_SEPARATORS.has(getTokenText(tokens, nameEnd - 1))) nameEnd--;
    if (!match || nameEnd === 0) continue;
    const isMarked =
      getTokenText(tokens, nameEnd) === ':' ||
      MULTIPLICATION_SIGNS.has(getTokenText(tokens, start));
    // Names match whatever their punctuation, so "stone <5" and "stone .5" need this check.
    const previousText = getTokenText(tokens, start - 1);
    const hasUnknownSign =
      (/^[<>/^$€£#]$/.test(previousText) && nameEnd >= start - 1) ||
      (previousText === '.' && isAttached(tokens, start) && !isAttached(tokens, start - 1));
    const isAmbiguous = hasUnknownSign || mayBeTwoNumbers(tokens, start);
    const priority = isMarked ? PRIORITIES.marked : PRIORITIES.plain;
    readings.push({
      phraseText: sliceText(text, tokens, 0, nameEnd),
      amount: isAmbiguous ? { ...match.value, isAmbiguous } : match.value,
      remarks: splitRemarks(text, tokens, match.end),
      isInBlocks: BLOCK_WORDS.has(getTokenText(tokens, match.end - 1)),
      priority: readings.length === 0 || isMarked ? priority : PRIORITIES.unlikely,
    });
    // The rest of "3 stacks + 12" is no amount of its own, but the "x2" of "Disc 13 x2" is.
    if (!MULTIPLICATION_SIGNS.has(getTokenText(tokens, start + 1))) start = match.end - 1;
  }
  return readings;
}

/** `label (":" | "need") amount phrase` */
function listLabeledReadings(text: string, tokens: readonly Token[], context: ReadContext) {
  const start = tokens.findIndex(
    (_, index) =>
      NEED_WORDS.has(getTokenText(tokens, index - 1)) && listAmounts(tokens, index).length > 0,
  );
  if (start < 0) return [];
  const labelEnd = tokens.findLastIndex(
    (token, index) => index < start && !FILLER_WORDS.has(token.text),
  );
  const label = sliceText(text, tokens, 0, labelEnd + 1);
  const remark = classifyRemark(sliceText(text, tokens, 0, start));
  const isAmbiguous = remark.kind !== 'note' || remark.mayChangeAmount;
  return listAmountFirstReadings(text, tokens, start, context).map((reading) => ({
    ...reading,
    label,
    amount: isAmbiguous ? { ...reading.amount, isAmbiguous } : reading.amount,
  }));
}

function* listReadings(text: string, context: ReadContext): Generator<Reading> {
  const tokens = tokenize(text);
  const start = skipFillerWords(tokens);
  // The point of ".5 stacks" is no full stop.
  const followsPoint = getTokenText(tokens, start - 1) === '.' && isAttached(tokens, start);
  if (!followsPoint) yield* listAmountFirstReadings(text, tokens, start, context);
  yield* listAmountLastReadings(text, tokens, context);
  yield* listLabeledReadings(text, tokens, context);
  const vagueAmount = /\d/.test(text) ? undefined : readVagueAmount(tokens, start);
  const phraseText = vagueAmount ? sliceText(text, tokens, vagueAmount.end) : text;
  yield {
    phraseText,
    amount: NO_AMOUNT,
    remarks: [],
    priority: vagueAmount ? PRIORITIES.marked : PRIORITIES.noAmount,
  };
}

function convertReading(text: string, reading: Reading, context: ReadContext): ParsedRow {
  const { phraseText, amount, label, isInBlocks } = reading;
  const plainPhrase = readPhrase(phraseText, context);
  const phrase = isInBlocks ? applyBlockUnit(plainPhrase, context) : plainPhrase;
  const remarks = [...phrase.remarks, ...reading.remarks];
  const row = createRow(text, { ...phrase, remarks }, amount, context);
  if (!label) return row;
  // "Oak: 64 planks" names one item, but "Walls: 64 cobblestone" does not mean cobblestone walls.
  const mayQualify = row.itemId === null || isRecognized(context.matchName(label));
  return mayQualify ? applyNote(row, label, context) : appendNote(row, label);
}

export function hasAmount({ quantity }: ParsedRow): boolean {
  return quantity !== 'empty';
}

/** Whether the row has one item and an amount, with nothing left over. */
export function isComplete(row: ParsedRow): boolean {
  return isMatched(row) && hasAmount(row) && !row.isAmbiguous;
}

/** In "Stone 2 stacks minus 10", the 10 is not the amount, whichever item the player then picks. */
function hasNumberAfterItem({ name }: ParsedRow, { matchName }: ReadContext): boolean {
  const numberIndex = name.search(/( minus| menos)? \d/i);
  return numberIndex > 0 && isRecognized(matchName(name.slice(0, numberIndex)));
}

function rankRow(row: ParsedRow, priority: number): number {
  if (!isRecognized(row)) return priority;
  const completeness = isComplete(row) ? 4 : 2 * Number(hasAmount(row)) + Number(isMatched(row));
  return PRIORITIES.marked + 1 + completeness;
}

/**
 * Reads one item and its amount: "64 stone", "stone x64" or "Roof: 3 stacks of oak stairs".
 *
 *     entry = [label] amount phrase | phrase amount { remark } | phrase
 */
export function readEntry(text: string, context: ReadContext): ParsedRow {
  let best: { row: ParsedRow; rank: number } | undefined;
  for (const reading of text.length > IMPORT_LIMITS.rowLength ? [] : listReadings(text, context)) {
    const row = convertReading(text, reading, context);
    if (isComplete(row) && isAvailable(row, context)) return row;
    const rank = rankRow(row, reading.priority);
    if (!best || rank > best.rank || (rank === best.rank && !isRecognized(row))) {
      best = { row, rank };
    }
  }
  const row = best?.row ?? createUnreadRow(text, context);
  return !isRecognized(row) && hasNumberAfterItem(row, context)
    ? { ...row, isAmbiguous: true }
    : row;
}
