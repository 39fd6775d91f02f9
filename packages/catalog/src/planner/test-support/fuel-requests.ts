import * as fc from 'fast-check';
import type { RecipeBook } from '../../recipes/index.ts';
import { createSourceChoice, type PlanRequest } from '../index.ts';
import { expandId } from './plans.ts';
import { pickSome } from './random-requests.ts';

const COAL_ID = expandId('coal');
const SMELTED_IDS = ['glass', 'smooth_stone', 'cooked_beef', 'bucket'].map(expandId);
const COAL_DEMAND_IDS = ['coal', 'torch', 'lantern', 'fire_charge'].map(expandId);

/** A list that smelts and uses coal, with chosen recipes that yield coal as product or by-product. */
export function generateFuelRequest(generate: fc.GeneratorValue, book: RecipeBook): PlanRequest {
  const products = pickSome(generate, book.getRecipesByOutput(COAL_ID), 3).flatMap((recipe) =>
    pickSome(generate, recipe.outputs, 1).map(({ resourceId }) => ({
      itemId: resourceId,
      recipeId: recipe.id,
    })),
  );
  const goalIds = new Set([
    ...pickSome(generate, SMELTED_IDS, 3),
    ...pickSome(generate, COAL_DEMAND_IDS, 2),
    ...products.map(({ itemId }) => itemId),
  ]);
  return {
    goals: [...goalIds].map((itemId) => ({ itemId, target: 1 + generate(fc.nat, 30), have: 0 })),
    stocks: [{ itemId: COAL_ID, have: generate(fc.nat, 10) }],
    choices: products.map(({ itemId, recipeId }) => createSourceChoice(itemId, recipeId)),
  };
}
