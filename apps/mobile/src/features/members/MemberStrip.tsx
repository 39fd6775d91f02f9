import { StyleSheet } from 'react-native';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { MemberAvatar, radii, sizes, Text, Touchable } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { useCurrentMembers } from './use-current-members.ts';
import { useMemberAvatars } from './use-member-avatars.ts';

const MAX_AVATAR_COUNT = 3;

/** The avatars of a shared world's members, which open their pages. Nothing for a local world. */
export function MemberStrip({ worldId }: { worldId: string }) {
  const getAvatar = useMemberAvatars(worldId);
  const navigation = useAppNavigation();
  const memberId = useSelfMemberId(worldId);
  const members = useCurrentMembers(worldId);
  if (members.length === 0) return null;
  const hiddenCount = members.length - MAX_AVATAR_COUNT;
  return (
    <Touchable
      onPress={() => navigation.navigate('Member', { worldId, memberId })}
      style={styles.strip}
    >
      {members.slice(0, MAX_AVATAR_COUNT).map(({ userId }) => (
        <MemberAvatar key={userId} {...getAvatar(userId)} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="label" color="muted">
          +{hiddenCount}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
  },
});
