import { describe, expect, test } from 'vitest';
import { GAME_LOCALES, getDisplayName, getLocaleLanguage } from '../items/index.ts';
import { suggestItem } from './index.ts';
import {
  catalog,
  createTable,
  importTargets,
  itemSearch,
  readText,
} from './test-support/import-text.ts';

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
  ])('matches %j', (name, expected) => {
    expect(importTargets(`5 ${name}`)).toEqual({ [expected]: 5 });
  });

  test.each(GAME_LOCALES)('matches every unique base game name in %s', (locale) => {
    const getGameName = (item) =>
      item.gameNames?.[locale]?.[0] ?? getDisplayName(item, getLocaleLanguage(locale));
    const itemsByName = Map.groupBy(
      catalog.listItems({ enabledPacks: ['minecraft'], gameVersion: '1.21.1' }),
      getGameName,
    );
    const items = [...itemsByName.values()].filter((namesakes) => namesakes.length === 1).flat();
    const table = createTable(items.map((item) => [getGameName(item), 1, 1, 0]));
    expect(readText(table).list.rows.map(({ itemId }) => itemId)).toEqual(
      items.map(({ id }) => id),
    );
  });

  test('matches an item of a pack that is off', () => {
    const scope = { enabledPacks: ['minecraft'] };
    expect(importTargets('5 cogwheels', { scope })).toEqual({ 'create:cogwheel': 5 });
  });

  test('prefers the enabled pack when two share a name', () => {
    const scope = { enabledPacks: ['minecraft', 'botania'] };
    expect(importTargets('5 Incense Stick', { scope })).toEqual({ 'botania:incense_stick': 5 });
  });
});

describe('near names', () => {
  test.each(['cobblestne', 'ston', 'glas', 'oak', 'stone (smooth)', 'Music Disc', 'Incense Stick'])(
    'does not match %j',
    (name) => {
      expect(readText(`5 ${name}`).list.rows).toMatchObject([{ name, itemId: null }]);
    },
  );

  test.each([
    ['cobblestne', 'minecraft:cobblestone'],
    ['iron', 'minecraft:iron_ingot'],
    ['glass (for the roof)', 'minecraft:glass'],
    ['Mena de carb\ufffdn', 'minecraft:coal_ore'],
    ['flux capacitor', undefined],
    ['', undefined],
  ])('suggests for %j', (name, expected) => {
    expect(suggestItem(name, 'en', { catalog, itemSearch, scope: {} })?.id).toBe(expected);
  });
});

describe('language', () => {
  test.each([
    ['Russian', ['Камень', 'Дубовые доски'], true],
    ['German', ['Sand', 'Bruchstein', 'Eichenholzbretter', 'Glasscheibe', 'Fackel', 'Truhe'], true],
    ['French', ['Pierre', 'Planches de chêne', 'Verre', 'Torche', 'Coffre', 'Sable'], true],
    [
      'another mod',
      ['Framed Oak Panel', 'Stone Roof', 'Iron Window', 'Copper Lamp Post', 'Oak Table'],
      false,
    ],
    ['a few custom items', ['Widget', 'Gizmo'], false],
  ])('judges a list of %s names', (_language, names, expected) => {
    const table = createTable(names.map((name) => [name, 1, 1, 0]));
    expect(readText(table).list.isOtherLanguage).toBe(expected);
  });
});
