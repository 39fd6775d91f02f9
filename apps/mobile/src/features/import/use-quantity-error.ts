import type { QuantityError } from '@village-planner/catalog/material-lists';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';

export function useQuantityErrorMessage(): (reason: QuantityError) => string {
  const { t } = useTranslation('transfer');
  const { getAmountErrorMessage } = useInputErrors();
  return (reason) =>
    reason === 'ambiguous' ? t('row.ambiguousAmount') : getAmountErrorMessage(reason);
}
