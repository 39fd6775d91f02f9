import { isSelf } from '@village-planner/domain';
import { useTranslation } from '../../i18n/index.ts';
import { useSelfMemberId } from '../../store/hooks.ts';
import { useAvatarNames } from '../sharing/index.ts';

/** Null when nobody has claimed the line. */
export function useClaimant(worldId: string, memberId: string | null) {
  const { t } = useTranslation('lists');
  const getAvatarName = useAvatarNames(worldId);
  const selfMemberId = useSelfMemberId(worldId);
  if (memberId === null) return null;
  const name = getAvatarName(memberId);
  const isOwnClaim = isSelf(memberId, selfMemberId);
  const description = isOwnClaim ? t('line.claimedBySelf') : t('line.claimedBy', { name });
  return { memberId, name, isOwnClaim, description };
}
