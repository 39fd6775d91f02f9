import { isSelf } from '@village-planner/domain';
import { useTranslation } from '../../i18n/index.ts';
import { useSelfMemberId } from '../../store/hooks.ts';
import { useMemberAvatars } from '../sharing/index.ts';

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
