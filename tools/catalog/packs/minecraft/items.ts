import type { ItemRules } from '../../items/item-rules.ts';

/** What 1.21 released. */
const TRIALS_PATTERN = new RegExp(
  [
    'chiseled_copper|copper_(bulb|door|grate|trapdoor)|_tuff|tuff_|crafter|trial_|vault|ominous_',
    'breeze_|bogged_|:(bolt|flow|guster|scrape)_|heavy_core|mace|wind_charge',
    '/(oozing|weaving|infested|breach|density|wind_burst)',
  ].join('|'),
);

export const itemRules: ItemRules = {
  technicalItemPattern: /^minecraft:air$/,
  experimentalItemPatterns: {
    '1.20.4': TRIALS_PATTERN,
    '1.20.6': TRIALS_PATTERN,
    '1.21.3': /pale_|creaking_/,
  },
  aliases: {
    'minecraft:grass': 'minecraft:short_grass',
    'minecraft:scute': 'minecraft:turtle_scute',
    'minecraft:chain': 'minecraft:iron_chain',
  },
};
