import { testFormats } from '../../recipes/test-support/format-cases.ts';
import { formats } from './recipes.ts';

testFormats(formats, {
  supported: [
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
      '1 goety:empty_focus + 1 minecart + 1 #goety:boats + 1 #forge:leather + 1 feather + 10 energy/goety:soul -> 2 goety:animation_core',
    ],
    [
      'goety:ritual',
      '1.20.1',
      'goety:enchant/knockback',
      '1 book + 1 piston + 1 #forge:gems/lapis + 100 energy/goety:soul -> 1 enchanted_book [Knockback I]',
    ],
    [
      'goety:soul_absorber_recipes',
      '1.20.1',
      'goety:ectoplasm_souls',
      '1 goety:ectoplasm -> 5 energy/goety:soul',
    ],
  ],
  omitted: [['goety:ritual', '1.20.1', 'goety:thrall/summon_black_wolf_thrall']],
});
