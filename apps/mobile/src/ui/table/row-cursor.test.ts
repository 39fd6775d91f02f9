import { expect, test } from 'vitest';
import { findAdjacentRowId } from './row-cursor.ts';

const ROW_IDS = ['sand', 'tuff', 'glass'];

test('moves by the offset', () => {
  expect(findAdjacentRowId(ROW_IDS, 'tuff', 1)).toBe('glass');
  expect(findAdjacentRowId(ROW_IDS, 'tuff', -1)).toBe('sand');
});

test('stops at both ends', () => {
  expect(findAdjacentRowId(ROW_IDS, 'glass', 1)).toBe('glass');
  expect(findAdjacentRowId(ROW_IDS, 'sand', -1)).toBe('sand');
});

test('starts at the first row when a filter has removed the current row', () => {
  expect(findAdjacentRowId(ROW_IDS, 'calcite', 1)).toBe('sand');
});
