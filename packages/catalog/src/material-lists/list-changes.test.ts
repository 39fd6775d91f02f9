import { expect, test } from 'vitest';
import { compareLines, createImportOps } from './index.ts';

const changes = compareLines(
  [
    { itemId: 'minecraft:stone', target: 10, have: 4 },
    { itemId: 'minecraft:dirt', target: 5, have: 1 },
    { itemId: 'minecraft:sand', target: 7, have: 2 },
  ],
  [
    { itemId: 'minecraft:stone', target: 20, have: 19 },
    { itemId: 'minecraft:dirt', target: 5, have: 5 },
    { itemId: 'minecraft:glass', target: 3, have: 2 },
  ],
);

function summarizeOps(options) {
  return createImportOps('list', changes, options).map(
    ({ kind, args }) => `${kind} ${args.itemId}`,
  );
}

test('classifies each line', () => {
  expect(changes.map(({ kind }) => kind)).toEqual(['changed', 'unchanged', 'added', 'absent']);
});

test("takes the file's progress for new lines only", () => {
  expect(changes.map(({ have }) => have)).toEqual([4, 1, 2, 2]);
});

test('writes only changed and added lines', () => {
  expect(summarizeOps({ removesAbsent: false })).toEqual([
    'line.put minecraft:stone',
    'line.put minecraft:glass',
  ]);
});

test('removes absent lines first, on request', () => {
  expect(summarizeOps({ removesAbsent: true })[0]).toBe('line.remove minecraft:sand');
});
