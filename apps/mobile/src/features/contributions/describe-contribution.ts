import type { TFunction } from 'i18next';
import type { Contribution } from '../../data/store/queries/contributions.ts';
import { joinDetails } from '../../i18n/index.ts';

export function createEmptyContribution(memberId: string): Contribution {
  return { memberId, gathered: 0, crafted: 0, taskCount: 0 };
}

/** Such as "200 gathered · 64 crafted · 1 task". */
export function describeContribution(
  { gathered, crafted, taskCount }: Contribution,
  t: TFunction<'group'>,
): string {
  return joinDetails(
    t('contributions.gathered', { count: gathered }),
    crafted > 0 && t('contributions.crafted', { count: crafted }),
    taskCount > 0 && t('contributions.tasks', { count: taskCount }),
  );
}
