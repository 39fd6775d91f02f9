import { readNumber, type NumberMatch } from './numbers.ts';
import type { Match } from './phrases.ts';
import {
  addQuantity,
  countItems,
  ONE_ITEM,
  readUnit,
  ZERO_QUANTITY,
  type Quantity,
} from './quantity.ts';
import { getTokenText, type Token } from './tokenize.ts';

/** What the point or comma of "1.500 stacks" separates. */
export type SeparatorMeaning = 'decimals' | 'thousands';

/** The parts that a list's grammar replaces. The defaults take digits, units and plus signs. */
interface QuantityGrammar {
  readonly readCount?: (tokens: readonly Token[], start: number) => NumberMatch | undefined;
  /** Tokens that may join a larger unit to a smaller one, as in "3 stacks and 12". */
  readonly conjunctions?: readonly string[];
  readonly separatorMeaning?: SeparatorMeaning | undefined;
}

type QuantityMatch = Match<Quantity | 'ambiguousSeparator'>;

/** An odd number of eighths: a whole part of a stack, and hardly ever a count in thousands. */
const EIGHTHS_PATTERN = /\.(125|375|625|875)$/;
/** Any stack size above 1 orders the units. */
const ORDERING_STACK_SIZE = 64;

function resolveCount(
  { value, decimalValue }: NumberMatch,
  text: string,
  unit: Quantity,
  separatorMeaning: SeparatorMeaning | undefined,
): number | undefined {
  if (decimalValue === undefined || unit === ONE_ITEM || separatorMeaning === 'thousands') {
    return value;
  }
  return separatorMeaning === 'decimals' || EIGHTHS_PATTERN.test(text) ? decimalValue : undefined;
}

function isSmallerUnit(unit: Quantity, previousUnit: Quantity): boolean {
  return (
    previousUnit.items === 0 &&
    countItems(unit, ORDERING_STACK_SIZE) < countItems(previousUnit, ORDERING_STACK_SIZE)
  );
}

/**
 * Lists every quantity that starts at `start`, shortest first: in "3 shulker shells", only the
 * caller can tell where the quantity ends.
 *
 *     quantity = term { "+" term | [conjunction] term in a smaller unit }
 *     term     = count [unit]
 */
export function listQuantityMatches(
  tokens: readonly Token[],
  start: number,
  { readCount = readNumber, conjunctions = [], separatorMeaning }: QuantityGrammar = {},
): QuantityMatch[] {
  const matches: QuantityMatch[] = [];
  let sum = ZERO_QUANTITY;
  let index = start;
  // Set unless a plus sign precedes the term: "3 stacks 12" is a sum, and "64 12" is two numbers.
  let previousUnit: Quantity | undefined;

  for (let count = readCount(tokens, index); count; count = readCount(tokens, index)) {
    const { value: unit, end } = readUnit(tokens, count.end) ?? { value: ONE_ITEM, end: count.end };
    if (previousUnit && !isSmallerUnit(unit, previousUnit)) break;
    if (end > count.end) {
      matches.push({ value: addQuantity(sum, ONE_ITEM, count.value), end: count.end });
    }
    const factor = resolveCount(count, getTokenText(tokens, index), unit, separatorMeaning);
    if (factor === undefined) {
      const grammar = { readCount, conjunctions, separatorMeaning: 'decimals' } as const;
      return listQuantityMatches(tokens, start, grammar).map((match) =>
        match.end < end ? match : { value: 'ambiguousSeparator', end: match.end },
      );
    }
    sum = addQuantity(sum, unit, factor);
    matches.push({ value: sum, end });

    const nextText = getTokenText(tokens, end);
    previousUnit = nextText === '+' ? undefined : unit;
    index = nextText === '+' || conjunctions.includes(nextText) ? end + 1 : end;
  }
  return matches;
}
