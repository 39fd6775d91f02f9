import type { Language } from '@village-planner/catalog/items';
import type { FlatNamespace, TFunction } from 'i18next';
import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import { findBestLanguageTag } from 'react-native-localize';
import { getFormatters, type Formatters } from './formatters.ts';
import { i18n } from './instance.ts';
import { getTranslator } from './translators.ts';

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

const LanguageContext = createContext<Language>('en');

export function LanguageScope({ children }: { children: ReactNode }) {
  const language = useSyncExternalStore(subscribeToLanguage, getLanguage);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export function useLanguage(): Language {
  return use(LanguageContext);
}

/** react-i18next's hook runs a dozen hooks of its own, and one list row calls this ten times. */
export function useTranslation<const Names extends Namespaces>(namespaces: Names) {
  const namespace: FlatNamespace = typeof namespaces === 'string' ? namespaces : namespaces[0];
  const t: unknown = getTranslator(useLanguage(), namespace);
  return { t: t as TFunction<Names> };
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
