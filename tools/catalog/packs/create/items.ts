import type { ItemRules } from '../../items/item-rules.ts';

export const itemRules: ItemRules = {
  spanishCorrections: { 'create:light_blue_postbox': 'Buzón azul claro' },
  technicalItemPattern: /^create:.+_backtank_placeable$/,
  nameKeys: [
    [/^create:cardboard_package_.+$/, 'item.create.package'],
    [/^create:rare_.+_package$/, 'item.create.rare_package'],
  ],
  qualifiers: {
    'create:mysterious_cuckoo_clock': { en: 'Mysterious', es: 'misterioso' },
  },
  seriesPatterns: [/^create:cardboard_package_(.+)$/, /^create:rare_(.+)_package$/],
  blockStackSizes: {
    1: '*_backtank',
  },
  itemStackSizes: {
    16: 'builders_tea',
    1: `*_contraption *sand_paper cardboard_package_* rare_*_package extendo_grip
       handheld_worldshaper incomplete_* linked_controller potato_cannon schedule schematic
       empty_schematic schematic_and_quill shopping_list super_glue unprocessed_obsidian_sheet
       wand_of_symmetry`,
  },
};
