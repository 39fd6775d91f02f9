import { describe, expect, test } from 'vitest';
import { createFileName, writeListCsv, writeListText, writeLitematicaJson } from './index.ts';
import { catalog, importText, itemSearch } from './test-support/import-text.ts';

const formatStacks = (amount, stackSize) =>
  amount < stackSize ? null : `${Math.floor(amount / stackSize)} stacks + ${amount % stackSize}`;
const writeText = (list) => writeListText(list, { itemSearch, formatStacks });

function createExport(lines, overrides = {}) {
  return { name: 'Barn', lines, gameVersion: '1.20.1', language: 'en', catalog, ...overrides };
}

function createLines(itemIds) {
  return itemIds.map((itemId, index) => ({ itemId, target: index + 1, have: 0 }));
}

describe.each([
  ['text', writeText],
  ['CSV', writeListCsv],
  ['JSON', writeLitematicaJson],
])('%s', (_format, writeList) => {
  test.each(['en', 'es'])('reads back every catalog item in %s', async (language) => {
    // The JSON form lists variants last.
    const items = catalog.items.toSorted(
      (left, right) => Number(!!left.variant) - Number(!!right.variant),
    );
    const lines = createLines(items.map(({ id }) => id));
    expect((await importText(writeList(createExport(lines, { language })))).lines).toEqual(lines);
  });

  test('reads back custom items and unknown ids', async () => {
    const names = [
      'Stone',
      '64 things',
      '=SUM(A1)',
      '2 nails, 3 bolts',
      'a | "b"; c',
      'Tile: 5',
      '[x] 🧱 (2)',
      '"items": 1',
    ];
    const lines = createLines([
      'chipped:oak_lamp',
      'storage:64k_disk',
      ...names.map((name) => `custom:${name}`),
    ]);
    expect((await importText(writeList(createExport(lines)))).lines).toEqual(lines);
  });

  test('holds only what is missing', async () => {
    const lines = [
      { itemId: 'minecraft:stone', target: 100, have: 30 },
      { itemId: 'minecraft:dirt', target: 5, have: 9 },
    ];
    expect((await importText(writeList(createExport(lines)))).lines).toEqual([
      { itemId: 'minecraft:stone', target: 70, have: 0 },
    ]);
  });
});

test('text has the title, then a name and an amount per line', async () => {
  const lines = [{ itemId: 'minecraft:stone', target: 140, have: 0 }];
  expect(writeText(createExport(lines))).toBe('# Barn\n- Stone: 140 (2 stacks + 12)');
});

test.each(['=1+1', '+1', '-1', '@A1'])('CSV keeps %j from running as a formula', async (name) => {
  expect(writeListCsv(createExport(createLines([`custom:${name}`])))).toContain(
    `\r\n"'${name}",1,`,
  );
});

test.each([
  ['1.21.1', 'minecraft:chain'],
  ['26.2', 'minecraft:iron_chain'],
])('JSON for %s has the id %s', async (gameVersion, id) => {
  const text = writeLitematicaJson(
    createExport(createLines(['minecraft:iron_chain']), { gameVersion }),
  );
  expect(JSON.parse(text)).toEqual({ name: 'Barn', items: [{ id, count: 1 }] });
});

test.each([
  ['Estación 2', 'Estación 2.csv'],
  ['../Roof: 50%?', 'Roof 50.csv'],
  ['...', 'list.csv'],
])('the list %j is saved as %j', async (listName, expected) => {
  expect(createFileName(listName, 'csv')).toBe(expected);
});
