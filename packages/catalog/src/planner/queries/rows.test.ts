import { describe, expect, test } from 'vitest';
import {
  createMemberChoice,
  createPlan,
  createPurposes,
  findAnyKind,
  getPlanProgress,
  listMemberSelections,
  sumLoad,
  WOOD_INGREDIENT_KEY,
} from '../index.ts';
import { baseBook, createLines, expandId, planAmounts, shortenId } from '../test-support/plans.ts';

describe('purposes', () => {
  const lines = [
    ...createLines({ sand: 80 }, 'harbor'),
    ...createLines({ glass: 40, glass_pane: 160, chest: 1 }, 'hall'),
  ];
  const getPurposes = (spare?) =>
    createPurposes(createPlan(baseBook, { lines, spare: new Map(spare) }));

  test('a material is for the goals above it, the largest share first', () => {
    expect(getPurposes().getPurpose('minecraft:sand')).toEqual({
      isGoal: true,
      goalItemIds: ['minecraft:glass_pane', 'minecraft:glass'],
    });
  });

  test('fuel is for what is smelted', () => {
    expect(getPurposes().getPurpose('minecraft:coal').goalItemIds.map(shortenId)).toEqual([
      'glass_pane',
      'glass',
    ]);
  });

  test('the split by list gives spare items to the earlier list', () => {
    expect(
      getPurposes([['minecraft:sand', 90]]).splitByList('minecraft:sand', ['harbor', 'hall']),
    ).toEqual([
      { listId: 'harbor', requiredAmount: 80, amount: 0 },
      { listId: 'hall', requiredAmount: 100, amount: 90 },
    ]);
  });
});

test.each([
  [{ chest: 8, smoker: 1 }, 'oak_log', 'log'],
  [{ barrel: 1, ladder: 3 }, 'oak_log', 'log'],
  [{ chest: 8, oak_stairs: 4 }, 'oak_log', undefined],
  [{ furnace: 1 }, 'cobblestone', 'cobblestone'],
  [{ furnace: 1, stone: 1 }, 'cobblestone', undefined],
  [{ painting: 1 }, 'white_wool', 'wool'],
])('for %o the row of %s is any %s', (goals, id, expectedKind) => {
  expect(findAnyKind(planAmounts(baseBook, goals).plan, expandId(id))).toBe(expectedKind);
});

test.each(['spruce_log', 'spruce_planks', 'chest'])(
  'with spruce chosen, the row of %s offers the wood',
  (id) => {
    const choices = [createMemberChoice(WOOD_INGREDIENT_KEY, 'minecraft:spruce_planks')];
    const [selection] = listMemberSelections(
      planAmounts(baseBook, { chest: 1 }, { choices }).plan,
      expandId(id),
    );
    expect(selection).toMatchObject({
      ingredient: { key: WOOD_INGREDIENT_KEY },
      memberId: 'minecraft:spruce_planks',
    });
  },
);

test('raw materials count as gathered whether they are spare or already crafted', () => {
  const [bread] = createLines({ bread: 100 });
  const plan = createPlan(baseBook, {
    lines: [{ ...bread, have: 25 }],
    spare: new Map([['minecraft:wheat', 75]]),
  });
  expect(getPlanProgress(plan, () => 64)).toEqual({
    gatheredFraction: 0.5,
    missingAmount: 150,
    missingStackCount: 3,
    missingSlotCount: 3,
    stepCount: 1,
  });
});

test('the row of a complete line keeps its name', () => {
  const itemId = 'minecraft:white_wool';
  const plan = createPlan(baseBook, { lines: [{ listId: 'hall', itemId, have: 8, target: 8 }] });
  expect(findAnyKind(plan, itemId)).toBeUndefined();
});

test('a few of each of three items are one stack, but fill three slots', () => {
  const materials = ['sand', 'coal', 'tuff'].map((resourceId) => ({ resourceId, amount: 10 }));
  expect(sumLoad(materials, () => 64)).toEqual({
    missingAmount: 30,
    missingStackCount: 1,
    missingSlotCount: 3,
  });
});
