import { END, NETHER, type Label } from '../../../item-sources/rules.ts';

/** Model-labelled. Terrain, structures and crops are code or templates, which the data lacks. */
export const naturalBlocks: Label[] = [
  {
    ids: 'stone',
    place: 'underground',
    note: { en: 'Anywhere above Y 0', es: 'En cualquier lugar sobre Y 0' },
  },
  {
    ids: 'deepslate',
    place: 'underground',
    note: { en: 'Anywhere below Y 0', es: 'En cualquier lugar bajo Y 0' },
  },
  {
    ids: 'grass_block',
    place: 'plains',
    note: { en: 'The surface of most biomes', es: 'La superficie de casi todos los biomas' },
  },
  {
    ids: 'dirt',
    place: 'plains',
    note: { en: 'Under grass, almost anywhere', es: 'Bajo el césped, casi en cualquier lugar' },
  },
  {
    ids: 'short_grass grass',
    place: 'plains',
    note: { en: 'Grows in most biomes', es: 'Crece en casi todos los biomas' },
  },
  { ids: 'sand sandstone', biomes: ['minecraft:desert', 'minecraft:beach'] },
  {
    ids: 'red_sand terracotta white_terracotta orange_terracotta yellow_terracotta brown_terracotta red_terracotta light_gray_terracotta red_sandstone',
    biomes: ['minecraft:badlands', 'minecraft:eroded_badlands', 'minecraft:wooded_badlands'],
  },
  {
    ids: 'gravel',
    place: 'underground',
    note: {
      en: 'Patches in caves, sea floors and gravelly hills',
      es: 'En cuevas, fondos marinos y colinas de grava',
    },
  },
  {
    ids: 'clay',
    place: 'swamps',
    biomes: ['minecraft:lush_caves', 'minecraft:swamp', 'minecraft:river'],
  },
  { ids: 'mud', biomes: ['minecraft:mangrove_swamp'] },
  {
    ids: 'podzol',
    biomes: [
      'minecraft:old_growth_pine_taiga',
      'minecraft:old_growth_spruce_taiga',
      'minecraft:bamboo_jungle',
    ],
  },
  {
    ids: 'coarse_dirt',
    biomes: [
      'minecraft:wooded_badlands',
      'minecraft:windswept_savanna',
      'minecraft:old_growth_pine_taiga',
    ],
  },
  { ids: 'mycelium', biomes: ['minecraft:mushroom_fields'] },
  {
    ids: 'snow_block',
    biomes: [
      'minecraft:snowy_slopes',
      'minecraft:grove',
      'minecraft:jagged_peaks',
      'minecraft:ice_spikes',
    ],
  },
  {
    ids: 'snow',
    biomes: ['minecraft:snowy_plains', 'minecraft:snowy_taiga', 'minecraft:snowy_slopes'],
  },
  {
    ids: 'ice',
    biomes: ['minecraft:frozen_river', 'minecraft:frozen_ocean', 'minecraft:snowy_plains'],
  },
  {
    ids: 'packed_ice',
    biomes: ['minecraft:ice_spikes', 'minecraft:frozen_peaks', 'minecraft:frozen_ocean'],
  },
  {
    ids: 'blue_ice',
    biomes: ['minecraft:frozen_ocean', 'minecraft:deep_frozen_ocean'],
    note: { en: 'At the base of icebergs', es: 'En la base de los icebergs' },
  },
  {
    ids: 'calcite',
    biomes: ['minecraft:stony_peaks'],
    note: {
      en: 'Stony peaks, and around amethyst geodes',
      es: 'Cumbres rocosas y alrededor de geodas de amatista',
    },
  },
  { ids: 'dripstone_block pointed_dripstone', biomes: ['minecraft:dripstone_caves'] },
  { ids: 'sulfur cinnabar', biomes: ['minecraft:sulfur_caves'] },
  {
    ids: 'obsidian',
    place: 'underground',
    note: { en: 'Pour water over a lava pool', es: 'Vierte agua sobre un lago de lava' },
  },
  {
    ids: 'obsidian',
    dimension: END,
    note: { en: 'The pillars of the main island', es: 'Los pilares de la isla principal' },
  },
  {
    ids: 'sculk sculk_vein sculk_sensor sculk_catalyst sculk_shrieker',
    biomes: ['minecraft:deep_dark'],
  },
  { ids: 'cobweb', place: 'structures', note: { en: 'Mineshafts', es: 'Minas abandonadas' } },
  {
    ids: 'prismarine prismarine_bricks dark_prismarine sea_lantern wet_sponge',
    place: 'oceans',
    note: { en: 'Ocean monuments', es: 'Monumentos oceánicos' },
  },
  { ids: 'kelp', biomes: ['minecraft:ocean', 'minecraft:cold_ocean', 'minecraft:lukewarm_ocean'] },
  { ids: 'seagrass', biomes: ['minecraft:ocean', 'minecraft:river', 'minecraft:swamp'] },
  { ids: 'sea_pickle *_coral *_coral_fan *_coral_block !dead_*', biomes: ['minecraft:warm_ocean'] },
  { ids: 'vine', biomes: ['minecraft:jungle', 'minecraft:swamp'] },
  {
    ids: 'bee_nest',
    biomes: [
      'minecraft:meadow',
      'minecraft:cherry_grove',
      'minecraft:plains',
      'minecraft:flower_forest',
    ],
  },
  {
    ids: 'brown_mushroom red_mushroom',
    place: 'forests',
    biomes: ['minecraft:old_growth_pine_taiga', 'minecraft:swamp', 'minecraft:mushroom_fields'],
  },
  {
    ids: 'creaking_heart pale_hanging_moss *_eyeblossom !potted_*',
    biomes: ['minecraft:pale_garden'],
  },
  { ids: 'shelf_mushroom', biomes: ['minecraft:dappled_forest'] },
  {
    ids: 'firefly_bush',
    biomes: ['minecraft:swamp', 'minecraft:mangrove_swamp', 'minecraft:river'],
  },
  {
    ids: '*_mushroom_block mushroom_stem',
    biomes: ['minecraft:dark_forest', 'minecraft:mushroom_fields'],
  },
  {
    ids: 'wheat',
    kind: 'crop',
    note: {
      en: 'Farm it; seeds come from grass',
      es: 'Cultívalo; las semillas salen de la hierba',
    },
  },
  {
    ids: 'carrots potatoes beetroots',
    kind: 'crop',
    note: {
      en: 'Farm it; village fields have some',
      es: 'Se cultiva; hay en los huertos de las aldeas',
    },
  },
  {
    ids: 'sugar_cane',
    kind: 'crop',
    note: { en: 'Grows beside water; farm it', es: 'Crece junto al agua; cultívala' },
  },
  {
    ids: 'pumpkin',
    kind: 'crop',
    note: { en: 'Patches on grassland; farm it', es: 'Crece en praderas; cultívala' },
  },
  {
    ids: 'melon bamboo cocoa',
    kind: 'crop',
    biomes: ['minecraft:jungle', 'minecraft:bamboo_jungle'],
    note: { en: 'Grows in jungles; farm it', es: 'Crece en junglas; se cultiva' },
  },
  {
    ids: 'netherrack',
    dimension: NETHER,
    note: { en: 'Almost everywhere', es: 'Casi en todas partes' },
  },
  {
    ids: 'glowstone',
    dimension: NETHER,
    note: { en: 'Hangs from ceilings', es: 'Cuelga de los techos' },
  },
  {
    ids: 'soul_sand soul_soil bone_block',
    dimension: NETHER,
    biomes: ['minecraft:soul_sand_valley'],
  },
  { ids: 'basalt blackstone', dimension: NETHER, biomes: ['minecraft:basalt_deltas'] },
  { ids: 'crimson_nylium weeping_vines', dimension: NETHER, biomes: ['minecraft:crimson_forest'] },
  { ids: 'warped_nylium twisting_vines', dimension: NETHER, biomes: ['minecraft:warped_forest'] },
  {
    ids: 'nether_wart',
    kind: 'crop',
    dimension: NETHER,
    note: {
      en: 'Fortress stairwells; farm it on soul sand',
      es: 'En fortalezas; se cultiva en arena de almas',
    },
  },
  {
    ids: 'nether_bricks',
    dimension: NETHER,
    note: { en: 'Fortresses', es: 'Fortalezas del Nether' },
  },
  {
    ids: 'gilded_blackstone',
    dimension: NETHER,
    note: { en: 'Bastion remnants', es: 'Bastiones en ruinas' },
  },
  {
    ids: 'crying_obsidian',
    place: 'structures',
    note: { en: 'Ruined portals', es: 'Portales en ruinas' },
  },
  { ids: 'end_stone', dimension: END, note: { en: 'Every island', es: 'Todas las islas' } },
  { ids: 'chorus_plant chorus_flower', dimension: END, biomes: ['minecraft:end_highlands'] },
  {
    ids: 'purpur_block purpur_pillar end_rod',
    dimension: END,
    note: { en: 'End cities', es: 'Ciudades del End' },
  },
  {
    ids: 'dragon_head',
    dimension: END,
    note: { en: 'The bow of an End ship', es: 'La proa de un barco del End' },
  },
];

/** Model-labelled. */
export const blockDetails: Label[] = [
  { ids: 'ancient_debris', bestY: 15 },
  {
    ids: 'amethyst_* *_amethyst_bud smooth_basalt',
    place: 'underground',
    note: { en: 'Amethyst geodes, below Y 30', es: 'Geodas de amatista, bajo Y 30' },
  },
  {
    ids: 'glow_lichen',
    place: 'underground',
    note: { en: 'Cave walls', es: 'Paredes de las cuevas' },
  },
  {
    ids: 'gold_ore deepslate_gold_ore',
    note: {
      en: 'Badlands have much more, from Y 32 up',
      es: 'Hay mucho más en las tierras baldías, desde Y 32',
    },
  },
  {
    ids: 'copper_ore deepslate_copper_ore',
    note: {
      en: 'Veins are larger in dripstone caves',
      es: 'Las vetas son mayores en las cuevas kársticas',
    },
  },
  {
    ids: '*emerald_ore',
    biomes: [
      'minecraft:jagged_peaks',
      'minecraft:frozen_peaks',
      'minecraft:stony_peaks',
      'minecraft:snowy_slopes',
      'minecraft:grove',
      'minecraft:meadow',
      'minecraft:cherry_grove',
      'minecraft:windswept_hills',
      'minecraft:windswept_gravelly_hills',
      'minecraft:windswept_forest',
    ],
  },
  {
    ids: 'spruce_log spruce_leaves',
    biomes: [
      'minecraft:taiga',
      'minecraft:old_growth_spruce_taiga',
      'minecraft:old_growth_pine_taiga',
      'minecraft:snowy_taiga',
      'minecraft:grove',
      'minecraft:windswept_forest',
    ],
  },
  {
    ids: 'acacia_log acacia_leaves',
    biomes: ['minecraft:savanna', 'minecraft:savanna_plateau', 'minecraft:windswept_savanna'],
  },
  {
    ids: 'iron_ore',
    note: { en: 'High mountains have even more', es: 'Hay aún más en las montañas altas' },
  },
  {
    ids: '*azalea_leaves rooted_dirt hanging_roots',
    place: 'forests',
    note: {
      en: 'Azalea trees, above lush caves',
      es: 'Árboles de azalea, sobre las cuevas frondosas',
    },
  },
];
