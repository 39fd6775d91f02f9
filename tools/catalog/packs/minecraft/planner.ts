import type { PlannerRules } from '../../planner/rules.ts';

const DYED_WOOLS =
  'orange magenta light_blue yellow lime pink gray light_gray cyan purple blue brown green red black'
    .split(' ')
    .map((color) => `${color}_wool`);

const toItemId = (path: string) => `minecraft:${path}`;
const matchItem = (path: string) => new RegExp(`^minecraft:${path}$`);

export const plannerRules: PlannerRules = {
  gathered: [
    /^energy\/(?!minecraft:brewing_fuel$)/,
    /^fluid\/minecraft:(lava|water)$/,
    ...[
      'amethyst_block',
      'andesite',
      'coal',
      'cobbled_deepslate',
      'cobblestone',
      'diorite',
      'dragon_breath',
      'dripstone_block',
      'granite',
      'leaf_litter',
      'leather',
      'magma_block',
      'mud',
      'nether_wart_block',
      'packed_ice',
      'sulfur',
      'terracotta',
      'white_wool',
    ].map(matchItem),
  ],
  everydayMembers: [
    /^minecraft:bamboo$/,
    /^minecraft:oak_/,
    /^minecraft:stripped_oak_/,
    ...[
      'cobblestone',
      'stone',
      'sand',
      'glass',
      'glass_pane',
      'coal',
      'charcoal',
      'iron_ingot',
      'iron_nugget',
      'iron_bars',
      'quartz_block',
      'lapis_lazuli',
      'wheat',
      'wheat_seeds',
      'brown_mushroom',
    ].map(matchItem),
  ],
  preferredSources: [
    [/^minecraft:blue_dye$/, /:lapis_lazuli$/],
    [/^minecraft:(cyan|gray|orange|pink)_dye$/, /_dye$/],
    [/^minecraft:red_dye$/, /:poppy$/],
    [/^minecraft:yellow_dye$/, /:dandelion$/],
    [/^minecraft:mossy_(cobblestone|stone_bricks)$/, /:moss_block$/],
    [/^minecraft:potion\/(long_)?slowness$/, /\/(long_)?swiftness$/],
    [/^minecraft:potion\/(strong_)?harming$/, /\/(strong_)?poison$/],
    [/^minecraft:splash_potion\//, /:gunpowder$/],
    [/^minecraft:lingering_potion\//, /:dragon_breath$/],
    [/^minecraft:sugar$/, /:sugar_cane$/],
    [/[:_]nugget(_|$)/, /ingot/],
    [/[:_]ingot(_|$)/, /:raw_/],
  ],
  preferredProcessIds: ['minecraft:crafting', 'minecraft:smelting'],
  fallbackProcessIds: ['minecraft:stonecutting', 'minecraft:oxidizing'],
  laterStates: [/:(waxed|infested)_/],
  silkTouchItemIds: [
    'stone',
    'deepslate',
    'snow_block',
    'glowstone',
    'clay',
    'melon',
    'sea_lantern',
    'blue_ice',
  ].map(toItemId),
  farmItemIds: ['iron_ingot', 'gold_ingot', 'bone_meal', ...DYED_WOOLS].map(toItemId),
};
