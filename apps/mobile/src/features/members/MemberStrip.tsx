import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { MemberAvatar, Text } from '../../ui/index.ts';
import { useCurrentMembers } from './use-current-members.ts';
import { useMemberAvatars } from './use-member-avatars.ts';

const MAX_AVATAR_COUNT = 3;

/** The avatars of a shared world's members. Renders nothing for a local world. */
export function MemberStrip({ worldId }: { worldId: string }) {
  const { t } = useTranslation('sharing');
  const members = useCurrentMembers(worldId);
  const getAvatar = useMemberAvatars(worldId);
  if (members.length === 0) return null;
  const hiddenCount = members.length - MAX_AVATAR_COUNT;
  return (
    <View role="group" aria-label={t('members.title')} style={styles.strip}>
      {members.slice(0, MAX_AVATAR_COUNT).map(({ userId }) => (
        <MemberAvatar key={userId} {...getAvatar(userId)} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="label" color="muted">
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
