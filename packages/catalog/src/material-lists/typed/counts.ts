import {
  createPhraseReader,
  getTokenText,
  isAttached,
  readNumber,
  readUnit,
  type Match,
  type NumberMatch,
  type Token,
} from '@village-planner/domain/quantities';
import { createWordSet } from '../rows/words.ts';

/** Numbers `words` from `first` in steps of `step`. A slash separates the forms of one number. */
function numberWords(words: string, first: number, step: number): [string, number][] {
  return words
    .split(/\s+/)
    .flatMap((forms, index) =>
      forms.split('/').map((word): [string, number] => [word, first + index * step]),
    );
}

const NUMBER_WORDS = new Map([
  ...numberWords(
    `one/a/an two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen`,
    1,
    1,
  ),
  ...numberWords('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
  ...numberWords(
    `un/uno/una dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince
    dieciseis diecisiete dieciocho diecinueve veinte veintiun/veintiuno/veintiuna veintidos
    veintitres veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve`,
    1,
    1,
  ),
  ...numberWords('treinta cuarenta cincuenta sesenta setenta ochenta noventa', 30, 10),
  ...numberWords(
    `cien/ciento doscientos/doscientas trescientos/trescientas cuatrocientos/cuatrocientas
    quinientos/quinientas seiscientos/seiscientas setecientos/setecientas ochocientos/ochocientas
    novecientos/novecientas`,
    100,
    100,
  ),
]);

const readScale = createPhraseReader([
  ['single, solo, sola', 1],
  ['couple, pair, pairs, par, pares', 2],
  ['dozen, dozens, docena, docenas', 12],
  ['hundred', 100],
]);
const readThousand = createPhraseReader([['thousand, mil', 1000]]);
const readFractionWord = createPhraseReader([
  ['half, a half, one half, medio, media, 1⁄2', 0.5],
  ['quarter, a quarter, one quarter, un cuarto, 1⁄4', 0.25],
  ['three quarters, tres cuartos, 3⁄4', 0.75],
]);
const readUnitPrefix = createPhraseReader([['a, of, of a, de, de un, de una, full, x, ×', true]]);
export const readHalfSuffix = createPhraseReader([['and a half, and half, y medio, y media', 0.5]]);

const WORD_JOINERS = createWordSet('and y -');
const FRACTIONS = createWordSet('1/2 1/3 2/3 1/4 3/4 1/8 3/8 5/8 7/8');
export const MULTIPLICATION_SIGNS = createWordSet('x × *');

/** Reads "twenty-five", "ciento treinta y dos", "a dozen" or "two hundred and six". */
function readWordsBelowThousand(tokens: readonly Token[], start: number) {
  let match: Match<number> | undefined;
  // Each word must fit in the zeros that the words before it leave.
  let limit = 1000;
  for (let index = start; ;) {
    const value = NUMBER_WORDS.get(getTokenText(tokens, index));
    const scale = readScale(tokens, index + 1) ?? { value: 1, end: index + 1 };
    const term = (value ?? limit) * scale.value;
    if (value === undefined || (match && term >= limit)) return match;
    match = { value: (match?.value ?? 0) + term, end: scale.end };
    limit = term % 100 === 0 ? 100 : term % 10 === 0 ? 10 : 0;
    index = match.end + Number(WORD_JOINERS.has(getTokenText(tokens, match.end)));
  }
}

function readDigits(tokens: readonly Token[], start: number): NumberMatch | undefined {
  const number = readNumber(tokens, start);
  if (!number) return undefined;
  const hasSign = MULTIPLICATION_SIGNS.has(getTokenText(tokens, number.end));
  const factor = hasSign ? readNumber(tokens, number.end + 1) : readScale(tokens, number.end);
  // The "64" of "2 x 64k Crafting Storage" belongs to the name.
  if (!factor || (isAttached(tokens, factor.end) && getTokenText(tokens, factor.end) === 'k')) {
    return number;
  }
  return { value: number.value * factor.value, end: factor.end };
}

function readWholeCount(tokens: readonly Token[], start: number): NumberMatch | undefined {
  const head = readDigits(tokens, start) ?? readWordsBelowThousand(tokens, start);
  const thousand = readThousand(tokens, head?.end ?? start);
  if (!thousand) return head;
  const tailStart = thousand.end + Number(getTokenText(tokens, thousand.end) === 'and');
  const tail = readWordsBelowThousand(tokens, tailStart) ?? { value: 0, end: thousand.end };
  return { value: (head?.value ?? 1) * thousand.value + tail.value, end: tail.end };
}

/** The index of a stack or a larger unit at `start`, or after a word such as "of a". */
function findBulkUnit(tokens: readonly Token[], start: number): number | undefined {
  const index = readUnitPrefix(tokens, start)?.end ?? start;
  return readUnit(tokens, index)?.value.items === 0 ? index : undefined;
}

/** "1/2" is a fraction only before a unit: "stone 1/2" is one held of two. */
function readFraction(tokens: readonly Token[], start: number): Match<number> | undefined {
  if (getTokenText(tokens, start + 1) !== '/') return readFractionWord(tokens, start);
  const numerator = getTokenText(tokens, start);
  const denominator = getTokenText(tokens, start + 2);
  const isFraction =
    FRACTIONS.has(`${numerator}/${denominator}`) && findBulkUnit(tokens, start + 3) !== undefined;
  return isFraction
    ? { value: Number(numerator) / Number(denominator), end: start + 3 }
    : undefined;
}

function readMixedCount(tokens: readonly Token[], start: number): NumberMatch | undefined {
  const fraction = readFraction(tokens, start);
  if (fraction) {
    const scale = readScale(tokens, readUnitPrefix(tokens, fraction.end)?.end ?? fraction.end);
    return scale ? { value: fraction.value * scale.value, end: scale.end } : fraction;
  }
  const whole = readWholeCount(tokens, start);
  const part = whole && (readHalfSuffix(tokens, whole.end) ?? readFraction(tokens, whole.end));
  return whole && part ? { value: whole.value + part.value, end: part.end } : whole;
}

/** "Stack of glass" and "stack y medio" leave out the "one". */
function isImpliedOne(tokens: readonly Token[], start: number): boolean {
  const unit = readUnit(tokens, start);
  return (
    unit?.value.items === 0 &&
    !tokens.slice(start, unit.end).some(({ text }) => text.endsWith('s')) &&
    ['of', 'de', 'and', 'y'].includes(getTokenText(tokens, unit.end))
  );
}

/**
 * Reads the count of one term of a quantity.
 *
 *     count = fraction | whole ["and a half" | fraction]
 *     whole = number ["x" number] | number words
 */
export function readCount(tokens: readonly Token[], start: number): NumberMatch | undefined {
  const count = readMixedCount(tokens, start);
  if (count) return { ...count, end: findBulkUnit(tokens, count.end) ?? count.end };
  return isImpliedOne(tokens, start) ? { value: 1, end: start } : undefined;
}
