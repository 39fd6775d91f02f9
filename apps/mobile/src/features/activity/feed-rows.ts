import type { ActivityGroup } from '@village-planner/domain';

export interface FeedRow {
  group: ActivityGroup;
  indexInDay: number;
  dayRowCount: number;
}

export function isSameDay(left: number, right: number): boolean {
  return new Date(left).setHours(0, 0, 0, 0) === new Date(right).setHours(0, 0, 0, 0);
}

/** Numbers each of the sorted `groups` within its calendar day in the device's time zone. */
export function createFeedRows(groups: readonly ActivityGroup[]): FeedRow[] {
  const days: { timestamp: number; groups: ActivityGroup[] }[] = [];
  for (const group of groups) {
    const day = days.at(-1);
    const timestamp = group.event.createdAt;
    if (day && isSameDay(day.timestamp, timestamp)) day.groups.push(group);
    else days.push({ timestamp, groups: [group] });
  }
  return days.flatMap((day) =>
    day.groups.map((group, indexInDay) => ({ group, indexInDay, dayRowCount: day.groups.length })),
  );
}
