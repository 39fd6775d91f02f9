import { isSelf, type JobSubject } from '@village-planner/domain';
import { StyleSheet, View } from 'react-native';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { MemberAvatar, spacing, Text } from '../../ui/index.ts';
import { useMemberAvatars } from '../members/use-member-avatars.ts';
import { listJobMemberIds } from './job-shares.ts';
import { useSubjectJobs } from './use-subject-jobs.ts';

const MAX_BADGE_COUNT = 2;

interface BadgeRowProps {
  worldId: string;
  memberIds: string[];
  size: number;
}

function BadgeRow({ worldId, memberIds, size }: BadgeRowProps) {
  const { t } = useTranslation('group');
  const selfMemberId = useSelfMemberId(worldId);
  const getAvatar = useMemberAvatars(worldId);
  const descriptions = memberIds.map((memberId) =>
    isSelf(memberId, selfMemberId)
      ? t('jobs.claimedBySelf')
      : t('jobs.claimedBy', { name: getAvatar(memberId).name }),
  );
  return (
    <View accessible role="img" aria-label={descriptions.join(', ')}>
      <View aria-hidden style={styles.row}>
        {memberIds.slice(0, MAX_BADGE_COUNT).map((memberId) => (
          <MemberAvatar key={memberId} {...getAvatar(memberId)} size={size} />
        ))}
        {memberIds.length > MAX_BADGE_COUNT && (
          <Text variant="micro" color="muted">
            +{memberIds.length - MAX_BADGE_COUNT}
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
  return (
    jobs.length > 0 && <BadgeRow worldId={worldId} memberIds={listJobMemberIds(jobs)} size={size} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
