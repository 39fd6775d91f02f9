import {
  addPart,
  addParts,
  clearScene,
  highlightParts,
  showClick,
  showFlow,
  showLabel,
  showMistake,
  showRotation,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const GENERATOR_GUIDES: readonly Guide[] = [
  {
    id: 'water-wheels',
    title: { en: 'Power from a stream', es: 'Energía de un arroyo' },
    thumbnail: 'waterWheel',
    itemIds: ['create:water_wheel', 'create:large_water_wheel'],
    scenes: ['water_wheel', 'large_water_wheel'],
    steps: [
      {
        en: 'Create’s machines run on rotation, and a Water Wheel is the easiest way to keep it coming. Stand one upright, with a Shaft pointing at your workshop.',
        es: 'Las máquinas de Create funcionan con rotación, y una rueda hidráulica es la forma más fácil de que no falte. Coloca una de pie, con un eje que apunte a tu taller.',
        picture: [
          addPart('waterWheel', [1, 1, 0]),
          addPart('shaft', [1, 1, 1]),
          showLabel([1, 1, 1.3], 'To your machines', 'Hacia tus máquinas'),
        ],
      },
      {
        en: 'Empty a bucket so that the water runs past the paddles. The wheel starts by itself. One wet side is all it needs, so don’t bother wrapping it in water.',
        es: 'Vacía un cubo de modo que el agua corra junto a las palas. La rueda arranca sola. Le basta con un lado mojado, así que no hace falta rodearla de agua.',
        picture: [
          addParts('water', [0, 0, 0], [2, 0, 0]),
          showFlow('fluid', [-0.2, 0, 0.5], [2.2, 0, 0.5]),
          showRotation([1, 1, 0], 'z', 'ccw', 0.7),
        ],
      },
      {
        en: 'A wheel in a calm pond stays still. If yours won’t move, remove source blocks until you can see the water flowing along the rim.',
        es: 'En un estanque en calma, la rueda no se mueve. Si la tuya está parada, quita bloques de agua hasta que veas la corriente pasar por el borde.',
        picture: [
          addParts('water', [0, 0, 1], [2, 0, 1]),
          showMistake([2, 0.4, 1], 'No current', 'Sin corriente'),
        ],
      },
      {
        en: 'When you add more machines, switch to a Large Water Wheel: it turns at 4 RPM instead of 8, but gives 512 stress units instead of 256. Right-click either wheel with planks to match your build.',
        es: 'Cuando tengas más máquinas, pásate a la rueda grande: gira a 4 RPM en vez de 8, pero da 512 unidades de estrés en vez de 256. Haz clic derecho con tablones en cualquiera de las dos para que combine con tu casa.',
        picture: [
          clearScene(),
          addParts('water', [0, 0, 0], [4, 0, 0]),
          addPart('largeWaterWheel', [2, 2, 0]),
          addPart('shaft', [2, 2, 1]),
          showFlow('fluid', [0, 0, 0.5], [4, 0, 0.5]),
          showRotation([2, 2, 0], 'z', 'ccw', 1.2),
          showLabel([2.8, 3, 0], 'Slower, stronger', 'Más lenta y más fuerte'),
        ],
      },
    ],
  },
  {
    id: 'windmills',
    title: { en: 'Raise a windmill', es: 'Levanta un molino de viento' },
    thumbnail: 'sail',
    itemIds: ['create:windmill_bearing', 'create:white_sail', 'create:sail_frame'],
    scenes: ['windmill_source', 'windmill_structure', 'sail', 'sail_frame'],
    steps: [
      {
        en: 'Mount a Windmill Bearing high enough for the blades to clear the ground, then put any block on its sticky face as the hub.',
        es: 'Monta un rodamiento de molino a una altura en la que las aspas no toquen el suelo y pon un bloque cualquiera en su cara pegajosa: será el centro.',
        picture: [
          addParts('bricks', [2, 0, 0], [2, 1, 0]),
          addPart('windmillBearing', [2, 2, 0]),
          addPart('planks', [2, 2, 1]),
          addPart('shaft', [2, 2, -1]),
          showLabel([2, 2, 1.5], 'Hub', 'Centro'),
        ],
      },
      {
        en: 'Build blades out from the hub with Sails or Sail Frames. They hold on without glue. A small cross like this one won’t start, though: the minimum is 8, in any shape.',
        es: 'Saca las aspas desde el centro con velas o marcos de vela, que se sujetan sin pegamento. Eso sí, una cruz tan pequeña no arranca: el mínimo es 8, con la forma que quieras.',
        picture: [
          addPart('sail', [1, 2, 1]),
          addPart('sail', [3, 2, 1]),
          addPart('sail', [2, 1, 1]),
          addPart('sail', [2, 3, 1]),
          showMistake([2, 3, 1], 'Fewer than 8 sails', 'Menos de 8 velas'),
        ],
      },
      {
        en: 'Lengthen the blades and right-click the bearing. Power comes out of its back, and every 8 sails add 1 RPM, up to 16. Its value panel reverses the spin.',
        es: 'Alarga las aspas y haz clic derecho en el rodamiento. La energía sale por detrás, y cada 8 velas suman 1 RPM, hasta 16. Su panel de ajuste invierte el giro.',
        picture: [
          addPart('sail', [0, 2, 1]),
          addPart('sail', [4, 2, 1]),
          addPart('sail', [2, 0, 1]),
          addPart('sail', [2, 4, 1]),
          showRotation([2, 2, 1], 'z', 'cw', 1.7),
          showClick([2.5, 2.4, 0], 'Start', 'Arrancar'),
        ],
      },
      {
        en: 'To remodel, stop the mill with another right-click. Dye colors a sail, shears strip it to the frame, and any ordinary blocks you add need Super Glue.',
        es: 'Para reformarlo, detén el molino con otro clic derecho. El tinte da color a una vela, las tijeras la dejan en el marco y los bloques normales que añadas necesitan pegamento.',
        picture: [
          addPart('redSail', [2, 4, 1]),
          addPart('sailFrame', [4, 2, 1]),
          showClick([2, 4, 1], 'Dye', 'Tinte'),
          showClick([4, 2, 1], 'Shears', 'Tijeras'),
        ],
      },
    ],
  },
  {
    id: 'hand-power',
    title: { en: 'Turn things by hand', es: 'Gira las cosas a mano' },
    thumbnail: 'valveHandle',
    itemIds: ['create:hand_crank', 'create:copper_valve_handle'],
    scenes: ['hand_crank', 'valve_handle'],
    steps: [
      {
        en: 'No generator yet? Fit a Hand Crank to the end of a shaft and keep the use button down. It turns counterclockwise for as long as you hold on.',
        es: '¿Aún no tienes generador? Encaja una manivela en la punta de un eje y deja pulsado el botón de usar. Girará hacia la izquierda mientras no lo sueltes.',
        picture: [
          addPart('shaft', [0, 0, 0]),
          addPart('encasedShaft', [0, 0, 1]),
          addPart('handCrank', [0, 0, 2]),
          showRotation([0, 0, 1.7], 'z', 'ccw', 0.7),
          showClick([0, 0, 2], 'Hold', 'Mantener'),
        ],
      },
      {
        en: 'If the machine runs backward, crouch while you crank and the shaft goes the other way.',
        es: 'Si la máquina va al revés, agáchate mientras le das a la manivela y el eje irá hacia el otro lado.',
        picture: [
          showRotation([0, 0, 1.7], 'z', 'cw', 0.7),
          showClick([0, 0, 2], 'Sneak and hold', 'Agacharse y mantener'),
        ],
      },
      {
        en: 'For a gate or a drawbridge, use a Valve Handle. Set an angle on its panel, and each right-click turns exactly that far. A crouched click turns it back. It takes dye, too.',
        es: 'Para un portón o un puente levadizo, usa un asa de válvula. Fija un ángulo en su panel y cada clic derecho girará justo eso. Si te agachas, el clic lo deshace. También admite tinte.',
        picture: [
          addPart('valveHandle', [0, 0, 2]),
          showRotation([0, 0, 1.6], 'z', 'ccw', 0.65),
          showClick([0, 0, 1.9], 'One set angle', 'Un ángulo fijo'),
        ],
      },
      {
        en: 'A bearing snaps its load back to the grid when the handle stops, which spoils odd angles. Set the bearing never to place its blocks.',
        es: 'Cuando el asa se detiene, un rodamiento encaja su carga en la cuadrícula y estropea los ángulos intermedios. Ajústalo para que nunca coloque sus bloques.',
        picture: [
          clearScene(),
          addPart('verticalGearbox', [0, 0, 0], 'east'),
          addPart('valveHandle', [0, 0, 1]),
          addPart('bearing', [0, 1, 0], 'up'),
          addParts('planks', [0, 2, 0], [2, 2, 0]),
          showRotation([0, 2, 0], 'y', 'ccw', 0.8),
          showMistake([0.5, 1, 0], 'Snaps to the grid', 'Vuelve a la cuadrícula'),
        ],
      },
    ],
  },
  {
    id: 'steam-engine',
    title: { en: 'Fire up a boiler', es: 'Enciende una caldera' },
    thumbnail: 'steamEngine',
    itemIds: ['create:steam_engine', 'create:fluid_tank'],
    scenes: ['steam_engine'],
    steps: [
      {
        en: 'Join at least 4 Fluid Tanks over a bed of campfires and fix a Steam Engine to the wall. That makes the tank a boiler.',
        es: 'Une al menos 4 depósitos de fluidos sobre unas hogueras y fija un motor de vapor a la pared. Así el depósito pasa a ser una caldera.',
        picture: [
          addParts('campfire', [0, 0, 0], [1, 0, 1]),
          addPart('wideTank', [0, 1, 0]),
          addPart('steamEngine', [0, 1, 2]),
          highlightParts([0, 1, 2]),
          showLabel([0.5, 1.5, 0.5], '4 tanks', '4 depósitos'),
        ],
      },
      {
        en: 'Use a Shaft on the engine to give it a crank, then pump water in without a break. The crank begins to turn.',
        es: 'Usa un eje sobre el motor para ponerle el cigüeñal y bombea agua sin parar. El cigüeñal empezará a girar.',
        picture: [
          addPart('crankshaft', [0, 1, 4]),
          addPart('pump', [2, 1, 0], 'west'),
          addPart('waterPipe', [3, 1, 0], 'east'),
          showFlow('fluid', [3.6, 1.9, 0], [2, 1.9, 0]),
          showRotation([0, 1, 4], 'x', 'cw'),
        ],
      },
      {
        en: 'For real power, swap the fires for fed Blaze Burners and enlarge the tank. Each of the 18 levels keeps one more engine at full strength: 16,384 stress units.',
        es: 'Para tener potencia de verdad, cambia las hogueras por quemadores de blaze alimentados y agranda el depósito. Cada uno de los 18 niveles mantiene un motor más a pleno rendimiento: 16.384 unidades de estrés.',
        picture: [
          addParts('burner', [0, 0, 0], [1, 0, 1]),
          addPart('largeTank', [0, 1, 0]),
          addPart('steamEngine', [1, 1, 2]),
          addPart('crankshaft', [1, 1, 4]),
          showRotation([1, 1, 4], 'x', 'cw'),
        ],
      },
      {
        en: 'The level is set by whichever is lowest: size, water or heat. More burners won’t make up for a slow pump. Put on Engineer’s Goggles to see which one is short.',
        es: 'Entre el tamaño, el agua y el calor, el que más escasee marca el nivel. Más quemadores no compensan una bomba lenta. Ponte las gafas del ingeniero para ver qué falta.',
        picture: [
          highlightParts([2, 1, 0]),
          showMistake([2, 1.4, 0], 'Too little water', 'Poca agua'),
        ],
      },
    ],
  },
  {
    id: 'creative-motor',
    title: { en: 'Test with a Creative Motor', es: 'Haz pruebas con el motor creativo' },
    thumbnail: 'creativeMotor',
    itemIds: ['create:creative_motor'],
    scenes: ['creative_motor', 'creative_motor_mojang'],
    steps: [
      {
        en: 'In a creative world, one purple motor powers a test build with no water or fuel. In these guides it stands for whichever generator you have.',
        es: 'En un mundo creativo, este motor morado mueve un prototipo sin agua ni combustible. En estas guías representa cualquier generador que tengas.',
        picture: [
          addPart('creativeMotor', [0, 0, 0], 'east'),
          addParts('shaft', [1, 0, 0], [2, 0, 0], 'east'),
          showRotation([1.5, 0, 0], 'x', 'cw'),
        ],
      },
      {
        en: 'Hold the use button on the panel on its side and drag to the RPM you want.',
        es: 'Mantén el botón de usar sobre el panel del lateral y arrastra hasta las RPM que quieras.',
        picture: [
          addPart('speedometer', [2, 0, 0]),
          showClick([0, 0, 0.4], 'Set the speed', 'Fijar la velocidad'),
          showLabel([2, 0, 0.5], '32 RPM'),
        ],
      },
      {
        en: 'The motor has no recipe, so don’t plan a survival base around it. Try your design on a real generator before you gather the materials.',
        es: 'El motor no tiene receta, así que no cuentes con él en supervivencia. Prueba tu diseño con un generador real antes de reunir los materiales.',
        picture: [
          highlightParts([0, 0, 0]),
          showMistake([0, 0.3, 0], 'Creative mode only', 'Solo en creativo'),
        ],
      },
    ],
  },
];
