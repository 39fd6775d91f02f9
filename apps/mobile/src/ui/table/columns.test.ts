import { expect, test } from 'vitest';
import { fitColumns, getNextSort, mergeSpannedColumns } from './columns.ts';

const COLUMNS = [
  { key: 'item', label: 'Item', width: 200 },
  { key: 'stacks', label: 'In stacks', width: 100, isOptional: true },
  { key: 'note', label: 'Note', width: 100, isOptional: true },
  { key: 'left', label: 'Left', width: 60, firstSortDirection: 'descending' },
];

test.each([
  [460, ['item', 'stacks', 'note', 'left']],
  [459, ['item', 'stacks', 'left']],
  [100, ['item', 'left']],
])('a table %i points wide keeps the columns %j', (width, expectedKeys) => {
  expect(fitColumns(COLUMNS, width).map(({ key }) => key)).toEqual(expectedKeys);
});

test("a spanned column widens the previous column's cell", () => {
  const columns = [COLUMNS[0], { ...COLUMNS[3], isSpanned: true }];

  expect(mergeSpannedColumns(columns)).toEqual([{ ...COLUMNS[0], width: 260, columnSpan: 2 }]);
});

test('presses on a header sort, reverse and then restore the default order', () => {
  const firstSort = getNextSort(COLUMNS[3], null);
  const secondSort = getNextSort(COLUMNS[3], firstSort);

  expect([firstSort, secondSort, getNextSort(COLUMNS[3], secondSort)]).toEqual([
    { key: 'left', direction: 'descending' },
    { key: 'left', direction: 'ascending' },
    null,
  ]);
});
