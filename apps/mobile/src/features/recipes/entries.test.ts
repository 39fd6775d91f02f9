import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { loadRecipeBook } from '@village-planner/catalog/recipes';
import { describe, expect, it } from 'vitest';
import { listRecipeEntries, listUsageEntries, listVariantEntries } from './entries.ts';

const book = await loadRecipeBook({ gameVersion: '1.20.1', enabledPacks: ['create', 'ae2'] });

describe('listRecipeEntries', () => {
  it.each([
    ['minecraft:iron_ingot', 'minecraft:iron_ingot_from_smelting_raw_iron'],
    ['create:brass_ingot', 'create:mixing/brass_ingot'],
  ])('puts the usual recipe of %s first', (itemId, recipeId) => {
    expect(listRecipeEntries(book, itemId)[0].recipe.id).toBe(recipeId);
  });

  it('puts a requested recipe before the usual one', () => {
    const recipeId = 'minecraft:iron_ingot_from_nuggets';
    expect(listRecipeEntries(book, 'minecraft:iron_ingot', recipeId)[0].recipe.id).toBe(recipeId);
  });

  it('puts by-products last', () => {
    const { recipe } = listRecipeEntries(book, 'create:cogwheel').at(-1);
    expect(recipe.id).toBe('create:sequenced_assembly/precision_mechanism');
  });

  it('shows the note of all armor trims once', () => {
    const entries = listRecipeEntries(book, 'minecraft:iron_helmet');
    expect(entries.filter(({ recipe }) => recipe.process.id === 'minecraft:smithing')).toHaveLength(
      1,
    );
  });
});

describe('listUsageEntries', () => {
  it('states how much one run takes', () => {
    const entries = listUsageEntries(book, 'minecraft:iron_ingot');
    expect(entries.find(({ recipe }) => recipe.id === 'minecraft:hopper')).toMatchObject({
      amount: 5,
      isKept: false,
    });
  });

  it('marks a tool as kept', () => {
    const entries = listUsageEntries(book, 'ae2:silicon_press');
    expect(entries.find(({ recipe }) => recipe.id === 'ae2:inscriber/silicon_print').isKept).toBe(
      true,
    );
  });
});

describe('listVariantEntries', () => {
  const itemIds = listVariantEntries(book, loadItemCatalog(), 'minecraft:enchanted_book').map(
    ({ itemId }) => itemId,
  );

  it("lists the variants of the book's packs", () => {
    expect(new Set(itemIds.map((itemId) => itemId.split(':')[0]))).toEqual(
      new Set(['minecraft', 'create']),
    );
  });

  it('leaves out the variants of later versions', () => {
    expect(itemIds).not.toContain('minecraft:enchanted_book/lunge_3');
  });
});
