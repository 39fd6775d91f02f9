import { expect, it } from 'vitest';
import { layOutGrid } from './grid-layout.ts';

it('centers a narrow pattern on a crafting table', () => {
  expect(layOutGrid({ width: 1, cells: [0, 1] })).toEqual([
    [null, 0, null],
    [null, 1, null],
    [null, null, null],
  ]);
});

it('keeps the size of a pattern that is larger than a crafting table', () => {
  expect(layOutGrid({ width: 5, cells: Array(20).fill(0) })).toEqual(
    Array(4).fill([0, 0, 0, 0, 0]),
  );
});
