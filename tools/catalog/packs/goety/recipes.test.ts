import { loadRecipeBook } from '@village-planner/catalog/recipes';
import { expect, it } from 'vitest';
import { testFormats } from '../../recipes/test-support/format-cases.ts';
import { formats } from './recipes.ts';

testFormats(formats, {
  supported: [
    [
      'goety:cauldron',
      '1.20.1',
      'goety:cauldron/aging_cream',
      '1 #goety:ancient_plants + 1 ancient_debris + 1 #decorated_pot_sherds + 1 goety:grave_dust + 1 glass_bottle + 1000 energy/goety:soul -> 1 goety:aging_cream',
    ],
    [
      'goety:ritual',
      '1.20.1',
      'goety:wind_robe',
      '1 goety:wind_core + 3 goety:gale_fabric + 2 goety:magic_fabric + 1 orange_dye + 1 potion/slow_falling + 10 energy/goety:soul -> 1 goety:wind_robe',
    ],

    [
      'goety:brazier',
      '1.20.1',
      'goety:dark/dark_ingot_2',
      '1 goety:shadow_essence + 1 sculk + 1 goety:cursed_ingot + 500 energy/goety:soul -> 1 goety:dark_ingot',
    ],
    [
      'goety:cursed_infuser_recipes',
      '1.20.1',
      'goety:crypt_stone',
      '1 #forge:obsidian -> 1 goety:crypt_stone',
    ],
    [
      'goety:pulverize',
      '1.20.1',
      'goety:pulverize/ice_cube_pulverize',
      '1 ice -> 4 goety:ice_cube',
    ],
    [
      'goety:ritual',
      '1.20.1',
      'goety:animation_core',
      '1 goety:empty_focus + 1 minecart + 1 #goety:boats + 1 #forge:leather + 1 #forge:feathers + 10 energy/goety:soul -> 2 goety:animation_core',
    ],
    [
      'goety:ritual',
      '1.20.1',
      'goety:enchant/knockback',
      '1 book + 1 piston + 1 #forge:gems/lapis + 100 energy/goety:soul -> 1 enchanted_book/knockback_1',
    ],
    [
      'goety:soul_absorber_recipes',
      '1.20.1',
      'goety:ectoplasm_souls',
      '1 goety:ectoplasm -> 5 energy/goety:soul',
    ],
  ],
  dynamic: [
    ['goety:cauldron_sus', '1.20.1', 'goety:cauldron/suspicious_stew', 'minecraft:suspicious_stew'],
    ['goety:scroll_cloning', '1.20.1', 'goety:scroll_cloning', 'goety:mistral_scroll'],
  ],
  omitted: [['goety:ritual', '1.20.1', 'goety:thrall/summon_black_wolf_thrall']],
});

const book = await loadRecipeBook({ gameVersion: '1.20.1', enabledPacks: ['goety'] });

it('pulverizes granite into both an item and a block', () => {
  const recipe = book
    .getRecipesByInput('minecraft:granite')
    .find(({ process }) => process.id === 'goety:pulverize');
  expect(recipe.outputs.map((output) => output.resourceId)).toEqual([
    'minecraft:quartz',
    'minecraft:diorite',
  ]);
});

it('makes four stairs from six blocks', () => {
  expect(book.getRecipe('goety:haunted/haunted_stairs')).toMatchObject({
    inputs: [{ amount: 6 }],
    outputs: [{ amount: 4 }],
  });
});
