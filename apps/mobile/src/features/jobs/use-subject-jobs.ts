import type { JobSubject } from '@village-planner/domain';
import { use } from 'react';
import { distinctUntilChanged, map } from 'rxjs';
import { hasSameItems } from '../../data/store/database/model-table.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { shareQuery } from '../../data/store/queries/live-query.ts';
import type { Store } from '../../data/store/store.ts';
import { groupJobsBySubject, type OpenJob } from './job-shares.ts';
import { getSubjectKey } from './job-subjects.ts';
import { observeScopedJobs, PlannedListsContext } from './scoped-jobs.ts';

const NO_JOBS: OpenJob[] = [];

const observeJobsBySubject = shareQuery(
  (store, worldId: string, listIds: readonly string[] | null) =>
    observeScopedJobs(store, worldId, listIds).pipe(map(groupJobsBySubject)),
);

function observeSubjectJobs(
  store: Store,
  worldId: string,
  listIds: readonly string[] | null,
  subjectKeys: string[],
) {
  return observeJobsBySubject(store, worldId, listIds).pipe(
    map((jobsBySubject) => subjectKeys.flatMap((key) => jobsBySubject.get(key) ?? [])),
    map((jobs) => (jobs.length === 0 ? NO_JOBS : jobs)),
    distinctUntilChanged(hasSameItems),
  );
}

/** The open jobs on `subjects`. A change to a job on another line causes no render. */
export function useSubjectJobs(worldId: string, subjects: readonly JobSubject[]): OpenJob[] {
  const listIds = use(PlannedListsContext);
  return useQuery(observeSubjectJobs, worldId, listIds, subjects.map(getSubjectKey)) ?? NO_JOBS;
}
