import type { ItemRules } from '../../items/item-rules.ts';

export const itemRules: ItemRules = {
  spanishCorrections: { 'primalmagick:hallowood_wood': 'Leño de Madera Sagrada' },
  aliases: { 'primalmagick:marble': 'primalmagick:marble_raw' },
  nameKeys: [
    [/^primalmagick:static_book_.+$/, 'item.primalmagick.static_book'],
    [/^primalmagick:(.+)_armor_trim_smithing_template$/, 'trim_pattern.primalmagick.$1'],
  ],
  genericNames: {
    'primalmagick:alchemical_bomb': 'Alchemical Bomb',
    'primalmagick:codex': 'Codex',
    'primalmagick:codex_creative': 'Creative Codex',
    'primalmagick:concoction': 'Concoction',
    'primalmagick:modular_staff': 'Modular Staff',
    'primalmagick:modular_wand': 'Modular Wand',
    'primalmagick:spell_scroll_filled': 'Spell Scroll',
  },
  qualifiers: {
    'primalmagick:static_book_rare': { en: 'Rare', es: 'raro' },
    'primalmagick:static_book_uncommon': { en: 'Uncommon', es: 'poco común' },
  },
  itemStackSizes: {
    64: 'sanguine_core_blank',
    1: `*_head *_chest *_legs *_feet grimoire* mana_orb_* sanguine_core_* spelltome_* alchemical_bomb
       arcanometer concoction dowsing_rod dream_vision_talisman enchanted_ink_and_quill
       flying_carpet magnifying_glass seascribe_pen tick_stick`,
  },
};
