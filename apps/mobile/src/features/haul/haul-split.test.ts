import { expect, test } from 'vitest';
import { createSplit } from './haul-split.ts';

const LINES = [
  { listId: 'smithy', itemId: 'minecraft:cobblestone', have: 300, target: 374 },
  { listId: 'hall', itemId: 'minecraft:cobblestone', have: 0, target: 640 },
];

function splitAmount(amount, ...shareTexts) {
  return createSplit(amount, LINES, 64, new Map(shareTexts));
}

function listAmounts({ shares }) {
  return shares.map(({ amount }) => amount);
}

test('fills the lines in order', () => {
  expect(listAmounts(splitAmount(204))).toEqual([74, 130, 0]);
});

test('gives Storage what no line lacks', () => {
  expect(listAmounts(splitAmount(1_000))).toEqual([74, 640, 286]);
});

test('marks the shares that complete their lines', () => {
  expect(splitAmount(204).shares.map((share) => share.completesLine)).toEqual([true, false, false]);
});

test.each([
  ['smithy', '10', [10, 194, 0]],
  ['smithy', '', [0, 204, 0]],
  ['hall', '100', [74, 100, 30]],
  ['hall', '3 stacks + 2', [10, 194, 0]],
  [null, '200', [4, 0, 200]],
])('redistributes the rest when the share of %s is %j', (listId, text, expected) => {
  expect(listAmounts(splitAmount(204, [listId, text]))).toEqual(expected);
});

test('refuses shares that exceed the amount', () => {
  expect(splitAmount(204, ['hall', '300'])).toMatchObject({ sum: 300, isValid: false });
});

test('refuses shares that leave part of the amount without a destination', () => {
  expect(splitAmount(1_000, [null, '0'])).toMatchObject({ sum: 714, isValid: false });
});

test('refuses a negative share', () => {
  expect(splitAmount(204, ['smithy', '-5']).isValid).toBe(false);
});
