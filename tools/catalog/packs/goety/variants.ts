import { createLabel } from '../../recipes/draft-builders.ts';
import type { VariantRules } from '../../recipes/variant-rules.ts';
import { listEnchantedBooks } from '../minecraft/variants/enchanted-books.ts';
import { createPotionVariant, POTION_FORMS } from '../minecraft/variants/potions.ts';

/** The defaults of Goety's settings. An enchantment with no such setting has its first level only. */
const ENCHANTMENTS_BY_MAX_LEVEL = {
  1: 'absorb fealty hardy magnet royalty',
  2: 'radius',
  3: 'burning duration potency wanting',
  5: 'soul_eater velocity',
  10: 'range',
};

const COLOR_BY_POTION = { climbing: '#8f7f6a', spasms: '#e6d94c' };

export const variantRules: VariantRules = {
  listVariants: (context) => [
    ...listEnchantedBooks(ENCHANTMENTS_BY_MAX_LEVEL, context),
    ...Object.entries(COLOR_BY_POTION).flatMap(([potion, color]) =>
      POTION_FORMS.map((form) => ({
        ...createPotionVariant('goety', form, potion, context.names),
        color,
      })),
    ),
  ],
  dataLabels: [[/Pure:1b/, () => createLabel('Pure', 'Pura')]],
};
