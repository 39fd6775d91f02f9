import type { Job } from '@village-planner/domain';
import { getSubjectKey } from './job-subjects.ts';

export interface OpenJob extends Job {
  /** What is left of a partial job's `amount`. Absent from a job for all that is needed. */
  remainingAmount?: number;
  /** The job's stored `listId`, where a job on a line stands for a part of a raw material. */
  sourceListId?: string;
}

export function groupJobsBySubject(jobs: readonly OpenJob[]): Map<string, OpenJob[]> {
  const jobsBySubject = new Map<string, OpenJob[]>();
  for (const job of jobs) {
    const key = getSubjectKey(job);
    jobsBySubject.set(key, [...(jobsBySubject.get(key) ?? []), job]);
  }
  return jobsBySubject;
}

export function isWholeJob({ amount }: Job): boolean {
  return amount === null;
}

export function subtractPartialJobs(subjectJobs: readonly OpenJob[], neededAmount: number): number {
  const claimedAmount = subjectJobs.reduce((sum, job) => sum + (job.remainingAmount ?? 0), 0);
  return Math.max(neededAmount - claimedAmount, 0);
}

/** What `job`'s member has yet to bring. A whole job covers what the partial ones leave. */
export function getJobShare(
  job: OpenJob,
  subjectJobs: readonly OpenJob[],
  neededAmount: number,
): number {
  return job.remainingAmount === undefined
    ? subtractPartialJobs(subjectJobs, neededAmount)
    : Math.min(job.remainingAmount, neededAmount);
}

export function listJobMemberIds(jobs: readonly Job[]): string[] {
  return [...new Set(jobs.map(({ memberId }) => memberId))];
}

/** A member can have several jobs on a raw material: one of its own, and one on each line. */
export function getMemberShare(
  memberId: string,
  subjectJobs: readonly OpenJob[],
  neededAmount: number,
): number {
  const share = subjectJobs
    .filter((job) => job.memberId === memberId)
    .reduce((sum, job) => sum + getJobShare(job, subjectJobs, neededAmount), 0);
  return Math.min(share, neededAmount);
}

export function getUnclaimedAmount(subjectJobs: readonly OpenJob[], neededAmount: number): number {
  return subjectJobs.some(isWholeJob) ? 0 : subtractPartialJobs(subjectJobs, neededAmount);
}
