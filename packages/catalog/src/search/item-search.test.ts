import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadItemCatalog } from '../items-node/index.ts';
import { createItemSearch } from './index.ts';
import { SEARCH_WORDS } from './search-words.ts';
import { SYNONYMS } from './synonyms.ts';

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
    ['a former name', 'hardened clay', 'minecraft:terracotta'],
    ['a former name of a family', 'red stained clay', 'minecraft:red_terracotta'],
    ['a former Spanish name', 'arcilla endurecida', 'minecraft:terracotta'],
    ['an alias', 'iron pressure plate', 'minecraft:heavy_weighted_pressure_plate'],
    ['a type of item', 'applied energistics cable', 'ae2:fluix_glass_cable'],
    ['an enchantment', 'silk touch', 'minecraft:enchanted_book/silk_touch_1'],
    ['a synonym', 'powdered snow', 'minecraft:powder_snow_bucket'],
    ['an alias', 'daylight sensor', 'minecraft:daylight_detector'],
    ['an alias', 'redstone wire', 'minecraft:redstone'],
    ['an alias', 'iron plate', 'create:iron_sheet'],
    ['an unfinished alias', 'mesa de craf', 'minecraft:crafting_table'],
    ['a variant', 'mending', 'minecraft:enchanted_book/mending_1'],
    ['a level in digits', 'sharpness 5', 'minecraft:enchanted_book/sharpness_5'],
    ['a potion by its effect', 'splash speed potion', 'minecraft:splash_potion/swiftness'],
    ['the base of many variants', 'enchanted book', 'minecraft:enchanted_book'],
    ['slang', 'cobble', 'minecraft:cobblestone'],
    ['slang within a name', 'diamond pick', 'minecraft:diamond_pickaxe'],
    ['a British spelling in a mod', 'grey toolbox', 'create:gray_toolbox'],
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

test('keeps an item among the results at every keystroke of its name', async () => {
  await fc.assert(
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

test('finds an item after any one letter of its longest word is dropped', async () => {
  await fc.assert(
    fc.property(fc.constantFrom(...items), fc.nat(), ({ id, nameEn }, offset) => {
      const [word] = nameEn.match(/[a-z]+/gi).sort((left, right) => right.length - left.length);
      fc.pre(word.length >= 5);
      const index = offset % word.length;
      const typo = word.slice(0, index) + word.slice(index + 1);
      // A typo that spells another item's word, as "tick" for "stick", is taken as written.
      fc.pre(!itemSearch.isKnownWord(typo.toLowerCase()));
      const query = nameEn.replace(word, typo);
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

test.each([
  ['battery', 'mekanism:basic_energy_cube'],
  ['baterías', 'mekanism:energy_tablet'],
  ['chunk loader', 'mekanism:dimensional_stabilizer'],
  ['backpack', 'mekanism:personal_chest'],
])("finds an item by its mod's keyword %j", (query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

test.each([
  ['primal magick wand', /^primalmagick:.*wand/],
  ['wand primal mag', /^primalmagick:.*wand/],
  ['applied energistics cable', /^ae2:/],
  ['Applied Energistics 2 cable', /^ae2:/],
  ['mek cable', /^mekanism:.*cable/],
])("takes a mod's name as a word in %j", (query, expectedPattern) => {
  expect(searchIds(query)[0]).toMatch(expectedPattern);
});

describe('substances', () => {
  test('are found on request', () => {
    expect(searchIds('fissile fuel', { includesSubstances: true })[0]).toBe(
      'chemical/mekanism:fissile_fuel',
    );
  });

  test('are left out by default', () => {
    expect(searchIds('fissile fuel')).not.toContain('chemical/mekanism:fissile_fuel');
  });

  test('rank below the item that their name usually means', () => {
    expect(searchIds('gold', { includesSubstances: true })[0]).toBe('minecraft:gold_ingot');
  });
});

describe('findEqualNames', () => {
  test.each([
    ['Hardened Clay', 'minecraft:terracotta'],
    ['light grey stained clay', 'minecraft:light_gray_terracotta'],
    ['cobble stairs', 'minecraft:cobblestone_stairs'],
    ['iron plates', 'create:iron_sheet'],
  ])('marks %j as an alias', (text, id) => {
    expect(itemSearch.findEqualNames(text)).toMatchObject([{ item: { id }, isAlias: true }]);
  });

  test.each(['battery', 'fissile fuel'])('gives no item for %j, which identifies none', (text) => {
    expect(itemSearch.findEqualNames(text)).toEqual([]);
  });
});

test('has only synonyms that some name uses', () => {
  const unusedWords = [...SYNONYMS.values()].flat().filter((word) => !itemSearch.isKnownWord(word));
  expect(unusedWords).toEqual([]);
});

test('has no alias that is also a name or an alias of another item of its pack', () => {
  const ambiguousAliases = items.flatMap(({ id, packId }) =>
    (SEARCH_WORDS.aliases.get(id) ?? []).filter((alias) =>
      itemSearch
        .findEqualNames(alias)
        .some(({ item, isExact }) => isExact && item.packId === packId && item.id !== id),
    ),
  );
  expect(ambiguousAliases).toEqual([]);
});
