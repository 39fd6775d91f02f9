import { readFileSync } from 'node:fs';
import { parseItemFile } from '../item-file/index.ts';
import { createItemCatalog, PACKS, type ItemCatalog } from '../items/index.ts';

let itemCatalog: ItemCatalog | undefined;

function readItemFile(packId: string): unknown {
  const filePath = `${import.meta.dirname}/../../data/items/${packId}.json`;
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** For tools and tests. The app loads the same files through its bundler. */
export function loadItemCatalog(): ItemCatalog {
  itemCatalog ??= createItemCatalog(PACKS.flatMap((pack) => parseItemFile(readItemFile(pack.id))));
  return itemCatalog;
}
