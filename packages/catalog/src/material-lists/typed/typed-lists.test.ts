import { describe, expect, test } from 'vitest';
import { importOutcome, importTargets, importText, readText } from '../test-support/import-text.ts';

describe('amounts', () => {
  test.each([
    ['64 stone', { stone: 64 }],
    ['64x stone', { stone: 64 }],
    ['64 x stone', { stone: 64 }],
    ['64stone', { stone: 64 }],
    ['stone x64', { stone: 64 }],
    ['stone×64', { stone: 64 }],
    ['stone 64', { stone: 64 }],
    ['stone:64', { stone: 64 }],
    ['stone - 64', { stone: 64 }],
    ['stone = 64', { stone: 64 }],
    ['stone (64)', { stone: 64 }],
    ['Roca: 1.200', { cobblestone: 1200 }],
    ['stone: 1,000,000', { stone: 1_000_000 }],
    ['stone, 1,200', { stone: 1200 }],
    ['1,200 stone', { stone: 1200 }],
    ['1 200 stone', { stone: 1200 }],
    ['stone\t1,200.00', { stone: 1200 }],
    ['piedra\t1.200,00', { stone: 1200 }],
    ['1.1k stone', { stone: 1100 }],
    ['- 3 stacks + 12 oak planks', { oak_planks: 204 }],
    ['3 stacks and 12 oak planks', { oak_planks: 204 }],
    ['3 stacks, 12 oak planks', { oak_planks: 204 }],
    ['oak planks: 3 x 64 + 12', { oak_planks: 204 }],
    ['1.5 stacks of glass', { glass: 96 }],
    ['a stack of glass', { glass: 64 }],
    ['medio stack de arena', { sand: 32 }],
    ['glass: 2 stacks, 5', { glass: 133 }],
    ['2 sb cobblestone', { cobblestone: 3456 }],
    ['2 cajas de shulker de roca', { cobblestone: 3456 }],
    ['1 double chest of sand', { sand: 3456 }],
    ['stone: 76 (1 stack + 12)', { stone: 76 }],
  ])('reads %j', async (text, expected) => {
    expect(await importTargets(text)).toEqual(expected);
  });

  test("counts stacks by the item's own stack size", async () => {
    expect(await importTargets('2 stacks ender pearls\n1 sb water bucket')).toEqual({
      ender_pearl: 32,
      water_bucket: 27,
    });
  });

  test.each([
    ['stone', 'empty'],
    ['-5 stone', 'negative'],
    ['stone: -5', 'negative'],
    ['2.5 stone', 'fractional'],
    ['0 stone', 'zero'],
    ['1000001 stone', 'tooLarge'],
    ['600 sb stone', 'tooLarge'],
    ['a few stone', 'empty'],
    ['1/3 stack of stone', 'fractional'],
    ['1.500 stacks of stone', 'ambiguousSeparator'],
    ['20-30 stone', 'ambiguous'],
    ['2 or 3 stacks of stone', 'ambiguous'],
    ['64 stone (x2)', 'ambiguous'],
    ['64 stone each', 'ambiguous'],
    ['5 stone (stacks)', 'ambiguous'],
    ['64 stone (20 missing)', 'ambiguous'],
    ['stone: 100 (3 stacks)', 'ambiguous'],
    ['stone 4/10 stacks', 'ambiguous'],
    ['Stone 320 300', 'ambiguous'],
    ['stone <5', 'ambiguous'],
    ["we don't need 64 stone", 'ambiguous'],
    ['Already have:\n64 stone', 'ambiguous'],
    ['Tower x4:\n64 stone', 'ambiguous'],
  ])('leaves %j unresolved as %s', async (text, expected) => {
    expect((await importText(text)).rows).toMatchObject([
      { status: 'unresolved', target: expected, row: { itemId: 'minecraft:stone' } },
    ]);
  });

  test.each(['Stone 10/64', 'stone: 10 / 64'])('reads what is held from %j', async (text) => {
    expect((await importText(text)).lines).toEqual([
      { itemId: 'minecraft:stone', target: 64, have: 10 },
    ]);
  });

  test('sums the rows of one item', async () => {
    expect(await importTargets('64 stone\n10 piedra')).toEqual({ stone: 74 });
  });

  test('leaves unresolved the row that takes a sum over the limit', async () => {
    const { rows } = await importText('600000 stone\n600000 stone');
    expect(rows.map(({ target }) => target)).toEqual([600_000, 'tooLarge']);
  });
});

describe('amounts in words', () => {
  test.each([
    ['twenty-five stone', 25],
    ['two hundred and fifty stone', 250],
    ['a thousand stone', 1000],
    ['a dozen stone', 12],
    ['half a dozen stone', 6],
    ['a couple of stones', 2],
    ['half a stack of stone', 32],
    ['a stack and a half of stone', 96],
    ['stone: a stack and a half', 96],
    ['2 and a half stacks of stone', 160],
    ['1 1/2 stacks stone', 96],
    ['1½ stacks of stone', 96],
    ['3/4 of a stack of stone', 48],
    ['4.69 stacks of stone', 300],
    ['1.125 stacks of stone', 72],
    ['2 sb 22 st 57 stone', 4921],
    ['1 shulker box and 3 stacks of stone', 1920],
    ['2 stacks of stone + 15', 143],
    ['stone: 2 st. + 4', 132],
    ['１.５ stacks stone', 96],
    ['about 20 stone', 20],
    ['approx. 20 stone', 20],
    ['40+ stone', 40],
    ['~3 stacks stone', 192],
    ['treinta y dos de piedra', 32],
    ['ciento veinte piedras', 120],
    ['mil doscientos de piedra', 1200],
    ['un par de piedras', 2],
    ['stack y medio de piedra', 96],
    ['dos stacks y medio de piedra', 160],
    ['unas 20 piedras', 20],
  ])('reads %j as %i', async (text, expected) => {
    expect(await importTargets(text)).toEqual({ stone: expected });
  });

  test('asks whether a pair of shears is two', async () => {
    expect((await importText('a pair of shears')).rows[0].target).toBe('ambiguous');
  });
});

describe('sentences', () => {
  test.each([
    ['You will need 6 rails, a minecart, and three levers.', { rail: 6, minecart: 1, lever: 3 }],
    ['Hi, I need 64 stone please. Thanks!', { stone: 64 }],
    ['Hacen falta dos tolvas y una mesa de trabajo', { hopper: 2, crafting_table: 1 }],
    ['one flint and steel and a book and quill', { flint_and_steel: 1, writable_book: 1 }],
    ['[12:30] <Steve> bring 64 stone pls', { stone: 64 }],
    ['64 stone 3 stacks dirt', { stone: 64, dirt: 192 }],
    ['stone x64 dirt x32', { stone: 64, dirt: 32 }],
    ['64 stone + 32 dirt', { stone: 64, dirt: 32 }],
    ['stone: 2 stacks, 5 dirt', { stone: 128, dirt: 5 }],
    ['3 shulker boxes, 64 stone', { shulker_box: 3, stone: 64 }],
    ['64 stone, 2 shulker boxes', { stone: 64, shulker_box: 2 }],
    ['2 double chests, 5 hoppers', { chest: 4, hopper: 5 }],
  ])('reads %j', async (text, expected) => {
    expect(await importOutcome(text)).toEqual({ targets: expected, unresolvedTexts: [] });
  });

  test('keeps an entry that has no amount, for the player to see', async () => {
    expect((await importOutcome('64 stone, dirt and 5 sand')).unresolvedTexts).toEqual(['dirt']);
  });
});

describe('remarks', () => {
  test.each([
    ['64 stone (for the walls)', 'for the walls'],
    ['64 stone - by the gate', 'by the gate'],
    ['64 stone, for the walls', 'for the walls'],
    ['64 stone for 2 towers', 'for 2 towers'],
    ['Stone (roof): 64', 'roof'],
    ['Floor 2: 64 stone', 'Floor 2'],
    ['64 de piedra para el tejado', 'para el tejado'],
    ['32 stone (roof)\n32 stone (floor)', 'roof; floor'],
  ])('makes a note from %j', async (text, note) => {
    expect((await importText(text)).lines).toEqual([
      { itemId: 'minecraft:stone', target: 64, have: 0, note },
    ]);
  });

  test.each(['64 wool (red)', '64 wool in red', 'Red: 64 wool'])(
    'completes the name in %j',
    async (text) => {
      expect(await importTargets(text)).toEqual({ red_wool: 64 });
    },
  );

  test('asks when a remark may be part of the name', async () => {
    expect((await readText('64 cobblestone (walls)')).list.rows).toMatchObject([
      { itemId: null, candidateIds: ['minecraft:cobblestone_wall', 'minecraft:cobblestone'] },
    ]);
  });

  test.each([
    ['64 stone (have 20)', 20],
    ['64 stone (tengo 20)', 20],
    ['64 stone ✅', 64],
    ['- [x] 64 stone\n- [ ] 2 dirt', 64],
    ['✅ 64 stone\n✅ 2 dirt', 0],
  ])('takes the progress of %j', async (text, expected) => {
    expect((await importText(text)).lines[0].have).toBe(expected);
  });
});

describe('names that look like amounts', () => {
  test.each([
    ['3 shulker shells', { shulker_shell: 3 }],
    ['2 shulker boxes', { shulker_box: 2 }],
    ['4 blocks of iron', { iron_block: 4 }],
    ['4 blocks of coal', { coal_block: 4 }],
    ['4 blocks of dirt', { dirt: 4 }],
    ['4 bloques de diamante', { diamond_block: 4 }],
    ['2 16k Crafting Storage', { 'ae2:16k_crafting_storage': 2 }],
    ['2 x 64k Crafting Storage', { 'ae2:64k_crafting_storage': 2 }],
    ['256k Crafting Storage x2', { 'ae2:256k_crafting_storage': 2 }],
    ['1 music disc 13', { music_disc_13: 1 }],
  ])('reads %j', async (text, expected) => {
    expect(await importTargets(text)).toEqual(expected);
  });
});

describe('layout', () => {
  test.each([
    ['bullets', '* 64 stone\n• 2 dirt'],
    ['hyphens without a space', '-64 stone\n-2 dirt'],
    ['ordinals', '1. 64 stone\n2) dirt x2'],
    ['checkboxes', '[ ] 64 stone\n- [x] 2 dirt'],
    ['Markdown', '```\n**64** stone\n`2 dirt`\n```'],
    ['a conjunction', '64 stone and 2 dirt'],
    ['section headings', 'Walls:\n64 stone\n**Floor**\n2 dirt'],
    ['amounts on lines of their own', 'Stone\n64\nDirt\nx2'],
    ['a link and layers', 'https://example.com/a1\nLayer 1\n64 stone\nLayer 2\n2 dirt'],
    ['one line', '64 stone, 2 dirt.'],
    ['blank lines and old Mac line ends', '\r64 stone\r  \r2 dirt\r'],
  ])('reads a list with %s', async (_layout, text) => {
    expect((await importText(text)).rows.map(({ status, target }) => [status, target])).toEqual([
      ['ready', 64],
      ['ready', 2],
    ]);
  });

  test.each(['# Barn\n64 stone', 'Barn:\n64 stone'])('takes the title from %j', async (text) => {
    expect((await readText(text)).list).toMatchObject({
      title: 'Barn',
      rows: [{ text: '64 stone' }],
    });
  });

  test('keeps a line that is no material, for the player to see', async () => {
    expect((await importText('64 stone\ndecide on the roof')).rows[1]).toMatchObject({
      status: 'unresolved',
      row: { text: 'decide on the roof' },
    });
  });
});
