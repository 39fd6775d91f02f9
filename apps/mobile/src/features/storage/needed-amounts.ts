import { describeStep, type Plan } from '@village-planner/catalog/planner';
import { getRemaining, type ItemLine } from '@village-planner/domain';

/** What finishing `lines` uses of each item: on the lines themselves and, with a `plan`, to craft them. */
export function getNeededAmounts(lines: readonly ItemLine[], plan?: Plan): Map<string, number> {
  const amounts = new Map<string, number>();
  const addAmount = (itemId: string, amount: number) =>
    amounts.set(itemId, (amounts.get(itemId) ?? 0) + amount);
  for (const line of lines) addAmount(line.itemId, getRemaining(line));
  if (!plan) return amounts;

  for (const step of plan.steps) {
    for (const input of describeStep(plan, step).inputs) addAmount(input.resourceId, input.amount);
  }
  // A raw material's total also includes its use as a tool or as fuel.
  for (const { resourceId, requiredAmount } of plan.materials) {
    amounts.set(resourceId, requiredAmount);
  }
  return amounts;
}
