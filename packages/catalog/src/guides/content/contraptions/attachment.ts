import {
  addPart,
  addParts,
  removeParts,
  showClick,
  showFlow,
  showGlue,
  showLabel,
  showLeftClick,
  showMistake,
  showRotation,
  showWrench,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const ATTACHMENT_GUIDES: readonly Guide[] = [
  {
    id: 'super-glue',
    title: { en: 'Glue a structure together', es: 'Pega una estructura' },
    thumbnail: 'glue',
    itemIds: ['create:super_glue'],
    scenes: ['super_glue'],
    steps: [
      {
        en: 'A bearing or a pulley grabs only the block it touches. Start it now and the rest of your build is left hanging in the air.',
        es: 'Un rodamiento o una polea solo agarra el bloque que toca. Si lo arrancas ahora, el resto de tu construcción se queda flotando.',
        picture: [
          addPart('bearing', [0, 0, 0], 'up'),
          addParts('planks', [0, 1, 0], [3, 1, 0]),
          showRotation([0, 1, 0], 'y', 'cw'),
          showMistake([2, 1, 0.5], 'Left behind', 'Se queda atrás'),
        ],
      },
      {
        en: 'With Super Glue in hand, right-click one corner of the build and then the opposite one. Blocks that touch inside the box now travel as one piece, called a contraption.',
        es: 'Con el pegamento en la mano, haz clic derecho en una esquina de la construcción y luego en la opuesta. Los bloques que se tocan dentro de la caja viajan ya como una sola pieza: un artefacto.',
        picture: [
          showGlue([0, 1, 0], [3, 1, 0]),
          showClick([0, 1.5, 0], 'First corner', 'Primera esquina'),
          showClick([3, 1, 0.5], 'Second corner', 'Segunda esquina'),
        ],
      },
      {
        en: 'For an odd shape, use several boxes that share a block. Torches, levers and the like come along without any glue.',
        es: 'Para una forma irregular, usa varias cajas que compartan un bloque. Las antorchas, las palancas y cosas así van incluidas sin pegarlas.',
        picture: [
          addParts('planks', [3, 2, 0], [3, 3, 0]),
          addPart('torch', [1, 2, 0]),
          showGlue([0, 1, 0], [3, 1, 0]),
          showGlue([3, 1, 0], [3, 3, 0]),
          showLabel([3, 1, 0.5], 'Shared block', 'Bloque compartido'),
        ],
      },
      {
        en: 'Glued too much? Keep holding the tube and hit the box to get rid of it.',
        es: '¿Has pegado de más? Sin soltar el tubo, dale un golpe a la caja y desaparecerá.',
        picture: [
          showGlue([0, 1, 0], [3, 1, 0]),
          showLeftClick([3, 2.7, 0.5], 'Remove the glue', 'Quitar el pegamento'),
        ],
      },
    ],
  },
  {
    id: 'linear-chassis',
    title: { en: 'Carry rows of blocks', es: 'Carga hileras de bloques' },
    thumbnail: 'stickyChassis',
    itemIds: ['create:linear_chassis', 'create:secondary_linear_chassis'],
    scenes: ['linear_chassis_group', 'linear_chassis_attachment'],
    steps: [
      {
        en: 'Lay Linear Chassis side by side, all the same way up. Move any one and the whole frame follows, with no glue.',
        es: 'Coloca chasis lineales uno junto a otro, todos con la misma orientación. Mueve cualquiera y le seguirá todo el armazón, sin pegamento.',
        picture: [
          addPart('bearing', [0, 0, 0], 'up'),
          addParts('chassis', [0, 1, 0], [2, 1, 0]),
          showRotation([0, 1, 0], 'y', 'cw', 0.7),
        ],
      },
      {
        en: 'A chassis lying on its side, or one of the secondary kind, is not part of the frame and stays put.',
        es: 'Un chasis tumbado, o uno del tipo secundario, no forma parte del armazón y se queda donde está.',
        picture: [
          addPart('chassis', [3, 1, 0], 'up'),
          showMistake([3, 1, 0.5], 'Different axis', 'Otro eje'),
        ],
      },
      {
        en: 'Rub a slimeball on an end face and it grips the column of blocks beyond. A second right-click coats the other end, and a crouched, empty-handed click wipes it clean.',
        es: 'Unta una bola de slime en una cara de los extremos y agarrará la columna de bloques que siga. Otro clic derecho unta el extremo opuesto, y un clic agachado y sin nada en la mano la limpia.',
        picture: [
          removeParts([3, 1, 0]),
          addParts('stickyChassis', [0, 1, 0], [2, 1, 0]),
          addParts('planks', [0, 2, 0], [0, 3, 0]),
          showClick([2, 1.5, 0], 'Slimeball', 'Bola de slime', 'minecraft:slime_ball'),
        ],
      },
      {
        en: 'Hold the Wrench to set how far each column reaches, with Ctrl down to set the whole frame at once. Anything on the plain sides still needs Super Glue.',
        es: 'Con la llave en la mano, fija hasta dónde llega cada columna; con Ctrl pulsado ajustas todo el armazón a la vez. Lo que vaya en los laterales sigue necesitando pegamento.',
        picture: [
          addPart('planks', [1, 2, 0]),
          addPart('planks', [3, 1, 0]),
          showGlue([2, 1, 0], [3, 1, 0]),
          showFlow('motion', [0, 1.6, 0.55], [0, 3.3, 0.55]),
          showWrench([1, 1, 0.5]),
        ],
      },
    ],
  },
  {
    id: 'radial-chassis',
    title: { en: 'Carry a disc of blocks', es: 'Carga un disco de bloques' },
    thumbnail: 'stickyRadialChassis',
    itemIds: ['create:radial_chassis'],
    scenes: ['radial_chassis'],
    steps: [
      {
        en: 'Stack Radial Chassis on a bearing to make a mast. The column holds itself together.',
        es: 'Apila chasis radiales sobre un rodamiento para formar un mástil. La columna se mantiene unida por sí sola.',
        picture: [
          addPart('bearing', [0, 0, 0], 'up'),
          addParts('radialChassis', [0, 1, 0], [0, 2, 0]),
          showRotation([0, 2, 0], 'y', 'cw', 0.7),
        ],
      },
      {
        en: 'Use a slimeball on one side, or twice to coat them all. To undo it, crouch and right-click with nothing in your hand.',
        es: 'Usa una bola de slime en un lado, o dos veces para untarlos todos. Para deshacerlo, agáchate y haz clic derecho sin nada en la mano.',
        picture: [
          addPart('stickyRadialChassis', [0, 2, 0]),
          showClick([0, 2, 0.5], 'Slimeball', 'Bola de slime', 'minecraft:slime_ball'),
        ],
      },
      {
        en: 'Build outward from the slime, on that same level. Everything connected is carried, out to the radius that you set with the Wrench.',
        es: 'Construye hacia fuera desde el slime, a esa misma altura. Se lleva todo lo que esté conectado, hasta el radio que fijes con la llave.',
        picture: [
          addParts('planks', [1, 2, -1], [2, 2, 0]),
          addParts('planks', [-2, 2, -1], [0, 2, -1]),
          showFlow('motion', [0, 2.55, 0], [2.3, 2.55, 0]),
          showLabel([1.2, 2.55, 0], 'Radius', 'Radio'),
        ],
      },
      {
        en: 'Being inside the radius isn’t enough. A block with no path back to a sticky side is left behind.',
        es: 'No basta con estar dentro del radio. Un bloque sin camino hasta una cara pegajosa se queda atrás.',
        picture: [
          addPart('planks', [-1, 2, 1]),
          showMistake([-1, 2, 1.5], 'Not connected', 'Sin conexión'),
        ],
      },
    ],
  },
  {
    id: 'sticker',
    title: { en: 'Grab and release a load', es: 'Agarra y suelta una carga' },
    thumbnail: 'extendedSticker',
    itemIds: ['create:sticker'],
    scenes: ['sticker'],
    steps: [
      {
        en: 'Glue a Sticker to your crane arm with its pad facing the load, and add a button. One press pushes the pad out, and it takes hold.',
        es: 'Pega una pegatina al brazo de tu grúa, con la almohadilla hacia la carga, y ponle un botón. Al pulsarlo, la almohadilla sale y se agarra.',
        picture: [
          addPart('bearing', [0, 0, 0], 'up'),
          addPart('planks', [0, 1, 0]),
          addPart('extendedSticker', [1, 1, 0], 'east'),
          addPart('button', [1, 2, 0]),
          addPart('bricks', [2, 1, 0]),
          showGlue([0, 1, 0], [1, 1, 0]),
          showClick([1, 1.65, 0], 'Grab', 'Agarrar'),
        ],
      },
      {
        en: 'Swing the arm, and the load swings with it.',
        es: 'Gira el brazo y la carga girará con él.',
        picture: [
          removeParts([1, 1, 0], [2, 2, 0]),
          addPart('extendedSticker', [0, 1, 1]),
          addPart('button', [0, 2, 1]),
          addPart('bricks', [0, 1, 2]),
          showFlow('motion', [2.2, 1, 0], [2, 1, 1.1], [1.5, 1, 1.7], [0.9, 1, 2]),
        ],
      },
      {
        en: 'The signal ending does not let go. Each new pulse switches between holding and releasing, so press again before you swing back.',
        es: 'Que se acabe la señal no hace que suelte. Cada pulso nuevo alterna entre agarrar y soltar, así que pulsa otra vez antes de volver.',
        picture: [showMistake([0.5, 1, 1.4], 'Still holding', 'Sigue agarrando')],
      },
      {
        en: 'With the pad pulled in, the arm leaves and the load stays where you put it.',
        es: 'Con la almohadilla recogida, el brazo se va y la carga se queda donde la dejaste.',
        picture: [
          removeParts([0, 1, 1], [0, 2, 1]),
          addPart('sticker', [1, 1, 0], 'east'),
          addPart('button', [1, 2, 0]),
          showRotation([0, 1, 0], 'y', 'ccw'),
        ],
      },
    ],
  },
];
