import type { SourceRules } from '../../item-sources/rules.ts';

/** Model-labelled. */
export const sourceRules: SourceRules = {
  blockDetails: [
    { ids: 'scorchia', note: { en: 'Large layered deposits', es: 'Grandes yacimientos en capas' } },
    {
      ids: '* !*zinc_ore',
      place: 'underground',
      note: {
        en: 'Large layered deposits, Y -30 to 70',
        es: 'Grandes yacimientos en capas, de Y -30 a 70',
      },
    },
  ],
  fallbackItems: [
    {
      ids: 'creative_* handheld_worldshaper chromatic_compound refined_radiance* shadow_steel* elevator_contact',
      kind: 'unobtainable',
    },
    {
      ids: 'cardboard_package_*',
      note: { en: 'A packager wraps items in one', es: 'Un empaquetador envuelve objetos en uno' },
    },
    {
      ids: 'rare_*_package',
      isOccasional: true,
      note: {
        en: 'A packager makes one now and then',
        es: 'Un empaquetador hace uno de vez en cuando',
      },
    },
    {
      ids: '*minecart_contraption',
      note: {
        en: 'Pick up a cart contraption with a wrench',
        es: 'Recoge un artefacto de vagoneta con la llave',
      },
    },
    {
      ids: 'incomplete_* unprocessed_obsidian_sheet',
      note: {
        en: 'Take it off a sequenced assembly before the last step',
        es: 'Sácalo de un ensamblaje secuenciado antes del último paso',
      },
    },
    {
      ids: 'experience_nugget',
      note: { en: 'A by-product of crushing ores', es: 'Subproducto de triturar menas' },
    },
    {
      ids: 'crushed_raw_* !*_copper !*_gold !*_iron !*_zinc',
      note: {
        en: 'Crush that metal’s ore, which another mod must add',
        es: 'Tritura la mena de ese metal, que debe añadir otro mod',
      },
    },
    {
      ids: 'schematic',
      note: {
        en: 'Write an empty schematic at a schematic table',
        es: 'Graba un esquema vacío en una mesa de esquemas',
      },
    },
    {
      ids: 'shopping_list',
      note: {
        en: 'Pick goods from a shop’s table cloth',
        es: 'Elige productos en el mantel de una tienda',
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
