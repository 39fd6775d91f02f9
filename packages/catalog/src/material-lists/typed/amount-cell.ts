import {
  getTokenText,
  readUnit,
  tokenize,
  ZERO_QUANTITY,
  type SeparatorMeaning,
  type Token,
} from '@village-planner/domain/quantities';
import { BLOCK_WORDS } from '../names/match-name.ts';
import { IMPORT_LIMITS } from '../rows/limits.ts';
import { listAmounts, NO_AMOUNT, type Amount } from './amounts.ts';
import { MULTIPLICATION_SIGNS } from './counts.ts';
import { isRemarkStart, splitRemarks } from './remarks.ts';

/** A stack, a shulker box or a double chest, as the grammar spells them. */
export type BulkUnit = 'stack' | 'sb' | 'dc';

export interface AmountCell {
  readonly amount: Amount;
  readonly remarks: readonly string[];
  readonly isInBlocks?: boolean;
  /** An amount that cannot be an entry too, as "2 shulker boxes" and "64 - stone" can. */
  readonly isBare?: boolean;
}

const DIGITS_PATTERN = /^\d{1,9}$/;
/** "(3 x 64 + 5)". A plain number in brackets is an accountant's negative. */
const BRACKETED_PATTERN = /^\((?=.*[a-z×])([^()]+)\)$/i;
export const BLANK_PATTERN = /^[\s–—-]*$/;
const CONTAINER_PATTERN = /box|shulker|chest|caja|cofre/i;

/** Puts `unit` after the first term, so that "3 + 12" under Stacks is 3 stacks and 12 items. */
function insertUnit(tokens: readonly Token[], unit: BulkUnit): readonly Token[] {
  const hasOwnUnit = tokens.some(
    ({ text }, index) =>
      (text !== 'k' && readUnit(tokens, index) && tokens[index - 1]?.kind === 'number') ||
      (MULTIPLICATION_SIGNS.has(text) && index > 0 && tokens[index + 1]?.kind === 'number'),
  );
  const amountEnd = listAmounts(tokens, 0).at(-1)?.end;
  if (hasOwnUnit || amountEnd === undefined) return tokens;
  const plusIndex = tokens.findIndex(({ text }, index) => text === '+' && index > 0);
  const index = plusIndex > 0 ? Math.min(plusIndex, amountEnd) : amountEnd;
  const offset = tokens[index - 1]?.end ?? 0;
  const unitToken: Token = { kind: 'word', text: unit, start: offset, end: offset };
  return [...tokens.slice(0, index), unitToken, ...tokens.slice(index)];
}

/**
 * Reads text that holds no name. `unit` applies unless the text has its own.
 *
 *     cell = amount { remark }
 */
export function readAmountCell(
  text: string,
  unit?: BulkUnit,
  separatorMeaning?: SeparatorMeaning,
): AmountCell {
  if (!unit && DIGITS_PATTERN.test(text)) {
    const quantity = { ...ZERO_QUANTITY, items: Number(text) };
    return { amount: { quantity }, remarks: [], isBare: true };
  }
  if (BLANK_PATTERN.test(text)) return { amount: NO_AMOUNT, remarks: [] };

  const writtenTokens =
    text.length > IMPORT_LIMITS.rowLength ? [] : tokenize(text.replace(BRACKETED_PATTERN, ' $1'));
  const tokens = unit ? insertUnit(writtenTokens, unit) : writtenTokens;
  const match = listAmounts(tokens, 0, separatorMeaning).findLast(
    ({ end }) => end === tokens.length || isRemarkStart(tokens, end),
  );
  if (!match) return { amount: { quantity: 'notNumeric' }, remarks: [] };
  return {
    amount: match.value,
    remarks: splitRemarks(text, tokens, match.end),
    isInBlocks: BLOCK_WORDS.has(getTokenText(tokens, match.end - 1)),
    isBare: match.end === tokens.length && !CONTAINER_PATTERN.test(text),
  };
}
