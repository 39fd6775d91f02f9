import { StyleSheet } from 'react-native';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { radii, sizes, Text, Touchable } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { MemberBadge } from './MemberBadge.tsx';
import { useCurrentMembers } from './use-current-members.ts';

const MAX_AVATAR_COUNT = 3;

/** The avatars of a shared world's members, which open their pages. Nothing for a local world. */
export function MemberStrip({ worldId }: { worldId: string }) {
  const { t } = useTranslation('group');
  const navigation = useAppNavigation();
  const memberId = useSelfMemberId(worldId);
  const members = useCurrentMembers(worldId);
  if (members.length === 0) return null;
  const hiddenCount = members.length - MAX_AVATAR_COUNT;
  return (
    <Touchable
      aria-label={`${t('member.members')}: ${members.map(({ displayName }) => displayName).join(', ')}`}
      onPress={() => navigation.navigate('Member', { worldId, memberId })}
      style={styles.strip}
    >
      {members.slice(0, MAX_AVATAR_COUNT).map(({ userId }) => (
        <MemberBadge key={userId} worldId={worldId} memberId={userId} />
      ))}
      {hiddenCount > 0 && (
        <Text aria-hidden variant="label" color="muted">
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
