import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { expect, test } from 'vitest';
import { createLineArranger, NO_FILTERS } from './arrange-lines.ts';

const LINES = [
  { id: 'stone', itemId: 'minecraft:stone', note: '', order: 0, have: 10, target: 10 },
  { id: 'tuberia', itemId: 'custom:Tubería', note: '', order: 1, have: 0, target: 5 },
  { id: 'oak log', itemId: 'minecraft:oak_log', note: '', order: 2, have: 0, target: 50 },
];

const JOBS = [
  { subjectId: 'tuberia', memberId: 'self' },
  { subjectId: 'oak log', memberId: 'friend' },
];

const createLines = (changes = {}) => LINES.map((line) => ({ ...line, ...changes[line.id] }));

function createArranger(filters = {}) {
  const arrangeLines = createLineArranger({
    filters: { ...NO_FILTERS, ...filters },
    selfMemberId: 'self',
    catalog: loadItemCatalog(),
    language: 'en',
  });
  return (lines) => arrangeLines(lines, JOBS);
}

test.each([
  [{}, ['stone', 'tuberia', 'oak log']],
  [{ sortOrder: 'name' }, ['oak log', 'stone', 'tuberia']],
  [{ sortOrder: 'remaining' }, ['oak log', 'tuberia', 'stone']],
  [{ isCompleteHidden: true }, ['tuberia', 'oak log']],
  [{ isMineOnly: true }, ['tuberia']],
  [{ text: 'oak logs' }, ['oak log']],
  [{ text: 'TUBERÍA' }, ['tuberia']],
  [{ text: 'log oak' }, ['oak log']],
])('the filters %j give %j', (filters, expectedIds) => {
  expect(createArranger(filters)(createLines()).map(({ id }) => id)).toEqual(expectedIds);
});

test('completing a line neither moves, hides nor collapses its row', () => {
  const arrangeLines = createArranger({ sortOrder: 'remaining', isCompleteHidden: true });
  const rowsBefore = arrangeLines(createLines());
  expect(arrangeLines(createLines({ 'oak log': { have: 50 } }))).toBe(rowsBefore);
});

test('a collapsed row expands when its line is no longer complete', () => {
  const arrangeLines = createArranger();
  expect(arrangeLines(createLines())[0].isCollapsed).toBe(true);
  expect(arrangeLines(createLines({ stone: { have: 9 } }))[0].isCollapsed).toBe(false);
});

test('a removed line loses its row', () => {
  const arrangeLines = createArranger();
  arrangeLines(createLines());
  expect(arrangeLines(createLines().slice(1))).toHaveLength(2);
});
