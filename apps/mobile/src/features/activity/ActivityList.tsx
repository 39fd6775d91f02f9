import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import type { EventFilter } from '../../data/store/queries/activity-events.ts';
import {
  observeActivityFeed,
  type ActivityFeed,
  type FeedGroup,
} from '../../data/store/queries/activity.ts';
import { useFormatters, useNow, useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  LoadingState,
  ScreenList,
  ScreenScrollView,
  SectionLabel,
  spacing,
  Text,
  type RowPosition,
} from '../../ui/index.ts';
import { ActivityRow } from './ActivityRow.tsx';
import { ChangeSheet } from './ChangeSheet.tsx';
import { createFeedRows, type FeedNews, type FeedRow } from './feed-rows.ts';

const FIRST_PAGE_SIZE = 50;
const ESTIMATED_ROW_HEIGHT = 57;

/** Doubles the page on request, and keeps the previous page until the larger one has loaded. */
function usePagedFeed(filter: EventFilter) {
  const [page, setPage] = useState<{ size: number; previousFeed?: ActivityFeed }>({
    size: FIRST_PAGE_SIZE,
  });
  const feed = useQuery(observeActivityFeed, filter, page.size);

  function loadMore() {
    if (feed?.hasMore) setPage({ size: page.size * 2, previousFeed: feed });
  }

  return { feed: feed ?? page.previousFeed, loadMore };
}

function getPosition({ startsDay, followsNews, endsCard }: FeedRow): RowPosition {
  if (startsDay || followsNews) return endsCard ? 'only' : 'first';
  return endsCard ? 'last' : 'middle';
}

function NewsEndMarker({ isAboveHeading }: { isAboveHeading: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation('activity');
  return (
    <View style={[styles.marker, !isAboveHeading && styles.markerAboveCard]}>
      <View style={styles.rule} />
      <Text variant="label" color="accent" align="center" style={styles.markerText}>
        {t('newsEnd')}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

interface ActivityListProps {
  filter: EventFilter;
  news: FeedNews | undefined;
  emptyState: ReactNode;
}

/** Give it a new `key` with a new `filter`, which starts again from the first page. */
export function ActivityList({ filter, news, emptyState }: ActivityListProps) {
  const { formatDay } = useFormatters();
  const { feed, loadMore } = usePagedFeed(filter);
  const itemCatalog = useItemCatalog();
  const now = useNow();
  const [openGroup, setOpenGroup] = useState<FeedGroup>();

  if (feed?.groups.length === 0) return <ScreenScrollView>{emptyState}</ScreenScrollView>;
  if (!feed || !itemCatalog) return <LoadingState />;
  return (
    <>
      <ScreenList
        recycleItems
        data={createFeedRows(feed, news)}
        keyExtractor={({ group }) => group.event.id}
        extraData={now}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        renderItem={({ item }) => (
          <>
            {item.followsNews && <NewsEndMarker isAboveHeading={item.startsDay} />}
            {item.startsDay && (
              <SectionLabel>{formatDay(item.group.event.createdAt, now)}</SectionLabel>
            )}
            <ActivityRow
              group={item.group}
              now={now}
              isNew={item.isNew}
              position={getPosition(item)}
              onOpenChange={setOpenGroup}
            />
          </>
        )}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
      />
      {openGroup && (
        <ChangeSheet
          group={openGroup}
          listId={filter.listId}
          onClose={() => setOpenGroup(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg },
  markerAboveCard: { paddingBottom: spacing.lg },
  markerText: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
