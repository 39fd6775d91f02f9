import { readFileSync, statSync } from 'node:fs';
import type { CatalogScope } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import {
  findFileRefusal,
  readMaterialList,
  type FileAnswers,
  type ImportedList,
  type ListRefusal,
} from '@village-planner/catalog/material-lists';
import { createItemSearch } from '@village-planner/catalog/search';

export type FileRefusal = ListRefusal | 'otherLanguage';

const catalog = loadItemCatalog();
const itemSearch = createItemSearch(catalog.items);

export async function readListText(
  text: string,
  scope: CatalogScope,
  answers?: FileAnswers,
): Promise<ImportedList | FileRefusal> {
  const result = await readMaterialList(text, { catalog, itemSearch, scope }, answers);
  if (!result.ok) return result.reason;
  return result.list.isOtherLanguage ? 'otherLanguage' : result.list;
}

export async function readListFile(
  filePath: string,
  scope: CatalogScope,
  answers?: FileAnswers,
): Promise<ImportedList | FileRefusal> {
  const refusal = findFileRefusal({ name: filePath, size: statSync(filePath).size });
  return (
    refusal ??
    (await readListText(new TextDecoder().decode(readFileSync(filePath)), scope, answers))
  );
}
