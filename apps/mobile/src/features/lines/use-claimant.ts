import { isSelf } from '@village-planner/domain';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useMemberAvatars } from '../members/use-member-avatars.ts';

/** Null when nobody has claimed the line. */
export function useClaimant(worldId: string, memberId: string | null) {
  const { t } = useTranslation('lists');
  const getAvatar = useMemberAvatars(worldId);
  const selfMemberId = useSelfMemberId(worldId);
  if (memberId === null) return null;
  const avatar = getAvatar(memberId);
  const isOwnClaim = isSelf(memberId, selfMemberId);
  const description = isOwnClaim
    ? t('line.claimedBySelf')
    : t('line.claimedBy', { name: avatar.name });
  return { avatar, isOwnClaim, description };
}
