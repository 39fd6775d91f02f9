/** Ids with a model and a name that no player can hold: debug tools and parts of other blocks. */
const TECHNICAL_ITEM_PATTERNS = [
  /^minecraft:air$/,
  /^ae2:(debug_.+|cable_bus|matrix_frame|missing_content|paint|wrapped_generic_stack)$/,
  /^botania:root$/,
  /^create:.+_backtank_placeable$/,
  /^goety:(.+_wall_(hanging_)?sign|glow_light|soul_light)$/,
  /^mekanism:bounding_block$/,
  /^spectrum:.+_spirit_sallow_vines_body$/,
];

export function isTechnicalItem(itemId: string): boolean {
  return TECHNICAL_ITEM_PATTERNS.some((pattern) => pattern.test(itemId));
}

/** Language keys that do not follow from the id. `$1` and `$2` are the pattern's groups. */
const IRREGULAR_NAME_KEYS = [
  { pattern: /^(mekanism\w*):module_(.+_unit)$/, key: 'module.$1.$2' },
  { pattern: /^create:cardboard_package_.+$/, key: 'item.create.package' },
  { pattern: /^create:rare_.+_package$/, key: 'item.create.rare_package' },
  { pattern: /^primalmagick:static_book_.+$/, key: 'item.primalmagick.static_book' },
  {
    pattern: /^primalmagick:(.+)_armor_trim_smithing_template$/,
    key: 'trim_pattern.primalmagick.$1',
  },
];

/** The language keys that may hold the item's name, in order of preference. */
export function listNameKeys(itemId: string): string[] {
  const irregular = IRREGULAR_NAME_KEYS.find(({ pattern }) => pattern.test(itemId));
  if (irregular) return [itemId.replace(irregular.pattern, irregular.key)];
  const suffix = itemId.replace(':', '.');
  // The base game keeps an outdated name under the plain key, and the current one under `.new`.
  const keys = [`item.${suffix}.new`, `item.${suffix}`, `block.${suffix}`];
  return itemId.endsWith('_smithing_template')
    ? [...keys, 'item.minecraft.smithing_template']
    : keys;
}

/** English names of items that the game names at run time, from their contents. */
export const GENERIC_NAMES: Readonly<Record<string, string>> = {
  'botania:brew_flask': 'Flask of Brew',
  'botania:brew_vial': 'Vial of Brew',
  'goety:bone_shard': 'Bone Shard',
  'primalmagick:alchemical_bomb': 'Alchemical Bomb',
  'primalmagick:codex': 'Codex',
  'primalmagick:codex_creative': 'Creative Codex',
  'primalmagick:concoction': 'Concoction',
  'primalmagick:modular_staff': 'Modular Staff',
  'primalmagick:modular_wand': 'Modular Wand',
  'primalmagick:spell_scroll_filled': 'Spell Scroll',
};
