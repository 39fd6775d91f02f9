import { findLoadedRecipeBook } from '@village-planner/catalog/recipes';
import { expect, test } from 'vitest';
import { dispatchOps } from '../store/dispatch.ts';
import { createTestStore } from '../store/test-support/test-store.ts';
import { createEntryOps } from './entry-ops.ts';
import { loadPlan } from './load-plan.ts';

const BRICKS = 'minecraft:stone_bricks';
const COBBLESTONE = 'minecraft:cobblestone';
const ONE_MORE = { mode: 'collected', amount: 1 };

test('an entry in a world with nothing spare loads no recipes', async () => {
  const { store, worldId, listId, dispatch } = await createTestStore();
  // No other test of this file uses this version, so its recipes cannot be loaded already.
  const scope = { gameVersion: '26.2', enabledPacks: ['minecraft'] };
  await dispatch('world.update', scope);
  await dispatch('line.add', { itemId: BRICKS, amount: 100 });

  await createEntryOps(store, { worldId, listId, kind: 'line', itemId: BRICKS }, ONE_MORE);

  expect(findLoadedRecipeBook(scope)).toBeUndefined();
});

test('each of 20 queued entries sees the Storage that the one before left', async () => {
  const { store, worldId, listId, dispatch } = await createTestStore();
  await dispatch('line.add', { itemId: BRICKS, amount: 100 });
  await dispatch('storage.collect', { itemId: COBBLESTONE, amount: 90 });
  const logBrick = () =>
    dispatchOps(store, worldId, () =>
      createEntryOps(store, { worldId, listId, kind: 'line', itemId: BRICKS }, ONE_MORE),
    );

  await Promise.all(Array.from({ length: 20 }, logBrick));

  const { materials } = await loadPlan(store, { worldId, listIds: [listId] });
  expect(materials).toContainEqual(
    expect.objectContaining({ resourceId: COBBLESTONE, requiredAmount: 80, amount: 10 }),
  );
});
