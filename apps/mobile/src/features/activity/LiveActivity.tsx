import { useState } from 'react';
import { View } from 'react-native';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeActivityFeed, type FeedGroup } from '../../data/store/queries/activity.ts';
import { useNow, useTranslation } from '../../i18n/index.ts';
import { RowGroup, SectionLabel } from '../../ui/index.ts';
import { SectionLink } from '../members/SectionLink.tsx';
import { useAppNavigation } from '../navigation/index.ts';
import { ActivityRow } from './ActivityRow.tsx';
import { ChangeSheet } from './ChangeSheet.tsx';

const ROW_COUNT = 6;

/** The newest rows of a world's feed, or of one member's. */
export function LiveActivity({ worldId, memberId }: { worldId: string; memberId?: string }) {
  const { t } = useTranslation('group');
  const navigation = useAppNavigation();
  const now = useNow();
  const itemCatalog = useItemCatalog();
  const groups = useQuery(observeActivityFeed, { worldId, memberId }, ROW_COUNT)?.groups ?? [];
  const [openGroup, setOpenGroup] = useState<FeedGroup>();
  if (groups.length === 0 || !itemCatalog) return null;
  return (
    <View>
      <SectionLabel
        trailing={
          <SectionLink
            label={t('member.allActivity')}
            onPress={() => navigation.navigate('Activity', { worldId, memberId })}
          />
        }
      >
        {t('member.recentActivity')}
      </SectionLabel>
      <RowGroup>
        {groups.map((group) => (
          <ActivityRow
            key={group.event.id}
            isCompact
            group={group}
            now={now}
            onOpenChange={setOpenGroup}
          />
        ))}
      </RowGroup>
      {openGroup && <ChangeSheet group={openGroup} onClose={() => setOpenGroup(undefined)} />}
    </View>
  );
}
