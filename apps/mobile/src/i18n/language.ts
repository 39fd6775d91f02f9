import type { Language } from '@village-planner/catalog/items';
import { useTranslation } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { getFormatters, type Formatters } from './formatters.ts';

export function getSystemLanguage(): Language {
  return findBestLanguageTag(['en', 'es'])?.languageTag ?? 'en';
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'es' ? 'es' : 'en';
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
