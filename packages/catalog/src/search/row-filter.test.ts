import { expect, test } from 'vitest';
import { loadItemCatalog } from '../items-node/index.ts';
import { createRowFilter } from './index.ts';

const { findItem } = loadItemCatalog();

test.each([
  ['a plural', 'torches', 'minecraft:torch'],
  ['a plural', 'oak logs', 'minecraft:oak_log'],
  ['a Spanish plural', 'antorchas', 'minecraft:torch'],
  ['words in another order', 'iron blocks', 'minecraft:iron_block'],
  ['a British spelling', 'grey wool', 'minecraft:gray_wool'],
  ['the end of a word', 'stone', 'minecraft:cobblestone'],
  ['an alias', 'hardened clay', 'minecraft:terracotta'],
  ['a keyword', 'battery', 'ae2:energy_cell'],
  ["a mod's name", 'applied energistics', 'ae2:energy_cell'],
  ["a mod's name and a word", 'create cogs', 'create:cogwheel'],
  ['an id', 'minecraft:iron_block', 'minecraft:iron_block'],
  ['a blank filter', ' ', 'minecraft:torch'],
])('accepts %s: %j', (_description, filterText, itemId) => {
  expect(createRowFilter(filterText)(findItem(itemId))).toBe(true);
});

test.each([
  ['a row that lacks one word', 'oak logs', 'minecraft:oak_planks'],
  ['a word that only starts with the singular', 'bees', 'minecraft:beetroot'],
  ["another pack's item", 'create torch', 'minecraft:torch'],
])('rejects %s: %j', (_description, filterText, itemId) => {
  expect(createRowFilter(filterText)(findItem(itemId))).toBe(false);
});

test('matches words across the name and the note', () => {
  expect(createRowFilter('torches roof')(findItem('minecraft:torch'), 'For the roof')).toBe(true);
});

test('matches a row without a resource by its own text', () => {
  expect(createRowFilter('bridges')(undefined, 'Build the Bridge')).toBe(true);
});
