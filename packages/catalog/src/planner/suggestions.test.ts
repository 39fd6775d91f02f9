import { expect, test } from 'vitest';
import { createPlan, createSilkTouchChoice, createSuggestionTasks } from './index.ts';
import { baseBook, createPlanRequest } from './test-support/plans.ts';

function suggestHabits(goals, options?) {
  const request = createPlanRequest(goals, options);
  return createSuggestionTasks(createPlan(baseBook, request), request)
    .flatMap((runTask) => runTask() ?? [])
    .sort((left, right) => right.savedAmount - left.savedAmount);
}

test('each habit is offered on the row that it shortens most', () => {
  expect(
    suggestHabits({ iron_block: 1000, snow_block: 500, cobblestone_stairs: 1000 }),
  ).toMatchObject([
    {
      habit: { kind: 'farm', itemId: 'minecraft:iron_ingot' },
      itemId: 'minecraft:raw_iron',
      savedAmount: 9000,
    },
    { habit: { kind: 'silkTouch' }, itemId: 'minecraft:snowball', savedAmount: 2000 },
    { habit: { kind: 'stonecutter' }, itemId: 'minecraft:cobblestone', savedAmount: 500 },
  ]);
});

test('a small saving is not offered', () => {
  expect(suggestHabits({ anvil: 1, snow_block: 10 })).toEqual([]);
});

test('a habit that is on is not offered', () => {
  expect(suggestHabits({ snow_block: 500 }, { choices: [createSilkTouchChoice(true)] })).toEqual(
    [],
  );
});
