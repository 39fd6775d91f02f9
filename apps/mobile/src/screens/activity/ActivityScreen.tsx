import Activity from 'lucide-react-native/icons/activity';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeActivityFeed, type ActivityFeed } from '../../data/store/queries/activity.ts';
import { ActivityRow } from '../../features/activity/ActivityRow.tsx';
import { COMPLETION_TYPES, DESCRIBED_TYPES } from '../../features/activity/describe-activity.ts';
import { createFeedRows } from '../../features/activity/feed-rows.ts';
import type { ScreenProps } from '../../features/navigation/index.ts';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useNow, useTranslation } from '../../i18n/index.ts';
import {
  EmptyState,
  Header,
  LoadingState,
  Screen,
  ScreenList,
  ScreenScrollView,
  SegmentedControl,
  Toolbar,
} from '../../ui/index.ts';

const FILTERS = ['all', 'completed'] as const;
type ActivityFilter = (typeof FILTERS)[number];
const FIRST_PAGE_SIZE = 50;
const ESTIMATED_ROW_HEIGHT = 61;

/** Doubles the page on request, and keeps the previous page until the larger one has loaded. */
function usePagedFeed(worldId: string, filter: ActivityFilter) {
  const [page, setPage] = useState<{ size: number; previousFeed?: ActivityFeed }>({
    size: FIRST_PAGE_SIZE,
  });
  const type = filter === 'all' ? DESCRIBED_TYPES : COMPLETION_TYPES;
  const feed = useQuery(observeActivityFeed, { worldId, type }, page.size);

  function loadMore() {
    if (feed?.hasMore) setPage({ size: page.size * 2, previousFeed: feed });
  }

  return { feed: feed ?? page.previousFeed, loadMore };
}

function Feed({ worldId, filter }: { worldId: string; filter: ActivityFilter }) {
  const { t } = useTranslation('activity');
  const { feed, loadMore } = usePagedFeed(worldId, filter);
  const itemCatalog = useItemCatalog();
  const now = useNow();

  if (feed?.groups.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={filter === 'all' ? Activity : Trophy}
          title={t(`empty.${filter}.title`)}
          message={t(`empty.${filter}.message`)}
        />
      </ScreenScrollView>
    );
  }
  if (!feed || !itemCatalog) return <LoadingState />;
  return (
    <ScreenList
      recycleItems
      data={createFeedRows(feed.groups)}
      keyExtractor={({ group }) => group.event.id}
      extraData={now}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      renderItem={({ item }) => <ActivityRow {...item} now={now} />}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
    />
  );
}

export function ActivityScreen({ route }: ScreenProps<'Activity'>) {
  const { t } = useTranslation('activity');
  const [filter, setFilter] = useState<ActivityFilter>('all');
  return (
    <WorldGate worldId={route.params.worldId}>
      {(world) => (
        <Screen>
          <Header title={t('title')} subtitle={world.name} />
          <Toolbar>
            <SegmentedControl
              label={t('filters.label')}
              options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </Toolbar>
          <Feed key={filter} worldId={world.id} filter={filter} />
        </Screen>
      )}
    </WorldGate>
  );
}
