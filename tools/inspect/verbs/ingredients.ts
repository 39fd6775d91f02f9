import { calculateIngredients, loadRecipeBook } from '@village-planner/catalog/recipes';
import { LIMITS } from '@village-planner/domain';
import { chooseGameVersion, requireItem, type Verb } from '../verb.ts';

const USAGE = 'ingredients ITEM COUNT';

export const verb: Verb = {
  usage: USAGE,
  async run({ positionals, scope }) {
    const [itemArgument, countArgument] = positionals;
    if (itemArgument === undefined || countArgument === undefined || positionals.length > 2) {
      throw new Error(`Usage: inspect ${USAGE}`);
    }
    const count = /^\d+$/.test(countArgument) ? Number(countArgument) : 0;
    if (count < 1 || count > LIMITS.amount) {
      throw new Error(
        `COUNT must be an integer from 1 to ${LIMITS.amount}; received "${countArgument}".`,
      );
    }

    const itemId = requireItem(itemArgument).id;
    const book = await loadRecipeBook({
      ...scope,
      gameVersion: chooseGameVersion(scope, [itemId]),
    });
    return book.getRecipesByOutput(itemId).map((recipe) => ({
      process: recipe.process.id,
      items: Object.fromEntries(calculateIngredients(recipe, itemId, count).countByItemId),
    }));
  },
};
