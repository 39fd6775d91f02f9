import { describe, expect, test } from 'vitest';
import { loadRecipeBook } from '../recipes/index.ts';
import { createPlan, createSourceChoice, getPurpose } from './index.ts';
import { addCustomRecipes } from './test-support/custom-recipes.ts';
import { findPlanDefect } from './test-support/plan-defects.ts';
import { createPlanRequest, planAmounts } from './test-support/plans.ts';
import { createTestList } from './test-support/test-list.ts';

const baseBook = await loadRecipeBook({ gameVersion: '1.21.1', enabledPacks: ['minecraft'] });

const COAL_FROM_BLOCK = [createSourceChoice('minecraft:coal', 'minecraft:coal')];
const COAL_FROM_ORE = [
  createSourceChoice('minecraft:coal', 'minecraft:coal_from_smelting_coal_ore'),
];
const DONE = { mode: 'done' } as const;

/** A recipe that turns one `inputId` into a `test:gem`, with 5 coal as a by-product. */
function addGemRecipe(inputId: string) {
  return addCustomRecipes(baseBook, {
    'test:gem': { inputs: { [inputId]: 1 }, byProducts: { coal: 5 } },
  });
}

describe('coal from a block', () => {
  const choices = COAL_FROM_BLOCK;

  test('is crafted before the furnace runs', () => {
    const { runCounts } = planAmounts(baseBook, { glass: 8, coal: 1 }, { choices });
    expect(Object.keys(runCounts)).toEqual(['coal', 'glass']);
  });

  test('replaces the fuel, and the rest is left over', () => {
    const { plan, leftovers } = planAmounts(baseBook, { torch: 4, glass: 24 }, { choices });
    expect(plan.fuel).toBeNull();
    expect(leftovers.coal).toBe(5);
  });

  test('is crafted for the fuel too', () => {
    const goals = { torch: 4, glass: 80 };
    const { plan, gather, leftovers } = planAmounts(baseBook, goals, { choices });
    expect(plan.fuel).toBeNull();
    expect(gather.coal_block).toBe(2);
    expect(leftovers.coal).toBe(7);
  });

  test('is crafted for the smelting of all steps, rounded up once', () => {
    const { gather } = planAmounts(baseBook, { coal: 8, glass: 4, stone: 4 }, { choices });
    expect(gather.coal_block).toBe(1);
  });

  test('is not crafted for the fuel that is in stock', () => {
    const stock = { coal: 2 };
    const { plan, gather } = planAmounts(baseBook, { torch: 4, glass: 80 }, { choices, stock });
    expect(gather.coal_block).toBe(1);
    expect(plan.fuel).toMatchObject({ amount: 0, requiredAmount: 1 });
  });

  test('is not crafted when no goal or recipe takes coal', () => {
    expect(planAmounts(baseBook, { glass: 80 }, { choices }).plan.fuel?.amount).toBe(10);
  });

  test('names the smelted goals as its purpose', () => {
    const { plan } = planAmounts(baseBook, { torch: 4, glass: 80 }, { choices });
    const { goalItemIds } = getPurpose(plan, 'minecraft:coal_block');
    expect(goalItemIds).toEqual(['minecraft:glass', 'minecraft:torch']);
  });
});

describe('coal that is smelted', () => {
  const choices = COAL_FROM_ORE;

  test('leaves all fuel to gather', () => {
    const { plan, gather } = planAmounts(baseBook, { torch: 4, glass: 64 }, { choices });
    expect(gather.coal_ore).toBe(1);
    expect(plan.fuel?.amount).toBe(9);
  });

  test('takes its fuel from stock before stock replaces a run', () => {
    const { plan, gather } = planAmounts(baseBook, { coal: 16 }, { choices, stock: { coal: 3 } });
    expect(gather).toEqual({ coal_ore: 15 });
    expect(plan.fuel).toMatchObject({ amount: 0, requiredAmount: 2 });
  });

  test('needs its last run although that run burns a whole coal', () => {
    expect(findPlanDefect(baseBook, createPlanRequest({ torch: 36 }, { choices }))).toBeNull();
  });
});

describe('coal as a by-product', () => {
  test('fuels later steps, but not a step that its own step depends on', () => {
    const { book, choices } = addGemRecipe('glass');
    const { plan, leftovers } = planAmounts(book, { stone: 23, 'test:gem': 1 }, { choices });
    expect(plan.fuel?.amount).toBe(1);
    expect(leftovers).toEqual({ coal: 3 });
  });

  test('fuels the furnace that smelts more coal', () => {
    const { book, choices } = addGemRecipe('dirt');
    const options = { choices: [...choices, ...COAL_FROM_ORE] };
    const { runCounts } = planAmounts(book, { coal: 13, 'test:gem': 1 }, options);
    expect(Object.keys(runCounts)).toEqual(['test:gem', 'coal']);
  });
});

test('an entry on gathered coal that no step supplies keeps the steps', () => {
  const goals = { coal: 5, glass: 80 };
  const plan = createPlan(baseBook, createPlanRequest(goals));
  const nextPlan = createPlan(baseBook, createPlanRequest(goals, { stock: { coal: 7 } }), plan);
  expect(nextPlan.steps).toBe(plan.steps);
});

describe('logging', () => {
  test('a goal burns the surplus of the coal that it crafts', async () => {
    const stock = { coal_block: 1, stick: 1, raw_iron: 1 };
    const list = await createTestList(baseBook, { lantern: 1 }, stock, COAL_FROM_BLOCK);
    await list.logGoal('lantern', 1);
    expect(list.getStock().coal).toBe(7);
  });

  test('a smelted goal uses up the blocks that its fuel is crafted from', async () => {
    const stock = { coal_block: 2, sand: 80 };
    const list = await createTestList(baseBook, { torch: 4, glass: 80 }, stock, COAL_FROM_BLOCK);
    await list.logGoal('glass', 80);
    expect(list.getStock()).toEqual({ coal: 8 });
  });

  test('a furnace step burns the coal that an earlier entry crafted', async () => {
    const list = await createTestList(baseBook, { torch: 4, glass: 24 }, {}, COAL_FROM_BLOCK);
    await list.logRow('step', 'coal', DONE);
    await list.logRow('step', 'glass', DONE);
    expect(list.getStock()).toEqual({ coal: 6 });
  });

  test('a furnace step burns stocked coal that a planned surplus replaces', async () => {
    const stock = { coal: 3 };
    const list = await createTestList(baseBook, { torch: 20, glass: 8 }, stock, COAL_FROM_BLOCK);
    await list.logRow('step', 'glass', DONE);
    expect(list.getStock()).toEqual({ coal: 2 });
  });

  test('a furnace step keeps the stocked coal that a recipe needs before the surplus exists', async () => {
    const { book, choices } = addGemRecipe('coal_block');
    const list = await createTestList(book, { 'test:gem': 1, glass: 8 }, { coal: 9 }, choices);
    await list.logRow('step', 'glass', DONE);
    expect(list.getStock()).toEqual({ coal: 9 });
  });
});
