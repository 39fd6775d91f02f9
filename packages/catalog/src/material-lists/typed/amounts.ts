import {
  addQuantity,
  createPhraseReader,
  getTokenText,
  isAttached,
  listQuantityMatches,
  readNumber,
  readUnit,
  type Match,
  type Quantity,
  type SeparatorMeaning,
  type Token,
} from '@village-planner/domain/quantities';
import { isQuantity } from '../rows/quantities.ts';
import type { QuantityError } from '../rows/types.ts';
import { createWordSet } from '../rows/words.ts';
import { readCount, readHalfSuffix } from './counts.ts';

export interface Amount {
  readonly quantity: Quantity | QuantityError;
  /** `quantity` is only the most likely reading. */
  readonly isAmbiguous?: boolean;
  /** The 10 of "10/64". */
  readonly held?: Quantity;
}

export const NO_AMOUNT: Amount = { quantity: 'empty' };

const readPrefix = createPhraseReader([
  [
    `x, ×, *, +, ~, ≈, about, around, roughly, approximately, approx, approx ., ca ., circa, some,
    like, maybe, at least, up to, min, minimum, another, unos, unas, aprox, aprox .,
    aproximadamente, como, como unos, como unas, cerca de, alrededor de, mas o menos, al menos,
    por lo menos, minimo, hasta, otros, otras, over, just over, just under, more than, almost, nearly,
    casi, mas de, poco mas de`,
    true,
  ],
]);
const readSuffix = createPhraseReader([
  ['x, ×, +, ish, - ish, or so, or more, more, extra, o mas, mas, mas o menos, aprox', true],
]);
const CONJUNCTIONS = [',', '&', 'and', 'y', 'plus', 'mas', 'con'];
const MINUS_SIGNS = createWordSet('- − –');
const RANGE_WORDS = createWordSet('- – — ~ to or a o');
/** A pair of shears is one, and a pair of chests is two. */
const PAIR_WORDS = createWordSet('pair pairs par pares');
const PAIRED_NOUNS = createWordSet(
  'shears boots leggings pants elytra tijeras botas grebas pantalones',
);

function hasUnits({ shulkerBoxes, stacks }: Quantity): boolean {
  return shulkerBoxes + stacks > 0;
}

/** "Stone 320 300" is more likely two columns than 320,300. */
export function mayBeTwoNumbers(tokens: readonly Token[], start: number): boolean {
  const number = readNumber(tokens, start);
  return (
    number !== undefined &&
    number.end > start + 1 &&
    number.value >= 10_000 &&
    number.value % 500 !== 0
  );
}

function createProgress(held: Amount['quantity'], target: Amount['quantity']): Amount {
  if (!isQuantity(held)) return { quantity: held };
  // In "4/10 stacks", the 4 may be stacks or items.
  const isAmbiguous = isQuantity(target) && hasUnits(target) && held.items > 0 && !hasUnits(held);
  return isAmbiguous ? { quantity: target, isAmbiguous } : { quantity: target, held };
}

/**
 * Lists every amount that starts at `start`, shortest first.
 *
 *     amount = ["about"] quantity ["and a half" | "/" quantity | "to" quantity] ["+"]
 */
export function listAmounts(
  tokens: readonly Token[],
  start: number,
  separatorMeaning?: SeparatorMeaning,
): Match<Amount>[] {
  const listQuantities = (index: number) =>
    listQuantityMatches(tokens, index, { readCount, conjunctions: CONJUNCTIONS, separatorMeaning });

  if (MINUS_SIGNS.has(getTokenText(tokens, start))) {
    const followsWord = isAttached(tokens, start) && tokens[start - 1]?.kind !== 'symbol';
    const matches = isAttached(tokens, start + 1) && !followsWord ? listQuantities(start + 1) : [];
    return matches.map(({ end }) => ({ value: { quantity: 'negative' }, end }));
  }

  const countStart = readPrefix(tokens, start)?.end ?? start;
  const amounts: Match<Amount>[] = [];
  const addAmount = (value: Amount, end: number) =>
    amounts.push({ value, end: readSuffix(tokens, end)?.end ?? end });

  for (const { value: quantity, end } of listQuantities(countStart)) {
    const isAmbiguous =
      PAIR_WORDS.has(getTokenText(tokens, end - 1)) &&
      tokens.some(({ text }) => PAIRED_NOUNS.has(text));
    addAmount({ quantity, isAmbiguous }, end);
    const nextText = getTokenText(tokens, end);
    const half = readHalfSuffix(tokens, end);
    const unit = half && readUnit(tokens, readCount(tokens, countStart)?.end ?? end);
    if (half && unit?.end === end && isQuantity(quantity)) {
      addAmount({ quantity: addQuantity(quantity, unit.value, half.value) }, half.end);
      break;
    } else if (nextText === '/') {
      for (const target of listQuantities(end + 1)) {
        addAmount(createProgress(quantity, target.value), target.end);
      }
    } else if (RANGE_WORDS.has(nextText)) {
      for (const upperBound of listQuantities(end + 1)) {
        addAmount({ quantity: upperBound.value, isAmbiguous: true }, upperBound.end);
      }
    }
  }
  return amounts;
}
