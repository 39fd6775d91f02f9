import type { PlaceId, SourceBook } from '@village-planner/catalog/sources';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { createSourceText } from './source-text.ts';

/** The wording of sources and places in the current language. */
export function useSourceLabels(book: SourceBook | undefined) {
  const { t } = useTranslation('sources');
  const language = useLanguage();
  const sourceText = book && createSourceText(book, t, language);
  return {
    sourceText,
    /** Undefined while `book` loads, and for an item without a known source. */
    getSourceLine: (itemId: string) => sourceText?.getLine(itemId),
    getPlaceName: (placeId: PlaceId) => t(`places.${placeId}`),
  };
}
