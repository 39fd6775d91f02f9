import type { Language } from '@village-planner/catalog/items';
import { splitAmount } from '@village-planner/domain';
import { formatNumberIn } from './format-number.ts';
import { i18n } from './instance.ts';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

function countCalendarDays(from: number, to: number) {
  // Rounding absorbs the 23- and 25-hour days of daylight saving time.
  return Math.round(
    (new Date(to).setHours(0, 0, 0, 0) - new Date(from).setHours(0, 0, 0, 0)) / DAY_MS,
  );
}

/** Constructing an Intl formatter loads locale data, which is too slow for start-up. */
function createLazily<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

function createFormatters(language: Language) {
  const t = i18n.getFixedT(language, 'common');
  const createDateFormat = (options: Intl.DateTimeFormatOptions) =>
    createLazily(() => new Intl.DateTimeFormat(language, options));
  const getTimeFormat = createDateFormat({ hour: 'numeric', minute: '2-digit' });
  const getDayFormat = createDateFormat({ day: 'numeric', month: 'long' });
  const getDateFormat = createDateFormat({ day: 'numeric', month: 'long', year: 'numeric' });

  const formatNumber = (value: number) => formatNumberIn(language, value);
  const formatTime = (timestamp: number) => getTimeFormat().format(timestamp);
  const formatDate = (timestamp: number) => getDateFormat().format(timestamp);

  /** `percent` runs from 0 to 100. */
  const formatPercent = (percent: number): string =>
    t('amounts.percent', { value: formatNumber(percent) });

  /** "1 shulker box + 2 stacks + 5". Null when that would say no more than the plain number. */
  function formatStacks(amount: number, stackSize: number): string | null {
    const { shulkerBoxes, stacks, items } = splitAmount(amount, stackSize);
    if (shulkerBoxes === 0 && stacks === 0) return null;
    return [
      shulkerBoxes > 0 && t('amounts.shulkerBoxes', { count: shulkerBoxes }),
      stacks > 0 && t('amounts.stacks', { count: stacks }),
      items > 0 && formatNumber(items),
    ]
      .filter(Boolean)
      .join(' + ');
  }

  /** "1 sb 2 st 5", as the amount fields read it. Null when `formatStacks` is. */
  function formatShortStacks(amount: number, stackSize: number): string | null {
    const { shulkerBoxes, stacks, items } = splitAmount(amount, stackSize);
    if (shulkerBoxes === 0 && stacks === 0) return null;
    return [
      shulkerBoxes > 0 && `${formatNumber(shulkerBoxes)} sb`,
      stacks > 0 && `${stacks} st`,
      items > 0 && items,
    ]
      .filter(Boolean)
      .join(' ');
  }

  function formatRelativeTime(timestamp: number, now: number): string {
    const elapsedMs = now - timestamp;
    if (elapsedMs < MINUTE_MS) return t('time.justNow');
    if (elapsedMs < HOUR_MS) {
      return t('time.minutesAgo', { minutes: Math.floor(elapsedMs / MINUTE_MS) });
    }
    if (elapsedMs < DAY_MS) return t('time.hoursAgo', { hours: Math.floor(elapsedMs / HOUR_MS) });
    return t('time.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
  }

  /** "Today", "Yesterday" or the date, with its year only when that differs from the present. */
  function formatDay(timestamp: number, now: number): string {
    const dayCount = countCalendarDays(timestamp, now);
    if (dayCount === 0) return t('time.today');
    if (dayCount === 1) return t('time.yesterday');
    const isSameYear = new Date(timestamp).getFullYear() === new Date(now).getFullYear();
    return isSameYear ? getDayFormat().format(timestamp) : formatDate(timestamp);
  }

  return {
    formatNumber,
    formatPercent,
    formatStacks,
    formatShortStacks,
    formatTime,
    formatDate,
    formatDay,
    formatRelativeTime,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function getFormatters(language: Language): Formatters {
  return (formattersByLanguage[language] ??= createFormatters(language));
}

/** Joins the parts of a caption with middle dots, skipping absent ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
