import type { Language } from '@village-planner/catalog/items';

/** The name that the game shows, where the app shows a model translation that differs from it. */
export function findInGameName(
  names: { nameEn: string; nameEs: string; isModelTranslated?: boolean } | undefined,
  language: Language,
): string | undefined {
  const isTranslationShown = language === 'es' && names?.isModelTranslated;
  return isTranslationShown && names.nameEs !== names.nameEn ? names.nameEn : undefined;
}
