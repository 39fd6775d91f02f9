import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { PACK_DEFINITIONS } from '../pack-registry.ts';
import { openArchive, type Archive } from './archive.ts';

/** One pack at one game version. */
export interface PackArchive extends Archive {
  readonly packId: string;
  readonly namespaces: readonly string[];
  readonly gameVersion: string;
  readonly modVersion: string;
}

/** A mod loader's common tags (`forge:`, `c:`) at one game version. */
interface LoaderTagArchive extends Archive {
  readonly loader: string;
  readonly gameVersion: string;
}

export interface CatalogSources {
  /** Oldest first. */
  readonly gameVersions: readonly string[];
  /** By game version, then in the order of `PACK_DEFINITIONS`. */
  readonly packArchives: readonly PackArchive[];
  /** By game version, then by loader name. */
  readonly loaderTagArchives: readonly LoaderTagArchive[];
}

interface SourceFile {
  readonly path: string;
  readonly label: string;
  /** A pack namespace or a loader name. */
  readonly name: string;
  readonly isLoaderTags: boolean;
  readonly version: string;
}

const GAME_VERSION_PATTERN = /^\d+(\.\d+)+$/;
const ARCHIVE_EXTENSION_PATTERN = /\.(zip|jar)$/i;
const ARCHIVE_NAME_PATTERN = /^([a-z0-9_]+)(-tags)?-(.+)\.(?:zip|jar)$/i;

function listSourceFiles(directory: string, gameVersion: string): SourceFile[] {
  return readdirSync(join(directory, gameVersion))
    .filter((fileName) => ARCHIVE_EXTENSION_PATTERN.test(fileName))
    .sort()
    .map((fileName) => {
      const label = `${gameVersion}/${fileName}`;
      const [, rawName = '', tagsSuffix, version = ''] = ARCHIVE_NAME_PATTERN.exec(fileName) ?? [];
      const name = rawName.toLowerCase();
      const isLoaderTags = tagsSuffix !== undefined;
      if (!isLoaderTags && !PACK_DEFINITIONS.some((pack) => pack.namespaces.includes(name))) {
        throw new Error(
          `${label} matches no pack in tools/catalog/packs. ` +
            'Expected NAMESPACE-VERSION or LOADER-tags-VERSION, ending in .zip or .jar.',
        );
      }
      return { path: join(directory, label), label, name, isLoaderTags, version };
    });
}

function openPackArchives(files: readonly SourceFile[], gameVersion: string): PackArchive[] {
  return PACK_DEFINITIONS.flatMap(({ id: packId, namespaces }) => {
    const packFiles = files.filter((file) => !file.isLoaderTags && namespaces.includes(file.name));
    if (packFiles.length === 0) return [];
    const [mainFile, duplicate] = packFiles.filter((file) => file.name === packId);
    if (!mainFile || duplicate) {
      throw new Error(`${gameVersion}/ must hold exactly one archive named ${packId}-VERSION.`);
    }
    const filePaths = packFiles.map((file) => file.path);
    const archive = openArchive(mainFile.label, filePaths);
    return { ...archive, packId, namespaces, gameVersion, modVersion: mainFile.version };
  });
}

/** Reads `directory/GAME_VERSION/NAME-VERSION.{zip,jar}`. */
export function readSources(directory: string): CatalogSources {
  const gameVersions = readdirSync(directory)
    .filter((name) => GAME_VERSION_PATTERN.test(name))
    .sort((left, right) => left.localeCompare(right, 'en', { numeric: true }));
  if (gameVersions.length === 0) {
    throw new Error(`${directory} has no game version directory, such as 1.20.1/.`);
  }

  const packArchives: PackArchive[] = [];
  const loaderTagArchives: LoaderTagArchive[] = [];
  for (const gameVersion of gameVersions) {
    const files = listSourceFiles(directory, gameVersion);
    packArchives.push(...openPackArchives(files, gameVersion));
    for (const { label, path, name } of files.filter((file) => file.isLoaderTags)) {
      loaderTagArchives.push({ ...openArchive(label, [path]), loader: name, gameVersion });
    }
  }
  return { gameVersions, packArchives, loaderTagArchives };
}
