import type { Recipe, RecipeBook } from '../../recipes/index.ts';
import { sumBy, sumHeld, sumRemaining } from '../solve/amounts.ts';
import { isStationOwned } from '../solve/solve-plan.ts';
import type { Plan, PlanStep } from '../solve/types.ts';

export interface Station {
  readonly itemId: string;
  /** The most that one step needs. */
  readonly count: number;
  /** `planned`: the lines will provide it. */
  readonly status: 'owned' | 'planned' | 'missing';
  /** What to add to a list so that the station is no longer missing. */
  readonly missingCount: number;
}

function getStationCount(
  book: RecipeBook,
  { sequence, inputs }: Recipe,
  stationId: string,
): number {
  if (sequence) {
    return sequence.steps.filter(({ process }) => process.stationItemIds.includes(stationId))
      .length;
  }
  const count = book.defaults.getStationCount(stationId);
  return count === 'perInput' ? sumBy(inputs, (input) => input.amount) : count;
}

/** In the order of their first use. */
export function listStations(plan: Plan): Station[] {
  const countByItemId = new Map<string, number>();
  for (const { recipe } of plan.steps) {
    for (const itemId of recipe.process.stationItemIds) {
      const count = getStationCount(plan.graph.settings.book, recipe, itemId);
      countByItemId.set(itemId, Math.max(countByItemId.get(itemId) ?? 1, count));
    }
  }
  return [...countByItemId].map(([itemId, count]) => {
    if (isStationOwned(plan, itemId, count))
      return { itemId, count, status: 'owned', missingCount: 0 };
    const lines = plan.linesByItemId.get(itemId);
    const expectedCount =
      sumHeld(lines) + Math.max(sumRemaining(lines), plan.spare.get(itemId) ?? 0);
    const missingCount = Math.max(count - expectedCount, 0);
    const isPlanned =
      missingCount === 0 || plan.stationStages.some((stage) => stage.forStationId === itemId);
    return isPlanned
      ? { itemId, count, status: 'planned', missingCount: 0 }
      : { itemId, count, status: 'missing', missingCount };
  });
}

/** A station of `step` that an earlier step has yet to make for a line. A missing one blocks nothing. */
export function findAwaitedStation(plan: Plan, step: PlanStep): string | undefined {
  const { recipe } = step;
  return recipe.process.stationItemIds.find((itemId) => {
    const count = getStationCount(plan.graph.settings.book, recipe, itemId);
    if (isStationOwned(plan, itemId, count)) return false;
    const stages = plan.linesByItemId.has(itemId)
      ? [...plan.stationStages, plan.mainStage]
      : plan.stationStages;
    const stationStep = stages.map((stage) => stage.balances.get(itemId)?.step).find(Boolean);
    return stationStep !== undefined && plan.steps.indexOf(stationStep) < plan.steps.indexOf(step);
  });
}
