import { IMPORTERS } from '../../data/items/importers.ts';
import { parseItemFile } from '../item-file/index.ts';
import { createItemCatalog, type ItemCatalog } from '../items/index.ts';

export async function importItemCatalog(): Promise<ItemCatalog> {
  const files = await Promise.all(IMPORTERS.map(({ importFile }) => importFile()));
  return createItemCatalog(files.flatMap((file) => parseItemFile(file.default)));
}
