import {
  BASE_PACK_ID,
  findPackOfItem,
  GAME_VERSIONS,
  type CatalogItem,
} from '@village-planner/catalog/items';
import { loadRecipeBook, type RecipeBook, type Substance } from '@village-planner/catalog/recipes';

function listSubstances(book: RecipeBook): Substance[] {
  const resourceIds = book
    .listRecipes()
    .flatMap(({ inputs, outputs }) => [
      ...inputs.flatMap(({ ingredient }) => ingredient.members),
      ...outputs.map(({ resourceId }) => resourceId),
    ]);
  return [...new Set(resourceIds)].flatMap((resourceId) => book.getSubstance(resourceId) ?? []);
}

/** Every substance of every game version, under its newest names and sorted by id. */
export async function compileSubstances(): Promise<CatalogItem[]> {
  const entriesById = new Map<string, CatalogItem>();
  for (const gameVersion of GAME_VERSIONS) {
    for (const substance of listSubstances(await loadRecipeBook({ gameVersion }))) {
      const { id, kind, nameEn, nameEs, isModelTranslated = false } = substance;
      entriesById.set(id, {
        id,
        packId: findPackOfItem(id.slice(`${kind}/`.length))?.id ?? BASE_PACK_ID,
        nameEn,
        nameEs,
        isModelTranslated,
        stackSize: 1,
        gameVersions: [...(entriesById.get(id)?.gameVersions ?? []), gameVersion],
        mentionCount: 0,
      });
    }
  }
  return [...entriesById.values()].sort((left, right) => (left.id < right.id ? -1 : 1));
}
