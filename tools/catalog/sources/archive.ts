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

function readEntries(filePath: string): [string, Uint8Array][] {
  try {
    return Object.entries(unzipSync(readFileSync(filePath)));
  } catch (cause) {
    throw new Error(`Cannot read ${filePath} as a zip archive.`, { cause });
  }
}

/** Reads several zips as one archive, since a mod may be released as several jars. */
export function openArchive(label: string, filePaths: readonly string[]): Archive {
  const files = new Map(filePaths.flatMap(readEntries).filter(([path]) => !path.endsWith('/')));
  const paths = [...files.keys()].sort();

  function readBytes(path: string): Uint8Array {
    const bytes = files.get(path);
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
    hasFile: (path) => files.has(path),
    readBytes,
    readJson,
  };
}
