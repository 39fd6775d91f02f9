import { observeMembers } from '../../store/queries/worlds.ts';
import { useMemberNames } from '../../store/use-member-names.ts';
import { useQuery, useStore } from '../../store/use-query.ts';

/** Like `useMemberNames`, except that the player keeps the name, and so the initials, that friends see. */
export function useAvatarNames(worldId: string): (memberId: string) => string {
  const getMemberName = useMemberNames(worldId);
  const members = useQuery(observeMembers(useStore(), worldId));
  return (memberId) =>
    members?.find(({ userId }) => userId === memberId)?.displayName || getMemberName(memberId);
}
