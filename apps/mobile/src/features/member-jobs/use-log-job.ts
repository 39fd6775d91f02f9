import type { LogEntry } from '@village-planner/domain';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observePlannedListIds } from '../../data/store/queries/plans.ts';
import { useLogLine } from '../log/use-log-line.ts';
import { useLogMaterial } from '../plan/use-log-material.ts';
import type { MemberJob } from './use-member-jobs.ts';

/** Returns a function that logs to a job's line or raw material. Mark done logs the member's share. */
export function useLogJob({ job, name, shareAmount, neededAmount }: MemberJob, itemId: string) {
  const { worldId, listId } = job;
  const listIds = useQuery(observePlannedListIds, worldId) ?? [];
  const logMaterial = useLogMaterial({ worldId, listIds });
  const { logAmount } = useLogLine(worldId);
  return (entry: LogEntry): Promise<boolean> => {
    const isShareDone =
      entry.mode === 'done' && (job.amount !== null || shareAmount < neededAmount);
    const jobEntry: LogEntry = isShareDone ? { mode: 'collected', amount: shareAmount } : entry;
    return listId === null
      ? logMaterial(itemId, name, jobEntry)
      : logAmount({ listId, itemId, itemName: name }, jobEntry);
  };
}
