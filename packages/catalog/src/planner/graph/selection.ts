import {
  findChosenRecipe,
  getExpectedYield,
  type Ingredient,
  type Recipe,
  type RecipeBook,
} from '../../recipes/index.ts';
import { GATHER_SOURCE, type PlanChoices } from './choices.ts';
import type { PlanSettings } from './types.ts';

/** Always gathered, because the furnaces that could make it also burn it. */
export const FUEL_ITEM_ID = 'minecraft:coal';

/** The tag whose chosen member is the world's wood. */
export const WOOD_INGREDIENT_KEY = '#minecraft:planks';
const DEFAULT_WOOD_ID = 'minecraft:oak_log';

function isUsableRecipe(recipe: Recipe, resourceId: string): boolean {
  const consumedAmount = recipe.inputs
    .filter(({ isKept, ingredient }) => !isKept && ingredient.members[0] === resourceId)
    .reduce((sum, input) => sum + input.amount, 0);
  const { numerator, denominator } = getExpectedYield(recipe, resourceId);
  return resourceId !== FUEL_ITEM_ID && numerator > consumedAmount * denominator;
}

/** The recipes that a player may choose: those that give more of the resource than they take. */
export function listUsableRecipes(book: RecipeBook, resourceId: string): Recipe[] {
  return book.getRecipesByOutput(resourceId).filter((recipe) => isUsableRecipe(recipe, resourceId));
}

/** The recipe that applies while no source is chosen. Undefined: the resource is gathered. */
export function findDefaultRecipe(
  { book: { defaults }, choices, preferStonecutter }: PlanSettings,
  resourceId: string,
): Recipe | undefined {
  if (choices.hasSilkTouch && defaults.silkTouchItemIds.includes(resourceId)) return undefined;
  const cut = preferStonecutter ? defaults.findStonecutterRecipe(resourceId) : undefined;
  return cut ?? defaults.findRecipe(resourceId);
}

/** Undefined: the resource is gathered. */
export function selectRecipe(settings: PlanSettings, resourceId: string): Recipe | undefined {
  const { book, choices } = settings;
  const source = choices.sourceByResourceId.get(resourceId);
  if (source === GATHER_SOURCE || choices.farmedItemIds.has(resourceId)) return undefined;
  // A chosen recipe is missing while its pack is disabled, and in another game version.
  const chosenRecipe =
    source === undefined ? undefined : findChosenRecipe(book, resourceId, source);
  return chosenRecipe && isUsableRecipe(chosenRecipe, resourceId)
    ? chosenRecipe
    : findDefaultRecipe(settings, resourceId);
}

/** The chosen member, or else the everyday one, in the plan's wood if it is wooden. */
export function selectMember(
  settings: PlanSettings,
  recipe: Recipe,
  ingredient: Ingredient,
): string {
  const { members } = ingredient;
  if (members.length === 1) return members[0];
  const {
    book: { defaults },
    choices,
    woodId,
  } = settings;
  const defaultId = defaults.getMember(recipe, ingredient);
  const chosenId = choices.memberByIngredientKey.get(ingredient.key);
  // Choosing red candles for other recipes must not dye red candles from red candles.
  if (chosenId && members.includes(chosenId) && chosenId !== recipe.outputs[0]?.resourceId) {
    return chosenId;
  }
  const defaultWoodId = defaults.findWood(defaultId);
  if (defaultWoodId === undefined || defaultWoodId === woodId) return defaultId;
  return members.find((memberId) => defaults.findWood(memberId) === woodId) ?? defaultId;
}

/** The wood of a chosen member, or else the wood of the most goals. */
export function selectWood(
  { defaults }: RecipeBook,
  { memberByIngredientKey }: PlanChoices,
  goalIds: readonly string[],
): string {
  const chosenWoodId = [WOOD_INGREDIENT_KEY, '#minecraft:logs', '#minecraft:wooden_slabs']
    .map((key) => defaults.findWood(memberByIngredientKey.get(key) ?? ''))
    .find(Boolean);
  if (chosenWoodId) return chosenWoodId;

  // Oak is first, so that it wins a tie.
  const goalCountByWoodId = new Map([[DEFAULT_WOOD_ID, 0]]);
  for (const goalId of goalIds) {
    const woodId = defaults.findWood(goalId);
    if (woodId) goalCountByWoodId.set(woodId, (goalCountByWoodId.get(woodId) ?? 0) + 1);
  }
  const maxCount = Math.max(...goalCountByWoodId.values());
  return [...goalCountByWoodId].find(([, count]) => count === maxCount)?.[0] ?? DEFAULT_WOOD_ID;
}
