import type { Ingredient, RecipeBook } from '../../recipes/index.ts';
import { memoize } from '../../recipes/memoize.ts';
import { getDefaultRecipe, getSourceChain } from '../defaults/default-recipe.ts';
import { memoizeByBook } from '../memoize-by-book.ts';

/** Equal for items that are made the same way from different materials, as all planks are. */
function getRecipeSignature(book: RecipeBook, itemId: string): string {
  const recipe = getDefaultRecipe(book, itemId, false);
  const amounts = recipe?.inputs.map((input) => input.amount).sort() ?? [];
  return [recipe?.process.id, getSourceChain(book, itemId).length, ...amounts].join();
}

/**
 * Pairs each member with what it is made from, nearest sources first. Only members that are made
 * like the default member count, so that spruce logs select spruce planks but not charcoal.
 */
function listMemberSources(book: RecipeBook, ingredient: Ingredient, defaultId: string) {
  const defaultChain = getSourceChain(book, defaultId);
  if (defaultChain.length === 0) return [];
  const signature = getRecipeSignature(book, defaultId);
  const memberIds = [defaultId, ...ingredient.members].filter(
    (memberId) => getRecipeSignature(book, memberId) === signature,
  );
  return defaultChain.flatMap((_, depth) =>
    memberIds.map((memberId) => ({ memberId, sourceId: getSourceChain(book, memberId)[depth] })),
  );
}

const getMemberSourceLookup = memoizeByBook((book, ingredient: Ingredient) =>
  memoize((defaultId: string) => listMemberSources(book, ingredient, defaultId)),
);

/**
 * The first member that satisfies `isMatch`, or else the first that is made from a match. A member
 * that is made from the default one, as stained glass is from glass, only costs more and is skipped.
 */
export function findMatchingMember(
  book: RecipeBook,
  ingredient: Ingredient,
  defaultId: string,
  isMatch: (resourceId: string) => boolean,
): string | undefined {
  if (isMatch(defaultId)) return defaultId;
  return (
    ingredient.members.find((id) => isMatch(id) && !getSourceChain(book, id).includes(defaultId)) ??
    getMemberSourceLookup(
      book,
      ingredient,
    )(defaultId).find(({ sourceId }) => sourceId && isMatch(sourceId))?.memberId
  );
}
