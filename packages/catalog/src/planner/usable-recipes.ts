import { getExpectedYield, type Recipe, type RecipeBook } from '../recipes/index.ts';

function hasNetYield(recipe: Recipe, resourceId: string): boolean {
  const consumedAmount = recipe.inputs
    .filter(({ isKept, ingredient }) => !isKept && ingredient.members[0] === resourceId)
    .reduce((sum, input) => sum + input.amount, 0);
  const { numerator, denominator } = getExpectedYield(recipe, resourceId);
  return numerator > consumedAmount * denominator;
}

/** The recipes that a player may choose: those that give more of the resource than they take. */
export function listUsableRecipes(book: RecipeBook, resourceId: string): Recipe[] {
  return book.getRecipesByOutput(resourceId).filter((recipe) => hasNetYield(recipe, resourceId));
}
