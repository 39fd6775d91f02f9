import { expect, test } from 'vitest';
import { groupEntries } from './haul-items.ts';

function listAmounts(itemId, amounts) {
  const entries = amounts.map((amount, start) => ({ itemId, amount, start }));
  return groupEntries(entries).map(({ amount }) => amount);
}

test('sums the entries of one item', () => {
  expect(listAmounts('minecraft:sand', [64, 12])).toEqual([76]);
});

test('keeps entries of unknown items apart', () => {
  expect(listAmounts(null, [64, 12])).toEqual([64, 12]);
});

test('reports an unreadable amount instead of omitting it from the sum', () => {
  expect(listAmounts('minecraft:sand', [64, 'negative'])).toEqual(['negative']);
});

test('refuses a sum over the limit of one entry', () => {
  expect(listAmounts('minecraft:sand', [1_000_000, 1])).toEqual(['tooLarge']);
});
