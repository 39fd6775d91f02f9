import type { Match } from './phrases.ts';
import { getTokenText, isAttached, type Token } from './tokenize.ts';

export interface NumberMatch extends Match<number> {
  /** The other reading of a number such as "1.500", whose `value` is 1500. */
  readonly decimalValue?: number;
}

const INTEGER_PATTERN = /^\d+$/;
const DECIMAL_PATTERN = /^\d+([.,]\d+)?(e\+\d+)?$/;
/** Groups of three digits with one separator, then any decimals after another: "1,200.50". */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const SINGLE_SEPARATOR_PATTERN = /^\d+[.,]\d+$/;
const FIRST_GROUP_PATTERN = /^[1-9]\d{0,2}$/;
const LATER_GROUP_PATTERN = /^\d{3}([.,]\d+)?$/;

/** The "200" of "1 200", but not the "256" of "1 256k". */
function isLaterGroup(tokens: readonly Token[], index: number): boolean {
  return (
    LATER_GROUP_PATTERN.test(getTokenText(tokens, index)) &&
    tokens[index]?.start === (tokens[index - 1]?.end ?? 0) + 1 &&
    !(isAttached(tokens, index + 1) && getTokenText(tokens, index + 1) === 'k')
  );
}

/** Clamped, because zero times an infinite count is NaN. */
function parseDigits(text: string): number {
  return Math.min(Number(text.replace(',', '.')), Number.MAX_SAFE_INTEGER);
}

/** Reads digits in English or Spanish notation: "1200", "1,200", "1 200", "1.5" or "1,5". */
export function readNumber(tokens: readonly Token[], start: number): NumberMatch | undefined {
  if (tokens[start]?.kind !== 'number') return undefined;
  let text = getTokenText(tokens, start);
  let end = start + 1;
  if (FIRST_GROUP_PATTERN.test(text)) {
    while (isLaterGroup(tokens, end)) text += ` ${getTokenText(tokens, end++)}`;
  }
  if (INTEGER_PATTERN.test(text)) return { value: parseDigits(text), end };

  const [, groups, , decimals = '0'] = GROUPED_PATTERN.exec(text) ?? [];
  if (groups === undefined) {
    return DECIMAL_PATTERN.test(text) ? { value: parseDigits(text), end } : undefined;
  }
  const value = parseDigits(`${groups.replace(/\D/g, '')}.${decimals}`);
  return SINGLE_SEPARATOR_PATTERN.test(text)
    ? { value, decimalValue: parseDigits(text), end }
    : { value, end };
}
