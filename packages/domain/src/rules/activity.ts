import { LIMITS } from '../limits.ts';
import type { ActivityEvent } from '../rows/event-schema.ts';

/** One row of the activity feed. */
export interface ActivityGroup {
  /** The newest event of the group. */
  event: ActivityEvent;
  /** The events of a haul or another bulk change, newest first. Null for any other row. */
  bulkEvents: ActivityEvent[] | null;
  /** The player's actions. One item that was split between lines is one entry. */
  entryCount: number;
  totalDelta: number;
  listIds: string[];
  /** The time of the oldest event. */
  startedAt: number;
}

/** Sorts newest first. */
export function compareActivityEvents(
  left: Pick<ActivityEvent, 'createdAt' | 'order'>,
  right: Pick<ActivityEvent, 'createdAt' | 'order'>,
): number {
  return right.createdAt - left.createdAt || right.order - left.order;
}

/** Whether a `restore` op can bring back what `event` removed or overwrote. */
export function canRestoreEvent({ type, amount, details, restored }: ActivityEvent): boolean {
  if (restored) return false;
  if (type === 'lineRemoved') return amount > 0 && amount <= LIMITS.amount;
  if (type === 'targetChanged') return (details.previousTarget ?? 0) > 0;
  return type === 'taskRemoved' || type === 'listDeleted';
}

/** A move can come to nothing when another member's earlier op arrives. */
function isShown({ undone, type, delta }: ActivityEvent): boolean {
  return !undone && !((type === 'taken' || type === 'stored') && delta === 0);
}

function isCompletion({ type }: ActivityEvent): boolean {
  return type === 'completed' || type === 'listFinished';
}

function isSameCollection(left: ActivityEvent, right: ActivityEvent): boolean {
  return (
    left.type === 'collected' &&
    right.type === 'collected' &&
    left.memberId === right.memberId &&
    left.itemId === right.itemId
  );
}

/** Splits `events` into runs, each of which is one action of one member. */
function splitIntoChanges(events: readonly ActivityEvent[]): ActivityEvent[][] {
  const changes: ActivityEvent[][] = [];
  for (const event of events) {
    const change = changes.at(-1);
    const isSameChange =
      event.changeId !== null &&
      event.changeId === change?.[0]?.changeId &&
      event.memberId === change[0].memberId;
    if (isSameChange) change.push(event);
    else changes.push([event]);
  }
  return changes;
}

function createGroup(event: ActivityEvent, olderEvents: ActivityEvent[] = []): ActivityGroup {
  const events = [event, ...olderEvents];
  return {
    event,
    bulkEvents: olderEvents.every((other) => isSameCollection(event, other)) ? null : events,
    entryCount: 1,
    totalDelta: events.reduce((sum, { delta }) => sum + delta, 0),
    listIds: [...new Set(events.flatMap(({ listId }) => listId ?? []))],
    startedAt: (olderEvents.at(-1) ?? event).createdAt,
  };
}

/** A row for each completion that the change caused, and one for the change itself. */
function groupChange(events: ActivityEvent[]): ActivityGroup[] {
  const groups = events.filter(isCompletion).map((completion) => createGroup(completion));
  const [event, ...olderEvents] = events.filter((other) => !isCompletion(other));
  return event ? [...groups, createGroup(event, olderEvents)] : groups;
}

/**
 * Makes one row of each bulk change, and of consecutive collections of one item by one member.
 * `events` are newest first. If older events exist, the last row may be incomplete.
 */
export function groupActivityEvents(events: readonly ActivityEvent[]): ActivityGroup[] {
  const groups: ActivityGroup[] = [];
  for (const group of splitIntoChanges(events.filter(isShown)).flatMap(groupChange)) {
    const newerGroup = groups.at(-1);
    const canMerge =
      newerGroup?.bulkEvents === null &&
      group.bulkEvents === null &&
      isSameCollection(newerGroup.event, group.event);
    if (canMerge) {
      newerGroup.entryCount += 1;
      newerGroup.totalDelta += group.totalDelta;
      newerGroup.listIds = [...new Set([...newerGroup.listIds, ...group.listIds])];
      newerGroup.startedAt = group.startedAt;
    } else {
      groups.push(group);
    }
  }
  return groups;
}
