import { isSelf } from '@village-planner/domain';
import Hand from 'lucide-react-native/icons/hand';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Row } from '../../ui/index.ts';
import { useIsGroup } from '../members/use-is-group.ts';
import { isWholeJob, subtractPartialJobs } from './job-shares.ts';
import type { JobTarget } from './job-subjects.ts';
import { useJobActions } from './use-job-actions.ts';

interface JobMenuRowsProps extends JobTarget {
  worldId: string;
  /** Replaces the menu with a `JobSheet`. */
  onOpenSheet: () => void;
  onClose: () => void;
}

/** The job actions of a line, a task or a raw material, as children of a menu's `RowGroup`. */
export function JobMenuRows({
  worldId,
  subject,
  name,
  neededAmount,
  onOpenSheet,
  onClose,
}: JobMenuRowsProps) {
  const { t } = useTranslation('group');
  const selfMemberId = useSelfMemberId(worldId);
  const { jobs, assignJobs, releaseJobs, describeTakeover } = useJobActions(worldId, [subject]);
  if (!useIsGroup(worldId)) return null;

  const ownJobs = jobs.filter(({ memberId }) => isSelf(memberId, selfMemberId));
  const claim = { memberId: selfMemberId, amount: null };
  return (
    <>
      {ownJobs.length > 0 && (
        <Row
          icon={UserMinus}
          title={t('jobs.handBack')}
          onPress={() => {
            onClose();
            void releaseJobs(ownJobs, name);
          }}
        />
      )}
      {!ownJobs.some(isWholeJob) && subtractPartialJobs(jobs, neededAmount) > 0 && (
        <Row
          icon={Hand}
          title={t(jobs.every(isWholeJob) ? 'jobs.claim' : 'jobs.claimRest')}
          subtitle={describeTakeover(claim)}
          onPress={() => {
            onClose();
            void assignJobs(claim, name);
          }}
        />
      )}
      {neededAmount > 0 && <Row icon={Users} title={t('jobs.share')} onPress={onOpenSheet} />}
    </>
  );
}
