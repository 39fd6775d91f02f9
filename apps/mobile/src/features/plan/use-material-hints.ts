import { listSuggestions } from '@village-planner/catalog/planner';
import { distinctUntilChanged, map, of, switchMap } from 'rxjs';
import { getPlan, haveSameGraph } from '../../data/commands/load-plan.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { shareQuery } from '../../data/store/queries/live-query.ts';
import { observePlannedListIds, type PlanScope } from '../../data/store/queries/plans.ts';
import { observeDeferredPlan, observeDeferredRequest } from './deferred-plan.ts';
import { usePlanScreen } from './plan-context.ts';

/** Each suggestion costs a plan, so an entry does not renew them. */
const observeSuggestions = shareQuery((store, scope: PlanScope) =>
  observeDeferredRequest(store, scope).pipe(
    distinctUntilChanged(
      (left, right) => left.book === right.book && haveSameGraph(left.request, right.request),
    ),
    map(({ book, request }) => listSuggestions(getPlan(book, request), request)),
  ),
);

/** The plan of the unarchived lists outside `scope`, if there are any. */
const observeOtherPlan = shareQuery((store, { worldId, listIds }: PlanScope) =>
  observePlannedListIds(store, worldId).pipe(
    map((allIds) => allIds.filter((id) => !listIds.includes(id))),
    switchMap((otherIds) =>
      otherIds.length > 0
        ? observeDeferredPlan(store, { worldId, listIds: otherIds })
        : of(undefined),
    ),
  ),
);

/** What a Gather row adds after the view has shown. `otherPlan` is set if other lists need the item. */
export function useMaterialHints(itemId: string) {
  const { scope } = usePlanScreen();
  const suggestions = useQuery(observeSuggestions, scope);
  const otherPlan = useQuery(observeOtherPlan, scope);
  const isNeededElsewhere = otherPlan?.materials.some(
    ({ resourceId, requiredAmount }) => resourceId === itemId && requiredAmount > 0,
  );
  return {
    suggestion: suggestions?.find((suggestion) => suggestion.itemId === itemId),
    otherPlan: isNeededElsewhere ? otherPlan : undefined,
  };
}
