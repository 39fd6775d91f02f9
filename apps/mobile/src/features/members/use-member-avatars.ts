import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeMembers } from '../../data/store/queries/worlds.ts';
import { useMemberNames } from './use-member-names.ts';

/**
 * Returns a function that gives a member's `MemberAvatar` props, which are the same on every device.
 * Colors follow the joining order, so that a small group never repeats one.
 */
export function useMemberAvatars(worldId: string) {
  const getMemberName = useMemberNames(worldId);
  const members = useQuery(observeMembers, worldId) ?? [];
  return (memberId: string) => {
    const index = members.findIndex(({ userId }) => userId === memberId);
    return {
      name: members[index]?.displayName || getMemberName(memberId),
      colorIndex: Math.max(index, 0),
    };
  };
}
