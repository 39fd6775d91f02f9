import type { PackFormats } from '../../../recipes/draft.ts';

const BIO_FUEL = 'mekanism:crushing/biofuel/';

/** 10.7.7 had a recipe for each plant. */
const MERGED_BIO_FUEL_RECIPES = {
  leaves: `acacia_leaves azalea_leaves birch_leaves cherry_leaves
    dark_oak_leaves flowering_azalea_leaves jungle_leaves mangrove_leaves
    oak_leaves spruce_leaves`,
  saplings: `acacia_sapling azalea birch_sapling cherry_sapling
    dark_oak_sapling flowering_azalea jungle_sapling mangrove_propagule
    oak_sapling spruce_sapling`,
  small_flowers: `allium azure_bluet blue_orchid cornflower
    dandelion lily_of_the_valley orange_tulip oxeye_daisy
    pink_tulip poppy red_tulip torchflower
    white_tulip wither_rose`,
  crops_tags: `beetroot cactus carrot cocoa_beans
    nether_wart potato wheat`,
  seeds: `beetroot_seeds melon_seeds pumpkin_seeds torchflower_seeds
    wheat_seeds`,
  mushrooms: 'brown_mushroom red_mushroom',
  mushroom_blocks: 'brown_mushroom_block mushroom_stem red_mushroom_block',
  fungus: 'crimson_fungus warped_fungus',
  berries: 'glow_berries sweet_berries',
  tall_flowers: `lilac peony pitcher_plant rose_bush
    sunflower`,
  vines: 'twisting_vines vine weeping_vines',
};

const RENAMED_TAGS = {
  '#mekanismadditions:plastic_fences/normal': '#c:fences/plastic',
  '#mekanismadditions:plastic_fence_gates/normal': '#c:fence_gates/plastic',
  '#mekanismadditions:plastic_slabs/glow': '#c:slabs/plastic/glow',
  '#mekanismadditions:plastic_slabs/normal': '#c:slabs/plastic',
  '#mekanismadditions:plastic_slabs/transparent': '#c:slabs/plastic/transparent',
  '#mekanismadditions:plastic_stairs/glow': '#c:stairs/plastic/glow',
  '#mekanismadditions:plastic_stairs/normal': '#c:stairs/plastic',
  '#mekanismadditions:plastic_stairs/transparent': '#c:stairs/plastic/transparent',
};

export const RELEASED_IDS: Partial<PackFormats> = {
  formerRecipeIds: Object.fromEntries(
    Object.entries(MERGED_BIO_FUEL_RECIPES).map(([path, formerPaths]) => [
      BIO_FUEL + path,
      formerPaths.split(/\s+/).map((formerPath) => BIO_FUEL + formerPath),
    ]),
  ),
  releasedIngredientKeys: Object.entries(RENAMED_TAGS).map((tags) => ['mekanism', ...tags]),
};
