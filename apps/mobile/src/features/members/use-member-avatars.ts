import { isSelf } from '@village-planner/domain';
import { map } from 'rxjs';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { shareQuery } from '../../data/store/queries/live-query.ts';
import { observeMembers } from '../../data/store/queries/worlds.ts';
import { createUniqueInitials } from './unique-initials.ts';
import { useMemberNames } from './use-member-names.ts';

const observeAvatars = shareQuery((store, worldId: string) =>
  observeMembers(store, worldId).pipe(
    map((members) => {
      const allInitials = createUniqueInitials(members.map(({ displayName }) => displayName));
      return new Map(
        members.map(({ userId, displayName }, index) => [
          userId,
          { name: displayName, initials: allInitials[index], colorIndex: index },
        ]),
      );
    }),
  ),
);

/**
 * Returns a function that gives a member's `MemberAvatar` props. Initials and colors follow the
 * joining order, so they are the same on every device, and no two members have the same initials.
 */
export function useMemberAvatars(worldId: string) {
  const getMemberName = useMemberNames(worldId);
  const selfMemberId = useSelfMemberId(worldId);
  const avatars = useQuery(observeAvatars, worldId);
  return (memberId: string) => {
    const avatar = avatars?.get(isSelf(memberId, selfMemberId) ? selfMemberId : memberId);
    return { colorIndex: 0, ...avatar, name: avatar?.name || getMemberName(memberId) };
  };
}
