import { findAnyKind } from '@village-planner/catalog/planner';
import { use } from 'react';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { PurposesContext, usePlan, usePlanScreen } from './plan-context.ts';

/** What a material, fuel or tool is for: "For Lantern and 3 more". */
export function usePurposeText(itemId: string): string {
  const { t } = useTranslation('plan');
  const { labels } = usePlanScreen();
  const anyKind = findAnyKind(usePlan(), itemId);
  const { isGoal = false, goalItemIds = [] } = use(PurposesContext)?.getPurpose(itemId) ?? {};

  function formatGoals(goalItemIds: readonly string[]): string {
    const [first = '', second] = goalItemIds.slice(0, 2).map(labels.getResourceName);
    if (second === undefined) return first;
    return goalItemIds.length === 2
      ? t('purpose.twoGoals', { first, second })
      : t('purpose.manyGoals', { first, amount: goalItemIds.length - 1 });
  }

  return joinDetails(
    anyKind && t(`any.${anyKind}`),
    isGoal && t('purpose.goal'),
    goalItemIds.length > 0 && t('purpose.ingredient', { goals: formatGoals(goalItemIds) }),
  );
}
