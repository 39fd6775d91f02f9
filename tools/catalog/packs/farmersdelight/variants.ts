import type { VariantRules } from '../../recipes/variant-rules.ts';
import { listEnchantedBooks } from '../minecraft/variants/enchanted-books.ts';

export const variantRules: VariantRules = {
  listVariants: (context) => listEnchantedBooks({ 3: 'backstabbing' }, context),
};
