import { loadRecipeBook } from '@village-planner/catalog/recipes';
import { catchError, combineLatest, debounceTime, EMPTY, from, map, switchMap, timer } from 'rxjs';
import { createPlanner } from './load-plan.ts';
import { shareQuery } from '../store/queries/live-query.ts';
import {
  observePlannedListIds,
  observePlanRequest,
  type PlanScope,
} from '../store/queries/plans.ts';
import { observeWorld } from '../store/queries/worlds.ts';
import type { Store } from '../store/store.ts';

/** Lets a new screen or an entry paint first. */
const DELAY_MS = 150;

/** A failed load emits nothing. Gather retries and reports it. */
function observeRecipeBook(store: Store, worldId: string) {
  return observeWorld(store, worldId).pipe(
    switchMap((world) =>
      world ? from(loadRecipeBook(world)).pipe(catchError(() => EMPTY)) : EMPTY,
    ),
  );
}

/** The planner's arguments, once a series of entries has paused. */
export function observeDeferredRequest(store: Store, scope: PlanScope) {
  const book = observeRecipeBook(store, scope.worldId);
  return timer(DELAY_MS).pipe(
    switchMap(() => combineLatest({ book, request: observePlanRequest(store, scope) })),
    debounceTime(DELAY_MS),
  );
}

/** The plan behind a figure that may lag behind an entry, such as a card's. */
export const observeDeferredPlan = shareQuery((store, scope: PlanScope) => {
  const getPlan = createPlanner();
  return observeDeferredRequest(store, scope).pipe(
    map(({ book, request }) => getPlan(book, request)),
  );
});

/** A null `listId` plans every unarchived list. */
export function observeUnarchivedPlan(store: Store, worldId: string, listId: string | null) {
  return observePlannedListIds(store, worldId).pipe(
    map((listIds) => listIds.filter((id) => listId === null || id === listId)),
    switchMap((listIds) => observeDeferredPlan(store, { worldId, listIds })),
  );
}
