import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';

export interface Archive {
  /** For error messages, such as `1.20.1/create-6.0.1.zip`. */
  readonly label: string;
  /** The sorted paths of all files that start with `prefix`. */
  listPaths(prefix?: string): string[];
  hasFile(path: string): boolean;
  /** Throws when the file is missing. */
  readBytes(path: string): Uint8Array;
  /** Throws when the file is missing or is not JSON. */
  readJson(path: string): unknown;
}

/** Calls `isSelected` with every path of the zip, and inflates the files that it accepts. */
function readEntries(filePath: string, isSelected: (path: string) => boolean) {
  try {
    return Object.entries(
      unzipSync(readFileSync(filePath), { filter: ({ name }) => isSelected(name) }),
    );
  } catch (cause) {
    throw new Error(`Cannot read ${filePath} as a zip archive.`, { cause });
  }
}

function listEntryPaths(filePath: string): string[] {
  const paths: string[] = [];
  readEntries(filePath, (path) => {
    if (!path.endsWith('/')) paths.push(path);
    return false;
  });
  return paths;
}

/**
 * Reads several zips as one archive, since a mod may be released as several jars. A directory such
 * as `data/create/recipe` is inflated when one of its files is first read.
 */
export function openArchive(label: string, filePaths: readonly string[]): Archive {
  const pathSet = new Set(filePaths.flatMap(listEntryPaths));
  const paths = [...pathSet].sort();
  const bytesByPath = new Map<string, Uint8Array>();

  function inflateDirectory(prefix: string): void {
    for (const filePath of filePaths) {
      for (const [path, bytes] of readEntries(filePath, (name) => name.startsWith(prefix))) {
        bytesByPath.set(path, bytes);
      }
    }
  }

  function readBytes(path: string): Uint8Array {
    if (!bytesByPath.has(path)) inflateDirectory(path.split('/', 3).join('/'));
    const bytes = bytesByPath.get(path);
    if (!bytes) throw new Error(`${label} has no file ${path}.`);
    return bytes;
  }

  function readJson(path: string): unknown {
    const text = new TextDecoder().decode(readBytes(path));
    try {
      return JSON.parse(text);
    } catch (cause) {
      throw new Error(`${path} in ${label} is not valid JSON.`, { cause });
    }
  }

  return {
    label,
    listPaths: (prefix = '') => paths.filter((path) => path.startsWith(prefix)),
    hasFile: (path) => pathSet.has(path),
    readBytes,
    readJson,
  };
}
