import type { ItemRules } from '../../items/item-rules.ts';

export const itemRules: ItemRules = {
  technicalItemPattern: /^minecraft:air$/,
};
