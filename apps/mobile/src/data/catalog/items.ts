import type { ItemCatalog } from '@village-planner/catalog/items';
import { useLanguage } from '../../i18n/index.ts';
import { createLazyResource, useLazyResource } from './lazy-resource.ts';
import { timeCatalogLoad } from './load-timing.ts';

async function importItemCatalog(): Promise<ItemCatalog> {
  const loader = await import('@village-planner/catalog/item-loader');
  return loader.importItemCatalog();
}

const itemCatalogResource = createLazyResource(() => timeCatalogLoad('items', importItemCatalog));

export const loadItemCatalog = itemCatalogResource.load;

/** Undefined while the items load. */
export function useItemCatalog(): ItemCatalog | undefined {
  return useLazyResource(itemCatalogResource);
}

/** The name of any item id in the current language. Empty while the items load. */
export function useItemName(itemId: string): string {
  const language = useLanguage();
  return useItemCatalog()?.getName(itemId, language) ?? '';
}
