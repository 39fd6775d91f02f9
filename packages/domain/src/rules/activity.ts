import type { ActivityEvent } from '../rows/schemas.ts';

/** One row of the activity feed. */
export interface ActivityGroup {
  /** The newest event of the group. */
  event: ActivityEvent;
  entryCount: number;
  totalDelta: number;
  listIds: string[];
}

/** Sorts newest first. */
export function compareActivityEvents(left: ActivityEvent, right: ActivityEvent): number {
  return right.createdAt - left.createdAt || right.order - left.order;
}

function canMergeEvents(left: ActivityEvent, right: ActivityEvent): boolean {
  return (
    left.type === 'collected' &&
    right.type === 'collected' &&
    left.memberId === right.memberId &&
    left.itemId === right.itemId
  );
}

/** Merges consecutive collections of one item by one member. `events` are newest first. */
export function groupActivityEvents(events: readonly ActivityEvent[]): ActivityGroup[] {
  const groups: ActivityGroup[] = [];
  for (const event of events) {
    if (event.undone) continue;
    const group = groups.at(-1);
    if (group && canMergeEvents(group.event, event)) {
      group.entryCount += 1;
      group.totalDelta += event.delta;
      if (!group.listIds.includes(event.listId)) group.listIds.push(event.listId);
    } else {
      groups.push({ event, entryCount: 1, totalDelta: event.delta, listIds: [event.listId] });
    }
  }
  return groups;
}
