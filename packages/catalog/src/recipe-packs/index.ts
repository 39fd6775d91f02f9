import recipePacks from '../../data/recipe-packs/recipe-packs.json' with { type: 'json' };
import { PACKS } from '../items/index.ts';
import type { RecipeBook } from '../recipes/index.ts';

export interface PackVersion {
  readonly packId: string;
  readonly gameVersion: string;
}

/** The packs that make the item elsewhere but not in `book`, each with its newest such version. */
export function listOtherRecipePacks(book: RecipeBook, itemId: string): PackVersion[] {
  const recipes = book.getRecipesByOutput(itemId);
  return PACKS.filter(({ id }) => !recipes.some(({ packId }) => packId === id))
    .flatMap(({ id }) =>
      recipePacks.filter(({ packId, itemIds }) => packId === id && itemIds.includes(itemId)),
    )
    .map(({ packId, gameVersion }) => ({ packId, gameVersion }));
}
