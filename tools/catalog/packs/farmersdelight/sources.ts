import { OVERWORLD, type SourceRules } from '../../item-sources/rules.ts';

/** Model-labelled. */
export const sourceRules: SourceRules = {
  injectedTablePrefixes: { 'chests/fd_': 'chests/' },
  blockDetails: [
    {
      ids: 'wild_carrots wild_onions',
      place: 'plains',
      biomes: undefined,
      note: {
        en: 'Grassy ground in temperate biomes',
        es: 'Suelos con hierba de biomas templados',
      },
    },
  ],
  naturalBlocks: [
    { ids: 'sandy_shrub', biomes: ['minecraft:beach'] },
    {
      ids: 'cabbages onions tomatoes rice rice_panicles',
      kind: 'crop',
      note: {
        en: 'Farm it; start from the wild plant',
        es: 'Se cultiva a partir de la planta silvestre',
      },
    },
  ],
  items: [
    {
      ids: 'straw',
      dimension: OVERWORLD,
      place: 'farms',
      tool: 'knife',
      note: { en: 'Cut grass, wheat or rice', es: 'Corta hierba, trigo o arroz' },
    },
    { ids: 'ham', kind: 'mob', from: 'minecraft:pig', dimension: OVERWORLD, tool: 'knife' },
  ],
  fallbackItems: [
    {
      ids: 'tree_bark',
      note: {
        en: 'Strip a log with an axe on a cutting board',
        es: 'Descorteza un tronco con un hacha en una tabla de cortar',
      },
    },
    { ids: 'debug_* rich_soil_farmland', kind: 'unobtainable' },
    {
      ids: 'rich_soil',
      place: 'farms',
      note: {
        en: 'Organic compost turns into it over time',
        es: 'El compost orgánico se convierte en ella con el tiempo',
      },
    },
    {
      ids: 'enchanted_book/*',
      note: {
        en: 'Enchant a book at an enchanting table',
        es: 'Encanta un libro en una mesa de encantamientos',
      },
    },
  ],
};
