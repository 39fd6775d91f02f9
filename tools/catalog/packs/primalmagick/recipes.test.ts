import { testFormats } from '../../recipes/test-support/format-cases.ts';
import { formats } from './recipes.ts';

testFormats(formats, {
  supported: [
    [
      'primalmagick:shaped_arcane',
      '26.1.2',
      'primalmagick:arcanometer',
      '2 #c:ender_pearls + 3 #c:ingots/gold + 1 primalmagick:magitech_parts_enchanted + 1 #c:rods/wooden + 20 energy/primalmagick:earth + 20 energy/primalmagick:sea + 20 energy/primalmagick:sky + 20 energy/primalmagick:sun + 20 energy/primalmagick:moon -> 1 primalmagick:arcanometer',
    ],
    [
      'primalmagick:shapeless_arcane',
      '26.1.2',
      'primalmagick:adept_wand_gem_item',
      '1 #c:gems/diamond + 1 #primalmagick:essences/terrestrial_shards + 30 energy/primalmagick:earth + 30 energy/primalmagick:sea + 30 energy/primalmagick:sky + 30 energy/primalmagick:sun + 30 energy/primalmagick:moon -> 1 primalmagick:adept_wand_gem_item',
    ],
    [
      'primalmagick:runecarving',
      '26.1.2',
      'primalmagick:rune_absorb',
      '1 stone_slab + 1 #c:gems/lapis -> 1 primalmagick:rune_absorb',
    ],
    [
      'primalmagick:shapeless_tag',
      '26.1.2',
      'primalmagick:copper_grit_from_ore',
      '1 primalmagick:earthshatter_hammer kept + 1 #c:ores/copper -> 2 primalmagick:copper_grit',
    ],
    [
      'primalmagick:ritual',
      '26.1.2',
      'primalmagick:ambrosia_supreme_blood',
      '1 primalmagick:manafruit + 1 primalmagick:mana_prism + 1 primalmagick:essence_cluster_blood + 1 primalmagick:rune_absorb + 1 primalmagick:rune_self + 1 primalmagick:rune_power + 3 #primalmagick:ritual_candles kept + 1 primalmagick:ritual_lectern kept + 1 primalmagick:bloodletter kept + 1 primalmagick:celestial_harp kept + 200 energy/primalmagick:blood -> 1 primalmagick:ambrosia_supreme_blood',
    ],

    [
      'primalmagick:arcane_crafting_shaped',
      '1.20.1',
      'primalmagick:spirit_lantern',
      '8 #primalmagick:nuggets/hexium + 1 soul_torch + 10 energy/primalmagick:infernal -> 1 primalmagick:spirit_lantern',
    ],
    [
      'primalmagick:arcane_crafting_shaped',
      '1.21.1',
      'primalmagick:spirit_lantern',
      '8 #primalmagick:nuggets/hexium + 1 soul_torch + 10 energy/primalmagick:infernal -> 1 primalmagick:spirit_lantern',
    ],
    [
      'primalmagick:arcane_crafting_shapeless',
      '1.20.1',
      'primalmagick:essence_dust_sea_from_shard',
      '1 primalmagick:essence_shard_sea -> 4 primalmagick:essence_dust_sea',
    ],
    [
      'primalmagick:concocting',
      '1.20.1',
      'primalmagick:swiftness_elixir',
      '1 primalmagick:concoction/water + 1 primalmagick:essence_crystal_sky + 1 #forge:crops/nether_wart + 1 sugar + 9 energy/primalmagick:infernal -> 1 primalmagick:concoction/elixir_swiftness',
    ],
    [
      'primalmagick:crafting_shapeless_tag',
      '1.21.1',
      'primalmagick:tin_dust_from_ore',
      '1 primalmagick:earthshatter_hammer kept + 1 #c:ores/tin -> 2 mekanism:dust_tin',
    ],
    [
      'primalmagick:dissolution',
      '1.21.1',
      'primalmagick:sand_from_dissolving_gravel',
      '1 #c:gravels + 10 energy/primalmagick:earth -> 2 sand',
    ],
    [
      'primalmagick:dissolution_tag',
      '1.21.1',
      'primalmagick:tin_dust_from_dissolving_ore',
      '1 #c:ores/tin + 10 energy/primalmagick:earth -> 3 mekanism:dust_tin',
    ],
    [
      'primalmagick:ritual',
      '1.21.1',
      'primalmagick:sacred_shield',
      '1 primalmagick:hallowsteel_shield + 2 primalmagick:essence_shard_hallowed + 1 primalmagick:rune_hallowed + 1 primalmagick:mana_prism + 1 primalmagick:mana_salts + 2 primalmagick:celestial_harp kept + 40 energy/primalmagick:hallowed -> 1 primalmagick:sacred_shield [Bulwark II]',
    ],
    [
      'primalmagick:runecarving',
      '1.20.1',
      'primalmagick:rune_area',
      '1 stone_slab + 1 #forge:gems/lapis -> 1 primalmagick:rune_area',
    ],
  ],
  dynamic: [
    [
      'primalmagick:attune_mana_orb_special',
      '1.21.1',
      'primalmagick:attune_mana_orb',
      'primalmagick:mana_orb_adept',
    ],
    [
      'primalmagick:flying_carpet_dye_special',
      '1.20.1',
      'primalmagick:flying_carpet_dye',
      'primalmagick:flying_carpet',
    ],
    [
      'primalmagick:spellcrafting_special',
      '1.20.1',
      'primalmagick:spellcrafting',
      'primalmagick:spell_scroll_filled',
    ],
    [
      'primalmagick:static_book_cloning',
      '1.20.1',
      'primalmagick:static_book_cloning',
      'primalmagick:static_book',
    ],
    [
      'primalmagick:tiered_shield_decoration',
      '1.20.1',
      'primalmagick:tiered_shield_decoration',
      'primalmagick:hexium_shield',
    ],
    [
      'primalmagick:wand_assembly_special',
      '1.20.1',
      'primalmagick:wand_assembly',
      'primalmagick:modular_wand',
    ],
    [
      'primalmagick:wand_glamour_special',
      '1.20.1',
      'primalmagick:wand_glamour',
      'primalmagick:modular_staff',
    ],
    [
      'primalmagick:wand_inscription_special',
      '1.20.1',
      'primalmagick:wand_inscription',
      'primalmagick:modular_wand',
    ],
    [
      'primalmagick:warding_module_application',
      '1.20.1',
      'primalmagick:warding_module_application',
      'primalmagick:warding_module_basic',
    ],
    [
      'primalmagick:writable_book_crafting',
      '1.21.1',
      'primalmagick:writable_book_crafting',
      'minecraft:writable_book',
    ],
  ],
});
