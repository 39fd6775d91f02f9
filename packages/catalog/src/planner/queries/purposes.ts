import { getRemaining, type ItemLine } from '@village-planner/domain';
import { FUEL_ITEM_ID } from '../graph/selection.ts';
import { addAmount, getInputAmount, sumBy } from '../solve/amounts.ts';
import { getFuelTicks } from '../solve/fuel.ts';
import type { Plan, PlanStep } from '../solve/types.ts';

export interface ListShare {
  readonly listId: string;
  readonly requiredAmount: number;
  /** What is missing when spare items go to the earlier lists first. */
  readonly amount: number;
}

export interface Purpose {
  /** True when a line lacks the resource itself. */
  readonly isGoal: boolean;
  /** The items of the other lines that need it, the one that takes the most first. */
  readonly goalItemIds: readonly string[];
}

/** A line that lacks a resource, or the product of a step that takes it, with how much. */
type Use = { readonly weight: number } & ({ line: ItemLine } | { productId: string });

function indexUses(plan: Plan): Map<string, Use[]> {
  const usesById = new Map<string, Use[]>();
  function addUse(resourceId: string, use: Use): void {
    if (use.weight === 0) return;
    const uses = usesById.get(resourceId);
    if (uses) uses.push(use);
    else usesById.set(resourceId, [use]);
  }

  for (const [itemId, lines] of plan.linesByItemId) {
    for (const line of lines) addUse(itemId, { line, weight: getRemaining(line) });
  }
  const getTicks = (step: PlanStep) => getFuelTicks(step.recipe, step.runCount);
  const fuelPerTick =
    sumBy(plan.materials, ({ fuelAmount }) => fuelAmount) / sumBy(plan.steps, getTicks);
  for (const step of plan.steps) {
    const { productId, runCount } = step;
    for (const input of step.inputs)
      addUse(input.resourceId, { productId, weight: getInputAmount(input, runCount) });
    for (const { resourceId, amount } of step.tools)
      addUse(resourceId, { productId, weight: amount });
    if (step.recipe.process.usesFuel)
      addUse(FUEL_ITEM_ID, { productId, weight: getTicks(step) * fuelPerTick });
  }
  return usesById;
}

/** Says what the resources of `plan` are for. Create it once for a plan, and ask for each row. */
export function createPurposes(plan: Plan) {
  const usesById = indexUses(plan);
  const sharesById = new Map<string, Map<ItemLine, number>>();

  /** The fraction of the resource that ends up in each line. */
  function getShares(resourceId: string): ReadonlyMap<ItemLine, number> {
    const knownShares = sharesById.get(resourceId);
    if (knownShares) return knownShares;
    // The empty entry ends the recursion when a tool is needed for its own recipe.
    sharesById.set(resourceId, new Map());
    const weights = new Map<ItemLine, number>();
    for (const use of usesById.get(resourceId) ?? []) {
      if ('line' in use) addAmount(weights, use.line, use.weight);
      else
        getShares(use.productId).forEach((share, line) =>
          addAmount(weights, line, share * use.weight),
        );
    }
    const totalWeight = sumBy(weights.values(), (weight) => weight);
    const shares = new Map<ItemLine, number>();
    weights.forEach((weight, line) => shares.set(line, weight / totalWeight));
    sharesById.set(resourceId, shares);
    return shares;
  }

  function sumShares(resourceId: string, field: 'itemId' | 'listId'): Map<string, number> {
    const sums = new Map<string, number>();
    getShares(resourceId).forEach((share, line) => addAmount(sums, line[field], share));
    return sums;
  }

  return {
    getPurpose(resourceId: string): Purpose {
      const shareByItemId = sumShares(resourceId, 'itemId');
      const isGoal = shareByItemId.delete(resourceId);
      const goals = [...shareByItemId].sort((left, right) => right[1] - left[1]);
      return { isGoal, goalItemIds: goals.map(([itemId]) => itemId) };
    },

    /** A Gather row's amounts by list, which add up to the row's. `listIds` is in list order. */
    splitByList(itemId: string, listIds: readonly string[]): ListShare[] {
      const material = plan.materials.find(({ resourceId }) => resourceId === itemId);
      if (!material) return [];
      const shareByListId = sumShares(itemId, 'listId');
      const coveredAmount = material.requiredAmount - material.amount;
      let shareSum = 0;
      let endAmount = 0;
      return listIds.flatMap((listId) => {
        const startAmount = endAmount;
        shareSum += shareByListId.get(listId) ?? 0;
        endAmount = Math.round(shareSum * material.requiredAmount);
        const amount = Math.max(endAmount - Math.max(startAmount, coveredAmount), 0);
        return endAmount > startAmount
          ? { listId, requiredAmount: endAmount - startAmount, amount }
          : [];
      });
    },
  };
}

export type Purposes = ReturnType<typeof createPurposes>;
