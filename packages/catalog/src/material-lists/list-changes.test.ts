import { describe, expect, test } from 'vitest';
import { assessRemainder, compareLines, createImportOps, isSameBuild } from './index.ts';

const createLine = (path, target, have = 0, note?) => ({
  itemId: `minecraft:${path}`,
  target,
  have,
  note,
});

const existingLines = [
  createLine('stone', 10, 4),
  createLine('dirt', 5, 1),
  createLine('tuff', 9, 8),
  createLine('sand', 7, 2),
];
const importedLines = [
  createLine('stone', 20, 19),
  createLine('dirt', 5, 5),
  createLine('tuff', 9, 3),
  createLine('glass', 3, 2),
];

function summarizeOps(options, existing = existingLines, imported = importedLines) {
  return createImportOps('list', compareLines(existing, imported, options), options).map(
    ({ kind, args }) => `${kind} ${args.itemId}`,
  );
}

test('classifies each line', () => {
  expect(compareLines(existingLines, importedLines, {}).map(({ kind }) => kind)).toEqual([
    'changed',
    'ahead',
    'unchanged',
    'added',
    'absent',
  ]);
});

test("by default, takes the file's progress for new lines only", () => {
  expect(compareLines(existingLines, importedLines, {}).map(({ have }) => have)).toEqual([
    4, 1, 8, 2, 2,
  ]);
});

test("on request, raises progress to the file's and lowers none", () => {
  const changes = compareLines(existingLines, importedLines, { takesProgress: true });
  expect(changes.map(({ have }) => have)).toEqual([19, 5, 8, 2, 2]);
});

test('writes only changed and added lines', () => {
  expect(summarizeOps({})).toEqual(['line.put minecraft:stone', 'line.put minecraft:glass']);
});

test('writes taken progress with the target, so that it credits nobody', () => {
  const options = { takesProgress: true };
  const changes = compareLines([createLine('dirt', 5, 1)], [createLine('dirt', 5, 4)], options);
  expect(createImportOps('list', changes, options)).toMatchObject([
    { kind: 'line.put', args: { target: 5, have: 4 } },
  ]);
});

test('removes absent lines first, on request', () => {
  expect(summarizeOps({ removesAbsent: true })[0]).toBe('line.remove minecraft:sand');
});

test('writes a note only where the line has none', () => {
  const existing = [createLine('stone', 1, 0, 'ours'), createLine('dirt', 1, 0, '')];
  const imported = [createLine('stone', 1, 0, 'theirs'), createLine('dirt', 1, 0, 'theirs')];
  expect(summarizeOps({}, existing, imported)).toEqual(['line.update minecraft:dirt']);
});

describe('a list of what is missing', () => {
  const lines = [createLine('stone', 100, 60), createLine('dirt', 5, 5)];

  test.each([
    ['40 stone', 40, 'likely'],
    ['80 stone', 80, 'possible'],
    ['# Barn\n- Stone: 80', 80, 'likely'],
    ['30 stone', 30, 'no'],
    ['120 stone', 120, 'no'],
  ])('is assessed from %j', (text, amount, expected) => {
    expect(assessRemainder(lines, [createLine('stone', amount)], text)).toBe(expected);
  });

  test('changes no target and removes no finished line', () => {
    expect(
      summarizeOps({ isRemainder: true, removesAbsent: true }, lines, [createLine('stone', 40)]),
    ).toEqual([]);
  });
});

test.each([
  ['Barn', [createLine('stone', 11), createLine('dirt', 6)], true],
  ['Barn', [createLine('glass', 10), createLine('sand', 5)], false],
  ['Unnamed', [createLine('stone', 11), createLine('dirt', 6)], false],
  ['Unnamed', [createLine('stone', 10), createLine('dirt', 5)], true],
])('judges whether a second %j is the same build (case %#)', (title, lines, expected) => {
  expect(isSameBuild(title, [createLine('stone', 10), createLine('dirt', 5)], lines)).toBe(
    expected,
  );
});
