import { describe, expect, it } from 'vitest';
import { GAME_VERSIONS } from '../items/index.ts';
import { loadSourceBook } from './load-source-book.ts';

async function getSources(itemId, gameVersion = '26.4', enabledPacks = []) {
  const book = await loadSourceBook({ gameVersion, enabledPacks });
  return book.getSources(itemId.includes(':') ? itemId : `minecraft:${itemId}`);
}

describe('the usual source', () => {
  it.each([
    [
      'raw_copper',
      {
        from: 'minecraft:copper_ore',
        minY: -16,
        maxY: 112,
        bestY: 48,
        tool: 'stone_pickaxe',
        bonus: 'fortune',
      },
    ],
    ['diamond', { bestY: -59, tool: 'iron_pickaxe', place: 'underground' }],
    ['raw_iron', { bestY: 16 }],
    ['raw_gold', { bestY: -16 }],
    ['coal', { bestY: 96 }],
    ['diamond_ore', { minY: 0, tool: 'silk_touch' }],
    ['ancient_debris', { bestY: 15, dimension: 'minecraft:the_nether', place: 'nether' }],
    ['quartz', { bestRange: [10, 117] }],
    ['grass_block', { from: 'minecraft:grass_block', tool: 'silk_touch' }],
    ['cobbled_deepslate', { from: 'minecraft:deepslate', tool: 'pickaxe' }],
    ['netherrack', { from: 'minecraft:netherrack' }],
    ['gravel', { dimension: 'minecraft:overworld' }],
    ['oak_leaves', { tool: 'shears', acceptsSilkTouch: true }],
    ['cherry_log', { biomes: ['minecraft:cherry_grove'], place: 'forests' }],
    ['sand', { place: 'deserts', isModelLabelled: true }],
    ['terracotta', { place: 'badlands' }],
    ['wheat', { place: 'farms' }],
    ['gunpowder', { kind: 'mob', from: 'minecraft:creeper' }],
    ['blaze_rod', { from: 'minecraft:blaze', place: 'nether' }],
    ['shulker_shell', { from: 'minecraft:shulker', place: 'end' }],
    ['heart_of_the_sea', { kind: 'chest', from: 'minecraft:chests/buried_treasure' }],
    ['enchanted_book/mending_1', { kind: 'trade', from: 'minecraft:librarian' }],
    ['command_block', { kind: 'unobtainable' }],
  ])('of %s is the same in every version', async (itemId, expected) => {
    for (const gameVersion of GAME_VERSIONS) {
      expect((await getSources(itemId, gameVersion))[0], gameVersion).toMatchObject(expected);
    }
  });

  it.each([
    ['create:raw_zinc', { from: 'create:zinc_ore', minY: -63, maxY: 70 }],
    ['mekanism:raw_tin', { from: 'mekanism:tin_ore', bestY: 20, tool: 'stone_pickaxe' }],
    ['ae2:silicon_press', { from: 'ae2:mysterious_cube' }],
    ['goety:ectoplasm', { from: 'goety:wraith' }],
    [
      'spectrum:raw_malachite',
      { from: 'spectrum:blackslag_malachite_ore', dimension: 'spectrum:deeper_down' },
    ],
  ])('of %s comes from its mod', async (itemId, expected) => {
    const [source] = await getSources(itemId, '1.20.1', [itemId.split(':')[0]]);
    expect(source).toMatchObject(expected);
  });
});

describe('trades', () => {
  it('have a level and a price', async () => {
    expect(await getSources('brick')).toContainEqual(
      expect.objectContaining({
        from: 'minecraft:mason',
        level: 1,
        count: 10,
        price: [{ itemId: 'minecraft:emerald', count: 1 }],
      }),
    );
  });

  it('have no price when the game rolls it', async () => {
    expect((await getSources('enchanted_book/mending_1'))[0]).not.toHaveProperty('price');
  });
});

describe('scope', () => {
  it('gives a release the sources of its data version', async () => {
    expect(await getSources('raw_copper', '1.21.7')).not.toEqual([]);
  });

  it('has no source for an item of a later version', async () => {
    expect(await getSources('pale_oak_log', '1.21.1')).toEqual([]);
  });

  it('adds the loot of a mod only while the mod is on', async () => {
    const hasGoetyLoot = (sources) => sources.some(({ from }) => from.startsWith('goety:'));
    expect(hasGoetyLoot(await getSources('diamond', '1.20.1', []))).toBe(false);
    expect(hasGoetyLoot(await getSources('diamond', '1.20.1', ['goety']))).toBe(true);
  });

  it('has no source for a block that is only crafted', async () => {
    expect(await getSources('piston')).toEqual([]);
  });

  it('puts an item without a source in the place "other"', async () => {
    expect((await loadSourceBook({ gameVersion: '26.4' })).getPlace('custom:Flag')).toBe('other');
  });
});
