import type { ActivityEvent } from '@village-planner/domain';
import { IS_COMPLETED_GOAL } from '../database/history-layouts.ts';
import type { Store } from '../store.ts';
import { observeFetchedValue, shareQuery } from './live-query.ts';

export interface EventFilter {
  worldId: string;
  memberId?: string;
  listId?: string;
  isCompletedOnly?: boolean;
}

/** Events by type. `collected` counts kinds of item, since one amount can fill several lines. */
export type EventCounts = Partial<Record<ActivityEvent['type'], number>>;

export type EventPosition = Pick<ActivityEvent, 'createdAt' | 'order'>;

export function matchesFilter(event: ActivityEvent, filter: EventFilter): boolean {
  const { worldId, memberId = event.memberId, listId = event.listId, isCompletedOnly } = filter;
  return (
    !event.undone &&
    event.worldId === worldId &&
    event.memberId === memberId &&
    event.listId === listId &&
    (!isCompletedOnly || event.type === 'completed' || event.type === 'taskDone')
  );
}

/** `matchesFilter` in SQL that only its narrowest index can serve. A unary plus rules an index out. */
function encodeFilter({ worldId, memberId, listId, isCompletedOnly }: EventFilter) {
  const values = isCompletedOnly
    ? { worldId, '+memberId': memberId, '+listId': listId }
    : { worldId: listId === undefined ? worldId : undefined, memberId, listId };
  const conditions = Object.entries(values).flatMap(([column, value]) =>
    value === undefined ? [] : { term: `${column} = ?`, value },
  );
  const terms = [...conditions.map(({ term }) => term), 'not undone'];
  if (isCompletedOnly) terms.push(IS_COMPLETED_GOAL);
  return { condition: terms.join(' and '), parameters: conditions.map(({ value }) => value) };
}

interface PageRequest {
  /** The page starts after this position. */
  cursor: EventPosition;
  limit: number;
  /** A change of which only the completions are read. */
  skippedChangeId?: string;
}

/** Newest first. */
export function fetchEventPage(
  store: Store,
  filter: EventFilter,
  { cursor, limit, skippedChangeId = '' }: PageRequest,
): Promise<ActivityEvent[]> {
  const { condition, parameters } = encodeFilter(filter);
  return store.tables.activityEvents.selectRows(
    `where ${condition} and (createdAt, "order") < (?, ?)
     and (changeId is not ? or type in ('completed', 'listFinished'))
     order by createdAt desc, "order" desc limit ?`,
    [...parameters, cursor.createdAt, cursor.order, skippedChangeId, limit],
  );
}

const CHANGE_CONDITION = 'changeId = ? and not undone and (? is null or listId = ?)';

export function countEvents(events: readonly ActivityEvent[]): EventCounts {
  const counts: EventCounts = {};
  const collectedItemIds = new Set<string | null>();
  for (const { type, itemId } of events) {
    counts[type] =
      type === 'collected' ? collectedItemIds.add(itemId).size : (counts[type] ?? 0) + 1;
  }
  return counts;
}

/** `countEvents` for one change, from an index alone. A null `listId` counts every list. */
export async function fetchChangeCounts(
  store: Store,
  changeId: string,
  listId: string | null,
): Promise<EventCounts> {
  const rows = await store.selectRows<{ type: string; eventCount: number }>(
    `select type, iif(type = 'collected',
       count(distinct itemId) filter (where type = 'collected'), count(*)) as eventCount
     from activityEvents where ${CHANGE_CONDITION}
     and type not in ('completed', 'listFinished') group by type`,
    [changeId, listId, listId],
  );
  return Object.fromEntries(rows.map(({ type, eventCount }) => [type, eventCount]));
}

/** The events of one change by type, without its completions, which are rows of the feed. */
export const observeChangeEvents = shareQuery((store, changeId: string, listId: string | null) =>
  observeFetchedValue(store.tables.activityEvents, () =>
    store.tables.activityEvents.selectRows(
      `where ${CHANGE_CONDITION} and type not in ('completed', 'listFinished')
       order by type, "order"`,
      [changeId, listId, listId],
    ),
  ),
);

/** The newest event that matches `filter`, or null. Each change rereads one row. */
export const observeLatestEvent = shareQuery((store, filter: EventFilter) =>
  observeFetchedValue(store.tables.activityEvents, async () => {
    const { condition, parameters } = encodeFilter(filter);
    const [event] = await store.tables.activityEvents.selectRows(
      `where ${condition} order by createdAt desc, "order" desc limit 1`,
      parameters,
    );
    return event ?? null;
  }),
);
