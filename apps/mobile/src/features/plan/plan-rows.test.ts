import { createPlan, createSourceChoice, GATHER_SOURCE } from '@village-planner/catalog/planner';
import { loadRecipeBook } from '@village-planner/catalog/recipes';
import { expect, test } from 'vitest';
import { createCraftItems } from './craft-items.ts';
import { createRowArranger } from './plan-rows.ts';

const book = await loadRecipeBook({ gameVersion: '26.2' });
const GOALS = [
  { itemId: 'minecraft:glass', target: 16, have: 0 },
  { itemId: 'minecraft:stone_bricks', target: 64, have: 0 },
];
const GATHER_STONE = [createSourceChoice('minecraft:stone', GATHER_SOURCE)];

function planWithSpare(amounts = {}, choices = []) {
  const spare = new Map(Object.entries(amounts).map(([id, amount]) => [`minecraft:${id}`, amount]));
  return createPlan(book, { lines: GOALS, spare, choices });
}

function listIds(rows, type) {
  return rows
    .filter((row) => row.type === type)
    .map((row) => row.resourceId.replace('minecraft:', ''));
}

test('materials start with the largest missing amount', () => {
  const rows = createRowArranger('gather')(planWithSpare({ cobblestone: 60 }));
  expect(listIds(rows, 'material')).toEqual(['sand', 'cobblestone']);
});

test('logging a material returns the same rows', () => {
  const arrangeRows = createRowArranger('gather');
  const expectedRows = arrangeRows(planWithSpare());
  expect(arrangeRows(planWithSpare({ cobblestone: 100 }))).toBe(expectedRows);
});

test('a material stays when a spare intermediate makes it unnecessary', () => {
  const arrangeRows = createRowArranger('gather');
  arrangeRows(planWithSpare());
  expect(listIds(arrangeRows(planWithSpare({ stone: 64 })), 'material')).toEqual([
    'cobblestone',
    'sand',
  ]);
});

test('a row of any log keeps its kind when another wood covers it', () => {
  const planChest = (spare) =>
    createPlan(book, { lines: [{ itemId: 'minecraft:chest', target: 1, have: 0 }], spare });
  const arrangeRows = createRowArranger('gather');
  arrangeRows(planChest(new Map()));
  const [row] = arrangeRows(planChest(new Map([['minecraft:birch_log', 2]])));
  expect(row.anyKind).toBe('log');
});

test('a material that a choice takes away loses its row', () => {
  const arrangeRows = createRowArranger('gather');
  arrangeRows(planWithSpare({ cobblestone: 5 }));
  const rows = arrangeRows(planWithSpare({ cobblestone: 5 }, GATHER_STONE));
  expect(listIds(rows, 'material')).toEqual(['sand', 'stone']);
});

test('a finished step keeps its position', () => {
  const arrangeRows = createRowArranger('craft');
  const expectedRows = arrangeRows(planWithSpare());
  expect(arrangeRows(planWithSpare({ stone: 64 }))).toBe(expectedRows);
});

test('a step that a choice adds goes before the step that needs it', () => {
  const arrangeRows = createRowArranger('craft');
  arrangeRows(planWithSpare({}, GATHER_STONE));
  expect(listIds(arrangeRows(planWithSpare()), 'step')).toEqual(['glass', 'stone', 'stone_bricks']);
});

test('each run of steps at one station gets one heading', () => {
  const items = createCraftItems(createRowArranger('craft')(planWithSpare()));
  expect(items.map((item) => item.type)).toEqual([
    'processHeading',
    'step',
    'step',
    'processHeading',
    'step',
  ]);
});

test('smelting is not ready without fuel', () => {
  expect(createRowArranger('ready')(planWithSpare({ sand: 16 }))).toEqual([]);
});

test('only the step whose inputs and fuel are spare is ready', () => {
  const rows = createRowArranger('ready')(planWithSpare({ sand: 16, charcoal: 2 }));
  expect(listIds(rows, 'step')).toEqual(['glass']);
});

test('a spare item that a line lacks is a Take row', () => {
  expect(listIds(createRowArranger('craft')(planWithSpare({ glass: 4 })), 'take')).toEqual([
    'glass',
  ]);
});
