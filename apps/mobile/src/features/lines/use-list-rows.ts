import type { ItemCatalog } from '@village-planner/catalog/items';
import { useMemo } from 'react';
import { combineLatest } from 'rxjs';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { observeJobs } from '../../data/store/queries/jobs.ts';
import { observeMaterialLines, observeTaskLines } from '../../data/store/queries/lines.ts';
import type { LiveQuery } from '../../data/store/queries/live-query.ts';
import type { Store } from '../../data/store/store.ts';
import { useLanguage } from '../../i18n/index.ts';
import {
  createLineArranger,
  type ArrangerOptions,
  type Line,
  type LineFilters,
} from '../filter/arrange-lines.ts';

function createRowQuery(
  observeLines: LiveQuery<[listId: string], Line[]>,
  options: ArrangerOptions,
) {
  const arrangeLines = createLineArranger(options);
  return (store: Store, worldId: string, listId: string) =>
    combineLatest([observeLines(store, listId), observeJobs(store, worldId)], arrangeLines);
}

/** The rows of a list, each undefined while it loads. Logging an amount changes neither. */
export function useListRows(
  worldId: string,
  listId: string,
  catalog: ItemCatalog,
  filters: LineFilters,
) {
  const language = useLanguage();
  const selfMemberId = useSelfMemberId(worldId);
  const queries = useMemo(() => {
    const options = { filters, selfMemberId, catalog, language };
    return {
      materials: createRowQuery(observeMaterialLines, options),
      tasks: createRowQuery(observeTaskLines, options),
    };
  }, [filters, selfMemberId, catalog, language]);
  return {
    materialRows: useQuery(queries.materials, worldId, listId),
    taskRows: useQuery(queries.tasks, worldId, listId),
  };
}
