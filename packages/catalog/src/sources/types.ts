import { type } from 'arktype';
import type { Language } from '../items/index.ts';

/** The destinations of a gathering trip, in display order. */
export const PLACE_IDS = [
  'underground',
  'forests',
  'plains',
  'swamps',
  'mountains',
  'deserts',
  'badlands',
  'oceans',
  'farms',
  'mobs',
  'villagers',
  'structures',
  'nether',
  'end',
  'otherDimensions',
  'base',
  'other',
  'unobtainable',
] as const;

export type PlaceId = (typeof PLACE_IDS)[number];

const textSchema = type({ en: 'string > 0', es: 'string > 0' });

const harvestToolSchema = type.enumerated(
  'pickaxe',
  'stone_pickaxe',
  'iron_pickaxe',
  'diamond_pickaxe',
  'axe',
  'shovel',
  'hoe',
);

const itemSourceSchema = type({
  kind: type.enumerated(
    'ore',
    'block',
    'crop',
    'mob',
    'trade',
    'barter',
    'fishing',
    'archaeology',
    'chest',
    'other',
    'unobtainable',
  ),
  /** A block, mob, villager profession or loot table id. */
  'from?': 'string',
  /** Further blocks of the same veins, such as an ore's deepslate form. */
  'otherBlocks?': 'string[]',
  place: type.enumerated(...PLACE_IDS),
  'dimension?': 'string',
  /** The richest first. Omitted when most of the dimension has the source. */
  'biomes?': 'string[]',
  /** The tool or enchantment that the drop requires, or else the tool that mines the block. */
  'tool?': harvestToolSchema.or("'silk_touch' | 'shears' | 'knife' | 'brush'"),
  /** The tool to enchant, when `tool` is `silk_touch`. */
  'harvestTool?': harvestToolSchema,
  /** Silk Touch works in place of `tool`. */
  'acceptsSilkTouch?': 'true',
  /** The enchantment that raises the yield. */
  'bonus?': "'fortune' | 'looting'",
  'isOccasional?': 'true',
  'minY?': 'number',
  'maxY?': 'number',
  'bestY?': 'number',
  /** Replaces `bestY` when many heights are equally rich. */
  'bestRange?': ['number', 'number'],
  /** Percentages of the peak density, for equal bands from `minY` up to `maxY`. */
  'densities?': 'number[]',
  /** A villager's level, from 1 to 5. */
  'level?': 'number',
  /** What `count` items cost. Omitted when the game rolls the price. */
  'price?': type({ itemId: 'string', count: 'number' }).array(),
  'count?': 'number',
  'note?': textSchema,
  /** Some field is from a pack's label table and not from the game's data. */
  'isModelLabelled?': 'true',
});

/** The sources that one pack adds, in all its game versions. */
export const sourceFileSchema = type({
  packId: 'string',
  gameVersions: 'string[]',
  names: type(['string', textSchema]).array(),
  sources: itemSourceSchema.array(),
  /** An item id, a bit mask over `gameVersions`, and indexes into `sources`. */
  items: type(['string', 'number', 'number[]']).array(),
});

export type LocalizedText = typeof textSchema.infer;
export type ItemSource = typeof itemSourceSchema.infer;
export type SourceFile = typeof sourceFileSchema.infer;

/** Where items are found in one game version, with one set of packs. */
export interface SourceBook {
  /** The usual way first. Empty when no source is known. */
  getSources(itemId: string): readonly ItemSource[];
  /** The place of the usual source, or `other` when no source is known. */
  getPlace(itemId: string): PlaceId;
  /** Takes a source's `from`, `dimension`, or one of its `biomes` or `otherBlocks`. */
  getName(id: string, language: Language): string;
}
