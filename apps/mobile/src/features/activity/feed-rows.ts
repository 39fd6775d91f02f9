import type { ActivityEvent } from '@village-planner/domain';
import type { ActivityFeed, FeedGroup } from '../../data/store/queries/activity.ts';
import type { Formatters } from '../../i18n/formatters.ts';

export interface FeedRow {
  group: FeedGroup;
  isNew: boolean;
  startsDay: boolean;
  /** Whether it is the first row below the new part. */
  followsNews: boolean;
  endsCard: boolean;
}

export interface FeedNews {
  isNews: (event: ActivityEvent) => boolean;
  /** The earliest `createdAt` among the news. A friend's offline edit can lie far down the feed. */
  startedAt: number;
}

function isSameDay(left: number, right: number): boolean {
  return new Date(left).setHours(0, 0, 0, 0) === new Date(right).setHours(0, 0, 0, 0);
}

/** A merged row stands under the day of its last entry, so it also names the day of its first. */
export function formatGroupTime(
  { event: { createdAt }, startedAt }: FeedGroup,
  now: number,
  { formatDay, formatRelativeTime, formatTime }: Formatters,
  { hasDayHeading }: { hasDayHeading: boolean },
): string {
  const isRelative = !hasDayHeading || isSameDay(createdAt, now);
  const end = isRelative ? formatRelativeTime(createdAt, now) : formatTime(createdAt);
  if (isSameDay(startedAt, createdAt)) return end;
  return `${formatDay(startedAt, now)} – ${isRelative ? end : formatDay(createdAt, now)}`;
}

/** Splits the feed into cards: by calendar day in the device's time zone, and where the news ends. */
export function createFeedRows({ groups, hasMore }: ActivityFeed, news?: FeedNews): FeedRow[] {
  const newFlags = groups.map(({ event }) => news?.isNews(event) ?? false);
  const hasUnloadedNews =
    hasMore && (groups.at(-1)?.startedAt ?? 0) > (news?.startedAt ?? Infinity);
  const newsEndIndex = hasUnloadedNews ? 0 : newFlags.lastIndexOf(true) + 1;
  const rows = groups.map((group, index) => {
    const newerGroup = groups[index - 1];
    return {
      group,
      isNew: newFlags[index] ?? false,
      startsDay: !newerGroup || !isSameDay(newerGroup.event.createdAt, group.event.createdAt),
      followsNews: index > 0 && index === newsEndIndex,
    };
  });
  return rows.map((row, index) => {
    const nextRow = rows[index + 1];
    return { ...row, endsCard: !nextRow || nextRow.startsDay || nextRow.followsNews };
  });
}
