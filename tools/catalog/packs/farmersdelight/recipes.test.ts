import { loadRecipeBook } from '@village-planner/catalog/recipes';
import { expect, it } from 'vitest';
import { testFormats } from '../../recipes/test-support/format-cases.ts';
import { formats } from './recipes.ts';

testFormats(formats, {
  supported: [
    [
      'farmersdelight:cooking',
      '1.20.1',
      'farmersdelight:cooking/hot_cocoa',
      '1 #forge:milk + 1 sugar + 2 cocoa_beans + 1 glass_bottle -> 1 farmersdelight:hot_cocoa',
    ],
    [
      'farmersdelight:cooking',
      '1.21.1',
      'farmersdelight:cooking/beef_stew',
      '1 #c:foods/raw_beef + 1 #c:crops/carrot + 1 #c:crops/potato + 1 bowl -> 1 farmersdelight:beef_stew',
    ],
    [
      'farmersdelight:cutting',
      '1.20.1',
      'farmersdelight:cutting/wild_cabbages',
      '1 farmersdelight:wild_cabbages + 1 #forge:tools/knives kept -> 1 farmersdelight:cabbage_seeds + 2 yellow_dye @1/2',
    ],
    [
      'farmersdelight:cutting',
      '1.21.1',
      'farmersdelight:cutting/wild_cabbages',
      '1 farmersdelight:wild_cabbages + 1 #c:tools/knife kept -> 1 farmersdelight:cabbage_seeds + 2 yellow_dye @1/2',
    ],
    [
      'farmersdelight:dough',
      '1.21.1',
      'farmersdelight:wheat_dough_from_water',
      '1 wheat + 1 water_bucket kept -> 1 farmersdelight:wheat_dough',
    ],
    [
      'forge:conditional',
      '1.20.1',
      'farmersdelight:carrot_crate',
      '9 carrot -> 1 farmersdelight:carrot_crate',
    ],
  ],
  dynamic: [
    [
      'farmersdelight:food_serving',
      '1.21.1',
      'farmersdelight:food_serving',
      'farmersdelight:cooking_pot',
    ],
  ],
});

it("enables other mods' recipes for its stations", async () => {
  const recipeId = 'spectrum:mod_integration/farmersdelight/cutting/citrine_block';
  const loadBook = (...enabledPacks) => loadRecipeBook({ gameVersion: '1.20.1', enabledPacks });
  expect((await loadBook('spectrum')).getRecipe(recipeId)).toBeUndefined();
  expect((await loadBook('spectrum', 'farmersdelight')).getRecipe(recipeId)).toBeDefined();
});
