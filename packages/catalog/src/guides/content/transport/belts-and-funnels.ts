import {
  addBelt,
  addPart,
  clearScene,
  highlightParts,
  moveParts,
  removeParts,
  showClick,
  showFlow,
  showLabel,
  showMistake,
  showRotation,
  showWrench,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const BELT_AND_FUNNEL_GUIDES: readonly Guide[] = [
  {
    id: 'conveyors',
    title: { en: 'Move items along', es: 'Pon los objetos en marcha' },
    thumbnail: 'depot',
    itemIds: ['create:belt_connector', 'create:depot'],
    scenes: ['belt_transport', 'depot'],
    steps: [
      {
        en: 'Drop something on a running belt and it rides to the far end. So do mobs, and so do you. Changed your mind? A bare-handed right-click snatches it back.',
        es: 'Suelta algo en una cinta en marcha y viajará hasta el otro extremo. Las criaturas también, y tú. ¿Te arrepientes? Un clic derecho sin nada en la mano lo recupera.',
        picture: [
          addBelt([0, 0, 0], [3, 0, 0]),
          addPart('motor', [0, 0, -1]),
          addPart('copperIngot', [1, 1, 0]),
          showRotation([0, 0, 0], 'z', 'cw'),
          showFlow('item', [1.6, 0.4, 0], [3, 0.4, 0]),
        ],
      },
      {
        en: 'A belt that ends in open air throws its cargo on the floor, where it eventually despawns.',
        es: 'Una cinta que acaba en el aire tira su carga al suelo, donde termina desapareciendo.',
        picture: [
          moveParts([1, 1, 0], [1, 1, 0], [3.3, -0.8, 0]),
          showFlow('item', [2.5, 0.5, 0], [3.6, 0.5, 0], [4.1, 0, 0]),
          showMistake([4.3, -0.4, 0.5], 'Dropped', 'Al suelo'),
        ],
      },
      {
        en: 'End it at a Depot, a table for one stack. A right-click puts items on it or takes them off, a press or spout can work on them, and an arm can reach them.',
        es: 'Termínala en un depósito, una mesa para un solo stack. Puedes poner y quitar objetos con un clic derecho, una prensa o un surtidor puede trabajarlos y un brazo puede alcanzarlos.',
        picture: [
          moveParts([4.3, 0, 0], [4.3, 1, 0], [-0.3, 0.8, 0]),
          addPart('depot', [4, 0, 0]),
          showFlow('item', [1, 0.4, 0], [3.3, 0.4, 0]),
          showClick([4, 0.5, 0], 'Take or place', 'Quitar o poner'),
        ],
      },
    ],
  },
  {
    id: 'funnels',
    title: { en: 'Load and unload chests', es: 'Carga y descarga cofres' },
    thumbnail: 'outputFunnel',
    itemIds: ['create:andesite_funnel'],
    scenes: ['funnel_intro', 'funnel_direction', 'funnel_transfer', 'funnel_compat'],
    steps: [
      {
        en: 'Right-click the side of a chest with an Andesite Funnel and it starts handing the contents out. It needs no power.',
        es: 'Haz clic derecho en el lateral de un cofre con un embudo de andesita y empezará a sacar su contenido. No necesita energía.',
        picture: [
          addPart('support', [0, 0, 0]),
          addPart('chest', [0, 1, 0]),
          addPart('outputFunnel', [1, 1, 0], 'east'),
          addPart('copperIngot', [1.8, 0.2, 0]),
          highlightParts([1, 1, 0]),
          showFlow('item', [1.2, 0.8, 0], [1.7, 0.6, 0], [1.8, 0, 0]),
        ],
      },
      {
        en: 'Crouch as you place it, or wrench it afterward, to make it swallow items instead. The same goes for one on top.',
        es: 'Agáchate al colocarlo, o usa después la llave, para que trague objetos en lugar de sacarlos. Lo mismo vale si lo pones encima.',
        picture: [
          removeParts([1.8, 0.2, 0]),
          addPart('inputFunnel', [1, 1, 0], 'east'),
          addPart('topFunnel', [0, 2, 0]),
          showFlow('item', [2.3, 0.7, 0], [1.3, 0.7, 0]),
          showFlow('item', [0, 3, 0], [0, 2.3, 0]),
          showWrench([0.9, 0.7, 0.45]),
        ],
      },
      {
        en: 'A funnel is not a hopper. Squeezed between two chests, it moves nothing. Use a chute to go down, or a belt to go across.',
        es: 'Un embudo no es una tolva. Encajado entre dos cofres no mueve nada. Usa un ducto para bajar o una cinta para ir de lado.',
        picture: [
          removeParts([0, 2, 0]),
          addPart('support', [2, 0, 0]),
          addPart('chest', [2, 1, 0]),
          showMistake([0.9, 1, 0.45], 'No transfer', 'Sin traspaso'),
        ],
      },
      {
        en: 'Over a belt, each funnel takes its role from the way the belt runs. They also fit over depots, item drains and upturned saws.',
        es: 'Sobre una cinta, cada embudo saca o mete según hacia dónde corra. También encajan sobre depósitos, drenadores y sierras puestas boca arriba.',
        picture: [
          clearScene(),
          addPart('support', [0, 0, 0]),
          addPart('chest', [0, 1, 0]),
          addBelt([1, 0, 0], [4, 0, 0]),
          addPart('outputFunnel', [1, 1, 0], 'east'),
          addPart('inputFunnel', [4, 1, 0], 'west'),
          addPart('support', [5, 0, 0]),
          addPart('chest', [5, 1, 0]),
          addPart('copperIngot', [2.4, 1, 0]),
          showFlow('item', [1.5, 0, 0.6], [3.5, 0, 0.6]),
          showLabel([1, 1.4, 0], 'Out', 'Saca'),
          showLabel([4, 1.4, 0], 'In', 'Mete'),
        ],
      },
    ],
  },
  {
    id: 'brass-funnel',
    title: { en: 'Take only what you need', es: 'Saca solo lo que necesitas' },
    thumbnail: 'brassOutputFunnel',
    itemIds: ['create:brass_funnel'],
    scenes: ['brass_funnel', 'funnel_redstone'],
    steps: [
      {
        en: 'If your line is starving, look at the funnel. The andesite kind releases items one at a time, however fast the belt runs.',
        es: 'Si a tu línea le falta material, mira el embudo. El de andesita suelta los objetos de uno en uno, por mucho que corra la cinta.',
        picture: [
          addPart('support', [0, 0, 0]),
          addPart('chest', [0, 1, 0]),
          addBelt([1, 0, 0], [3, 0, 0]),
          addPart('outputFunnel', [1, 1, 0], 'east'),
          addPart('copperIngot', [2.4, 1, 0]),
          showMistake([0.9, 1.4, 0], 'One at a time', 'De uno en uno'),
        ],
      },
      {
        en: 'Swap in a Brass Funnel to move whole stacks. Hold the use button on its panel to choose a smaller batch.',
        es: 'Cámbialo por un embudo de latón para mover stacks enteros. Mantén el botón de usar sobre su panel para elegir una tanda menor.',
        picture: [
          addPart('brassOutputFunnel', [1, 1, 0], 'east'),
          addPart('copperStack', [2.4, 1, 0]),
          showFlow('item', [1.4, 0, 0.6], [2.6, 0, 0.6]),
          showClick([1.1, 1.2, 0], 'Batch size', 'Tamaño de la tanda'),
        ],
      },
      {
        en: 'Right-click that same slot with a sample item, and everything else stays in the chest.',
        es: 'Haz clic derecho en esa misma ranura con un objeto de muestra y todo lo demás se quedará en el cofre.',
        picture: [
          addPart('goldIngot', [2.4, 1, 0]),
          showFlow('item', [1.4, 0, 0.6], [2.6, 0, 0.6]),
          showClick([1.1, 1.2, 0], 'Filter: gold', 'Filtro: oro'),
        ],
      },
      {
        en: 'To shut off the supply, switch on a lever next to it. This works on both kinds of funnel.',
        es: 'Para cortar el suministro, enciende una palanca a su lado. Funciona con los dos tipos de embudo.',
        picture: [
          removeParts([2.4, 1, 0]),
          addPart('support', [1, 0, -1]),
          addPart('leverOn', [1, 1, -1]),
          showLabel([1.1, 1.2, 0], 'Closed', 'Cerrado'),
        ],
      },
    ],
  },
  {
    id: 'chutes',
    title: { en: 'Send items between floors', es: 'Envía objetos entre plantas' },
    thumbnail: 'windowedChute',
    itemIds: ['create:chute', 'create:smart_chute'],
    scenes: ['chute', 'chute_upward', 'smart_chute'],
    steps: [
      {
        en: 'Stack Chutes between an upper chest and a lower one, and gravity does the rest. The Wrench adds a peephole, and a Block of Industrial Iron squares off the outside.',
        es: 'Apila ductos entre un cofre alto y otro bajo, y la gravedad hará el resto. La llave les abre una mirilla y un bloque de hierro industrial los recubre.',
        picture: [
          addPart('chest', [0, 0, 0]),
          addPart('windowedChute', [0, 1, 0]),
          addPart('chute', [0, 2, 0]),
          addPart('chest', [0, 3, 0]),
          showFlow('item', [-0.7, 2.7, 0.6], [-0.7, 0.6, 0.6]),
        ],
      },
      {
        en: 'To bring in a second source, place a chute against the side of the column. It slants to join it.',
        es: 'Para sumar otra fuente, coloca un ducto contra el lateral de la columna. Se inclinará para unirse a ella.',
        picture: [
          addPart('diagonalChute', [-1, 2, 0], 'west'),
          addPart('chute', [-1, 3, 0]),
          showFlow('item', [-1.5, 3, 0.6], [-1.5, 2.2, 0.6], [-0.6, 1.2, 0.6]),
        ],
      },
      {
        en: 'Put a Smart Chute at the top to decide what drops and how many at a time. A redstone signal holds it shut.',
        es: 'Pon arriba un ducto inteligente para decidir qué cae y en qué cantidad. Una señal de redstone lo mantiene cerrado.',
        picture: [
          removeParts([-1, 2, 0], [-1, 3, 0]),
          addPart('smartChute', [0, 2, 0]),
          showClick([0.4, 1.85, 0], 'Filter and amount', 'Filtro y cantidad'),
        ],
      },
      {
        en: 'For a lift, blow into the bottom with a fan, or suck from the top. Goggles show which way the column is moving things.',
        es: 'Para subir objetos, sopla desde abajo con un ventilador o aspira desde arriba. Las gafas muestran hacia dónde los mueve la columna.',
        picture: [
          addPart('fan', [0, 0, 0], 'up'),
          addPart('chute', [0, 2, 0]),
          showFlow('air', [-0.7, 0.6, 0.6], [-0.7, 2.7, 0.6]),
          showLabel([0, 0, 0.5], 'Fan, facing up', 'Ventilador hacia arriba'),
        ],
      },
      {
        en: 'The fan now blocks that end, so nothing can enter there. Feed the column through a funnel on its side.',
        es: 'Ahora el ventilador tapa ese extremo y nada puede entrar por ahí. Alimenta la columna con un embudo en su lateral.',
        picture: [
          addPart('inputFunnel', [1, 1, 0], 'east'),
          addBelt([1, 0, 0], [2, 0, 0]),
          showFlow('item', [2.4, 0.6, 0], [1.4, 0.6, 0]),
          showMistake([0, 0.3, 0.5], 'This end is blocked', 'Extremo tapado'),
        ],
      },
    ],
  },
  {
    id: 'vault',
    title: { en: 'Store a factory’s output', es: 'Guarda lo que produce la fábrica' },
    thumbnail: 'vault',
    itemIds: ['create:item_vault'],
    scenes: ['item_vault_storage', 'item_vault_sizes'],
    steps: [
      {
        en: 'Pack Item Vaults together, all lying the same way, and they fuse. The end must be a square of up to 3 by 3, and the length at most 3 times that width.',
        es: 'Junta bóvedas de objetos, todas en la misma dirección, y se fusionarán. El extremo debe ser un cuadrado de hasta 3 por 3, y el largo, como mucho 3 veces ese ancho.',
        picture: [
          addPart('vault', [-2, 0, 2]),
          addPart('largeVault', [0, 0, 0]),
          showFlow('motion', [-2, 0.8, 2], [-1.6, 1.5, 1.8], [-0.7, 1.4, 1.5]),
          showLabel([2.5, 0.5, 0.5], 'Square end', 'Extremo cuadrado'),
        ],
      },
      {
        en: 'Right-clicking a vault opens nothing. It has no screen, so don’t keep your tools in there.',
        es: 'Al hacer clic derecho en una bóveda no se abre nada. No tiene inventario a la vista, así que no guardes ahí tus herramientas.',
        picture: [
          clearScene(),
          addPart('largeVault', [0, 0, 0]),
          addPart('player', [0, 0, 3], 'north'),
          showMistake([1, 0.7, 1.5], 'Can’t be opened', 'No se abre'),
        ],
      },
      {
        en: 'Let machines do the handling: a funnel or chute to fill it, and another wherever you want things back.',
        es: 'Deja el trabajo a las máquinas: un embudo o un ducto para llenarla y otro donde quieras recuperar las cosas.',
        picture: [
          removeParts([0, 0, 3]),
          addPart('topFunnel', [0, 2, 1]),
          addPart('brassOutputFunnel', [3, 1, 1], 'east'),
          addBelt([3, 0, 1], [4, 0, 1]),
          showFlow('item', [0, 3.1, 1], [0, 2.3, 1]),
          showFlow('item', [3.4, 0.5, 1], [4.5, 0.5, 1]),
        ],
      },
    ],
  },
];
