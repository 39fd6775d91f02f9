import { calculateIngredients, loadRecipeBook } from '@village-planner/catalog/recipes';
import { expect, test } from 'vitest';
import { createIngredientRequests } from './ingredient-requests.ts';

const CIRCUIT_ID = 'ae2:printed_logic_processor';
const book = await loadRecipeBook({ gameVersion: '1.20.1', enabledPacks: ['ae2'] });
const totals = calculateIngredients(book.getRecipesByOutput(CIRCUIT_ID)[0], CIRCUIT_ID, 10);

function getRequestedAmount(itemId, currentTarget) {
  return createIngredientRequests(totals, () => currentTarget).find(
    (request) => request.itemId === itemId,
  ).amount;
}

test('requests a tool that the list lacks', () => {
  expect(getRequestedAmount('ae2:logic_processor_press', 0)).toBe(1);
});

test('does not request a tool again', () => {
  expect(getRequestedAmount('ae2:logic_processor_press', 1)).toBe(0);
});

test('requests a consumed ingredient again', () => {
  expect(getRequestedAmount('minecraft:gold_ingot', 10)).toBe(10);
});
