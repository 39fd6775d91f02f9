import {
  amountSchema,
  customItemNameSchema,
  nameSchema,
  normalizeText,
  noteSchema,
  taskTitleSchema,
} from './fields.ts';

export type ParseResult<Value, Reason> = { ok: true; value: Value } | { ok: false; reason: Reason };
export type AmountError = 'empty' | 'negative' | 'fractional' | 'notNumeric' | 'tooLarge' | 'zero';
export type TextError = 'empty' | 'tooLong';

const PLAIN_INTEGER = /^\d+$/;
/** Groups of three digits with one consistent separator: "1,000", "1.000", "1 000", "1'000". */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*$/;
const NEGATIVE_NUMBER = /^[-−–]\s*[.,]?\d/;
const DECIMAL_NUMBER = /^[\d.,]*[.,]\d+$/;

/** Parses a typed amount from 0 to `LIMITS.amount`, in English or Spanish notation. */
export function parseAmount(input: string): ParseResult<number, AmountError> {
  const text = input.trim().replace(/^\+\s*(?=\d)/, '');
  if (text === '') return { ok: false, reason: 'empty' };
  if (NEGATIVE_NUMBER.test(text)) return { ok: false, reason: 'negative' };
  if (!PLAIN_INTEGER.test(text) && !GROUPED_INTEGER.test(text)) {
    return { ok: false, reason: DECIMAL_NUMBER.test(text) ? 'fractional' : 'notNumeric' };
  }
  const value = Number(text.replace(/\D/g, ''));
  return amountSchema.allows(value) ? { ok: true, value } : { ok: false, reason: 'tooLarge' };
}

/** Like `parseAmount`, but refuses 0. */
export function parseTarget(input: string): ParseResult<number, AmountError> {
  const result = parseAmount(input);
  return result.ok && result.value === 0 ? { ok: false, reason: 'zero' } : result;
}

const TEXT_SCHEMAS = {
  name: nameSchema,
  customItemName: customItemNameSchema,
  taskTitle: taskTitleSchema,
  note: noteSchema,
};

/** The maximum length of a field is `LIMITS[`${field}Length`]`. */
export type TextField = keyof typeof TEXT_SCHEMAS;

export function parseText(field: TextField, input: string): ParseResult<string, TextError> {
  const value = normalizeText(input);
  const reason = value === '' ? 'empty' : 'tooLong';
  return TEXT_SCHEMAS[field].allows(value) ? { ok: true, value } : { ok: false, reason };
}
