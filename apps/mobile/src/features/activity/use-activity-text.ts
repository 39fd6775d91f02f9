import type { ActivityGroup } from '@village-planner/domain';
import { useItemName } from '../../catalog/items.ts';
import { useTranslation } from '../../i18n/index.ts';
import { observeMembers } from '../../store/queries/worlds.ts';
import { useMemberNames } from '../../store/use-member-names.ts';
import { useQuerySelector, useStore } from '../../store/use-query.ts';
import { describeActivity } from './describe-activity.ts';

export function useActivityText(group: ActivityGroup) {
  const { t } = useTranslation('activity');
  const { worldId, memberId, itemId } = group.event;
  const itemName = useItemName(itemId ?? '');
  const memberName = useMemberNames(worldId)(memberId);
  const displayName = useQuerySelector(
    observeMembers(useStore(), worldId),
    (members) => members.find(({ userId }) => userId === memberId)?.displayName,
  );

  return {
    action: describeActivity(group, itemName, t),
    memberName,
    /** The player's own avatar keeps the initial that friends see. */
    avatarName: displayName || memberName,
  };
}
