import { createInput, createOutput } from '../../../recipes/draft-builders.ts';
import type { FormatReader } from '../../../recipes/draft.ts';
import { describeEnchantment } from '../../../recipes/names/variants.ts';
import { defineShapelessFormat, extendFormat } from '../../../recipes/parsing/layouts.ts';
import { ENCHANTER } from './processes.ts';

export const EXPERIENCE = 'energy/minecraft:experience';
const ENCHANTED_BOOK = 'minecraft:enchanted_book';

export const readEnchanter = extendFormat(defineShapelessFormat(ENCHANTER), (file) => ({
  inputs: [createInput(EXPERIENCE, file.get('required_experience').asNumber())],
}));

/** `levels[0]` is the cost of raising a book from level 1 to level 2. */
export const readEnchantmentUpgrade: FormatReader = (file, { names }) => {
  const describeLevel = (level: number) =>
    describeEnchantment(file.get('enchantment').asId(), level, names);
  return file
    .get('levels')
    .asArray()
    .map((cost, index) => {
      const level = index + 1;
      return {
        idSuffix: `level_${level + 1}`,
        process: ENCHANTER,
        inputs: [
          { ...createInput(ENCHANTED_BOOK), variant: describeLevel(level) },
          createInput(cost.get('item').asId(), cost.get('item_count').asNumber()),
          createInput(EXPERIENCE, cost.get('experience').asNumber()),
        ],
        outputs: [{ ...createOutput(ENCHANTED_BOOK), variant: describeLevel(level + 1) }],
      };
    });
};
