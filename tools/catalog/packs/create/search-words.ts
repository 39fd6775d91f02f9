import type { SearchRules } from '../../search/search-rules.ts';

export const searchRules: SearchRules = {
  aliases: {
    andesite_alloy: 'Andesite Ingot',
    belt_connector: 'Conveyor Belt, Conveyor, Cinta transportadora',
    crushing_wheel: 'Crusher Wheel',
    fluid_pipe: 'Copper Pipe',
    item_vault: 'Silo',
    large_cogwheel: 'Big Cogwheel, Large Gear',
    cogwheel: 'Small Cogwheel, Gear, Rueda dentada',
    large_water_wheel: 'Big Water Wheel, Large Waterwheel, Noria grande',
    water_wheel: 'Waterwheel, Small Water Wheel, Noria, Molino de agua',
    millstone: 'Mill',
    rotation_speed_controller: 'RSC',
    sturdy_sheet: 'Obsidian Sheet, Obsidian Plate',
    super_glue: 'Superglue',
    sand_paper: 'Sandpaper',
    wrench: 'Spanner',
  },
  aliasPatterns: [
    [/Sheet$/, 'Plate'],
    [/^Lámina de/, 'Placa de, Plancha de, Chapa de'],
    [/^Block of (.+)/, '$1 Block'],
    [/^Crushed Raw (.+)/, 'Crushed $1, Crushed $1 Ore'],
  ],
  keywords: {
    'Generator, Generador':
      /water_wheel$|^(windmill_bearing|steam_engine|hand_crank|creative_motor)$/,
    'Boiler, Caldera': /^(fluid_tank|steam_engine|blaze_burner)$/,
    'Elevator, Lift, Ascensor': /^(elevator_\w+|rope_pulley)$/,
    Autocrafter: /^mechanical_crafter$/,
    'Rail, Raíl': /^track$/,
    'Oxygen Tank, Bombona': /_backtank$/,
  },
};
