import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';

/** What `buildStage(sources)` in `tools/catalog/<stage>/stage.ts` returns. */
export interface StageOutput {
  /** Content by path relative to `packages/catalog/data/<stage>/`, which the stage owns whole. */
  readonly files: Readonly<Record<string, string | Uint8Array>>;
  readonly reportLines: readonly string[];
}

function listFiles(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)).replaceAll(sep, '/'));
}

/** The paths that are missing from `directory`, differ from `files`, or are no longer produced. */
export function findChangedPaths(directory: string, files: StageOutput['files']): string[] {
  const existingPaths = listFiles(directory);
  return [...new Set([...Object.keys(files), ...existingPaths])].sort().filter((path) => {
    const content = files[path];
    if (content === undefined || !existingPaths.includes(path)) return true;
    return !readFileSync(join(directory, path)).equals(Buffer.from(content));
  });
}

export function writeFiles(directory: string, files: StageOutput['files']): void {
  for (const path of findChangedPaths(directory, files)) {
    const filePath = join(directory, path);
    const content = files[path];
    if (content === undefined) {
      rmSync(filePath);
    } else {
      mkdirSync(dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    }
  }
}

/** A JSON array with one element per line, so that a rebuild gives a readable diff. */
export function formatJsonRows(rows: readonly unknown[]): string {
  return `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`;
}

/** Fails a stage with all of `messages` at once, if there are any. */
export function throwErrors(messages: readonly string[]): void {
  if (messages.length > 0) throw new Error(messages.join('\n'));
}
