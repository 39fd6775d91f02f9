import { IMPORTERS } from '../../data/items/importers.ts';
import { parseItemFile } from '../item-file/index.ts';
import { createItemCatalog, type CatalogItem, type ItemCatalog } from '../items/index.ts';

/** Catalogs of different packs share their items. */
const itemsByPackId = new Map<string, readonly CatalogItem[]>();

/** Imports only the items of `packIds`. The default is every pack. */
export async function importItemCatalog(packIds?: readonly string[]): Promise<ItemCatalog> {
  const importers = IMPORTERS.filter(({ packId }) => packIds?.includes(packId) ?? true);
  const packItems = await Promise.all(
    importers.map(async ({ packId, importFile }) => {
      const items = itemsByPackId.get(packId) ?? parseItemFile((await importFile()).default);
      itemsByPackId.set(packId, items);
      return items;
    }),
  );
  return createItemCatalog(packItems.flat());
}
