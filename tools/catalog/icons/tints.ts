import type { IconColors } from '../../icons/rendering/palette.ts';
import { containsWords } from './words.ts';

/** Maps words of an item's path to a colour. The first match applies. */
type ColorsByWords = Readonly<Record<string, string>>;

const DYE_COLORS = {
  light_blue: '#56b4e6',
  light_gray: '#a3a39d',
  dark_red: '#8a1f22',
  white: '#eef0f0',
  orange: '#ee8322',
  magenta: '#c74ebd',
  yellow: '#f3cf35',
  lime: '#80c71f',
  pink: '#f092b0',
  gray: '#5a6064',
  cyan: '#1c9c9f',
  aqua: '#4fe0dc',
  purple: '#8a38bb',
  blue: '#3d52bd',
  brown: '#835432',
  green: '#55801f',
  red: '#c2352c',
  black: '#2d2d34',
};

const TIER_COLORS = {
  basic: '#5fe08d',
  advanced: '#e8604c',
  elite: '#4cc3ee',
  ultimate: '#c273ee',
  creative: '#58585e',
};

const MANA_SOURCE_COLORS = {
  earth: '#3f9a3c',
  sea: '#2a86b4',
  sky: '#93d3ee',
  sun: '#f5c932',
  moon: '#d2dde4',
  blood: '#9c1616',
  infernal: '#ea4a22',
  void: '#5d2596',
  hallowed: '#efe8cb',
};

const FLUID_COLORS = {
  bioethanol: '#c2de6e',
  brine: '#f2e39a',
  chlorine: '#c4dd2c',
  deuterium: '#ee3d3d',
  ethene: '#e2c4f2',
  fusion_fuel: '#85218a',
  heavy_water: '#23308a',
  hydrofluoric_acid: '#b9c4b4',
  hydrogen_chloride: '#a0ebe2',
  hydrogen: '#f4f8fb',
  lithium: '#e8a21c',
  nutritional_paste: '#e972a5',
  oxygen: '#6fdcf7',
  superheated_sodium: '#d2905f',
  sodium: '#e2f6ec',
  steam: '#dfe4e8',
  sulfur_dioxide: '#a79a8a',
  sulfur_trioxide: '#cb6d6d',
  sulfuric_acid: '#8c8930',
  tritium: '#66f074',
  uranium_hexafluoride: '#819a62',
  uranium_oxide: '#dcef70',
};

const CAPACITY_COLORS = {
  '1k': '#e0863a',
  '4k': '#e8cf45',
  '16k': '#63cf52',
  '64k': '#3fb6e8',
  '256k': '#b368ea',
};

const PROCESSOR_COLORS = {
  calculation: '#8fbfee',
  engineering: '#3fe0cd',
  logic: '#f0c232',
  silicon: '#a98fb8',
  name: '#e6e6e6',
};

const UPGRADE_COLORS = {
  speed: '#e8584a',
  energy: '#55df7a',
  chemical: '#e8d13f',
  filter: '#e6e6e6',
  muffling: '#a97fe0',
  anchor: '#4aa8ee',
  stone_generator: '#a08f7a',
};

const GRADE_COLORS = {
  'basic|apprentice': '#c9ced3',
  'enchanted|adept|primalite': '#2fd0b8',
  'forbidden|wizard|hexium': '#8f2438',
  'heavenly|archmage|hallowsteel': '#f1ecb9',
};

interface TintRule {
  readonly itemIdPattern: RegExp;
  /** A primary tint replaces the accent too. */
  readonly role: 'primary' | 'accent';
  readonly colors: ColorsByWords;
}

const DYED_ITEM_PATTERNS = [
  /^ae2:.+_(paint_ball|cable)$/,
  /^botania:.+_(petal_block|mushroom|flower)$/,
  /^create:.+_(postbox|toolbox|seat|valve_handle|table_cloth)$/,
  /^mekanismadditions:/,
  /^primalmagick:(ritual_candle|stained)_/,
  /^spectrum:.+_head$/,
];

/** Families whose members differ in a colour that the mod applies in code or to very few pixels. */
const TINT_RULES: readonly TintRule[] = [
  ...DYED_ITEM_PATTERNS.map((itemIdPattern): TintRule => ({
    itemIdPattern,
    role: 'primary',
    colors: DYE_COLORS,
  })),
  { itemIdPattern: /^ae2:.+_cable$/, role: 'primary', colors: { fluix: '#8a63c9' } },
  { itemIdPattern: /^ae2:/, role: 'accent', colors: CAPACITY_COLORS },
  { itemIdPattern: /^ae2:.+_(press|processor)$/, role: 'accent', colors: PROCESSOR_COLORS },
  { itemIdPattern: /^mekanism:.+_fluid_tank$/, role: 'primary', colors: TIER_COLORS },
  { itemIdPattern: /^mekanism:upgrade_/, role: 'accent', colors: UPGRADE_COLORS },
  { itemIdPattern: /^mekanism:/, role: 'accent', colors: TIER_COLORS },
  { itemIdPattern: /^mekanism\w*:.+_bucket$/, role: 'primary', colors: FLUID_COLORS },
  {
    itemIdPattern: /^primalmagick:.*(font|pixie|arrow|ambrosia|shackles|humming)_/,
    role: 'primary',
    colors: MANA_SOURCE_COLORS,
  },
  {
    itemIdPattern: /^primalmagick:(mana_(injector|orb|relay)_|spelltome_|.+_spawn_egg$)/,
    role: 'primary',
    colors: GRADE_COLORS,
  },
];

/** Replaces the measured colours that the item's name determines. */
export function applyTint(itemId: string, [primary, secondary, accent]: IconColors): IconColors {
  for (const { role, colors } of TINT_RULES.filter((rule) => rule.itemIdPattern.test(itemId))) {
    const tint = Object.entries(colors).find(([words]) => containsWords(itemId, words))?.[1];
    if (tint !== undefined) return [role === 'primary' ? tint : primary, secondary, tint];
  }
  return [primary, secondary, accent];
}
