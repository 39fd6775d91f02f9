import type { Job, JobSubject, OpInput } from '@village-planner/domain';
import { isWholeJob, type OpenJob } from './job-shares.ts';

export interface Assignment {
  memberId: string;
  /** Null: all that the partial jobs leave. */
  amount: number | null;
}

/** A whole job takes the place of other members' whole jobs. Partial jobs stay beside any other. */
export function findReplacedJobs(subjectJobs: readonly Job[], assignment: Assignment): Job[] {
  if (assignment.amount !== null) return [];
  return subjectJobs.filter((job) => isWholeJob(job) && job.memberId !== assignment.memberId);
}

export function createReleaseOps(jobs: readonly OpenJob[]): OpInput[] {
  return jobs.map(({ listId, sourceListId, itemId, taskId, memberId }) => ({
    kind: 'job.release',
    args: { listId: sourceListId ?? listId, itemId, taskId, memberId },
  }));
}

/** `subjectJobs` are the present jobs on `subjects`. */
export function createAssignOps(
  subjects: readonly JobSubject[],
  subjectJobs: readonly Job[],
  assignment: Assignment,
): OpInput[] {
  return [
    ...createReleaseOps(findReplacedJobs(subjectJobs, assignment)),
    ...subjects.map((subject): OpInput => ({
      kind: 'job.assign',
      args: { ...subject, ...assignment },
    })),
  ];
}
