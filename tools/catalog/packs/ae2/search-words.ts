import type { SearchRules } from '../../search/search-rules.ts';

export const searchRules: SearchRules = {
  packNames: 'Applied Energistics, Applied, AE, AE 2',
  aliases: {
    crafting_accelerator: 'Coprocessor, Coprocesador',
    drive: 'Disk Drive',
    speed_card: 'Speed Upgrade',
    sky_stone_block: 'Skystone',
    certus_quartz_crystal: 'Certus Quartz, Cuarzo certus',
    charged_certus_quartz_crystal: 'Charged Certus Quartz, Charged Certus',
    fluix_crystal: 'Fluix',
    fluix_glass_cable: 'ME Cable, Glass Cable',
  },
  aliasPatterns: [[/^Inscriber (.+ Press)$/, '$1']],
  keywords: {
    'Battery, Batería': /energy_cell$/,
    Cable: /^fluix_\w+_cable$/,
    'Chunk Loader, Cargador de chunks': /^spatial_anchor$/,
    'Disk, Disco': /^(item|fluid)_storage_cell_/,
    CPU: /^(\d+k_crafting_storage|crafting_(unit|accelerator|monitor))$/,
    'Autocrafting, Autocrafteo':
      /^(molecular_assembler|pattern_provider|blank_pattern|pattern_encoding_terminal)$/,
    'Generator, Generador': /^vibration_chamber$/,
    'Meteorite, Meteorito': /^(sky_stone_block|mysterious_cube)$/,
  },
};
