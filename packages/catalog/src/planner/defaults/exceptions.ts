/** Resources that have a recipe but that a survival player takes from the world. */
const GATHERED_IDS: ReadonlySet<string> = new Set([
  'fluid/minecraft:lava',
  'fluid/minecraft:water',
  'minecraft:amethyst_block',
  'minecraft:andesite',
  'minecraft:cobbled_deepslate',
  'minecraft:cobblestone',
  'minecraft:diorite',
  'minecraft:dripstone_block',
  'minecraft:granite',
  'minecraft:leaf_litter',
  'minecraft:leather',
  'minecraft:magma_block',
  'minecraft:nether_wart_block',
  'minecraft:packed_ice',
  'minecraft:sulfur',
  'minecraft:white_wool',
  'create:scorchia',
  'create:scoria',
  'mekanism:fluorite_gem',
  'mekanism:salt',
  'ae2:certus_quartz_crystal',
  'ae2:sky_stone_block',
  'spectrum:ash_flakes',
  'spectrum:bismuth_flake',
  'spectrum:blackslag',
  'spectrum:cobbled_blackslag',
  'spectrum:frostbite_essence',
  'spectrum:incandescent_essence',
  'spectrum:memory',
  'spectrum:paltaeria_fragments',
  'spectrum:slush',
  'spectrum:star_fragment',
  'spectrum:stratine_fragments',
  'primalmagick:humming_artifact_unattuned',
]);

/** Heads drop from mobs, pigments from colored leaves, and essence dust from a calcinator. */
const GATHERED_PATTERN = /^spectrum:\w+_(head|pigment)$|^primalmagick:essence_dust_/;

/**
 * For products whose recipes the general rules rank badly, an input or the process of the usual
 * recipe. The first entry that matches the product applies.
 */
const PREFERRED_SOURCES: readonly (readonly [product: RegExp, source: RegExp])[] = [
  [/^minecraft:blue_dye$/, /:lapis_lazuli$/],
  [/^minecraft:(cyan|gray|orange|pink)_dye$/, /_dye$/],
  [/^minecraft:red_dye$/, /:poppy$/],
  [/^minecraft:yellow_dye$/, /:dandelion$/],
  [/^minecraft:sugar$/, /:sugar_cane$/],
  [/^fluid\/create:honey$/, /:honey_bottle$/],
  [/^chemical\/mekanism:brine$/, /:rotary$/],
  [/^mekanism:bio_fuel$/, /:wheat$/],
  [/^mekanism:dust_charcoal$/, /:charcoal$/],
  [/^mekanism:sawdust$/, /:stick$/],
  [/^chemical\/mekanism:carbon$/, /:coal$/],
  [/^chemical\/mekanism:(diamond|refined_obsidian)$/, /:enriched_/],
  [/^ae2:fluix_\w+_cable$/, /:fluix_/],
  [/^ae2:semi_dark_monitor$/, /:quartz_glass$/],
  [/^botania:\w+_petal$/, /_mystical_flower$/],
  [/^spectrum:\w+_powder$/, /_shard$/],
  [/^spectrum:bismuth_crystal$/, /:bismuth_flake$/],
  [/^spectrum:incandescent_amalgam$/, /:incandescent_essence$/],
  [/^goety:(cursed_ingot|magic_emerald|empty_focus)$/, /:cursed_infuser$/],
  [/^primalmagick:essence_shard_/, /:essence_dust_/],
  [/^primalmagick:essence_crystal_/, /:essence_shard_/],
  [/[:_]nugget(_|$)/, /ingot/],
  [/[:_]ingot(_|$)/, /:raw_|:dust_steel$/],
];

export function isEnergyId(resourceId: string): boolean {
  return resourceId.startsWith('energy/');
}

export function isGathered(resourceId: string): boolean {
  return (
    GATHERED_IDS.has(resourceId) || GATHERED_PATTERN.test(resourceId) || isEnergyId(resourceId)
  );
}

export function findPreferredSourcePattern(resourceId: string): RegExp | undefined {
  return PREFERRED_SOURCES.find(([product]) => product.test(resourceId))?.[1];
}
