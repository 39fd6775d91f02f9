import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { SectionLabel } from '../../ui/index.ts';
import { SectionLink } from '../members/SectionLink.tsx';
import { useIsGroup } from '../members/use-is-group.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { JobList } from './JobList.tsx';
import { useMemberJobs } from './use-member-jobs.ts';

const ROW_COUNT = 3;
const PANE_ROW_COUNT = 5;

interface YourJobsProps {
  worldId: string;
  isInPane?: boolean;
}

function JobsSection({ worldId, isInPane }: YourJobsProps) {
  const { t } = useTranslation('group');
  const navigation = useAppNavigation();
  const memberId = useSelfMemberId(worldId);
  const memberJobs = useMemberJobs(worldId, memberId) ?? [];
  return (
    <JobList
      isInPane={isInPane}
      memberJobs={memberJobs.slice(0, isInPane ? PANE_ROW_COUNT : ROW_COUNT)}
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
