import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateIngredients,
  createFraction,
  getRunCount,
  loadRecipeBook,
  restrictMembers,
} from './index.ts';

const book = await loadRecipeBook({ gameVersion: '1.20.1' });
const stickRecipe = book.getRecipe('minecraft:stick');

function calculateByProcess(itemId, count, processId) {
  const recipe = book.getRecipesByOutput(itemId).find(({ process }) => process.id === processId);
  return calculateIngredients(recipe, itemId, count);
}

function getItemCounts(totals) {
  return Object.fromEntries(totals.countByItemId);
}

describe('calculateIngredients', () => {
  it.each([
    [10, 'minecraft:stick', 'minecraft:crafting', { 'minecraft:oak_planks': 6 }],
    [
      9,
      'create:brass_ingot',
      'create:mixing',
      { 'minecraft:copper_ingot': 5, 'create:zinc_ingot': 5 },
    ],
    [
      3,
      'create:precision_mechanism',
      'create:sequenced_assembly',
      {
        'create:golden_sheet': 4,
        'create:cogwheel': 20,
        'create:large_cogwheel': 20,
        'minecraft:iron_nugget': 20,
      },
    ],
    [
      10,
      'ae2:printed_logic_processor',
      'ae2:inscriber',
      { 'minecraft:gold_ingot': 10, 'ae2:logic_processor_press': 1 },
    ],
    [
      2,
      'botania:rune_spring',
      'botania:runic_altar',
      {
        'minecraft:oak_sapling': 6,
        'minecraft:wheat': 2,
        'botania:livingrock': 2,
        'botania:rune_water': 1,
        'botania:rune_fire': 1,
      },
    ],
  ])('counts %i %s by %s', (count, itemId, processId, expected) => {
    expect(getItemCounts(calculateByProcess(itemId, count, processId))).toEqual(expected);
  });

  it('reports the surplus of the last run', () => {
    expect(calculateIngredients(stickRecipe, 'minecraft:stick', 10)).toMatchObject({
      runCount: 3,
      outputCount: 12,
      isApproximate: false,
    });
  });

  it('sums a certain and a chance output of one item into an expected yield', () => {
    const totals = calculateIngredients(
      book.getRecipe('create:crushing/wool'),
      'minecraft:string',
      10,
    );
    expect(totals).toMatchObject({ runCount: 4, outputCount: 10, isApproximate: true });
  });

  it('totals mana without making it a line', () => {
    const totals = calculateByProcess('botania:terrasteel_ingot', 3, 'botania:terra_plate');
    expect(totals.inputTotals.at(-1)).toMatchObject({
      resourceId: 'energy/botania:mana',
      amount: 1_500_000,
    });
    expect(totals.countByItemId.has('energy/botania:mana')).toBe(false);
  });

  it('uses the chosen member of a tag', () => {
    const choices = { '#minecraft:planks': 'minecraft:spruce_planks' };
    const totals = calculateIngredients(stickRecipe, 'minecraft:stick', 4, choices);
    expect(getItemCounts(totals)).toEqual({ 'minecraft:spruce_planks': 2 });
  });

  it('ignores a choice that is not a member', () => {
    const choices = { '#minecraft:planks': 'minecraft:diamond' };
    const totals = calculateIngredients(stickRecipe, 'minecraft:stick', 4, choices);
    expect(getItemCounts(totals)).toEqual({ 'minecraft:oak_planks': 2 });
  });

  it('merges two inputs that resolve to one item', () => {
    const recipe = { ...stickRecipe, inputs: [...stickRecipe.inputs, ...stickRecipe.inputs] };
    const totals = calculateIngredients(recipe, 'minecraft:stick', 4);
    expect(getItemCounts(totals)).toEqual({ 'minecraft:oak_planks': 4 });
  });

  it.each([0, -1, 1.5, NaN])('rejects a count of %d', (count) => {
    expect(() => calculateIngredients(stickRecipe, 'minecraft:stick', count)).toThrow(RangeError);
  });

  it('rejects an item that the recipe does not make', () => {
    expect(() => calculateIngredients(stickRecipe, 'minecraft:cake', 1)).toThrow('has no output');
  });
});

describe('restrictMembers', () => {
  it('makes the first allowed member the default', () => {
    const recipe = restrictMembers(stickRecipe, (id) => id.includes('birch'));
    expect(recipe.inputs[0].ingredient.members).toEqual(['minecraft:birch_planks']);
  });

  it('keeps an ingredient that has no allowed member', () => {
    expect(restrictMembers(stickRecipe, () => false)).toEqual(stickRecipe);
  });
});

describe('getRunCount', () => {
  it('does not round an exact quotient up', () => {
    expect(Math.ceil(21 / 0.35)).toBe(61);
    expect(getRunCount(21, createFraction(35, 100))).toBe(60);
  });

  it('agrees with integer arithmetic', () => {
    const operand = fc.integer({ min: 1, max: 1_000_000 });
    const property = fc.property(operand, operand, operand, (amount, numerator, denominator) => {
      const expected = (BigInt(amount) * BigInt(denominator) - 1n) / BigInt(numerator) + 1n;
      expect(getRunCount(amount, createFraction(numerator, denominator))).toBe(Number(expected));
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
