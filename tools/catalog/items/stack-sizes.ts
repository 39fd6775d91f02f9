import { DEFAULT_STACK_SIZE, getItemPath } from '@village-planner/catalog/items';
import type { ItemRules, StackSizeRules } from './item-rules.ts';

// A mod sets stack sizes in its code, not in its data files, so rules infer them from ids.

const COMMON_BLOCK_RULES = { 16: '*_sign *_banner', 1: '*_bed' };

/** The kinds of item that the base game does not stack either. */
const COMMON_ITEM_RULES = {
  16: '*_sign *_armor_stand',
  1: `*_sword *_pickaxe *_axe *_shovel *_hoe *_shears *_bow *_crossbow *_trident *_spear *_shield
     *_fishing_rod *_helmet *_chestplate *_leggings *_boots *_elytra *_armor *_saddle *_bucket
     bucket_of_* *_boat *_minecart music_disc_* *_banner_pattern *_potion *_soup *_stew
     *wrench *_hammer *_dagger *_staff *_wand *goggles *_ring ring_of_* *_amulet *_pendant *_belt`,
};

function isMatch(globs: string, path: string): boolean {
  const alternatives = globs.trim().split(/\s+/).join('|').replaceAll('*', '.*');
  return new RegExp(`^(${alternatives})$`).test(path);
}

/** The largest stack size that matches `path`. */
function findStackSize(path: string, rules: StackSizeRules = {}): number | undefined {
  const match = Object.entries(rules).findLast(([, globs]) => isMatch(globs, path));
  return match && Number(match[0]);
}

/** A pack's own rules take precedence over the common ones. */
export function inferStackSize(itemId: string, isBlock: boolean, rules: ItemRules): number {
  const path = getItemPath(itemId);
  return (
    findStackSize(path, isBlock ? rules.blockStackSizes : rules.itemStackSizes) ??
    findStackSize(path, isBlock ? COMMON_BLOCK_RULES : COMMON_ITEM_RULES) ??
    DEFAULT_STACK_SIZE
  );
}
