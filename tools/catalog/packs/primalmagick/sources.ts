import { NETHER, OVERWORLD, type SourceRules } from '../../item-sources/rules.ts';

/** Model-labelled. */
export const sourceRules: SourceRules = {
  lootTables: [
    {
      ids: 'gameplay/treefolk_bartering',
      kind: 'other',
      name: { en: 'Barter with treefolk', es: 'Trueque con hombres árbol' },
    },
    {
      ids: 'gameplay/library/archaeology',
      kind: 'archaeology',
      name: { en: 'Ancient Library', es: 'Biblioteca antigua' },
    },
    {
      ids: 'gameplay/library/forbidden',
      kind: 'chest',
      dimension: NETHER,
      name: { en: 'Forbidden Library', es: 'Biblioteca prohibida' },
    },
    {
      ids: 'gameplay/library/* !gameplay/library/*/*',
      kind: 'chest',
      name: { en: 'Ancient Library', es: 'Biblioteca antigua' },
    },
  ],
  naturalBlocks: [
    {
      ids: 'infused_stone_*',
      place: 'structures',
      note: { en: 'Under primal shrines', es: 'Bajo los santuarios primordiales' },
    },
    {
      ids: 'hallowood_log hallowood_leaves',
      kind: 'crop',
      note: { en: 'Grow a hallowood sapling', es: 'Cultiva un brote de este árbol' },
    },
    {
      ids: 'hydromelon',
      kind: 'crop',
      note: { en: 'Grow it from its seeds', es: 'Se cultiva con sus semillas' },
    },
    {
      ids: 'synthetic_*_cluster *_synthetic_*_bud',
      place: 'farms',
      note: { en: 'Grows on its budding block', es: 'Crece en su brotador' },
    },
  ],
  items: [
    {
      ids: 'observation_notes theory_notes',
      note: {
        en: 'Write them at a research table',
        es: 'Se escriben en una mesa de investigación',
      },
    },
    {
      ids: 'essence_dust_*',
      note: {
        en: 'Break down items in an essence furnace or a calcinator',
        es: 'Descompón objetos en un horno de esencias o un calcinador',
      },
    },
  ],
  fallbackItems: [
    { ids: '*_spawn_egg *creative* ancient_font_* tick_stick', kind: 'unobtainable' },
    {
      ids: 'bloody_flesh',
      dimension: OVERWORLD,
      place: 'mobs',
      note: {
        en: 'Dropped by villagers, illagers and witches',
        es: 'La sueltan aldeanos, maldeanos y brujas',
      },
    },
    { ids: 'blood_notes', kind: 'mob', from: 'minecraft:evoker', dimension: OVERWORLD },
    {
      ids: 'four_leaf_clover',
      dimension: OVERWORLD,
      place: 'plains',
      isOccasional: true,
      note: { en: 'Break grass', es: 'Rompe hierba' },
    },
    {
      ids: 'humming_artifact_unattuned lore_tablet_fragment',
      dimension: OVERWORLD,
      place: 'structures',
      note: {
        en: 'Loot in the base game’s structures',
        es: 'Botín de las estructuras del juego base',
      },
    },
    {
      ids: 'mystical_relic_fragment',
      dimension: OVERWORLD,
      place: 'mobs',
      isOccasional: true,
      note: { en: 'Dropped by hostile mobs', es: 'Lo sueltan criaturas hostiles' },
    },
    {
      ids: 'soul_gem_sliver',
      place: 'mobs',
      note: {
        en: 'Hit a mob with a Soulpiercing bow',
        es: 'Acierta a una criatura con un arco que perfora almas',
      },
    },
    {
      ids: 'beeswax',
      note: {
        en: 'Process honeycomb in a honey extractor',
        es: 'Procesa un panal en un extractor de miel',
      },
    },
    {
      ids: 'alchemical_waste',
      note: { en: 'A by-product of the calcinator', es: 'Subproducto del calcinador' },
    },
    {
      ids: 'modular_wand modular_staff',
      note: {
        en: 'Join a core, caps and a gem at a wand assembly table',
        es: 'Une núcleo, casquillos y gema en una mesa de ensamblaje',
      },
    },
    {
      ids: 'spell_scroll_filled',
      note: {
        en: 'Write a blank scroll at a spellcrafting altar',
        es: 'Escribe un pergamino en blanco en un altar de hechizos',
      },
    },
    {
      ids: 'concoction alchemical_bomb',
      note: {
        en: 'Make it in a concocter; each effect has its own page',
        es: 'Se hace en un elaborador; cada efecto tiene su propia página',
      },
    },
    {
      ids: 'concoction/water alchemical_bomb/water',
      note: {
        en: 'Fill the empty flask or casing with water',
        es: 'Llena de agua el frasco o la carcasa vacíos',
      },
    },
    {
      ids: 'enchanted_book/*',
      note: {
        en: 'Its enchantment is applied with runes at a runescribing altar',
        es: 'Su encantamiento se aplica con runas en un altar de runas',
      },
    },
  ],
};
