import type { ItemFile } from '@village-planner/catalog/item-file';
import { DEFAULT_STACK_SIZE, type CatalogItem } from '@village-planner/catalog/items';
import { createIndexTable } from '../index-table.ts';

/** Fields with their default value are left out. */
export function encodeItems(packId: string, items: readonly CatalogItem[]): ItemFile {
  const versionLists = createIndexTable<string[]>();
  const rows = items.map((item) => ({
    id: item.id,
    nameEn: item.nameEn,
    nameEs: item.nameEs,
    ...(item.isModelTranslated && { isModelTranslated: true }),
    ...(item.stackSize !== DEFAULT_STACK_SIZE && { stackSize: item.stackSize }),
    versionList: versionLists.getIndex([...item.gameVersions]),
    ...(item.mentionCount > 0 && { mentionCount: item.mentionCount }),
    gameNames: item.gameNames as Record<string, string[]> | undefined,
    variant: item.variant,
  }));
  return { packId, versionLists: versionLists.values, items: rows };
}
