import { expect, test } from 'vitest';
import { findFolderCycles } from './folder-cycles.ts';

function listCycleFolders(sourceByPath) {
  return findFolderCycles(sourceByPath).map((cycle) => cycle.map(({ fromFolder }) => fromFolder));
}

test('imports that point one way form no cycle', () => {
  const cycles = listCycleFolders({
    'src/a/one.ts': "import './two.ts'; import '../b/one.ts'; import '../c/one.ts';",
    'src/b/one.ts': "import '../c/one.ts';",
  });
  expect(cycles).toEqual([]);
});

test('a cycle through unrelated nested files is found', () => {
  const cycles = listCycleFolders({
    'src/a/x/y/one.ts': "import '../../../b/x/one.ts';",
    'src/b/z/two.ts': "import '../../a/z/two.ts';",
  });
  expect(cycles).toEqual([['src/a', 'src/b']]);
});

test('a cycle between a folder and its subfolder is found', () => {
  const cycles = listCycleFolders({
    'src/a/one.ts': "import './x/one.ts';",
    'src/a/x/two.ts': "import '../two.ts';",
  });
  expect(cycles).toEqual([['src/a', 'src/a/x']]);
});

test('type imports, re-exports and dynamic imports count', () => {
  const cycles = listCycleFolders({
    'src/a/one.ts': "import type { Two } from '../b/two.ts';",
    'src/b/one.ts': "export { two } from '../c/two.ts';",
    'src/c/one.ts': "await import('../a/two');",
  });
  expect(cycles).toEqual([['src/a', 'src/b', 'src/c']]);
});
