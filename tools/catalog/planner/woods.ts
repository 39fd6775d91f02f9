import type { RecipeBook } from '@village-planner/catalog/recipes';
import type { Ranking } from './rank-recipes.ts';

function listTagMembers(book: RecipeBook, key: string): readonly string[] {
  const inputs = book.listRecipes().flatMap((recipe) => recipe.inputs);
  return inputs.find(({ ingredient }) => ingredient.key === key)?.ingredient.members ?? [];
}

/** The log of each wooden item. A wood is a gathered log with its planks and what is named after it. */
export function indexWoods(book: RecipeBook, ranking: Ranking): Map<string, string> {
  const logIds = listTagMembers(book, '#minecraft:logs');
  const logByItemId = new Map<string, string>();
  for (const planksId of listTagMembers(book, '#minecraft:planks')) {
    const [recipe] = ranking.listRecipes(planksId);
    const input = recipe?.inputs[0];
    if (!recipe || !input) continue;
    const logId = ranking.getInputId(recipe, input);
    if (!logIds.includes(logId) || ranking.listRecipes(logId).length > 0) continue;

    const namePrefix = planksId.replace(/planks$/, '');
    const materialIds = [planksId, ...input.ingredient.members];
    const productIds = materialIds
      .flatMap((itemId) => book.getRecipesByInput(itemId))
      .flatMap(({ outputs }) => outputs[0]?.resourceId ?? [])
      .filter((itemId) => itemId.startsWith(namePrefix) && ranking.listRecipes(itemId).length > 0);
    for (const itemId of [...materialIds, ...productIds]) logByItemId.set(itemId, logId);
  }
  return logByItemId;
}
