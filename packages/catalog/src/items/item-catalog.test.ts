import { describe, expect, test } from 'vitest';
import { parseItemFile } from '../item-file/index.ts';
import { loadItemCatalog } from '../items-node/index.ts';
import { findNewestGameVersion, findPackOfItem } from './index.ts';

const catalog = loadItemCatalog();

function listIds(predicate) {
  return catalog.items.filter(predicate).map(({ id }) => id);
}

describe('compiled items', () => {
  test.each([
    ['1.20.1', 1254],
    ['1.21.1', 1332],
    ['26.2', 1536],
  ])('hold the registry of %s, less air', (gameVersion, expectedCount) => {
    expect(catalog.listItems({ gameVersion, enabledPacks: ['minecraft'] })).toHaveLength(
      expectedCount,
    );
  });

  test("belong to the pack of their id's namespace", () => {
    expect(listIds(({ id, packId }) => findPackOfItem(id)?.id !== packId)).toEqual([]);
  });

  test.each(['nameEn', 'nameEs'])(
    'have no raw key, placeholder or formatting code in %s',
    (field) => {
      expect(listIds((item) => /[%§_]|^(item|block)\./.test(item[field]))).toEqual([]);
    },
  );

  test.each(['nameEn', 'nameEs'])('have a %s that is unique in their pack', (field) => {
    const names = new Set(catalog.items.map((item) => `${item.packId} ${item[field]}`));
    expect(names.size).toBe(catalog.items.length);
  });

  test.each([
    ['minecraft:cobblestone', 'Cobblestone', 'Roca', false],
    ['minecraft:music_disc_cat', 'Music Disc (C418 - cat)', 'Disco de música (C418 - cat)', false],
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
    expect(() => parseItemFile([{ ...catalog.items[0], stackSize: 0 }])).toThrow(/stackSize/);
  });
});

test.each([
  ['minecraft:chain', 'Cadena de hierro'],
  ['custom:Lamp: blue', 'Lamp: blue'],
  ['chipped:oak_lamp', 'chipped:oak_lamp'],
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
  [['minecraft'], '26.2'],
  [['minecraft', 'create'], '1.21.1'],
  [['create', 'botania'], '1.20.1'],
  [['unknown'], '26.2'],
])('findNewestGameVersion gives %j the version %s', (packIds, expected) => {
  expect(findNewestGameVersion(packIds)).toBe(expected);
});
