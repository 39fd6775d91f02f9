import { globSync, readFileSync } from 'node:fs';
import { sep } from 'node:path';
import { findFolderCycles } from './folder-cycles.ts';

const filePaths = globSync('apps/mobile/src/**/*.{ts,tsx}', {
  exclude: ['**/*.test.*', '**/test-support/**'],
});
const sourceByPath = Object.fromEntries(
  filePaths.map((filePath) => [filePath.replaceAll(sep, '/'), readFileSync(filePath, 'utf8')]),
);

for (const cycle of findFolderCycles(sourceByPath)) {
  console.error(`Folder cycle: ${cycle.map(({ fromFolder }) => fromFolder).join(', ')}`);
  for (const { importerPath, importedPath } of cycle) {
    console.error(`  ${importerPath} imports ${importedPath}`);
  }
  process.exitCode = 1;
}
