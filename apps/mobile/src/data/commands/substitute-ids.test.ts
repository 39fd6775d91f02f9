import { createPlan } from '@village-planner/catalog/planner';
import { loadRecipeBook } from '@village-planner/catalog/recipes';
import { expect, test } from 'vitest';
import { listSubstituteIds } from './substitute-ids.ts';

const book = await loadRecipeBook({ gameVersion: '26.2' });

function planGoal(itemId, spare = new Map()) {
  return createPlan(book, { lines: [{ itemId, target: 4, have: 0 }], spare });
}

test.each([
  ['minecraft:chest', 'minecraft:oak_log'],
  ['minecraft:campfire', 'minecraft:oak_log'],
  ['minecraft:furnace', 'minecraft:cobblestone'],
  ['minecraft:painting', 'minecraft:white_wool'],
])('for %s, each substitute covers the row of %s', (goalId, itemId) => {
  const substituteIds = listSubstituteIds(planGoal(goalId), itemId);
  const rejectedIds = substituteIds.filter((substituteId) =>
    planGoal(goalId, new Map([[substituteId, 640]])).materials.some(
      ({ resourceId, amount }) => resourceId === itemId && amount > 0,
    ),
  );
  expect(substituteIds.length).toBeGreaterThan(2);
  expect(rejectedIds).toEqual([]);
});

test('an item that a recipe names has no substitute', () => {
  expect(listSubstituteIds(planGoal('minecraft:oak_stairs'), 'minecraft:oak_log')).toEqual([
    'minecraft:oak_log',
  ]);
});
