import * as fc from 'fast-check';
import { isItemId, type RecipeBook } from '../../recipes/index.ts';
import { createPlan, type PlanRequest } from '../index.ts';
import { pickSome } from './random-requests.ts';

/** Adds some of the tools that the plan of `request` keeps to its goals. */
export function addToolGoals(
  generate: fc.GeneratorValue,
  book: RecipeBook,
  request: PlanRequest,
): PlanRequest {
  const toolIds = createPlan(book, request)
    .tools.map(({ resourceId }) => resourceId)
    .filter((id) => isItemId(id) && !request.goals.some(({ itemId }) => itemId === id));
  const toolGoals = pickSome(generate, toolIds, 3).map((itemId) => ({
    itemId,
    target: 1 + generate(fc.nat, 4),
    have: 0,
  }));
  return { ...request, goals: [...request.goals, ...toolGoals] };
}
