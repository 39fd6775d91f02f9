import { getRemaining, type List } from '@village-planner/domain';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { indexById } from '../../data/store/prediction.ts';
import { observeLists } from '../../data/store/queries/lists.ts';
import { observePlannedListIds } from '../../data/store/queries/plans.ts';
import { useLanguage } from '../../i18n/index.ts';
import { useVillagePlan } from '../plan/use-plan-progress.ts';
import { getJobShare, groupJobsBySubject, type OpenJob } from '../jobs/job-shares.ts';
import { getSubjectKey } from '../jobs/job-subjects.ts';
import { observeJobLines, observeMaterialJobs } from '../jobs/material-jobs.ts';
import { observeOpenJobs } from '../jobs/open-jobs.ts';

export interface MemberJob {
  job: OpenJob;
  /** The item's name or the task's title. */
  name: string;
  note: string;
  /** Undefined for a raw material of the village. */
  list: List | undefined;
  /** What the subject still lacks, whoever brings it. */
  neededAmount: number;
  /** The part of `neededAmount` that this member has yet to bring. */
  shareAmount: number;
  stackSize: number;
}

/** The member's jobs that have something left to do, newest first. Undefined while loading. */
export function useMemberJobs(worldId: string, memberId: string): MemberJob[] | undefined {
  const language = useLanguage();
  const catalog = useItemCatalog();
  const jobs = useQuery(observeOpenJobs, worldId);
  const jobLines = useQuery(observeJobLines, worldId);
  const plannedListIds = useQuery(observePlannedListIds, worldId) ?? [];
  const materialJobs = useQuery(observeMaterialJobs, worldId, plannedListIds) ?? [];
  const lists = useQuery(observeLists, worldId);
  const plan = useVillagePlan(worldId);
  if (!catalog || !jobs || !jobLines || !lists) return undefined;

  const jobsBySubject = groupJobsBySubject([
    ...jobs.filter(({ listId }) => listId !== null),
    ...materialJobs,
  ]);
  const listsById = indexById(lists);

  /** Until the plan is ready, only a partial job on a raw material has an amount. */
  function getMaterialAmount({ itemId, remainingAmount = 0 }: OpenJob): number {
    if (!plan) return remainingAmount;
    return plan.materials.find(({ resourceId }) => resourceId === itemId)?.amount ?? 0;
  }

  return jobs
    .filter((job) => job.memberId === memberId)
    .sort((left, right) => right.assignedAt - left.assignedAt)
    .map((job): MemberJob => {
      const line = jobLines.lines.get(job.subjectId);
      const task = jobLines.tasks.get(job.subjectId);
      const lineAmount = line ? getRemaining(line) : Number(task?.done === false);
      const neededAmount = job.listId === null ? getMaterialAmount(job) : lineAmount;
      return {
        job,
        name: task?.title ?? catalog.getName(job.itemId ?? '', language),
        note: (line ?? task)?.note ?? '',
        list: listsById.get(job.listId ?? ''),
        neededAmount,
        shareAmount: getJobShare(job, jobsBySubject.get(getSubjectKey(job)) ?? [], neededAmount),
        stackSize: catalog.getStackSize(job.itemId ?? ''),
      };
    })
    .filter(({ list, shareAmount }) => shareAmount > 0 && !list?.archived);
}
