import { getPlanProgress, type Plan, type PlanProgress } from '@village-planner/catalog/planner';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import type { PlanScope } from '../../data/store/queries/plans.ts';
import { observeDeferredPlan, observeUnarchivedPlan } from '../../data/commands/deferred-plan.ts';

function useProgress(plan: Plan | undefined): PlanProgress | undefined {
  const catalog = useItemCatalog();
  if (!plan || !catalog || plan.linesByItemId.size === 0) return undefined;
  return getPlanProgress(plan, (itemId) => catalog.getStackSize(itemId));
}

/**
 * Of one list, or without `listId` of the whole village. Undefined until after the screen shows,
 * and without a material line.
 */
export function usePlanProgress(worldId: string, listId?: string): PlanProgress | undefined {
  return useProgress(useQuery(observeUnarchivedPlan, worldId, listId ?? null));
}

export function useScopeProgress(scope: PlanScope): PlanProgress | undefined {
  return useProgress(useQuery(observeDeferredPlan, scope));
}

/** The plan of every unarchived list. Undefined until after the screen shows. */
export function useVillagePlan(worldId: string): Plan | undefined {
  return useQuery(observeUnarchivedPlan, worldId, null);
}
