import { expect, test } from 'vitest';
import { importOutcome, importTargets, readText } from '../test-support/import-text.ts';

test.each([
  ['4 minecraft:redstone_wire\n9 minecraft:air', { redstone: 4 }],
  ['4 wall_torch', { torch: 4 }],
  ['4 Oak Wall Hanging Sign', { oak_hanging_sign: 4 }],
  ['4 tripwire', { string: 4 }],
  ['4 minecraft:potted_poppy', { poppy: 4, flower_pot: 4 }],
  ['4 minecraft:oak_slab[type=double,waterlogged=false]', { oak_slab: 8 }],
  ['4 minecraft:oak_door[half=upper]\n4 minecraft:oak_door[half=lower]', { oak_door: 4 }],
  ['4 create:brass_belt_funnel', { 'create:brass_funnel': 4 }],
  ['Total Block Count: 8\n50.000%  4  Air\n50.000%  4  Tuff', { tuff: 4 }],
  ['4       (50.000%) Air #0\n4       (50.000%) Stone #1', { stone: 4 }],
])('reads %j as what a player carries', async (text, targets) => {
  expect(await importOutcome(text)).toEqual({ targets, unresolvedTexts: [] });
});

test("proposes one door for a distribution's two blocks", async () => {
  expect((await readText('100.000%  8  Oak Door')).list.rows).toMatchObject([
    { quantity: { items: 4 }, isAmbiguous: true },
  ]);
});

test('does not take a lake for that many buckets', async () => {
  expect(await importTargets('5000 minecraft:water')).toEqual({});
});
