import {
  createPlan,
  solvePlan,
  type Plan,
  type PlanRequest,
} from '@village-planner/catalog/planner';
import { loadRecipeBook, type RecipeBook } from '@village-planner/catalog/recipes';
import { OpRefusedError } from '@village-planner/domain';
import { fetchQueryValue } from '../store/queries/live-query.ts';
import { observePlanRequest, type PlanScope } from '../store/queries/plans.ts';
import { observeWorld } from '../store/queries/worlds.ts';
import type { Store } from '../store/store.ts';

type Request = Required<PlanRequest>;

export function haveSameGraph(left: Request, right: Request): boolean {
  return (
    left.preferStonecutter === right.preferStonecutter &&
    left.choices.length === right.choices.length &&
    left.choices.every((choice, index) => choice === right.choices[index]) &&
    left.lines.length === right.lines.length &&
    left.lines.every(({ itemId }, index) => itemId === right.lines[index]?.itemId)
  );
}

function haveSameAmounts(left: Request, right: Request): boolean {
  return (
    left.spare === right.spare && left.lines.every((line, index) => line === right.lines[index])
  );
}

/** Returns a function that plans, on its previous plan's graph while only amounts have changed. */
export function createPlanner(): (book: RecipeBook, request: Request) => Plan {
  let latest: { request: Request; plan: Plan } | undefined;
  return (book, request) => {
    if (latest?.plan.graph.settings.book !== book || !haveSameGraph(latest.request, request)) {
      latest = { request, plan: createPlan(book, request) };
    } else if (!haveSameAmounts(latest.request, request)) {
      latest = { request, plan: solvePlan(latest.plan.graph, request.lines, request.spare) };
    }
    return latest.plan;
  };
}

/** Shared by the screen and the entries that are made on it. */
export const getPlan = createPlanner();

/** Inside a write, the plan reflects every earlier write. */
export async function loadPlan(store: Store, scope: PlanScope): Promise<Plan> {
  const world = await fetchQueryValue(observeWorld(store, scope.worldId));
  if (!world) throw new OpRefusedError('GONE');
  const book = await loadRecipeBook(world);
  return getPlan(book, await fetchQueryValue(observePlanRequest(store, scope)));
}
