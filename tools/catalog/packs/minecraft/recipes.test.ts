import { testFormats } from '../../recipes/test-support/format-cases.ts';
import { formats } from './recipes.ts';

testFormats(formats, {
  supported: [
    [
      'minecraft:brewing',
      '26.4',
      'minecraft:brewing/potion_awkward_phantom_membrane',
      '3 potion/awkward + 1 phantom_membrane + 1 energy/brewing_fuel -> 3 potion/slow_falling',
    ],
    [
      'minecraft:brewing',
      '1.20.1',
      'minecraft:brewing/potion_awkward_phantom_membrane',
      '3 potion/awkward + 1 phantom_membrane + 1 energy/brewing_fuel -> 3 potion/slow_falling',
    ],

    ['minecraft:crafting_shaped', '1.20.1', 'minecraft:bread', '3 wheat -> 1 bread'],
    [
      'minecraft:crafting_shaped',
      '26.2',
      'minecraft:torch',
      '1 coal|charcoal + 1 stick -> 4 torch',
    ],
    ['minecraft:crafting_shapeless', '1.21.1', 'minecraft:coal', '1 coal_block -> 9 coal'],
    [
      'minecraft:crafting_shapeless',
      '26.2',
      'minecraft:suspicious_stew_from_dandelion',
      '1 bowl + 1 brown_mushroom + 1 red_mushroom + 1 dandelion -> 1 suspicious_stew [Saturation]',
    ],
    [
      'minecraft:crafting_transmute',
      '26.2',
      'minecraft:red_shulker_box',
      '1 #shulker_boxes!red_shulker_box + 1 red_dye -> 1 red_shulker_box',
    ],
    [
      'minecraft:crafting_special_shulkerboxcoloring',
      '1.20.1',
      'minecraft:shulker_box_coloring/red',
      '1 shulker_box or 15 others + 1 red_dye -> 1 red_shulker_box',
    ],
    [
      'minecraft:crafting_special_suspiciousstew',
      '1.20.1',
      'minecraft:suspicious_stew',
      '1 bowl + 1 brown_mushroom + 1 red_mushroom + 1 #small_flowers -> 1 suspicious_stew',
    ],
    ['minecraft:smelting', '1.20.1', 'minecraft:brick', '1 clay_ball -> 1 brick'],
    ['minecraft:blasting', '26.2', 'minecraft:coal_from_blasting_coal_ore', '1 coal_ore -> 1 coal'],
    ['minecraft:smoking', '1.20.1', 'minecraft:cooked_cod_from_smoking', '1 cod -> 1 cooked_cod'],
    [
      'minecraft:campfire_cooking',
      '26.2',
      'minecraft:cooked_cod_from_campfire_cooking',
      '1 cod -> 1 cooked_cod',
    ],
    [
      'minecraft:stonecutting',
      '1.20.1',
      'minecraft:stone_slab_from_stone_stonecutting',
      '1 stone -> 2 stone_slab',
    ],
    [
      'minecraft:stonecutting',
      '26.2',
      'minecraft:tuff_slab_from_tuff_stonecutting',
      '1 tuff -> 2 tuff_slab',
    ],
    [
      'minecraft:smithing_transform',
      '26.2',
      'minecraft:netherite_axe_smithing',
      '1 netherite_upgrade_smithing_template + 1 diamond_axe + 1 #netherite_tool_materials -> 1 netherite_axe',
    ],
  ],
  dynamic: [
    [
      'minecraft:crafting_decorated_pot',
      '1.20.1',
      'minecraft:decorated_pot',
      'minecraft:decorated_pot',
    ],
    ['minecraft:crafting_dye', '26.2', 'minecraft:wolf_armor_dyed', 'minecraft:wolf_armor'],
    ['minecraft:crafting_imbue', '26.2', 'minecraft:tipped_arrow', 'minecraft:tipped_arrow'],
    ['minecraft:crafting_transmute', '26.2', 'minecraft:map_cloning', 'minecraft:filled_map'],
    [
      'minecraft:crafting_special_armordye',
      '1.20.1',
      'minecraft:armor_dye',
      'minecraft:leather_boots',
    ],
    [
      'minecraft:crafting_special_bannerduplicate',
      '26.2',
      'minecraft:red_banner_duplicate',
      'minecraft:red_banner',
    ],
    [
      'minecraft:crafting_special_bookcloning',
      '1.20.1',
      'minecraft:book_cloning',
      'minecraft:written_book',
    ],
    [
      'minecraft:crafting_special_firework_rocket',
      '1.20.1',
      'minecraft:firework_rocket',
      'minecraft:firework_rocket',
    ],
    [
      'minecraft:crafting_special_firework_star',
      '26.2',
      'minecraft:firework_star',
      'minecraft:firework_star',
    ],
    [
      'minecraft:crafting_special_firework_star_fade',
      '1.20.1',
      'minecraft:firework_star_fade',
      'minecraft:firework_star',
    ],
    [
      'minecraft:crafting_special_mapcloning',
      '1.20.1',
      'minecraft:map_cloning',
      'minecraft:filled_map',
    ],
    [
      'minecraft:crafting_special_mapextending',
      '26.2',
      'minecraft:map_extending',
      'minecraft:filled_map',
    ],
    [
      'minecraft:crafting_special_repairitem',
      '26.2',
      'minecraft:repair_item',
      'minecraft:iron_pickaxe',
    ],
    [
      'minecraft:crafting_special_shielddecoration',
      '1.20.1',
      'minecraft:shield_decoration',
      'minecraft:shield',
    ],
    [
      'minecraft:crafting_special_tippedarrow',
      '1.20.1',
      'minecraft:tipped_arrow',
      'minecraft:tipped_arrow',
    ],
    [
      'minecraft:smithing_trim',
      '1.20.1',
      'minecraft:eye_armor_trim_smithing_template_smithing_trim',
      'minecraft:eye_armor_trim_smithing_template',
    ],
  ],
});
