import { BASE_PACK_ID, findPackOfItem } from '@village-planner/catalog/items';
import { memoize } from '@village-planner/catalog/recipe-file';
import {
  isItemId,
  type Recipe,
  type RecipeBook,
  type RecipeInput,
} from '@village-planner/catalog/recipes';
import { findEverydayMember, getDefaultMember, isRecolorIngredient } from './default-members.ts';
import { matchesAny, type MergedRules } from './rules.ts';

/** Ore blocks need Silk Touch. */
const ORE_PATTERN = /_ore$/;
const EQUIPMENT_PATTERN = /_(pickaxe|helmet|knife)$/;
const EMPTY_CONTAINER_IDS = ['minecraft:glass_bottle', 'minecraft:bucket'];
const MAX_LOOP_LENGTH = 4;

function isEnergyId(resourceId: string): boolean {
  return resourceId.startsWith('energy/');
}

/** True when neither the recipe nor its station comes from a mod other than the item's own. */
export function isFromOwnPack(recipe: Recipe, itemId: string): boolean {
  const packId = findPackOfItem(itemId)?.id;
  const processPackId = findPackOfItem(recipe.process.id)?.id;
  // A mod's replacement of a base-game recipe keeps that recipe's id.
  const isReplacement = packId === BASE_PACK_ID && findPackOfItem(recipe.id)?.id === BASE_PACK_ID;
  return (
    (recipe.packId === packId || isReplacement) &&
    (processPackId === packId || processPackId === BASE_PACK_ID)
  );
}

/** Finds the recipes of `book` that may be a default. */
export function createCandidateFinder(book: RecipeBook, rules: MergedRules) {
  const getInputId = (recipe: Recipe, { ingredient }: RecipeInput) =>
    getDefaultMember(rules, recipe, ingredient);

  function isUnsuitableInput(recipe: Recipe, input: RecipeInput, resourceId: string): boolean {
    const inputId = getInputId(recipe, input);
    return (
      inputId === resourceId ||
      ORE_PATTERN.test(inputId) ||
      (matchesAny(rules.laterStates, inputId) && !matchesAny(rules.laterStates, resourceId)) ||
      (recipe.process.usesFuel && EQUIPMENT_PATTERN.test(inputId)) ||
      (isRecolorIngredient(recipe, input.ingredient) &&
        !findEverydayMember(rules, input.ingredient))
    );
  }

  function isSuitableRecipe(recipe: Recipe, resourceId: string): boolean {
    const isMainProduct = recipe.outputs[0]?.resourceId === resourceId;
    if (isItemId(resourceId) && !(isMainProduct && isFromOwnPack(recipe, resourceId))) return false;
    return (
      !rules.excludedProcessIds.includes(recipe.process.id) &&
      !recipe.inputs.some((input) => isUnsuitableInput(recipe, input, resourceId))
    );
  }

  const listSuitableRecipes = memoize((resourceId: string) => {
    if (matchesAny(rules.gathered, resourceId)) return [];
    const recipes = book
      .getRecipesByOutput(resourceId)
      .filter((recipe) => isSuitableRecipe(recipe, resourceId));
    // An item whose variants have no ids of their own does not say which it means.
    const variantNames = new Set(recipes.map((recipe) => recipe.outputs[0]?.variant?.nameEn));
    return variantNames.size > 1
      ? recipes.filter((recipe) => !recipe.outputs[0]?.variant)
      : recipes;
  });

  /** The one resource that a recipe consumes, energy and empty containers aside. */
  function findSoleInput(recipe: Recipe) {
    const inputs = recipe.inputs
      .filter((input) => !input.isKept)
      .map((input) => ({ resourceId: getInputId(recipe, input), amount: input.amount }))
      .filter(
        ({ resourceId }) => !isEnergyId(resourceId) && !EMPTY_CONTAINER_IDS.includes(resourceId),
      );
    const resourceId = inputs[0]?.resourceId;
    if (resourceId === undefined || inputs.some((input) => input.resourceId !== resourceId))
      return undefined;
    return { resourceId, amount: inputs.reduce((sum, input) => sum + input.amount, 0) };
  }

  /** The input of a recipe that another recipe turns back, as between ingots and their block. */
  function findReversibleInput(recipe: Recipe, resourceId: string) {
    const input = findSoleInput(recipe);
    const isReversible =
      input !== undefined &&
      listSuitableRecipes(input.resourceId).some(
        (reverse) => findSoleInput(reverse)?.resourceId === resourceId,
      );
    return isReversible ? input : undefined;
  }

  /** True when a chain of recipes that avoids `visitedIds` makes the resource from something else. */
  function hasOtherSource(resourceId: string, visitedIds: string[]): boolean {
    return listSuitableRecipes(resourceId).some((recipe) => {
      const inputId = findReversibleInput(recipe, resourceId)?.resourceId;
      if (inputId === undefined) return true;
      return !visitedIds.includes(inputId) && hasOtherSource(inputId, [...visitedIds, resourceId]);
    });
  }

  /**
   * Of two recipes that undo each other, the useful one starts from the side that has another source
   * (nuggets from ingots). If neither side has one, it is the one that packs (a coal block from coal).
   */
  function isUsefulDirection(recipe: Recipe, resourceId: string): boolean {
    const input = findReversibleInput(recipe, resourceId);
    if (!input || resourceId.endsWith('_slab')) return true;
    if (input.resourceId.endsWith('_slab')) return false;
    return (
      hasOtherSource(input.resourceId, [resourceId]) ||
      recipe.outputs.every((output) => output.amount < input.amount)
    );
  }

  const listUsefulRecipes = memoize((resourceId: string) =>
    listSuitableRecipes(resourceId).filter((recipe) => isUsefulDirection(recipe, resourceId)),
  );

  /** True when an input of `recipe` can only be made from something in `path`, its products. */
  function isLoop(recipe: Recipe, path: readonly string[]): boolean {
    if (path.length > MAX_LOOP_LENGTH) return false;
    return recipe.inputs.some((input) => {
      const inputId = getInputId(recipe, input);
      if (input.isKept) return false;
      if (path.includes(inputId)) return true;
      const recipes = listUsefulRecipes(inputId);
      return (
        recipes.length > 0 &&
        recipes.every((inputRecipe) => isLoop(inputRecipe, [...path, inputId]))
      );
    });
  }

  return {
    getInputId,
    isReversible: (recipe: Recipe, resourceId: string) =>
      findReversibleInput(recipe, resourceId) !== undefined,
    listCandidates: (resourceId: string) =>
      listUsefulRecipes(resourceId).filter((recipe) => !isLoop(recipe, [resourceId])),
  };
}
