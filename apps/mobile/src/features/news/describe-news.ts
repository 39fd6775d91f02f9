import type { TFunction } from 'i18next';
import type { EventCounts } from '../../data/store/queries/activity-events.ts';
import { MAX_NEWS_EVENT_COUNT, type MemberNews } from './news-queries.ts';

const MAX_NAMED_SUBJECT_COUNT = 2;

interface NewsFormatters {
  t: TFunction<'group'>;
  /** Omits an `amount` of 0. */
  formatItem: (itemId: string, amount: number) => string;
  formatCounts: (counts: EventCounts) => string;
  name: string;
  /** The name of the first of `listIds`. */
  listName: string;
}

function formatSubjects(subjects: readonly string[], t: TFunction<'group'>): string {
  const text = subjects.slice(0, MAX_NAMED_SUBJECT_COUNT).join(', ');
  const amount = subjects.length - MAX_NAMED_SUBJECT_COUNT;
  return amount > 0 ? t('news.andMore', { subjects: text, amount }) : text;
}

function describeEdits({ counts, listIds }: MemberNews, { t, name, listName }: NewsFormatters) {
  if (listIds.length > 1) return t('news.changedLists', { name, amount: listIds.length });
  if (listIds.length === 1) return t('news.changedList', { name, listName });
  if (counts.setTotal) return t('news.changedStorage', { name });
  const { memberJoined = 0, memberLeft = 0 } = counts;
  if (memberJoined > memberLeft) return t('news.joined', { name });
  return t(memberLeft > memberJoined ? 'news.left' : 'news.changedWorld', { name });
}

/** A member's news as a title and lines of detail. What they asked the player for comes first. */
export function describeNews(news: MemberNews, formatters: NewsFormatters) {
  const { t, name, formatItem, formatCounts } = formatters;
  const { counts, broughtItems, requests, isTruncated } = news;
  const hasBrought = broughtItems.length > 0;
  const brought = formatSubjects(
    broughtItems.map(({ itemId, amount }) => formatItem(itemId, amount)),
    t,
  );
  // `brought` stands for the entries.
  const entryCounts = hasBrought && { setTotal: 0, setMissing: 0 };
  const jobAsked = Math.max((counts.jobAsked ?? 0) - requests.length, 0);
  const edits = formatCounts({ ...counts, ...entryCounts, collected: 0, jobAsked });

  if (requests.length > 0) {
    const subjects = requests.map(
      ({ taskTitle, itemId, amount }) => taskTitle ?? formatItem(itemId ?? '', amount),
    );
    return {
      title: t('news.asked', { name, subjects: formatSubjects(subjects, t) }),
      details: isTruncated
        ? [t('news.manyChanges', { name, amount: MAX_NEWS_EVENT_COUNT })]
        : [hasBrought ? t('news.alsoBrought', { subjects: brought }) : '', edits],
    };
  }
  if (isTruncated) {
    const itemNames = broughtItems
      .slice(0, MAX_NAMED_SUBJECT_COUNT)
      .map(({ itemId }) => formatItem(itemId, 0));
    return {
      title: t('news.manyChanges', { name, amount: MAX_NEWS_EVENT_COUNT }),
      details: hasBrought ? [t('news.latest', { subjects: itemNames.join(', ') })] : [],
    };
  }
  return {
    title: hasBrought
      ? t('news.brought', { name, count: broughtItems.length })
      : describeEdits(news, formatters),
    details: [brought, edits],
  };
}
