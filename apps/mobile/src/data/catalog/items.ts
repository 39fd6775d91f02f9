import type { ItemCatalog } from '@village-planner/catalog/items';
import { use } from 'react';
import { useLanguage } from '../../i18n/index.ts';
import { createPackResources, ItemPacksContext } from './item-packs.ts';
import { useLazyResource } from './lazy-resource.ts';
import { timeCatalogLoad } from './load-timing.ts';

async function importItemCatalog(packIds: readonly string[]): Promise<ItemCatalog> {
  const loader = await import('@village-planner/catalog/item-loader');
  return loader.importItemCatalog(packIds);
}

const getCatalogResource = createPackResources((packIds) =>
  timeCatalogLoad('items', () => importItemCatalog(packIds)),
);

export function loadItemCatalog(packIds: readonly string[]): Promise<ItemCatalog> {
  return getCatalogResource(packIds).load();
}

/** The items of the screen's packs. Undefined while they load. */
export function useItemCatalog(): ItemCatalog | undefined {
  const packIds = use(ItemPacksContext);
  return useLazyResource(packIds && getCatalogResource(packIds));
}

/** The name of any item id in the current language. Empty while the items load. */
export function useItemName(itemId: string): string {
  const language = useLanguage();
  return useItemCatalog()?.getName(itemId, language) ?? '';
}
