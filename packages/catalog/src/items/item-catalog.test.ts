import { describe, expect, test } from 'vitest';
import { parseItemFile } from '../item-file/index.ts';
import { loadItemCatalog } from '../items-node/index.ts';
import { findNewestGameVersion, findPackOfItem, getItemIdInVersion } from './index.ts';

const catalog = loadItemCatalog();

function listIds(predicate) {
  return catalog.items.filter(predicate).map(({ id }) => id);
}

describe('compiled items', () => {
  test.each([
    ['1.20.1', 1254],
    ['1.21.1', 1332],
    ['1.21.7', 1415],
    ['26.2', 1536],
    ['26.4.1', 1685],
  ])('hold the registry of %s, less air', (gameVersion, expectedCount) => {
    const items = catalog.listItems({ gameVersion, enabledPacks: ['minecraft'] });
    expect(items.filter((item) => !item.variant)).toHaveLength(expectedCount);
  });

  test("belong to the pack of their id's namespace", () => {
    expect(listIds(({ id, packId }) => findPackOfItem(id)?.id !== packId)).toEqual([]);
  });

  test.each(['nameEn', 'nameEs'])(
    'have no raw key, placeholder or formatting code in %s',
    (field) => {
      expect(listIds((item) => /[%§]|[a-z]_|^(item|block)\./.test(item[field]))).toEqual([]);
    },
  );

  test.each(['nameEn', 'nameEs'])('have a %s that is unique in their pack', (field) => {
    const names = new Set(catalog.items.map((item) => `${item.packId} ${item[field]}`));
    expect(names.size).toBe(catalog.items.length);
  });

  test.each([
    ['minecraft:cobblestone', 'Cobblestone', 'Roca', false],
    ['minecraft:music_disc_cat', 'Music Disc (C418 - cat)', 'Disco de música (C418 - cat)', false],
    ['minecraft:potion/strong_healing', 'Potion of Healing II', 'Poción de curación II', false],
    [
      'minecraft:enchanted_book/mending_1',
      'Enchanted Book (Mending)',
      'Libro encantado (Reparación)',
      false,
    ],
    ['primalmagick:concoction/elixir_luck', 'Elixir of Luck', 'Elixir de suerte', true],
    ['create:cogwheel', 'Cogwheel', 'Engranaje', false],
    ['spectrum:red_planks', 'Red Planks', 'Tablones rojos', true],
    ['spectrum:red_stairs', 'Red Stairs', 'Escaleras rojas', true],
    ['primalmagick:modular_wand', 'Modular Wand', 'Varita modular', true],
  ])('name %s', (id, nameEn, nameEs, isModelTranslated) => {
    expect(catalog.findItem(id)).toMatchObject({ nameEn, nameEs, isModelTranslated });
  });

  test.each([
    ['minecraft:ender_pearl', 16],
    ['minecraft:water_bucket', 1],
    ['minecraft:potion/water', 1],
    ['minecraft:tipped_arrow/poison', 64],
    ['create:wrench', 1],
    ['create:belt_connector', 64],
    ['create:copper_backtank', 1],
    ['spectrum:effulgent_bed', 1],
    ['mekanismtools:steel_paxel', 1],
    ['goety:haunted_sign', 16],
    ['goety:haunted_chest', 64],
    ['custom:Lamp', 64],
  ])('stack %s to %i', (id, expected) => {
    expect(catalog.getStackSize(id)).toBe(expected);
  });

  test('are refused when a field is invalid', () => {
    const items = [{ id: 'a:b', nameEn: 'B', nameEs: 'B', versionList: 0, stackSize: 0 }];
    expect(() => parseItemFile({ packId: 'a', versionLists: [['26.4']], items })).toThrow(
      /stackSize/,
    );
  });
});

test.each([
  ['minecraft:chain', 'Cadena de hierro'],
  ['custom:Lamp: blue', 'Lamp: blue'],
  ['chipped:oak_lamp', 'chipped:oak_lamp'],
  ['goety:thatched_windswept_planks', 'Thatched Windswept Planks'],
])('getName names %s', (itemId, expected) => {
  expect(catalog.getName(itemId, 'es')).toBe(expected);
});

test.each([
  ['minecraft:stone', 'available'],
  ['minecraft:grass', 'available'],
  ['minecraft:iron_chain', 'available'],
  ['create:cogwheel', 'packDisabled'],
  ['minecraft:crafter', 'notInVersion'],
  ['custom:Lamp', 'custom'],
  ['chipped:oak_lamp', 'unknown'],
])('getAvailability gives %s as %s in plain 1.20.1', (itemId, expected) => {
  expect(
    catalog.getAvailability(itemId, { gameVersion: '1.20.1', enabledPacks: ['minecraft'] }),
  ).toBe(expected);
});

test.each([
  [['minecraft'], '26.4.1'],
  [['minecraft', 'create'], '1.21.1'],
  [['create', 'botania'], '1.20.1'],
  [['unknown'], '26.4.1'],
])('findNewestGameVersion gives %j the version %s', (packIds, expected) => {
  expect(findNewestGameVersion(packIds)).toBe(expected);
});

test.each([
  ['minecraft:crafter', '1.21.1'],
  ['minecraft:wolf_armor', '1.20.6'],
  ['minecraft:pale_oak_log', '1.21.4'],
  ['minecraft:potion/oozing', '1.21.1'],
  ['minecraft:potion/freezing', '26.4'],
  ['minecraft:enchanted_book/lunge_3', '1.21.11'],
])('%s arrives in %s', (itemId, expected) => {
  expect(catalog.findItem(itemId).gameVersions[0]).toBe(expected);
});

test('a Mekanism upgrade keeps its id where the game makes it a variant', () => {
  expect(catalog.findItem('mekanism:upgrade_speed').gameVersions).toContain('26.4');
});

test.each([
  ['minecraft:iron_chain', '1.21.6', 'minecraft:chain'],
  ['minecraft:iron_chain', '1.21.9', 'minecraft:iron_chain'],
  ['minecraft:turtle_scute', '1.20.4', 'minecraft:scute'],
  ['ae2:chest', '1.21.1', 'ae2:chest'],
  ['ae2:chest', '26.4', 'ae2:me_chest'],
])('getItemIdInVersion gives %s in %s as %s', (itemId, release, expected) => {
  expect(getItemIdInVersion(itemId, release)).toBe(expected);
});

test('no two items of a pack have Spanish names that differ only in case', () => {
  const groups = Map.groupBy(
    loadItemCatalog().items,
    ({ packId, nameEs }) => `${packId} ${nameEs.toLowerCase()}`,
  );
  expect([...groups].filter(([, items]) => items.length > 1).map(([name]) => name)).toEqual([]);
});
