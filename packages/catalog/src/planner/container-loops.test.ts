import { describe, expect, test } from 'vitest';
import { loadRecipeBook } from '../recipes/index.ts';
import { createMemberChoice, createSourceChoice, GATHER_SOURCE } from './index.ts';
import { addCustomRecipes } from './test-support/custom-recipes.ts';
import { findPlanDefect } from './test-support/plan-defects.ts';
import { createPlanRequest, planAmounts } from './test-support/plans.ts';

const baseBook = await loadRecipeBook({ gameVersion: '1.21.1', enabledPacks: ['minecraft'] });
const moddedBook = await loadRecipeBook({ gameVersion: '1.20.1' });

const SUGAR_FROM_HONEY = createSourceChoice('minecraft:sugar', 'minecraft:sugar_from_honey_bottle');

describe('an emptied container', () => {
  test('is an ingredient before the last stocked one is emptied', () => {
    // The sugar empties 1 bottle, the cider takes 4, and the meatloaf then empties another.
    const cider = createSourceChoice(
      'spectrum:infused_beverage',
      'spectrum:titration_barrel/infused_beverages/berry_cider',
    );
    const { runCounts } = planAmounts(
      moddedBook,
      { 'spectrum:meatloaf': 1, sugar: 1 },
      { stock: { honey_bottle: 2 }, choices: [SUGAR_FROM_HONEY, cider] },
    );
    expect(runCounts.glass_bottle).toBe(1);
  });

  test('is filled with another fluid before the last stocked one is emptied', () => {
    const goals = {
      axolotl_bucket: 1,
      'mekanism:upgrade_stone_generator': 1,
      'mekanism:crusher': 1,
    };
    const { runCounts } = planAmounts(moddedBook, goals, { stock: { lava_bucket: 2 } });
    expect(runCounts).not.toHaveProperty('bucket');
  });

  test('that is a by-product is filled for a later step', () => {
    // The potion takes an empty and a filled bottle and returns one, which the manafruit uses up.
    const choices = [SUGAR_FROM_HONEY, createSourceChoice('minecraft:glass_bottle', GATHER_SOURCE)];
    const goals = { 'primalmagick:manafruit': 1, 'goety:undeath_potion': 1 };
    expect(planAmounts(moddedBook, goals, { choices }).gather.glass_bottle).toBe(2);
  });

  test('is left over when nothing refills it', () => {
    const { leftovers } = planAmounts(baseBook, { cake: 2 }, { stock: { milk_bucket: 4 } });
    expect(leftovers).toEqual({ bucket: 4 });
  });

  test('does not cover the first run of the step that empties it', () => {
    const { book, choices } = addCustomRecipes(baseBook, {
      'test:cheese': { inputs: { milk_bucket: 2, bucket: 1 }, returnsContainers: true },
    });
    const options = { choices, stock: { milk_bucket: 6 } };
    expect(planAmounts(book, { 'test:cheese': 3 }, options).runCounts.bucket).toBe(1);
  });
});

describe('containers as tools', () => {
  test('filled stock that covers part of a run leaves the rest as tools', () => {
    const { tools } = planAmounts(baseBook, { cake: 10 }, { stock: { milk_bucket: 1 } });
    expect(tools).toEqual({ bucket: 2 });
  });

  test('filled stock circulates before it is refilled for a goal', () => {
    const goals = { cake: 10, milk_bucket: 3 };
    expect(planAmounts(baseBook, goals, { stock: { milk_bucket: 3 } }).tools).toEqual({});
  });

  test('buckets that are used up before stocked ones are emptied are tools', () => {
    const { book, choices } = addCustomRecipes(baseBook, {
      'test:tea': { inputs: { milk_bucket: 4 } },
      'test:meal': {
        inputs: { 'test:tea': 1, milk_bucket: 1, water_bucket: 4 },
        returnsContainers: true,
      },
    });
    const options = { choices, stock: { water_bucket: 4 } };
    const { tools, gather } = planAmounts(book, { 'test:meal': 1 }, options);
    expect({ tools, gather }).toEqual({ tools: { bucket: 5 }, gather: {} });
  });

  test('a filling takes the container of another loop from the tools', () => {
    const { book, choices } = addCustomRecipes(baseBook, {
      'test:soup': { inputs: { bowl: 1, bucket: 1 } },
      'test:sauce': { inputs: { 'test:soup': 1 }, byProducts: { bowl: 1 } },
      'test:meal': { inputs: { 'test:sauce': 1, milk_bucket: 1 }, returnsContainers: true },
    });
    const options = { choices, stock: { milk_bucket: 1 } };
    expect(planAmounts(book, { 'test:meal': 1 }, options).tools).toEqual({ bowl: 1, bucket: 1 });
  });

  test('stock that steps need at one time is not also counted as a tool', () => {
    const { book, choices } = addCustomRecipes(baseBook, {
      'test:tea': { inputs: { milk_bucket: 1 } },
      'test:syrup': { inputs: { 'test:tea': 1, bucket: 1 }, byProducts: { milk_bucket: 1 } },
      'test:meal': { inputs: { 'test:syrup': 1, milk_bucket: 1 }, returnsContainers: true },
    });
    const request = createPlanRequest({ 'test:meal': 1 }, { choices, stock: { bucket: 2 } });
    expect(findPlanDefect(book, request)).toBeNull();
  });

  test('a filled bucket that one step keeps is not emptied by another', () => {
    const recipe = moddedBook.getRecipe('ae2:built_in/attunement/fluid_p2p_tunnel');
    const { ingredient } = recipe.inputs.find((input) => input.isKept);
    const choices = [createMemberChoice(ingredient.key, 'minecraft:milk_bucket')];
    const request = createPlanRequest({ 'ae2:fluid_p2p_tunnel': 1, cake: 1 }, { choices });
    expect(findPlanDefect(moddedBook, request)).toBeNull();
  });
});
