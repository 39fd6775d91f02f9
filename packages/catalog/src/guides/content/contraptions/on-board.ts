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
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const ON_BOARD_GUIDES: readonly Guide[] = [
  {
    id: 'moving-deployers',
    title: { en: 'Place blocks on the move', es: 'Coloca bloques en marcha' },
    thumbnail: 'contraptionControls',
    itemIds: ['create:deployer', 'create:contraption_controls'],
    scenes: ['deployer_contraption', 'contraption_controls'],
    steps: [
      {
        en: 'Glue a Deployer and a chest of torches to a cart, and put a torch in the deployer’s filter. It helps itself from the chest at every block it passes.',
        es: 'Pega un desplegador y un cofre de antorchas a una vagoneta, y pon una antorcha en el filtro del desplegador. Se servirá del cofre en cada bloque que recorra.',
        picture: [
          addParts('rail', [0, 0, 0], [4, 0, 0]),
          addPart('minecart', [3, 0, 0]),
          addParts('planks', [3, 1, 0], [3, 2, 0]),
          addPart('chest', [3, 3, 0]),
          addPart('deployer', [3, 2, 1], 'down'),
          addParts('torch', [0, 0, 1], [2, 0, 1]),
          showFlow('motion', [2, -0.4, 1.8], [4, -0.4, 1.8]),
        ],
      },
      {
        en: 'Tools on a contraption never rest. Add Contraption Controls wherever there is room, and right-click them during the ride to switch the tools off and on.',
        es: 'Las herramientas de un artefacto nunca descansan. Añade un controlador de componentes donde quepa y púlsalo durante el viaje para apagarlas y encenderlas.',
        picture: [
          addPart('contraptionControls', [4, 1, 0]),
          showClick([4, 1.4, 0], 'On or off', 'Encender o apagar'),
        ],
      },
      {
        en: 'To switch just one kind of tool, put that tool in the controls’ filter while the machine is still solid blocks.',
        es: 'Para controlar un solo tipo de herramienta, ponla en el filtro del controlador mientras la máquina aún sean bloques sólidos.',
        picture: [
          highlightParts([3, 2, 1]),
          showClick([4.3, 1.25, 0.3], 'Filter: Deployer', 'Filtro: desplegador'),
        ],
      },
      {
        en: 'If the tools are dead from the first block, the controls had a redstone signal at the moment of assembly. Right-click them once to wake the tools.',
        es: 'Si las herramientas no van desde el primer bloque, el controlador tenía señal de redstone al ensamblar. Púlsalo una vez para despertarlas.',
        picture: [
          removeParts([0, 0, 1], [2, 0, 1]),
          addPart('support', [4, 0, -1]),
          addPart('leverOn', [4, 1, -1]),
          showMistake([4, 1.4, 0], 'Starts switched off', 'Empieza apagado'),
        ],
      },
    ],
  },
  {
    id: 'portable-interfaces',
    title: { en: 'Unload a moving machine', es: 'Descarga una máquina en marcha' },
    thumbnail: 'storageInterface',
    itemIds: ['create:portable_storage_interface', 'create:portable_fluid_interface'],
    scenes: [
      'portable_storage_interface',
      'portable_storage_interface_redstone',
      'portable_fluid_interface',
    ],
    steps: [
      {
        en: 'Funnels and pipes can’t reach into a contraption. Glue a Portable Storage Interface to it, and stand another by the route, facing it across 1 or 2 empty blocks.',
        es: 'Los embudos y las tuberías no llegan al interior de un artefacto. Pégale una interfaz de almacenamiento portátil y pon otra junto al recorrido, mirándola a 1 o 2 bloques vacíos.',
        picture: [
          addParts('rail', [0, 0, -1], [0, 0, 1], 'east'),
          addPart('minecart', [0, 0, 0], 'east'),
          addPart('storageInterface', [0, 1, 0], 'east'),
          addPart('chest', [0, 2, 0]),
          addPart('support', [2, 0, 0]),
          addPart('storageInterface', [2, 1, 0], 'west'),
          showGap([1, 1, 0]),
          showLabel([1, 1.4, 0], 'Gap of 1 or 2', 'Hueco de 1 o 2'),
        ],
      },
      {
        en: 'The two dock as they meet. The fixed one now acts as every chest on board, so put a funnel on it to load or unload. When the traffic stops, the machine moves on.',
        es: 'Al encontrarse, se acoplan. La fija hace entonces de todos los cofres de a bordo: ponle un embudo para cargar o descargar. Cuando cesa el trasiego, la máquina continúa.',
        picture: [
          addPart('dockedStorageInterface', [0, 1, 0], 'east'),
          addPart('dockedStorageInterface', [2, 1, 0], 'west'),
          addPart('outputFunnel', [3, 1, 0], 'east'),
          addBelt([3, 0, 0], [4, 0, 0]),
          showFlow('item', [0.7, 2, 0], [3.4, 2, 0], [4, 0.7, 0]),
        ],
      },
      {
        en: 'Tanks work the same way, with a pair of Portable Fluid Interfaces and a pump pointing in or out.',
        es: 'Con los depósitos de fluidos es igual, usando una pareja de interfaces de fluidos portátiles y una bomba que meta o saque.',
        picture: [
          removeParts([3, 0, 0], [4, 0, 0]),
          addPart('waterTank', [0, 2, 0]),
          addPart('dockedFluidInterface', [0, 1, 0], 'east'),
          addPart('dockedFluidInterface', [2, 1, 0], 'west'),
          addPart('waterPipe', [3, 1, 0], 'east'),
          addPart('pump', [4, 1, 0], 'east'),
          showFlow('fluid', [0.8, 2, 0], [4, 2, 0]),
        ],
      },
      {
        en: 'If your machine sails past, look for redstone at the fixed interface. A signal there tells it not to dock.',
        es: 'Si tu máquina pasa de largo, busca redstone junto a la interfaz fija. Una señal ahí le dice que no se acople.',
        picture: [
          removeParts([3, 1, 0], [4, 1, 0]),
          addPart('chest', [0, 2, 0]),
          addPart('storageInterface', [0, 1, 0], 'east'),
          addPart('storageInterface', [2, 1, 0], 'west'),
          addPart('leverOn', [2, 2, 0]),
          showFlow('motion', [0.9, -0.4, -0.2], [0.9, -0.4, 1.5]),
          showMistake([2, 1, 0.5], 'Powered: no docking', 'Con señal no se acopla'),
        ],
      },
    ],
  },
  {
    id: 'redstone-contact',
    title: { en: 'Know when it has arrived', es: 'Entérate de cuándo llega' },
    thumbnail: 'contactOn',
    itemIds: ['create:redstone_contact'],
    scenes: ['redstone_contact'],
    steps: [
      {
        en: 'Put one Redstone Contact on the moving part and another on solid ground, where the first will pass nose to nose with it.',
        es: 'Pon un contacto de redstone en la parte móvil y otro en suelo firme, donde el primero vaya a pasar de frente.',
        picture: [
          addPart('bearing', [0, 0, 0], 'up'),
          addPart('contact', [0, 1, 0]),
          addParts('support', [1, 0, 0], [2, 0, 0]),
          addPart('contact', [1, 1, 0], 'west'),
          addPart('lamp', [2, 1, 0]),
          showRotation([0, 1.1, 0], 'y', 'ccw', 0.6),
        ],
      },
      {
        en: 'Each time they line up, the fixed one powers whatever is next to it. Use that to count laps or to stop the drive.',
        es: 'Cada vez que coinciden, el fijo activa lo que tenga al lado. Úsalo para contar vueltas o para detener la transmisión.',
        picture: [
          addPart('contactOn', [0, 1, 0], 'east'),
          addPart('contactOn', [1, 1, 0], 'west'),
          addPart('lampOn', [2, 1, 0]),
        ],
      },
      {
        en: 'Their faces have to touch. With a block of air between them, the lamp stays dark.',
        es: 'Sus caras tienen que tocarse. Con un bloque de aire en medio, la lámpara sigue apagada.',
        picture: [
          removeParts([1, 0, 0], [1, 1, 0]),
          addPart('contact', [0, 1, 0], 'east'),
          addPart('contact', [2, 1, 0], 'west'),
          addPart('support', [3, 0, 0]),
          addPart('lamp', [3, 1, 0]),
          showGap([1, 1, 0]),
          showMistake([1, 1.4, 0], 'Gap', 'Hueco'),
        ],
      },
    ],
  },
];
