import { memoize } from '@village-planner/catalog/recipe-file';
import {
  getExpectedYield,
  isItemId,
  type Recipe,
  type RecipeBook,
  type RecipeInput,
} from '@village-planner/catalog/recipes';
import { createCandidateFinder } from './candidate-recipes.ts';
import { isRecolorIngredient } from './default-members.ts';
import type { MergedRules } from './rules.ts';

const STONECUTTING_PROCESS_ID = 'minecraft:stonecutting';
const BLOCK_PATTERN = /[:_]block(_|$)/;

/** Ranks are compared element by element, and lower is better. A tie keeps the book's order. */
function sortByRank(recipes: readonly Recipe[], getRank: (recipe: Recipe) => number[]): Recipe[] {
  return recipes.toSorted((left, right) => {
    const rightRank = getRank(right);
    return (
      getRank(left)
        .map((value, index) => value - (rightRank[index] ?? 0))
        .find(Boolean) ?? 0
    );
  });
}

function listItemInputs(recipe: Recipe): RecipeInput[] {
  return recipe.inputs.filter((input) => !input.isKept && isItemId(input.ingredient.members[0]));
}

function getItemsPerOutput(recipe: Recipe, resourceId: string): number {
  const itemCount = listItemInputs(recipe).reduce((sum, input) => sum + input.amount, 0);
  const { numerator, denominator } = getExpectedYield(recipe, resourceId);
  return (itemCount * denominator) / numerator;
}

function getProcessRank(
  { preferredProcessIds, fallbackProcessIds }: MergedRules,
  processId: string,
): number {
  const preferredIndex = preferredProcessIds.indexOf(processId);
  return preferredIndex >= 0
    ? preferredIndex - preferredProcessIds.length
    : fallbackProcessIds.indexOf(processId) + 1;
}

/** Orders each resource's recipes as a survival player would. `statedIds` are the mods' own defaults. */
export function createRanking(
  book: RecipeBook,
  rules: MergedRules,
  statedIds: ReadonlySet<string>,
) {
  const { getInputId, isReversible, listCandidates } = createCandidateFinder(book, rules);

  function rankRecipe(recipe: Recipe, resourceId: string): number[] {
    const inputIds = recipe.inputs.map((input) => getInputId(recipe, input));
    const [, ...sources] =
      rules.preferredSources.find(([product]) => product.test(resourceId)) ?? [];
    return [
      ...sources.map((source) =>
        Number(![recipe.process.id, ...inputIds].some((id) => source.test(id))),
      ),
      Number(recipe.inputs.some((input) => isRecolorIngredient(recipe, input.ingredient))),
      Number(isReversible(recipe, resourceId)),
      Number(!statedIds.has(recipe.id)),
      getProcessRank(rules, recipe.process.id),
      Number(recipe.outputs[0]?.chance.denominator !== 1),
      recipe.outputs.filter((output) => output.chance.denominator === 1).length,
      Number(inputIds.some((id) => BLOCK_PATTERN.test(id))),
      getItemsPerOutput(recipe, resourceId),
    ];
  }

  /** The default first. Empty: the resource is gathered. */
  const listRecipes = memoize((resourceId: string) =>
    sortByRank(listCandidates(resourceId), (recipe) => rankRecipe(recipe, resourceId)),
  );

  /** The number of default recipes from the resource, through each main input, to a raw item. */
  function getDepth(resourceId: string, path: readonly string[] = []): number {
    const [recipe] = listRecipes(resourceId);
    const [input] = recipe
      ? listItemInputs(recipe).sort((left, right) => right.amount - left.amount)
      : [];
    if (!recipe || !input || path.includes(resourceId)) return 0;
    return 1 + getDepth(getInputId(recipe, input), [...path, resourceId]);
  }

  /** The cut that starts nearest to the raw material: stone brick stairs straight from stone. */
  function findStonecutterRecipe(resourceId: string): Recipe | undefined {
    const getInputDepth = (recipe: Recipe) =>
      Math.max(...recipe.inputs.map((input) => getDepth(getInputId(recipe, input))));
    const cuts = listRecipes(resourceId).filter(
      (recipe) =>
        recipe.process.id === STONECUTTING_PROCESS_ID &&
        getInputDepth(recipe) < getDepth(resourceId),
    );
    return sortByRank(cuts, (cut) => [getInputDepth(cut), getItemsPerOutput(cut, resourceId)])[0];
  }

  return { getInputId, listRecipes, findStonecutterRecipe };
}
export type Ranking = ReturnType<typeof createRanking>;
