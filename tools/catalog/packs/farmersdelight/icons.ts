import type { IconRules } from '../../icons/icon-rules.ts';
import { DYE_COLORS } from '../../icons/tints.ts';

export const iconRules: IconRules = {
  shapes: {
    platter: /block/,
    bale: /rice_bag/,
    cauldron: /cooking_pot/,
    furnace: /stove/,
    carpet: /rug|mat/,
    granular_block: /compost/,
    flower: /wild_(?!rice)\w+/,
    grass: /wild_rice|panicle|^straw$|shrub/,
    plated_meal: /and|^roast_chicken$|glazed_ham$/,
    salad: /ratatouille/,
    soup: /(cooked|fried|mushroom)_rice|stuffed_pumpkin|dog_food|sauce/,
    core: /kelp_roll_slice|fried_egg/,
    pie: /cheesecake$/,
    melon_slice: /pumpkin_slice/,
    patty: /minced_beef/,
    bottle: /cider|juice/,
    cup: /cocoa/,
    dessert: /custard/,
    dough: /dough|dumplings|stuffed_potato/,
    fruit: /tomato$/,
    bulb: /^onion$/,
    seeds: /^rice$/,
    string: /^rope$|raw_pasta/,
    fabric: /^canvas$|net|bark/,
    pouch: /horse_feed/,
    meat: /^(smoked_)?ham/,
    hanging_sign: /hanging/,
  },
  tints: [
    { itemIdPattern: /_sign$/, role: 'primary', colors: DYE_COLORS },
    {
      itemIdPattern: /:(straw|milk)/,
      role: 'primary',
      colors: { straw: '#b99a4e', milk: '#f4f4ee' },
    },
    { itemIdPattern: /_crate$/, role: 'accent', colors: { cabbage: '#8fd05a' } },
  ],
};
