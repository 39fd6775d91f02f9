import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadItemCatalog } from '../items-node/index.ts';
import { createItemSearch } from './index.ts';

const { items } = loadItemCatalog();
const itemSearch = createItemSearch(items);

function searchIds(query, options = {}) {
  return itemSearch.search(query, { language: 'en', ...options }).map(({ id }) => id);
}

describe.each(['en', 'es'])('with the interface in %s', (language) => {
  test.each([
    ['the plain item', 'quartz', 'minecraft:quartz'],
    ['the plain item', 'cuarzo', 'minecraft:quartz'],
    ['the plain item', 'iron', 'minecraft:iron_ingot'],
    ['the plain item', 'mechanism', 'create:precision_mechanism'],
    ['the ingot of a metal', 'brass', 'create:brass_ingot'],
    ['a crystal, not its block', 'certus', 'ae2:certus_quartz_crystal'],
    ['the ingot of a metal', 'acero', 'mekanism:ingot_steel'],
    ['the oak variant', 'planks', 'minecraft:oak_planks'],
    ['the oak variant', 'puerta', 'minecraft:oak_door'],
    ['the white variant', 'concrete', 'minecraft:white_concrete'],
    ['a name without its accent', 'tuberia', 'create:fluid_pipe'],
    ['capitals and a decomposed accent', 'TUBERI\u0301A', 'create:fluid_pipe'],
    ['words in another order', 'planks oak', 'minecraft:oak_planks'],
    ['prefixes', 'prec mech', 'create:precision_mechanism'],
    ['a plural', 'torches', 'minecraft:torch'],
    ['a British name', 'grey wool', 'minecraft:gray_wool'],
    ['a Mexican name', 'piedra labrada', 'minecraft:cobblestone'],
    ['a model-translated name', 'varita oscura', 'goety:dark_wand'],
    ['an id', 'mekanism:ingot_osmium', 'mekanism:ingot_osmium'],
    ['a former id', 'minecraft:grass', 'minecraft:short_grass'],
    ['a pack and a word', 'botania incense stick', 'botania:incense_stick'],
    ['one of several namesakes', 'disc cat', 'minecraft:music_disc_cat'],
    ['a missing letter', 'dimond', 'minecraft:diamond'],
    ['an extra letter', 'hoppper', 'minecraft:hopper'],
    ['a wrong first letter', 'kobblestone', 'minecraft:cobblestone'],
    ['swapped letters', 'oka planks', 'minecraft:oak_planks'],
    ['an extra space', 'cobble stone', 'minecraft:cobblestone'],
    ['an extra space that also matches a longer name', 'red stone', 'minecraft:redstone'],
    ['a missing space', 'ironingot', 'minecraft:iron_ingot'],
  ])('ranks first %s: %j', (_description, query, expectedId) => {
    expect(searchIds(query, { language })[0]).toBe(expectedId);
  });
});

test('ranks every item first for its id', () => {
  const missedItems = items.filter(({ id }) => searchIds(id, { limit: 1 })[0] !== id);
  expect(missedItems.map(({ id }) => id)).toEqual([]);
});

test('ranks every base game item first for its English name', () => {
  const missedItems = items.filter(
    ({ id, packId, nameEn }) => packId === 'minecraft' && searchIds(nameEn, { limit: 1 })[0] !== id,
  );
  expect(missedItems.map(({ id }) => id)).toEqual([]);
});

test('keeps an item among the results at every keystroke of its name', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...items),
      fc.constantFrom('nameEn', 'nameEs'),
      fc.nat(),
      (item, field, length) => {
        const query = item[field].slice(0, 1 + (length % item[field].length));
        expect(searchIds(query).includes(item.id), query).toBe(true);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('finds an item after any one letter of its longest word is dropped', () => {
  fc.assert(
    fc.property(fc.constantFrom(...items), fc.nat(), ({ id, nameEn }, offset) => {
      const [word] = nameEn.match(/[a-z]+/gi).sort((left, right) => right.length - left.length);
      fc.pre(word.length >= 5);
      const index = offset % word.length;
      const query = nameEn.replace(word, word.slice(0, index) + word.slice(index + 1));
      expect(searchIds(query).includes(id), query).toBe(true);
    }),
    { seed: 2, numRuns: 500 },
  );
});

test("gives only the scope's packs", () => {
  expect(searchIds('cogwheel', { scope: { enabledPacks: ['minecraft'] } })).toEqual([]);
});

test("gives only the scope's game version", () => {
  expect(searchIds('crafter', { scope: { gameVersion: '1.20.1' } })).not.toContain(
    'minecraft:crafter',
  );
});

test('gives every item for a blank query', () => {
  expect(searchIds('  ')).toHaveLength(items.length);
});

test.each(['zzzzzz', '.*', '🧱', 'камень', 'x'.repeat(10_000)])(
  'gives nothing for query %#',
  (query) => {
    expect(searchIds(query)).toEqual([]);
  },
);

test('gives the same results from a partly built index', () => {
  const partlyBuiltSearch = createItemSearch(items);
  partlyBuiltSearch.advanceIndex();
  expect(partlyBuiltSearch.search('wand', { language: 'en' }).map(({ id }) => id)).toEqual(
    searchIds('wand'),
  );
});
