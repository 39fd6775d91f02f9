import { describe, expect, test } from 'vitest';
import { loadRecipeBook } from '../recipes/index.ts';
import { createPlan, createSourceChoice, solvePlan } from './index.ts';
import {
  baseBook,
  createLines,
  findStepOf,
  indexAmounts,
  moddedBook,
  planAmounts,
  shortenId,
} from './test-support/plans.ts';

describe('amounts', () => {
  test('a wooden pickaxe and a wooden axe need 2 logs', () => {
    expect(planAmounts(baseBook, { wooden_pickaxe: 1, wooden_axe: 1 }).gather).toEqual({
      oak_log: 2,
    });
  });

  test('two lists with 2 oak stairs each need 2 logs together', () => {
    const lines = ['first', 'second'].flatMap((listId) => createLines({ oak_stairs: 2 }, listId));
    expect(indexAmounts(createPlan(baseBook, { lines }).materials)).toEqual({ oak_log: 2 });
  });

  test('4 paper with 1 spare takes one craft from 3 sugar cane', () => {
    expect(planAmounts(baseBook, { paper: 4 }, { spare: { paper: 1 } })).toMatchObject({
      runCounts: { paper: 1 },
      gather: { sugar_cane: 3 },
    });
  });

  test('a spare intermediate prunes every step beneath it', () => {
    expect(planAmounts(baseBook, { ladder: 3 }, { spare: { stick: 7 } }).runCounts).toEqual({
      ladder: 1,
    });
  });

  test('the surplus of whole runs is left over', () => {
    expect(planAmounts(baseBook, { stick: 1 }).leftovers).toEqual({ stick: 3, oak_planks: 2 });
  });

  test('a chance output goes by its exact expected yield', () => {
    const { runCounts } = planAmounts(moddedBook, { 'create:precision_mechanism': 20 });
    expect(runCounts['create:precision_mechanism']).toBe(25);
  });

  test('custom and unknown items are gathered', () => {
    const goals = { 'custom:Armor stand heads': 2, 'unknown:gadget': 3 };
    expect(planAmounts(baseBook, goals).gather).toEqual(goals);
  });

  test.each(['1.20.1', '26.4'])('potions are brewed three at a time in %s', async (gameVersion) => {
    const book = await loadRecipeBook({ gameVersion, enabledPacks: [] });
    expect(planAmounts(book, { 'splash_potion/long_swiftness': 6 }).gather).toEqual({
      sand: 6,
      coal: 1,
      nether_wart: 2,
      sugar_cane: 2,
      redstone: 2,
      gunpowder: 2,
      blaze_rod: 1,
    });
  });

  test.each([
    [15, 1],
    [18, 2],
  ])('all potions share the blaze powder of 20 batches: 15 and %i take %i', (count, expected) => {
    const goals = { 'potion/swiftness': 15, 'potion/poison': count };
    const { plan } = planAmounts(baseBook, goals);
    expect(plan.mainStage.balances.get('minecraft:blaze_powder').demandAmount).toBe(expected);
  });

  test('solving a graph again leaves an earlier plan as it was', () => {
    const { plan } = planAmounts(baseBook, { bread: 100 });
    solvePlan(plan.graph, createLines({ bread: 5 }), new Map([['minecraft:wheat', 1]]));
    expect(plan).toEqual(planAmounts(baseBook, { bread: 100 }).plan);
  });
});

describe('spare items in another form', () => {
  test('30 raw iron and 26 ingots cover an anvil and 5 hoppers', () => {
    const { gather } = planAmounts(
      baseBook,
      { anvil: 1, hopper: 5 },
      { spare: { raw_iron: 30, iron_ingot: 26 } },
    );
    expect(gather).toEqual({ oak_log: 10, coal: 4 });
  });

  test('36 of 64 iron blocks are unpacked for 64 hoppers', () => {
    const { plan, gather } = planAmounts(baseBook, { hopper: 64 }, { spare: { iron_block: 64 } });
    expect(gather).toEqual({ oak_log: 128 });
    expect(findStepOf(plan, 'iron_ingot')).toMatchObject({
      recipe: { id: 'minecraft:iron_ingot_from_iron_block' },
      runCount: 36,
    });
  });

  test('nuggets count as whole ingots', () => {
    expect(
      planAmounts(baseBook, { bucket: 1 }, { spare: { iron_nugget: 26 } }).gather.raw_iron,
    ).toBe(1);
  });

  test('blocks that the plan needs as they are stay packed', () => {
    expect(planAmounts(baseBook, { anvil: 1 }, { spare: { iron_block: 3 } }).runCounts).toEqual({
      iron_ingot: 4,
      anvil: 1,
    });
  });

  test("a mod's storage block is unpacked", () => {
    const spare = { 'mekanism:block_osmium': 1 };
    expect(planAmounts(moddedBook, { 'mekanism:ingot_osmium': 9 }, { spare }).gather).toEqual({});
  });

  test('a quartz block, which cannot be unpacked, is not quartz', () => {
    expect(planAmounts(baseBook, { quartz: 4 }, { spare: { quartz_block: 1 } }).gather).toEqual({
      quartz: 4,
    });
  });

  test('10 oak logs and 6 birch logs cover 8 chests', () => {
    expect(
      planAmounts(baseBook, { chest: 8 }, { spare: { oak_log: 10, birch_log: 6 } }).gather,
    ).toEqual({});
  });

  test('other logs are not cut while the selected ones suffice', () => {
    const { runCounts } = planAmounts(
      baseBook,
      { chest: 8 },
      { spare: { oak_log: 16, cherry_log: 6 } },
    );
    expect(runCounts).toEqual({ oak_planks: 16, chest: 8 });
  });

  test('logs that a line needs are not cut for a tag', () => {
    const goals = { oak_door: 3, birch_log: 6, chest: 1 };
    expect(planAmounts(baseBook, goals, { spare: { birch_log: 6 } }).gather).toEqual({
      oak_log: 4,
    });
  });

  test('stripped logs cover their own wood before a tag', () => {
    const goals = { oak_door: 3, birch_planks: 8, chest: 1 };
    expect(planAmounts(baseBook, goals, { spare: { stripped_birch_log: 2 } }).gather).toEqual({
      oak_log: 4,
    });
  });

  test('planks that are cut for a line and for a tag are one step', () => {
    const goals = { oak_door: 3, birch_planks: 4, chest: 1 };
    const { productIds } = planAmounts(baseBook, goals, { spare: { birch_log: 6 } });
    expect(productIds.filter((id) => id === 'birch_planks')).toHaveLength(1);
  });
});

describe('fuel', () => {
  test('smelting is summed before coal is rounded', () => {
    expect(planAmounts(baseBook, { glass: 4, stone: 4 }).gather.coal).toBe(1);
  });

  test('two kinds of furnace share no coal', () => {
    const choices = [
      createSourceChoice('minecraft:iron_ingot', 'minecraft:iron_ingot_from_blasting_raw_iron'),
    ];
    expect(planAmounts(baseBook, { glass: 4, iron_ingot: 4 }, { choices }).gather.coal).toBe(2);
  });

  test('128 charcoal is the fuel for 640 glass', () => {
    expect(planAmounts(baseBook, { glass: 640 }, { spare: { charcoal: 128 } }).gather).toEqual({
      sand: 640,
    });
  });

  test('charcoal that a line needs is not burned', () => {
    expect(
      planAmounts(baseBook, { glass: 16, charcoal: 3 }, { spare: { charcoal: 4 } }).gather.coal,
    ).toBe(1);
  });

  test('coal for recipes and for furnaces is one material', () => {
    const { plan } = planAmounts(baseBook, { torch: 20, glass: 80 }, { spare: { coal: 7 } });
    expect(plan.materials).toContainEqual({
      resourceId: 'minecraft:coal',
      amount: 8,
      requiredAmount: 15,
      fuelAmount: 10,
      toolAmount: 0,
    });
  });
});

describe('by-products', () => {
  test('a by-product replaces runs of its own recipe', () => {
    const { runCounts } = planAmounts(baseBook, { carved_pumpkin: 2, pumpkin_seeds: 12 });
    expect(runCounts).toEqual({ carved_pumpkin: 2, pumpkin_seeds: 1 });
  });

  test('an input that a run gives back feeds the later runs', () => {
    expect(planAmounts(moddedBook, { 'create:powdered_obsidian': 101 }).gather).toEqual({
      obsidian: 26,
    });
  });

  test('co-products come from one step', () => {
    const { plan } = planAmounts(moddedBook, {
      'mekanism:hydrogen_bucket': 2,
      'mekanism:oxygen_bucket': 1,
    });
    expect(indexAmounts(plan.substances)).toEqual({ 'fluid/minecraft:water': 2000 });
  });
});

describe('tools and containers', () => {
  test('10 cakes take 30 fillings of milk, 3 buckets as tools and no iron', () => {
    const { runCounts, tools, gather } = planAmounts(baseBook, { cake: 10 });
    expect(runCounts.milk_bucket).toBe(30);
    expect(tools).toEqual({ bucket: 3 });
    expect(gather).toEqual({ sugar_cane: 20, egg: 10, wheat: 30, bucket: 3 });
  });

  test('a spare filled bucket replaces an empty one', () => {
    expect(planAmounts(baseBook, { cake: 10 }, { spare: { milk_bucket: 1 } }).tools).toEqual({
      bucket: 2,
    });
  });

  test('buckets that stay filled are crafted, while the spare ones are tools', () => {
    const { runCounts } = planAmounts(
      baseBook,
      { cake: 10, water_bucket: 2 },
      { spare: { bucket: 3 } },
    );
    expect(runCounts.bucket).toBe(2);
  });

  test('a bucket that an item drain empties is a tool', () => {
    expect(planAmounts(moddedBook, { 'create:bar_of_chocolate': 64 }).gather).toEqual({
      sugar_cane: 64,
      cocoa_beans: 64,
      bucket: 1,
    });
  });

  test('64 printed silicon need one silicon press', () => {
    expect(planAmounts(moddedBook, { 'ae2:printed_silicon': 64 }).tools).toEqual({
      'ae2:silicon_press': 1,
    });
  });

  test('a tool that is also on a line is needed once', () => {
    const { gather } = planAmounts(moddedBook, {
      'ae2:printed_silicon': 64,
      'ae2:silicon_press': 1,
    });
    expect(gather['ae2:silicon_press']).toBe(1);
  });

  test('copying a smithing template keeps the original as a tool', () => {
    const templateId = 'minecraft:netherite_upgrade_smithing_template';
    const options = {
      choices: [createSourceChoice(templateId, templateId)],
      spare: { [templateId]: 1 },
    };
    expect(planAmounts(baseBook, { [templateId]: 3 }, options).gather).toEqual({
      diamond: 21,
      netherrack: 3,
    });
  });
});

test('mana is listed apart from items', () => {
  const { plan } = planAmounts(moddedBook, { 'botania:manasteel_ingot': 2 });
  expect(indexAmounts(plan.substances)).toEqual({ 'energy/botania:mana': 6000 });
});

test('steps at one station are adjacent', () => {
  const { plan } = planAmounts(baseBook, { stone_bricks: 4, glass_pane: 16, bucket: 1 });
  expect(plan.steps.map((step) => shortenId(step.recipe.process.id))).toEqual([
    ...Array(3).fill('smelting'),
    ...Array(3).fill('crafting'),
  ]);
});
