import type { Load } from '@village-planner/catalog/planner';
import { STACKS_PER_SHULKER_BOX } from '@village-planner/domain';
import { useFormatters, useTranslation } from '../../i18n/index.ts';

const FULL_STACK_AMOUNT = 64;

/** Returns a function from a load of mixed items to "9 sb" and "9 shulker boxes", rounded up. */
export function useLoadText(): (load: Load) => { short: string; spoken: string } {
  const { t } = useTranslation(['common', 'plan']);
  const { formatNumber } = useFormatters();
  return ({ missingAmount, missingStackCount, missingSlotCount }) => {
    if (missingAmount < FULL_STACK_AMOUNT) {
      const text = t('plan:progress.items', { count: missingAmount });
      return { short: text, spoken: text };
    }
    if (missingStackCount < STACKS_PER_SHULKER_BOX) {
      return {
        short: `${missingStackCount} st`,
        spoken: t('amounts.stacks', { count: missingStackCount }),
      };
    }
    const count = Math.ceil(missingSlotCount / STACKS_PER_SHULKER_BOX);
    return { short: `${formatNumber(count)} sb`, spoken: t('amounts.shulkerBoxes', { count }) };
  };
}
