import { combineLatest, distinctUntilChanged, map } from 'rxjs';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { shareQuery } from '../../data/store/queries/live-query.ts';
import { observePlanRequest, type PlanScope } from '../../data/store/queries/plans.ts';
import { observeStorageItems } from '../../data/store/queries/storage.ts';
import { joinDetails } from '../../i18n/index.ts';
import { usePlanScreen } from './plan-context.ts';

/** An entry changes a line's row, but not this value. */
const observeItemNotes = shareQuery((store, scope: PlanScope) =>
  combineLatest([observePlanRequest(store, scope), observeStorageItems(store, scope.worldId)]).pipe(
    map(([{ lines }, storageItems]) =>
      [...lines, ...storageItems]
        .filter(({ note }) => note !== '')
        .map(({ itemId, note }) => ({ itemId, note })),
    ),
    distinctUntilChanged((left, right) => JSON.stringify(left) === JSON.stringify(right)),
  ),
);

/** Returns a function from an item to the notes on its planned lines and in Storage. */
export function useItemNotes(): (itemId: string) => string {
  const notes = useQuery(observeItemNotes, usePlanScreen().scope) ?? [];
  return (itemId) =>
    joinDetails(...new Set(notes.filter((row) => row.itemId === itemId).map(({ note }) => note)));
}
