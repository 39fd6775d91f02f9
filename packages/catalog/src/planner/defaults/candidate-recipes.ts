import { BASE_PACK_ID, findPackOfItem } from '../../items/index.ts';
import { isItemId, type Recipe, type RecipeBook, type RecipeInput } from '../../recipes/index.ts';
import { memoizeByBook } from '../memoize-by-book.ts';
import type { ResourceAmount } from '../types.ts';
import { getFallbackMember, getFixedMember, isRecolorIngredient } from './default-member.ts';
import { isEnergyId, isGathered } from './exceptions.ts';
import { EXCLUDED_PROCESS_IDS } from './process-ranks.ts';

/** Ore blocks need Silk Touch. */
const ORE_PATTERN = /_ore$/;
const EQUIPMENT_PATTERN = /_(pickaxe|helmet)$/;
/** Marks an item as a later state of another, so that a recipe without it undoes work. */
const LATER_STATE_PATTERN = /:(waxed|drained|spent|infested|bound)_/;
const EMPTY_CONTAINER_IDS = ['minecraft:glass_bottle', 'minecraft:bucket'];

/** The member that `input` takes when nothing else in the list decides. */
export function getInputId(recipe: Recipe, { ingredient }: RecipeInput): string {
  if (ingredient.members.length === 1) return ingredient.members[0];
  return getFixedMember(recipe, ingredient) ?? getFallbackMember(recipe, ingredient);
}

/** True when neither the recipe nor its station comes from a mod other than the item's own. */
function isFromOwnPack(recipe: Recipe, itemId: string): boolean {
  const packId = findPackOfItem(itemId)?.id;
  const processPackId = findPackOfItem(recipe.process.id)?.id;
  // A mod's replacement of a base-game recipe keeps that recipe's id.
  const isReplacement = packId === BASE_PACK_ID && findPackOfItem(recipe.id)?.id === BASE_PACK_ID;
  return (
    (recipe.packId === packId || isReplacement) &&
    (processPackId === packId || processPackId === BASE_PACK_ID)
  );
}

function isUnsuitableInput(recipe: Recipe, input: RecipeInput, resourceId: string): boolean {
  const inputId = getInputId(recipe, input);
  return (
    inputId === resourceId ||
    ORE_PATTERN.test(inputId) ||
    (LATER_STATE_PATTERN.test(inputId) && !LATER_STATE_PATTERN.test(resourceId)) ||
    (recipe.process.usesFuel && EQUIPMENT_PATTERN.test(inputId)) ||
    (isRecolorIngredient(recipe, input.ingredient) && !getFixedMember(recipe, input.ingredient))
  );
}

function isSuitableRecipe(recipe: Recipe, resourceId: string): boolean {
  const isMainProduct = recipe.outputs[0]?.resourceId === resourceId;
  if (isItemId(resourceId) && !(isMainProduct && isFromOwnPack(recipe, resourceId))) return false;
  return (
    !EXCLUDED_PROCESS_IDS.includes(recipe.process.id) &&
    !recipe.inputs.some((input) => isUnsuitableInput(recipe, input, resourceId))
  );
}

const listSuitableRecipes = memoizeByBook((book, resourceId: string) => {
  if (isGathered(resourceId)) return [];
  const recipes = book
    .getRecipesByOutput(resourceId)
    .filter((recipe) => isSuitableRecipe(recipe, resourceId));
  // A line does not say which brew or potion it means, so no variant is assumed.
  const variantNames = new Set(recipes.map((recipe) => recipe.outputs[0]?.variant?.nameEn));
  return variantNames.size > 1 ? recipes.filter((recipe) => !recipe.outputs[0]?.variant) : recipes;
});

/** The one resource that a recipe consumes, energy and empty containers aside. */
function findSoleInput(recipe: Recipe): ResourceAmount | undefined {
  const inputs = recipe.inputs
    .filter((input) => !input.isKept)
    .map((input) => ({ resourceId: getInputId(recipe, input), amount: input.amount }))
    .filter(
      ({ resourceId }) => !isEnergyId(resourceId) && !EMPTY_CONTAINER_IDS.includes(resourceId),
    );
  const resourceId = inputs[0]?.resourceId;
  if (resourceId === undefined || inputs.some((input) => input.resourceId !== resourceId)) {
    return undefined;
  }
  return { resourceId, amount: inputs.reduce((sum, input) => sum + input.amount, 0) };
}

/** The input of a recipe that another recipe turns back, as between ingots and their block. */
export function findReversibleInput(book: RecipeBook, recipe: Recipe, resourceId: string) {
  const input = findSoleInput(recipe);
  const isReversible =
    input !== undefined &&
    listSuitableRecipes(book, input.resourceId).some(
      (reverse) => findSoleInput(reverse)?.resourceId === resourceId,
    );
  return isReversible ? input : undefined;
}

/** True when a chain of recipes that avoids `visitedIds` makes the resource from something else. */
function hasOtherSource(book: RecipeBook, resourceId: string, visitedIds: string[]): boolean {
  return listSuitableRecipes(book, resourceId).some((recipe) => {
    const inputId = findReversibleInput(book, recipe, resourceId)?.resourceId;
    if (inputId === undefined) return true;
    return (
      !visitedIds.includes(inputId) && hasOtherSource(book, inputId, [...visitedIds, resourceId])
    );
  });
}

/**
 * Of two recipes that undo each other, the useful one starts from the side that has another source
 * (nuggets from ingots). If neither side has one, it is the one that packs (a coal block from coal).
 */
function isUsefulDirection(book: RecipeBook, recipe: Recipe, resourceId: string): boolean {
  const input = findReversibleInput(book, recipe, resourceId);
  if (!input || resourceId.endsWith('_slab')) return true;
  if (input.resourceId.endsWith('_slab')) return false;
  return (
    hasOtherSource(book, input.resourceId, [resourceId]) ||
    recipe.outputs.every((output) => output.amount < input.amount)
  );
}

/** The recipes that may be the default for `resourceId`. */
export function listCandidateRecipes(book: RecipeBook, resourceId: string): Recipe[] {
  return listSuitableRecipes(book, resourceId).filter((recipe) =>
    isUsefulDirection(book, recipe, resourceId),
  );
}
