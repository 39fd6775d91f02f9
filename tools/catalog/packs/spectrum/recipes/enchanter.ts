import { createInput } from '../../../recipes/draft-builders.ts';
import type { FormatReader } from '../../../recipes/draft.ts';
import { defineShapelessFormat, extendFormat } from '../../../recipes/parsing/layouts.ts';
import { readInput, readOutput } from '../../../recipes/parsing/stacks.ts';
import { createBookStack } from '../../minecraft/variants/enchanted-books.ts';
import { ENCHANTER } from './processes.ts';

export const EXPERIENCE = 'energy/minecraft:experience';
const BOWL_COUNT = 8;

export const readEnchanter = extendFormat(defineShapelessFormat(ENCHANTER), (file) => ({
  inputs: [createInput(EXPERIENCE, file.get('required_experience').asNumber())],
}));

/** `levels[0]` is the cost of raising a book from level 1 to level 2. */
export const readEnchantmentUpgrade: FormatReader = (file, context) => {
  const enchantmentId = file.get('enchantment').asId();
  return file
    .get('levels')
    .asArray()
    .map((cost, index) => {
      const level = index + 1;
      const amount =
        cost.find('item_count')?.asNumber() ??
        cost.get('ingredient_count_per_bowl').asNumber() * BOWL_COUNT;
      return {
        idSuffix: `level_${level + 1}`,
        process: ENCHANTER,
        inputs: [
          readInput(createBookStack(enchantmentId, level), context),
          { ...readInput(cost, context), amount },
          createInput(EXPERIENCE, cost.get('experience').asNumber()),
        ],
        outputs: [readOutput(createBookStack(enchantmentId, level + 1), context)],
      };
    });
};
