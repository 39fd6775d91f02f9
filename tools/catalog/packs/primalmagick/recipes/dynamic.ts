import {
  defineDynamicFormat,
  defineDynamicFormats,
  defineProcess,
} from '../../../recipes/draft-builders.ts';
import type { ProcessDraft } from '../../../recipes/draft.ts';
import { defineShieldDecoration } from '../../minecraft/recipes/dynamic.ts';
import { CRAFTING } from '../../minecraft/recipes/processes.ts';

const WANDS = ['primalmagick:modular_wand', 'primalmagick:modular_staff'];

function defineTable(path: string, station = `${path}_table`): ProcessDraft {
  return defineProcess(`primalmagick:${path}`, `primalmagick:${station}`);
}

export const DYNAMIC_READERS = {
  'primalmagick:tiered_shield_decoration': defineShieldDecoration(
    'primalmagick:primalite_shield',
    'primalmagick:hexium_shield',
    'primalmagick:hallowsteel_shield',
  ),
  'primalmagick:wand_assembly_special': defineDynamicFormat(
    defineTable('wand_assembly'),
    WANDS,
    'Join a core, a gem and two matching caps. Its powers depend on the parts.',
    'Une un núcleo, una gema y dos remates iguales. Sus poderes dependen de las piezas.',
  ),
  'primalmagick:wand_glamour_special': defineDynamicFormat(
    defineTable('wand_glamour'),
    WANDS,
    'Add a core, a cap or a gem to give it the look of that part.',
    'Añade un núcleo, un remate o una gema para darle el aspecto de esa pieza.',
  ),
  'primalmagick:wand_inscription_special': defineDynamicFormat(
    defineTable('wand_inscription'),
    WANDS,
    'Add a written scroll to store its spell, as long as there is room for it.',
    'Añade un pergamino escrito para guardar su hechizo, mientras quede sitio.',
  ),
  'primalmagick:spellcrafting_special': defineDynamicFormat(
    defineTable('spellcrafting', 'spellcrafting_altar'),
    ['primalmagick:spell_scroll_filled'],
    'Write a spell on a blank scroll. The mana cost depends on the spell that you design.',
    'Escribe un hechizo en un pergamino en blanco. El coste de maná depende del hechizo que diseñes.',
  ),
  ...defineDynamicFormats(CRAFTING, {
    'primalmagick:attune_mana_orb_special': [
      ['apprentice', 'adept', 'wizard', 'archmage'].map((rank) => `primalmagick:mana_orb_${rank}`),
      'Craft an orb with essence dust to attune it to that source.',
      'Combina un orbe con polvo de esencia para sintonizarlo con esa fuente.',
    ],
    'primalmagick:flying_carpet_dye_special': [
      ['primalmagick:flying_carpet'],
      'Craft the carpet with a dye to change its color.',
      'Combina la alfombra con un tinte para cambiar su color.',
    ],
    'primalmagick:static_book_cloning': [
      ['#primalmagick:static_books'],
      'Craft it with one book and quill for each copy of its text.',
      'Combínalo con un libro y pluma por cada copia de su texto.',
    ],
    'primalmagick:warding_module_application': [
      ['basic', 'greater', 'supreme'].map((tier) => `primalmagick:warding_module_${tier}`),
      'Craft the module with a piece of magickal metal armor to give it a ward.',
      'Combina el módulo con una pieza de armadura de metal mágico para darle una barrera.',
    ],
    'primalmagick:writable_book_crafting': [
      ['minecraft:writable_book'],
      'Craft a book with a writing implement, which wears down.',
      'Combina un libro con un útil de escritura, que se desgasta.',
    ],
  }),
};
