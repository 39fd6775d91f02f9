import { createFraction, type Recipe, type RecipeBook } from '../../recipes/index.ts';
import { createSourceChoice } from '../index.ts';
import { expandId, type Amounts } from './plans.ts';

interface RecipeDefinition {
  readonly inputs: Amounts;
  readonly byProducts?: Amounts;
  readonly returnsContainers?: boolean;
}

function createRecipe(book: RecipeBook, productId: string, definition: RecipeDefinition): Recipe {
  const template = book.getRecipe('minecraft:bread');
  if (!template) throw new Error('book has no recipe minecraft:bread.');
  const { inputs, byProducts, returnsContainers = false } = definition;
  return {
    ...template,
    id: productId,
    grid: null,
    returnsContainers,
    inputs: Object.entries(inputs).map(([id, amount]) => ({
      amount,
      isKept: false,
      variant: null,
      ingredient: { key: expandId(id), members: [expandId(id)] },
    })),
    outputs: Object.entries({ [productId]: 1, ...byProducts }).map(([id, amount]) => ({
      amount,
      chance: createFraction(1),
      variant: null,
      resourceId: expandId(id),
    })),
  };
}

/** `baseBook` with recipes that no pack has, keyed by product id, and the choices that select them. */
export function addCustomRecipes(
  baseBook: RecipeBook,
  definitions: Record<string, RecipeDefinition>,
) {
  const recipes = Object.entries(definitions).map(([productId, definition]) =>
    createRecipe(baseBook, productId, definition),
  );
  const book: RecipeBook = {
    ...baseBook,
    getRecipesByOutput: (resourceId) => [
      ...baseBook.getRecipesByOutput(resourceId),
      ...recipes.filter(({ id }) => id === resourceId),
    ],
  };
  return { book, choices: recipes.map(({ id }) => createSourceChoice(id, id)) };
}
