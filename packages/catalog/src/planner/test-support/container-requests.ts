import * as fc from 'fast-check';
import { isItemId, type Recipe, type RecipeBook } from '../../recipes/index.ts';
import { createSourceChoice, type PlanRequest } from '../index.ts';
import { expandId } from './plans.ts';
import { pickSome } from './random-requests.ts';

const CONTAINERS = [
  { emptyId: 'bucket', filledIds: ['water_bucket', 'lava_bucket', 'milk_bucket'] },
  { emptyId: 'glass_bottle', filledIds: ['honey_bottle', 'dragon_breath'] },
].map(({ emptyId, filledIds }) => ({
  emptyId: expandId(emptyId),
  filledIds: filledIds.map(expandId),
}));

function listProducts(recipes: readonly Recipe[], emptyId: string) {
  return recipes.flatMap((recipe) =>
    recipe.outputs
      .filter(({ resourceId }) => resourceId !== emptyId && isItemId(resourceId))
      .map(({ resourceId }) => ({ itemId: resourceId, recipeId: recipe.id })),
  );
}

/** A list whose chosen recipes empty, fill and use up one kind of container, with some in stock. */
export function generateContainerRequest(
  generate: fc.GeneratorValue,
  book: RecipeBook,
): PlanRequest {
  const { emptyId, filledIds } = generate(() => fc.constantFrom(...CONTAINERS));
  const containerIds = [emptyId, ...filledIds];
  const recipes = containerIds.flatMap((id) => pickSome(generate, book.getRecipesByInput(id), 6));
  const products = listProducts(recipes, emptyId);
  const goalIds = new Set([
    ...products.map(({ itemId }) => itemId),
    ...generate(() => fc.subarray(containerIds, { maxLength: 1 })),
  ]);
  return {
    goals: [...goalIds].map((itemId) => ({ itemId, target: 1 + generate(fc.nat, 4), have: 0 })),
    stocks: [
      { itemId: emptyId, have: generate(fc.nat, 2) },
      ...filledIds.map((itemId) => ({ itemId, have: generate(fc.nat, 20) })),
    ],
    choices: products.map(({ itemId, recipeId }) => createSourceChoice(itemId, recipeId)),
  };
}
