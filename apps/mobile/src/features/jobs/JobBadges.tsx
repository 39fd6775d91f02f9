import { isSelf, type Job, type JobSubject } from '@village-planner/domain';
import { StyleSheet, View } from 'react-native';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { MemberAvatar, spacing, Text } from '../../ui/index.ts';
import { useMemberAvatars } from '../members/use-member-avatars.ts';
import { useSubjectJobs } from './use-subject-jobs.ts';

const MAX_BADGE_COUNT = 2;

function BadgeRow({ worldId, jobs, size }: { worldId: string; jobs: Job[]; size: number }) {
  const { t } = useTranslation('group');
  const selfMemberId = useSelfMemberId(worldId);
  const getAvatar = useMemberAvatars(worldId);
  const descriptions = jobs.map(({ memberId }) =>
    isSelf(memberId, selfMemberId)
      ? t('jobs.claimedBySelf')
      : t('jobs.claimedBy', { name: getAvatar(memberId).name }),
  );
  return (
    <View accessible role="img" aria-label={descriptions.join(', ')}>
      <View aria-hidden style={styles.row}>
        {jobs.slice(0, MAX_BADGE_COUNT).map(({ id, memberId }) => (
          <MemberAvatar key={id} {...getAvatar(memberId)} size={size} />
        ))}
        {jobs.length > MAX_BADGE_COUNT && (
          <Text variant="micro" color="muted">
            +{jobs.length - MAX_BADGE_COUNT}
          </Text>
        )}
      </View>
    </View>
  );
}

interface JobBadgesProps {
  worldId: string;
  subject: JobSubject;
  size?: number;
}

/** The badges of the members who have a job on `subject`. */
export function JobBadges({ worldId, subject, size = 24 }: JobBadgesProps) {
  const jobs = useSubjectJobs(worldId, [subject]);
  return jobs.length > 0 && <BadgeRow worldId={worldId} jobs={jobs} size={size} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
