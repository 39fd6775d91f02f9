import { createSuggestionTasks } from '@village-planner/catalog/planner';
import {
  asyncScheduler,
  distinctUntilChanged,
  filter,
  map,
  of,
  scheduled,
  switchMap,
  toArray,
} from 'rxjs';
import { getPlan, haveSameGraph } from '../../data/commands/load-plan.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { shareQuery } from '../../data/store/queries/live-query.ts';
import { observePlannedListIds, type PlanScope } from '../../data/store/queries/plans.ts';
import { observeDeferredPlan, observeDeferredRequest } from '../../data/commands/deferred-plan.ts';
import { usePlanScreen } from './plan-context.ts';

/** The best first. Each costs a plan, so input is handled in between and does not renew them. */
const observeSuggestions = shareQuery((store, scope: PlanScope) =>
  observeDeferredRequest(store, scope).pipe(
    distinctUntilChanged(
      (left, right) => left.book === right.book && haveSameGraph(left.request, right.request),
    ),
    switchMap(({ book, request }) =>
      scheduled(createSuggestionTasks(getPlan(book, request), request), asyncScheduler).pipe(
        map((runTask) => runTask()),
        filter((suggestion) => suggestion !== undefined),
        toArray(),
      ),
    ),
    map((suggestions) => suggestions.sort((left, right) => right.savedAmount - left.savedAmount)),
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
