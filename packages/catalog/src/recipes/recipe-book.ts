import { memoize } from './memoize.ts';
import type { PackFile } from './pack-file.ts';
import { createPackReader } from './pack-reader.ts';
import type { Ingredient, RecipeBook } from './types.ts';

/** `files` holds one file for each enabled pack, in pack order. */
export function createRecipeBook(gameVersion: string, files: readonly PackFile[]): RecipeBook {
  const packIds = files.map((file) => file.packId);
  const ingredientByKey = new Map<string, Ingredient>();
  const packs = files.map((file) => createPackReader(file, packIds, ingredientByKey));
  const substanceById = new Map(
    packs.flatMap((pack) => pack.listSubstances()).map((substance) => [substance.id, substance]),
  );
  const containerByItemId = new Map(
    files.flatMap((file) => Object.entries(file.containerByItemId)),
  );

  return {
    gameVersion,
    packIds,
    getRecipe: memoize((recipeId) => packs.map((pack) => pack.getRecipe(recipeId)).find(Boolean)),
    getRecipesByOutput: memoize((resourceId) =>
      packs.flatMap((pack) => pack.getRecipesByOutput(resourceId)),
    ),
    getRecipesByInput: memoize((resourceId) =>
      packs.flatMap((pack) => pack.getRecipesByInput(resourceId)),
    ),
    getDynamicRecipes: (itemId) => packs.flatMap((pack) => pack.getDynamicRecipes(itemId)),
    listRecipes: () => packs.flatMap((pack) => pack.listRecipes()),
    listDynamicRecipes: () => packs.flatMap((pack) => pack.listDynamicRecipes()),
    getSubstance: (resourceId) => substanceById.get(resourceId),
    getReturnedContainer: (recipe, itemId) =>
      recipe.returnsContainers ? containerByItemId.get(itemId) : undefined,
  };
}
