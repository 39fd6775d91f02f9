import { View } from 'react-native';
import { MemberAvatar } from '../../ui/index.ts';
import { useMemberAvatars } from './use-member-avatars.ts';

interface MemberBadgeProps {
  worldId: string;
  memberId: string;
  size?: number;
}

/** A member's avatar beside a text that names them, so it is hidden from screen readers. */
export function MemberBadge({ worldId, memberId, size }: MemberBadgeProps) {
  const getAvatar = useMemberAvatars(worldId);
  return (
    <View aria-hidden>
      <MemberAvatar {...getAvatar(memberId)} size={size} />
    </View>
  );
}
