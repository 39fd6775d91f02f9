import { EMPTY_TOTALS, getWorldPercent, type List, type ListTotals } from '@village-planner/domain';
import { combineLatest, map } from 'rxjs';
import type { Store } from '../store.ts';
import { shareQuery } from './live-query.ts';

export interface ListSummary {
  list: List;
  totals: ListTotals;
}

/** The list, even if it is deleted. Null if there is none. */
export const observeList = shareQuery((store, listId: string) =>
  store.tables.lists.observeRow(listId),
);

/** The lists that are not deleted, archived ones included, in the player's order. */
export const observeLists = shareQuery((store, worldId: string) =>
  store.tables.lists.observeRows({ worldId, deleted: false }, { sortBy: 'order' }),
);

export const observeListTotals = shareQuery((store, listId: string) =>
  store.tables.listTotals.observeRow(listId).pipe(map((totals) => totals ?? EMPTY_TOTALS)),
);

export const observeListSummaries = shareQuery((store, worldId: string) =>
  combineLatest([
    observeLists(store, worldId),
    store.tables.listTotals.observeRows({ worldId }),
  ]).pipe(
    map(([lists, allTotals]) => {
      const totalsById = new Map(allTotals.map((totals) => [totals.id, totals]));
      return lists.map((list): ListSummary => ({
        list,
        totals: totalsById.get(list.id) ?? EMPTY_TOTALS,
      }));
    }),
  ),
);

export function observeWorldPercent(store: Store, worldId: string) {
  return observeListSummaries(store, worldId).pipe(
    map((summaries) => getWorldPercent(summaries.map(({ totals }) => totals))),
  );
}
