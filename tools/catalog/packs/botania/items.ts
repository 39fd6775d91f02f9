import type { ItemRules } from '../../items/item-rules.ts';

export const itemRules: ItemRules = {
  technicalItemPattern: /^botania:root$/,
  genericNames: {
    'botania:brew_flask': 'Flask of Brew',
    'botania:brew_vial': 'Vial of Brew',
  },
  qualifiers: {
    'botania:tiny_planet_block': { en: 'Block', es: 'bloque' },
  },
  seriesPatterns: [/^botania:azulejo_(\d+)$/],
  itemStackSizes: {
    16: 'lens_*',
    6: '*_chakram',
    1: `*_pick *_rod *_cloak *_charm *_halo *_ring_greater ancient_will_* brew_* cosmetic_* horn_*
       pattern_* record_* astrolabe bauble_box black_hole_talisman cacophonium clip dice ender_hand
       flight_tiara flower_bag flugel_eye incense_stick infinite_fruit itemfinder king_key
       laputa_shard lexicon mana_bottle mana_gun mana_mirror mana_tablet monocle obedience_stick
       pinkinator sextant slime_bottle slingshot spawner_mover spell_cloth temperance_stone
       third_eye tiny_planet water_bowl`,
  },
};
