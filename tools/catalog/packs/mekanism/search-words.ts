import type { SearchRules } from '../../search/search-rules.ts';

export const searchRules: SearchRules = {
  packNames: 'Mek',
  aliases: {
    digital_miner: 'Quarry, Cantera',
    meka_tool: 'Mekatool',
    wind_generator: 'Wind Turbine, Aerogenerador',
  },
  aliasPatterns: [[/^(Basic|Advanced|Elite|Ultimate) Control Circuit$/, '$1 Circuit']],
  keywords: {
    'Fissile Fuel, Combustible fisible, Combustible fisionable':
      /^(fission_fuel_assembly|isotopic_centrifuge)$/,
    'Nuclear Reactor, Reactor nuclear': /^(fission_\w+|control_rod_assembly)$/,
    'Cargador de chunks': /^(dimensional_stabilizer|upgrade_anchor)$/,
    'Power Cable, Wire': /_universal_cable$/,
    'Plastic, Plástico': /^hdpe_(pellet|rod|sheet)$/,
  },
};
