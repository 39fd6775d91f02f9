import { expect, test } from 'vitest';
import { createLineArranger, NO_FILTERS } from './arrange-lines.ts';

const LINES = [
  { id: 'stone', order: 0, have: 10, target: 10, claimedBy: null },
  { id: 'tuberia', order: 1, have: 0, target: 5, claimedBy: 'self' },
  { id: 'oak log', order: 2, have: 0, target: 50, claimedBy: 'friend' },
];

const createLines = (changes = {}) =>
  new Map(LINES.map((line) => [line.id, { ...line, ...changes[line.id] }]));
const createArranger = (filters = {}) =>
  createLineArranger({
    filters: { ...NO_FILTERS, ...filters },
    selfMemberId: 'self',
    getSearchText: (line) => line.id,
  });

test.each([
  [{}, ['stone', 'tuberia', 'oak log']],
  [{ sortOrder: 'name' }, ['oak log', 'stone', 'tuberia']],
  [{ sortOrder: 'remaining' }, ['oak log', 'tuberia', 'stone']],
  [{ isCompleteHidden: true }, ['tuberia', 'oak log']],
  [{ isMineOnly: true }, ['tuberia']],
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
  expect(arrangeLines(createLines({ stone: { removed: true } }))).toHaveLength(2);
});
