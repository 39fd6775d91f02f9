import type { CatalogItem, CatalogScope } from '@village-planner/catalog/items';
import { createItemSearch, type ItemSearch } from '@village-planner/catalog/search';
import { use, useMemo } from 'react';
import { useLanguage } from '../../i18n/index.ts';
import { createPackResources, ItemPacksContext } from './item-packs.ts';
import { loadItemCatalog } from './items.ts';
import { useLazyResource } from './lazy-resource.ts';

/** One step per task, so that the index is ready before the first keystroke and drops no frame. */
function buildIndexInBackground(itemSearch: ItemSearch): void {
  setTimeout(() => {
    if (!itemSearch.advanceIndex()) buildIndexInBackground(itemSearch);
  });
}

const getSearchResource = createPackResources(async (packIds) => {
  const itemSearch = createItemSearch((await loadItemCatalog(packIds)).items);
  buildIndexInBackground(itemSearch);
  return itemSearch;
});

/** Undefined while the items load. */
export function useItemSearchIndex(): ItemSearch | undefined {
  const packIds = use(ItemPacksContext);
  return useLazyResource(packIds && getSearchResource(packIds));
}

/** Best match first; every item in `scope` for a blank `query`. Undefined while the items load. */
export function useItemSearch(
  query: string,
  { gameVersion, enabledPacks }: CatalogScope = {},
  { includesSubstances = false } = {},
): readonly CatalogItem[] | undefined {
  const itemSearch = useItemSearchIndex();
  const language = useLanguage();
  return useMemo(
    () =>
      itemSearch?.search(query, {
        language,
        scope: { gameVersion, enabledPacks },
        includesSubstances,
      }),
    [itemSearch, query, language, gameVersion, enabledPacks, includesSubstances],
  );
}
