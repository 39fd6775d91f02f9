import type { ItemRules } from '../../items/item-rules.ts';

export const itemRules: ItemRules = {
  technicalItemPattern: /^mekanism:(bounding_block|module)$/,
  aliases: { 'mekanism:upgrade_gas': 'mekanism:upgrade_chemical' },
  nameKeys: [[/^(mekanism\w*):module_(.+_unit)$/, 'module.$1.$2']],
  blockStackSizes: {
    1: '*_energy_cube *_chemical_tank',
  },
  itemStackSizes: {
    1: `*_paxel atomic_disassembler canteen configuration_card configurator dictionary dosimeter
       energy_tablet flamethrower free_runners* gauge_dropper geiger_counter hazmat_* hohlraum
       jetpack* meka_tool mekasuit_* network_reader portable_* qio_drive_* robit scuba_*
       seismic_reader walkie_talkie`,
  },
};
