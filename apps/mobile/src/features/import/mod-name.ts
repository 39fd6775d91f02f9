import { BASE_PACK_ID, findPackOfItem } from '@village-planner/catalog/items';

/** Undefined for an item of the base game or of no pack. A mod has one name in every language. */
export function getModName(itemId: string): string | undefined {
  const pack = findPackOfItem(itemId);
  return pack?.id === BASE_PACK_ID ? undefined : pack?.nameEn;
}
