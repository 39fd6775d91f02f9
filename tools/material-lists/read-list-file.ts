import { readFileSync, statSync } from 'node:fs';
import type { CatalogScope } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import {
  findFileRefusal,
  readMaterialList,
  type ImportedList,
  type ListRefusal,
} from '@village-planner/catalog/material-lists';
import { createItemSearch } from '@village-planner/catalog/search';

export type FileRefusal = ListRefusal | 'otherLanguage';

export function readListFile(filePath: string, scope: CatalogScope): ImportedList | FileRefusal {
  const refusal = findFileRefusal({ name: filePath, size: statSync(filePath).size });
  if (refusal) return refusal;
  const catalog = loadItemCatalog();
  const text = new TextDecoder().decode(readFileSync(filePath));
  const result = readMaterialList(text, {
    catalog,
    itemSearch: createItemSearch(catalog.items),
    scope,
  });
  if (!result.ok) return result.reason;
  return result.list.isOtherLanguage ? 'otherLanguage' : result.list;
}
