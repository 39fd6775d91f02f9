import type { SourceRules } from '../../item-sources/rules.ts';

/** The defaults of Mekanism's world configuration, from its `OreType` class. */
const veinByFeatureId: SourceRules['veinByFeatureId'] = {
  'mekanism:ore_tin_small': { minY: -20, maxY: 94, plateau: 0, blockCount: 14 * 4 },
  'mekanism:ore_tin_large': { minY: -32, maxY: 72, plateau: 0, blockCount: 12 * 9 },
  'mekanism:ore_osmium_upper': { minY: 72, maxY: 343, plateau: 8, blockCount: 65 * 7 },
  'mekanism:ore_osmium_middle': { minY: -32, maxY: 56, plateau: 0, blockCount: 6 * 9 },
  'mekanism:ore_osmium_small': { minY: -64, maxY: 64, plateau: Infinity, blockCount: 8 * 4 },
  'mekanism:ore_uranium_small': { minY: -64, maxY: 8, plateau: 0, blockCount: 4 * 4 },
  'mekanism:ore_uranium_buried': { minY: -88, maxY: -8, plateau: 16, blockCount: 7 * 9 },
  'mekanism:ore_fluorite_normal': { minY: -64, maxY: 23, plateau: Infinity, blockCount: 5 * 5 },
  'mekanism:ore_fluorite_buried': { minY: -64, maxY: 4, plateau: 0, blockCount: 3 * 13 },
  'mekanism:ore_lead_normal': { minY: -88, maxY: 64, plateau: 0, blockCount: 8 * 9 },
};

/** Model-labelled. */
export const sourceRules: SourceRules = {
  veinByFeatureId,
  blockDetails: [
    {
      ids: '*_ore',
      harvestTool: 'stone_pickaxe',
      note: {
        en: 'Heights follow the mod’s default settings',
        es: 'Alturas según los ajustes predeterminados del mod',
      },
    },
    {
      ids: 'block_salt',
      place: 'swamps',
      note: { en: 'Patches under water, like clay', es: 'Bajo el agua, como la arcilla' },
    },
  ],
  fallbackItems: [
    { ids: 'creative_* *_spawn_egg upgrade', kind: 'unobtainable' },
    {
      ids: 'aqua_* dark_red_*',
      note: {
        en: 'Needs a dye that another mod must add',
        es: 'Necesita un tinte que debe añadir otro mod',
      },
    },
  ],
};
