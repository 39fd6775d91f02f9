import { DEFAULT_STACK_SIZE, getItemPath } from '@village-planner/catalog/items';

// A mod sets stack sizes in its code, not in its data files, so these rules infer them from ids.

interface StackSizeRule {
  readonly stackSize: number;
  readonly pattern: RegExp;
}

/** `globs` are id paths separated by white space, in which `*` matches any text. */
function defineRule(stackSize: number, globs: string): StackSizeRule {
  const alternatives = globs.trim().split(/\s+/).join('|').replaceAll('*', '.*');
  return { stackSize, pattern: new RegExp(`^(${alternatives})$`) };
}

const COMMON_BLOCK_RULES = [defineRule(16, '*_sign *_banner'), defineRule(1, '*_bed')];

const PACK_BLOCK_RULES: Readonly<Record<string, readonly StackSizeRule[]>> = {
  create: [defineRule(1, '*_backtank')],
  mekanism: [defineRule(1, '*_energy_cube *_chemical_tank')],
  spectrum: [defineRule(1, 'bottomless_bundle')],
};

/** The kinds of item that the base game does not stack either. */
const COMMON_ITEM_RULES = [
  defineRule(16, '*_sign *_armor_stand'),
  defineRule(
    1,
    `*_sword *_pickaxe *_axe *_shovel *_hoe *_shears *_bow *_crossbow *_trident *_shield
     *_fishing_rod *_helmet *_chestplate *_leggings *_boots *_elytra *_armor *_saddle *_bucket
     bucket_of_* *_boat *_minecart music_disc_* *_banner_pattern *_potion *_soup *_stew
     *wrench *_hammer *_dagger *_staff *_wand *goggles *_ring ring_of_* *_amulet *_pendant *_belt`,
  ),
];

const PACK_ITEM_RULES: Readonly<Record<string, readonly StackSizeRule[]>> = {
  create: [
    defineRule(16, 'builders_tea'),
    defineRule(
      1,
      `*_contraption *sand_paper cardboard_package_* rare_*_package extendo_grip
       handheld_worldshaper incomplete_* linked_controller potato_cannon schedule schematic
       empty_schematic schematic_and_quill shopping_list super_glue unprocessed_obsidian_sheet
       wand_of_symmetry`,
    ),
  ],
  mekanism: [
    defineRule(
      1,
      `*_paxel atomic_disassembler canteen configuration_card configurator dictionary dosimeter
       energy_tablet flamethrower free_runners* gauge_dropper geiger_counter hazmat_* hohlraum
       jetpack* meka_tool mekasuit_* network_reader portable_* qio_drive_* robit scuba_*
       seismic_reader walkie_talkie`,
    ),
  ],
  ae2: [
    defineRule(
      1,
      `*_cutting_knife *_storage_cell_* creative_*_cell portable_* color_applicator
       entropy_manipulator matter_cannon memory_card network_tool view_cell wireless_*terminal`,
    ),
  ],
  botania: [
    defineRule(16, 'lens_*'),
    defineRule(6, '*_chakram'),
    defineRule(
      1,
      `*_pick *_rod *_cloak *_charm *_halo *_ring_greater ancient_will_* brew_* cosmetic_* horn_*
       pattern_* record_* astrolabe bauble_box black_hole_talisman cacophonium clip dice ender_hand
       flight_tiara flower_bag flugel_eye incense_stick infinite_fruit itemfinder king_key
       laputa_shard lexicon mana_bottle mana_gun mana_mirror mana_tablet monocle obedience_stick
       pinkinator sextant slime_bottle slingshot spawner_mover spell_cloth temperance_stone
       third_eye tiny_planet water_bowl`,
    ),
  ],
  spectrum: [
    defineRule(16, 'bottle_of_*'),
    defineRule(
      1,
      `*_bident *_workstaff *_greatsword *_twinsword *_blade *_falchion *_lance *_rod *_circlet
       circlet_of_* *_gloves gloves_of_* *_pin *_cookbook* *_handbook *_structure_placer
       *ink_assortment *_palette artisans_atlas azuresque_dike_core bag_of_holding
       celestial_pocketwatch crafting_tablet dragon_talon dreamflayer guidebook heartsingers_reward
       ink_flask jeopardant knowledge_gem laurels_of_serenity multitool omni_accelerator paintbrush
       primordial_lighter staff_of_remembrance tuning_stamp`,
    ),
  ],
  goety: [
    defineRule(64, 'empty_focus'),
    defineRule(
      1,
      `*_focus *_robe *_robe_* *_hat *_hat_* *_crown *_cape *_turban *_glove *_sash *_charm
       *_necklace *_monocle *_scythe *_blade *_mace *_scroll *_bag *brew grimoire_of_* pendant_of_*
       totem_of_* arca_compass cauldron_ladle focus_pack infernal_tome philosophers_stone
       stormlander`,
    ),
  ],
  primalmagick: [
    defineRule(64, 'sanguine_core_blank'),
    defineRule(
      1,
      `*_head *_chest *_legs *_feet grimoire* mana_orb_* sanguine_core_* spelltome_* alchemical_bomb
       arcanometer concoction dowsing_rod dream_vision_talisman enchanted_ink_and_quill
       flying_carpet magnifying_glass seascribe_pen tick_stick`,
    ),
  ],
};

/** The first matching rule wins, and a pack's own rules come before the common ones. */
export function inferStackSize(packId: string, itemId: string, isBlock: boolean): number {
  const rules = isBlock
    ? [...(PACK_BLOCK_RULES[packId] ?? []), ...COMMON_BLOCK_RULES]
    : [...(PACK_ITEM_RULES[packId] ?? []), ...COMMON_ITEM_RULES];
  const path = getItemPath(itemId);
  return rules.find(({ pattern }) => pattern.test(path))?.stackSize ?? DEFAULT_STACK_SIZE;
}
