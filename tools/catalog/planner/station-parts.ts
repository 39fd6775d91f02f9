import type { Recipe } from '@village-planner/catalog/recipes';
import type { Ranking } from './rank-recipes.ts';

/**
 * The recipes that replace defaults so that `stationId` can be made without itself. Empty when the
 * defaults do not need it, and when nothing avoids it, as for the planks of a crafting table.
 */
export function listPartRecipes(ranking: Ranking, stationId: string): Recipe[] {
  const replacementsById = new Map<string, Recipe[] | undefined>();

  /** Undefined: the resource cannot be made without the station. */
  function findReplacements(resourceId: string): Recipe[] | undefined {
    const recipes = ranking.listRecipes(resourceId);
    if (recipes.length === 0) return [];
    if (replacementsById.has(resourceId)) return replacementsById.get(resourceId);
    replacementsById.set(resourceId, undefined);
    for (const recipe of recipes.filter(
      ({ process }) => !process.stationItemIds.includes(stationId),
    )) {
      const results = recipe.inputs
        .filter((input) => !input.isKept)
        .map((input) => findReplacements(ranking.getInputId(recipe, input)));
      if (results.includes(undefined)) continue;
      const replacements = new Set(results.flatMap((result) => result ?? []));
      if (recipe !== recipes[0]) replacements.add(recipe);
      replacementsById.set(resourceId, [...replacements]);
      break;
    }
    return replacementsById.get(resourceId);
  }

  return findReplacements(stationId) ?? [];
}
