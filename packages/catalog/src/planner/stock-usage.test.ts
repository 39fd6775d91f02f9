import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadItemCatalog } from '../items-node/index.ts';
import { loadRecipeBook } from '../recipes/index.ts';
import { describeStep } from './index.ts';
import { indexAmounts } from './test-support/plans.ts';
import { createTestList } from './test-support/test-list.ts';

const baseScope = { gameVersion: '1.21.1', enabledPacks: ['minecraft'] };
const baseBook = await loadRecipeBook(baseScope);
const moddedBook = await loadRecipeBook({ gameVersion: '1.20.1' });

const DONE = { mode: 'done' } as const;

async function gatherEverything(list) {
  const { materials, tools, fuel } = list.getPlan();
  for (const { resourceId } of materials) await list.logRow('material', resourceId, DONE);
  for (const { resourceId } of tools) await list.logRow('tool', resourceId, DONE);
  if (fuel) await list.logRow('fuel', fuel.resourceId, DONE);
}

describe('logging a goal', () => {
  test('500 cobblestone and then 500 of 1,184 stone bricks leave 684 cobblestone', async () => {
    const list = await createTestList(baseBook, { stone_bricks: 1184 });
    await list.logRow('material', 'cobblestone', 500);
    await list.logGoal('stone_bricks', 500);
    expect(list.getGather()).toEqual({ cobblestone: 684 });
  });

  test('uses a stocked intermediate before the raw material', async () => {
    const list = await createTestList(
      baseBook,
      { stone_bricks: 64 },
      { stone: 6, cobblestone: 20 },
    );
    await list.logGoal('stone_bricks', 16);
    expect(list.getStock()).toEqual({ cobblestone: 10 });
  });

  test.each([
    [{ mode: 'total', amount: 16 }, 84],
    [{ mode: 'missing', amount: 16 }, 52],
    [DONE, 36],
  ])('uses stock for the entry %o', async (entry, expectedAmount) => {
    const list = await createTestList(baseBook, { stone_bricks: 64 }, { cobblestone: 100 });
    await list.logGoal('stone_bricks', entry);
    expect(list.getStock()).toEqual({ cobblestone: expectedAmount });
  });

  test('a fall gives nothing back', async () => {
    const list = await createTestList(baseBook, { stone_bricks: 64 }, { cobblestone: 20 });
    await list.logGoal('stone_bricks', 16);
    await list.logGoal('stone_bricks', { mode: 'total', amount: 0 });
    expect(list.getStock()).toEqual({ cobblestone: 4 });
  });

  test('undo restores the stock', async () => {
    const list = await createTestList(baseBook, { wooden_pickaxe: 1 }, { oak_log: 2 });
    await list.undoOps(await list.logGoal('wooden_pickaxe', 1));
    expect(list.getStock()).toEqual({ oak_log: 2 });
  });

  test('puts the leftovers of its runs in stock', async () => {
    const list = await createTestList(
      baseBook,
      { wooden_pickaxe: 1, wooden_axe: 1 },
      { oak_log: 2 },
    );
    await list.logGoal('wooden_pickaxe', 1);
    expect(list.getStock()).toEqual({ oak_planks: 3, stick: 2 });
  });

  test('adds no leftovers when it used no stock', async () => {
    const list = await createTestList(baseBook, { torch: 8, glass: 8 }, { sand: 8 });
    await list.logGoal('torch', 1);
    expect(list.getStock()).toEqual({ sand: 8 });
  });

  test('moves stock of the item itself to the line', async () => {
    const list = await createTestList(baseBook, { paper: 4 }, { paper: 1, sugar_cane: 3 });
    await list.logGoal('paper', 1);
    expect(list.getStock()).toEqual({ sugar_cane: 3 });
  });

  test('leaves stock of the item itself that a step needs', async () => {
    const list = await createTestList(
      baseBook,
      { cobblestone: 64, furnace: 1 },
      { cobblestone: 8 },
    );
    await list.logGoal('cobblestone', 16);
    expect(list.getGather()).toEqual({ cobblestone: 48 });
  });

  test('keeps tools', async () => {
    const list = await createTestList(baseBook, { cake: 10 });
    await gatherEverything(list);
    await list.logGoal('cake', 10);
    expect(list.getStock()).toEqual({ bucket: 3 });
  });

  test.each([
    ['stone_bricks', baseBook],
    ['lantern', baseBook],
    ['create:precision_mechanism', moddedBook],
    ['create:bar_of_chocolate', moddedBook],
    ['mekanism:alloy_reinforced', moddedBook],
  ])('20 entries of one %s use the same stock as one entry of 20', async (itemId, book) => {
    const singleEntryList = await createTestList(book, { [itemId]: 31 });
    await gatherEverything(singleEntryList);
    const manyEntriesList = await createTestList(
      book,
      { [itemId]: 31 },
      singleEntryList.getStock(),
    );

    await singleEntryList.logGoal(itemId, 20);
    for (let index = 0; index < 20; index++) await manyEntriesList.logGoal(itemId, 1);
    expect(manyEntriesList.getStock()).toEqual(singleEntryList.getStock());
  });
});

describe('logging a step', () => {
  test('turns its inputs and fuel into its product', async () => {
    const list = await createTestList(baseBook, { stone_bricks: 64 }, { cobblestone: 64, coal: 8 });
    await list.logRow('step', 'stone', 16);
    expect(list.getStock()).toEqual({ cobblestone: 48, coal: 6, stone: 16 });
  });

  test('fills the goal line and stocks the rest', async () => {
    const list = await createTestList(baseBook, { oak_planks: 10, chest: 1 }, { oak_log: 5 });
    await list.logRow('step', 'oak_planks', DONE);
    expect(list.getLineHave('oak_planks')).toBe(10);
    expect(list.getStock()).toEqual({ oak_planks: 10 });
  });

  test('stocks its by-products', async () => {
    const list = await createTestList(baseBook, { carved_pumpkin: 2 });
    await list.logRow('step', 'carved_pumpkin', 1);
    expect(list.getStock()).toEqual({ pumpkin_seeds: 4 });
  });

  test('filling buckets does not ask for new ones', async () => {
    const list = await createTestList(baseBook, { cake: 10 }, { bucket: 3 });
    await list.logRow('step', 'milk_bucket', 3);
    expect(indexAmounts(list.getPlan().tools)).toEqual({});
  });

  test('emptied buckets return to stock', async () => {
    const list = await createTestList(baseBook, { cake: 10 }, { milk_bucket: 3 });
    await list.logRow('step', 'cake', 1);
    expect(list.getStock()).toEqual({ bucket: 3 });
  });

  test('marking all fillings and then all cakes done leaves the same 3 buckets', async () => {
    const list = await createTestList(baseBook, { cake: 10 }, { bucket: 3 });
    await list.logRow('step', 'milk_bucket', DONE);
    await list.logRow('step', 'cake', DONE);
    expect(list.getStock()).toEqual({ bucket: 3 });
  });
});

describe('logging a material', () => {
  const GOALS = { spruce_log: 82, chest: 1 };

  test('that is also a goal fills the line first and counts once', async () => {
    const list = await createTestList(baseBook, GOALS);
    await list.logRow('material', 'spruce_log', 83);
    expect(list.getLineHave('spruce_log')).toBe(82);
    expect(list.getGather()).toEqual({ spruce_log: 1 });
  });

  test.each([
    [{ mode: 'total', amount: 80 }, 4],
    [{ mode: 'missing', amount: 1 }, 1],
    [{ mode: 'missing', amount: 30 }, 30],
  ])('with %o counts line and stock together', async (entry, expectedAmount) => {
    const list = await createTestList(baseBook, GOALS);
    await list.logRow('material', 'spruce_log', DONE);
    await list.logRow('material', 'spruce_log', entry);
    expect(list.getGather()).toEqual({ spruce_log: expectedAmount });
  });

  test('that is only a goal leaves its surplus on the line', async () => {
    const list = await createTestList(baseBook, { sand: 10 });
    await list.logRow('material', 'sand', 16);
    expect(list.getLineHave('sand')).toBe(16);
  });

  test("does not reroute a tag through another mod's machine", async () => {
    const list = await createTestList(moddedBook, { 'mekanism:dust_refined_obsidian': 8 });
    const expectedStationIds = list.getPlan().stationItemIds;
    await list.logRow('material', 'obsidian', 1);
    expect(list.getPlan().stationItemIds).toEqual(expectedStationIds);
  });

  test('as done does not claim the fuel', async () => {
    const list = await createTestList(baseBook, { torch: 20, glass: 80 });
    await list.logRow('material', 'coal', DONE);
    expect(list.getStock()).toEqual({ coal: 5 });
  });
});

test('correcting stock changes no other stock', async () => {
  const list = await createTestList(baseBook, { stone_bricks: 64 }, { cobblestone: 20, stone: 5 });
  await list.logRow('stock', 'stone', { mode: 'total', amount: 9 });
  expect(list.getStock()).toEqual({ cobblestone: 20, stone: 9 });
});

describe('once a random list is fully gathered', { timeout: 60_000 }, () => {
  const itemIds = loadItemCatalog()
    .listItems(baseScope)
    .map((item) => item.id);
  const goalsArbitrary = fc.dictionary(
    fc.constantFrom(...itemIds),
    fc.integer({ min: 1, max: 40 }),
    { minKeys: 1, maxKeys: 6 },
  );
  const RANDOM_RUNS = { seed: 20270108, numRuns: 60, endOnFailure: true };

  test('logging its goals in parts never asks for more', async () => {
    await fc.assert(
      fc.asyncProperty(goalsArbitrary, fc.integer({ min: 3, max: 17 }), async (goals, partSize) => {
        const list = await createTestList(baseBook, goals);
        await gatherEverything(list);
        for (const [itemId, target] of Object.entries(goals)) {
          while (list.getLineHave(itemId) < target) {
            await list.logGoal(itemId, Math.min(partSize, target - list.getLineHave(itemId)));
            expect(list.getGather()).toEqual({});
            expect(list.getPlan().fuel?.amount ?? 0).toBe(0);
          }
        }
      }),
      RANDOM_RUNS,
    );
  });

  test('each step is ready when the steps before it are done', async () => {
    await fc.assert(
      fc.asyncProperty(goalsArbitrary, async (goals) => {
        const list = await createTestList(baseBook, goals);
        await gatherEverything(list);
        for (const { productId } of list.getPlan().steps) {
          const plan = list.getPlan();
          const step = plan.steps.find((candidate) => candidate.productId === productId);
          expect(describeStep(plan, step).readyRunCount).toBeGreaterThan(0);
          await list.logRow('step', productId, DONE);
        }
        expect(list.getPlan().steps).toHaveLength(0);
      }),
      RANDOM_RUNS,
    );
  });
});
