import { describe, expect, test } from 'vitest';
import { loadRecipeBook } from '../recipes/index.ts';
import {
  createMemberChoice,
  createPlan,
  createSourceChoice,
  describeStep,
  GATHER_SOURCE,
  getPurpose,
  getSource,
  getStockStatus,
  listMemberSelections,
} from './index.ts';
import { findPlanDefect } from './test-support/plan-defects.ts';
import { createPlanRequest, indexAmounts, planAmounts, shortenId } from './test-support/plans.ts';

const baseBook = await loadRecipeBook({ gameVersion: '1.21.1', enabledPacks: ['minecraft'] });
const moddedBook = await loadRecipeBook({ gameVersion: '1.20.1' });

const INGOTS_FROM_BLOCKS = createSourceChoice(
  'minecraft:iron_ingot',
  'minecraft:iron_ingot_from_iron_block',
);

describe('amounts', () => {
  test('a wooden pickaxe and a wooden axe need 2 logs of one kind', () => {
    expect(planAmounts(baseBook, { wooden_pickaxe: 1, wooden_axe: 1 }).gather).toEqual({
      oak_log: 2,
    });
  });

  test('3 shafts take one run from 2 andesite alloy', () => {
    expect(planAmounts(moddedBook, { 'create:shaft': 3 }).runCounts).toMatchObject({
      'create:shaft': 1,
      'create:andesite_alloy': 2,
    });
  });

  test('4 paper with 1 in stock takes one craft from 3 sugar cane', () => {
    expect(planAmounts(baseBook, { paper: 4 }, { stock: { paper: 1 } })).toMatchObject({
      runCounts: { paper: 1 },
      gather: { sugar_cane: 3 },
    });
  });

  test('stock of an intermediate prunes every step beneath it', () => {
    const { runCounts } = planAmounts(baseBook, { ladder: 3 }, { stock: { stick: 7 } });
    expect(runCounts).toEqual({ ladder: 1 });
  });

  test('what a goal line holds, surplus included, is not stock', () => {
    const plan = createPlan(baseBook, {
      goals: [
        { itemId: 'minecraft:cobblestone', target: 10, have: 64 },
        { itemId: 'minecraft:furnace', target: 1, have: 0 },
      ],
    });
    expect(indexAmounts(plan.materials)).toEqual({ cobblestone: 8 });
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
    const goals = { 'mekanism:hydrogen_bucket': 2, 'mekanism:oxygen_bucket': 1 };
    const { plan } = planAmounts(moddedBook, goals);
    expect(indexAmounts(plan.substances)).toEqual({ 'fluid/minecraft:water': 2000 });
  });
});

describe('tools and containers', () => {
  test('10 cakes take 30 fillings of milk, 3 buckets as tools and no iron', () => {
    const { runCounts, tools, gather } = planAmounts(baseBook, { cake: 10 });
    expect(runCounts.milk_bucket).toBe(30);
    expect(tools).toEqual({ bucket: 3 });
    expect(gather).toEqual({ sugar_cane: 20, egg: 10, wheat: 30 });
  });

  test('filled buckets in stock replace the empty ones', () => {
    expect(planAmounts(baseBook, { cake: 10 }, { stock: { milk_bucket: 3 } }).tools).toEqual({});
  });

  test('a bucket that stays filled is crafted', () => {
    expect(planAmounts(baseBook, { water_bucket: 2 }).gather).toEqual({ raw_iron: 6 });
  });

  test('a bucket that a step empties is filled for a goal before another is crafted', async () => {
    const book = await loadRecipeBook({ gameVersion: '1.21.1' });
    const goals = { 'mekanism:upgrade_stone_generator': 1, water_bucket: 4 };
    expect(planAmounts(book, goals, { stock: { lava_bucket: 1 } }).runCounts.bucket).toBe(3);
  });

  test('a bucket that an item drain empties is a tool', () => {
    const { tools, gather } = planAmounts(moddedBook, { 'create:bar_of_chocolate': 64 });
    expect(tools).toEqual({ bucket: 1 });
    expect(gather).toEqual({ sugar_cane: 64, cocoa_beans: 64 });
  });

  test('64 printed silicon need one silicon press', () => {
    expect(planAmounts(moddedBook, { 'ae2:printed_silicon': 64 }).tools).toEqual({
      'ae2:silicon_press': 1,
    });
  });

  test('copying a smithing template keeps the original as a tool', () => {
    const templateId = 'minecraft:netherite_upgrade_smithing_template';
    const choices = [createSourceChoice(templateId, templateId)];
    expect(planAmounts(baseBook, { [templateId]: 3 }, { choices })).toMatchObject({
      tools: { netherite_upgrade_smithing_template: 1 },
      gather: { diamond: 21, netherrack: 3 },
    });
  });
});

describe('fuel, substances and stations', () => {
  test('smelting is summed before coal is rounded', () => {
    const { plan } = planAmounts(baseBook, { glass: 4, stone: 4 });
    expect(plan.fuel).toMatchObject({ resourceId: 'minecraft:coal', amount: 1, runCount: 8 });
  });

  test('stocked coal covers recipes before fuel, and each coal counts once', () => {
    const { plan, gather } = planAmounts(
      baseBook,
      { torch: 20, glass: 80 },
      { stock: { coal: 7 } },
    );
    expect(gather.coal).toBeUndefined();
    expect(plan.fuel?.amount).toBe(8);
  });

  test('coal that a later step yields does not replace the fuel of an earlier one', () => {
    const choices = [
      createSourceChoice('minecraft:diamond', 'spectrum:cinderhearth/vanilla_ores/coal'),
      createSourceChoice('minecraft:coal_ore', 'mekanism:processing/coal/to_ore'),
    ];
    const request = createPlanRequest({ glass: 1, diamond: 1 }, { choices });
    expect(findPlanDefect(moddedBook, request)).toBeNull();
  });

  test('a chemical expands to the items that make it', () => {
    expect(planAmounts(moddedBook, { 'mekanism:ingot_steel': 4 }).gather).toEqual({
      raw_iron: 4,
      coal: 8,
    });
  });

  test('mana is listed apart from items', () => {
    const { plan } = planAmounts(moddedBook, { 'botania:manasteel_ingot': 2 });
    expect(indexAmounts(plan.substances)).toEqual({ 'energy/botania:mana': 6000 });
  });

  test('stations are listed in the order of their first use', () => {
    const { plan } = planAmounts(baseBook, { stone_bricks: 4 });
    expect(plan.stationItemIds.map(shortenId)).toEqual(['furnace', 'crafting_table']);
  });
});

describe('steps', () => {
  test('steps at one station are adjacent', () => {
    const { plan } = planAmounts(baseBook, { stone_bricks: 4, glass_pane: 16, bucket: 1 });
    expect(plan.steps.map((step) => shortenId(step.recipe.process.id))).toEqual([
      ...Array(3).fill('smelting'),
      ...Array(3).fill('crafting'),
    ]);
  });

  test.each([
    ['whole runs of the stocked input', baseBook, { bread: 5 }, { wheat: 10 }, 3],
    ['no run without its tool', moddedBook, { 'ae2:printed_silicon': 5 }, { 'ae2:silicon': 5 }, 0],
    [
      'the runs that the inputs of its chemical allow',
      moddedBook,
      { 'mekanism:alloy_infused': 5 },
      { iron_ingot: 5, redstone: 2 },
      2,
    ],
  ])('the last step is ready for %s', (_, book, goals, stock, expectedRunCount) => {
    const { plan } = planAmounts(book, goals, { stock });
    expect(describeStep(plan, plan.steps.at(-1)).readyRunCount).toBe(expectedRunCount);
  });
});

describe('tags', () => {
  test.each([
    [{ spruce_stairs: 4, chest: 1, barrel: 1, ladder: 3 }],
    [{ chest: 1, barrel: 1, spruce_log: 1 }],
    [{ stripped_spruce_log: 1, composter: 1 }],
  ])('the spruce build %o asks for no other wood', (goals) => {
    expect(Object.keys(planAmounts(baseBook, goals).gather)).toEqual(['spruce_log']);
  });

  test('a complete line still decides the wood', () => {
    const plan = createPlan(baseBook, {
      goals: [
        { itemId: 'minecraft:spruce_planks', target: 4, have: 4 },
        { itemId: 'minecraft:chest', target: 1, have: 0 },
      ],
    });
    expect(indexAmounts(plan.materials)).toEqual({ spruce_log: 2 });
  });

  test('stock decides when no goal does', () => {
    expect(planAmounts(baseBook, { chest: 1 }, { stock: { birch_log: 1 } }).gather).toEqual({
      birch_log: 1,
    });
  });

  test('stock that the plan asked for selects no other member', () => {
    // The campfire takes 3 dark oak logs, and its sticks take oak planks.
    const choices = [createSourceChoice('minecraft:oak_planks', GATHER_SOURCE)];
    const options = { choices, stock: { dark_oak_log: 3, coal: 1 } };
    expect(planAmounts(baseBook, { campfire: 1 }, options).gather).toEqual({ oak_planks: 2 });
  });

  test('logs in the list do not turn coal into charcoal', () => {
    expect(planAmounts(baseBook, { torch: 4, dark_oak_log: 1 }).gather.coal).toBe(1);
  });

  test('a member that is made from the default one is not used as an ingredient', () => {
    const goals = { 'create:cut_granite': 4, 'create:layered_granite': 4 };
    expect(planAmounts(moddedBook, goals).runCounts).toEqual(goals);
  });

  test('wool is dyed from white wool, whatever colors the list has', () => {
    expect(planAmounts(baseBook, { red_wool: 2, black_wool: 3 }).gather).toEqual({
      white_wool: 5,
      poppy: 2,
      ink_sac: 3,
    });
  });
});

describe('choices', () => {
  test('"I will gather this" stops the expansion', () => {
    const choices = [createSourceChoice('minecraft:stone', GATHER_SOURCE)];
    expect(planAmounts(baseBook, { stone_bricks: 8 }, { choices }).gather).toEqual({ stone: 8 });
  });

  test('a chosen member also decides related tags', () => {
    const choices = [createMemberChoice('#minecraft:planks', 'minecraft:cherry_planks')];
    expect(planAmounts(baseBook, { barrel: 1 }, { choices }).gather).toEqual({ cherry_log: 3 });
  });

  test('iron ingots chosen from iron blocks leave iron blocks to gather', () => {
    const { plan, gather } = planAmounts(
      baseBook,
      { iron_ingot: 10 },
      { choices: [INGOTS_FROM_BLOCKS] },
    );
    expect(gather).toEqual({ iron_block: 2 });
    expect(getSource(plan, 'minecraft:iron_block')).toEqual({ recipe: null, isCycleBreak: true });
  });

  test('two choices that form a cycle give one plan for either order of the goals', () => {
    const choices = [
      INGOTS_FROM_BLOCKS,
      createSourceChoice('minecraft:iron_block', 'minecraft:iron_block'),
    ];
    const gathers = [
      { iron_ingot: 9, iron_block: 1 },
      { iron_block: 1, iron_ingot: 9 },
    ].map((goals) => planAmounts(baseBook, goals, { choices }).gather);
    expect(gathers).toEqual([{ iron_block: 2 }, { iron_block: 2 }]);
  });

  test('choices from a disabled pack fall back to the defaults', () => {
    const choices = [
      createSourceChoice('minecraft:iron_ingot', 'create:smelting/iron_ingot_from_crushed'),
      createMemberChoice('#minecraft:planks', 'botania:livingwood_planks'),
    ];
    expect(planAmounts(baseBook, { hopper: 1 }, { choices }).gather).toEqual({
      raw_iron: 5,
      oak_log: 2,
    });
  });

  test('the stonecutter cuts stairs straight from stone', () => {
    const { runCounts } = planAmounts(
      baseBook,
      { stone_brick_stairs: 8 },
      { preferStonecutter: true },
    );
    expect(runCounts).toEqual({ stone: 8, stone_brick_stairs: 8 });
  });

  test('a log offers the choice of planks that led to it', () => {
    const { plan } = planAmounts(baseBook, { chest: 1 });
    const keys = listMemberSelections(plan, 'minecraft:oak_log').map(
      ({ ingredient }) => ingredient.key,
    );
    expect(keys).toContain('#minecraft:planks');
  });
});

describe('queries', () => {
  test('a material is for the goals above it, the largest first', () => {
    const { plan } = planAmounts(baseBook, { furnace: 1, stone_bricks: 64, chest: 1 });
    expect(getPurpose(plan, 'minecraft:cobblestone').goalItemIds.map(shortenId)).toEqual([
      'stone_bricks',
      'furnace',
    ]);
  });

  test('stock beyond every use is unused', () => {
    const { plan } = planAmounts(baseBook, { furnace: 1 }, { stock: { cobblestone: 10 } });
    expect(getStockStatus(plan, 'minecraft:cobblestone').unusedAmount).toBe(2);
  });
});
