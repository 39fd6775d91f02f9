import Activity from 'lucide-react-native/icons/activity';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { ActivityFilterChips } from '../../features/activity/ActivityFilterChips.tsx';
import { ActivityList } from '../../features/activity/ActivityList.tsx';
import type { ScreenProps } from '../../features/navigation/index.ts';
import { useFeedNews } from '../../features/news/use-news.ts';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useTranslation } from '../../i18n/index.ts';
import {
  EmptyState,
  Header,
  IconButton,
  Screen,
  SegmentedControl,
  Toolbar,
} from '../../ui/index.ts';

const VIEWS = ['all', 'completed'] as const;

export function ActivityScreen({ route, navigation }: ScreenProps<'Activity'>) {
  const { t } = useTranslation(['activity', 'group']);
  const { worldId, memberId, listId } = route.params;
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const news = useFeedNews(worldId);
  const filter = { worldId, memberId, listId, isCompletedOnly: view === 'completed' };
  const isFiltered = memberId !== undefined || listId !== undefined;
  const emptyKey = isFiltered ? 'filtered' : view;
  const clearFilters = () => navigation.setParams({ memberId: undefined, listId: undefined });
  return (
    <WorldGate worldId={worldId}>
      {(world) => (
        <Screen>
          <Header
            title={t('title')}
            subtitle={world.name}
            actions={
              <IconButton
                icon={ChartBar}
                label={t('group:contributions.title')}
                onPress={() => navigation.navigate('Contributions', { worldId })}
              />
            }
          />
          <Toolbar>
            <SegmentedControl
              label={t('filters.label')}
              options={VIEWS.map((value) => ({ value, label: t(`filters.${value}`) }))}
              value={view}
              onChange={setView}
            />
            <ActivityFilterChips
              filter={filter}
              onChange={(changes) => navigation.setParams(changes)}
            />
          </Toolbar>
          <ActivityList
            key={JSON.stringify(filter)}
            filter={filter}
            news={news}
            emptyState={
              <EmptyState
                icon={view === 'all' ? Activity : Trophy}
                title={t(`empty.${emptyKey}.title`)}
                message={t(`empty.${emptyKey}.message`)}
                action={
                  isFiltered ? { label: t('filters.clear'), onPress: clearFilters } : undefined
                }
              />
            }
          />
        </Screen>
      )}
    </WorldGate>
  );
}
