import { expect, test } from 'vitest';
import { dispatchOps } from '../dispatch.ts';
import { createTestStore } from '../test-support/test-store.ts';
import { createIconOp, observeCustomIcons, observeCustomItemIds } from './custom-items.ts';
import { fetchQueryValue } from './live-query.ts';

test("a world's custom items are those of its lines and of Storage", async () => {
  const { store, worldId, dispatch } = await createTestStore();
  await dispatch('line.add', { itemId: 'custom:Widget', amount: 3 });
  await dispatch('storage.collect', { itemId: 'custom:Gadget', amount: 1 });

  expect(await fetchQueryValue(observeCustomItemIds(store, worldId))).toEqual([
    'custom:Gadget',
    'custom:Widget',
  ]);
});

test('a custom item has the icon that was chosen last', async () => {
  const { store, worldId } = await createTestStore();
  await dispatchOps(store, worldId, [createIconOp('custom:Widget', 'minecraft:piston')]);
  await dispatchOps(store, worldId, [createIconOp('custom:Widget', 'minecraft:hopper')]);

  expect(await fetchQueryValue(observeCustomIcons(store, worldId))).toEqual(
    new Map([['custom:Widget', 'minecraft:hopper']]),
  );
});
