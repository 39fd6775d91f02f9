import { getStockStatus } from '@village-planner/catalog/planner';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { AmountPill, PlanCard } from './PlanCard.tsx';

/** Stock that has no other row: a crafted part, or something that the plan no longer needs. */
export function StockRow({ itemId }: { itemId: string }) {
  const { t } = useTranslation('plan');
  const { labels, openAmountSheet } = usePlanScreen();
  const { amount, unusedAmount, goalAmount } = getStockStatus(usePlan(), itemId);
  const uses = joinDetails(
    goalAmount > 0 && t('stock.forGoal', { count: goalAmount }),
    goalAmount + unusedAmount < amount && t('stock.needed'),
    unusedAmount > 0 && t('stock.partlyUnused', { count: unusedAmount }),
  );
  return (
    <PlanCard
      testID="plan-stock"
      resourceId={itemId}
      caption={unusedAmount === amount ? t('stock.unused') : uses}
      amount={
        <AmountPill
          amount={amount}
          meaning="inStock"
          itemName={labels.getResourceName(itemId)}
          onPress={() => openAmountSheet({ kind: 'stock', itemId })}
        />
      }
    />
  );
}
