import type { ItemRules } from '../../items/item-rules.ts';
import { BOTTLED_FOODS, BOWL_FOODS } from './containers.ts';

export const itemRules: ItemRules = {
  blockStackSizes: { 1: 'cooking_pot skillet *_block' },
  itemStackSizes: { 16: `${BOWL_FOODS} ${BOTTLED_FOODS} horse_feed rotten_tomato`, 1: '*_knife' },
};
