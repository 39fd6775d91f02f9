import { END, NETHER, OVERWORLD, type SourceRules } from '../../item-sources/rules.ts';
import { blockDetails, naturalBlocks } from './sources/blocks.ts';
import { fallbackItems, items } from './sources/items.ts';
import { lootTables } from './sources/loot-tables.ts';
import { mobDetails } from './sources/mobs.ts';

/** Model-labelled. */
export const sourceRules: SourceRules = {
  dimensions: [
    {
      id: OVERWORLD,
      name: { en: 'Overworld', es: 'Mundo superior' },
      biomes: ['#minecraft:is_overworld'],
      minY: -64,
      maxY: 319,
      rockRanges: {
        'minecraft:stone_ore_replaceables': [0, 319],
        'minecraft:deepslate_ore_replaceables': [-64, 7],
      },
    },
    {
      id: NETHER,
      name: { en: 'The Nether', es: 'El Nether' },
      biomes: ['#minecraft:is_nether'],
      minY: 0,
      maxY: 127,
      place: 'nether',
    },
    {
      id: END,
      name: { en: 'The End', es: 'El End' },
      biomes: ['#minecraft:is_end'],
      minY: 0,
      maxY: 127,
      place: 'end',
    },
  ],
  biomePlaces: [
    { ids: '*_caves deep_dark', place: 'underground' },
    { ids: '*badlands', place: 'badlands' },
    { ids: 'desert beach', place: 'deserts' },
    { ids: '*ocean mushroom_fields', place: 'oceans' },
    { ids: '*forest *taiga *jungle *savanna* *grove pale_garden', place: 'forests' },
    { ids: '*swamp river', place: 'swamps' },
    { ids: '*_peaks snowy_* frozen_* windswept_* ice_spikes stony_shore', place: 'mountains' },
  ],
  lootTables,
  ignoredChests: 'chests/spawn_bonus_chest chests/trial_chambers/reward_*',
  naturalBlocks,
  blockDetails,
  ignoredBlocks: 'infested_* cave_vines_plant big_dripleaf_stem',
  mobDetails,
  ignoredMobs: 'giant illusioner player',
  items,
  fallbackItems,
  usualItemsByOrigin: {
    'minecraft:emerald_ore': 'emerald',
    'minecraft:fletcher': 'emerald',
    'minecraft:drowned': 'copper_ingot',
    'minecraft:cow': 'leather beef',
    'minecraft:pig': 'porkchop',
    'minecraft:chicken': 'feather',
    'minecraft:skeleton': 'bone arrow',
    'minecraft:zombie': 'rotten_flesh',
    'minecraft:creeper': 'gunpowder',
    'minecraft:spider': 'string spider_eye',
    'minecraft:guardian': 'prismarine_shard prismarine_crystals',
    'minecraft:rabbit': 'rabbit_foot',
    'minecraft:piglin': 'crying_obsidian',
    'minecraft:sculk_catalyst': 'sculk_catalyst',
    'minecraft:snow_block': 'snowball',
    'minecraft:short_grass': 'wheat_seeds',
    'minecraft:grass': 'wheat_seeds',
    'minecraft:oak_leaves': 'apple',
  },
};
