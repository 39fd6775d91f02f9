import type { ItemLine } from '@village-planner/domain';
import type { RecipeBook } from '../recipes/index.ts';
import { buildGraph } from './graph/build-graph.ts';
import { parseChoices, type PlanChoiceEntry } from './graph/choices.ts';
import { selectWood } from './graph/selection.ts';
import type { PlanGraph } from './graph/types.ts';
import { solvePlan } from './solve/solve-plan.ts';
import type { Amounts, Plan } from './solve/types.ts';

export interface PlanRequest {
  /** The live lines of the planned lists, complete ones included, in the order of the lists. */
  readonly lines: readonly ItemLine[];
  /** The world's Storage plus its lines' surplus: see `getSpareAmounts`. */
  readonly spare?: Amounts;
  readonly choices?: readonly PlanChoiceEntry[];
  readonly preferStonecutter?: boolean;
}

function createGraph(book: RecipeBook, request: PlanRequest): PlanGraph {
  const { lines, preferStonecutter = false } = request;
  const goalIds = lines.map((line) => line.itemId);
  const choices = parseChoices(request.choices ?? []);
  const woodId = selectWood(book, choices, goalIds);
  return buildGraph({ book, choices, preferStonecutter, woodId }, goalIds);
}

/** When only amounts have changed, `solvePlan` on the earlier plan's graph gives the same result. */
export function createPlan(book: RecipeBook, request: PlanRequest): Plan {
  return solvePlan(createGraph(book, request), request.lines, request.spare ?? new Map());
}
