export { joinDetails } from './formatters.ts';
export { i18n, initializeI18n } from './instance.ts';
export {
  getSystemLanguage,
  LanguageScope,
  useFormatters,
  useLanguage,
  useTranslation,
} from './language.tsx';
export { useNow } from './use-now.ts';
export { useInputErrors } from './use-input-errors.ts';
