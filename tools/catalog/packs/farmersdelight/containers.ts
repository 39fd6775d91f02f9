/** Paths, separated by white space, of the foods that come in a bowl. */
export const BOWL_FOODS = `bacon_and_eggs baked_cod_stew beef_stew bone_broth chicken_soup cooked_rice
  dog_food fish_stew fried_rice fruit_salad gleaming_salad grilled_salmon honey_glazed_ham
  mixed_salad mushroom_rice nether_salad noodle_soup onion_soup pasta_with_meatballs
  pasta_with_mutton_chop pumpkin_soup ratatouille roast_chicken roasted_mutton_chops shepherds_pie
  squid_ink_pasta steak_and_potatoes stuffed_pumpkin tomato_sauce vegetable_noodles vegetable_soup`;

export const BOTTLED_FOODS = 'apple_cider glow_berry_custard hot_cocoa melon_juice milk_bottle';

function listEntries(paths: string, containerId: string): [string, string][] {
  return paths.split(/\s+/).map((path) => [`farmersdelight:${path}`, containerId]);
}

export const CONTAINER_BY_ITEM_ID = Object.fromEntries([
  ...listEntries(BOWL_FOODS, 'minecraft:bowl'),
  ...listEntries(BOTTLED_FOODS, 'minecraft:glass_bottle'),
]);
