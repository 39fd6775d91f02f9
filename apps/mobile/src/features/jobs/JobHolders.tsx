import { isSelf } from '@village-planner/domain';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Button, Row, RowGroup } from '../../ui/index.ts';
import { MemberBadge } from '../members/MemberBadge.tsx';
import { useMemberNames } from '../members/use-member-names.ts';
import { listJobMemberIds, type OpenJob } from './job-shares.ts';

interface JobHoldersProps {
  worldId: string;
  jobs: readonly OpenJob[];
  describeJobs: (memberJobs: OpenJob[]) => string | undefined;
  onRelease: (memberJobs: OpenJob[]) => void;
}

/** A row for each member who has one of `jobs`, with a button that releases them. */
export function JobHolders({ worldId, jobs, describeJobs, onRelease }: JobHoldersProps) {
  const { t } = useTranslation('group');
  const selfMemberId = useSelfMemberId(worldId);
  const getMemberName = useMemberNames(worldId);
  if (jobs.length === 0) return null;
  return (
    <RowGroup>
      {listJobMemberIds(jobs).map((memberId) => {
        const memberJobs = jobs.filter((job) => job.memberId === memberId);
        const label = t(isSelf(memberId, selfMemberId) ? 'jobs.handBack' : 'jobs.release');
        return (
          <Row
            key={memberId}
            leading={<MemberBadge worldId={worldId} memberId={memberId} />}
            title={getMemberName(memberId)}
            subtitle={describeJobs(memberJobs)}
            action={
              <Button
                variant="plain"
                size="compact"
                label={label}
                aria-label={`${label}, ${getMemberName(memberId)}`}
                onPress={() => onRelease(memberJobs)}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
