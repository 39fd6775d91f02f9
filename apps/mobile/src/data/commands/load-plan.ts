import {
  createPlan,
  solvePlan,
  type Plan,
  type PlanRequest,
} from '@village-planner/catalog/planner';
import { loadRecipeBook, type RecipeBook } from '@village-planner/catalog/recipes';
import { OpRefusedError } from '@village-planner/domain';
import { observeMaterialLines } from '../store/queries/lines.ts';
import { fetchQueryValue } from '../store/queries/live-query.ts';
import { observeSpareAmounts } from '../store/queries/storage.ts';
import { observePlanChoices, observeWorlds } from '../store/queries/worlds.ts';
import type { Store } from '../store/store.ts';

/** The lists that are planned together, in their order. */
export interface PlanScope {
  worldId: string;
  listIds: readonly string[];
}

type Request = Required<PlanRequest>;

let latest: { book: RecipeBook; request: Request; plan: Plan } | undefined;

function haveSameGraph(left: Request, right: Request): boolean {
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

/** Remembers the last plan, so that an entry reuses the plan that is on screen, and then its graph. */
export function getPlan(book: RecipeBook, request: Request): Plan {
  if (latest?.book !== book || !haveSameGraph(latest.request, request)) {
    latest = { book, request, plan: createPlan(book, request) };
  } else if (!haveSameAmounts(latest.request, request)) {
    latest = { book, request, plan: solvePlan(latest.plan.graph, request.lines, request.spare) };
  }
  return latest.plan;
}

/** Inside a write, the plan reflects every earlier write. */
export async function loadPlan(store: Store, { worldId, listIds }: PlanScope): Promise<Plan> {
  const world = (await fetchQueryValue(observeWorlds(store))).find(({ id }) => id === worldId);
  if (!world) throw new OpRefusedError('GONE');
  const linesByList = await Promise.all(
    listIds.map((listId) => fetchQueryValue(observeMaterialLines(store, listId))),
  );
  return getPlan(await loadRecipeBook(world), {
    lines: linesByList.flat(),
    spare: await fetchQueryValue(observeSpareAmounts(store, worldId)),
    choices: await fetchQueryValue(observePlanChoices(store, worldId)),
    preferStonecutter: world.preferStonecutter,
  });
}
