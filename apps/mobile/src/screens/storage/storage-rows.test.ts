import { expect, test } from 'vitest';
import { listHeldItemIds, rankMatches, sortRows } from './storage-rows.ts';

const ROWS = [
  { name: 'Sand', have: 128, stackSize: 64 },
  { name: 'Egg', have: 48, stackSize: 16 },
  { name: 'Tuff', have: 5, stackSize: 64 },
];

test.each([
  ['name', 'ascending', ['Egg', 'Sand', 'Tuff']],
  ['have', 'ascending', ['Tuff', 'Egg', 'Sand']],
  ['stacks', 'descending', ['Egg', 'Sand', 'Tuff']],
])('sorts by %s, %s', (key, direction, expected) => {
  const rows = sortRows(ROWS, { key, direction }, new Intl.Collator('en'));
  expect(rows.map(({ name }) => name)).toEqual(expected);
});

test('lists the items that have an amount, a note or a surplus', () => {
  const items = [
    { itemId: 'sand', have: 5, note: '' },
    { itemId: 'tuff', have: 0, note: 'Barrel 3' },
    { itemId: 'dirt', have: 0, note: '' },
  ];
  expect(listHeldItemIds(items, new Map([['stone', 2]]))).toEqual(['sand', 'tuff', 'stone']);
});

test('ranks an equal name above the held items that only contain it', () => {
  const itemIds = rankMatches(['tuff_bricks'], ['tuff_slab', 'tuff'], (id) => id === 'tuff');
  expect(itemIds).toEqual(['tuff', 'tuff_bricks', 'tuff_slab']);
});
