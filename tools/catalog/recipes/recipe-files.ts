import type { PackArchive } from '../sources/index.ts';
import { JsonNode } from './parsing/json-node.ts';

const RECIPE_PATH = /^data\/([^/]+)\/(recipes?)\/(.+)\.json$/;

export interface RecipeFile {
  readonly id: string;
  readonly path: string;
  readonly file: JsonNode;
}

export function isBeforeVersion(gameVersion: string, otherVersion: string): boolean {
  return gameVersion.localeCompare(otherVersion, 'en', { numeric: true }) < 0;
}

/** 1.21 renamed the directory, and does not load files that a mod left under the former name. */
export function listRecipePaths(archive: PackArchive): string[] {
  const directory = isBeforeVersion(archive.gameVersion, '1.21') ? 'recipes' : 'recipe';
  return archive.listPaths('data/').filter((path) => RECIPE_PATH.exec(path)?.[2] === directory);
}

export function readRecipeFiles(archive: PackArchive, prefix = ''): RecipeFile[] {
  return listRecipePaths(archive)
    .filter((path) => path.startsWith(prefix))
    .map((path) => ({
      id: path.replace(RECIPE_PATH, '$1:$3'),
      path,
      file: new JsonNode(archive.readJson(path)),
    }));
}
