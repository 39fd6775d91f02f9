import { useNow, useTranslation } from '../../i18n/index.ts';

/** The periods for which contributions are shown. `since` is the timestamp at which one starts. */
export function usePeriods(): { title: string; since: number }[] {
  const { t } = useTranslation('group');
  const today = new Date(useNow());
  // Local midnight six days ago, so that the period is seven calendar days with today.
  const weekStart = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 6).getTime();
  return [
    { title: t('contributions.lastWeek'), since: weekStart },
    { title: t('contributions.allTime'), since: 0 },
  ];
}
