import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import type { EventFilter } from '../../data/store/queries/activity-events.ts';
import { observeList, observeLists } from '../../data/store/queries/lists.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow, RadioRow, RowGroup, Sheet } from '../../ui/index.ts';
import { useMemberIds } from '../members/use-current-members.ts';
import { useIsGroup } from '../members/use-is-group.ts';
import { useMemberNames } from '../members/use-member-names.ts';

interface ActivityFilterChipsProps {
  filter: EventFilter;
  onChange: (changes: Pick<EventFilter, 'memberId' | 'listId'>) => void;
}

export function ActivityFilterChips({ filter, onChange }: ActivityFilterChipsProps) {
  const { t } = useTranslation('activity');
  const { worldId, memberId, listId } = filter;
  const isGroup = useIsGroup(worldId);
  const currentMemberIds = useMemberIds(worldId);
  const getMemberName = useMemberNames(worldId);
  const lists = useQuery(observeLists, worldId) ?? [];
  const selectedList = useQuery(observeList, listId ?? '');
  const [isPickingList, setIsPickingList] = useState(false);
  const memberIds = new Set(currentMemberIds.concat(memberId ?? []));
  return (
    <>
      <ChipRow label={t('filters.scope')}>
        <Chip
          role="button"
          icon={ChevronDown}
          label={selectedList?.name ?? t('filters.allLists')}
          isSelected={listId !== undefined}
          onPress={() => setIsPickingList(true)}
        />
        {isGroup &&
          [...memberIds].map((id) => (
            <Chip
              key={id}
              role="checkbox"
              label={getMemberName(id)}
              isSelected={id === memberId}
              onPress={() => onChange({ memberId: id === memberId ? undefined : id })}
            />
          ))}
      </ChipRow>
      {isPickingList && (
        <Sheet title={t('filters.list')} onClose={() => setIsPickingList(false)}>
          <RowGroup role="radiogroup" aria-label={t('filters.list')}>
            {[{ id: undefined, name: t('filters.allLists') }, ...lists].map(({ id, name }) => (
              <RadioRow
                key={id ?? ''}
                title={name}
                isSelected={id === listId}
                onPress={() => {
                  setIsPickingList(false);
                  onChange({ listId: id });
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
