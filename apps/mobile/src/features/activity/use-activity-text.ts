import type { ActivityGroup } from '@village-planner/domain';
import { useItemName } from '../../data/catalog/items.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useMemberAvatars } from '../members/use-member-avatars.ts';
import { useMemberNames } from '../members/use-member-names.ts';
import { describeActivity } from './describe-activity.ts';

export function useActivityText(group: ActivityGroup) {
  const { t } = useTranslation('activity');
  const { worldId, memberId, itemId } = group.event;
  const itemName = useItemName(itemId ?? '');
  const memberName = useMemberNames(worldId)(memberId);
  const avatar = useMemberAvatars(worldId)(memberId);

  return {
    action: describeActivity(group, itemName, t),
    memberName,
    avatar,
  };
}
