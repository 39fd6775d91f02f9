import { getDisplayName } from '@village-planner/catalog/items';
import type { LocalizedName, RecipeBook } from '@village-planner/catalog/recipes';
import { useFormatters, useLanguage } from '../../i18n/index.ts';
import { findInGameName } from './in-game-name.ts';
import { useItemCatalog } from './items.ts';

/** Names and amounts of items, fluids, chemicals and energy in the current language. */
export function useResourceLabels(book: RecipeBook | undefined) {
  const language = useLanguage();
  const items = useItemCatalog();
  const { formatNumber } = useFormatters();

  const translateName = (name: LocalizedName) => getDisplayName(name, language);
  const findGameName = (name: LocalizedName | undefined) => findInGameName(name, language);

  function getResourceName(resourceId: string): string {
    const substance = book?.getSubstance(resourceId);
    return substance ? translateName(substance) : (items?.getName(resourceId, language) ?? '');
  }

  function findResourceGameName(resourceId: string): string | undefined {
    return findGameName(book?.getSubstance(resourceId) ?? items?.findItem(resourceId));
  }

  /** "×3" for an item, "250 mB" for a fluid or a chemical, and a plain number for energy. */
  function formatAmount(resourceId: string, amount: number): string {
    const substance = book?.getSubstance(resourceId);
    if (!substance) return `×${formatNumber(amount)}`;
    return substance.kind === 'energy' ? formatNumber(amount) : `${formatNumber(amount)} mB`;
  }

  return { translateName, findGameName, getResourceName, findResourceGameName, formatAmount };
}

export type ResourceLabels = ReturnType<typeof useResourceLabels>;
