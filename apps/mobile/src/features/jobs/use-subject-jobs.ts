import type { JobSubject } from '@village-planner/domain';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import type { OpenJob } from './job-shares.ts';
import { getSubjectKey } from './job-subjects.ts';
import { observeSubjectJobs } from './open-jobs.ts';

/** The open jobs on `subjects`. A change to any other job causes no render. */
export function useSubjectJobs(worldId: string, subjects: readonly JobSubject[]): OpenJob[] {
  return useQuery(observeSubjectJobs, worldId, subjects.map(getSubjectKey)) ?? [];
}
