import { describe, expect, test } from 'vitest';
import {
  createFarmChoice,
  createMemberChoice,
  createPlan,
  createSilkTouchChoice,
  createSourceChoice,
  GATHER_SOURCE,
  getSource,
  WOOD_INGREDIENT_KEY,
} from '../index.ts';
import {
  baseBook,
  createLines,
  indexAmounts,
  moddedBook,
  planAmounts,
} from '../test-support/plans.ts';

const SPRUCE = createMemberChoice(WOOD_INGREDIENT_KEY, 'minecraft:spruce_planks');
const INGOTS_FROM_BLOCKS = createSourceChoice(
  'minecraft:iron_ingot',
  'minecraft:iron_ingot_from_iron_block',
);

const listLogIds = ({ gather }) => Object.keys(gather).filter((id) => /_(log|stem)$/.test(id));

describe('wood', () => {
  test.each([
    [{ spruce_stairs: 4, chest: 1, barrel: 1, ladder: 3 }],
    [{ chest: 1, smoker: 1, spruce_log: 1 }],
    [{ stripped_spruce_log: 1, composter: 1 }],
  ])('the spruce build %o asks for no other wood', (goals) => {
    expect(listLogIds(planAmounts(baseBook, goals))).toEqual(['spruce_log']);
  });

  test('a complete line still decides the wood', () => {
    const [planks, chest] = createLines({ spruce_planks: 4, chest: 1 });
    const plan = createPlan(baseBook, { lines: [{ ...planks, have: 4 }, chest] });
    expect(indexAmounts(plan.materials)).toEqual({ spruce_log: 2 });
  });

  test('a casing and a smoker are oak by default', () => {
    expect(
      listLogIds(planAmounts(moddedBook, { 'create:andesite_casing': 4, smoker: 1, chest: 1 })),
    ).toEqual(['oak_log']);
  });

  test('chosen planks decide the wood of a casing', () => {
    expect(
      listLogIds(planAmounts(moddedBook, { 'create:andesite_casing': 4 }, { choices: [SPRUCE] })),
    ).toEqual(['spruce_log']);
  });
});

test('wool is dyed from white wool, whatever colors the list has', () => {
  expect(planAmounts(baseBook, { red_wool: 2, black_wool: 3 }).gather).toEqual({
    white_wool: 5,
    poppy: 2,
    ink_sac: 3,
  });
});

describe('choices', () => {
  test('those that version 1 stored keep their meaning', () => {
    const choices = [
      { subject: 'source minecraft:stone', choice: 'gather' },
      { subject: 'source minecraft:stick', choice: 'minecraft:stick_from_bamboo_item' },
      { subject: 'member #minecraft:planks', choice: 'minecraft:cherry_planks' },
    ];
    expect(
      planAmounts(baseBook, { stone_bricks: 8, stick: 2, barrel: 1 }, { choices }).gather,
    ).toEqual({ stone: 8, bamboo: 4, cherry_log: 3 });
  });

  test('an item that the player gathers is still taken from its spare blocks', () => {
    const options = {
      choices: [createSourceChoice('minecraft:iron_ingot', GATHER_SOURCE)],
      spare: { iron_block: 1 },
    };
    expect(planAmounts(baseBook, { bucket: 4 }, options).gather).toEqual({ iron_ingot: 3 });
  });

  test('iron ingots chosen from iron blocks leave iron blocks to gather', () => {
    const { plan, gather } = planAmounts(
      baseBook,
      { iron_ingot: 10 },
      { choices: [INGOTS_FROM_BLOCKS] },
    );
    expect(gather).toEqual({ iron_block: 2 });
    expect(getSource(plan, 'minecraft:iron_block')).toMatchObject({
      recipe: undefined,
      isCycleBreak: true,
    });
  });

  test('two that form a cycle give one plan for either order of the goals', () => {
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

  test('those from a disabled pack fall back to the defaults', () => {
    const choices = [
      createSourceChoice('minecraft:iron_ingot', 'create:smelting/iron_ingot_from_crushed'),
      createMemberChoice(WOOD_INGREDIENT_KEY, 'botania:livingwood_planks'),
    ];
    expect(planAmounts(baseBook, { hopper: 1 }, { choices }).gather).toEqual({
      raw_iron: 5,
      oak_log: 2,
      coal: 1,
    });
  });
});

describe('how we play', () => {
  test('the stonecutter cuts stairs straight from stone', () => {
    const { runCounts } = planAmounts(
      baseBook,
      { stone_brick_stairs: 8 },
      { preferStonecutter: true },
    );
    expect(runCounts).toEqual({ stone: 8, stone_brick_stairs: 8 });
  });

  test('Silk Touch mines stone and glowstone as they are', () => {
    const choices = [createSilkTouchChoice(true)];
    expect(planAmounts(baseBook, { stone_bricks: 8, glowstone: 2 }, { choices }).gather).toEqual({
      stone: 8,
      glowstone: 2,
    });
  });

  test('a farm makes its item a raw material', () => {
    const choices = [createFarmChoice('minecraft:iron_ingot', true)];
    expect(planAmounts(baseBook, { anvil: 1 }, { choices }).gather).toEqual({ iron_ingot: 31 });
  });
});
