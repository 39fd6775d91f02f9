import { testFormats } from '../../recipes/test-support/format-cases.ts';
import { formats } from './recipes.ts';

testFormats(formats, {
  supported: [
    ['ae2:charger', '1.21.1', 'ae2:charger/guide', '1 book -> 1 ae2:guide'],
    [
      'ae2:crafting_unit_transform',
      '1.21.1',
      'ae2:crafting_unit_upgrade/crafting_monitor',
      '1 ae2:crafting_unit + 1 ae2:storage_monitor -> 1 ae2:crafting_monitor',
    ],
    ['ae2:entropy', '1.20.1', 'ae2:entropy/cool/water_ice', '1000 fluid/water -> 1 ice'],
    [
      'ae2:inscriber',
      '1.20.1',
      'ae2:inscriber/silicon_print',
      '1 #forge:silicon + 1 ae2:silicon_press kept -> 1 ae2:printed_silicon',
    ],
    [
      'ae2:inscriber',
      '1.20.1',
      'ae2:inscriber/logic_processor',
      '1 redstone + 1 ae2:printed_logic_processor + 1 ae2:printed_silicon -> 1 ae2:logic_processor',
    ],
    [
      'ae2:quartz_cutting',
      '1.21.1',
      'ae2:network/parts/cable_anchor',
      '1 #ae2:knife kept + 1 #ae2:metal_ingots -> 4 ae2:cable_anchor',
    ],
    [
      'ae2:storage_cell_disassembly',
      '1.21.1',
      'ae2:cell_upgrade/item_storage_cell_1k',
      '1 ae2:item_storage_cell_1k -> 1 ae2:item_cell_housing + 1 ae2:cell_component_1k',
    ],
    [
      'ae2:storage_cell_upgrade',
      '1.21.1',
      'ae2:upgrade/item_storage_cell_1k_to_4k',
      '1 ae2:item_storage_cell_1k + 1 ae2:cell_component_4k -> 1 ae2:item_storage_cell_4k + 1 ae2:cell_component_1k',
    ],
    [
      'ae2:transform',
      '1.20.1',
      'ae2:transform/entangled_singularity_from_pearl',
      '1 ae2:singularity + 1 #forge:ender_pearls -> 2 ae2:quantum_entangled_singularity',
    ],
  ],
  dynamic: [
    ['ae2:add_item_upgrade', '1.21.1', 'ae2:add_item_upgrade', 'ae2:wireless_terminal'],
    ['ae2:remove_item_upgrade', '1.21.1', 'ae2:remove_item_upgrade', 'ae2:matter_cannon'],
    ['ae2:facade', '1.20.1', 'ae2:special/facade', 'ae2:facade'],
  ],
  omitted: [['ae2:matter_cannon', '1.21.1', 'ae2:matter_cannon/matter_ball']],
});
