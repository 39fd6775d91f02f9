import { getPlanProgress, type Plan, type PlanProgress } from '@village-planner/catalog/planner';
import { catchError, combineLatest, defer, EMPTY, map, of, switchMap } from 'rxjs';
import { loadItemCatalog } from '../../data/catalog/items.ts';
import { shareQuery } from '../../data/store/queries/live-query.ts';
import { observePlannedListIds, type PlanScope } from '../../data/store/queries/plans.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import type { Store } from '../../data/store/store.ts';
import { observeDeferredPlan } from './deferred-plan.ts';

/** Undefined when the lists have no material line. */
export const observePlanProgress = shareQuery((store, scope: PlanScope) =>
  combineLatest({
    plan: observeDeferredPlan(store, scope),
    catalog: defer(loadItemCatalog).pipe(catchError(() => EMPTY)),
  }).pipe(
    map(({ plan, catalog }) =>
      plan.linesByItemId.size > 0
        ? getPlanProgress(plan, (itemId) => catalog.getStackSize(itemId))
        : undefined,
    ),
  ),
);

function observeCardProgress(store: Store, worldId: string, listId: string | null) {
  return observePlannedListIds(store, worldId).pipe(
    map((listIds) => listIds.filter((id) => listId === null || id === listId)),
    switchMap((listIds) =>
      listIds.length > 0 ? observePlanProgress(store, { worldId, listIds }) : of(undefined),
    ),
  );
}

function observeVillagePlan(store: Store, worldId: string) {
  return observePlannedListIds(store, worldId).pipe(
    switchMap((listIds) => observeDeferredPlan(store, { worldId, listIds })),
  );
}

/** Of one list, or without `listId` of the whole village. Undefined until after the screen shows. */
export function usePlanProgress(worldId: string, listId?: string): PlanProgress | undefined {
  return useQuery(observeCardProgress, worldId, listId ?? null);
}

/** The plan of every unarchived list. Undefined until after the screen shows. */
export function useVillagePlan(worldId: string): Plan | undefined {
  return useQuery(observeVillagePlan, worldId);
}
