import {
  addBelt,
  addPart,
  addParts,
  clearScene,
  highlightParts,
  moveParts,
  removeParts,
  showArmTarget,
  showClick,
  showFlow,
  showLabel,
  showMistake,
  showRotation,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const SORTING_GUIDES: readonly Guide[] = [
  {
    id: 'andesite-tunnel',
    title: { en: 'Peel one item off a stack', es: 'Aparta un objeto de cada stack' },
    thumbnail: 'tunnel',
    itemIds: ['create:andesite_tunnel'],
    scenes: ['andesite_tunnel'],
    steps: [
      {
        en: 'Set an Andesite Tunnel on a level belt. So far it is just a hood, and stacks pass through whole.',
        es: 'Pon un túnel de andesita sobre una cinta llana. De momento solo es una cubierta, y los stacks lo cruzan enteros.',
        picture: [
          addBelt([0, 0, 0], [4, 0, 0]),
          addPart('tunnel', [2, 1, 0]),
          addPart('copperStack', [0.3, 1, 0]),
          highlightParts([2, 1, 0]),
          showFlow('item', [2.8, 0.4, 0], [4.2, 0.4, 0]),
        ],
      },
      {
        en: 'Start a second belt at the tunnel’s side, running away from it. Every stack gives up a single item to the branch and carries on.',
        es: 'Saca una segunda cinta desde el lateral del túnel, alejándose de él. Cada stack cede un único objeto al ramal y sigue adelante.',
        picture: [
          addBelt([2, 0, 1], [2, 0, 3]),
          addPart('copperIngot', [2, 1, 2.8]),
          moveParts([0.3, 1, 0], [0.3, 1, 0], [3.5, 0, 0]),
          showFlow('item', [2, 0.4, 0.8], [2, 0.4, 2.2]),
          showLabel([2, 0.5, 2.8], 'One', 'Uno'),
          showLabel([3.8, 0.8, 0], 'The rest', 'El resto'),
        ],
      },
      {
        en: 'If the branch stays empty, check its direction. A belt that runs toward the tunnel takes nothing from it.',
        es: 'Si el ramal sigue vacío, comprueba su sentido. Una cinta que corre hacia el túnel no se lleva nada.',
        picture: [
          removeParts([2, 1, 2.8]),
          showFlow('motion', [2, 0.4, 2.4], [2, 0.4, 1]),
          showRotation([2, 0, 3], 'x', 'cw'),
          showMistake([2, 0.35, 2.9], 'Runs inward', 'Va hacia dentro'),
        ],
      },
    ],
  },
  {
    id: 'brass-tunnel',
    title: { en: 'Sort and share between belts', es: 'Clasifica y reparte entre cintas' },
    thumbnail: 'brassTunnel',
    itemIds: ['create:brass_tunnel'],
    scenes: ['brass_tunnel', 'brass_tunnel_modes'],
    steps: [
      {
        en: 'Lay belts side by side and put a row of Brass Tunnels across them. They link up, so whatever enters one, by belt or by funnel, may leave through any.',
        es: 'Tiende varias cintas juntas y crúzalas con una fila de túneles de latón. Se enlazan, y lo que entra en uno, por cinta o por embudo, puede salir por cualquiera.',
        picture: [
          addBelt([1, 0, 0], [4, 0, 0]),
          addBelt([1, 0, 1], [4, 0, 1]),
          addBelt([-1, 0, 2], [4, 0, 2]),
          addParts('brassTunnel', [1, 1, 0], [1, 1, 2]),
          addPart('copperStack', [-1, 1, 2]),
          showFlow('item', [-0.7, 0, 2.6], [0.7, 0, 2.6]),
        ],
      },
      {
        en: 'To sort, right-click the slot above each exit with the item that belongs there. A filter on an entrance turns other items away.',
        es: 'Para clasificar, haz clic derecho en la ranura de cada salida con el objeto que le toca. Un filtro en una entrada rechaza todo lo demás.',
        picture: [
          addPart('ironIngot', [3, 1, 0]),
          addPart('goldIngot', [3, 1, 1]),
          addPart('copperIngot', [3, 1, 2]),
          showClick([1.5, 1.15, 1], 'Filter: gold', 'Filtro: oro'),
        ],
      },
      {
        en: 'Where several exits would do, the panel on top decides. Split cuts a stack into even shares.',
        es: 'Cuando valen varias salidas, decide el panel de arriba. El modo de dividir corta el stack en partes iguales.',
        picture: [
          addParts('copperIngot', [3, 1, 0], [3, 1, 2]),
          showFlow('item', [1.7, 0.4, 0], [2.4, 0.4, 0]),
          showFlow('item', [1.7, 0.4, 1], [2.4, 0.4, 1]),
          showFlow('item', [1.7, 0.4, 2], [2.4, 0.4, 2]),
          showClick([1, 1.4, 1], 'Split', 'Dividir'),
        ],
      },
      {
        en: 'Other modes send a stack out in one piece: Round Robin takes turns, Prefer Nearest picks the closest exit and Randomize rolls the dice. Synchronize Inputs holds every lane until all of them have something.',
        es: 'Otros modos sacan el stack de una pieza: por turnos, por la salida más cercana o al azar. El de sincronizar entradas retiene cada carril hasta que todos tengan algo.',
        picture: [
          removeParts([3, 1, 0], [3, 1, 2]),
          addPart('copperStack', [4, 1, 0]),
          addPart('copperStack', [2.6, 1, 1]),
          showClick([1, 1.4, 1], 'Round Robin', 'Por turnos'),
        ],
      },
      {
        en: 'A jammed exit is normally passed over. The two Forced modes wait for it, so one full lane halts them all.',
        es: 'Lo normal es que una salida atascada se ignore. Los dos modos forzados la esperan, así que un carril lleno los detiene todos.',
        picture: [
          removeParts([2, 1, 0], [4, 1, 1]),
          addParts('copperStack', [2, 1, 2], [4, 1, 2]),
          showMistake([3, 0.2, 2.5], 'Full lane', 'Carril lleno'),
          showLabel([1, 1.4, 1], 'Forced Split', 'División forzada'),
        ],
      },
    ],
  },
  {
    id: 'arm',
    title: { en: 'Teach an arm its job', es: 'Enséñale su tarea a un brazo' },
    thumbnail: 'arm',
    itemIds: ['create:mechanical_arm'],
    scenes: [
      'mechanical_arm',
      'mechanical_arm_filtering',
      'mechanical_arm_modes',
      'mechanical_arm_redstone',
    ],
    steps: [
      {
        en: 'Keep the Mechanical Arm in your hand and right-click each place it should visit. Blue means take, and a second click makes it yellow for deliver. A left-click forgets a place.',
        es: 'Con el brazo mecánico aún en la mano, haz clic derecho en cada sitio que deba visitar. Azul es recoger, y un segundo clic lo pone amarillo para entregar. El clic izquierdo olvida un sitio.',
        picture: [
          addPart('depot', [1, 0, 2]),
          addPart('depot', [4, 0, 0]),
          addPart('copperIngot', [1, 1, 2]),
          showArmTarget('input', [1, 0, 2]),
          showArmTarget('output', [4, 0, 0]),
          showClick([1, 0, 2.5], 'Take', 'Recoger'),
          showClick([4, 0, 0.5], 'Twice: deliver', 'Dos veces: entregar'),
        ],
      },
      {
        en: 'Now set the arm down within reach of them all and mesh a flat Cogwheel with its base. It gets to work.',
        es: 'Ahora coloca el brazo donde los alcance todos y engrana un engranaje tumbado con su base. Se pondrá a trabajar.',
        picture: [
          addPart('arm', [1, 0, 0]),
          addPart('cog', [2, 0, 0], 'up'),
          moveParts([1, 1, 2], [1, 1, 2], [3, 0, -2]),
          showRotation([2, 0, 0], 'y', 'cw'),
          showFlow('item', [1.2, 0.4, 2], [3.2, 0.4, 1.8], [3.8, 0.4, 0.5]),
        ],
      },
      {
        en: 'The arm can’t open a chest, so right-clicking one marks nothing.',
        es: 'El brazo no sabe abrir cofres, así que hacer clic derecho en uno no marca nada.',
        picture: [
          removeParts([4, 1, 0]),
          addPart('chest', [4, 0, 0]),
          showMistake([4, 0.45, 0], 'Not a target', 'No es un destino'),
        ],
      },
      {
        en: 'Put a funnel on the chest and mark that. A brass one also lends the arm its filter, and the arm leaves alone whatever has nowhere to go.',
        es: 'Pon un embudo en el cofre y marca el embudo. Si es de latón, además le presta su filtro al brazo, que no toca lo que no tenga adónde ir.',
        picture: [
          addPart('brassTopFunnel', [4, 1, 0]),
          addPart('goldIngot', [1, 1, 2]),
          showFlow('item', [1.5, 0.4, 2], [3, 0.5, 1.6], [3.5, 1.1, 0.6]),
          showClick([4.5, 1, 0], 'Filter: gold', 'Filtro: oro'),
        ],
      },
      {
        en: 'With several destinations, its panel chooses: take turns and skip full ones, take turns strictly, or favor the one you marked first. Redstone parks it after the current trip, and a brief gap allows one more.',
        es: 'Con varios destinos, su panel elige: por turnos saltándose los llenos, por turnos estrictos o con preferencia por el primero que marcaste. La redstone lo aparca tras el viaje en curso, y un corte breve permite uno más.',
        picture: [
          addPart('depot', [4, 0, 3]),
          showFlow('item', [1.5, 0.4, 2], [3, 0.5, 1.6], [3.5, 1.1, 0.6]),
          showFlow('item', [1.5, 0.4, 2.2], [3.8, 0.4, 3]),
          showClick([1, -0.3, 0.5], 'Order', 'Orden'),
        ],
      },
    ],
  },
  {
    id: 'ejector',
    title: { en: 'Throw items across a gap', es: 'Lanza objetos por el aire' },
    thumbnail: 'openEjector',
    itemIds: ['create:weighted_ejector'],
    scenes: ['weighted_ejector', 'weighted_ejector_redstone', 'weighted_ejector_tunnel'],
    steps: [
      {
        en: 'Before you place a Weighted Ejector, crouch and right-click the landing spot with it. It may be higher or lower. Then walk back, place the ejector and give it a shaft to wind its spring.',
        es: 'Elige primero dónde caerán las cosas: agáchate y haz clic derecho ahí con el eyector de peso en la mano. Puede estar más alto o más bajo. Luego retrocede, coloca el eyector y ponle un eje que tense su muelle.',
        picture: [
          addPart('ejector', [0, 0, 0], 'east'),
          addPart('shaft', [0, 0, 1]),
          addPart('depot', [4, 0, 0]),
          showRotation([0, 0, 1], 'z', 'cw'),
          showClick([4, 0.3, 0], 'Sneak: mark the target', 'Agachado: marcar destino'),
        ],
      },
      {
        en: 'Anything that lands on the plate is flung, you included. It holds fire while the target is full, or until it has the amount set on its panel.',
        es: 'Todo lo que caiga en la placa sale volando, tú incluido. No dispara mientras el destino esté lleno, ni hasta reunir la cantidad fijada en su panel.',
        picture: [
          addPart('openEjector', [0, 0, 0], 'east'),
          addPart('copperIngot', [4, 1, 0]),
          showFlow('item', [0.4, 0.9, 0], [1.1, 1.7, 0], [2, 2, 0], [3, 1.7, 0], [3.8, 0.8, 0]),
        ],
      },
      {
        en: 'It only throws in a straight row. With a target off to one side, or none, your items flop onto the next block.',
        es: 'Solo lanza en línea recta. Con un destino desviado a un lado, o sin destino, los objetos caen en el bloque de al lado.',
        picture: [
          moveParts([4, 0, 0], [4, 0, 0], [0, 0, 1]),
          moveParts([4, 1, 0], [4, 1, 0], [-2.8, -0.8, 0]),
          showFlow('item', [0.4, 0.9, 0], [0.9, 0.9, 0], [1.2, 0, 0]),
          showMistake([4, 0.3, 1], 'Out of line', 'Fuera de la línea'),
        ],
      },
      {
        en: 'With a lever on beside it, the plate stays down. An observer looking at it pulses on every throw.',
        es: 'Con una palanca encendida al lado, la placa no salta. Un observador que la mire da un pulso en cada lanzamiento.',
        picture: [
          clearScene(),
          addPart('ejector', [1, 0, 0]),
          addPart('leverOn', [2, 0, 0]),
          addPart('observer', [0, 0, 0], 'east'),
          showLabel([2, 0, 0], 'Locks', 'Bloquea'),
          showLabel([0, 0.5, 0], 'Detects', 'Detecta'),
        ],
      },
      {
        en: 'To count out exact portions, put it beside a Brass Tunnel set to Prefer Nearest. The ejector takes its set amount from a passing stack and the belt keeps the rest.',
        es: 'Para separar raciones exactas, ponlo junto a un túnel de latón que prefiera la salida más cercana. El eyector toma su cantidad del stack que pasa y la cinta se queda el resto.',
        picture: [
          clearScene(),
          addBelt([0, 0, 0], [4, 0, 0]),
          addPart('brassTunnel', [2, 1, 0]),
          addPart('ejector', [2, 0, 1]),
          addPart('copperIngot', [2, 1, 1]),
          addPart('copperStack', [3.7, 1, 0]),
          highlightParts([2, 0, 1]),
          showFlow('item', [2, 0.7, 1.4], [2, 1.2, 2.2], [2, 1.1, 3]),
          showLabel([3.7, 0.8, 0], 'The rest', 'El resto'),
        ],
      },
    ],
  },
];
