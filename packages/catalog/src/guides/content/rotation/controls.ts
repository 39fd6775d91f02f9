import {
  addPart,
  addParts,
  highlightParts,
  moveParts,
  removeParts,
  showClick,
  showLabel,
  showMistake,
  showRotation,
  showWrench,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const ROTATION_CONTROL_GUIDES: readonly Guide[] = [
  {
    id: 'gauges',
    title: { en: 'Read speed and stress', es: 'Mide la velocidad y el estrés' },
    thumbnail: 'stressometer',
    itemIds: ['create:speedometer', 'create:stressometer', 'create:goggles'],
    scenes: ['speedometer', 'stressometer'],
    steps: [
      {
        en: 'Swap any shaft for a Speedometer. Its needle tells you how fast that stretch turns, and Engineer’s Goggles give you the exact figure.',
        es: 'Cambia un eje cualquiera por un velocímetro. Su aguja indica lo rápido que gira ese tramo, y las gafas del ingeniero te dan la cifra exacta.',
        picture: [
          addPart('motor', [0, 0, 0], 'east'),
          addPart('speedometer', [1, 0, 0]),
          addPart('shaft', [2, 0, 0], 'east'),
          highlightParts([1, 0, 0]),
          showLabel([1, 0.3, 0.4], '16 RPM'),
        ],
      },
      {
        en: 'Add a Stressometer anywhere on the same network. It compares what your machines demand with what your generators can give.',
        es: 'Añade un estresómetro en cualquier punto de la misma red. Compara lo que piden tus máquinas con lo que pueden dar tus generadores.',
        picture: [
          addPart('stressometer', [3, 0, 0]),
          addPart('fan', [4, 0, 0], 'east'),
          showLabel([3, 0.3, 0.4], 'Load', 'Carga'),
        ],
      },
      {
        en: 'Ask for too much and everything stops at once. A machine takes twice the stress at twice the speed, so gear down, remove a machine or add a generator.',
        es: 'Si pides demasiado, todo se para de golpe. Al doble de velocidad, una máquina consume el doble: reduce la velocidad, quita alguna o añade un generador.',
        picture: [
          addPart('overloadedStressometer', [3, 0, 0]),
          showMistake([3, 0.45, 0], 'Overstressed', 'Sobrecarga'),
        ],
      },
      {
        en: 'Build an early warning: a comparator beside either gauge gets stronger as the needle climbs.',
        es: 'Monta un aviso: un comparador junto a cualquiera de los dos medidores da más señal cuanto más sube la aguja.',
        picture: [
          addPart('comparator', [3, 0, 1]),
          addPart('wireOn', [3, 0, 2]),
          addPart('lampOn', [3, 0, 3]),
        ],
      },
    ],
  },
  {
    id: 'clutch-and-gearshift',
    title: { en: 'Stop or reverse a line', es: 'Para o invierte una línea' },
    thumbnail: 'clutchOn',
    itemIds: ['create:clutch', 'create:gearshift'],
    scenes: ['clutch', 'gearshift'],
    steps: [
      {
        en: 'Set a Clutch into the line, with a lever beside it. While the lever is off, it behaves like any shaft.',
        es: 'Intercala un embrague en la línea, con una palanca al lado. Mientras esté apagada, se comporta como un eje más.',
        picture: [
          addPart('motor', [0, 0, 0], 'east'),
          addParts('shaft', [1, 0, 0], [3, 0, 0], 'east'),
          addPart('clutch', [2, 0, 0], 'east'),
          addPart('lever', [2, 0, 1]),
          highlightParts([2, 0, 0]),
          showRotation([0.4, 0, 0], 'x', 'cw'),
          showRotation([3, 0, 0], 'x', 'cw'),
        ],
      },
      {
        en: 'It is easy to wire this backward: a signal means stop. Flip the lever on and everything past the clutch halts, while the generator’s side keeps going.',
        es: 'Es fácil cablearlo al revés: la señal significa parar. Enciende la palanca y se detiene todo lo que hay tras el embrague, mientras el lado del generador sigue girando.',
        picture: [
          addPart('clutchOn', [2, 0, 0], 'east'),
          addPart('leverOn', [2, 0, 1]),
          showRotation([0.4, 0, 0], 'x', 'cw'),
          showMistake([3.2, 0, 0], 'On means stopped', 'Con señal, se para'),
        ],
      },
      {
        en: 'Put a Gearshift in its place and the same lever becomes forward and reverse, which is what you want for pistons and pulleys.',
        es: 'Pon una caja de cambios en su lugar y la misma palanca sirve de marcha adelante y atrás, ideal para pistones y poleas.',
        picture: [
          addPart('gearshiftOn', [2, 0, 0], 'east'),
          showRotation([0.4, 0, 0], 'x', 'cw'),
          showRotation([3, 0, 0], 'x', 'ccw'),
        ],
      },
    ],
  },
  {
    id: 'chain-drives',
    title: { en: 'Drive a whole row', es: 'Mueve toda una fila' },
    thumbnail: 'chainDrive',
    itemIds: ['create:encased_chain_drive', 'create:adjustable_chain_gearshift'],
    scenes: ['chain_drive', 'chain_gearshift'],
    steps: [
      {
        en: 'Line up Encased Chain Drives and power one. Unlike cogwheels, they don’t alternate, so a bank of fans all blows the same way.',
        es: 'Alinea varias cadenas de transmisión revestidas y da energía a una. A diferencia de los engranajes no se alternan, así que una fila de ventiladores sopla hacia el mismo lado.',
        picture: [
          addPart('motor', [0, 0, 0]),
          addParts('chainDrive', [0, 0, 1], [3, 0, 1]),
          showRotation([1, 0, 1], 'z', 'cw'),
          showRotation([2, 0, 1], 'z', 'cw'),
          showRotation([3, 0, 1], 'z', 'cw'),
        ],
      },
      {
        en: 'Need a shaft that points up? Wrench one drive around by 90 degrees. It stays on the chain.',
        es: '¿Necesitas un eje hacia arriba? Gira una de las piezas 90 grados con la llave. Sigue unida a la cadena.',
        picture: [
          addPart('chainDrive', [3, 0, 1], 'up'),
          addPart('shaft', [3, 1, 1], 'up'),
          showRotation([2, 0, 1], 'z', 'cw'),
          showRotation([3, 1, 1], 'y', 'cw'),
          showWrench([3.5, 0, 1]),
        ],
      },
      {
        en: 'Feed the row through an Adjustable Chain Gearshift and give it a full redstone signal: the others run at double speed. A weaker signal gives a ratio between 1 and 2, and none changes nothing.',
        es: 'Alimenta la fila a través de una cadena de transmisión ajustable y dale señal máxima: las demás van al doble. Una señal más débil da una relación entre 1 y 2, y sin señal no cambia nada.',
        picture: [
          addPart('chainGearshift', [0, 0, 1]),
          addPart('leverOn', [0, 1, 1]),
          showLabel([0, 0, 1.5], 'In: 16 RPM', 'Entra: 16 RPM'),
          showLabel([2, 0, 1.5], 'Out: 32 RPM', 'Sale: 32 RPM'),
        ],
      },
      {
        en: 'The powered gearshift is always the slow member of the row. Put it at the output and you lose half your speed instead of gaining any.',
        es: 'La pieza ajustable con señal siempre es la lenta de la fila. Si la pones en la salida, pierdes la mitad de la velocidad en vez de ganarla.',
        picture: [
          removeParts([0, 1, 1]),
          addPart('chainDrive', [0, 0, 1]),
          addPart('chainGearshift', [2, 0, 1]),
          addPart('leverOn', [2, 1, 1]),
          showLabel([0, 0, 1.5], 'In: 16 RPM', 'Entra: 16 RPM'),
          showMistake([2, 0, 1.5], 'Out: 8 RPM', 'Sale: 8 RPM'),
        ],
      },
    ],
  },
  {
    id: 'speed-controller',
    title: { en: 'Dial in an exact speed', es: 'Elige una velocidad exacta' },
    thumbnail: 'speedController',
    itemIds: ['create:rotation_speed_controller'],
    scenes: ['rotation_speed_controller'],
    steps: [
      {
        en: 'Run your line into a Rotation Speed Controller and seat a Large Cogwheel in the slot on top. The cogwheel’s axle is your output.',
        es: 'Lleva tu línea a un controlador de velocidad y encaja un engranaje grande en la ranura de arriba. El eje de ese engranaje es la salida.',
        picture: [
          addPart('motor', [0, 0, 0], 'east'),
          addPart('shaft', [1, 0, 0], 'east'),
          addPart('speedController', [2, 0, 0]),
          addPart('largeCog', [2, 1, 0]),
          highlightParts([2, 0, 0], [2, 1, 0]),
          showRotation([0.4, 0, 0], 'x', 'cw'),
        ],
      },
      {
        en: 'Hold the use button on the controller’s panel and pick the RPM. It replaces a whole stack of cogwheels.',
        es: 'Mantén el botón de usar sobre el panel del controlador y elige las RPM. Sustituye a toda una torre de engranajes.',
        picture: [
          addPart('shaft', [2, 1, 1]),
          showRotation([2, 1, 1], 'z', 'cw'),
          showClick([2, -0.1, 0.5], '32 RPM', '32 RPM'),
        ],
      },
      {
        en: 'A shaft on the far side of the controller only continues the input line. If the setting seems to do nothing, connect your machine to the cogwheel instead.',
        es: 'Un eje al otro lado del controlador solo prolonga la línea de entrada. Si el ajuste parece no hacer nada, conecta tu máquina al engranaje.',
        picture: [
          addPart('shaft', [3, 0, 0], 'east'),
          showMistake([3.2, 0, 0], 'Still the input speed', 'La velocidad de entrada'),
        ],
      },
    ],
  },
  {
    id: 'sequenced-gearshift',
    title: { en: 'Program a movement', es: 'Programa un movimiento' },
    thumbnail: 'sequencedGearshift',
    itemIds: ['create:sequenced_gearshift'],
    scenes: ['sequenced_gearshift'],
    steps: [
      {
        en: 'Put a Sequenced Gearshift between the generator and a bearing. Right-click it and write a short program, such as turn, wait, turn back.',
        es: 'Pon una caja de cambios secuencial entre el generador y un rodamiento. Haz clic derecho en ella y escribe un programa corto: girar, esperar y volver, por ejemplo.',
        picture: [
          addPart('motor', [0, 0, 0], 'east'),
          addPart('sequencedGearshift', [1, 0, 0], 'east'),
          addParts('shaft', [2, 0, 0], [3, 0, 0], 'east'),
          addPart('bearing', [4, 0, 0], 'east'),
          addParts('planks', [5, 0, -1], [5, 0, 0]),
          showClick([1, 0.5, 0], 'Edit the program', 'Editar el programa'),
        ],
      },
      {
        en: 'Saving the program doesn’t run it, and the output stays locked. Nothing is broken: it is waiting for redstone.',
        es: 'Guardar el programa no lo pone en marcha, y la salida sigue bloqueada. No hay nada roto: está esperando redstone.',
        picture: [showMistake([2, 0, 0], 'No signal yet', 'Aún sin señal')],
      },
      {
        en: 'Add a button. Each press plays the program once, from top to bottom.',
        es: 'Añade un botón. Cada pulsación ejecuta el programa una vez, de arriba abajo.',
        picture: [
          addPart('button', [1, 1, 0]),
          moveParts([5, 0, -1], [5, 0, -1], [0, 1, 1]),
          showRotation([1.8, 0, 0], 'x', 'ccw'),
          showRotation([5, 0, 0], 'x', 'ccw', 0.7),
        ],
      },
      {
        en: 'To trigger something partway through, place a comparator against the gearshift. Its strength follows the line being run.',
        es: 'Para activar algo a medio camino, pega un comparador a la caja. Su intensidad sigue la línea que se está ejecutando.',
        picture: [
          addPart('comparator', [1, 0, 1]),
          addPart('wireOn', [1, 0, 2]),
          showLabel([1, -0.3, 1], 'Current line', 'Línea actual'),
        ],
      },
    ],
  },
];
