import {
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

export const PIPE_GUIDES: readonly Guide[] = [
  {
    id: 'pipes',
    title: { en: 'Lay your first pipeline', es: 'Tiende tu primera tubería' },
    thumbnail: 'waterPipe',
    itemIds: ['create:fluid_pipe', 'create:copper_casing'],
    scenes: ['fluid_pipe_flow', 'fluid_pipe_interaction', 'encased_fluid_pipe'],
    steps: [
      {
        en: 'Run Fluid Pipes from a full tank to an empty one, or to a basin or anything else that holds liquid. Wrench a straight piece to see inside it.',
        es: 'Lleva tuberías desde un depósito lleno hasta otro vacío, una cuenca o cualquier cosa que admita líquido. Usa la llave en un tramo recto para ver su interior.',
        picture: [
          addPart('tallWaterTank', [0, 0, 0]),
          addParts('pipe', [1, 0, 0], [4, 0, 0], 'east'),
          addPart('windowedPipe', [3, 0, 0], 'east'),
          addPart('tank', [5, 0, 0]),
          showWrench([3, 0, 0.2]),
        ],
      },
      {
        en: 'The window stays dry, because pipes neither push nor store anything. Not even a downhill run flows by itself.',
        es: 'La ventana sigue seca, porque las tuberías ni empujan ni almacenan nada. Ni siquiera cuesta abajo corre el líquido por sí solo.',
        picture: [showMistake([2, 0, 0.2], 'No pump', 'Falta la bomba')],
      },
      {
        en: 'Swap one piece for a powered Mechanical Pump. The first tank only starts to drain once the stream has reached the second.',
        es: 'Cambia un tramo por una bomba mecánica con energía. El primer depósito no empieza a vaciarse hasta que el chorro llega al segundo.',
        picture: [
          addPart('pump', [2, 0, 0], 'east'),
          addPart('cog', [2, 1, 0], 'east'),
          addPart('waterPipe', [3, 0, 0], 'east'),
          addPart('waterTank', [5, 0, 0]),
          showFlow('fluid', [1, -0.3, 0.8], [4.2, -0.3, 0.8]),
        ],
      },
      {
        en: 'An open end works too. It drinks the source block it faces, or pours one out. It can even tap a few blocks, such as a full beehive.',
        es: 'Un extremo abierto también sirve. Se bebe el bloque de líquido que tenga delante, o vierte uno. Incluso puede vaciar algunos bloques, como una colmena llena.',
        picture: [
          addPart('shallowWater', [5, 0, 0]),
          showFlow('fluid', [1, -0.3, 0.8], [4.2, -0.3, 0.8]),
          showLabel([4.5, 0.2, 0], 'Open end', 'Extremo abierto'),
        ],
      },
      {
        en: 'Pipes that touch will merge. To keep two lines apart, use windows, or freeze a piece’s shape with a Copper Casing.',
        es: 'Las tuberías que se tocan se unen. Para separar dos líneas, usa ventanas o fija la forma de un tramo con un revestidor de cobre.',
        picture: [
          addParts('windowedPipe', [1, 0, 1], [4, 0, 1], 'east'),
          addPart('encasedPipe', [1, 0, 1]),
          showClick([1, 0, 1.5], 'Copper Casing', 'Revestidor de cobre'),
        ],
      },
    ],
  },
  {
    id: 'pump',
    title: { en: 'Pump farther and faster', es: 'Bombea más lejos y más rápido' },
    thumbnail: 'pump',
    itemIds: ['create:mechanical_pump'],
    scenes: ['mechanical_pump_flow', 'mechanical_pump_speed'],
    steps: [
      {
        en: 'A Mechanical Pump is a pipe with teeth. Mesh a Cogwheel with it, and it draws from the tail of its arrow and delivers at the tip.',
        es: 'Una bomba mecánica es una tubería con dientes. Engrana un engranaje con ella y aspirará por la cola de su flecha para expulsar por la punta.',
        picture: [
          addPart('waterTank', [0, 0, 0]),
          addParts('waterPipe', [1, 0, 0], [4, 0, 0], 'east'),
          addPart('pump', [2, 0, 0], 'east'),
          addPart('cog', [2, 1, 0], 'east'),
          addPart('waterTank', [5, 0, 0]),
          highlightParts([2, 0, 0]),
          showRotation([2, 1, 0], 'x', 'cw'),
          showFlow('fluid', [1, -0.3, 0.8], [4, -0.3, 0.8]),
        ],
      },
      {
        en: 'Pumping the wrong way? Reversing the cogwheel won’t help: the liquid ignores which way the teeth turn.',
        es: '¿Bombea al revés? Invertir el engranaje no sirve: al líquido le da igual hacia dónde giren los dientes.',
        picture: [
          showRotation([2, 1, 0], 'x', 'ccw'),
          showFlow('fluid', [1, -0.3, 0.8], [4, -0.3, 0.8]),
          showMistake([2, 1.5, 0.2], 'Same flow', 'Mismo flujo'),
        ],
      },
      {
        en: 'Turn the pump itself around with the Wrench.',
        es: 'Dale la vuelta a la propia bomba con la llave inglesa.',
        picture: [
          addPart('pump', [2, 0, 0], 'west'),
          showFlow('fluid', [4, -0.3, 0.8], [1, -0.3, 0.8]),
          showWrench([2.3, 0.2, 0.3]),
        ],
      },
      {
        en: 'Gear it up to move more liquid, or add a second pump in parallel, pointing the same way. Neither helps with distance: past 16 blocks of pipe, you need another pump.',
        es: 'Acelérala para mover más líquido, o añade otra en paralelo que apunte al mismo lado. Nada de eso ayuda con la distancia: pasados 16 bloques de tubería, hace falta otra bomba.',
        picture: [
          clearScene(),
          addParts('waterPipe', [0, 0, 0], [4, 0, 0], 'east'),
          addPart('pipeJunction', [1, 0, 0]),
          addPart('pump', [2, 0, 0], 'west'),
          addPart('pipeJunction', [3, 0, 0]),
          addPart('waterPipe', [1, 0, 1]),
          addPart('waterPipe', [3, 0, 1]),
          addPart('pipeBend', [1, 0, 2], 'east'),
          addPart('pump', [2, 0, 2], 'west'),
          addPart('pipeBend', [3, 0, 2], 'north'),
          highlightParts([2, 0, 2]),
          showFlow('fluid', [3, 1, 0], [1, 1, 0]),
          showFlow('fluid', [3, -0.3, 2.8], [1, -0.3, 2.8]),
        ],
      },
    ],
  },
  {
    id: 'valves',
    title: { en: 'Shut off and filter fluids', es: 'Corta y filtra los líquidos' },
    thumbnail: 'openValve',
    itemIds: ['create:fluid_valve', 'create:smart_fluid_pipe'],
    scenes: ['valve_pipe', 'smart_pipe'],
    steps: [
      {
        en: 'Fit a Fluid Valve into a pumped line and put a handle or a shaft on its socket. Turn it until the pointer lies along the pipe, and liquid passes.',
        es: 'Intercala una válvula de fluidos en una línea con bomba y pon un asa o un eje en su toma. Gírala hasta que el indicador quede en línea con la tubería y el líquido pasará.',
        picture: [
          addParts('waterPipe', [0, 0, 0], [2, 0, 0], 'east'),
          addPart('openValve', [1, 0, 0], 'east'),
          addPart('shaft', [1, 0, 1]),
          addPart('valveHandle', [1, 0, 2]),
          highlightParts([1, 0, 0]),
          showRotation([1, 0, 1.5], 'z', 'ccw', 0.6),
          showFlow('fluid', [2.6, 0, 0], [3.3, 0, 0]),
        ],
      },
      {
        en: 'Stopping the shaft doesn’t close the valve: it stays where you left it. You have to turn it back the other way.',
        es: 'Parar el eje no cierra la válvula: se queda como la dejaste. Tienes que girarla hacia el otro lado.',
        picture: [
          showFlow('fluid', [2.6, 0, 0], [3.3, 0, 0]),
          showMistake([2, 0.2, 0], 'Still open', 'Sigue abierta'),
        ],
      },
      {
        en: 'With the pointer across the pipe, everything beyond it runs dry.',
        es: 'Con el indicador atravesado, todo lo que hay después se queda seco.',
        picture: [
          addPart('closedValve', [1, 0, 0], 'east'),
          addPart('windowedPipe', [2, 0, 0], 'east'),
          showRotation([1, 0, 1.5], 'z', 'cw', 0.6),
          showLabel([1, 0.4, 0], 'Closed', 'Cerrada'),
        ],
      },
      {
        en: 'To pick one liquid out of a mixed basin, start the line with a Smart Fluid Pipe and show its slot a bucket of that liquid. Farther along, it guards a branch the same way.',
        es: 'Para sacar un solo líquido de una cuenca con varios, empieza la línea con una tubería inteligente y enséñale a su ranura un cubo de ese líquido. Más adelante, protege un ramal del mismo modo.',
        picture: [
          clearScene(),
          addPart('filledBasin', [0, 0, 0]),
          addPart('smartPipe', [1, 0, 0], 'east'),
          addPart('waterPipe', [2, 0, 0], 'east'),
          addPart('pump', [3, 0, 0], 'east'),
          highlightParts([1, 0, 0]),
          showFlow('fluid', [1, -0.3, 0.8], [3.2, -0.3, 0.8]),
          showClick([1, 0.45, 0], 'Water Bucket', 'Cubo de agua'),
        ],
      },
    ],
  },
  {
    id: 'tanks',
    title: { en: 'Build a reservoir', es: 'Construye una cisterna' },
    thumbnail: 'waterTank',
    itemIds: ['create:fluid_tank', 'create:creative_fluid_tank'],
    scenes: ['fluid_tank_storage', 'fluid_tank_sizes', 'creative_fluid_tank'],
    steps: [
      {
        en: 'Lay Fluid Tanks in a square, up to 3 on a side, and stack more layers on top. They merge into one vessel, which can be over 30 layers tall. The Wrench hides or shows the glass.',
        es: 'Coloca depósitos de fluidos en un cuadrado de hasta 3 de lado y apila más capas encima. Se funden en un solo recipiente, que puede pasar de 30 capas. La llave oculta o muestra el cristal.',
        picture: [
          addPart('tank', [-2, 0, 2]),
          addPart('largeTank', [0, 0, 0]),
          showFlow('motion', [-2, 0.8, 2], [-1.6, 1.5, 1.8], [-0.7, 1.4, 1.5]),
          showWrench([0.5, 0.8, 1.5]),
        ],
      },
      {
        en: 'In survival, a bucket does nothing here. Pour buckets into an Item Drain or a basin, and fill them under a Spout.',
        es: 'En supervivencia, un cubo aquí no hace nada. Vacía los cubos en un drenador o una cuenca, y llénalos bajo un surtidor.',
        picture: [
          clearScene(),
          addPart('largeTank', [0, 0, 0]),
          addPart('waterBucket', [0, 1, 2.6]),
          showMistake([0.5, 0.5, 1.5], 'No buckets', 'Cubos no'),
        ],
      },
      {
        en: 'Pipe into whichever wall is handy. A comparator against the tank reports how full it is.',
        es: 'Conecta la tubería a la pared que te venga mejor. Un comparador pegado al depósito indica lo lleno que está.',
        picture: [
          removeParts([0, 1, 2.6]),
          addPart('pump', [2, 0, 0], 'west'),
          addPart('waterPipe', [3, 0, 0], 'east'),
          addPart('comparator', [1, 0, 2]),
          showFlow('fluid', [3.4, 0.9, 0], [2, 0.9, 0]),
          showLabel([1, -0.3, 2], 'Fill level', 'Nivel'),
        ],
      },
      {
        en: 'For tests, right-click a Creative Fluid Tank with a bucket. It supplies that liquid forever and destroys whatever you pump into it.',
        es: 'Para hacer pruebas, haz clic derecho con un cubo en un depósito creativo. Dará ese líquido para siempre y destruirá todo lo que le bombees.',
        picture: [
          addPart('creativeTank', [4, 0, 0]),
          showClick([4, 1, 0.5], 'Never runs out', 'Nunca se agota'),
        ],
      },
    ],
  },
];
