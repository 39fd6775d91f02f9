import {
  addPart,
  addParts,
  clearScene,
  moveParts,
  removeParts,
  showClick,
  showFlow,
  showGlue,
  showLabel,
  showMistake,
  showRotation,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const PULLEY_AND_CART_GUIDES: readonly Guide[] = [
  {
    id: 'rope-pulley',
    title: { en: 'Hoist a platform', es: 'Iza una plataforma' },
    thumbnail: 'ropePulley',
    itemIds: ['create:rope_pulley'],
    scenes: [
      'rope_pulley',
      'rope_pulley_modes',
      'rope_pulley_multi_rope',
      'rope_pulley_attachment',
    ],
    steps: [
      {
        en: 'Fix a Rope Pulley above a glued platform and turn its shaft. The rope pays out until it meets the platform and latches on.',
        es: 'Fija una polea de cuerda sobre una plataforma pegada y gira su eje. La cuerda baja hasta tocar la plataforma y se engancha.',
        picture: [
          addPart('ropePulley', [0, 3, 0]),
          addPart('shaft', [-1, 3, 0], 'east'),
          addPart('rope', [0, 2, 0]),
          addPart('ropeEnd', [0, 1, 0]),
          addParts('planks', [0, 0, 0], [2, 0, 0]),
          showGlue([0, 0, 0], [2, 0, 0]),
          showRotation([-1.6, 3, 0], 'x', 'ccw'),
          showFlow('motion', [0.8, 2.2, 0], [0.8, 1.2, 0]),
        ],
      },
      {
        en: 'Reverse the shaft to lift, and speed it up to lift faster. At rest the platform becomes solid again. The pulley’s panel can limit that to the starting height, or turn it off.',
        es: 'Invierte el eje para subir, y aceléralo para subir antes. En reposo, la plataforma vuelve a ser sólida. El panel de la polea puede limitarlo a la altura inicial, o desactivarlo.',
        picture: [
          moveParts([0, 0, 0], [2, 1, 0], [0, 1, 0]),
          showRotation([-1.6, 3, 0], 'x', 'cw'),
          showFlow('motion', [3, 0.2, 0], [3, 1.6, 0]),
        ],
      },
      {
        en: 'A wide deck looks better on two ropes. Add another pulley at the same height: it follows along with no shaft of its own.',
        es: 'Una plataforma ancha queda mejor con dos cuerdas. Añade otra polea a la misma altura: acompaña el movimiento sin eje propio.',
        picture: [
          addPart('ropePulley', [2, 3, 0]),
          addPart('ropeEnd', [2, 2, 0]),
          showLabel([2, 3.4, 0], 'Needs no power', 'No necesita energía'),
        ],
      },
      {
        en: 'A crane can carry the pulley sideways, load and all, but not while the rope is running. Stop the winch first, then move the crane.',
        es: 'Una grúa puede desplazar la polea con carga y todo, pero no mientras la cuerda se mueve. Para primero el cabrestante y mueve después la grúa.',
        picture: [
          showRotation([-1.6, 3, 0], 'x', 'cw'),
          showFlow('motion', [0.6, 4, 0], [2.6, 4, 0]),
          showMistake([0, 3, 0.45], 'Still winding', 'Sigue enrollando'),
        ],
      },
    ],
  },
  {
    id: 'elevator',
    title: { en: 'An elevator with call buttons', es: 'Un ascensor con botones de llamada' },
    thumbnail: 'elevatorPulley',
    itemIds: ['create:elevator_pulley', 'create:contraption_controls'],
    scenes: ['elevator_pulley', 'elevator_pulley_multi_rope'],
    steps: [
      {
        en: 'Build a cabin with Contraption Controls and a Redstone Contact that looks out at the shaft wall. Glue it all. Set a second contact in the wall, face to face with the first.',
        es: 'Construye una cabina con un controlador de componentes y un contacto de redstone que mire a la pared del hueco. Pégalo todo. Pon otro contacto en la pared, cara a cara con el primero.',
        picture: [
          addParts('planks', [1, 0, 0], [3, 0, 0]),
          addPart('contact', [1, 1, 0], 'west'),
          addPart('contraptionControls', [3, 1, 0]),
          addPart('support', [0, 0, 0]),
          addPart('contact', [0, 1, 0], 'east'),
          showGlue([1, 0, 0], [3, 1, 0]),
        ],
      },
      {
        en: 'Hang a powered Elevator Pulley above and right-click it. It hooks the cabin, and the wall contact becomes a floor that you can name. Extra pulleys beside it are only for looks.',
        es: 'Cuelga encima una polea de elevador con energía y haz clic derecho en ella. Engancha la cabina, y el contacto de la pared pasa a ser una planta a la que puedes dar nombre. Más poleas a su lado solo adornan.',
        picture: [
          addPart('elevatorPulley', [2, 5, 0]),
          addPart('shaft', [3, 5, 0], 'east'),
          addParts('cable', [2, 1, 0], [2, 4, 0]),
          addPart('elevatorContact', [0, 1, 0], 'east'),
          showRotation([3, 5, 0], 'x', 'cw'),
          showClick([2, 5, 0.4], 'Assemble', 'Ensamblar'),
        ],
      },
      {
        en: 'Add a contact for each further floor. It has to be exactly above the first and face the same way, or the elevator never learns of it.',
        es: 'Añade un contacto por cada planta. Debe quedar justo encima del primero y mirar al mismo lado; si no, el ascensor no lo reconoce.',
        picture: [
          addPart('support', [0, 2, 0]),
          addPart('contact', [0, 3, 0]),
          showMistake([0, 3, 0.5], 'Faces away', 'Mira a otro lado'),
        ],
      },
      {
        en: 'A button on a floor’s contact calls the cabin. Passengers pick their stop at the controls, with the mouse wheel and a right-click. Gear the pulley up for a quicker ride.',
        es: 'Un botón en el contacto de una planta llama a la cabina. A bordo, gira la rueda del ratón sobre el controlador y haz clic derecho para elegir destino. Acelera la polea para viajar más rápido.',
        picture: [
          addPart('elevatorContact', [0, 3, 0], 'east'),
          addPart('button', [0, 4, 0]),
          removeParts([2, 1, 0], [2, 2, 0]),
          moveParts([1, 0, 0], [3, 1, 0], [0, 2, 0]),
          showFlow('motion', [2, 0, 0.5], [2, 1.2, 0.5]),
          showClick([0, 3.65, 0], 'Call', 'Llamar'),
        ],
      },
      {
        en: 'A floor’s contact gives power while the cabin is there, for a lamp or a landing door, and a Display Link on it shows where the cabin is. Sliding doors on board work by themselves. Right-click the pulley again to remodel.',
        es: 'El contacto de una planta da señal mientras la cabina está ahí, para una lámpara o una puerta, y con un enlace de pantalla indica por dónde va. Las puertas correderas de a bordo van solas. Otro clic derecho en la polea te deja reformarla.',
        picture: [
          addPart('lampOn', [-1, 3, 0]),
          showLabel([-1, 3, 0.5], 'Cabin is here', 'La cabina está aquí'),
        ],
      },
    ],
  },
  {
    id: 'cart-assembler',
    title: { en: 'Put a machine on a minecart', es: 'Sube una máquina a una vagoneta' },
    thumbnail: 'cartAssemblerOn',
    itemIds: ['create:cart_assembler'],
    scenes: [
      'cart_assembler',
      'cart_assembler_modes',
      'cart_assembler_rails',
      'cart_assembler_dual',
    ],
    steps: [
      {
        en: 'Place a Cart Assembler on a rail, glue your machine on top and switch on a lever beside it. The arrow on the assembler marks the machine’s front.',
        es: 'Coloca un ensamblador de vagonetas en un raíl, pega tu máquina encima y enciende una palanca a su lado. La flecha del ensamblador señala el frente de la máquina.',
        picture: [
          addParts('rail', [0, 0, 0], [5, 0, 0]),
          addPart('minecart', [0, 0, 0]),
          addPart('cartAssemblerOn', [2, 0, 0]),
          addPart('leverOn', [2, 0, 1]),
          addPart('planks', [2, 1, 0]),
          addPart('drill', [3, 1, 0], 'east'),
          showGlue([2, 1, 0], [3, 1, 0]),
          showFlow('motion', [0, 0.7, 0], [1, 0.7, 0]),
        ],
      },
      {
        en: 'Roll a minecart through and it leaves with the machine, which turns at every bend unless you lock its rotation on the assembler. Wrench the cart to pocket the whole thing.',
        es: 'Haz pasar una vagoneta y saldrá con la máquina, que gira en cada curva salvo que bloquees su rotación en el ensamblador. Usa la llave en la vagoneta para guardártelo todo.',
        picture: [
          removeParts([0, 0, 0]),
          addPart('minecart', [4, 0, 0]),
          moveParts([2, 1, 0], [3, 1, 0], [2, 0, 0]),
          showFlow('motion', [3.5, -0.4, 1], [5.3, -0.4, 1]),
        ],
      },
      {
        en: 'An assembler without a signal does the opposite: it takes the machine off and lets the bare cart roll on.',
        es: 'Un ensamblador sin señal hace lo contrario: descarga la máquina y deja que la vagoneta siga vacía.',
        picture: [
          addPart('cartAssembler', [2, 0, 0]),
          addPart('lever', [2, 0, 1]),
          moveParts([4, 1, 0], [5, 1, 0], [-2, 0, 0]),
          showMistake([2.3, -0.4, 1.2], 'Off: unloads', 'Apagado: descarga'),
        ],
      },
      {
        en: 'Build it on a powered or controller rail and the cart waits there for the signal. Any cart will do, and a furnace cart refuels from chests on board.',
        es: 'Si lo montas sobre un raíl propulsor o de control, la vagoneta espera ahí la señal. Vale cualquier vagoneta, y la de horno reposta de los cofres de a bordo.',
        picture: [
          addPart('cartAssemblerOnPoweredRail', [2, 0, 0]),
          addPart('furnaceMinecart', [4, 0, 0]),
          moveParts([2, 1, 0], [3, 1, 0], [2, 0, 0]),
          addPart('chest', [4, 2, 0]),
          showLabel([4, 2.4, 0], 'Coal', 'Carbón'),
        ],
      },
      {
        en: 'For a long wagon, bridge two assemblers with one structure and power either. You get a pair of coupled carts under it.',
        es: 'Para un vagón largo, une dos ensambladores con una misma estructura y activa cualquiera. Quedarán debajo dos vagonetas acopladas.',
        picture: [
          clearScene(),
          addParts('rail', [0, 0, 0], [5, 0, 0]),
          addPart('cartAssemblerOn', [1, 0, 0]),
          addPart('cartAssembler', [4, 0, 0]),
          addPart('leverOn', [1, 0, 1]),
          addParts('planks', [1, 1, 0], [4, 1, 0]),
          showGlue([1, 1, 0], [4, 1, 0]),
        ],
      },
    ],
  },
];
