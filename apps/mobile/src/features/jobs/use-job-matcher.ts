import { use } from 'react';
import { of } from 'rxjs';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import type { Store } from '../../data/store/store.ts';
import { useIsGroup } from '../members/use-is-group.ts';
import { createJobMatcher, type JobFilter } from './job-filter.ts';
import { observeScopedJobs, PlannedListsContext } from './scoped-jobs.ts';

/** Without a filter, a change to a job must not render the whole view again. */
function observeFilteredJobs(
  store: Store,
  worldId: string,
  listIds: readonly string[] | null,
  isFiltered: boolean,
) {
  return isFiltered ? observeScopedJobs(store, worldId, listIds) : of([]);
}

export function useJobMatcher(worldId: string, jobFilter: JobFilter) {
  const activeFilter = useIsGroup(worldId) ? jobFilter : null;
  const listIds = use(PlannedListsContext);
  const jobs = useQuery(observeFilteredJobs, worldId, listIds, activeFilter !== null);
  return createJobMatcher(jobs ?? [], activeFilter);
}
