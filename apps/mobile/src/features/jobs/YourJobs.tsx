import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { SectionLabel } from '../../ui/index.ts';
import { SectionLink } from '../members/SectionLink.tsx';
import { useIsGroup } from '../members/use-is-group.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { JobList } from './JobList.tsx';
import { useMemberJobs } from './use-member-jobs.ts';

interface YourJobsProps {
  worldId: string;
  maxCount?: number;
}

function JobsSection({ worldId, maxCount = 3 }: YourJobsProps) {
  const { t } = useTranslation('group');
  const navigation = useAppNavigation();
  const memberId = useSelfMemberId(worldId);
  const memberJobs = useMemberJobs(worldId, memberId) ?? [];
  return (
    <JobList
      memberJobs={memberJobs.slice(0, maxCount)}
      header={
        <SectionLabel
          trailing={
            memberJobs.length > 0 && (
              <SectionLink
                label={t('jobs.showAll', { count: memberJobs.length })}
                onPress={() => navigation.navigate('Member', { worldId, memberId })}
              />
            )
          }
        >
          {t('jobs.own')}
        </SectionLabel>
      }
    />
  );
}

/** The player's newest jobs across all lists, each ready to log. */
export function YourJobs(props: YourJobsProps) {
  return useIsGroup(props.worldId) && <JobsSection {...props} />;
}
