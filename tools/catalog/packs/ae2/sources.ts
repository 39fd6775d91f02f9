import type { SourceRules } from '../../item-sources/rules.ts';

/** Model-labelled. */
export const sourceRules: SourceRules = {
  naturalBlocks: [
    {
      ids: 'sky_stone_block',
      place: 'structures',
      note: {
        en: 'Meteorites; a meteorite compass finds them',
        es: 'Meteoritos; la brújula de meteoritos los encuentra',
      },
    },
    {
      ids: 'mysterious_cube',
      place: 'structures',
      note: { en: 'The center of a meteorite', es: 'El centro de un meteorito' },
    },
    {
      ids: 'quartz_cluster *_quartz_bud',
      place: 'farms',
      note: {
        en: 'Grows on budding certus quartz, from meteorites',
        es: 'Crece en los brotadores de cuarzo certus de los meteoritos',
      },
    },
    {
      ids: '*_budding_quartz',
      place: 'structures',
      note: { en: 'Inside meteorites', es: 'Dentro de los meteoritos' },
    },
  ],
  // Its only recipe converts the sky stone form, which is creative-only too.
  items: [{ ids: '*creative_energy_cell', kind: 'unobtainable' }],
  fallbackItems: [
    { ids: 'creative_* debug_* flawless_budding_quartz', kind: 'unobtainable' },
    {
      ids: 'crafting_pattern processing_pattern smithing_table_pattern stonecutting_pattern',
      note: {
        en: 'Encode a blank pattern in a pattern encoding terminal',
        es: 'Codifica un patrón en blanco en un terminal de codificación',
      },
    },
    {
      ids: '*_p2p_tunnel !me_p2p_tunnel',
      note: {
        en: 'Attune an ME P2P tunnel by using a matching item on it',
        es: 'Sintoniza un túnel P2P ME usando en él un objeto afín',
      },
    },
    {
      ids: 'name_press',
      note: {
        en: 'Use a quartz cutting knife with a metal ingot',
        es: 'Usa un cuchillo de cuarzo con un lingote de metal',
      },
    },
    {
      ids: 'facade',
      note: {
        en: 'Craft any full block with four cable anchors',
        es: 'Combina un bloque completo con cuatro anclajes de cable',
      },
    },
  ],
};
