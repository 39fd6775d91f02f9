import { countItems, listQuantityMatches, tokenize } from '../quantities/index.ts';
import {
  amountSchema,
  coordinatesSchema,
  customItemNameSchema,
  joinedNoteSchema,
  nameSchema,
  normalizeText,
  noteSchema,
  taskTitleSchema,
} from './fields.ts';

export type ParseResult<Value, Reason> = { ok: true; value: Value } | { ok: false; reason: Reason };
/** `ambiguousSeparator`: "1.500 stacks" may be one and a half stacks, or 1,500. */
export type AmountError =
  'empty' | 'negative' | 'fractional' | 'notNumeric' | 'ambiguousSeparator' | 'tooLarge' | 'zero';
export type TextError = 'empty' | 'tooLong';

const NEGATIVE_NUMBER = /^[-−–]\s*[.,]?\d/;
const DECIMAL_NUMBER = /^[\d.,]*[.,](\d{1,2}|\d{4,})$/;

/**
 * Parses a typed amount from 0 to `LIMITS.amount`, in English or Spanish notation. With a
 * `stackSize`, it also takes stacks and shulker boxes: "3 stacks + 12" or "2 sb 22 st 57".
 */
export function parseAmount(input: string, stackSize?: number): ParseResult<number, AmountError> {
  const text = input.trim().replace(/^\+\s*(?=\d)/, '');
  if (text === '') return { ok: false, reason: 'empty' };
  if (NEGATIVE_NUMBER.test(text)) return { ok: false, reason: 'negative' };
  // Even "1.00", which is more likely a mistyped thousand than a 1.
  if (DECIMAL_NUMBER.test(text)) return { ok: false, reason: 'fractional' };

  const tokens = tokenize(text);
  const match = listQuantityMatches(tokens, 0).at(-1);
  if (match?.end !== tokens.length) return { ok: false, reason: 'notNumeric' };
  const quantity = match.value;
  if (typeof quantity === 'string') return { ok: false, reason: quantity };
  if (stackSize === undefined && quantity.stacks + quantity.shulkerBoxes > 0) {
    return { ok: false, reason: 'notNumeric' };
  }
  const value = countItems(quantity, stackSize ?? 1);
  if (!Number.isInteger(value)) return { ok: false, reason: 'fractional' };
  return amountSchema.allows(value) ? { ok: true, value } : { ok: false, reason: 'tooLarge' };
}

/** Like `parseAmount`, but refuses 0. */
export function parseTarget(input: string, stackSize?: number): ParseResult<number, AmountError> {
  const result = parseAmount(input, stackSize);
  return result.ok && result.value === 0 ? { ok: false, reason: 'zero' } : result;
}

const TEXT_SCHEMAS = {
  name: nameSchema,
  customItemName: customItemNameSchema,
  taskTitle: taskTitleSchema,
  note: noteSchema,
  joinedNote: joinedNoteSchema,
  coordinates: coordinatesSchema,
};

/** The maximum length of a field is `LIMITS[`${field}Length`]`. */
export type TextField = keyof typeof TEXT_SCHEMAS;

export function parseText(field: TextField, input: string): ParseResult<string, TextError> {
  const value = normalizeText(input);
  const reason = value === '' ? 'empty' : 'tooLong';
  return TEXT_SCHEMAS[field].allows(value) ? { ok: true, value } : { ok: false, reason };
}
