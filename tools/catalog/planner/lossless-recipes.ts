import type { Recipe, RecipeBook } from '@village-planner/catalog/recipes';
import { isFromOwnPack } from './candidate-recipes.ts';

const CRAFTING_PROCESS_ID = 'minecraft:crafting';

/** The two sides of a crafting recipe with one ingredient and one product. */
function getSides({
  process,
  inputs: [input, ...otherInputs],
  outputs: [output, otherOutput],
}: Recipe) {
  if (process.id !== CRAFTING_PROCESS_ID || !input || !output || otherOutput) return undefined;
  // A mod's storage block often takes eight members of a tag around its own item.
  const memberIds = input.ingredient.members.filter((id) =>
    otherInputs.every(({ ingredient }) => ingredient.members.includes(id)),
  );
  const amount = otherInputs.reduce((sum, other) => sum + other.amount, input.amount);
  return { memberIds, amount, output };
}

/** The recipes for `itemId` that another recipe turns back exactly, as between ingots and blocks. */
export function listLosslessRecipes(book: RecipeBook, itemId: string): Recipe[] {
  return book.getRecipesByOutput(itemId).filter((recipe) => {
    const sides = getSides(recipe);
    return sides?.memberIds.some((memberId) =>
      book.getRecipesByOutput(memberId).some((reverse) => {
        const reverseSides = getSides(reverse);
        return (
          sides.amount !== sides.output.amount &&
          (isFromOwnPack(recipe, itemId) || isFromOwnPack(reverse, memberId)) &&
          reverseSides?.memberIds.includes(itemId) &&
          sides.amount * reverseSides.amount === sides.output.amount * reverseSides.output.amount
        );
      }),
    );
  });
}
