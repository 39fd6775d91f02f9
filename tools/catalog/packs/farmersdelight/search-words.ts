import type { SearchRules } from '../../search/search-rules.ts';

export const searchRules: SearchRules = {
  packNames: 'FD, Farmer Delight',
  aliases: {
    cooking_pot: 'Cacerola',
    cutting_board: 'Chopping Board',
    hamburger: 'Burger',
    minced_beef: 'Ground Beef, Carne molida',
    skillet: 'Frying Pan',
  },
  keywords: {
    'Lettuce, Lechuga, Repollo': /^cabbage(_leaf|_seeds)?$/,
    'Oven, Cooker, Fogón': /^stove$/,
  },
};
