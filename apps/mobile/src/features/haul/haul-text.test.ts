import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { readHaul } from '@village-planner/catalog/material-lists';
import { createItemSearch } from '@village-planner/catalog/search';
import { expect, test } from 'vitest';
import {
  appendEntry,
  formatHaulLabel,
  removeEntries,
  replaceEntries,
  replaceName,
} from './haul-text.ts';

const catalog = loadItemCatalog();
const CONTEXT = {
  catalog,
  itemSearch: createItemSearch(catalog.items),
  scope: {},
  preferredItemIds: new Set(['custom:Flux Capacitor', 'custom:Stone', 'custom:Nuts, bolts']),
};

function readEntries(text) {
  return readHaul(text, 'en', CONTEXT);
}

test.each([
  ['64 sand, 5 gr', '64 sand, 5 Gravel, '],
  ['64 sand, 2 sb', '64 sand, 2 sb Gravel, '],
  ['64 sand, gr', '64 sand, Gravel '],
  ['gr x5, 64 sand', 'Gravel x5, 64 sand'],
])('completes the name in %j', (text, expected) => {
  const entry = readEntries(text).find(({ itemId }) => itemId === null);
  expect(replaceName(text, entry, 'Gravel')).toBe(expected);
});

test.each([
  ['', 'Gravel '],
  ['64 sand', '64 sand, Gravel '],
  ['64 sand, ', '64 sand, Gravel '],
])('appends an entry to %j', (text, expected) => {
  expect(appendEntry(text, 'Gravel')).toBe(expected);
});

test('removes an entry with its separator', () => {
  const text = '64 sand, 5 dirt, 3 tuff';
  expect(removeEntries(text, [readEntries(text)[1]])).toBe('64 sand, 3 tuff');
});

test('replaces several entries of an item with one', () => {
  const text = '64 sand, 5 sand, 3 tuff';
  expect(replaceEntries(text, readEntries(text).slice(0, 2), '70 Sand')).toBe('70 Sand, 3 tuff');
});

test.each([
  'minecraft:flint_and_steel',
  'minecraft:shulker_box',
  'minecraft:chest',
  'minecraft:music_disc_cat',
  'ae2:cell_component_1k',
  'custom:Flux Capacitor',
  'custom:Stone',
  'custom:Nuts, bolts',
])('reads a picked %s back between other entries', (itemId) => {
  const text = `64 sand, 12 ${formatHaulLabel(itemId, 'en', CONTEXT)}, 3 tuff`;
  expect(readEntries(text)).toMatchObject([{ amount: 64 }, { itemId, amount: 12 }, { amount: 3 }]);
});
