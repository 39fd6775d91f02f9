import type { RecipeBook } from '../../recipes/index.ts';
import { createPlan, type PlanRequest, type ResourceAmount } from '../index.ts';

/** Amounts by id. An id without a namespace is the base game's. */
export type Amounts = Record<string, number>;

export function expandId(id: string): string {
  return id.includes(':') ? id : `minecraft:${id}`;
}

export function shortenId(id: string): string {
  return id.replace(/^minecraft:/, '');
}

export function indexAmounts(entries: readonly ResourceAmount[]): Amounts {
  return Object.fromEntries(
    entries
      .filter(({ amount }) => amount > 0)
      .map(({ resourceId, amount }) => [shortenId(resourceId), amount]),
  );
}

interface PlanOptions extends Pick<PlanRequest, 'choices' | 'preferStonecutter'> {
  stock?: Amounts;
}

export function createPlanRequest(
  goals: Amounts,
  { stock = {}, ...options }: PlanOptions = {},
): PlanRequest {
  return {
    ...options,
    goals: Object.entries(goals).map(([id, target]) => ({ itemId: expandId(id), target, have: 0 })),
    stocks: Object.entries(stock).map(([id, have]) => ({ itemId: expandId(id), have })),
  };
}

export function planAmounts(book: RecipeBook, goals: Amounts, options?: PlanOptions) {
  const plan = createPlan(book, createPlanRequest(goals, options));
  return {
    plan,
    gather: indexAmounts(plan.materials),
    tools: indexAmounts(plan.tools),
    leftovers: indexAmounts(plan.leftovers),
    runCounts: Object.fromEntries(
      plan.steps.map((step) => [shortenId(step.productId), step.runCount]),
    ),
  };
}
