import { describe, expect, it } from 'vitest';
import { findChosenRecipe, loadRecipeBook } from './index.ts';

describe('a choice that version 1.0.0 stored', () => {
  it.each([
    ['1.20.1', 'minecraft:stick', 'minecraft:stick_from_bamboo_item'],
    ['1.20.1', 'goety:haunted_hanging_sign', 'goety:haunted_hanging_sign'],
    ['1.21.1', 'mekanism:bio_fuel', 'mekanism:crushing/biofuel/oak_leaves'],
    ['1.21.1', 'minecraft:red_concrete', 'create:splashing/red_concrete_powder'],
    ['1.20.1', 'minecraft:enchanted_book', 'goety:enchant/knockback'],
    ['1.20.1', 'minecraft:potion', 'spectrum:potion_workshop_brewing/haste'],
  ])('still has a recipe in %s that makes %s: %s', async (gameVersion, itemId, recipeId) => {
    const recipe = findChosenRecipe(await loadRecipeBook({ gameVersion }), itemId, recipeId);
    expect(recipe.outputs[0].resourceId).toBe(itemId);
  });

  it.each([
    ['1.20.1', 'botania:lens_normal', 'minecraft:glass|minecraft:glass_pane'],
    [
      '1.21.1',
      'mekanismadditions:plastic/fence/recolor/red',
      '#c:fences/plastic!mekanismadditions:red_plastic_fence',
    ],
  ])('still names an ingredient in %s of %s', async (gameVersion, recipeId, key) => {
    const { inputs } = (await loadRecipeBook({ gameVersion })).getRecipe(recipeId);
    expect(inputs.map((input) => input.ingredient.key)).toContain(key);
  });
});

it('ignores a chosen recipe that makes something else', async () => {
  const book = await loadRecipeBook({ gameVersion: '26.2' });
  expect(findChosenRecipe(book, 'minecraft:torch', 'minecraft:stick')).toBeUndefined();
});
