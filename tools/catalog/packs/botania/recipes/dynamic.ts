import {
  defineDynamicFormat,
  defineDynamicFormats,
  defineProcess,
} from '../../../recipes/draft-builders.ts';
import { CRAFTING } from '../../minecraft/recipes/processes.ts';

export const ELVEN_TRADE = {
  ...defineProcess('botania:elven_trade', 'botania:alfheim_portal'),
  name: 'botania.nei.elvenTrade',
};

const LENSES = ['#botania:lens'];
const BLASTER = ['botania:mana_gun'];
const TRINKETS = [
  'botania:mana_ring',
  'botania:aura_ring',
  'botania:travel_belt',
  'botania:monocle',
];

export const DYNAMIC_READERS = {
  'botania:elven_trade_lexicon': defineDynamicFormat(
    ELVEN_TRADE,
    ['botania:lexicon'],
    'Throw your lexicon through the portal. It comes back with the elven chapters added.',
    'Lanza tu léxico por el portal. Vuelve con los capítulos élficos añadidos.',
  ),
  ...defineDynamicFormats(CRAFTING, {
    'botania:ancient_will_attach': [
      ['botania:terrasteel_helmet'],
      'Craft the helmet with an ancient will that it does not have yet.',
      'Combina el casco con una voluntad antigua que aún no tenga.',
    ],
    'botania:black_hole_talisman_extract': [
      ['botania:black_hole_talisman'],
      'Craft the talisman by itself to take out a stack of the block that it holds.',
      'Pon el talismán, solo, en la cuadrícula para sacar una pila del bloque que guarda.',
    ],
    'botania:composite_lens': [
      LENSES,
      'Craft two compatible lenses with a slimeball to get both effects in one.',
      'Combina dos lentes compatibles con una bola de slime para unir sus efectos.',
    ],
    'botania:split_lens': [
      LENSES,
      'Craft a composite lens by itself to get its two lenses back.',
      'Pon una lente compuesta, sola, en la cuadrícula para recuperar sus dos lentes.',
    ],
    'botania:lens_dye': [
      LENSES,
      'Craft a lens with a dye or a mana pearl to color its bursts.',
      'Combina una lente con un tinte o una perla de maná para colorear sus ráfagas.',
    ],
    'botania:cosmetic_attach': [
      TRINKETS,
      'Craft a trinket with a cosmetic one to give it that look.',
      'Combina un accesorio con otro cosmético para darle ese aspecto.',
    ],
    'botania:cosmetic_remove': [
      TRINKETS,
      'Craft a trinket by itself to take its cosmetic off.',
      'Pon un accesorio, solo, en la cuadrícula para quitarle el cosmético.',
    ],
    'botania:keep_ivy': [
      ['botania:keep_ivy'],
      'Craft the ivy with any item, and that item stays with you after your next death.',
      'Combina la hiedra con cualquier objeto y lo conservarás tras tu próxima muerte.',
    ],
    'botania:laputa_shard_upgrade': [
      ['botania:laputa_shard'],
      'Craft a shard with a Gaia spirit to raise its level by one.',
      'Combina un fragmento con un espíritu de Gaia para subirlo un nivel.',
    ],
    'botania:mana_gun_add_clip': [
      [...BLASTER, 'botania:clip'],
      'Craft a blaster with a lens clip so that it holds several lenses.',
      'Combina una pistola con un cargador de lentes para que lleve varias.',
    ],
    'botania:mana_gun_add_lens': [
      BLASTER,
      'Craft a blaster with a lens to fit it.',
      'Combina una pistola con una lente para montarla.',
    ],
    'botania:mana_gun_remove_lens': [
      BLASTER,
      'Craft a blaster by itself to take its lens out.',
      'Pon una pistola, sola, en la cuadrícula para quitarle la lente.',
    ],
    'botania:merge_vial': [
      ['botania:brew_vial', 'botania:brew_flask'],
      'Craft part-used containers of the same brew together to pour them into one.',
      'Combina recipientes empezados del mismo brebaje para juntarlos en uno.',
    ],
    'botania:phantom_ink_apply': [
      ['botania:phantom_ink'],
      'Craft the ink with mana armor or a trinket to hide it, or to show it again.',
      'Combina la tinta con una armadura de maná o un accesorio para ocultarlo o volver a mostrarlo.',
    ],
    'botania:spell_cloth_apply': [
      ['botania:spell_cloth'],
      'Craft the cloth with an enchanted item to wipe its enchantments.',
      'Combina la tela con un objeto encantado para borrar sus encantamientos.',
    ],
    'botania:terra_pick_tipping': [
      ['botania:terra_pick'],
      'Craft it with an elementium pickaxe so that it discards common stone. It keeps its mana.',
      'Combínalo con un pico de elementium para que descarte la piedra común. Conserva su maná.',
    ],
  }),
};
