import { describe, expect, test } from 'vitest';
import { loadItemCatalog } from '../items-node/index.ts';
import { GAME_VERSIONS } from '../items/index.ts';
import { loadRecipeBook } from '../recipes/index.ts';
import { createPlan, listStations } from './index.ts';
import { createLines, planAmounts, shortenId } from './test-support/plans.ts';

function listMaterialIds(book, itemId) {
  const { materials } = createPlan(book, { lines: createLines({ [itemId]: 1 }) });
  return materials
    .filter(({ amount, toolAmount, fuelAmount }) => amount > toolAmount + fuelAmount)
    .map(({ resourceId }) => shortenId(resourceId))
    .sort();
}

function planEveryItem(book, scope, preferStonecutter) {
  const lines = loadItemCatalog()
    .listItems(scope)
    .flatMap(({ id }) => createLines({ [id]: 1 }));
  return createPlan(book, { lines, preferStonecutter });
}

describe.each(GAME_VERSIONS)('in %s with every pack', async (gameVersion) => {
  const book = await loadRecipeBook({ gameVersion });

  test.each([
    'coal',
    'diamond',
    'redstone',
    'oak_log',
    'andesite',
    'cobblestone',
    'wheat',
    'leather',
    'quartz',
    'terracotta',
    'dragon_breath',
    'netherite_upgrade_smithing_template',
  ])('%s is gathered', (itemId) => {
    expect(listMaterialIds(book, itemId)).toEqual([itemId]);
  });

  test.each([
    ['iron_ingot', ['raw_iron']],
    ['iron_nugget', ['raw_iron']],
    ['copper_block', ['raw_copper']],
    ['stone', ['cobblestone']],
    ['stick', ['oak_log']],
    ['sugar', ['sugar_cane']],
    ['bone_meal', ['bone']],
    ['netherite_ingot', ['ancient_debris', 'raw_gold']],
    [
      'potion/slowness',
      ['blaze_rod', 'brown_mushroom', 'nether_wart', 'sand', 'spider_eye', 'sugar_cane'],
    ],
    [
      'potion/harming',
      ['blaze_rod', 'brown_mushroom', 'nether_wart', 'sand', 'spider_eye', 'sugar_cane'],
    ],
    ['red_bed', ['oak_log', 'poppy', 'white_wool']],
  ])('%s is made from %j', (itemId, expectedIds) => {
    expect(listMaterialIds(book, itemId)).toEqual(expectedIds);
  });

  test.each([false, true])(
    'mods reroute no base-game item (stonecutter: %s)',
    async (preferStonecutter) => {
      const baseScope = { gameVersion, enabledPacks: ['minecraft'] };
      const baseBook = await loadRecipeBook(baseScope);
      const listRecipeIds = (scopedBook) =>
        planEveryItem(scopedBook, baseScope, preferStonecutter)
          .steps.map((step) => step.recipe.id)
          .sort();
      expect(listRecipeIds(book)).toEqual(listRecipeIds(baseBook));
    },
  );

  test.each([false, true])(
    'default recipes form no cycle (stonecutter: %s)',
    (preferStonecutter) => {
      expect([
        ...planEveryItem(book, { gameVersion }, preferStonecutter).graph.cycleBreakIds,
      ]).toEqual([]);
    },
  );
});

test.each(['1.20.1', '1.21.1', '26.4'])(
  'Mekanism enriches coal and redstone in %s',
  async (gameVersion) => {
    const book = await loadRecipeBook({ gameVersion });
    const { runCounts } = planAmounts(book, {
      'mekanism:ingot_steel': 64,
      'mekanism:alloy_infused': 64,
    });
    expect(runCounts).toMatchObject({
      'mekanism:enriched_carbon': 16,
      'mekanism:enriched_redstone': 8,
    });
  },
);

test('a machine is not made by undoing its variant', async () => {
  const book = await loadRecipeBook({ gameVersion: '26.4' });
  expect(listMaterialIds(book, 'ae2:charger')).toEqual(['raw_copper', 'raw_iron']);
});

describe('in 1.20.1', async () => {
  const book = await loadRecipeBook({ gameVersion: '1.20.1' });

  test.each([
    ['create:brass_ingot', ['create:raw_zinc', 'raw_copper']],
    ['create:cut_granite_brick_stairs', ['granite']],
    ['create:crushed_raw_iron', ['raw_iron']],
    ['create:cardboard', ['bamboo']],
    ['mekanism:nugget_steel', ['coal', 'raw_iron']],
    ['mekanism:block_osmium', ['mekanism:raw_osmium']],
    ['mekanism:hdpe_sheet', ['wheat']],
    ['ae2:fluix_crystal', ['ae2:certus_quartz_crystal', 'quartz', 'redstone']],
    ['ae2:silicon_press', ['ae2:silicon_press']],
    ['botania:red_petal', ['botania:red_mystical_flower']],
    ['botania:terrasteel_ingot', ['diamond', 'ender_pearl', 'raw_iron']],
    ['botania:brew_vial', ['botania:brew_vial']],
    ['spectrum:topaz_powder', ['spectrum:topaz_shard']],
    ['farmersdelight:rope', ['farmersdelight:straw']],
    ['farmersdelight:organic_compost', ['bone', 'dirt', 'farmersdelight:straw', 'rotten_flesh']],
    ['goety:cursed_ingot', ['raw_iron']],
    ['primalmagick:essence_crystal_sun', ['primalmagick:essence_dust_sun', 'quartz']],
  ])('%s is made from %j', (itemId, expectedIds) => {
    expect(listMaterialIds(book, itemId)).toEqual(expectedIds);
  });

  test('diamonds are enriched before they are infused', () => {
    expect(planAmounts(book, { 'mekanism:alloy_reinforced': 8 }).gather.diamond).toBe(2);
  });

  test("a mod's recipe takes that mod's own member of a tag", () => {
    const { plan } = planAmounts(book, { 'mekanism:dust_refined_obsidian': 1 });
    expect(listStations(plan).filter(({ itemId }) => !itemId.startsWith('mekanism:'))).toEqual([]);
  });
});
