import { useFocusEffect } from '@react-navigation/native';
import { isSelf } from '@village-planner/domain';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { BehaviorSubject, combineLatest, map } from 'rxjs';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import type { Store } from '../../data/store/store.ts';
import type { FeedNews } from '../activity/feed-rows.ts';
import { useIsGroup } from '../members/use-is-group.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { reportWriteFailure } from '../save/use-dispatch.ts';
import {
  initializeSeenOrder,
  markNewsSeen,
  observeNews,
  observeSeenOrder,
} from './news-queries.ts';

/** Where the news of each world's present visit starts. It outlasts the stored mark's advance. */
const visitStartOrders = new BehaviorSubject<Record<string, number | null>>({});

function setVisitStart(worldId: string, order: number | null): void {
  visitStartOrders.next({ ...visitStartOrders.value, [worldId]: order });
}

/** Marks the news as seen. With a `startOrder`, it stays on show for the rest of the visit. */
function leaveNews(store: Store, worldId: string, startOrder: number | null): void {
  setVisitStart(worldId, startOrder);
  markNewsSeen(store, worldId).catch(reportWriteFailure);
}

function observeNewsStart(store: Store, worldId: string) {
  return combineLatest([visitStartOrders, observeSeenOrder(store, worldId)]).pipe(
    map(([startOrders, seenOrder]) => startOrders[worldId] ?? seenOrder),
  );
}

function useNews(worldId: string) {
  const store = useStore();
  const isGroup = useIsGroup(worldId);
  const startOrder = useQuery(observeNewsStart, worldId) ?? null;
  useEffect(() => {
    if (!isGroup || startOrder === null) return;
    initializeSeenOrder(store, worldId, startOrder).catch(reportWriteFailure);
  }, [store, worldId, isGroup, startOrder]);
  return { startOrder, news: useQuery(observeNews, worldId, startOrder) ?? [] };
}

/**
 * The news for World Home. Leaving the screen clears the world card's mark. The news itself lasts
 * until the player has read Activity, or leaves the world or the app.
 */
export function useVisitNews(worldId: string) {
  const store = useStore();
  const navigation = useAppNavigation();
  const { startOrder, news } = useNews(worldId);

  // Navigation events, since the section also unmounts when the screen changes its layout.
  useEffect(() => {
    const appSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setVisitStart(worldId, null);
    });
    const removeListeners = [
      navigation.addListener('blur', () => leaveNews(store, worldId, startOrder)),
      navigation.addListener('beforeRemove', () => {
        removeListeners.forEach((removeListener) => removeListener());
        leaveNews(store, worldId, null);
      }),
      () => appSubscription.remove(),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [navigation, store, worldId, startOrder]);

  return news;
}

/** The news for Activity. It counts as read once the player leaves the screen. */
export function useFeedNews(worldId: string): FeedNews | undefined {
  const store = useStore();
  const selfMemberId = useSelfMemberId(worldId);
  const { startOrder, news } = useNews(worldId);

  useFocusEffect(useCallback(() => () => leaveNews(store, worldId, null), [store, worldId]));

  if (startOrder === null || news.length === 0) return undefined;
  return {
    isNews: ({ order, memberId }) => order > startOrder && !isSelf(memberId, selfMemberId),
    startedAt: Math.min(...news.map(({ startedAt }) => startedAt)),
  };
}
