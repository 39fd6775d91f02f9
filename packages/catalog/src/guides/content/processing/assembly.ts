import {
  addBelt,
  addPart,
  addParts,
  highlightParts,
  removeParts,
  showClick,
  showFlow,
  showGap,
  showLabel,
  showMistake,
  showRotation,
  showWrench,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const ASSEMBLY_GUIDES: readonly Guide[] = [
  {
    id: 'deployer',
    title: { en: 'A hand that clicks for you', es: 'Una mano que hace clic por ti' },
    thumbnail: 'deployer',
    itemIds: ['create:deployer'],
    scenes: ['deployer', 'deployer_modes', 'deployer_redstone'],
    steps: [
      {
        en: 'Power a Deployer from the side and right-click its hand with an item. From then on it does what your use button would, over and over: planting, building or flipping a switch.',
        es: 'Da energía a un desplegador por un lado y haz clic derecho en su mano con un objeto. A partir de ahí hará clic derecho con él una y otra vez: siembra, construye o acciona un interruptor.',
        picture: [
          addPart('deployer', [0, 0, 0], 'east'),
          addPart('shaft', [0, 0, 1]),
          addPart('seedling', [2, 0, 0]),
          showRotation([0, 0, 1], 'z', 'cw'),
          showClick([0.8, 0.1, 0], 'Seeds', 'Semillas'),
        ],
      },
      {
        en: 'Don’t put the target right against it. The hand passes through the first block and acts 2 blocks away.',
        es: 'No pongas el objetivo pegado a él. La mano atraviesa el primer bloque y actúa a 2 bloques de distancia.',
        picture: [
          addPart('farmland', [1, 0, 0]),
          showMistake([1, -0.45, 0.3], 'Skipped', 'Se lo salta'),
          showLabel([2, -0.3, 0], 'Target', 'Objetivo'),
        ],
      },
      {
        en: 'Wrench the hand to close it into a fist. Now it left-clicks, so it mines blocks and hits mobs.',
        es: 'Usa la llave en la mano para cerrarla en un puño. Ahora hace clic izquierdo: pica bloques y golpea criaturas.',
        picture: [
          removeParts([1, 0, 0]),
          addPart('punchingDeployer', [0, 0, 0], 'east'),
          addPart('crackedStone', [2, 0, 0]),
          showWrench([1, 0.2, 0]),
        ],
      },
      {
        en: 'Restock it with a funnel or a chute, and put its tool in the filter slot. It then accepts and works with that item alone, and lets only the by-products be taken out.',
        es: 'Reabastécelo con un embudo o un ducto y pon su herramienta en el filtro. Así solo acepta y usa ese objeto, y únicamente deja sacar los subproductos.',
        picture: [addPart('topFunnel', [0, 1, 0]), showFlow('item', [0, 2.1, 0], [0, 1.3, 0])],
      },
      {
        en: 'A lever pauses it at the end of the current stroke. Cut the signal for an instant to get a single stroke.',
        es: 'Una palanca lo deja en pausa al acabar el movimiento en curso. Corta la señal un instante para obtener un solo movimiento.',
        picture: [addPart('leverOn', [0, 1, 0]), showLabel([0.25, 1.25, 0], 'Paused', 'En pausa')],
      },
    ],
  },
  {
    id: 'deployer-line',
    title: { en: 'Apply parts on a line', es: 'Monta piezas en cadena' },
    thumbnail: 'casingItem',
    itemIds: ['create:deployer', 'create:precision_mechanism'],
    scenes: ['deployer_processing'],
    steps: [
      {
        en: 'Point a Deployer down at a Depot, with one empty block between them. Give it Andesite Alloy and lay a stripped log below to get a casing.',
        es: 'Apunta un desplegador hacia abajo, sobre un depósito y con un bloque vacío en medio. Dale aleación de andesita y pon debajo un tronco sin corteza para obtener un revestidor.',
        picture: [
          addPart('depot', [2, 0, 0]),
          addPart('deployer', [2, 2, 0], 'down'),
          addPart('shaft', [3, 2, 0], 'east'),
          addPart('logItem', [2, 1, 0]),
          showRotation([3, 2, 0], 'x', 'cw'),
          showGap([2, 1, 0]),
          showClick(
            [2, 1.1, 0.2],
            'Andesite Alloy',
            'Aleación de andesita',
            'create:andesite_alloy',
          ),
        ],
      },
      {
        en: 'Replace the depot with a belt. Each workpiece waits under the hand until its part is on.',
        es: 'Cambia el depósito por una cinta. Cada pieza espera bajo la mano hasta que recibe su componente.',
        picture: [
          addBelt([0, 0, 0], [4, 0, 0]),
          addPart('logItem', [0, 1, 0]),
          addPart('casingItem', [4, 1, 0]),
          showFlow('item', [0.6, 0, 0.6], [3.4, 0, 0.6]),
        ],
      },
      {
        en: 'When the hand runs empty, workpieces slip past untouched. Keep it supplied from above.',
        es: 'Cuando la mano se queda vacía, las piezas pasan de largo sin cambios. Mantenla abastecida desde arriba.',
        picture: [
          addPart('logItem', [4, 1, 0]),
          addPart('chute', [2, 3, 0]),
          showFlow('item', [2, 4.2, 0], [2, 3.6, 0]),
          showMistake([4.4, 0.4, 0.2], 'Unfinished', 'Sin terminar'),
        ],
      },
    ],
  },
  {
    id: 'crafters',
    title: { en: 'A crafting grid on the wall', es: 'Una mesa de trabajo en la pared' },
    thumbnail: 'crafterRight',
    itemIds: ['create:mechanical_crafter', 'create:crafter_slot_cover'],
    scenes: ['mechanical_crafter', 'mechanical_crafter_connect', 'mechanical_crafter_covers'],
    steps: [
      {
        en: 'Stack Mechanical Crafters in the shape of the recipe, one per slot. They mesh with each other, so a single Cogwheel at the edge drives them all.',
        es: 'Apila ensambladores mecánicos con la forma de la receta, uno por casilla. Engranan entre sí, de modo que un solo engranaje en el borde los mueve todos.',
        picture: [
          addParts('crafterDown', [0, 0, 0], [2, 2, 0]),
          addPart('cog', [3, 2, 0]),
          showRotation([3, 2, 0], 'z', 'cw'),
        ],
      },
      {
        en: 'Wrench their fronts until every arrow leads to the same last crafter, and point that one at a chest.',
        es: 'Usa la llave en sus frentes hasta que todas las flechas lleven al mismo ensamblador final, y apunta ese hacia un cofre.',
        picture: [
          addParts('crafterRight', [0, 0, 0], [2, 0, 0]),
          addPart('chest', [3, 0, 0]),
          showFlow('item', [0, -0.4, 1], [3, -0.4, 1]),
          showWrench([0, 0.3, 0.5]),
        ],
      },
      {
        en: 'Right-click each crafter with its ingredient. A pickaxe leaves some crafters empty, and the grid keeps waiting for them. A redstone pulse makes it go ahead anyway.',
        es: 'Coloca los ingredientes con un clic derecho. Un pico deja algunos ensambladores vacíos, y la cuadrícula se queda esperándolos. Un pulso de redstone la obliga a empezar.',
        picture: [
          addParts('loadedCrafter', [0, 2, 0], [2, 2, 0]),
          addParts('stickCrafter', [1, 0, 0], [1, 1, 0]),
          showMistake([0, 1, 0.5], 'Waiting for this slot', 'Espera esta casilla'),
        ],
      },
      {
        en: 'Better still, close the unused ones with Crafter Slot Covers. They count as blanks and still pass items along, so crafting starts by itself.',
        es: 'Mejor aún: cierra los que sobran con tapas de ranura. Cuentan como huecos y siguen pasando objetos, así que la fabricación empieza sola.',
        picture: [
          addParts('coveredCrafter', [0, 0, 0], [0, 1, 0]),
          addParts('coveredCrafter', [2, 0, 0], [2, 1, 0]),
          showClick([2, 1, 0.5], 'Slot cover', 'Tapa de ranura'),
        ],
      },
      {
        en: 'Walk around to the back and wrench the seams between crafters that take the same ingredient. One funnel then fills that whole group, even across covers.',
        es: 'Ve a la parte de atrás y usa la llave en las juntas de los que llevan el mismo ingrediente. Un solo embudo llenará todo ese grupo, aunque haya tapas por medio.',
        picture: [
          addPart('topFunnel', [0, 3, 0]),
          highlightParts([0, 2, 0], [2, 2, 0]),
          showFlow('item', [0, 4, 0], [0, 3.3, 0]),
          showFlow('item', [0, 2.4, 0.5], [2.2, 2.4, 0.5]),
        ],
      },
    ],
  },
];
