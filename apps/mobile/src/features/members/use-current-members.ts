import type { Member } from '@village-planner/domain';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { observeMembers } from '../../data/store/queries/worlds.ts';
import { useTranslation } from '../../i18n/index.ts';

/** The members who have not left, longest-standing first, each with a name that is not empty. */
export function useCurrentMembers(worldId: string): Member[] {
  const { t } = useTranslation('store');
  const members = useQuery(observeMembers, worldId) ?? [];
  return members
    .filter(({ leftAt }) => leftAt === null)
    .map((member) => ({ ...member, displayName: member.displayName || t('unnamedMember') }));
}

/** The ids of the members who have not left, the device's player first. */
export function useMemberIds(worldId: string): string[] {
  const selfMemberId = useSelfMemberId(worldId);
  const members = useCurrentMembers(worldId);
  return [...new Set([selfMemberId, ...members.map(({ userId }) => userId)])];
}
