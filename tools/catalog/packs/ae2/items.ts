import type { ItemRules } from '../../items/item-rules.ts';

const CABLE_PART = { en: 'Cable Part', es: 'pieza de cable' };

export const itemRules: ItemRules = {
  spanishCorrections: { 'ae2:black_smart_dense_cable': 'Cable ME denso inteligente negro' },
  technicalItemPattern:
    /^ae2:(debug_.+|cable_bus|matrix_frame|missing_content|paint|wrapped_generic_stack)$/,
  aliases: { 'ae2:me_chest': 'ae2:chest' },
  qualifiers: {
    'ae2:sky_stone_cable_energy_acceptor': CABLE_PART,
    'ae2:sky_stone_cable_interface': CABLE_PART,
    'ae2:sky_stone_cable_pattern_provider': CABLE_PART,

    'ae2:cable_energy_acceptor': CABLE_PART,
    'ae2:cable_interface': CABLE_PART,
    'ae2:cable_pattern_provider': CABLE_PART,
  },
  itemStackSizes: {
    1: `*_cutting_knife *_storage_cell_* creative_*_cell portable_* color_applicator
       entropy_manipulator matter_cannon memory_card network_tool view_cell wireless_*terminal`,
  },
};
