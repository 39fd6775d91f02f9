import { LIMITS } from '@village-planner/domain';
import type { AmountError, TextError, TextField } from '@village-planner/domain/validation';
import { useTranslation } from 'react-i18next';

/** Translates the reasons for which `parseAmount`, `parseTarget` and `parseText` refuse input. */
export function useInputErrors() {
  const { t } = useTranslation('common');
  return {
    getAmountErrorMessage: (reason: AmountError): string =>
      t(`amountErrors.${reason}`, { max: LIMITS.amount }),
    getTextErrorMessage: (field: TextField, reason: TextError): string =>
      reason === 'tooLong'
        ? t('textErrors.tooLong', { max: LIMITS[`${field}Length`] })
        : t(field === 'taskTitle' ? 'textErrors.emptyTask' : 'textErrors.emptyName'),
  };
}
