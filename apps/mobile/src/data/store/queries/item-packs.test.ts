import { expect, test } from 'vitest';
import { createTestStore } from '../test-support/test-store.ts';
import { observeItemPackIds } from './item-packs.ts';
import { fetchQueryValue } from './live-query.ts';

test.each([
  ['an enabled pack', 'world.update', { addedPacks: ['create'] }],
  ['a line of a pack that is off', 'line.add', { itemId: 'create:cogwheel', amount: 1 }],
  ['Storage of a pack that is off', 'storage.collect', { itemId: 'create:cogwheel', amount: 1 }],
])("a world with %s needs that pack's items, and no other mod's", async (_case, kind, args) => {
  const { store, worldId, dispatch } = await createTestStore();
  await dispatch(kind, args);
  expect(await fetchQueryValue(observeItemPackIds(store, worldId))).toEqual([
    'minecraft',
    'create',
  ]);
});
