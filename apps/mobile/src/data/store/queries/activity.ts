import {
  compareActivityEvents,
  groupActivityEvents,
  type ActivityEvent,
  type ActivityGroup,
} from '@village-planner/domain';
import { distinctUntilChanged, map, mergeScan, startWith } from 'rxjs';
import type { RowChanges } from '../database/sql-table.ts';
import type { Store } from '../store.ts';
import {
  countEvents,
  fetchChangeCounts,
  fetchEventPage,
  matchesFilter,
  type EventCounts,
  type EventFilter,
  type EventPosition,
} from './activity-events.ts';
import { shareQuery } from './live-query.ts';

export interface FeedGroup extends Omit<ActivityGroup, 'bulkEvents'> {
  /** What a haul or another bulk change holds. Null for any other row. */
  bulkCounts: EventCounts | null;
}

export interface ActivityFeed {
  /** Newest first. */
  groups: FeedGroup[];
  hasMore: boolean;
}

/** The matching events from the newest down to `cursor`. A large change has only its first ones. */
interface EventWindow {
  events: ActivityEvent[];
  groups: ActivityGroup[];
  cursor: EventPosition;
  hasOlderEvents: boolean;
  countsByLargeChangeId: ReadonlyMap<string | null, EventCounts>;
}

const EMPTY_WINDOW: EventWindow = {
  events: [],
  groups: [],
  cursor: { createdAt: Number.MAX_SAFE_INTEGER, order: 0 },
  hasOlderEvents: true,
  countsByLargeChangeId: new Map(),
};
/** A change that runs past a page with this many events is counted instead of read. */
const LARGE_CHANGE_SIZE = 16;
const MAX_PAGE_SIZE = 1_000;
/** Reading the feed again is cheaper than merging a larger batch of changes. */
const MAX_MERGED_CHANGE_COUNT = 200;

/** Under Completed goals each goal is a row, even if one change ticked several tasks. */
function groupEvents(events: readonly ActivityEvent[], filter: EventFilter): ActivityGroup[] {
  return filter.isCompletedOnly
    ? events.flatMap((event) => groupActivityEvents([event]))
    : groupActivityEvents(events);
}

function findLargeChangeId(group: ActivityGroup | undefined): string | undefined {
  const isLarge = (group?.bulkEvents?.length ?? 0) >= LARGE_CHANGE_SIZE;
  return (isLarge && group?.event.changeId) || undefined;
}

async function appendPage(
  store: Store,
  filter: EventFilter,
  window: EventWindow,
  limit: number,
): Promise<EventWindow> {
  const skippedChangeId = findLargeChangeId(window.groups.at(-1));
  const countsByLargeChangeId = new Map(window.countsByLargeChangeId);
  if (skippedChangeId !== undefined && !countsByLargeChangeId.has(skippedChangeId)) {
    const counts = await fetchChangeCounts(store, skippedChangeId, filter.listId ?? null);
    countsByLargeChangeId.set(skippedChangeId, counts);
  }
  const page = await fetchEventPage(store, filter, {
    cursor: window.cursor,
    limit,
    skippedChangeId,
  });
  const events = [...window.events, ...page];
  return {
    events,
    groups: groupEvents(events, filter),
    cursor: page.at(-1) ?? window.cursor,
    hasOlderEvents: page.length === limit,
    countsByLargeChangeId,
  };
}

/** A group's total is right only once the first event of the next group has been read. */
async function fillWindow(
  store: Store,
  filter: EventFilter,
  initialWindow: EventWindow,
  groupCount: number,
): Promise<EventWindow> {
  let window = initialWindow;
  while (window.hasOlderEvents && window.groups.length <= groupCount) {
    const missingGroupCount = groupCount - window.groups.length;
    // Pages double in size while they extend one run of entries.
    const runLength = window.groups.at(-1)?.entryCount ?? 0;
    const limit = 2 * (LARGE_CHANGE_SIZE + missingGroupCount) + runLength;
    window = await appendPage(store, filter, window, Math.min(limit, MAX_PAGE_SIZE));
  }
  return window;
}

function mergeChanges(
  window: EventWindow,
  filter: EventFilter,
  changes: RowChanges<ActivityEvent>,
): EventWindow {
  const { cursor, hasOlderEvents, countsByLargeChangeId } = window;
  const mayAffectCounts = ([id, event]: [string, ActivityEvent | null]) => {
    const knownEvent = event ?? window.events.find((candidate) => candidate.id === id);
    return knownEvent
      ? countsByLargeChangeId.has(knownEvent.changeId)
      : countsByLargeChangeId.size > 0;
  };
  if (changes.size > MAX_MERGED_CHANGE_COUNT || [...changes].some(mayAffectCounts)) {
    return EMPTY_WINDOW;
  }

  const keptEvents = window.events.filter(({ id }) => !changes.has(id));
  const newEvents = [...changes.values()]
    .filter((event) => event !== null)
    .filter((event) => matchesFilter(event, filter))
    .filter((event) => !hasOlderEvents || compareActivityEvents(event, cursor) <= 0);
  if (newEvents.length === 0 && keptEvents.length === window.events.length) return window;
  const events = [...newEvents, ...keptEvents].sort(compareActivityEvents);
  return { ...window, events, groups: groupEvents(events, filter) };
}

function createFeed(
  { groups, countsByLargeChangeId }: EventWindow,
  groupCount: number,
): ActivityFeed {
  return {
    groups: groups.slice(0, groupCount).map(({ bulkEvents, ...group }) => ({
      ...group,
      bulkCounts:
        bulkEvents && (countsByLargeChangeId.get(group.event.changeId) ?? countEvents(bulkEvents)),
    })),
    hasMore: groups.length > groupCount,
  };
}

/** The newest `groupCount` rows of the feed. They are read once, and an entry is merged in memory. */
export const observeActivityFeed = shareQuery((store, filter: EventFilter, groupCount: number) =>
  store.tables.activityEvents.changes.pipe(
    startWith<RowChanges<ActivityEvent>>(new Map()),
    mergeScan(
      (window, changes) =>
        fillWindow(store, filter, mergeChanges(window, filter, changes), groupCount),
      EMPTY_WINDOW,
      1,
    ),
    distinctUntilChanged(),
    map((window) => createFeed(window, groupCount)),
  ),
);

/** The row of a single event. */
export function createEventGroup(event: ActivityEvent): FeedGroup {
  const { delta: totalDelta, createdAt: startedAt, listId } = event;
  const listIds = listId === null ? [] : [listId];
  return { event, bulkCounts: null, entryCount: 1, totalDelta, listIds, startedAt };
}
