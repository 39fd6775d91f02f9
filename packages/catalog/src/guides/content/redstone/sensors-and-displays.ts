import {
  addBelt,
  addPart,
  addParts,
  clearScene,
  highlightParts,
  removeParts,
  showClick,
  showFlow,
  showLabel,
  showMistake,
  showRotation,
  showWrench,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const SENSOR_AND_DISPLAY_GUIDES: readonly Guide[] = [
  {
    id: 'smart-observer',
    title: { en: 'Watch for a certain item', es: 'Vigila un objeto concreto' },
    thumbnail: 'smartObserver',
    itemIds: ['create:content_observer'],
    scenes: ['smart_observer'],
    steps: [
      {
        en: 'Point a Smart Observer at a chest or a tank. It gives power for as long as there is something inside.',
        es: 'Apunta un observador inteligente a un cofre o a un depósito de fluidos. Da señal mientras haya algo dentro.',
        picture: [
          addPart('chest', [0, 0, 0]),
          addPart('smartObserver', [1, 0, 0], 'west'),
          addPart('wireOn', [2, 0, 0], 'east'),
          addPart('lampOn', [3, 0, 0]),
          highlightParts([1, 0, 0]),
        ],
      },
      {
        en: 'With an empty filter, any junk sets it off. Right-click its slot with the one thing you care about.',
        es: 'Con el filtro vacío, cualquier trasto lo dispara. Haz clic derecho en su ranura con lo único que te interese.',
        picture: [
          addPart('stoneItem', [0, 1.15, 0]),
          showMistake([1, 0.5, 0], 'Empty filter', 'Filtro vacío'),
        ],
      },
      {
        en: 'It also recognizes a placed block that matches the filter, which tells you when a tree has grown.',
        es: 'Ponle un tronco como filtro y apúntalo a un brote: así sabrás cuándo ha crecido el árbol.',
        picture: [
          removeParts([0, 1.15, 0]),
          addParts('log', [0, 0, 0], [0, 1, 0]),
          showLabel([1, 0.5, 0], 'Filter: log', 'Filtro: tronco'),
        ],
      },
      {
        en: 'Aim it at a belt, chute or pipe to spot things in transit. Aimed at a funnel, it blips once per transfer.',
        es: 'Apúntalo a una cinta, un ducto o una tubería para detectar lo que pasa. Si mira a un embudo, da un pulso por cada traspaso.',
        picture: [
          removeParts([0, 1, 0]),
          addBelt([0, 0, -1], [0, 0, 2]),
          addPart('logItem', [0, 1, 0]),
          showFlow('item', [0, 0.4, 0.6], [0, 0.4, 2]),
        ],
      },
    ],
  },
  {
    id: 'threshold-switch',
    title: { en: 'Stop when storage is full', es: 'Para cuando el almacén se llene' },
    thumbnail: 'thresholdSwitch',
    itemIds: ['create:stockpile_switch'],
    scenes: ['threshold_switch'],
    steps: [
      {
        en: 'Put a Threshold Switch against a vault or chest, right-click it and choose a high mark and a low mark. Its filter narrows the count to one item.',
        es: 'Pon un interruptor de umbral contra una bóveda o un cofre, haz clic derecho en él y elige una marca alta y otra baja. Su filtro limita la cuenta a un solo objeto.',
        picture: [
          addPart('vault', [0, 0, 0]),
          addPart('smartChute', [0, 1, 0]),
          addPart('thresholdSwitch', [1, 0, 0]),
          showFlow('item', [0, 2.4, 0], [0, 1.6, 0]),
          showClick([1, 0, 0.5], 'High and low marks', 'Marcas alta y baja'),
        ],
      },
      {
        en: 'At the high mark it turns on. Lead that signal to the chute or clutch that feeds the store, and production rests.',
        es: 'Al llegar a la marca alta se enciende. Lleva esa señal al ducto o al embrague que alimenta el almacén y la producción descansará.',
        picture: [
          addPart('wireOn', [1, 1, 0], 'east'),
          showFlow('signal', [1.4, 0.9, 0], [0.6, 0.9, 0]),
          showLabel([0, 1.3, 0.4], 'Closed', 'Cerrado'),
        ],
      },
      {
        en: 'Taking a few items out won’t restart it. It waits for the low mark, so raise that if the pause is too long.',
        es: 'Sacar unos pocos objetos no lo reactiva. Espera a la marca baja, así que súbela si la pausa dura demasiado.',
        picture: [
          addPart('outputFunnel', [0, 0.1, 1]),
          addPart('copperIngot', [0, 0.2, 1.8]),
          showMistake([1, 0, 0.5], 'Above the low mark', 'Sobre la marca baja'),
        ],
      },
      {
        en: 'The same block measures a tank, and even how much rope a pulley has let out.',
        es: 'El mismo bloque mide un depósito de fluidos, e incluso cuánta cuerda ha soltado una polea.',
        picture: [
          clearScene(),
          addPart('tallWaterTank', [0, 0, 0]),
          addPart('thresholdSwitch', [1, 0, 0]),
          addPart('wireOn', [2, 0, 0], 'east'),
          addPart('lampOn', [3, 0, 0]),
          highlightParts([0, 0, 0]),
        ],
      },
    ],
  },
  {
    id: 'display-board',
    title: { en: 'Put up a departure board', es: 'Monta un panel de anuncios' },
    thumbnail: 'board',
    itemIds: ['create:display_board'],
    scenes: ['display_board'],
    steps: [
      {
        en: 'Build a rectangle of Display Boards as big as your message. It stays blank for now, because the flaps are mechanical and nothing drives them.',
        es: 'Construye un rectángulo de pantallas de visualización tan grande como tu mensaje. De momento sigue en blanco: las paletas son mecánicas y nada las mueve.',
        picture: [
          addParts('blankBoard', [0, 0, 0], [2, 1, 0]),
          showMistake([2.5, 1, 0], 'No rotation', 'Sin rotación'),
        ],
      },
      {
        en: 'Mesh a Cogwheel with its edge. Then write your text on a Clipboard and right-click the line where it should appear.',
        es: 'Engrana un engranaje con su borde. Luego escribe el texto en un portapapeles y haz clic derecho en la línea donde deba salir.',
        picture: [
          addPart('cog', [3, 1, 0]),
          addParts('board', [0, 1, 0], [2, 1, 0]),
          showRotation([3, 1, 0], 'z', 'cw'),
          showClick([1, 1.25, 0.3], 'Clipboard', 'Portapapeles', 'create:clipboard'),
        ],
      },
      {
        en: 'Dye tints one line at a time, and a bare hand wipes one. For text that updates itself, add a Display Link.',
        es: 'El tinte colorea las líneas de una en una, y la mano vacía las borra. Para un texto que se actualice solo, añade un enlace de pantalla.',
        picture: [
          addParts('dyedBoard', [0, 1, 0], [2, 1, 0]),
          showClick([0.5, 1.25, 0.3], 'Dye', 'Tinte'),
          showClick([2, 0.75, 0.3], 'Empty hand', 'Mano vacía'),
        ],
      },
    ],
  },
  {
    id: 'display-link',
    title: { en: 'Show live figures', es: 'Muestra datos en directo' },
    thumbnail: 'displayLink',
    itemIds: ['create:display_link'],
    scenes: ['display_link', 'display_link_redstone'],
    steps: [
      {
        en: 'Begin at the screen. With a Display Link in hand, right-click the board, sign, lectern or nixie tubes that should show the figures.',
        es: 'Empieza por la pantalla. Con un enlace de pantalla en la mano, haz clic derecho en el panel, cartel, atril o tubos Nixie que mostrarán los datos.',
        picture: [
          addParts('blankBoard', [0, 1, 0], [2, 1, 0]),
          addParts('support', [0, 0, 0], [2, 0, 0]),
          addPart('cog', [-1, 1, 0]),
          addPart('speedometer', [4, 0, 1]),
          showClick([1, 1, 0.3], 'Screen first', 'Primero la pantalla'),
        ],
      },
      {
        en: 'Now place the link on the thing to measure and right-click it to pick a readout. Each kind of source offers its own, and plain blocks offer none.',
        es: 'Ahora coloca el enlace sobre lo que quieras medir y haz clic derecho en él para elegir un dato. Cada tipo de fuente ofrece los suyos, y los bloques corrientes, ninguno.',
        picture: [
          addPart('displayLink', [4, 1, 1]),
          addParts('board', [0, 1, 0], [2, 1, 0]),
          showFlow('signal', [3.7, 1.6, 0.9], [3, 2, 0.6], [2, 1.6, 0.4]),
          showLabel([1, 1.25, 0.3], '16 RPM'),
        ],
      },
      {
        en: 'Figures frozen? Redstone on the link holds them, and they refresh the moment it ends. Power given off by the measured block itself does no harm.',
        es: '¿Datos congelados? La redstone sobre el enlace los retiene, y se refrescan en cuanto cesa. La señal que emita el propio bloque medido no molesta.',
        picture: [
          addPart('support', [5, 0, 1]),
          addPart('leverOn', [5, 1, 1]),
          showMistake([4, 0.7, 1.4], 'Powered: no updates', 'Con señal no actualiza'),
        ],
      },
    ],
  },
  {
    id: 'whistle',
    title: { en: 'Make music with steam', es: 'Haz música con vapor' },
    thumbnail: 'whistle',
    itemIds: ['create:steam_whistle'],
    scenes: ['steam_whistle'],
    steps: [
      {
        en: 'For the instrument, put a Steam Whistle between a tank wall and a lever. On a cold tank, you won’t hear a thing.',
        es: 'El instrumento son tres piezas en fila: depósito, silbato y palanca. Con el depósito frío no oirás nada.',
        picture: [
          addPart('support', [0, 0, 0]),
          addPart('waterTank', [0, 1, 0]),
          addPart('whistle', [1, 1, 0], 'east'),
          addPart('support', [2, 0, 0]),
          addPart('leverOn', [2, 1, 0]),
          showMistake([0, 0, 0.5], 'No heat', 'Sin calor'),
        ],
      },
      {
        en: 'Put a burner or a fire under the tank, and it sounds for as long as the lever is on.',
        es: 'Pon un quemador o un fuego bajo el depósito y sonará mientras la palanca esté encendida.',
        picture: [addPart('burner', [0, 0, 0]), showFlow('air', [1.2, 1.7, 0], [1.8, 2.4, 0])],
      },
      {
        en: 'Right-click it with more whistles to lengthen the pipe. The longer it is, the deeper the note.',
        es: 'Haz clic derecho en él con más silbatos para alargar el tubo. Cuanto más largo, más grave la nota.',
        picture: [
          addPart('tallWhistle', [1, 1, 0], 'east'),
          showClick([1, 2.2, 0], 'Another whistle', 'Otro silbato'),
        ],
      },
      {
        en: 'The Wrench steps through three widths, an octave apart. Wear goggles to read the note while you tune.',
        es: 'La llave alterna entre tres grosores, separados por una octava. Ponte las gafas para leer la nota mientras afinas.',
        picture: [addPart('wideWhistle', [1, 1, 0], 'east'), showWrench([1, 2, 0.3])],
      },
    ],
  },
];
