import {
  addBelt,
  addPart,
  clearScene,
  highlightParts,
  removeParts,
  showClick,
  showFlow,
  showGap,
  showLabel,
  showMistake,
  showRotation,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const PRESS_AND_BASIN_GUIDES: readonly Guide[] = [
  {
    id: 'press',
    title: { en: 'Press ingots into sheets', es: 'Convierte lingotes en láminas' },
    thumbnail: 'press',
    itemIds: ['create:mechanical_press', 'create:iron_sheet'],
    scenes: ['mechanical_press', 'mechanical_press_compacting'],
    steps: [
      {
        en: 'Place a Depot, leave one block of air above it, and hang a powered Mechanical Press over that. Lay an iron ingot on the depot and it is stamped into a sheet.',
        es: 'Coloca un depósito, deja un bloque de aire encima y cuelga sobre él una prensa mecánica con energía. Pon un lingote de hierro en el depósito y saldrá hecho una lámina.',
        picture: [
          addPart('depot', [2, 0, 0]),
          addPart('ironIngot', [2, 1, 0]),
          addPart('press', [2, 2, 0]),
          addPart('shaft', [3, 2, 0], 'east'),
          showRotation([3, 2, 0], 'x', 'cw'),
          showFlow('motion', [1.2, 1.6, 0.4], [1.2, 0.7, 0.4]),
          showGap([2, 1, 0]),
          showLabel([2.5, 0.9, -0.2], 'One block of air', 'Un bloque de aire'),
        ],
      },
      {
        en: 'For a steady supply, run a belt where the depot was. Each ingot pauses under the head and moves on when it is done, with no redstone.',
        es: 'Para producir sin parar, pasa una cinta por donde estaba el depósito. Cada lingote se detiene bajo el cabezal y sigue cuando está listo, sin redstone.',
        picture: [
          addBelt([0, 0, 0], [4, 0, 0]),
          addPart('ironIngot', [0, 1, 0]),
          addPart('ironSheet', [4, 1, 0]),
          showFlow('item', [0.6, 0, 0.6], [3.4, 0, 0.6]),
        ],
      },
      {
        en: 'With a Basin underneath, the press packs things instead: whatever you would craft as a full 2x2 or 3x3 square, like ingots into a block. A few recipes also want a Blaze Burner below.',
        es: 'Con una cuenca debajo, la prensa compacta: todo lo que fabricarías llenando un cuadrado de 2x2 o 3x3, como un bloque a partir de lingotes. Unas pocas recetas piden además un quemador de blaze.',
        picture: [
          clearScene(),
          addPart('basin', [0, 0, 0]),
          addPart('goldBlockItem', [0, 1, 0]),
          addPart('press', [0, 2, 0]),
          addPart('shaft', [1, 2, 0], 'east'),
          addPart('goldIngot', [-1.5, 1.3, 0.5]),
          highlightParts([0, 0, 0]),
          showFlow('item', [-1.2, 1, 0.5], [-0.8, 1.2, 0.3], [-0.4, 0.8, 0.2]),
        ],
      },
      {
        en: 'If the ingredients fit more than one recipe, you may get the wrong product. Right-click the basin’s filter slot with the item you want.',
        es: 'Si los ingredientes valen para varias recetas, puede salir lo que no querías. Haz clic derecho en el filtro de la cuenca con el objeto que buscas.',
        picture: [
          removeParts([-1.5, 1.3, 0.5]),
          showMistake([0, 0.25, 0.5], 'Empty filter', 'Filtro vacío'),
        ],
      },
    ],
  },
  {
    id: 'mixer',
    title: { en: 'Mix alloys and dough', es: 'Mezcla aleaciones y masas' },
    thumbnail: 'mixer',
    itemIds: ['create:mechanical_mixer', 'create:basin', 'create:brass_ingot'],
    scenes: ['mechanical_mixer'],
    steps: [
      {
        en: 'Hang a Mechanical Mixer over a Basin with one empty block between them. The whisk needs that room to come down.',
        es: 'Cuelga una mezcladora mecánica sobre una cuenca, con un bloque vacío entre las dos. La batidora necesita ese hueco para bajar.',
        picture: [
          addPart('support', [0, 0, 0]),
          addPart('basin', [0, 1, 0]),
          addPart('mixer', [0, 3, 0]),
          showGap([0, 2, 0]),
          showLabel([0.6, 1.9, -0.3], 'One block of air', 'Un bloque de aire'),
        ],
      },
      {
        en: 'The mixer has no socket, so a shaft pushed against it does nothing. It is driven by the teeth around its middle.',
        es: 'La mezcladora no tiene toma, así que arrimarle un eje no sirve de nada. Se mueve por los dientes que lleva en el centro.',
        picture: [
          addPart('shaft', [1, 3, 0], 'east'),
          showMistake([1, 3, 0], 'No socket here', 'Aquí no hay toma'),
        ],
      },
      {
        en: 'Mesh a flat Cogwheel with it, at 30 RPM or more, and toss in the ingredients. Anything you can craft without a pattern works, along with Create’s own mixtures.',
        es: 'Engrana con ella un engranaje tumbado, a 30 RPM o más, y echa los ingredientes. Vale todo lo que se fabrica sin una forma concreta, además de las mezclas propias de Create.',
        picture: [
          addPart('cog', [1, 3, 0], 'up'),
          addPart('copperIngot', [-1.5, 2.3, 0.5]),
          showRotation([1, 3, 0], 'y', 'cw', 0.5),
          showFlow('item', [-1.2, 2, 0.5], [-0.8, 2.1, 0.3], [-0.3, 1.6, 0.2]),
        ],
      },
      {
        en: 'Brass and other hot mixtures need a fed Blaze Burner right under the basin. If the wrong thing comes out, put the product you want in the basin’s filter.',
        es: 'El latón y otras mezclas en caliente necesitan un quemador de blaze alimentado justo bajo la cuenca. Si sale otra cosa, pon el producto que quieres en el filtro de la cuenca.',
        picture: [
          removeParts([-1.5, 2.3, 0.5]),
          addPart('burner', [0, 0, 0]),
          showRotation([1, 3, 0], 'y', 'cw', 0.5),
          showLabel([0, -0.1, 0.4], 'Heat', 'Calor'),
        ],
      },
    ],
  },
  {
    id: 'basin',
    title: { en: 'Empty a basin automatically', es: 'Vacía una cuenca sin tocarla' },
    thumbnail: 'basinWithSpout',
    itemIds: ['create:basin'],
    scenes: ['basin'],
    steps: [
      {
        en: 'Raise your Basin one block. On its own it keeps everything, solid or liquid, which is handy when one product goes into the next recipe.',
        es: 'Sube la cuenca un bloque. Por sí sola se lo queda todo, sólido o líquido, lo que viene bien cuando un producto entra en la siguiente receta.',
        picture: [
          addPart('support', [0, 0, 0]),
          addPart('filledBasin', [0, 1, 0]),
          addPart('goldIngot', [0, 2.05, 0]),
          showLabel([0, 1.5, 0], 'Stays inside', 'Se queda dentro'),
        ],
      },
      {
        en: 'Put a depot, a belt or another basin one block out and one block down. A little spout appears and pours each finished batch into it.',
        es: 'Pon un depósito, una cinta u otra cuenca un bloque hacia fuera y uno hacia abajo. Aparece un caño que vierte ahí cada tanda terminada.',
        picture: [
          removeParts([0, 2.05, 0]),
          addPart('basinWithSpout', [0, 1, 0]),
          addPart('depot', [0, 0, 1]),
          addPart('goldIngot', [0, 1, 1.2]),
          showFlow('item', [-0.5, 1.5, 0.6], [-0.5, 1.3, 1.3], [-0.5, 0.7, 1.5]),
        ],
      },
      {
        en: 'You can also pull from the side with a funnel, but a plain one steals ingredients before they are mixed.',
        es: 'También puedes sacar por un lado con un embudo, pero uno normal se lleva los ingredientes antes de que se mezclen.',
        picture: [
          removeParts([0, 0, 1], [0, 1, 2]),
          addPart('filledBasin', [0, 1, 0]),
          addPart('outputFunnel', [1, 1, 0], 'east'),
          addBelt([1, 0, 0], [3, 0, 0]),
          addPart('copperIngot', [2.5, 1, 0]),
          showMistake([2.9, 0.5, 0], 'An ingredient', 'Un ingrediente'),
        ],
      },
      {
        en: 'Use a Brass Funnel with the product in its filter, and only finished items leave.',
        es: 'Usa un embudo de latón con el producto en su filtro y solo saldrá lo que esté terminado.',
        picture: [
          addPart('brassOutputFunnel', [1, 1, 0], 'east'),
          addPart('goldIngot', [2.5, 1, 0]),
          showFlow('item', [1.4, 0, 0.6], [2.7, 0, 0.6]),
        ],
      },
    ],
  },
  {
    id: 'blaze-burner',
    title: { en: 'Heat in a cage', es: 'Calor en una jaula' },
    thumbnail: 'burner',
    itemIds: ['create:blaze_burner', 'create:empty_blaze_burner', 'create:blaze_cake'],
    scenes: ['blaze_burner', 'empty_blaze_burner'],
    steps: [
      {
        en: 'Heat comes from a live blaze, so pack an Empty Blaze Burner and find a Nether fortress. One right-click on a blaze, or on its spawner, fills the cage.',
        es: 'El calor lo da un blaze vivo, así que guarda un quemador vacío y busca una fortaleza del Nether. Un clic derecho en un blaze, o en su generador, llena la jaula.',
        picture: [
          addPart('blaze', [0, 0, 0]),
          addPart('emptyBurner', [2, 0, 0]),
          showFlow('motion', [0.5, 0.7, 0], [1.3, 1, 0], [1.9, 0.5, 0]),
          showClick([0, 0.9, 0], 'Capture', 'Capturar'),
        ],
      },
      {
        en: 'Lighting the empty cage with flint and steel is no shortcut. That flame, and the blue one you get with soul sand, is only decoration and won’t heat a recipe.',
        es: 'Encender la jaula vacía con un mechero no es un atajo. Esa llama, y la azul que da la arena de almas, solo decora y no calienta ninguna receta.',
        picture: [
          clearScene(),
          addPart('litEmptyBurner', [2, 0, 0]),
          addPart('basin', [2, 1, 0]),
          showMistake([2, -0.3, 0.5], 'No blaze, no heat', 'Sin blaze no hay calor'),
        ],
      },
      {
        en: 'Put the occupied burner under the basin and hand it coal or any other furnace fuel. It stays hot until that burns out.',
        es: 'Pon el quemador ocupado bajo la cuenca y dale carbón u otro combustible de horno. Se mantiene caliente hasta que se consume.',
        picture: [
          addPart('burner', [2, 0, 0]),
          showClick([2, -0.1, 0.4], 'Coal', 'Carbón', 'minecraft:coal'),
        ],
      },
      {
        en: 'Superheated recipes call for a Blaze Cake, which turns the flame blue. A Deployer or a Mechanical Arm can serve the meals for you.',
        es: 'Las recetas supercalentadas piden un pastel de blaze, que vuelve azul la llama. Un desplegador o un brazo mecánico puede servirle la comida por ti.',
        picture: [
          addPart('superheatedBurner', [2, 0, 0]),
          addPart('deployer', [0, 0, 0], 'east'),
          showClick([2, -0.1, 0.4], 'Blaze Cake', 'Pastel de blaze', 'create:blaze_cake'),
        ],
      },
    ],
  },
];
