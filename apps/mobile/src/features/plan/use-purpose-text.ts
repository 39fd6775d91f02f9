import {
  countAlternatives,
  getPurpose,
  getStockStatus,
  listToolGoalIds,
  type Plan,
} from '@village-planner/catalog/planner';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { usePlanScreen } from './plan-context.ts';

export type RequirementKind = 'material' | 'fuel' | 'tool';

/** What a material, fuel or tool is for: "For Lantern and 3 more". */
export function usePurposeText(plan: Plan, kind: RequirementKind, itemId: string): string {
  const { t } = useTranslation('plan');
  const { labels } = usePlanScreen();

  function formatGoals(goalItemIds: readonly string[]): string {
    const [first = '', second] = goalItemIds.slice(0, 2).map(labels.getResourceName);
    if (second === undefined) return first;
    return goalItemIds.length === 2
      ? t('purpose.twoGoals', { first, second })
      : t('purpose.manyGoals', { first, amount: goalItemIds.length - 1 });
  }

  if (kind === 'fuel') {
    const isShared = plan.materials.some((material) => material.resourceId === itemId);
    return joinDetails(
      t('fuel.purpose', { count: plan.fuel?.runCount ?? 0 }),
      isShared && t('fuel.shared'),
    );
  }

  const { isGoal, ingredientAmount, goalItemIds } =
    kind === 'tool'
      ? { isGoal: false, ingredientAmount: 0, goalItemIds: listToolGoalIds(plan, itemId) }
      : getPurpose(plan, itemId);
  const { goalAmount } = getStockStatus(plan, itemId);
  const stockHint = isGoal && goalAmount > 0 && t('stock.forGoal', { count: goalAmount });
  if (goalItemIds.length === 0)
    return joinDetails(t(isGoal ? 'purpose.goal' : 'stock.unused'), stockHint);
  const goals = formatGoals(goalItemIds);
  if (isGoal) return joinDetails(t('purpose.both', { amount: ingredientAmount, goals }), stockHint);
  const alternativeCount = countAlternatives(plan, itemId, kind === 'tool');
  return joinDetails(
    t('purpose.ingredient', { goals }),
    alternativeCount > 0 && t('alternatives', { count: alternativeCount }),
  );
}
