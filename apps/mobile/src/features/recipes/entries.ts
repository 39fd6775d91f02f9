import { getDefaultRecipe } from '@village-planner/catalog/planner';
import type { DynamicRecipe, Process, Recipe, RecipeBook } from '@village-planner/catalog/recipes';

export interface UsageEntry {
  kind: 'use';
  recipe: Recipe;
  inputId: string;
  /** How much of `inputId` one run takes. */
  amount: number;
  isKept: boolean;
}

export type Entry =
  { kind: 'recipe'; recipe: Recipe } | { kind: 'dynamic'; recipe: DynamicRecipe } | UsageEntry;

function removeDuplicates<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string,
): Value[] {
  const valueByKey = new Map<string, Value>();
  for (const value of values) {
    const key = getKey(value);
    if (!valueByKey.has(key)) valueByKey.set(key, value);
  }
  return [...valueByKey.values()];
}

/** The recipe that a plan would use comes first; by-products and dynamic recipes come last. */
export function listRecipeEntries(book: RecipeBook, resourceId: string): Entry[] {
  const recipes = book.getRecipesByOutput(resourceId);
  const mainRecipes = recipes.filter((recipe) => recipe.outputs[0]?.resourceId === resourceId);
  const defaultRecipe = getDefaultRecipe(book, resourceId, false);
  const orderedRecipes = new Set([
    ...(defaultRecipe ? [defaultRecipe] : []),
    ...mainRecipes,
    ...recipes,
  ]);
  // Each armor trim is a recipe of its own, with the same note.
  const dynamicRecipes = removeDuplicates(
    book.getDynamicRecipes(resourceId),
    (recipe) => recipe.note.nameEn,
  );
  return [
    ...[...orderedRecipes].map((recipe): Entry => ({ kind: 'recipe', recipe })),
    ...dynamicRecipes.map((recipe): Entry => ({ kind: 'dynamic', recipe })),
  ];
}

/** One entry for each product and process. */
export function listUsageEntries(book: RecipeBook, resourceId: string): UsageEntry[] {
  const recipes = removeDuplicates(
    book.getRecipesByInput(resourceId),
    ({ process, outputs: [product] }) =>
      `${process.id} ${product?.resourceId} ${product?.variant?.nameEn}`,
  );
  return recipes.map((recipe) => {
    const inputs = recipe.inputs.filter((input) => input.ingredient.members.includes(resourceId));
    return {
      kind: 'use',
      recipe,
      inputId: resourceId,
      amount: inputs.reduce((sum, input) => sum + input.amount, 0),
      isKept: inputs.every((input) => input.isKept),
    };
  });
}

export function listProcesses(entries: readonly Entry[]): Process[] {
  return removeDuplicates(
    entries.map((entry) => entry.recipe.process),
    (process) => process.id,
  );
}
