import { describe, expect, test } from 'vitest';
import { createTable, importTargets, importText, readText } from './test-support/import-text.ts';

describe("Litematica's table", () => {
  const partBuiltTable = createTable([
    ['Hopper', 100, 70, 5],
    ['Glass', 20, 0, 0],
  ]);

  test('gives one row per material', () => {
    expect(readText(partBuiltTable).list.rows.map(({ itemId }) => itemId)).toEqual([
      'minecraft:hopper',
      'minecraft:glass',
    ]);
  });

  test.each([
    [true, true, 35],
    [true, false, 30],
    [false, true, 5],
    [false, false, 0],
  ])(
    'with countsPlaced %s and countsInventory %s has %i',
    (countsPlaced, countsInventory, expected) => {
      expect(importText(partBuiltTable, { countsPlaced, countsInventory }).lines[0].have).toBe(
        expected,
      );
    },
  );

  test('caps the inventory at the target', () => {
    expect(importText(createTable([['Hopper', 14, 14, 133]])).lines[0].have).toBe(14);
  });

  test('does not take an area analysis as built', () => {
    expect(importText(createTable([['Hopper', 14, 0, 0]])).lines[0].have).toBe(0);
  });

  test('does not apply a multiplier again', () => {
    expect(importTargets(createTable([['Hopper', 14, 14, 0]], { total: 'Total (x2)' }))).toEqual({
      hopper: 14,
    });
  });

  test('takes a title that holds an apostrophe', () => {
    const title = "Lista de Materiales para el esquema 'Witch's hut' (1 de 1 regiones)";
    expect(readText(createTable([['Tolva', 1, 1, 0]], { title })).list.title).toBe("Witch's hut");
  });
});

describe('spreadsheets', () => {
  test.each([
    [
      "Litematica's CSV",
      '"Item","Total","Missing","Available"\n"Stone",1200,1200,0\n"Dirt",5,5,0\n',
    ],
    ['a byte order mark', '\ufeffItem,Total\nStone,1200\nDirt,5'],
    ['semicolons and Spanish headings', 'sep=;\nCantidad;Objeto\n1.200;Piedra\n5;Tierra\n;;\n'],
    [
      'a title, more columns and a total',
      'Barn,,\n\nWho,Item,Qty\nme,Stone,"1,200"\n,Dirt,5.0\n,Total,1205',
    ],
    ['a Markdown table', '| Block | Amount |\n|:--|--:|\n| Stone | 1200 |\n| Dirt | 5 |'],
    ['amounts in stacks', 'Item\tAmount\nStone\t18 stacks + 48\nDirt\t5'],
    ['columns of stacks and items', 'Block,Stacks,Items\nStone,18,48\nDirt,,5'],
    ['a total beside its stacks', 'Item,Stacks,Extra,Total\nStone,19,0,1200\nDirt,1,0,5'],
    ['row numbers under ID', 'ID,Item,Total\n1,Stone,1200\n2,Dirt,5'],
    ['a line typed under the table', 'Item,Total\nStone,1200\n5 dirt'],
    ['copied cells', 'Stone\t1,200\nDirt\t5'],
    ['copied cells with the amount first', '1200\tStone\tfor walls\n5\tDirt\t'],
    ['copied cells with row numbers', '1\tStone\t1200\n2\tDirt\t5'],
    ['copied cells with checkboxes', 'FALSE\tStone\t1200\nTRUE\tDirt\t5'],
    ['CSV without a header', '"Stone",1200,1200,0\nDirt,5'],
  ])('reads %s', (_layout, text) => {
    expect(importText(text).rows).toMatchObject([
      { row: { itemId: 'minecraft:stone' }, target: 1200 },
      { row: { itemId: 'minecraft:dirt' }, target: 5 },
    ]);
  });

  test.each([
    ['Block,Stacks\nStone,3', 192],
    ['Stacks,Items\n3,Stone', 192],
    ['Item,Amount (stacks)\nStone,3', 192],
    ['Bloque;Cajas;Pilas;Resto\nPiedra;1;2;3', 1859],
  ])('takes the unit from the headings of %j', (text, expectedTarget) => {
    expect(importTargets(text)).toEqual({ stone: expectedTarget });
  });

  test('counts progress once when a sheet has both Have and Missing', () => {
    expect(importText('Item,Total,Have,Missing\nStone,100,30,70').lines[0].have).toBe(30);
  });

  test.each(['', 'n/a', '#REF!', 'about 5'])(
    'leaves a row with the total %j unresolved',
    (total) => {
      expect(importText(`Item,Total,Missing\nStone,${total},7`).rows[0].status).toBe('unresolved');
    },
  );

  test('does not take a row number as the amount of a copied row', () => {
    expect(importTargets('1\tStone\t1200\n2\tDirt\t\n3\tSand\tn/a')).toEqual({ stone: 1200 });
  });

  test('reads the rows after an unclosed quote', () => {
    expect(importTargets('Item,Total\n"Stone,1\nDirt,5')).toMatchObject({ dirt: 5 });
  });
});

describe("Litematica's JSON", () => {
  test('reads the custom form, following renames and keeping unknown ids', () => {
    const items = [
      { id: 'minecraft:chain', count: 3 },
      { id: 'minecraft:future_log', count: 2 },
    ];
    expect(importTargets(JSON.stringify({ name: 'Barn', items }))).toEqual({
      iron_chain: 3,
      future_log: 2,
    });
  });

  test('reads progress from the full form', () => {
    const Materials = [
      { Item: 'minecraft:stone', Total: 10, Missing: 6, Mismatched: 1, Available: 2 },
    ];
    expect(importText(JSON.stringify({ Name: 'Barn', Multiplier: 1, Materials })).lines).toEqual([
      { itemId: 'minecraft:stone', target: 10, have: 6 },
    ]);
  });

  test('flags the raw form as ingredients', () => {
    const text = JSON.stringify([{ RawItem: 'minecraft:oak_log', TotalEstimate: 4, Steps: [] }]);
    expect(readText(text).list).toMatchObject({
      isIngredientList: true,
      rows: [{ itemId: 'minecraft:oak_log' }],
    });
  });

  test('does not read a decimal point as a thousands separator', () => {
    const text = JSON.stringify({ items: [{ id: 'minecraft:stone', count: 1.125 }] });
    expect(importText(text).rows[0].target).toBe('fractional');
  });
});
