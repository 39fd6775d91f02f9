import {
  getExpectedYield,
  isItemId,
  type Recipe,
  type RecipeBook,
  type RecipeInput,
} from '../../recipes/index.ts';
import { memoizeByBook } from '../memoize-by-book.ts';
import { findReversibleInput, getInputId, listCandidateRecipes } from './candidate-recipes.ts';
import { isRecolorIngredient } from './default-member.ts';
import { findPreferredSourcePattern } from './exceptions.ts';
import { getProcessRank, STONECUTTING_PROCESS_ID } from './process-ranks.ts';

const BULK_INPUT_PATTERN = /[:_]block(_|$)|:enriched_/;

/** Compared element by element; lower is better. */
type Rank = readonly number[];

function compareRanks(left: Rank, right: Rank): number {
  return left.map((value, index) => value - (right[index] ?? 0)).find(Boolean) ?? 0;
}

/** On a tie, the first recipe in book order. */
function findBestRecipe(recipes: readonly Recipe[], getRank: (recipe: Recipe) => Rank) {
  if (recipes.length <= 1) return recipes[0] ?? null;
  return recipes
    .map((recipe) => ({ recipe, rank: getRank(recipe) }))
    .reduce((best, next) => (compareRanks(next.rank, best.rank) < 0 ? next : best)).recipe;
}

function listItemInputs(recipe: Recipe): RecipeInput[] {
  return recipe.inputs.filter((input) => !input.isKept && isItemId(input.ingredient.members[0]));
}

function getItemsPerOutput(recipe: Recipe, resourceId: string): number {
  const itemCount = listItemInputs(recipe).reduce((sum, input) => sum + input.amount, 0);
  const { numerator, denominator } = getExpectedYield(recipe, resourceId);
  return (itemCount * denominator) / numerator;
}

function rankRecipe(book: RecipeBook, recipe: Recipe, resourceId: string): Rank {
  const inputIds = recipe.inputs.map((input) => getInputId(recipe, input));
  const preferredPattern = findPreferredSourcePattern(resourceId);
  return [
    Number(![recipe.process.id, ...inputIds].some((id) => preferredPattern?.test(id))),
    Number(findReversibleInput(book, recipe, resourceId) !== undefined),
    Number(recipe.inputs.some((input) => isRecolorIngredient(recipe, input.ingredient))),
    getProcessRank(recipe.process.id),
    Number(recipe.outputs[0]?.chance.denominator !== 1),
    recipe.outputs.filter((output) => output.chance.denominator === 1).length,
    Number(inputIds.some((id) => BULK_INPUT_PATTERN.test(id))),
    getItemsPerOutput(recipe, resourceId),
  ];
}

const getStandardRecipe = memoizeByBook((book, resourceId: string) =>
  findBestRecipe(listCandidateRecipes(book, resourceId), (recipe) =>
    rankRecipe(book, recipe, resourceId),
  ),
);

function findMainInputId(book: RecipeBook, resourceId: string): string | undefined {
  const recipe = getStandardRecipe(book, resourceId);
  if (!recipe) return undefined;
  const [mainInput] = listItemInputs(recipe).sort((left, right) => right.amount - left.amount);
  return mainInput && getInputId(recipe, mainInput);
}

/** The main input of the default recipe, that input's main input, and so on down to a raw item. */
export const getSourceChain = memoizeByBook((book, resourceId: string) => {
  const chain: string[] = [];
  let sourceId = findMainInputId(book, resourceId);
  while (sourceId !== undefined && !chain.includes(sourceId)) {
    chain.push(sourceId);
    sourceId = findMainInputId(book, sourceId);
  }
  return chain;
});

/** The cut that starts nearest to the raw material: stone brick stairs straight from stone. */
const getStonecutterRecipe = memoizeByBook((book, resourceId: string) => {
  const getInputDepth = (recipe: Recipe) =>
    Math.max(
      ...recipe.inputs.map((input) => getSourceChain(book, getInputId(recipe, input)).length),
    );
  const cuts = listCandidateRecipes(book, resourceId).filter(
    (recipe) =>
      recipe.process.id === STONECUTTING_PROCESS_ID &&
      getInputDepth(recipe) < getSourceChain(book, resourceId).length,
  );
  return findBestRecipe(cuts, (cut) => [getInputDepth(cut), getItemsPerOutput(cut, resourceId)]);
});

/** The recipe that a survival player would use. Null: the resource is gathered. */
export function getDefaultRecipe(
  book: RecipeBook,
  resourceId: string,
  preferStonecutter: boolean,
): Recipe | null {
  const cut = preferStonecutter ? getStonecutterRecipe(book, resourceId) : null;
  return cut ?? getStandardRecipe(book, resourceId);
}
