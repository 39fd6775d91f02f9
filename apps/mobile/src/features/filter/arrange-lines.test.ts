import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { getLineId } from '@village-planner/domain';
import { expect, test } from 'vitest';
import { createLineArranger } from './arrange-lines.ts';
import { NO_FILTERS } from './line-filters.ts';

const listId = '00000000-0000-4000-8000-000000000001';
const LINES = [
  { name: 'bricks', itemId: 'minecraft:stone_bricks', note: '', have: 10, target: 10 },
  { name: 'tuberia', itemId: 'custom:Tubería', note: 'Top chest', have: 0, target: 5 },
  { name: 'oak log', itemId: 'minecraft:oak_log', note: '', have: 0, target: 50 },
  { name: 'stone', itemId: 'minecraft:stone', note: 'Barrel', have: 1, target: 2 },
].map((line, order) => ({ ...line, id: getLineId(listId, line.itemId), listId, order }));

const createJob = ({ id, itemId }, memberId) => ({
  subjectId: id,
  listId,
  itemId,
  taskId: null,
  memberId,
  amount: null,
});
const JOBS = [createJob(LINES[1], 'Owner'), createJob(LINES[2], 'Friend')];

const createLines = (changes = {}) => LINES.map((line) => ({ ...line, ...changes[line.name] }));
const listNames = (rows) => rows.map((row) => LINES.find(({ id }) => id === row.id).name);
const MOST_LEFT = { key: 'left', direction: 'descending' };

function createArranger({ searchText = '', ...filters } = {}) {
  const arrangeLines = createLineArranger({
    filters: { ...NO_FILTERS, ...filters },
    searchText,
    catalog: loadItemCatalog(),
    language: 'en',
    getMemberName: (memberId) => memberId,
  });
  return (lines) => arrangeLines(lines, JOBS);
}

test.each([
  [{}, ['bricks', 'tuberia', 'oak log', 'stone']],
  [{ sort: { key: 'item', direction: 'ascending' } }, ['oak log', 'stone', 'bricks', 'tuberia']],
  [{ sort: MOST_LEFT }, ['oak log', 'tuberia', 'stone', 'bricks']],
  [{ sort: { key: 'note', direction: 'ascending' } }, ['stone', 'tuberia', 'bricks', 'oak log']],
  [{ isCompleteHidden: true }, ['tuberia', 'oak log', 'stone']],
  [{ jobFilter: 'Owner' }, ['tuberia']],
  [{ searchText: 'oak logs' }, ['oak log']],
  [{ searchText: 'TUBERÍA' }, ['tuberia']],
  [{ searchText: 'log oak' }, ['oak log']],
  [{ searchText: 'friend' }, ['oak log']],
  [{ searchText: 'stone' }, ['stone', 'bricks']],
])('the filters %j give %j', (filters, expectedNames) => {
  expect(listNames(createArranger(filters)(createLines()))).toEqual(expectedNames);
});

test.each([
  ['torches', 'torch'],
  ['iron blocks', 'iron_block'],
  ['grey wool', 'gray_wool'],
])('the text "%s" finds %s', (searchText, path) => {
  const lines = [{ ...LINES[0], itemId: `minecraft:${path}` }];
  expect(createArranger({ searchText })(lines)).toHaveLength(1);
});

test('a line whose order changes moves its row', () => {
  const arrangeLines = createArranger();
  arrangeLines(createLines());
  expect(listNames(arrangeLines(createLines({ bricks: { order: 9 } }))).at(-1)).toBe('bricks');
});

test('completing a line neither moves, hides nor collapses its row', () => {
  const arrangeLines = createArranger({ sort: MOST_LEFT, isCompleteHidden: true });
  const rowsBefore = arrangeLines(createLines());
  expect(arrangeLines(createLines({ 'oak log': { have: 50 } }))).toBe(rowsBefore);
});

test('a collapsed row expands when its line is no longer complete', () => {
  const arrangeLines = createArranger();
  expect(arrangeLines(createLines())[0].isCollapsed).toBe(true);
  expect(arrangeLines(createLines({ bricks: { have: 9 } }))[0].isCollapsed).toBe(false);
});

test('a removed line loses its row', () => {
  const arrangeLines = createArranger();
  arrangeLines(createLines());
  expect(arrangeLines(createLines().slice(1))).toHaveLength(3);
});
