import type { ItemCatalog } from '@village-planner/catalog/items';
import { useMemo } from 'react';
import { combineLatest } from 'rxjs';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeMaterialLines, observeTaskLines } from '../../data/store/queries/lines.ts';
import type { LiveQuery } from '../../data/store/queries/live-query.ts';
import type { Store } from '../../data/store/store.ts';
import { useLanguage } from '../../i18n/index.ts';
import { createLineArranger, type ArrangerOptions, type Line } from '../filter/arrange-lines.ts';
import type { LineFilters } from '../filter/line-filters.ts';
import { createListEntries, type ListEntry } from '../filter/list-entries.ts';
import { observeOpenJobs } from '../jobs/open-jobs.ts';
import { useMemberNames } from '../members/use-member-names.ts';

function createRowQuery(
  observeLines: LiveQuery<[listId: string], Line[]>,
  options: ArrangerOptions,
) {
  const arrangeLines = createLineArranger(options);
  return (store: Store, worldId: string, listId: string) =>
    combineLatest([observeLines(store, listId), observeOpenJobs(store, worldId)], arrangeLines);
}

interface ListView {
  worldId: string;
  listId: string;
  catalog: ItemCatalog;
  filters: LineFilters;
  searchText: string;
}

/** The rows and headings of a list, or undefined while they load. Logging does not change them. */
export function useListEntries({
  worldId,
  listId,
  catalog,
  filters,
  searchText,
}: ListView): ListEntry[] | undefined {
  const language = useLanguage();
  const getMemberName = useMemberNames(worldId);
  const queries = useMemo(() => {
    const options = { filters, searchText, catalog, language, getMemberName };
    return {
      materials: createRowQuery(observeMaterialLines, options),
      tasks: createRowQuery(observeTaskLines, options),
    };
  }, [filters, searchText, catalog, language, getMemberName]);
  const materialRows = useQuery(queries.materials, worldId, listId);
  const taskRows = useQuery(queries.tasks, worldId, listId);
  return materialRows && taskRows && createListEntries(taskRows, materialRows);
}
