import { findPack, getDisplayName } from '@village-planner/catalog/items';
import { of } from 'rxjs';
import { useItemName } from '../../data/catalog/items.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import type { FeedGroup } from '../../data/store/queries/activity.ts';
import { observeList } from '../../data/store/queries/lists.ts';
import type { Store } from '../../data/store/store.ts';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { useMemberNames } from '../members/use-member-names.ts';
import { describeActivity, getSubjectName, type EventNames } from './describe-activity.ts';

function observeOptionalList(store: Store, listId: string | null) {
  return listId === null ? of(null) : observeList(store, listId);
}

export function useActivityText(group: FeedGroup) {
  const { t } = useTranslation('activity');
  const language = useLanguage();
  const { event, listIds } = group;
  const { worldId, memberId, itemId, details } = event;
  const selfMemberId = useSelfMemberId(worldId);
  const getMemberName = useMemberNames(worldId);
  const list = useQuery(observeOptionalList, listIds[0] ?? null);
  const sourceList = useQuery(observeOptionalList, details.sourceListId ?? null);
  const names: EventNames = {
    itemName: useItemName(itemId ?? ''),
    newItemName: useItemName(details.newItemId ?? ''),
    listName: list?.name ?? '',
    sourceListName: sourceList?.name ?? '',
    assigneeName:
      details.assigneeId === selfMemberId
        ? t('assigneeSelf')
        : getMemberName(details.assigneeId ?? ''),
    getPackName(packId) {
      const pack = findPack(packId);
      return pack ? getDisplayName(pack, language) : packId;
    },
  };
  const listsText = listIds.length > 1 ? t('listCount', { count: listIds.length }) : list?.name;
  const isAboutList = !group.bulkCounts && itemId === null && event.taskId === null;

  return {
    action: describeActivity(group, names, t),
    subject: getSubjectName(event, names),
    /** The lists or Storage, unless `action` names the list. */
    location: [!isAboutList && listsText, event.isStock && t('storage')].filter(Boolean).join(', '),
    list,
    memberName: getMemberName(memberId),
  };
}
