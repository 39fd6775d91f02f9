import { getItemPath } from '../items/index.ts';
import type { Recipe, RecipeBook } from './types.ts';

/**
 * The recipe that a world stored as the source of `resourceId`. A line from before variants were
 * items asks for "Enchanted Book", so the Mending book of its chosen recipe counts as one.
 */
export function findChosenRecipe(
  book: RecipeBook,
  resourceId: string,
  recipeId: string,
): Recipe | undefined {
  const recipe = book.getRecipe(recipeId);
  if (!recipe || recipe.outputs.some((output) => output.resourceId === resourceId)) return recipe;
  const [product, ...byProducts] = recipe.outputs;
  if (!product || !getItemPath(product.resourceId).startsWith(`${getItemPath(resourceId)}/`))
    return undefined;
  return { ...recipe, outputs: [{ ...product, resourceId }, ...byProducts] };
}
