import { createItemCatalog, type ItemCatalog } from '@village-planner/catalog/items';
import { useLanguage } from '../../i18n/index.ts';
import { createLazyResource, useLazyResource } from './lazy-resource.ts';
import { timeCatalogLoad } from './load-timing.ts';

async function importItemCatalog(): Promise<ItemCatalog> {
  // The bundler needs a literal path in each import().
  const [{ parseItemFile }, ...itemFiles] = await Promise.all([
    import('@village-planner/catalog/item-file'),
    import('@village-planner/catalog/data/items/minecraft.json'),
    import('@village-planner/catalog/data/items/create.json'),
    import('@village-planner/catalog/data/items/mekanism.json'),
    import('@village-planner/catalog/data/items/ae2.json'),
    import('@village-planner/catalog/data/items/botania.json'),
    import('@village-planner/catalog/data/items/spectrum.json'),
    import('@village-planner/catalog/data/items/goety.json'),
    import('@village-planner/catalog/data/items/primalmagick.json'),
  ]);
  return createItemCatalog(itemFiles.flatMap((itemFile) => parseItemFile(itemFile.default)));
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
