export { useTranslation } from 'react-i18next';
export { joinDetails } from './formatters.ts';
export { i18n, initializeI18n } from './instance.ts';
export { getSystemLanguage, useFormatters, useLanguage } from './language.ts';
export { useNow } from './use-now.ts';
export { useInputErrors } from './use-input-errors.ts';
