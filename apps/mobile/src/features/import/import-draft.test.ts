import { expect, test } from 'vitest';
import { listCorrectedRows } from './import-draft.ts';

test('rows kept as "Widget" and "widget" become one custom item', () => {
  const list = { rows: [{ itemId: null }, { itemId: null }] };
  const corrections = [
    { index: 0, itemId: 'custom:Widget' },
    { index: 1, itemId: 'custom:widget' },
  ];

  expect(listCorrectedRows({ list, corrections }).map(({ itemId }) => itemId)).toEqual([
    'custom:Widget',
    'custom:Widget',
  ]);
});
