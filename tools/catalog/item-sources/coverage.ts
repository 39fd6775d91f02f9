import type { ItemCatalog } from '@village-planner/catalog/items';
import { createPlan } from '@village-planner/catalog/planner';
import { loadRecipeBook } from '@village-planner/catalog/recipes';
import type { SourceBook } from '@village-planner/catalog/source-file';

interface Coverage {
  readonly rawMaterialCount: number;
  readonly missingItemIds: readonly string[];
}

/** Plans each of the pack's items, and checks the pack's own raw materials against `sourceBook`. */
export async function measureCoverage(
  items: ItemCatalog,
  sourceBook: SourceBook,
  packId: string,
  gameVersion: string,
): Promise<Coverage> {
  const recipeBook = await loadRecipeBook({ gameVersion, enabledPacks: [packId] });
  const itemIds = items
    .listItems({ gameVersion })
    .filter((item) => item.packId === packId)
    .map((item) => item.id);
  const materialIds = new Set(
    itemIds
      .flatMap(
        (itemId) =>
          createPlan(recipeBook, { lines: [{ listId: '', itemId, target: 1, have: 0 }] }).materials,
      )
      .filter((material) => material.amount > material.toolAmount)
      .map((material) => material.resourceId),
  );
  const rawItemIds = itemIds.filter((itemId) => materialIds.has(itemId));
  return {
    rawMaterialCount: rawItemIds.length,
    missingItemIds: rawItemIds.filter((itemId) => sourceBook.getSources(itemId).length === 0),
  };
}
