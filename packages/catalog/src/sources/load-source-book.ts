import { IMPORTERS } from '../../data/item-sources/importers.ts';
import { BASE_PACK_ID, getCatalogVersion } from '../items/index.ts';
import { getRecipeScopeKey, type RecipeScope } from '../recipes/index.ts';
import { createSourceBook } from './source-book.ts';
import { sourceFileSchema, type SourceBook } from './types.ts';

const bookByScopeKey = new Map<string, SourceBook>();

/** The book of `scope` if `loadSourceBook` has already resolved for it. */
export function findLoadedSourceBook(scope: RecipeScope): SourceBook | undefined {
  return bookByScopeKey.get(getRecipeScopeKey(scope));
}

/** Imports only the packs of `scope`. A game version or pack that this build lacks adds nothing. */
export async function loadSourceBook(scope: RecipeScope): Promise<SourceBook> {
  const gameVersion = getCatalogVersion(scope.gameVersion);
  const importers = IMPORTERS.filter(
    ({ packId, gameVersions }) =>
      gameVersions.includes(gameVersion) &&
      (packId === BASE_PACK_ID || (scope.enabledPacks?.includes(packId) ?? true)),
  );
  const files = await Promise.all(
    importers.map(async ({ importFile }) => sourceFileSchema.assert((await importFile()).default)),
  );
  const book = findLoadedSourceBook(scope) ?? createSourceBook(gameVersion, files);
  bookByScopeKey.set(getRecipeScopeKey(scope), book);
  return book;
}
