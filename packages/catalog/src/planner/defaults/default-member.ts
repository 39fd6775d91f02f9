import { findPackOfItem } from '../../items/index.ts';
import type { Ingredient, Recipe } from '../../recipes/index.ts';

/** Members that come first in some ingredient, with the plainer member that they are made from. */
const PLAIN_MEMBER_BY_FIRST_MEMBER: Readonly<Record<string, string>> = {
  'minecraft:chiseled_quartz_block': 'minecraft:quartz_block',
  'mekanism:dust_coal': 'minecraft:coal',
  'mekanism:dust_charcoal': 'minecraft:charcoal',
  'ae2:monitor': 'ae2:semi_dark_monitor',
  'ae2:cable_interface': 'ae2:interface',
  'ae2:cable_pattern_provider': 'ae2:pattern_provider',
  'ae2:white_smart_dense_cable': 'ae2:fluix_smart_dense_cable',
};

const COLOR_PATTERN =
  /[:_](white|orange|magenta|light_blue|yellow|lime|pink|light_gray|gray|cyan|purple|blue|brown|green|dark_red|red|black|aqua)(?=_|$)/;
const UNDYED_TOOLBOX_ID = 'create:brown_toolbox';
/** A dyeing recipe accepts every other color. */
const MIN_RECOLOR_MEMBER_COUNT = 15;

function getColor(itemId: string): string | undefined {
  return COLOR_PATTERN.exec(itemId)?.[1];
}

export function getDefaultMember({ key, members }: Ingredient): string {
  // These tags list the cut forms first and the natural stone last.
  if (key.startsWith('#create:stone_types/')) return members.at(-1) ?? members[0];
  const plainId = PLAIN_MEMBER_BY_FIRST_MEMBER[members[0]];
  return plainId !== undefined && members.includes(plainId) ? plainId : members[0];
}

/** True when `ingredient` is the recipe's own product in other colors. */
export function isRecolorIngredient(recipe: Recipe, { members }: Ingredient): boolean {
  const productId = recipe.outputs[0]?.resourceId;
  if (members.length < MIN_RECOLOR_MEMBER_COUNT || !productId || !getColor(productId)) return false;
  const family = productId.replace(COLOR_PATTERN, '');
  return members.some((id) => id !== productId && id.replace(COLOR_PATTERN, '') === family);
}

/** Dyeing starts from the undyed or white item, whatever colors the list has. */
export function getFixedMember(recipe: Recipe, ingredient: Ingredient): string | undefined {
  if (!isRecolorIngredient(recipe, ingredient)) return undefined;
  const { members } = ingredient;
  const isUndyed = (id: string) => !getColor(id) || id === UNDYED_TOOLBOX_ID;
  return members.find(isUndyed) ?? members.find((id) => getColor(id) === 'white');
}

/** The default member, unless that is another mod's and the recipe's own mod has a member too. */
export function getFallbackMember(recipe: Recipe, ingredient: Ingredient): string {
  const defaultId = getDefaultMember(ingredient);
  if (defaultId.startsWith('minecraft:')) return defaultId;
  const isOwnMember = (id: string) => findPackOfItem(id)?.id === recipe.packId;
  return [defaultId, ...ingredient.members].find(isOwnMember) ?? defaultId;
}
