import { createLabel } from '../../recipes/draft-builders.ts';
import type { VariantRules } from '../../recipes/variant-rules.ts';
import {
  describeEnchantment,
  ENCHANTED_BOOK,
  ENCHANTMENT_PATTERN,
  getBookId,
  listEnchantedBooks,
} from './variants/enchanted-books.ts';
import { getPotionName, listPotions, POTION_PATTERN } from './variants/potions.ts';

const ENCHANTMENTS_BY_MAX_LEVEL = {
  1: 'aqua_affinity binding_curse channeling flame infinity mending multishot silk_touch vanishing_curse',
  2: 'fire_aspect frost_walker knockback punch',
  3: `depth_strider fortune looting loyalty luck_of_the_sea lunge lure quick_charge respiration
      riptide soul_speed sweeping swift_sneak thorns unbreaking wind_burst`,
  4: 'blast_protection breach feather_falling fire_protection piercing projectile_protection protection',
  5: 'bane_of_arthropods density efficiency impaling power sharpness smite',
};

export const variantRules: VariantRules = {
  listVariants: (context) => [
    ...listPotions(context.names),
    ...listEnchantedBooks(ENCHANTMENTS_BY_MAX_LEVEL, context),
  ],
  listVariantIds(itemId, data, packId) {
    const [, enchantmentId, level] = ENCHANTMENT_PATTERN.exec(data) ?? [];
    if (itemId === ENCHANTED_BOOK && enchantmentId) {
      return [
        getBookId(enchantmentId, Number(level)),
        getBookId(enchantmentId, Number(level), packId),
      ];
    }
    const potion = POTION_PATTERN.exec(data)?.[1];
    return potion && itemId.startsWith('minecraft:') ? [`${itemId}/${potion}`] : [];
  },
  dataLabels: [
    [POTION_PATTERN, ([potion = ''], names) => getPotionName('potion', potion, names)],
    [
      ENCHANTMENT_PATTERN,
      ([id = '', level], names) =>
        names.hasName(`enchantment.${id}`)
          ? describeEnchantment(id, Number(level), names)
          : undefined,
    ],
    [/stew_effects:\[\{[^}]*id:([\w:]+)/, ([id], names) => names.getName(`effect.${id}`)],
    [/SkullOwner:(\w+)/, ([owner = '']) => createLabel(owner, owner)],
    [/unstable:true/, () => createLabel('Unstable', 'Inestable')],
  ],
};
