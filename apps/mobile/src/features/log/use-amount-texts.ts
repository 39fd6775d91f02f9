import { getRemaining, getSurplus, isComplete, type LineAmounts } from '@village-planner/domain';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';

export function useAmountTexts() {
  const { t } = useTranslation('logging');
  const { formatNumber } = useFormatters();
  return {
    /** "200/282". A surplus is left out. */
    formatFraction: ({ have, target }: LineAmounts): string =>
      `${formatNumber(Math.min(have, target))}/${formatNumber(target)}`,

    /** "82 left", "Complete" or "Complete · 2 extra". */
    formatStatus: (amounts: LineAmounts): string => {
      if (!isComplete(amounts)) return t('left', { count: getRemaining(amounts) });
      const surplus = getSurplus(amounts);
      return joinDetails(t('complete'), surplus > 0 && t('extra', { count: surplus }));
    },
  };
}
