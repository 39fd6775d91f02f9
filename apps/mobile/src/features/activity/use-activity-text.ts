import type { ActivityGroup } from '@village-planner/domain';
import { useItemName } from '../../catalog/items.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useMemberNames } from '../../store/use-member-names.ts';
import { useMemberAvatars } from '../sharing/index.ts';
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
