import { IMPORTERS as DEFAULTS_IMPORTERS } from '../../data/planner/importers.ts';
import { IMPORTERS } from '../../data/recipes/importers.ts';
import { BASE_PACK_ID, getCatalogVersion } from '../items/index.ts';
import { defaultsFileSchema } from './defaults-file.ts';
import { memoize } from './memoize.ts';
import { packFileSchema } from './pack-file.ts';
import { createRecipeBook } from './recipe-book.ts';
import type { RecipeBook, RecipeScope } from './types.ts';

const bookByScopeKey = new Map<string, RecipeBook>();
const validatePackFile = memoize((content: unknown) => packFileSchema.assert(content));

function listImporters({ gameVersion, enabledPacks }: RecipeScope) {
  return IMPORTERS.filter(
    (importer) =>
      importer.gameVersions.includes(getCatalogVersion(gameVersion)) &&
      (importer.packId === BASE_PACK_ID || !enabledPacks || enabledPacks.includes(importer.packId)),
  );
}

function importFiles<File>(
  importers: readonly { importFile: () => Promise<{ default: unknown }> }[],
  validateFile: (content: unknown) => File,
): Promise<File[]> {
  return Promise.all(
    importers.map(async ({ importFile }) => validateFile((await importFile()).default)),
  );
}

/** Equal for scopes that see the same recipes. */
export function getRecipeScopeKey(scope: RecipeScope): string {
  return [
    scope.gameVersion,
    ...new Set(listImporters(scope).map((importer) => importer.packId)),
  ].join();
}

/** The book of `scope` if `loadRecipeBook` has already resolved for it. */
export function findLoadedRecipeBook(scope: RecipeScope): RecipeBook | undefined {
  return bookByScopeKey.get(getRecipeScopeKey(scope));
}

/**
 * Imports only the packs of `scope`. A game version or pack that this build lacks adds no recipes,
 * so a world that was made by a newer app still opens.
 */
export async function loadRecipeBook(scope: RecipeScope): Promise<RecipeBook> {
  const importers = listImporters(scope);
  const defaultsImporters = DEFAULTS_IMPORTERS.filter(({ packId }) =>
    importers.some((importer) => importer.packId === packId),
  );
  const [files, defaultsFiles] = await Promise.all([
    importFiles(importers, validatePackFile),
    importFiles(defaultsImporters, (content) => defaultsFileSchema.assert(content)),
  ]);
  const book =
    findLoadedRecipeBook(scope) ?? createRecipeBook(scope.gameVersion, files, defaultsFiles);
  bookByScopeKey.set(getRecipeScopeKey(scope), book);
  return book;
}
