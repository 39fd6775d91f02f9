import { describe, expect, test } from 'vitest';
import { loadItemCatalog } from '../../items-node/index.ts';
import { GAME_VERSIONS } from '../../items/index.ts';
import { loadRecipeBook } from '../../recipes/index.ts';
import { planAmounts } from '../test-support/plans.ts';

function listMaterialIds(book, itemId) {
  return Object.keys(planAmounts(book, { [itemId]: 1 }).gather).sort();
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
    ['red_bed', ['oak_log', 'poppy', 'white_wool']],
  ])('%s is made from %j', (itemId, expectedIds) => {
    expect(listMaterialIds(book, itemId)).toEqual(expectedIds);
  });

  test.each([false, true])(
    'mods reroute no base-game item (stonecutter: %s)',
    { timeout: 60_000 },
    async (preferStonecutter) => {
      const baseScope = { gameVersion, enabledPacks: ['minecraft'] };
      const baseBook = await loadRecipeBook(baseScope);
      const listRecipeIds = (scopedBook, itemId) =>
        planAmounts(scopedBook, { [itemId]: 1 }, { preferStonecutter })
          .plan.steps.map((step) => step.recipe.id)
          .sort();
      for (const { id } of loadItemCatalog().listItems(baseScope)) {
        expect(listRecipeIds(book, id), id).toEqual(listRecipeIds(baseBook, id));
      }
    },
  );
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
    expect(plan.stationItemIds.filter((id) => !id.startsWith('mekanism:'))).toEqual([]);
  });
});
