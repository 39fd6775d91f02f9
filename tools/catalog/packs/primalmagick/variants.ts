import { getPath } from '../../recipes/draft-builders.ts';
import {
  readItemData,
  type VariantContext,
  type VariantDraft,
  type VariantRules,
} from '../../recipes/variant-rules.ts';
import { listEnchantedBooks } from '../minecraft/variants/enchanted-books.ts';
import {
  addPotionModifier,
  getBasePotion,
  getPotionColor,
  POTION_PATTERN,
} from '../minecraft/variants/potions.ts';

const ENCHANTMENTS_BY_MAX_LEVEL = {
  1: 'enderport pondering regrowth',
  3: 'treasure',
  4: `aegis bounty bulwark disintegration essence_thief lucky_strike magick_protection rending
      reverberation soulpiercing verdant`,
  5: 'bludgeoning enderlock guillotine judgment lifesteal mana_efficiency spell_power',
};

function parseConcoction(itemId: string, data: string) {
  const type = /concoction_?type:(\w+)/i.exec(data)?.[1];
  const potion = POTION_PATTERN.exec(data)?.[1];
  if (!type || !potion) return undefined;
  const isDrink = type !== 'water' && type !== 'bomb';
  return { id: `${itemId}/${isDrink ? `${type}_` : ''}${potion}`, type, potion };
}

/** Each recipe starts from a container of water, its first ingredient. */
function listConcoctions({ names, listRecipeFiles }: VariantContext): VariantDraft[] {
  return listRecipeFiles('primalmagick:concocting')
    .flatMap((file) => [file.get('result'), ...file.get('ingredients').asArray().slice(0, 1)])
    .flatMap((stack) => {
      const baseItemId = stack.get('item', 'items', 'id').asId();
      const concoction = parseConcoction(baseItemId, readItemData(stack));
      if (!concoction) return [];
      const { id, type, potion } = concoction;
      const keys = [type, 'bomb'].map(
        (kind) =>
          `item.primalmagick.${getPath(baseItemId)}.${kind}.effect.${getBasePotion(potion)}`,
      );
      return {
        id,
        baseItemId,
        name: addPotionModifier(names.getName(...keys), potion),
        color: getPotionColor(potion),
      };
    });
}

export const variantRules: VariantRules = {
  listVariants: (context) => [
    ...listConcoctions(context),
    ...listEnchantedBooks(ENCHANTMENTS_BY_MAX_LEVEL, context),
  ],
  listVariantIds: (itemId, data) => [parseConcoction(itemId, data)?.id ?? []].flat(),
};
