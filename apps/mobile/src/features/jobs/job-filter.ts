import type { JobSubject } from '@village-planner/domain';
import { getUnclaimedAmount, groupJobsBySubject, type OpenJob } from './job-shares.ts';
import { getSubjectKey } from './job-subjects.ts';

export const UNCLAIMED_FILTER = 'unclaimed';

/** A member's id, `UNCLAIMED_FILTER`, or null for every row. */
export type JobFilter = string | null;

export function createJobMatcher(jobs: readonly OpenJob[], jobFilter: JobFilter) {
  const jobsBySubject = groupJobsBySubject(jobs);
  return (subject: JobSubject, neededAmount: number): boolean => {
    if (jobFilter === null) return true;
    const subjectJobs = jobsBySubject.get(getSubjectKey(subject)) ?? [];
    return jobFilter === UNCLAIMED_FILTER
      ? getUnclaimedAmount(subjectJobs, neededAmount) > 0
      : subjectJobs.some(({ memberId }) => memberId === jobFilter);
  };
}
