import { posix } from 'node:path';
import ts from 'typescript';

/** One import that makes `fromFolder` depend on `toFolder`. */
export interface FolderDependency {
  fromFolder: string;
  toFolder: string;
  importerPath: string;
  importedPath: string;
}

/** Includes type imports, re-exports and `import()`. */
function listImportedPaths(filePath: string, source: string): string[] {
  return ts
    .preProcessFile(source)
    .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
    .map(({ fileName }) => posix.join(posix.dirname(filePath), fileName));
}

/**
 * Attributes an import to the two folders at which the paths diverge, so that nesting hides no
 * cycle. A folder's own files count as a sibling of its subfolders.
 */
function createDependency(importerPath: string, importedPath: string): FolderDependency {
  const fromSegments = posix.dirname(importerPath).split('/');
  const toSegments = posix.dirname(importedPath).split('/');
  const divergenceIndex = fromSegments.findIndex((name, index) => name !== toSegments[index]);
  const segmentCount = (divergenceIndex === -1 ? fromSegments.length : divergenceIndex) + 1;
  return {
    fromFolder: fromSegments.slice(0, segmentCount).join('/'),
    toFolder: toSegments.slice(0, segmentCount).join('/'),
    importerPath,
    importedPath,
  };
}

/** Returns at least one cycle of each group of mutually dependent folders. */
export function findFolderCycles(sourceByPath: Record<string, string>): FolderDependency[][] {
  const dependencies = Object.entries(sourceByPath)
    .flatMap(([filePath, source]) =>
      listImportedPaths(filePath, source).map((path) => createDependency(filePath, path)),
    )
    .filter(({ fromFolder, toFolder }) => fromFolder !== toFolder);
  const dependenciesByFolder = Map.groupBy(dependencies, ({ fromFolder }) => fromFolder);
  const visitedFolders = new Set<string>();
  const cycles: FolderDependency[][] = [];

  function visitFolder(folder: string, chain: FolderDependency[]): void {
    const cycleStartIndex = chain.findIndex(({ fromFolder }) => fromFolder === folder);
    if (cycleStartIndex !== -1) cycles.push(chain.slice(cycleStartIndex));
    if (visitedFolders.has(folder)) return;
    visitedFolders.add(folder);
    const dependencyByTarget = new Map(
      dependenciesByFolder.get(folder)?.map((dependency) => [dependency.toFolder, dependency]),
    );
    for (const [toFolder, dependency] of dependencyByTarget) {
      visitFolder(toFolder, [...chain, dependency]);
    }
  }

  for (const folder of dependenciesByFolder.keys()) visitFolder(folder, []);
  return cycles;
}
