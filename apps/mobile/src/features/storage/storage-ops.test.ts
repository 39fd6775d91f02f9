import { expect, test } from 'vitest';
import { createStorageOps } from './storage-ops.ts';

const SAND = { itemId: 'minecraft:sand', have: 64, note: 'Barrel 3' };

test.each([
  [{ mode: 'collected', amount: 64 }, 'storage.collect', { amount: 64 }],
  [{ mode: 'total', amount: 0 }, 'storage.setHave', { have: 0 }],
  [{ mode: 'total', note: '' }, 'storage.update', { note: '' }],
])('turns %j into one %s op', (entry, kind, args) => {
  expect(createStorageOps(SAND, entry)).toEqual([{ kind, args: { itemId: SAND.itemId, ...args } }]);
});

test('creates no op for the amount and note that Storage has', () => {
  expect(createStorageOps(SAND, { mode: 'total', amount: 64, note: 'Barrel 3' })).toEqual([]);
});
