import { expect, test } from 'vitest';
import { parseAmount, parseTarget, parseText } from './user-input.ts';

test.each([
  ['0', 0],
  [' 64 ', 64],
  ['+16', 16],
  ['007', 7],
  ['1,000', 1000],
  ['1.000', 1000],
  ['1 000', 1000],
  ['1.000.000', 1_000_000],
])('parseAmount reads %j as %i', (input, value) => {
  expect(parseAmount(input)).toEqual({ ok: true, value });
});

test.each([
  ['', 'empty'],
  ['-5', 'negative'],
  ['−5', 'negative'],
  ['1.5', 'fractional'],
  ['0,500', 'fractional'],
  ['1,000.500', 'fractional'],
  ['ten', 'notNumeric'],
  ['1e3', 'notNumeric'],
  ['6 4', 'notNumeric'],
  ['1000001', 'tooLarge'],
  ['9'.repeat(400), 'tooLarge'],
])('parseAmount refuses %j as %s', (input, reason) => {
  expect(parseAmount(input)).toEqual({ ok: false, reason });
});

test('parseTarget refuses zero', () => {
  expect(parseTarget('0')).toEqual({ ok: false, reason: 'zero' });
});

test('parseText returns one trimmed line', () => {
  expect(parseText('name', '  Town\r\nhall\0 ')).toEqual({ ok: true, value: 'Town hall' });
});

test('parseText counts graphemes', () => {
  expect(parseText('name', '👩‍👩‍👧‍👦'.repeat(40)).ok).toBe(true);
  expect(parseText('name', '👩‍👩‍👧‍👦'.repeat(41))).toEqual({ ok: false, reason: 'tooLong' });
});

test('only a note may be empty', () => {
  expect(parseText('name', '  ')).toEqual({ ok: false, reason: 'empty' });
  expect(parseText('note', '  ')).toEqual({ ok: true, value: '' });
});
