import { findLoadedRecipeBook } from '@village-planner/catalog/recipes';
import { expect, test } from 'vitest';
import { dispatchOps } from '../store/dispatch.ts';
import { createTestStore } from '../store/test-support/test-store.ts';
import { loadPlan, loadStockChanges } from './load-plan.ts';

const BRICKS = 'minecraft:stone_bricks';
const COBBLESTONE = 'minecraft:cobblestone';

test('an entry on a list without stock loads no recipes', async () => {
  const { store, worldId, listId, dispatch } = await createTestStore();
  // No other test of this file uses this version, so its recipes cannot be loaded already.
  const scope = { gameVersion: '26.2', enabledPacks: ['minecraft'] };
  await dispatch('world.update', scope);
  await dispatch('line.add', { itemId: BRICKS, amount: 100 });

  expect(await loadStockChanges(store, worldId, listId, BRICKS, 4)).toEqual([]);
  expect(findLoadedRecipeBook(scope)).toBeUndefined();
});

test('each of 20 queued entries sees the stock that the one before left', async () => {
  const { store, worldId, listId, dispatch } = await createTestStore();
  await dispatch('line.add', { itemId: BRICKS, amount: 100 });
  await dispatch('storage.collect', { itemId: COBBLESTONE, amount: 90 });
  const logBrick = () =>
    dispatchOps(store, worldId, async () => {
      const changes = await loadStockChanges(store, worldId, listId, BRICKS, 1);
      return [
        {
          kind: 'line.collect',
          args: { listId, itemId: BRICKS, amount: 1, craft: { amount: 1, changes } },
        },
      ];
    });

  await Promise.all(Array.from({ length: 20 }, logBrick));

  const { materials } = await loadPlan(store, worldId, listId);
  expect(materials).toContainEqual({ resourceId: COBBLESTONE, requiredAmount: 80, amount: 10 });
});
