import type { ItemRules } from '../../items/item-rules.ts';

const GEMS = ['amethyst', 'citrine', 'moonstone', 'onyx', 'topaz'];

/** [path in 1.21.1, path in 1.20.1, the values for `*`] */
const RENAMES: [string, string, string[]?][] = [
  ['*_basalt_light', '*_basalt_lamp', GEMS],
  ['*_calcite_light', '*_calcite_lamp', GEMS],
  ['polished_*', '*_storage_block', GEMS],
  ['*_noxwood_pillar', '*_noxwood_beam', ['chestnut', 'ebony', 'ivory', 'slate']],
  ['resplendent_*', 'effulgent_*', ['bed', 'block', 'carpet', 'cushion', 'feather']],
  ['pure_*', 'refined_*', ['azurite', 'bloodstone', 'malachite']],
  ['*_floatblock', '*_fragment_block', ['paltaeria', 'stratine']],
  ['pyrite_tile_*', 'pyrite_tiles_*', ['slab', 'stairs', 'wall']],
  ['pyrite_paneling', 'pyrite_panneling'],
  ['bedrock_dust_block', 'bedrock_storage_block'],
  ['creature_detector', 'entity_detector'],
  ['enchanted_star_candy', 'purple_star_candy'],
  ['fabrication_chest', 'restocking_chest'],
  ['fanciful_tuff_ring', 'fanciful_stone_ring'],
  ['fox_red_head', 'fox_head'],
  ['parrot_red_blue_head', 'parrot_red_head'],
  ['parrot_yellow_blue_head', 'parrot_cyan_head'],
  ['enchanted_book/foundry_1', 'enchanted_book/autosmelt_1'],
  ['enchanted_book/sniping_*', 'enchanted_book/sniper_*', ['1', '2', '3', '4', '5']],
];

export const itemRules: ItemRules = {
  aliases: Object.fromEntries(
    RENAMES.flatMap(([newPath, path, values = ['']]) =>
      values.map((value) => [
        `spectrum:${newPath.replace('*', value)}`,
        `spectrum:${path.replace('*', value)}`,
      ]),
    ),
  ),
  technicalItemPattern: /^spectrum:.+_spirit_sallow_vines_body$/,
  qualifiers: {
    'spectrum:music_disc_alright': {
      en: "Radiarc – It'll be alright",
      es: "Radiarc – It'll be alright",
    },
    'spectrum:fusion_shrine_basalt': { en: 'Basalt', es: 'basalto' },
    'spectrum:fusion_shrine_calcite': { en: 'Calcite', es: 'calcita' },
    'spectrum:pedestal_all_basic': { en: 'CMY', es: 'CMY' },
    'spectrum:pedestal_basic_amethyst': { en: 'Amethyst', es: 'amatista' },
    'spectrum:pedestal_basic_citrine': { en: 'Citrine', es: 'citrino' },
    'spectrum:pedestal_basic_topaz': { en: 'Topaz', es: 'topacio' },
    'spectrum:pedestal_moonstone': { en: 'Moonstone', es: 'piedra lunar' },
    'spectrum:pedestal_onyx': { en: 'Onyx', es: 'ónice' },
  },
  blockStackSizes: {
    1: 'bottomless_bundle',
  },
  itemStackSizes: {
    16: 'bottle_of_*',
    1: `*_bident *_workstaff *_greatsword *_twinsword *_blade *_falchion *_lance *_rod *_circlet
       circlet_of_* *_gloves gloves_of_* *_pin *_cookbook* *_handbook *_structure_placer
       *ink_assortment *_palette artisans_atlas azuresque_dike_core bag_of_holding
       celestial_pocketwatch crafting_tablet dragon_talon dreamflayer guidebook heartsingers_reward
       ink_flask jeopardant knowledge_gem laurels_of_serenity multitool omni_accelerator paintbrush
       primordial_lighter staff_of_remembrance tuning_stamp`,
  },
};
