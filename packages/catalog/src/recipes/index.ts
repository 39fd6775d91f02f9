export { findChosenRecipe } from './chosen-recipe.ts';
export { addFractions, createFraction, type Fraction } from './fraction.ts';
export {
  calculateIngredients,
  restrictMembers,
  type IngredientTotals,
  type InputTotal,
  type MemberChoices,
} from './ingredients.ts';
export { findLoadedRecipeBook, getRecipeScopeKey, loadRecipeBook } from './load-recipe-book.ts';
export { isItemId } from './resource-id.ts';
export type * from './types.ts';
export { getExpectedYield, getRunCount, hasChanceYield } from './yields.ts';
