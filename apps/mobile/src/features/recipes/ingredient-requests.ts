import type { IngredientTotals } from '@village-planner/catalog/recipes';

export interface IngredientRequest {
  itemId: string;
  /** What the line's target rises by. Zero for a tool that the list already asks for. */
  amount: number;
  /** The line's target before the request, or zero. */
  currentTarget: number;
}

/** A tool serves every run, so it is requested only as far as the list lacks it. */
export function createIngredientRequests(
  { countByItemId, inputTotals }: IngredientTotals,
  getTarget: (itemId: string) => number,
): IngredientRequest[] {
  return Array.from(countByItemId, ([itemId, count]) => {
    const currentTarget = getTarget(itemId);
    const keptCount = inputTotals
      .filter(({ input, resourceId }) => input.isKept && resourceId === itemId)
      .reduce((sum, { amount }) => sum + amount, 0);
    return { itemId, amount: count - Math.min(keptCount, currentTarget), currentTarget };
  });
}
