import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { lineFiltersSetting, type LineFilters } from '../../features/filter/line-filters.ts';
import { useIsGroup } from '../../features/members/use-is-group.ts';
import { reportWriteFailure } from '../../features/save/use-dispatch.ts';

/** A list's remembered sorting and filters. `filters` is undefined while they load. */
export function useLineFilters(worldId: string, listId: string) {
  const store = useStore();
  const storedFilters = useQuery(lineFiltersSetting.observeValue, { worldId, listId });
  const isGroup = useIsGroup(worldId);
  // A solo world has no chip with which to turn a job filter off.
  const isStale = Boolean(storedFilters?.jobFilter) && !isGroup;
  const filters = storedFilters && isStale ? { ...storedFilters, jobFilter: null } : storedFilters;

  function updateFilters(changes: Partial<LineFilters>): void {
    if (!filters) return;
    lineFiltersSetting
      .saveValue(store, { worldId, listId }, { ...filters, ...changes })
      .catch(reportWriteFailure);
  }

  return { filters, updateFilters };
}
