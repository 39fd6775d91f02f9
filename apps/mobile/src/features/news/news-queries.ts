import { LOCAL_MEMBER_ID, type ActivityEvent } from '@village-planner/domain';
import { combineLatest, distinctUntilChanged, filter, map, of, switchMap } from 'rxjs';
import type { EventCounts } from '../../data/store/queries/activity-events.ts';
import {
  fetchQueryValue,
  observeFetchedValue,
  shareQuery,
} from '../../data/store/queries/live-query.ts';
import { defineWorldSetting } from '../../data/store/queries/world-settings.ts';
import { observeMembers, observeSelfMemberId } from '../../data/store/queries/worlds.ts';
import { getPredictedSeq } from '../../data/store/prediction.ts';
import type { Store } from '../../data/store/store.ts';

// News goes by `order`, which grows as the server receives ops, so a late offline edit is news too.

/** The most events that are read of one member's news. */
export const MAX_NEWS_EVENT_COUNT = 1_000;
const MAX_REQUEST_COUNT = 500;

export interface MemberNews {
  memberId: string;
  counts: EventCounts;
  /** What the member gathered or crafted, largest first. */
  broughtItems: { itemId: string; amount: number }[];
  listIds: string[];
  /** The member's `jobAsked` events that are addressed to this device's player. */
  requests: ActivityEvent[];
  startedAt: number;
  /** Whether the member has more than `MAX_NEWS_EVENT_COUNT` events, and so the sums are partial. */
  isTruncated: boolean;
}

interface EventSum extends Pick<ActivityEvent, 'type' | 'listId'> {
  /** Null for events that credit nobody. */
  creditedItemId: string | null;
  eventCount: number;
  credit: number;
  startedAt: number;
}

/** The `order` of the newest event of a friend that this device has shown. */
const seenOrderSetting = defineWorldSetting<number | null>('seenOrder', null);

function observeMemberIds(store: Store, worldId: string) {
  return combineLatest([
    observeMembers(store, worldId),
    observeSelfMemberId(store, worldId).pipe(distinctUntilChanged()),
  ]).pipe(
    map(([members, selfId]) => ({
      selfId,
      friendIds: members.map(({ userId }) => userId).filter((userId) => userId !== selfId),
    })),
  );
}

/** The result of `fetchValue`, fetched again when an event of one of `memberIds` changes. */
function observeMemberEvents<Value>(
  store: Store,
  memberIds: readonly string[],
  fetchValue: () => Promise<Value>,
) {
  const changes = store.tables.activityEvents.changes.pipe(
    filter((events) =>
      [...events.values()].some((event) => !event || memberIds.includes(event.memberId)),
    ),
  );
  return observeFetchedValue({ changes }, fetchValue);
}

/** The greatest `order` among the members' events that the server has confirmed, or null. */
async function fetchLatestOrder(store: Store, worldId: string, memberIds: readonly string[]) {
  const [result] = await store.selectRows<{ latestOrder: number | null }>(
    `select max((select "order" from activityEvents
       where worldId = ? and memberId = memberIds.value and "order" < ? and not undone
       order by "order" desc limit 1)) as latestOrder
     from json_each(?) as memberIds`,
    [worldId, getPredictedSeq(0), JSON.stringify(memberIds)],
  );
  return result?.latestOrder ?? null;
}

/**
 * Until the device has shown the world, the player counts as having been there at their own last
 * event, such as joining. Null while they have none.
 */
export const observeSeenOrder = shareQuery((store, worldId: string) =>
  combineLatest([
    seenOrderSetting.observeValue(store, { worldId }),
    observeSelfMemberId(store, worldId).pipe(distinctUntilChanged()),
  ]).pipe(
    switchMap(([seenOrder, selfId]) =>
      seenOrder === null
        ? observeMemberEvents(store, [selfId], () => fetchLatestOrder(store, worldId, [selfId]))
        : of(seenOrder),
    ),
    distinctUntilChanged(),
  ),
);

/** Stores the first mark of a world, so that the player's later edits do not move it past the news. */
export function initializeSeenOrder(store: Store, worldId: string, order: number): Promise<void> {
  return store.write(async (transaction) => {
    const seenOrder = await fetchQueryValue(seenOrderSetting.observeValue(store, { worldId }));
    if (seenOrder === null) seenOrderSetting.stageValue(transaction, { worldId }, order);
  });
}

/** Own events set the mark only if friends have none: they can arrive before a friend's earlier ones. */
export async function markNewsSeen(store: Store, worldId: string): Promise<void> {
  const { selfId, friendIds } = await fetchQueryValue(observeMemberIds(store, worldId));
  // A first share gives a local world's events new orders.
  if (selfId === LOCAL_MEMBER_ID) return;
  const order =
    (await fetchLatestOrder(store, worldId, friendIds)) ??
    (await fetchLatestOrder(store, worldId, [selfId]));
  if (order !== null) await seenOrderSetting.saveValue(store, { worldId }, order);
}

export const observeHasNews = shareQuery((store, worldId: string) =>
  combineLatest([
    observeSeenOrder(store, worldId),
    observeMemberIds(store, worldId).pipe(
      switchMap(({ friendIds }) =>
        observeMemberEvents(store, friendIds, () => fetchLatestOrder(store, worldId, friendIds)),
      ),
    ),
  ]).pipe(map(([seenOrder, latestOrder]) => (latestOrder ?? 0) > (seenOrder ?? Infinity))),
);

/** A member's own correction of a line comes off what they brought. */
function fetchEventSums(store: Store, worldId: string, memberId: string, afterOrder: number) {
  return store.selectRows<EventSum>(
    `select type, listId, iif(credit = 0, null, itemId) as creditedItemId, count(*) as eventCount,
       sum(credit) as credit, min(createdAt) as startedAt
     from (select type, listId, itemId, createdAt, gathered + crafted
         + iif(delta < 0 and mode in ('total', 'missing') and not isStock, delta, 0) as credit
       from activityEvents where worldId = ? and memberId = ? and "order" > ? and not undone
       order by "order" desc limit ?)
     group by type, listId, creditedItemId`,
    [worldId, memberId, afterOrder, MAX_NEWS_EVENT_COUNT + 1],
  );
}

function fetchRequests(store: Store, worldId: string, assigneeId: string, afterOrder: number) {
  return store.tables.activityEvents.selectRows(
    `where worldId = ? and type = 'jobAsked' and "order" > ? and not undone
     and details ->> 'assigneeId' = ? order by "order" desc limit ?`,
    [worldId, afterOrder, assigneeId, MAX_REQUEST_COUNT],
  );
}

function summarizeEvents(sums: readonly EventSum[]) {
  const counts: EventCounts = {};
  const amountsByItemId = new Map<string, number>();
  for (const { type, creditedItemId: itemId, eventCount, credit } of sums) {
    counts[type] = (counts[type] ?? 0) + eventCount;
    if (itemId !== null) amountsByItemId.set(itemId, (amountsByItemId.get(itemId) ?? 0) + credit);
  }
  return {
    counts,
    broughtItems: Array.from(amountsByItemId, ([itemId, amount]) => ({ itemId, amount }))
      .filter(({ amount }) => amount > 0)
      .sort((left, right) => right.amount - left.amount),
    listIds: [...new Set(sums.flatMap(({ listId }) => listId ?? []))],
    startedAt: Math.min(...sums.map(({ startedAt }) => startedAt)),
    isTruncated: sums.reduce((sum, { eventCount }) => sum + eventCount, 0) > MAX_NEWS_EVENT_COUNT,
  };
}

/** What each other member did after `afterOrder`, longest-standing member first. */
export const observeNews = shareQuery((store, worldId: string, afterOrder: number | null) =>
  observeMemberIds(store, worldId).pipe(
    switchMap(({ selfId, friendIds }) =>
      observeMemberEvents(store, friendIds, async (): Promise<MemberNews[]> => {
        if (afterOrder === null || friendIds.length === 0) return [];
        const allRequests = await fetchRequests(store, worldId, selfId, afterOrder);
        const news = await Promise.all(
          friendIds.map(async (memberId) => {
            const sums = await fetchEventSums(store, worldId, memberId, afterOrder);
            const requests = allRequests.filter((request) => request.memberId === memberId);
            return sums.length === 0 ? [] : { memberId, requests, ...summarizeEvents(sums) };
          }),
        );
        return news.flat();
      }),
    ),
  ),
);
