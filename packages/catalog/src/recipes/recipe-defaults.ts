import { ID_SEPARATOR, type DefaultsFile, type DefaultsTableName } from './defaults-file.ts';
import type { Recipe, RecipeDefaults } from './types.ts';

/** `files` holds the enabled packs. `getRecipe` finds only the recipes that are in scope. */
export function createRecipeDefaults(
  catalogVersion: string,
  files: readonly DefaultsFile[],
  getRecipe: (recipeId: string) => Recipe | undefined,
): RecipeDefaults {
  function readTable(name: DefaultsTableName, packFiles = files): Map<string, string> {
    const layers = packFiles
      .flatMap((file) => file.layers)
      .filter((layer) => layer.gameVersions.includes(catalogVersion));
    return new Map(layers.flatMap(({ tables }) => Object.entries(tables[name] ?? {})));
  }

  function listRecipes(recipeIds: string | undefined): Recipe[] {
    return recipeIds ? recipeIds.split(ID_SEPARATOR).flatMap((id) => getRecipe(id) ?? []) : [];
  }

  const recipes = readTable('recipes');
  const cuts = readTable('cuts');
  const lossless = readTable('lossless');
  const parts = readTable('parts');
  const woods = readTable('woods');
  const membersByPackId = new Map(files.map((file) => [file.packId, readTable('members', [file])]));

  return {
    findRecipe(resourceId) {
      const recipeIds = recipes.get(resourceId);
      if (recipeIds !== undefined) return getRecipe(recipeIds) ?? listRecipes(recipeIds)[0];
      const recipe = getRecipe(resourceId);
      return recipe?.outputs[0]?.resourceId === resourceId ? recipe : undefined;
    },
    findStonecutterRecipe: (resourceId) => listRecipes(cuts.get(resourceId))[0],
    listLosslessRecipes: (itemId) => listRecipes(lossless.get(itemId)),
    listPartRecipes: (stationId) => listRecipes(parts.get(stationId)),
    getMember({ packId }, { key, members }) {
      const memberIds = membersByPackId.get(packId)?.get(key)?.split(ID_SEPARATOR);
      return memberIds?.find((memberId) => members.includes(memberId)) ?? members[0];
    },
    findWood: (itemId) => woods.get(itemId),
    getStationCount: (stationId) =>
      files.map((file) => file.stationCounts[stationId]).find(Boolean) ?? 1,
    selfMadeStationIds: [...parts.keys()],
    silkTouchItemIds: files.flatMap((file) => file.silkTouchItemIds),
    farmItemIds: files.flatMap((file) => file.farmItemIds),
  };
}
