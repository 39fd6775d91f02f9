import type { CatalogItem, GameLocale, Language } from './types.ts';

/** The first locale of each language supplies its display names. */
export const GAME_LOCALES: readonly GameLocale[] = [
  'en_us',
  'en_gb',
  'es_es',
  'es_mx',
  'es_ar',
  'es_cl',
];

export function getLocaleLanguage(locale: GameLocale): Language {
  return locale.startsWith('es') ? 'es' : 'en';
}

/** The name of an item or a pack in `language`. */
export function getDisplayName(
  named: Pick<CatalogItem, 'nameEn' | 'nameEs'>,
  language: Language,
): string {
  return language === 'es' ? named.nameEs : named.nameEn;
}
