import { OVERWORLD, type SourceRules } from '../../item-sources/rules.ts';

/** Model-labelled. */
export const sourceRules: SourceRules = {
  injectedTablePrefixes: { 'inject/': 'chests/' },
  lootTables: [{ ids: 'gaia_guardian gaia_guardian_2', kind: 'mob', from: 'botania:doppleganger' }],
  blockDetails: [
    {
      ids: '*_mystical_flower',
      note: {
        en: 'Patches in most biomes; floral fertilizer grows more',
        es: 'En casi todos los biomas; el fertilizante floral da más',
      },
    },
    { ids: '*_mushroom', place: 'underground', note: { en: 'Caves', es: 'Cuevas' } },
  ],
  fallbackItems: [
    {
      ids: '*creative* infrangible_platform lens_storm enchanted_soil cacophonium_block enchanter dry_grass golden_grass infused_grass mutated_grass scorched_grass vivid_grass',
      kind: 'unobtainable',
    },
    {
      ids: '*_double_flower',
      kind: 'crop',
      dimension: OVERWORLD,
      tool: 'shears',
      note: {
        en: 'Plant a petal and use bone meal on it',
        es: 'Planta un pétalo y usa polvo de hueso',
      },
    },
    {
      ids: 'flugel_eye infinite_fruit king_key loki_ring odin_ring thor_ring',
      note: { en: 'Roll the Dice of Fate', es: 'Lanza el dado del destino' },
    },
    {
      ids: 'gaia_head',
      kind: 'mob',
      from: 'botania:doppleganger',
      isOccasional: true,
      note: { en: 'Kill it with an elementium axe', es: 'Mátalo con un hacha de elementio' },
    },
    {
      ids: 'brew_vial brew_flask',
      note: {
        en: 'Brew it; each brew has its own page',
        es: 'Se destila; cada brebaje tiene su propia página',
      },
    },
    {
      ids: 'metamorphic_*_cobblestone',
      tool: 'pickaxe',
      note: {
        en: 'Mine stone that a Marimorphosis has changed',
        es: 'Pica la piedra que ha transformado una Marimorphosis',
      },
    },
    {
      ids: 'pebble living_root water_bowl',
      note: { en: 'Only in Garden of Glass worlds', es: 'Solo en mundos de Garden of Glass' },
    },
  ],
};
