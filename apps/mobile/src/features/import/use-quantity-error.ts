import type { QuantityError } from '@village-planner/catalog/material-lists';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';

export function useQuantityErrorMessage(): (reason: QuantityError) => string {
  const { t } = useTranslation('transfer');
  const { getAmountErrorMessage } = useInputErrors();
  return (reason) => {
    if (reason === 'undecided') return t('questions.answerFirst');
    return reason === 'ambiguous' ? t('row.ambiguousAmount') : getAmountErrorMessage(reason);
  };
}
