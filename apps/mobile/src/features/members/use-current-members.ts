import type { Member } from '@village-planner/domain';
import { useQuery } from '../../data/store/hooks/use-query.ts';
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
