import { BASE_PACK_ID, findPackOfItem } from '@village-planner/catalog/items';

/** The packs that a world needs for `items` and for a recipe of `recipePackId`. */
export function listRequiredPackIds(
  items: readonly { itemId: string }[],
  recipePackId: string = BASE_PACK_ID,
): string[] {
  const itemPackIds = items.flatMap(({ itemId }) => findPackOfItem(itemId)?.id ?? []);
  return [...new Set([BASE_PACK_ID, recipePackId, ...itemPackIds])];
}
