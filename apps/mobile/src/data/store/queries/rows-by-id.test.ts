import { expect, test } from 'vitest';
import { listChangedIds, patchRows } from './rows-by-id.ts';

const createMap = (entries) => new Map(Object.entries(entries));
const ROWS = createMap({ stone: 1, sand: 2, glass: 3 });

test('a patch adds, changes and deletes rows in a copy', () => {
  const patchedRows = patchRows(ROWS, createMap({ dirt: 4, sand: 5, glass: null }));
  expect(patchedRows).toEqual(createMap({ stone: 1, sand: 5, dirt: 4 }));
  expect(ROWS.get('sand')).toBe(2);
});

test('an empty patch keeps the identity of the rows', () => {
  expect(patchRows(ROWS, new Map())).toBe(ROWS);
});

test('the changed ids after one patch are those of the patch', () => {
  expect(listChangedIds(ROWS, patchRows(ROWS, createMap({ sand: 5 })))).toEqual(['sand']);
});

test('the changed ids after two patches are those of both', () => {
  const rows = patchRows(patchRows(ROWS, createMap({ glass: null })), createMap({ sand: 5 }));
  expect(listChangedIds(ROWS, rows)).toEqual(['sand', 'glass']);
});
