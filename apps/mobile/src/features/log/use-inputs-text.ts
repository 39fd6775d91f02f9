import type { Craft } from '@village-planner/domain';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useFormatters, useLanguage } from '../../i18n/index.ts';

/** Returns a function that lists what a craft uses up: "6 Oak Planks, 2 Stick". Empty for nothing. */
export function useInputsText(): (craft: Craft | undefined) => string {
  const catalog = useItemCatalog();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const getName = (itemId: string) => catalog?.getName(itemId, language) ?? itemId;
  return (craft) =>
    (craft?.changes ?? [])
      .filter(({ delta }) => delta < 0)
      .map(({ itemId, delta }) => `${formatNumber(-delta)} ${getName(itemId)}`)
      .join(', ');
}
