import { describe, expect, test } from 'vitest';
import { importTargets, importText, readText } from './test-support/import-text.ts';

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
  ])('reads %j', (text, expected) => {
    expect(importTargets(text)).toEqual(expected);
  });

  test("counts stacks by the item's own stack size", () => {
    expect(importTargets('2 stacks ender pearls\n1 sb water bucket')).toEqual({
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
    ['Stone,1,200', 'ambiguous'],
    ['1200\tStone\t19', 'ambiguous'],
  ])('leaves %j unresolved as %s', (text, expected) => {
    expect(importText(text).rows).toMatchObject([
      { status: 'unresolved', target: expected, row: { itemId: 'minecraft:stone' } },
    ]);
  });

  test.each(['Stone 10/64', 'stone: 10 / 64'])('reads what is held from %j', (text) => {
    expect(importText(text).lines).toEqual([{ itemId: 'minecraft:stone', target: 64, have: 10 }]);
  });

  test('sums the rows of one item', () => {
    expect(importTargets('64 stone\n10 piedra')).toEqual({ stone: 74 });
  });

  test('leaves unresolved the row that takes a sum over the limit', () => {
    const { rows } = importText('600000 stone\n600000 stone');
    expect(rows.map(({ target }) => target)).toEqual([600_000, 'tooLarge']);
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
  ])('reads %j', (text, expected) => {
    expect(importTargets(text)).toEqual(expected);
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
    ['one line', '64 stone, 2 dirt.'],
    ['blank lines and old Mac line ends', '\r64 stone\r  \r2 dirt\r'],
  ])('reads a list with %s', (_layout, text) => {
    expect(importText(text).rows.map(({ status, target }) => [status, target])).toEqual([
      ['ready', 64],
      ['ready', 2],
    ]);
  });

  test.each(['# Barn\n64 stone', 'Barn:\n64 stone'])('takes the title from %j', (text) => {
    expect(readText(text).list).toMatchObject({ title: 'Barn', rows: [{ text: '64 stone' }] });
  });

  test('keeps a line that is no material, for the player to see', () => {
    expect(importText('64 stone\ndecide on the roof').rows[1]).toMatchObject({
      status: 'unresolved',
      row: { text: 'decide on the roof' },
    });
  });
});
