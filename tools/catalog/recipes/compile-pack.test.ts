import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { describe, expect, it } from 'vitest';
import { compilePack } from './compile-pack.ts';
import { loadFormatRegistry } from './format-registry.ts';
import { createNameIndex } from './names/name-lookup.ts';
import { createResourceRegistry } from './resource-registry.ts';

const GAME_VERSION = '1.20.1';
const items = loadItemCatalog();
const formats = await loadFormatRegistry();

function createArchive(packId, files = {}) {
  return {
    packId,
    label: `${packId}.zip`,
    namespaces: [packId],
    gameVersion: GAME_VERSION,
    listPaths: () => Object.keys(files),
    hasFile: (path) => path in files,
    readJson: (path) => files[path],
  };
}

/** Compiles a mod with one recipe. `tagValues` holds each archive's entries for `#c:test`. */
function compileRecipeFile(fields, tagValues = {}) {
  const recipe = {
    type: 'crafting_shapeless',
    ingredients: ['minecraft:dirt'],
    result: { id: 'minecraft:stone' },
    ...fields,
  };
  const createTagFile = (name) => ({
    'data/c/tags/items/test.json': { values: tagValues[name] ?? [] },
  });
  const mod = createArchive('goety', { 'data/goety/recipes/test.json': recipe });
  const packArchives = [
    createArchive('minecraft', createTagFile('minecraft')),
    createArchive('create', createTagFile('create')),
    mod,
  ];
  const loaderTagArchives = [createArchive('forge', createTagFile('forge'))];
  return compilePack(mod, {
    formats: { ...formats, getPackFormats: () => ({ readers: {} }) },
    resources: createResourceRegistry({ packArchives, loaderTagArchives }, items, GAME_VERSION),
    names: createNameIndex(packArchives, items).getLookup(mod),
    packItemIds: new Set(),
    laterArchives: [],
    newerArchives: [],
  });
}

describe('errors', () => {
  it.each([
    [{ type: 'goety:teleporting' }, 'Unknown recipe type "goety:teleporting"'],
    [{ ingredients: [{ type: 'forge:custom' }] }, 'Unknown ingredient type "forge:custom"'],
    [{ conditions: [{ type: 'forge:custom' }] }, 'Unknown condition type "forge:custom"'],
    [{ ingredients: ['#c:missing'] }, '#c:missing resolves to nothing'],
    [{ ingredients: ['minecraft:missing'] }, 'minecraft:missing resolves to nothing'],
    [{ result: { id: 'goety:missing' } }, 'goety:missing resolves to nothing'],
    [{ result: { id: 'minecraft:stone', count: 0 } }, 'outputs must have positive integer amounts'],
    [{ result: { id: 'minecraft:stone', count: '2' } }, '$.result.count must be a number'],
    [
      { block_result: 'minecraft:sand' },
      'The reader of minecraft:crafting_shapeless did not use block_result',
    ],
    [
      { result: { id: 'minecraft:stone', bonus: 1 } },
      'The reader of minecraft:crafting_shapeless did not use result.bonus',
    ],
    [
      { ingredients: [{ item: 'minecraft:dirt', nbt: '{Wet:1b}' }] },
      'The reader of minecraft:crafting_shapeless did not use ingredients.nbt',
    ],
  ])('reports %j with its file', (fields, message) => {
    expect(compileRecipeFile(fields).errors).toEqual([
      expect.stringContaining(`goety.zip, data/goety/recipes/test.json: ${message}`),
    ]);
  });
});

it('accepts a field that a pack ignores', () => {
  expect(compileRecipeFile({ group: 'stones' }).errors).toEqual([]);
});

describe('omitted recipes', () => {
  it.each([
    { conditions: [{ type: 'forge:mod_loaded', modid: 'thermal' }] },
    { result: { id: 'thermal:tin_ingot' } },
    { ingredients: ['#c:test'] },
  ])('counts %j as needing another mod', (fields) => {
    const pack = compileRecipeFile(fields, {
      create: [{ id: 'thermal:tin_ingot', required: false }],
    });
    expect(pack).toMatchObject({
      recipes: [],
      errors: [],
      omittedCounts: { otherMod: 1, noProduct: 0 },
    });
  });

  it('counts a format without a product', () => {
    expect(compileRecipeFile({ type: 'ae2:matter_cannon' }).omittedCounts).toEqual({
      otherMod: 0,
      noProduct: 1,
    });
  });
});

it('compiles a condition that needs a mod to be absent', () => {
  const conditions = [{ type: 'forge:not', value: { type: 'forge:mod_loaded', modid: 'create' } }];
  expect(compileRecipeFile({ conditions }).recipes[0].condition).toEqual([{ create: false }]);
});

describe('merged tags', () => {
  const { recipes } = compileRecipeFile(
    { ingredients: ['#c:test'] },
    { create: ['minecraft:sand'], forge: ['minecraft:gravel'], minecraft: ['minecraft:dirt'] },
  );
  const { members } = recipes[0].inputs[0].ingredient;

  it('orders members by base game, loader and mod', () => {
    expect(members.map((member) => member.resourceId)).toEqual([
      'minecraft:dirt',
      'minecraft:gravel',
      'minecraft:sand',
    ]);
  });

  it('ties a member to the mod that adds it', () => {
    expect(members.at(-1).condition).toEqual([{ create: true }]);
  });
});
