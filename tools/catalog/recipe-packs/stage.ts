import { GAME_VERSIONS } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { loadRecipeBook } from '@village-planner/catalog/recipes';
import { formatJsonRows, type StageOutput } from '../stage-output.ts';

interface Product {
  readonly packId: string;
  readonly itemId: string;
  /** The versions in which the pack makes the item, oldest first. */
  readonly gameVersions: Set<string>;
}

async function listProducts(): Promise<Product[]> {
  const productsByKey = new Map<string, Product>();
  for (const gameVersion of GAME_VERSIONS) {
    for (const { packId, outputs } of (await loadRecipeBook({ gameVersion })).listRecipes()) {
      for (const { resourceId: itemId } of outputs) {
        const key = `${packId} ${itemId}`;
        const product = productsByKey.get(key) ?? { packId, itemId, gameVersions: new Set() };
        product.gameVersions.add(gameVersion);
        productsByKey.set(key, product);
      }
    }
  }
  return [...productsByKey.values()];
}

/** Lists each item that a pack makes in only some of its versions, under the newest of them. */
export async function buildStage(): Promise<StageOutput> {
  const { findItem } = loadItemCatalog();
  const products = (await listProducts())
    .filter(
      ({ itemId, gameVersions }) =>
        gameVersions.size < (findItem(itemId)?.gameVersions.length ?? 0),
    )
    .map(({ gameVersions, ...product }) => ({ ...product, gameVersion: [...gameVersions].at(-1) }));
  const groups = Map.groupBy(products, ({ packId, gameVersion }) => `${packId} ${gameVersion}`);
  const rows = [...groups.values()].map((group) => ({
    packId: group[0]?.packId,
    gameVersion: group[0]?.gameVersion,
    itemIds: group.map(({ itemId }) => itemId).sort(),
  }));
  return {
    files: { 'recipe-packs.json': formatJsonRows(rows) },
    reportLines: [`${products.length} items that a pack makes in only some versions`],
  };
}
