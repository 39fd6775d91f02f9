import { expect, test } from 'vitest';
import { sumLinesByItem } from './item-totals.ts';

test("one list's surplus does not lower another list's need", () => {
  const lines = [
    { itemId: 'stone', have: 30, target: 10 },
    { itemId: 'stone', have: 5, target: 20 },
  ];
  expect(sumLinesByItem(lines)).toEqual([
    { itemId: 'stone', have: 35, target: 30, remaining: 15, listCount: 2 },
  ]);
});

test('the item with the most remaining comes first', () => {
  const lines = [
    { itemId: 'stone', have: 95, target: 100 },
    { itemId: 'glass', have: 0, target: 20 },
  ];
  expect(sumLinesByItem(lines).map(({ itemId }) => itemId)).toEqual(['glass', 'stone']);
});
