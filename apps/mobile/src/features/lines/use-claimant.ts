import { isSelf } from '@village-planner/domain';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { observeJobs } from '../../data/store/queries/jobs.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useMemberAvatars } from '../members/use-member-avatars.ts';

/** The member who has the latest job on the line. Null when nobody has one. */
export function useClaimant(worldId: string, lineId: string) {
  const { t } = useTranslation('lists');
  const getAvatar = useMemberAvatars(worldId);
  const selfMemberId = useSelfMemberId(worldId);
  const jobs = useQuery(observeJobs, worldId)?.filter(({ subjectId }) => subjectId === lineId);
  const memberId = jobs?.at(-1)?.memberId;
  if (memberId === undefined) return null;
  const avatar = getAvatar(memberId);
  const isOwnClaim = isSelf(memberId, selfMemberId);
  const description = isOwnClaim
    ? t('line.claimedBySelf')
    : t('line.claimedBy', { name: avatar.name });
  return { avatar, isOwnClaim, description };
}
