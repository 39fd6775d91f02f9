import { combineLatest, distinctUntilChanged, map, of } from 'rxjs';
import { hasSameItems } from '../database/model-table.ts';
import type { Store } from '../store.ts';
import { observeMaterialLines } from './lines.ts';
import { observeLists } from './lists.ts';
import { shareQuery } from './live-query.ts';
import { observeSpareAmounts } from './storage.ts';
import { observePlanChoices, observeWorld } from './worlds.ts';

/** The lists that are planned together, in their order. */
export interface PlanScope {
  worldId: string;
  listIds: readonly string[];
}

/** The unarchived lists that can hold materials, in their order. */
export function observePlannedLists(store: Store, worldId: string) {
  return observeLists(store, worldId).pipe(
    map((lists) => lists.filter(({ archived, kind }) => !archived && kind !== 'tasks')),
  );
}

export const observePlannedListIds = shareQuery((store, worldId: string) =>
  observePlannedLists(store, worldId).pipe(
    map((lists) => lists.map(({ id }) => id)),
    distinctUntilChanged(hasSameItems),
  ),
);

/** The planner's input. One write can make it emit several times, so do not plan on each value. */
export const observePlanRequest = shareQuery((store, { worldId, listIds }: PlanScope) => {
  const lineQueries = listIds.map((listId) => observeMaterialLines(store, listId));
  return combineLatest({
    lines:
      listIds.length > 0 ? combineLatest(lineQueries).pipe(map((lists) => lists.flat())) : of([]),
    spare: observeSpareAmounts(store, worldId),
    choices: observePlanChoices(store, worldId),
    preferStonecutter: observeWorld(store, worldId).pipe(
      map((world) => world?.preferStonecutter ?? false),
      distinctUntilChanged(),
    ),
  });
});
