import { defineDynamicFormats } from '../../../recipes/draft-builders.ts';
import { CRAFTING } from '../../minecraft/recipes/processes.ts';
import { POTION_FILLABLES } from './potion-workshop.ts';
import {
  BASIC_PEDESTAL,
  defineDipping,
  FUSION_SHRINE,
  PRIMORDIAL_FIRE,
  SPIRIT_INSTILLER,
  TITRATION_BARREL,
} from './processes.ts';

type Note = [subjects: string[], noteEn: string, noteEs: string];

function describeSpawnerChange(settingEn: string, settingEs: string): Note {
  return [
    ['minecraft:spawner'],
    `Changes ${settingEn}, starting from the spawner's current settings.`,
    `Cambia ${settingEs}, a partir de los ajustes actuales del generador.`,
  ];
}

function describeFermentation(itemId: string, ingredientsEn: string, ingredientsEs: string): Note {
  return [
    [itemId],
    `Ferment ${ingredientsEn} in water. The result depends on the amounts and the time.`,
    `Fermenta ${ingredientsEs} en agua. El resultado depende de las cantidades y del tiempo.`,
  ];
}

export const DYNAMIC_READERS = {
  ...defineDynamicFormats(CRAFTING, {
    'spectrum:clear_crafting_tablet': [
      ['spectrum:crafting_tablet'],
      'Craft it by itself to erase its stored recipe.',
      'Ponla, sola, en la cuadrícula para borrar la receta guardada.',
    ],
    'spectrum:clear_ender_splice': [
      ['spectrum:ender_splice'],
      'Craft it by itself to erase its destination.',
      'Ponlo, solo, en la cuadrícula para borrar su destino.',
    ],
    'spectrum:clear_ink': [
      [
        'spectrum:ink_flask',
        'spectrum:ink_assortment',
        'spectrum:pigment_palette',
        'spectrum:artists_palette',
      ],
      'Craft it by itself to pour out its ink.',
      'Ponlo, solo, en la cuadrícula para vaciar su tinta.',
    ],
    'spectrum:clear_potion_fillable': [
      POTION_FILLABLES,
      'Craft it by itself to remove its potion effects.',
      'Ponlo, solo, en la cuadrícula para quitarle los efectos de poción.',
    ],
    'spectrum:color_everpromise_ribbon': [
      ['spectrum:everpromise_ribbon'],
      'Craft a named ribbon with a pigment to color the name.',
      'Combina una cinta con nombre y un pigmento para colorear el nombre.',
    ],
    'spectrum:repair_anything': [
      ['spectrum:moonstruck_nectar'],
      'Craft the nectar with a worn item to restore part of its durability.',
      'Combina el néctar con un objeto desgastado para devolverle parte de su durabilidad.',
    ],
    'spectrum:wrap_present': [
      ['spectrum:present'],
      'Craft a filled present to wrap it. Pigments and extras set its colors and surprise.',
      'Pon un regalo lleno en la cuadrícula para envolverlo. Los pigmentos y extras dan color y sorpresa.',
    ],
  }),
  ...defineDynamicFormats(BASIC_PEDESTAL, {
    'spectrum:modular_explosive_modification': [
      ['spectrum:parametric_mining_device', 'spectrum:threat_conflux'],
      'Craft it with modifiers to change its blast. What fits depends on those that it already has.',
      'Combínalo con modificadores para cambiar su explosión. Los que admite dependen de los que ya tenga.',
    ],
  }),
  ...defineDynamicFormats(PRIMORDIAL_FIRE, {
    'spectrum:enchanted_book_unsouling': [
      ['minecraft:enchanted_book'],
      'A Soul Speed book that burns in primordial fire becomes Swift Sneak of the same level.',
      'Un libro de Velocidad del alma que arde en fuego primordial pasa a ser de Sigilo veloz del mismo nivel.',
    ],
    'spectrum:memory_dementia': [
      ['spectrum:memory'],
      'A memory that burns in primordial fire loses the creature that it holds.',
      'Un recuerdo que arde en fuego primordial pierde la criatura que guarda.',
    ],
  }),
  ...defineDynamicFormats(defineDipping('dragonrot'), {
    'spectrum:meat_rotting': [
      ['minecraft:rotten_flesh'],
      'Any food that the game counts as meat rots when it is dropped in dragonrot.',
      'Cualquier comida que el juego considere carne se pudre al caer en podredumbre de dragón.',
    ],
  }),
  ...defineDynamicFormats(FUSION_SHRINE, {
    'spectrum:shooting_star_hardening': [
      ['#spectrum:shooting_stars'],
      'Fuse a shooting star with a diamond to harden it. It stays the same kind of star.',
      'Fusiona una estrella fugaz con un diamante para endurecerla. Sigue siendo del mismo tipo.',
    ],
  }),
  ...defineDynamicFormats(SPIRIT_INSTILLER, {
    'spectrum:spirit_instiller_hardcore_player_revival': [
      ['minecraft:player_head'],
      'In a hardcore world, instilling a head brings back the player that it belongs to.',
      'En un mundo extremo, infundir una cabeza devuelve la vida al jugador al que pertenece.',
    ],
    'spectrum:spirit_instiller_memory_to_head': [
      ['spectrum:memory'],
      'Turns a memory into the head of the creature that it holds.',
      'Convierte un recuerdo en la cabeza de la criatura que guarda.',
    ],
    'spectrum:spirit_instiller_spawner_creature_change': describeSpawnerChange(
      'which creature appears',
      'qué criatura aparece',
    ),
    'spectrum:spirit_instiller_spawner_max_nearby_entities_change': describeSpawnerChange(
      'how many creatures may be nearby',
      'cuántas criaturas puede haber cerca',
    ),
    'spectrum:spirit_instiller_spawner_spawn_count_change': describeSpawnerChange(
      'how many creatures appear at once',
      'cuántas criaturas aparecen a la vez',
    ),
    'spectrum:spirit_instiller_spawner_spawn_delay_change': describeSpawnerChange(
      'how often creatures appear',
      'cada cuánto aparecen criaturas',
    ),
    'spectrum:spirit_instiller_spawner_spawner_player_range_change': describeSpawnerChange(
      'how near a player must be',
      'a qué distancia debe estar un jugador',
    ),
  }),
  ...defineDynamicFormats(TITRATION_BARREL, {
    'spectrum:titration_barrel_aqua_regia': describeFermentation(
      'spectrum:aqua_regia',
      'jadeite bulbs and petals',
      'bulbos y pétalos de jadeíta',
    ),
    'spectrum:titration_barrel_jade_wine': describeFermentation(
      'spectrum:jade_wine',
      'jade vine bulbs and petals',
      'bulbos y pétalos de enredadera de jade',
    ),
    'spectrum:titration_barrel_nectered_viognier': describeFermentation(
      'spectrum:nectered_viognier',
      'nectardew and glass peaches',
      'rocío de néctar y melocotones de cristal',
    ),
    'spectrum:titration_barrel_suspicious_brew': describeFermentation(
      'spectrum:suspicious_brew',
      'small flowers',
      'flores pequeñas',
    ),
  }),
};
