import { describe, expect, test } from 'vitest';
import { GAME_LOCALES, getDisplayName, getLocaleLanguage } from '../../items/index.ts';
import { suggestItems } from '../index.ts';
import {
  catalog,
  createTable,
  importTargets,
  itemSearch,
  readText,
} from '../test-support/import-text.ts';

describe('equal names', () => {
  test.each([
    ['minecraft:oak_log', 'oak_log'],
    ['OAK_LOG', 'oak_log'],
    ['Grey Wool', 'gray_wool'],
    ['mena de carbon', 'coal_ore'],
    ['Jack o’Lantern', 'jack_o_lantern'],
    ['torches', 'torch'],
    ['poppies', 'poppy'],
    ['bookshelves', 'bookshelf'],
    ['lingotes de hierro', 'iron_ingot'],
    ['oak plank', 'oak_planks'],
    ['brick', 'brick'],
    ['bricks', 'bricks'],
    ['Chain', 'iron_chain'],
    ['Amethyst Shard', 'amethyst_shard'],
  ])('matches %j', async (name, expected) => {
    expect(await importTargets(`5 ${name}`)).toEqual({ [expected]: 5 });
  });

  test.each(GAME_LOCALES)('matches every unique base game name in %s', async (locale) => {
    const getGameName = (item) =>
      item.gameNames?.[locale]?.[0] ?? getDisplayName(item, getLocaleLanguage(locale));
    const itemsByName = Map.groupBy(
      catalog.listItems({ enabledPacks: ['minecraft'], gameVersion: '1.21.1' }),
      getGameName,
    );
    const items = [...itemsByName.values()].filter((namesakes) => namesakes.length === 1).flat();
    const table = createTable(items.map((item) => [getGameName(item), 1, 1, 0]));
    expect((await readText(table)).list.rows.map(({ itemId }) => itemId)).toEqual(
      items.map(({ id }) => id),
    );
  });

  test('matches an item of a pack that is off', async () => {
    const scope = { enabledPacks: ['minecraft'] };
    expect(await importTargets('5 cogwheels', { scope })).toEqual({ 'create:cogwheel': 5 });
  });

  test("prefers a newer base game's item to that of a pack that is off", async () => {
    const scope = { enabledPacks: ['minecraft'], gameVersion: '1.20.1' };
    expect(await importTargets('5 Calcite Stairs', { scope })).toEqual({ calcite_stairs: 5 });
  });

  test('prefers the enabled pack when two share a name', async () => {
    const scope = { enabledPacks: ['minecraft', 'botania'] };
    expect(await importTargets('5 Incense Stick', { scope })).toEqual({
      'botania:incense_stick': 5,
    });
  });
});

describe('near names', () => {
  test.each(['cobblestne', 'ston', 'glas', 'oak', 'Music Disc', 'Incense Stick'])(
    'does not match %j',
    async (name) => {
      expect((await readText(`5 ${name}`)).list.rows).toMatchObject([{ name, itemId: null }]);
    },
  );

  test.each([
    ['cobblestne', 'minecraft:cobblestone'],
    ['iron', 'minecraft:iron_ingot'],
    ['glass (for the roof)', 'minecraft:glass'],
    ['Mena de carb\ufffdn', 'minecraft:coal_ore'],
    ['slabs', 'minecraft:oak_slab'],
    ['any carpet', 'minecraft:white_carpet'],
    ['wooden doors', 'minecraft:oak_door'],
    ['building blocks', 'minecraft:cobblestone'],
    ['camas', 'minecraft:white_bed'],
    ['flux capacitor', undefined],
    ['', undefined],
  ])('suggests for %j', (name, expected) => {
    expect(
      suggestItems({ name, candidateIds: [] }, 'en', { catalog, itemSearch, scope: {} })[0],
    ).toBe(expected);
  });
});

describe('language', () => {
  test.each([
    ['Greek', ['Πέτρα', 'Χώμα'], true],
    ['Czech', ['Dubová prkna', 'Násypka', 'Kámen', 'Pochodeň', 'Truhla'], true],
    ['kinds of item', ['beds', 'slabs', 'signs', 'fences', 'building blocks'], false],
    [
      'another mod',
      ['Framed Oak Panel', 'Stone Roof', 'Iron Window', 'Copper Lamp Post', 'Oak Table'],
      false,
    ],
    ['a few custom items', ['Widget', 'Gizmo'], false],
  ])('judges a list of %s names', async (_language, names, expected) => {
    const table = createTable(names.map((name) => [name, 1, 1, 0]));
    expect((await readText(table)).list.isOtherLanguage).toBe(expected);
  });
});

describe('a name beside an id', () => {
  test.each([
    ['3 Birch Planks (minecraft:planks)', { birch_planks: 3 }],
    ['3 Red Wool (minecraft:wool:14)', { red_wool: 3 }],
    ['3 Stone (othermod:stone)', { 'othermod:stone': 3 }],
    ['3 Stone minecraft:stone', { stone: 3 }],
    ['Thing (minecraft:dirt) x3', { dirt: 3 }],
    ['3 Granite (minecraft:stone)', {}],
  ])('reads %j', async (text, expected) => {
    expect(await importTargets(text)).toEqual(expected);
  });
});

describe('items in use', () => {
  const preferredItemIds = new Set(['custom:Flux Capacitor', 'minecraft:spruce_slab']);

  test('a custom item matches by its name', async () => {
    expect(await importTargets('3 flux capacitor', { preferredItemIds })).toEqual({
      'custom:Flux Capacitor': 3,
    });
  });

  test('a member of a family leads its suggestions', () => {
    const context = { catalog, itemSearch, scope: {}, preferredItemIds };
    expect(suggestItems({ name: 'slabs', candidateIds: [] }, 'en', context)[0]).toBe(
      'minecraft:spruce_slab',
    );
  });
});
