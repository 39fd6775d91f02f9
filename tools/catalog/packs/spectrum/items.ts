import type { ItemRules } from '../../items/item-rules.ts';

export const itemRules: ItemRules = {
  technicalItemPattern: /^spectrum:.+_spirit_sallow_vines_body$/,
  qualifiers: {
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
