import type { Job, JobSubject } from '@village-planner/domain';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useMemberNames } from '../members/use-member-names.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { createAssignOps, createReleaseOps, findReplacedJobs, type Assignment } from './job-ops.ts';
import { useSubjectJobs } from './use-subject-jobs.ts';

/** The jobs on `subjects`, and the edits to them. `subject` names them in a toast. */
export function useJobActions(worldId: string, subjects: readonly JobSubject[]) {
  const { t } = useTranslation('group');
  const selfMemberId = useSelfMemberId(worldId);
  const getMemberName = useMemberNames(worldId);
  const saveChange = useSaveChange(worldId);
  const jobs = useSubjectJobs(worldId, subjects);

  function assignJobs(assignment: Assignment, subject: string) {
    const description =
      assignment.memberId === selfMemberId
        ? t('jobs.saved.claimed', { subject })
        : t('jobs.saved.asked', { subject, name: getMemberName(assignment.memberId) });
    return saveChange({ ops: createAssignOps(subjects, jobs, assignment), description });
  }

  function releaseJobs(releasedJobs: readonly Job[], subject: string) {
    const description = t('jobs.saved.released', { subject });
    return saveChange({ ops: createReleaseOps(releasedJobs), description });
  }

  /** Names the members who would lose their job to `assignment`, if any would. */
  function describeTakeover(assignment: Assignment): string | undefined {
    const memberIds = new Set(findReplacedJobs(jobs, assignment).map(({ memberId }) => memberId));
    if (memberIds.size === 0) return undefined;
    return t('jobs.takesOver', { names: [...memberIds].map(getMemberName).join(', ') });
  }

  return { jobs, assignJobs, releaseJobs, describeTakeover };
}
