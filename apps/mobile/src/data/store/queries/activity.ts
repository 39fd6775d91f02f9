import { Q } from '@nozbe/watermelondb';
import { groupActivityEvents, type ActivityGroup } from '@village-planner/domain';
import type { Store } from '../store.ts';
import { memoizeQuery } from './live-query.ts';
import { observeFetchedValue } from './table-queries.ts';

export type ActivityFilter = 'all' | 'completed';

export interface ActivityFeed {
  /** Newest first. */
  groups: ActivityGroup[];
  hasMore: boolean;
}

export interface Contribution {
  memberId: string;
  /** The net change in held amounts, so that a corrected entry is not counted twice. */
  itemCount: number;
  taskCount: number;
}

async function fetchActivityFeed(
  store: Store,
  worldId: string,
  filter: ActivityFilter,
  groupCount: number,
): Promise<ActivityFeed> {
  const clauses = [
    Q.where('world_id', worldId),
    Q.where('undone', false),
    ...(filter === 'completed' ? [Q.where('type', Q.oneOf(['completed', 'taskDone']))] : []),
    Q.sortBy('at', Q.desc),
    Q.sortBy('position', Q.desc),
  ];
  // A group's total is right only once the first event of the next group has been read.
  for (let eventLimit = groupCount * 2; ; eventLimit *= 4) {
    const events = await store.tables.activityEvents.queryRows(...clauses, Q.take(eventLimit));
    const groups = groupActivityEvents(events);
    if (groups.length > groupCount || events.length < eventLimit) {
      return { groups: groups.slice(0, groupCount), hasMore: groups.length > groupCount };
    }
  }
}

/** The newest `groupCount` rows of the feed. */
export const observeActivityFeed = memoizeQuery(
  (store, worldId: string, filter: ActivityFilter, groupCount: number) =>
    observeFetchedValue(store, 'activityEvents', () =>
      fetchActivityFeed(store, worldId, filter, groupCount),
    ),
);

/** Each member's contributions at or after the timestamp `since`, largest first. */
export const observeContributions = memoizeQuery((store, worldId: string, since: number) =>
  observeFetchedValue(store, 'activityEvents', () =>
    store.tables.activityEvents.querySql<Contribution>(
      `select member_id as memberId, max(sum(delta), 0) as itemCount, sum(type = 'taskDone') as taskCount
       from activityEvents where world_id = ? and at >= ? and not undone
       group by member_id order by itemCount desc`,
      [worldId, since],
    ),
  ),
);
