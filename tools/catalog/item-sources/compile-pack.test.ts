import { describe, expect, it } from 'vitest';
import { compilePack } from './compile-pack.ts';
import { createDataPack } from './data-pack.ts';
import { OVERWORLD } from './rules.ts';

const GEM = 'minecraft:gem';
const ROCK = 'minecraft:rock';
const DIMENSION = {
  id: OVERWORLD,
  biomes: ['minecraft:desert', 'minecraft:plains'],
  minY: -64,
  maxY: 319,
};
const NATURAL_ROCK = { naturalBlocks: [{ ids: 'rock' }] };
const SILK_TOUCH = {
  condition: 'match_tool',
  predicate: { enchantments: [{ enchantment: 'silk_touch' }] },
};

function createTable(...entries) {
  return { pools: [{ rolls: 1, entries }] };
}

function createEntry(name, fields = {}) {
  return { type: 'item', name, ...fields };
}

/** `contentByPath` is relative to `data/minecraft/`, without extensions. */
function compileFiles(contentByPath, rules = {}) {
  const files = new Map(
    Object.entries(contentByPath).map(([path, content]) => [
      `data/minecraft/${path}.json`,
      content,
    ]),
  );
  const archive = {
    label: 'test.zip',
    listPaths: () => [...files.keys()],
    hasFile: (path) => files.has(path),
    readJson: (path) => files.get(path),
  };
  const itemIds = new Set([GEM, ROCK]);
  return compilePack({
    data: createDataPack(archive, []),
    rules,
    baseRules: rules,
    dimensions: [DIMENSION],
    itemIds,
    ownItemIds: itemIds,
    hasMob: () => true,
    hasRecipe: (itemId) => itemId === ROCK,
  });
}

describe('block drops', () => {
  it('ignores a block that only players place', () => {
    expect(compileFiles({ 'loot_table/blocks/rock': createTable(createEntry(ROCK)) }).size).toBe(0);
  });

  it.each([
    ['a list of conditions', { conditions: [SILK_TOUCH] }],
    ['a named condition', { condition: 'minecraft:tool/can_silk_touch' }],
  ])('requires Silk Touch only for the branch with %s', (_, fields) => {
    const children = [createEntry(ROCK, fields), createEntry(GEM)];
    const sources = compileFiles(
      { 'loot_table/blocks/rock': createTable({ type: 'alternatives', children }) },
      NATURAL_ROCK,
    );
    expect([sources.get(ROCK)[0].tool, sources.get(GEM)[0].tool]).toEqual([
      'silk_touch',
      undefined,
    ]);
  });

  it('reads the pickaxe tier from block tags', () => {
    const sources = compileFiles(
      {
        'loot_tables/blocks/rock': createTable(createEntry(GEM)),
        'tags/blocks/mineable/pickaxe': { values: [ROCK] },
        'tags/blocks/needs_iron_tool': { values: [ROCK] },
      },
      NATURAL_ROCK,
    );
    expect(sources.get(GEM)[0].tool).toBe('iron_pickaxe');
  });
});

describe('world generation', () => {
  const createFeatureFiles = (config) => ({
    'loot_table/blocks/rock': createTable(createEntry(ROCK)),
    'worldgen/biome/desert': { temperature: 2, features: [] },
    'worldgen/biome/plains': { temperature: 0.8, features: [] },
    'worldgen/placed_feature/patch': { feature: { type: 'simple_block', config }, placement: [] },
    'neoforge/biome_modifier/patch': {
      type: 'neoforge:add_features',
      biomes: DIMENSION.biomes,
      features: 'minecraft:patch',
    },
  });

  it('applies a biome modifier that removes a feature after those that add it', () => {
    const sources = compileFiles({
      'neoforge/biome_modifier/a': {
        type: 'neoforge:remove_features',
        biomes: 'minecraft:plains',
        features: 'minecraft:patch',
      },
      ...createFeatureFiles({ to_place: { id: ROCK } }),
    });
    expect(sources.get(ROCK)[0].biomes).toEqual(['minecraft:desert']);
  });

  it('ignores a block that a feature only stands on', () => {
    expect(compileFiles(createFeatureFiles({ can_be_placed_on: [ROCK] })).size).toBe(0);
  });
});

describe('mob drops', () => {
  it('ignores a drop that needs another mob as the killer', () => {
    const conditions = [{ condition: 'entity_properties', entity: 'killer', predicate: {} }];
    expect(
      compileFiles({ 'loot_table/entities/mole': createTable(createEntry(GEM, { conditions })) })
        .size,
    ).toBe(0);
  });
});

describe('labels', () => {
  it('marks an item as unobtainable only when it has no recipe', () => {
    const sources = compileFiles({}, { fallbackItems: [{ ids: '*', kind: 'unobtainable' }] });
    expect([...sources]).toEqual([
      [GEM, [{ kind: 'unobtainable', place: 'unobtainable', isModelLabelled: true }]],
    ]);
  });
});
