import {
  groupActivityEvents,
  type ActivityEvent,
  type ActivityGroup,
} from '@village-planner/domain';
import type { RowFilter } from '../database/sql-table.ts';
import type { Store } from '../store.ts';
import { observeFetchedValue, shareQuery } from './live-query.ts';

export type EventFilter = RowFilter<ActivityEvent> & { worldId: string };

export interface ActivityFeed {
  /** Newest first. */
  groups: ActivityGroup[];
  hasMore: boolean;
}

function fetchLatestEvents(store: Store, filter: EventFilter, limit: number) {
  return store.tables.activityEvents.fetchRows(
    { ...filter, undone: false },
    'order by createdAt desc, "order" desc limit ?',
    [limit],
  );
}

async function fetchActivityFeed(
  store: Store,
  filter: EventFilter,
  groupCount: number,
): Promise<ActivityFeed> {
  // A group's total is right only once the first event of the next group has been read.
  for (let eventLimit = groupCount * 2; ; eventLimit *= 4) {
    const events = await fetchLatestEvents(store, filter, eventLimit);
    const groups = groupActivityEvents(events);
    if (groups.length > groupCount || events.length < eventLimit) {
      return { groups: groups.slice(0, groupCount), hasMore: groups.length > groupCount };
    }
  }
}

/** The newest `groupCount` rows of the feed. Each change rereads every event of those rows. */
export const observeActivityFeed = shareQuery((store, filter: EventFilter, groupCount: number) =>
  observeFetchedValue(store.tables.activityEvents, () =>
    fetchActivityFeed(store, filter, groupCount),
  ),
);

/** The newest event that is not undone, or null. Each change rereads one row. */
export const observeLatestEvent = shareQuery((store, filter: EventFilter) =>
  observeFetchedValue(store.tables.activityEvents, async () => {
    const [event] = await fetchLatestEvents(store, filter, 1);
    return event ?? null;
  }),
);
