import type { Language } from '@village-planner/catalog/items';
import type { FlatNamespace, TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';
import { findBestLanguageTag } from 'react-native-localize';
import { getFormatters, type Formatters } from './formatters.ts';
import { i18n } from './instance.ts';

/** A key without a namespace prefix belongs to the first namespace. */
type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];

export function getSystemLanguage(): Language {
  return findBestLanguageTag(['en', 'es'])?.languageTag ?? 'en';
}

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function getLanguage(): Language {
  return i18n.language === 'es' ? 'es' : 'en';
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}

const translatorsByKey = new Map<string, { t: unknown }>();

function getTranslator(language: Language, namespace: FlatNamespace) {
  const key = `${language} ${namespace}`;
  const translator = translatorsByKey.get(key) ?? { t: i18n.getFixedT(language, namespace) };
  translatorsByKey.set(key, translator);
  return translator;
}

/** react-i18next's hook runs a dozen hooks of its own, and one list row calls this ten times. */
export function useTranslation<const Names extends Namespaces>(namespaces: Names) {
  const namespace: FlatNamespace = typeof namespaces === 'string' ? namespaces : namespaces[0];
  return getTranslator(useLanguage(), namespace) as { t: TFunction<Names> };
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
