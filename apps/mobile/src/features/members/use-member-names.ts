import { isSelf } from '@village-planner/domain';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { observeMembers } from '../../data/store/queries/worlds.ts';
import { useTranslation } from '../../i18n/index.ts';

/** Returns a function that names any member id of the world. The device's player is "You". */
export function useMemberNames(worldId: string): (memberId: string) => string {
  const { t } = useTranslation(['store', 'common']);
  const selfMemberId = useSelfMemberId(worldId);
  const members = useQuery(observeMembers, worldId);
  return (memberId) => {
    if (isSelf(memberId, selfMemberId)) return t('common:you');
    const member = members?.find(({ userId }) => userId === memberId);
    return member?.displayName || t(member?.leftAt === null ? 'unnamedMember' : 'formerMember');
  };
}
