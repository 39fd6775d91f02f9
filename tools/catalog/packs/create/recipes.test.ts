import { testFormats } from '../../recipes/test-support/format-cases.ts';
import { formats } from './recipes.ts';

testFormats(formats, {
  supported: [
    [
      'create:compacting',
      '1.21.1',
      'create:compacting/honey',
      '1000 #fluid/c:honey -> 1 honey_block',
    ],
    ['create:crushing', '1.20.1', 'create:crushing/wool', '1 #wool -> 2 string + 1 string @1/2'],
    [
      'create:cutting',
      '1.20.1',
      'create:cutting/andesite_alloy',
      '1 create:andesite_alloy -> 6 create:shaft',
    ],
    [
      'create:deploying',
      '1.20.1',
      'create:deploying/cogwheel',
      '1 create:shaft + 1 #planks -> 1 create:cogwheel',
    ],
    [
      'create:deploying',
      '1.21.1',
      'create:deploying/copper_tiles_from_removing_wax',
      '1 create:waxed_copper_tiles + 1 #axes kept -> 1 create:copper_tiles',
    ],
    [
      'create:emptying',
      '1.21.1',
      'create:emptying/builders_tea',
      '1 create:builders_tea -> 1 glass_bottle + 250 fluid/create:tea',
    ],
    [
      'create:filling',
      '1.21.1',
      'create:filling/gunpowder',
      '1 create:cinder_flour + 25 fluid/create:potion [Potion of Harming] -> 1 gunpowder',
    ],
    [
      'create:haunting',
      '1.21.1',
      'create:haunting/lapis_recycling',
      '1 #c:gems/lapis -> 1 prismarine_shard @3/4 + 1 prismarine_crystals @1/8',
    ],
    [
      'create:item_application',
      '1.21.1',
      'create:item_application/brass_casing_from_log',
      '1 #c:stripped_logs + 1 #c:ingots/brass -> 1 create:brass_casing',
    ],
    [
      'create:mechanical_crafting',
      '1.20.1',
      'create:mechanical_crafting/crushing_wheel',
      '16 create:andesite_alloy + 4 #planks + 1 #forge:stone -> 2 create:crushing_wheel',
    ],
    ['create:milling', '1.20.1', 'create:milling/grass', '1 short_grass -> 1 wheat_seeds @1/4'],
    [
      'create:mixing',
      '1.20.1',
      'create:mixing/chocolate',
      '1 sugar + 1 cocoa_beans + 250 #fluid/forge:milk -> 250 fluid/create:chocolate',
    ],
    [
      'create:pressing',
      '1.20.1',
      'create:pressing/cardboard',
      '1 create:pulp -> 1 create:cardboard',
    ],
    [
      'create:sandpaper_polishing',
      '1.20.1',
      'create:sandpaper_polishing/rose_quartz',
      '1 create:rose_quartz -> 1 create:polished_rose_quartz',
    ],
    [
      'create:sequenced_assembly',
      '1.21.1',
      'create:sequenced_assembly/track',
      '1 #create:sleepers + 2 #c:nuggets/iron|#c:nuggets/zinc -> 1 create:track',
    ],
    [
      'create:sequenced_assembly',
      '1.20.1',
      'create:sequenced_assembly/sturdy_sheet',
      '1 #forge:dusts/obsidian + 500 fluid/lava -> 1 create:sturdy_sheet',
    ],
    [
      'create:splashing',
      '1.20.1',
      'create:splashing/crushed_raw_gold',
      '1 create:crushed_raw_gold -> 9 gold_nugget + 1 quartz @1/2',
    ],
    [
      'create:toolbox_dyeing',
      '1.20.1',
      'create:crafting/curiosities/toolbox_dyeing/red',
      '1 #create:toolboxes!create:red_toolbox + 1 red_dye -> 1 create:red_toolbox',
    ],
  ],
  dynamic: [
    [
      'create:item_copying',
      '1.20.1',
      'create:crafting/curiosities/item_copying',
      'create:clipboard',
    ],
  ],
});
