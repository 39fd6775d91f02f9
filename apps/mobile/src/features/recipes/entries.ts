import { isItemInScope, type ItemCatalog } from '@village-planner/catalog/items';
import type { DynamicRecipe, Process, Recipe, RecipeBook } from '@village-planner/catalog/recipes';

export interface UsageEntry {
  kind: 'use';
  recipe: Recipe;
  inputId: string;
  /** How much of `inputId` one run takes. */
  amount: number;
  isKept: boolean;
}

type RecipeEntry = { kind: 'recipe'; recipe: Recipe } | { kind: 'dynamic'; recipe: DynamicRecipe };

export type Entry = RecipeEntry | UsageEntry | { kind: 'variant'; itemId: string };

export type Tab = 'variants' | 'recipes' | 'uses';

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

/** `firstRecipeId` leads, then the recipe that a plan would use. By-products and dynamic recipes come last. */
export function listRecipeEntries(
  book: RecipeBook,
  resourceId: string,
  firstRecipeId?: string,
): RecipeEntry[] {
  const recipes = book.getRecipesByOutput(resourceId);
  const mainRecipes = recipes.filter((recipe) => recipe.outputs[0]?.resourceId === resourceId);
  const defaultRecipe = book.defaults.findRecipe(resourceId);
  const orderedRecipes = new Set([
    ...recipes.filter(({ id }) => id === firstRecipeId),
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
    ...[...orderedRecipes].map((recipe): RecipeEntry => ({ kind: 'recipe', recipe })),
    ...dynamicRecipes.map((recipe): RecipeEntry => ({ kind: 'dynamic', recipe })),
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
    entries.flatMap((entry) => (entry.kind === 'variant' ? [] : entry.recipe.process)),
    (process) => process.id,
  );
}

/** The potions of Potion, or the books of Enchanted Book, that the book's packs have. */
export function listVariantEntries(
  book: RecipeBook,
  { items }: ItemCatalog,
  baseItemId: string,
): Entry[] {
  const scope = { gameVersion: book.gameVersion, enabledPacks: book.packIds };
  return items
    .filter((item) => item.variant?.baseItemId === baseItemId && isItemInScope(item, scope))
    .map(({ id }) => ({ kind: 'variant', itemId: id }));
}

/** The resources whose names an entry shows. */
export function listEntryResourceIds(entry: Entry): string[] {
  if (entry.kind === 'variant') return [entry.itemId];
  if (entry.kind === 'dynamic') return [];
  const outputIds = entry.recipe.outputs.map(({ resourceId }) => resourceId);
  if (entry.kind === 'use') return outputIds.slice(0, 1);
  return [...outputIds, ...entry.recipe.inputs.map(({ ingredient }) => ingredient.members[0])];
}

export function getEntryKey(entry: Entry): string {
  return `${entry.kind} ${entry.kind === 'variant' ? entry.itemId : entry.recipe.id}`;
}
