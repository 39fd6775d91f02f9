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

test.each([
  ['3 stacks + 12', 64, 204],
  ['3st+12', 64, 204],
  ['2 SB', 64, 3456],
  ['2 sb 22 st 57', 64, 4921],
  ['2 shulker boxes + 1 stack + 5', 64, 3525],
  ['2 cajas de shulker + 2 pilas', 64, 3584],
  ['64 + 12', 64, 76],
  ['1,5 stacks', 64, 96],
  ['1.125 stacks', 64, 72],
  ['1 stack + 1,000', 64, 1064],
  ['2 stacks', 16, 32],
  ['1 sb 3', 1, 30],
])('parseAmount reads %j at a stack size of %i as %i', (input, stackSize, value) => {
  expect(parseAmount(input, stackSize)).toEqual({ ok: true, value });
});

test.each([
  ['-2 stacks', 'negative'],
  ['3 stacks - 5', 'notNumeric'],
  ['3 stacks + -5', 'notNumeric'],
  ['3 stacks +', 'notNumeric'],
  ['3 stacks 2 stacks', 'notNumeric'],
  ['3 x 64', 'notNumeric'],
  ['about 20', 'notNumeric'],
  ['a stack', 'notNumeric'],
  ['3 stacks of stone', 'notNumeric'],
  ['1.3 stacks', 'fractional'],
  ['1.00', 'fractional'],
  ['1.500 stacks + 2', 'ambiguousSeparator'],
  ['600 sb', 'tooLarge'],
])('parseAmount with a stack size refuses %j as %s', (input, reason) => {
  expect(parseAmount(input, 64)).toEqual({ ok: false, reason });
});

test('parseAmount refuses stacks without a stack size', () => {
  expect(parseAmount('2 stacks')).toEqual({ ok: false, reason: 'notNumeric' });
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
