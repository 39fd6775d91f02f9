import { describe, expect, test } from 'vitest';
import { createTable, importTargets, importText, readText } from '../test-support/import-text.ts';

describe("Litematica's table", () => {
  const partBuiltTable = createTable([
    ['Hopper', 100, 70, 5],
    ['Glass', 20, 0, 0],
  ]);

  test('gives one row per material', async () => {
    expect((await readText(partBuiltTable)).list.rows.map(({ itemId }) => itemId)).toEqual([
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
    async (countsPlaced, countsInventory, expected) => {
      expect(
        (await importText(partBuiltTable, { countsPlaced, countsInventory })).lines[0].have,
      ).toBe(expected);
    },
  );

  test('caps the inventory at the target', async () => {
    expect((await importText(createTable([['Hopper', 14, 14, 133]]))).lines[0].have).toBe(14);
  });

  test('does not take an area analysis as built', async () => {
    const table = createTable([['Hopper', 14, 0, 0]], {
      title: "Area Analysis for selection 'Barn'",
    });
    expect((await importText(table)).lines[0].have).toBe(0);
  });

  test('takes a placement with nothing missing as built', async () => {
    expect((await importText(createTable([['Hopper', 14, 0, 0]]))).lines[0].have).toBe(14);
  });

  test('does not apply a multiplier again', async () => {
    expect(
      await importTargets(createTable([['Hopper', 14, 14, 0]], { total: 'Total (x2)' })),
    ).toEqual({
      hopper: 14,
    });
  });

  test('takes a title that holds an apostrophe', async () => {
    const title = "Lista de Materiales para el esquema 'Witch's hut' (1 de 1 regiones)";
    expect((await readText(createTable([['Tolva', 1, 1, 0]], { title }))).list.title).toBe(
      "Witch's hut",
    );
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
    ['columns aligned with spaces', 'Item     Total\nStone    1200\nDirt        5'],
    ['two tables side by side', 'Item,Qty,,Item,Qty\nStone,1200,,Dirt,5'],
    ['names and amounts in turn', 'stone, 1200, dirt, 5'],
    ['a second table with other columns', 'Item,Stacks\nStone,18.75\nQty,Item\n5,Dirt'],
    ['a breakdown of the total', 'Item,House,Barn,Total\nStone,1000,200,1200\nDirt,2,3,5'],
    [
      'restated totals',
      'Item,Total,Stacks,Remainder,Shulkers\nStone,1200,18,48,0.69\nDirt,5,0,5,0.00',
    ],
    ['unknown headings', '编号,名称,数量,组,盒\n1,stone,1200,19,1\n2,dirt,5,1,1'],
    ['a map art list', 'Block\tAmount\nStone\t1200 (18x64 + 48, 0.69 SB)\nDirt\t5'],
    ['unused rows with checkboxes', 'Item,Qty,Done\nStone,1200,FALSE\nDirt,5,FALSE\n,,FALSE'],
    ['stacks in brackets', 'Stone\t1200\t(18 x 64 + 48)\nDirt\t5\t'],
    [
      'a repeated header in unknown words',
      '| 列表 |\n| 物品 | 总计 |\n| stone | 1200 |\n| dirt | 5 |\n| 物品 | 总计 |',
    ],
    ['players under Name', 'Name,Item,Qty\nSteve,Stone,1200\nAlex,Dirt,5'],
    ['CSV without a header', '"Stone",1200,1200,0\nDirt,5'],
  ])('reads %s', async (_layout, text) => {
    expect((await importText(text)).rows).toMatchObject([
      { row: { itemId: 'minecraft:stone' }, target: 1200 },
      { row: { itemId: 'minecraft:dirt' }, target: 5 },
    ]);
  });

  test.each([
    ['Block,Stacks\nStone,3', 192],
    ['Stacks,Items\n3,Stone', 192],
    ['Item,Amount (stacks)\nStone,3', 192],
    ['Item,Amount (shulkers)\nStone,2', 3456],
    ['Item,Amount (x64)\nStone,2', 128],
    ['Item,Chests\nStone,2', 3456],
    ['Item,Amount,Unit\nStone,2,stacks', 128],
    ['Item,Stacks\nStone,1.250\nStone,0.5', 112],
    ['Item,Stacks,Shulkers\nStone,60,3', 3840],
    ['Item,Shulkers,Stacks,Items\nStone,2,3,5', 3653],
    ['Bloque;Cajas;Pilas;Resto\nPiedra;1;2;3', 1859],
  ])('takes the unit from the headings of %j', async (text, expectedTarget) => {
    expect(await importTargets(text)).toEqual({ stone: expectedTarget });
  });

  test('counts progress once when a sheet has both Have and Missing', async () => {
    expect((await importText('Item,Total,Have,Missing\nStone,100,30,70')).lines[0].have).toBe(30);
  });

  test.each(['', 'n/a', '#REF!', '2-3'])(
    'leaves a row with the total %j unresolved',
    async (total) => {
      expect((await importText(`Item,Total,Missing\nStone,${total},7`)).rows[0].status).toBe(
        'unresolved',
      );
    },
  );

  test.each([
    'Item,Have,Missing\nStone,128,512',
    'Item,Total,Available,Missing\nStone,640,128,512',
    'Item,Total,Have,Needed\nStone,640,128,512',
    'Item,Total (stacks),Have (stacks)\nStone,10,2',
    'Item,Total,Have\nStone,10 stacks,2 stacks',
    'Material;Necesario;Tenemos;Faltan\nPiedra;640;128;512',
  ])('reads 128 of 640 from %j', async (text) => {
    expect((await importText(text)).lines).toMatchObject([{ target: 640, have: 128 }]);
  });

  test('completes a name from another column', async () => {
    expect(await importTargets('Item,Color,Qty\nWool,Red,5')).toEqual({ red_wool: 5 });
  });

  test('takes a ticked row as collected', async () => {
    const { lines } = await importText('Item,Qty,Status\nStone,5,Done\nDirt,6,waiting');
    expect(lines.map(({ have }) => have)).toEqual([5, 0]);
  });

  test.each([
    'Item,Total\nStone,1,200',
    'Item,Total,Notes\nStone,1,200',
    'Item,Total,Unit\nStone,1,wagons',
  ])('asks about the amount in %j', async (text) => {
    expect((await importText(text)).rows[0].target).toBe('ambiguous');
  });

  test('does not take a row number as the amount of a copied row', async () => {
    expect(await importTargets('1\tStone\t1200\n2\tDirt\t\n3\tSand\tn/a')).toEqual({ stone: 1200 });
  });

  test('reads the rows after an unclosed quote', async () => {
    expect(await importTargets('Item,Total\n"Stone,1\nDirt,5')).toMatchObject({ dirt: 5 });
  });
});

describe('questions about a whole file', () => {
  describe.each([
    [
      'Item,Stacks,Shulkers\nStone,2,1\nDirt,3,1',
      [
        [1856, 0],
        [128, 0],
      ],
    ],
    [
      'Item,Amount,Stacks\nStone,12,3',
      [
        [12, 0],
        [192, 0],
        [204, 0],
      ],
    ],
    [
      'Item,Total,Steve\nStone,100,30\nDirt,50,7',
      [
        [100, 30],
        [100, 70],
        [100, 0],
      ],
    ],
    [
      'Item,Total (stacks),Have\nStone,10,4',
      [
        [640, 256],
        [640, 4],
      ],
    ],
    [
      'Item,Missing,Available\nStone,30,70',
      [
        [100, 70],
        [30, 30],
      ],
    ],
    [
      'Item,Amount (wagons)\nStone,2',
      [
        [2, 0],
        [128, 0],
        [3456, 0],
      ],
    ],
    [
      'Item,Stacks\nStone,1.500\nDirt,2.000',
      [
        [96, 0],
        [96_000, 0],
      ],
    ],
  ])('%j', (text, expectedByOption) => {
    test('imports nothing before the answer', async () => {
      expect((await importText(text)).lines).toEqual([]);
    });

    test('asks once', async () => {
      expect((await readText(text)).list.questions).toHaveLength(1);
    });

    test('follows each answer', async () => {
      const [{ id, options }] = (await readText(text)).list.questions;
      const reviews = await Promise.all(
        options.map((option) => importText(text, { answers: { [id]: option } })),
      );
      expect(reviews.map(({ lines }) => [lines[0].target, lines[0].have])).toEqual(
        expectedByOption,
      );
    });
  });

  test('does not take the 1 of an unquoted 1,200 for a count of boxes', async () => {
    expect((await importText('Stone,1,200\nDirt,1,500')).lines).toEqual([]);
  });
});

describe("Litematica's JSON", () => {
  test('reads the custom form, following renames and keeping unknown ids', async () => {
    const items = [
      { id: 'minecraft:chain', count: 3 },
      { id: 'minecraft:future_log', count: 2 },
    ];
    expect(await importTargets(JSON.stringify({ name: 'Barn', items }))).toEqual({
      iron_chain: 3,
      future_log: 2,
    });
  });

  test('reads progress from the full form', async () => {
    const Materials = [
      { Item: 'minecraft:stone', Total: 10, Missing: 6, Mismatched: 1, Available: 2 },
    ];
    expect(
      (await importText(JSON.stringify({ Name: 'Barn', Multiplier: 1, Materials }))).lines,
    ).toEqual([{ itemId: 'minecraft:stone', target: 10, have: 6 }]);
  });

  test('flags the raw form as ingredients', async () => {
    const text = JSON.stringify([{ RawItem: 'minecraft:oak_log', TotalEstimate: 4, Steps: [] }]);
    expect((await readText(text)).list).toMatchObject({
      isIngredientList: true,
      rows: [{ itemId: 'minecraft:oak_log' }],
    });
  });

  test('does not read a decimal point as a thousands separator', async () => {
    const text = JSON.stringify({ items: [{ id: 'minecraft:stone', count: 1.125 }] });
    expect((await importText(text)).rows[0].target).toBe('fractional');
  });
});
