import { describe, expect, it } from 'vitest';
import baseGameFile from '../../data/recipes/minecraft-26.2.json' with { type: 'json' };
import { findLoadedRecipeBook, loadRecipeBook } from './index.ts';
import { packFileSchema, recipeRowSchema } from './pack-file.ts';

function loadBook(...enabledPacks) {
  return loadRecipeBook({ gameVersion: '1.20.1', enabledPacks });
}

function listIds(recipes) {
  return recipes.map((recipe) => recipe.id);
}

function getFirstMembers(book, recipeId) {
  return book.getRecipe(recipeId).inputs[0].ingredient.members;
}

describe('scope', () => {
  it('always has the base game', async () => {
    expect((await loadBook('create')).packIds).toEqual(['minecraft', 'create']);
  });

  it('shares one book between equal scopes', async () => {
    const book = await loadBook('ae2', 'create');
    const enabledPacks = ['minecraft', 'create', 'ae2', 'unknown'];
    expect(findLoadedRecipeBook({ gameVersion: '1.20.1', enabledPacks })).toBe(book);
  });

  it('serves a release from the version that has its data', async () => {
    const book = await loadRecipeBook({ gameVersion: '1.21.6' });
    expect(book.getRecipe('minecraft:dried_ghast')).toBeDefined();
  });

  it('has no recipe of a later version', async () => {
    const book = await loadRecipeBook({ gameVersion: '1.21.5' });
    expect(book.getRecipe('minecraft:dried_ghast')).toBeUndefined();
  });

  it('has no recipes for an unknown game version', async () => {
    expect((await loadRecipeBook({ gameVersion: '99.1' })).listRecipes()).toEqual([]);
  });

  it('hides a recipe until the mod that it needs is enabled', async () => {
    const recipeId = 'create:milling/compat/ae2/ender_pearl';
    expect((await loadBook('create')).getRecipe(recipeId)).toBeUndefined();
    expect((await loadBook('create', 'ae2')).getRecipe(recipeId)).toBeDefined();
  });

  it('hides a recipe until its tag has a member', async () => {
    const recipeId = 'create:crushing/raw_tin';
    expect((await loadBook('create')).getRecipe(recipeId)).toBeUndefined();
    expect((await loadBook('create', 'mekanism')).getRecipe(recipeId)).toBeDefined();
  });

  it.each([
    ['minecraft', []],
    ['spectrum', ['spectrum']],
  ])('takes the cake recipe from %s with mods %j', async (packId, enabledPacks) => {
    const recipes = (await loadBook(...enabledPacks)).getRecipesByOutput('minecraft:cake');
    expect(recipes.filter(({ id }) => id === 'minecraft:cake')).toMatchObject([{ packId }]);
  });
});

describe('tags', () => {
  it("lists a mod's members after the base game's", async () => {
    const baseMembers = getFirstMembers(await loadBook(), 'minecraft:charcoal');
    const members = getFirstMembers(await loadBook('botania'), 'minecraft:charcoal');
    expect(members.slice(0, baseMembers.length)).toEqual(baseMembers);
    expect(members).toContain('botania:livingwood_log');
  });

  it('omits the members of disabled packs', async () => {
    expect(getFirstMembers(await loadBook('create'), 'minecraft:stick')).toHaveLength(11);
  });

  it('finds a recipe by any member of its tag', async () => {
    const recipes = (await loadBook()).getRecipesByInput('minecraft:cherry_planks');
    expect(listIds(recipes)).toContain('minecraft:stick');
  });
});

describe('recipe details', async () => {
  const book = await loadRecipeBook({ gameVersion: '1.20.1' });

  it('keeps the shape of a grid', () => {
    expect(book.getRecipe('minecraft:bucket').grid).toEqual({
      width: 3,
      cells: [0, null, 0, null, 0, null],
    });
  });

  it('keeps the steps of a sequence', () => {
    const { sequence } = book.getRecipe('create:sequenced_assembly/sturdy_sheet');
    expect(sequence.steps.map(({ process, input }) => [process.id, input])).toEqual([
      ['create:filling', { index: 1, amount: 500 }],
      ['create:pressing', null],
      ['create:pressing', null],
    ]);
  });

  it('returns the bucket of a crafted filling', () => {
    const recipe = book.getRecipe('minecraft:cake');
    expect(book.getReturnedContainer(recipe, 'minecraft:milk_bucket')).toBe('minecraft:bucket');
  });

  it('returns no bottle where a recipe skips remainders', () => {
    const recipe = book.getRecipe('spectrum:pedestal/tier3/bottle_of_ruin');
    expect(book.getReturnedContainer(recipe, 'minecraft:dragon_breath')).toBeUndefined();
  });

  it.each([
    ['create:mixing/brass_ingot', ['Heated']],
    ['goety:resonance_crystal', ['Ritual Type: Sky', 'Research: Mistral Scroll']],
    ['primalmagick:spirit_lantern', ['Research: Sunlamp', 'Research: Hexium']],
    [
      'spectrum:pedestal/tier2/multitool',
      ['Pedestal tier: simple (CMY)', 'Advancement: Funneling Magic'],
    ],
  ])('states the requirements of %s', (recipeId, expected) => {
    expect(book.getRecipe(recipeId).requirements.map(({ nameEn }) => nameEn)).toEqual(expected);
  });

  it.each(['1.20.1', '26.2', '26.4'])('blasts an ore in 100 ticks in %s', async (gameVersion) => {
    const versionBook = await loadRecipeBook({ gameVersion, enabledPacks: [] });
    expect(versionBook.getRecipe('minecraft:iron_ingot_from_blasting_raw_iron').durationTicks).toBe(
      100,
    );
  });

  it('fills in the cooking time that newer files omit', async () => {
    const newestBook = await loadRecipeBook({ gameVersion: '26.2' });
    expect(newestBook.getRecipe('minecraft:brick').durationTicks).toBe(200);
  });

  it.each([
    ['minecraft:stripped_spruce_log', 'minecraft:spruce_log'],
    ['botania:stripped_livingwood_log', 'botania:livingwood_log'],
    ['minecraft:red_concrete', 'minecraft:red_concrete_powder'],
    ['minecraft:exposed_copper', 'minecraft:copper_block'],
    ['minecraft:oxidized_cut_copper', 'minecraft:weathered_cut_copper'],
    ['minecraft:mud', 'minecraft:dirt'],
    ['minecraft:milk_bucket', 'minecraft:bucket'],
    ['create:honey_bucket', 'minecraft:bucket'],
  ])('makes %s from %s in the world', (itemId, sourceId) => {
    const recipe = book.getRecipesByOutput(itemId).find(({ id }) => id.includes(':built_in/'));
    expect(recipe.inputs[0].ingredient.members[0]).toBe(sourceId);
  });
});

describe('validation', () => {
  it('rejects a file of another format version', () => {
    expect(() => packFileSchema.assert({ ...baseGameFile, formatVersion: 2 })).toThrow(
      'formatVersion',
    );
  });

  it('rejects a row with an amount of zero', () => {
    expect(() => recipeRowSchema.assert([0, [[0, 0, 0]], [[0, 1, 1, 1]], 0, {}])).toThrow(
      'must be positive',
    );
  });
});
