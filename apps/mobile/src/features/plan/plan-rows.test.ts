import { createPlan, createSourceChoice, GATHER_SOURCE } from '@village-planner/catalog/planner';
import { loadRecipeBook } from '@village-planner/catalog/recipes';
import { expect, test } from 'vitest';
import { createListItems } from './list-items.ts';
import { createRowArranger } from './plan-rows.ts';

const book = await loadRecipeBook({ gameVersion: '26.2' });
const GOALS = [
  { itemId: 'minecraft:glass', target: 16, have: 0 },
  { itemId: 'minecraft:stone_bricks', target: 64, have: 0 },
];
const GATHER_STONE = [createSourceChoice('minecraft:stone', GATHER_SOURCE)];

function planWithStock(stock = {}, choices = []) {
  const stocks = Object.entries(stock).map(([id, have]) => ({ itemId: `minecraft:${id}`, have }));
  return createPlan(book, { goals: GOALS, stocks, choices });
}

function listIds(rows, type) {
  return rows
    .filter((row) => row.type === type)
    .map((row) => row.resourceId.replace('minecraft:', ''));
}

test('materials start with the largest missing amount', () => {
  const rows = createRowArranger('gather')(planWithStock({ cobblestone: 60 }));
  expect(listIds(rows, 'material')).toEqual(['sand', 'cobblestone']);
});

test('logging a material returns the same rows', () => {
  const arrangeRows = createRowArranger('gather');
  const expectedRows = arrangeRows(planWithStock());
  expect(arrangeRows(planWithStock({ cobblestone: 100 }))).toBe(expectedRows);
});

test('a material stays when stock of an intermediate makes it unnecessary', () => {
  const arrangeRows = createRowArranger('gather');
  arrangeRows(planWithStock());
  expect(listIds(arrangeRows(planWithStock({ stone: 64 })), 'material')).toEqual([
    'cobblestone',
    'sand',
  ]);
});

test('a material that a choice takes away leaves only its stock', () => {
  const arrangeRows = createRowArranger('gather');
  arrangeRows(planWithStock({ cobblestone: 5 }));
  const rows = arrangeRows(planWithStock({ cobblestone: 5 }, GATHER_STONE));
  expect(listIds(rows, 'material')).toEqual(['sand', 'stone']);
  expect(listIds(rows, 'stock')).toEqual(['cobblestone']);
});

test('a finished step keeps its position', () => {
  const arrangeRows = createRowArranger('craft');
  const expectedRows = arrangeRows(planWithStock());
  expect(arrangeRows(planWithStock({ stone: 64 }))).toBe(expectedRows);
});

test('a step that a choice adds goes before the step that needs it', () => {
  const arrangeRows = createRowArranger('craft');
  arrangeRows(planWithStock({}, GATHER_STONE));
  expect(listIds(arrangeRows(planWithStock()), 'step')).toEqual(['glass', 'stone', 'stone_bricks']);
});

test('each run of steps at one station gets one heading', () => {
  const items = createListItems(createRowArranger('craft')(planWithStock()), 2);
  expect(items.map((item) => item.type)).toEqual([
    'processHeading',
    'step',
    'step',
    'processHeading',
    'step',
  ]);
});

test('a new stock gets a row although the steps are unchanged', () => {
  const arrangeRows = createRowArranger('gather');
  const plan = planWithStock();
  arrangeRows(plan);
  const stocks = [{ itemId: 'minecraft:diamond', have: 1 }];
  const nextPlan = createPlan(book, { goals: GOALS, stocks }, plan);
  expect(nextPlan.steps).toBe(plan.steps);
  expect(listIds(arrangeRows(nextPlan), 'stock')).toEqual(['diamond']);
});
