import type { PlacedBlocks } from '../../list-names/stage.ts';

export const placedBlocks: PlacedBlocks = [
  {
    pattern:
      'water_wheel_structure|crushing_wheel_controller|mechanical_piston_head|pulley_magnet|steam_whistle_extension|fake_track|minecart_anchor',
    itemPaths: [],
  },
  { pattern: '(andesite|brass)_belt_funnel', itemPaths: ['$1_funnel'] },
  { pattern: '(glass|encased)_fluid_pipe', itemPaths: ['fluid_pipe'] },
  { pattern: '(?:metal_)?girder_encased_shaft', itemPaths: ['shaft', 'metal_girder'] },
  // Encasing does not use up the casing.
  { pattern: '(?:andesite|brass)_encased_(shaft|cogwheel|large_cogwheel)', itemPaths: ['$1'] },
  { pattern: 'powered_shaft', itemPaths: ['shaft'] },
  { pattern: 'lit_blaze_burner', itemPaths: ['empty_blaze_burner'] },
  { pattern: '(light_)?[a-z]+_nixie_tube', itemPaths: ['nixie_tube'], isSuggestion: true },
  { pattern: '(light_)?[a-z]+_sail', itemPaths: ['white_sail'], isSuggestion: true },
  // One belt item spans many blocks.
  { pattern: 'belt', itemPaths: ['belt_connector'], isSuggestion: true },
];
