import { BASE_PACK_ID, getCatalogVersion } from '../items/index.ts';
import type { DefaultsFile } from './defaults-file.ts';
import { memoize } from './memoize.ts';
import type { PackFile } from './pack-file.ts';
import { createPackReader } from './pack-reader.ts';
import { createRecipeDefaults } from './recipe-defaults.ts';
import type { Ingredient, Recipe, RecipeBook } from './types.ts';

/** The base game's recipes come from several files, so they are put in the order of their ids. */
function sortRecipes(recipes: readonly Recipe[]): Recipe[] {
  const baseRecipes = recipes.filter((recipe) => recipe.packId === BASE_PACK_ID);
  baseRecipes.sort((left, right) => (left.id < right.id ? -1 : 1));
  return [...baseRecipes, ...recipes.slice(baseRecipes.length)];
}

/** `files` holds the files of the enabled packs, in pack order. */
export function createRecipeBook(
  gameVersion: string,
  files: readonly PackFile[],
  defaultsFiles: readonly DefaultsFile[],
): RecipeBook {
  const packIds = [...new Set(files.map((file) => file.packId))];
  const ingredientByKey = new Map<string, Ingredient>();
  const packs = files.map((file) => createPackReader(file, packIds, ingredientByKey));
  const substanceById = new Map(
    packs.flatMap((pack) => pack.listSubstances()).map((substance) => [substance.id, substance]),
  );
  const containerByItemId = new Map(
    files.flatMap((file) => Object.entries(file.containerByItemId)),
  );
  const getRecipe = memoize((recipeId: string) => {
    for (const pack of packs) {
      const recipe = pack.getRecipe(recipeId);
      if (recipe) return recipe;
    }
    return undefined;
  });

  return {
    gameVersion,
    packIds,
    defaults: createRecipeDefaults(getCatalogVersion(gameVersion), defaultsFiles, getRecipe),
    getRecipe,
    getRecipesByOutput: memoize((resourceId) =>
      sortRecipes(packs.flatMap((pack) => pack.getRecipesByOutput(resourceId))),
    ),
    getRecipesByInput: memoize((resourceId) =>
      sortRecipes(packs.flatMap((pack) => pack.getRecipesByInput(resourceId))),
    ),
    getDynamicRecipes: (itemId) => packs.flatMap((pack) => pack.getDynamicRecipes(itemId)),
    listRecipes: () => packs.flatMap((pack) => pack.listRecipes()),
    listStationIds: () => [...new Set(packs.flatMap((pack) => pack.listStationIds()))],
    listDynamicRecipes: () => packs.flatMap((pack) => pack.listDynamicRecipes()),
    getSubstance: (resourceId) => substanceById.get(resourceId),
    getReturnedContainer: (recipe, itemId) =>
      recipe.returnsContainers ? containerByItemId.get(itemId) : undefined,
  };
}
