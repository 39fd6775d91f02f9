import { PACKS } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { loadRecipeBook } from '@village-planner/catalog/recipes';
import type { Verb } from '../verb.ts';

export const verb: Verb = {
  usage: 'packs',
  run({ scope }) {
    const packVersions = PACKS.filter((pack) => scope.enabledPacks?.includes(pack.id) ?? true)
      .flatMap(({ id, versions }) => versions.map((version) => ({ id, ...version })))
      .filter(({ gameVersion, releases }) => releases.includes(scope.gameVersion ?? gameVersion));

    return Promise.all(
      packVersions.map(async ({ id, gameVersion, modVersion }) => {
        const book = await loadRecipeBook({ ...scope, gameVersion });
        const countOwn = (recipes: readonly { packId: string }[]) =>
          recipes.filter((recipe) => recipe.packId === id).length;
        const supported = countOwn(book.listRecipes());
        return {
          id,
          gameVersion,
          modVersion,
          items: loadItemCatalog().listItems({ gameVersion, enabledPacks: [id] }).length,
          recipes: supported + countOwn(book.listDynamicRecipes()),
          supported,
        };
      }),
    );
  },
};
