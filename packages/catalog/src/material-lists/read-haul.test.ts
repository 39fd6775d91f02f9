import { expect, test } from 'vitest';
import { readHaul } from './index.ts';
import { catalog, itemSearch } from './test-support/import-text.ts';

const TEXT = '3 stacks + 12 cobble, 2 sb sand,\n40 spruce logs, gr';

function readEntries(text) {
  const preferredItemIds = new Set(['minecraft:gravel', 'custom:Flux Capacitor']);
  return readHaul(text, 'en', { catalog, itemSearch, scope: {}, preferredItemIds });
}

test('reads the item and the amount of each entry', () => {
  expect(readEntries(TEXT).map(({ itemId, amount }) => [itemId, amount])).toEqual([
    ['minecraft:cobblestone', 204],
    ['minecraft:sand', 3456],
    ['minecraft:spruce_log', 40],
    [null, 'empty'],
  ]);
});

test('locates each entry in the text', () => {
  expect(readEntries(TEXT).map(({ start, end }) => TEXT.slice(start, end))).toEqual([
    '3 stacks + 12 cobble',
    '2 sb sand',
    '40 spruce logs',
    'gr',
  ]);
});

test('locates each name in the text', () => {
  expect(readEntries(TEXT).map(({ nameStart, nameEnd }) => TEXT.slice(nameStart, nameEnd))).toEqual(
    ['cobble', 'sand', 'spruce logs', 'gr'],
  );
});

test.each([
  ['5 gr', 'minecraft:gravel'],
  ['5 flux', 'custom:Flux Capacitor'],
  ['2 sb', 'minecraft:gravel'],
])('suggests a preferred item first for %j', (text, expected) => {
  expect(readEntries(text)[0].suggestedIds[0]).toBe(expected);
});

test.each(['64 stone, 2 sb', '64 stone, 12', '64 stone, to', '64 stone, or'])(
  'keeps the unfinished entry of %j apart',
  (text) => {
    expect(readEntries(text)).toMatchObject([{ amount: 64, note: '' }, { itemId: null }]);
  },
);

test('refuses a negative amount', () => {
  expect(readEntries('-5 stone')[0].amount).toBe('negative');
});

test('splits entries without separators around an unknown name', () => {
  const entries = readEntries('64 cobble 32 drt 5 gr');
  expect(entries.map(({ name }) => name)).toEqual(['cobble', 'drt', 'gr']);
});

test('suggests no item that would replace a number in the name', () => {
  expect(readEntries('sand 64,320 dirt')[0].suggestedIds).toEqual([]);
});

test.each([
  ['40 s', { name: 's', amount: 40 }],
  ['3 stacks + 12 st', { name: 'st', amount: 204 }],
  ['40 st ', { name: '', amount: 2560 }],
  ['40st', { name: '', amount: 2560 }],
])('tells the start of a name from a unit in %j', (text, expected) => {
  expect(readEntries(text)).toMatchObject([expected]);
});
