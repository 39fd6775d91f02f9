import {
  addBelt,
  addPart,
  addParts,
  highlightParts,
  removeParts,
  showFlow,
  showLabel,
  showMistake,
  showRotation,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const GRINDING_AND_CUTTING_GUIDES: readonly Guide[] = [
  {
    id: 'millstone',
    title: { en: 'Grind your first flour', es: 'Muele tu primera harina' },
    thumbnail: 'millstone',
    itemIds: ['create:millstone', 'create:wheat_flour'],
    scenes: ['millstone'],
    steps: [
      {
        en: 'Set down a Millstone and mesh a flat, turning Cogwheel with the teeth around its middle.',
        es: 'Coloca una piedra de molino y haz que un engranaje tumbado y en marcha encaje con los dientes de su centro.',
        picture: [
          addPart('support', [1, 0, 0]),
          addPart('millstone', [1, 1, 0]),
          addPart('motor', [0, 0, 0], 'up'),
          addPart('cog', [0, 1, 0], 'up'),
          highlightParts([1, 1, 0]),
          showRotation([0, 1, 0], 'y', 'cw'),
          showRotation([1, 1, 0], 'y', 'ccw'),
        ],
      },
      {
        en: 'Drop wheat into the hole and give the stone a moment to work.',
        es: 'Suelta trigo en el agujero y deja que la piedra trabaje un momento.',
        picture: [addPart('wheatItem', [1, 2.9, 0]), showFlow('item', [1, 2.1, 0], [1, 1.6, 0])],
      },
      {
        en: 'The flour never pops out by itself, so the mill can look stuck. Right-click it with an empty hand to collect what is inside.',
        es: 'La harina nunca sale sola, por eso el molino puede parecer atascado. Recógela con un clic derecho, sin llevar nada en la mano.',
        picture: [
          removeParts([1, 2.9, 0]),
          showMistake([1, 1.4, 0], 'The flour stays inside', 'La harina se queda dentro'),
        ],
      },
      {
        en: 'To leave it running, put a funnel on its side and let a belt carry the flour off.',
        es: 'Para dejarlo funcionando, ponle un embudo en un lado y que una cinta se lleve la harina.',
        picture: [
          addPart('outputFunnel', [2, 1, 0], 'east'),
          addBelt([2, 0, 0], [4, 0, 0]),
          addPart('flour', [3.3, 1, 0]),
          showFlow('item', [2.4, 0, 0.6], [3.6, 0, 0.6]),
        ],
      },
    ],
  },
  {
    id: 'crushing-wheels',
    title: { en: 'Crush ore in bulk', es: 'Tritura mena a lo grande' },
    thumbnail: 'crushingWheel',
    itemIds: ['create:crushing_wheel'],
    scenes: ['crushing_wheels'],
    steps: [
      {
        en: 'Mount two Crushing Wheels side by side with one empty block between their hubs. Each needs its own drive.',
        es: 'Monta dos ruedas trituradoras, una junto a otra, con un bloque vacío entre sus centros. Cada una necesita su propia transmisión.',
        picture: [
          addPart('crushingWheel', [0, 2, 1]),
          addPart('crushingWheel', [2, 2, 1]),
          addPart('shaft', [0, 2, 0]),
          addPart('shaft', [2, 2, 0]),
          showLabel([1, 2, 1.3], 'One block apart', 'A un bloque'),
        ],
      },
      {
        en: 'Driven from one belt, both wheels turn the same way and nothing is crushed. Reverse one of them with a gearbox or an extra cogwheel.',
        es: 'Movidas por una misma cinta, las dos giran igual y no trituran nada. Invierte una con una caja de transmisión o un engranaje más.',
        picture: [
          showRotation([0, 2, 1], 'z', 'cw', 0.65),
          showRotation([2, 2, 1], 'z', 'cw', 0.65),
          showMistake([2, 2, 1.5], 'Same direction', 'Mismo sentido'),
        ],
      },
      {
        en: 'Once both tops roll toward the gap, drop ore in from above. The pieces fall out underneath.',
        es: 'Cuando las dos rueden por arriba hacia el hueco, deja caer la mena. Los trozos salen por debajo.',
        picture: [
          addPart('oreItem', [1, 4.3, 1]),
          showRotation([0, 2, 1], 'z', 'cw', 0.65),
          showRotation([2, 2, 1], 'z', 'ccw', 0.65),
          showFlow('item', [1, 3.5, 1], [1, 2.7, 1]),
        ],
      },
      {
        en: 'Finish the machine with a chute on top to feed it and a belt below to catch the output.',
        es: 'Remata la máquina con un ducto arriba que la alimente y una cinta abajo que recoja lo que sale.',
        picture: [
          addPart('chute', [1, 3, 1]),
          addBelt([0, 0, 1], [4, 0, 1]),
          addPart('crushedOre', [3.5, 1, 1]),
          showFlow('item', [1, 1.2, 1.5], [1, 0.1, 1.5], [3.3, 0.1, 1.5]),
        ],
      },
    ],
  },
  {
    id: 'fan',
    title: { en: 'Wash, smelt and smoke with air', es: 'Lava, funde y ahúma con aire' },
    thumbnail: 'fan',
    itemIds: ['create:encased_fan'],
    scenes: ['fan_direction', 'fan_processing'],
    steps: [
      {
        en: 'Power an Encased Fan from behind and aim it over a depot or a belt. If it sucks instead of blowing, reverse the shaft. More speed makes the draft reach farther, but never makes it work quicker.',
        es: 'Da energía a un ventilador revestido por detrás y apúntalo sobre un depósito o una cinta. Si aspira en vez de soplar, invierte el eje. Con más velocidad el aire llega más lejos, pero no trabaja más deprisa.',
        picture: [
          addParts('support', [1, 0, 0], [2, 0, 0]),
          addPart('shaft', [0, 1, 0], 'east'),
          addPart('fan', [1, 1, 0], 'east'),
          addPart('depot', [4, 0, 0]),
          showFlow('air', [1.7, 1, 0], [4.6, 1, 0]),
        ],
      },
      {
        en: 'Put water right in front of the blades. Whatever waits downwind is washed: gravel and crushed ore are good things to try.',
        es: 'Pon agua justo delante de las aspas. Todo lo que espere en la corriente se lava: prueba con grava o con mena triturada.',
        picture: [
          addPart('shallowWater', [2, 1, 0]),
          addPart('crushedOre', [4, 1, 0]),
          showFlow('air', [2.6, 1.1, 0], [4.6, 1.1, 0]),
          showLabel([2, 1, 0], 'Washing', 'Lavado'),
        ],
      },
      {
        en: 'Swap the water for lava and you have a furnace that takes whole stacks and needs no fuel.',
        es: 'Cambia el agua por lava y tendrás un horno que acepta stacks enteros y no gasta combustible.',
        picture: [
          addPart('lava', [2, 1, 0]),
          addPart('copperIngot', [4, 1, 0]),
          showFlow('air', [2.6, 1.1, 0], [4.6, 1.1, 0]),
          showLabel([2, 1, 0], 'Smelting', 'Fundición'),
        ],
      },
      {
        en: 'Keep your dinner away from that one. Air from lava is too hot, and food left in it is destroyed.',
        es: 'No pongas ahí la cena. El aire de la lava quema demasiado y la comida que se queda en él se destruye.',
        picture: [
          addPart('food', [4, 1, 0]),
          showFlow('air', [2.6, 1.1, 0], [4.6, 1.1, 0]),
          showMistake([4.4, 0.4, 0.3], 'Burns up', 'Se quema'),
        ],
      },
      {
        en: 'Cook with a campfire or an open fire in front of the fan instead.',
        es: 'Para cocinar, pon una hoguera o un fuego delante del ventilador.',
        picture: [
          addPart('campfire', [2, 1, 0]),
          showFlow('air', [2.6, 1.1, 0], [4.6, 1.1, 0]),
          showLabel([2, 1.2, 0], 'Smoking', 'Ahumado'),
        ],
      },
    ],
  },
  {
    id: 'sawmill',
    title: { en: 'Build a sawmill', es: 'Monta un aserradero' },
    thumbnail: 'saw',
    itemIds: ['create:mechanical_saw'],
    scenes: ['mechanical_saw_processing'],
    steps: [
      {
        en: 'Place a Mechanical Saw with its blade to the sky, power it from the side and drop a log on it. The log travels opposite to the way a belt on that shaft would.',
        es: 'Coloca una sierra mecánica con la hoja hacia el cielo, dale energía por un lado y suelta un tronco encima. El tronco avanza al contrario de como lo haría en una cinta con ese eje.',
        picture: [
          addPart('saw', [2, 0, 0], 'up'),
          addPart('shaft', [2, 0, 1]),
          addPart('logItem', [1.4, 1, 0]),
          showRotation([2, 0, 1], 'z', 'ccw'),
          showFlow('item', [1.5, 1.2, 0], [2.7, 1.2, 0]),
        ],
      },
      {
        en: 'Add a belt on each side to make a production line. Their shafts have to turn against the saw’s for everything to move the same way.',
        es: 'Añade una cinta a cada lado para formar una cadena de producción. Sus ejes deben girar al revés que el de la sierra para que todo avance en el mismo sentido.',
        picture: [
          addBelt([0, 0, 0], [1, 0, 0]),
          addBelt([3, 0, 0], [4, 0, 0]),
          addPart('plankItem', [3.2, 1, 0]),
          showRotation([0, 0, 0], 'z', 'cw'),
          showRotation([2, 0, 1], 'z', 'ccw'),
          showRotation([4, 0, 0], 'z', 'cw'),
          showFlow('item', [0.5, 1.2, 0], [3.8, 1.2, 0]),
        ],
      },
      {
        en: 'Stone and some woods can be cut into many things, and an unfiltered saw makes each in turn. Right-click its filter slot with the one you want.',
        es: 'La piedra y algunas maderas se pueden cortar de muchas formas, y una sierra sin filtro las va haciendo por turnos. Haz clic derecho en su filtro con la que quieras.',
        picture: [
          addPart('stoneItem', [1.4, 1, 0]),
          addPart('stoneStairsItem', [3.2, 1, 0]),
          addPart('stoneSlabItem', [4, 1, 0]),
          showMistake([2, 0.25, 0.35], 'Empty filter', 'Filtro vacío'),
        ],
      },
    ],
  },
];
