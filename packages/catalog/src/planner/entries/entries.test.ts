import { describe, expect, test } from 'vitest';
import { MEMBER_A } from '../../../../domain/src/test-support/test-world.ts';
import { listChanceOutputs } from '../index.ts';
import { baseBook, findStepOf, moddedBook } from '../test-support/plans.ts';
import { createTestVillage, DONE } from '../test-support/test-village.ts';

const createList = (goals, storage?, book = baseBook) => createTestVillage(book, [goals], storage);

describe('a rise in a line', () => {
  test('of 500 stone bricks after 500 cobblestone leaves 684 of 1,184 to gather', async () => {
    const list = await createList({ stone_bricks: 1184 }, { cobblestone: 500 });
    await list.logLine('stone_bricks', 500);
    expect(list.getGather().cobblestone).toBe(684);
  });

  test('uses a spare intermediate before the raw material', async () => {
    const list = await createList({ stone_bricks: 64 }, { stone: 6, cobblestone: 20 });
    await list.logLine('stone_bricks', 16);
    expect(list.getStorage()).toEqual({ cobblestone: 10 });
  });

  test.each([
    [{ mode: 'total', amount: 16 }, 84],
    [{ mode: 'missing', amount: 16 }, 52],
    [DONE, 36],
  ])('by the entry %o uses its inputs', async (entry, expectedAmount) => {
    const list = await createList({ stone_bricks: 64 }, { cobblestone: 100 });
    await list.logLine('stone_bricks', entry);
    expect(list.getStorage()).toEqual({ cobblestone: expectedAmount });
  });

  test('by Mark done takes the item first, and makes the rest', async () => {
    const list = await createList({ bread: 4 }, { bread: 3, wheat: 12 });
    await list.logLine('bread', DONE);
    expect(list.getStorage()).toEqual({ wheat: 9 });
  });

  test('uses its inputs even when Storage could fill the line', async () => {
    const list = await createList({ bread: 4 }, { bread: 9, wheat: 12 });
    await list.logLine('bread', 1);
    expect(list.getStorage()).toEqual({ bread: 9, wheat: 9 });
  });

  test('of a gathered item changes that line alone', async () => {
    const list = await createList({ coal: 64 }, { coal: 8, coal_block: 1 });
    await list.logLine('coal', 16);
    expect(list.getStorage()).toEqual({ coal: 8, coal_block: 1 });
  });

  test('stores the leftovers of its runs', async () => {
    const list = await createList({ wooden_pickaxe: 1, wooden_axe: 1 }, { oak_log: 2 });
    await list.logLine('wooden_pickaxe', 1);
    expect(list.getStorage()).toEqual({ oak_planks: 3, stick: 2 });
  });

  test('unpacks blocks and cuts other logs as the plan does', async () => {
    const list = await createList({ hopper: 2 }, { iron_block: 2, birch_log: 4 });
    await list.logLine('hopper', 1);
    expect(list.getStorage()).toEqual({ iron_block: 1, iron_ingot: 4, birch_log: 2 });
  });

  test('burns and leaves nothing when no input was spare', async () => {
    const list = await createList({ glass_pane: 8 }, { coal: 8 });
    await list.logLine('glass_pane', DONE);
    expect(list.getStorage()).toEqual({ coal: 8 });
  });

  test('is credited as crafted as far as its inputs were spare', async () => {
    const list = await createList({ stone_bricks: 64 }, { stone: 16 });
    await list.logLine('stone_bricks', 64);
    expect(list.world.getCredit(MEMBER_A, 'crafted')).toBe(16);
  });

  test('keeps tools', async () => {
    const list = await createList({ cake: 10 });
    await list.gatherEverything();
    await list.logLine('cake', 10);
    expect(list.getStorage()).toEqual({ bucket: 3 });
  });

  test('is undone with what it used and left', async () => {
    const list = await createList({ wooden_pickaxe: 1 }, { oak_log: 2 });
    await list.undoOps(await list.logLine('wooden_pickaxe', 1));
    expect(list.getStorage()).toEqual({ oak_log: 2 });
  });

  test.each([
    ['stone_brick_stairs', baseBook],
    ['lantern', baseBook],
    ['create:precision_mechanism', moddedBook],
    ['create:railway_casing', moddedBook],
    ['create:bar_of_chocolate', moddedBook],
    ['mekanism:alloy_reinforced', moddedBook],
  ])('by 20 entries of one %s uses the same as one entry of 20', async (itemId, book) => {
    const singleEntryList = await createList({ [itemId]: 31 }, {}, book);
    await singleEntryList.gatherEverything();
    const manyEntriesList = await createList({ [itemId]: 31 }, singleEntryList.getStorage(), book);

    await singleEntryList.logLine(itemId, 20);
    for (let index = 0; index < 20; index++) await manyEntriesList.logLine(itemId, 1);
    expect(manyEntriesList.getStorage()).toEqual(singleEntryList.getStorage());
  });
});

describe('runs of a step', () => {
  const MECHANISM = 'create:precision_mechanism';
  const POWDER = 'create:powdered_obsidian';

  test('turn its inputs and fuel into its product', async () => {
    const list = await createList({ stone_bricks: 64 }, { cobblestone: 64, charcoal: 8 });
    await list.logStep('stone', 16);
    expect(list.getStorage()).toEqual({ cobblestone: 48, charcoal: 6, stone: 16 });
  });

  test('fill lines in the order of the lists, and then Storage', async () => {
    const village = await createTestVillage(baseBook, [{ oak_planks: 3 }, { oak_planks: 4 }], {
      oak_log: 2,
    });
    await village.logStep('oak_planks', 2);
    expect([village.listOpenItemIds(), village.getStorage()]).toEqual([[], { oak_planks: 1 }]);
  });

  test('store certain by-products', async () => {
    const list = await createList({ carved_pumpkin: 2 });
    await list.logStep('carved_pumpkin', 1);
    expect(list.getStorage()).toEqual({ pumpkin_seeds: 4 });
  });

  test('return the buckets that they empty', async () => {
    const list = await createList({ cake: 10 }, { milk_bucket: 3 });
    await list.logStep('cake', 10);
    expect(list.getStorage()).toEqual({ bucket: 3 });
  });

  test('ask nothing when they have no chance', async () => {
    const list = await createList({ bread: 1 });
    expect(listChanceOutputs(findStepOf(list.getPlan(), 'bread'), 1)).toEqual([]);
  });

  test('that yield nothing still use their inputs', async () => {
    const list = await createList({ [MECHANISM]: 4 }, { 'create:golden_sheet': 5 }, moddedBook);
    await list.logStep(MECHANISM, 1, { [MECHANISM]: 0, 'minecraft:clock': 1 });
    expect([list.getLine(MECHANISM).have, list.getStorage()]).toEqual([
      0,
      { 'create:golden_sheet': 4, clock: 1 },
    ]);
  });

  test('keep the obsidian that the player says is left', async () => {
    const list = await createList({ [POWDER]: 8 }, { obsidian: 3 }, moddedBook);
    await list.logStep(POWDER, 8, { 'minecraft:obsidian': 2 });
    expect(list.getStorage()).toEqual({ obsidian: 2 });
  });
});

describe('an entry in Gather', () => {
  test('fills lines in the order of the lists', async () => {
    const village = await createTestVillage(baseBook, [{ cobblestone: 374 }, { cobblestone: 640 }]);
    await village.logLine('cobblestone', 300);
    await village.logGather('cobblestone', 204);
    expect([0, 1].map((index) => village.getLine('cobblestone', index).have)).toEqual([374, 130]);
  });

  test('puts the rest in Storage', async () => {
    const list = await createList({ sand: 80 });
    await list.logGather('sand', 3456);
    expect(list.getStorage()).toEqual({ sand: 3376 });
  });

  test.each([
    [{ mode: 'total', amount: 80 }, 4],
    [{ mode: 'missing', amount: 1 }, 1],
    [{ mode: 'missing', amount: 30 }, 30],
  ])('of %o counts the line, its surplus and Storage together', async (entry, expectedAmount) => {
    const list = await createList({ spruce_log: 82, chest: 1 }, { spruce_log: 5 });
    await list.logLine('spruce_log', 90);
    await list.logGather('spruce_log', entry);
    expect(list.getGather()).toEqual({ spruce_log: expectedAmount });
  });
});

test("a line's surplus is crafted from, down to its target", async () => {
  const list = await createList({ cobblestone: 100, stone_bricks: 128 }, { coal: 16 });
  await list.logLine('cobblestone', 228);
  expect(list.getGather()).toEqual({});
  await list.craftEverything();
  expect([list.getLine('cobblestone').have, list.listOpenItemIds()]).toEqual([100, []]);
});

test('6 lanterns marked done leave torches that a Take row offers', async () => {
  const list = await createList({ lantern: 6, torch: 30 });
  await list.gatherEverything();
  await list.logLine('lantern', DONE);
  await list.craftEverything();
  expect(list.listOpenItemIds()).toEqual([]);
});
