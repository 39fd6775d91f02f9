import {
  addPart,
  addParts,
  clearScene,
  highlightParts,
  moveParts,
  showClick,
  showFlow,
  showGlue,
  showLabel,
  showMistake,
  showWrench,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const TRAIN_BUILDING_GUIDES: readonly Guide[] = [
  {
    id: 'tracks',
    title: { en: 'Lay a railway', es: 'Tiende un ferrocarril' },
    thumbnail: 'track',
    itemIds: ['create:track'],
    scenes: ['track_placement', 'track_portal', 'track_chunks'],
    steps: [
      {
        en: 'Trains need Train Track, not minecart rails. Put one piece down, right-click it with the rest of the stack, then click where the stretch should end. Blocks in your off hand become the track bed.',
        es: 'Los trenes necesitan vías de tren, no raíles de vagoneta. Pon una, haz clic derecho en ella con el resto del stack y luego donde deba acabar el tramo. Los bloques de tu otra mano forman la base.',
        picture: [
          addParts('track', [0, 0, 0], [3, 0, 0]),
          showClick([0, -0.4, 0], 'Start', 'Inicio'),
          showClick([3, -0.4, 0], 'End', 'Final'),
        ],
      },
      {
        en: 'End at an angle or at another height and you get a curve or a ramp. Bends come out even by default. Keep the sprint key down for the widest one that fits.',
        es: 'Si acabas en ángulo o a otra altura, sale una curva o una rampa. Por defecto las curvas quedan parejas. Mantén la tecla de correr para trazar la más amplia que quepa.',
        picture: [
          addPart('trackCurve', [4, 0, 0]),
          addPart('track', [7, 0, 4], 'east'),
          showClick([7, -0.4, 4], 'End', 'Final'),
        ],
      },
      {
        en: 'Run the line right into a lit Nether portal. A matching piece appears in the other dimension, and trains drive straight through.',
        es: 'Lleva la línea hasta tocar un portal del Nether encendido. En la otra dimensión aparece un tramo gemelo, y los trenes cruzan sin más.',
        picture: [
          clearScene(),
          addPart('portal', [0, 0, 0], 'east'),
          addParts('track', [1, 0, 0], [5, 0, 0]),
          addPart('train', [4, 1, 0], 'north'),
          showFlow('motion', [2.6, 0.3, 0], [0.7, 0.3, 0]),
        ],
      },
      {
        en: 'Far from any player, a train keeps its route, obeys signals and shows up again when you get close. Its drills and other tools don’t run out there, so ride along when it has work to do.',
        es: 'Lejos de los jugadores, un tren sigue su ruta, respeta las señales y reaparece cuando te acercas. Allí sus taladros y demás herramientas no funcionan: acompáñalo si tiene trabajo.',
        picture: [
          clearScene(),
          addParts('track', [0, 0, 0], [4, 0, 0]),
          addPart('train', [1, 1, 0]),
          addPart('drill', [2.6, 0.4, 0], 'east'),
          showFlow('motion', [1, -0.4, 1.2], [3.5, -0.4, 1.2]),
          showMistake([2.6, 0.8, 0], 'Idle in unloaded chunks', 'Parado en chunks sin cargar'),
        ],
      },
    ],
  },
  {
    id: 'train-assembly',
    title: { en: 'Build your first train', es: 'Construye tu primer tren' },
    thumbnail: 'bogey',
    itemIds: ['create:track_station', 'create:railway_casing'],
    scenes: ['train_assembly'],
    steps: [
      {
        en: 'Every train is born at a Train Station: with one in hand, mark a straight stretch and leave it on the platform. Its menu has a button that starts a new build. Scheduled trains stay away until you finish.',
        es: 'Todo tren nace en una estación: con ella en la mano, marca un tramo recto y déjala en el andén. Ábrela y elige crear un tren. Los trenes programados no se acercarán hasta que termines.',
        picture: [
          addParts('track', [0, 0, 0], [4, 0, 0]),
          addPart('markedTrack', [5, 0, 0]),
          addPart('station', [5, 0, -2]),
          showClick([5, -0.4, 0], 'Track first', 'Primero la vía'),
        ],
      },
      {
        en: 'Use Train Casing on the track behind the marker to get a set of wheels. More right-clicks change their style.',
        es: 'Usa revestimiento de tren en la vía, detrás de la marca, para obtener un juego de ruedas. Con más clics cambia su estilo.',
        picture: [
          addPart('bogey', [1, 0, 0]),
          addPart('bogey', [4, 0, 0]),
          showClick([1, 0, 0.5], 'Train Casing', 'Revestimiento de tren'),
        ],
      },
      {
        en: 'Build a body and glue it to the wheels. Coal in a chest or barrel makes the train faster, while coal in a vault is only cargo. The station will still refuse this one: it has no controls.',
        es: 'Construye la carrocería y pégala a las ruedas. El carbón en un cofre o barril da más velocidad; en una bóveda es solo carga. Aun así, la estación rechazará este tren: no tiene controles.',
        picture: [
          addParts('planks', [1, 1, 0], [4, 1, 0]),
          addPart('chest', [1, 2, 0]),
          showGlue([1, 0, 0], [4, 2, 0]),
          showMistake([4, 2, 0], 'No controls', 'Sin controles'),
        ],
      },
      {
        en: 'Add Train Controls and a seat, looking forward, and confirm at the station. A second set that looks backward lets it leave a stop either way.',
        es: 'Añade unos controles de tren y un asiento, mirando al frente, y confirma en la estación. Otro juego mirando atrás le permite salir en ambos sentidos.',
        picture: [
          addPart('trainControls', [4, 2, 0], 'west'),
          addPart('seat', [3, 2, 0]),
          showClick([5, 0.3, -2], 'Assemble', 'Ensamblar'),
        ],
      },
      {
        en: 'To remodel it later, park at a station. If it gets stranded, the Wrench lifts it onto a track close by. Right-click a station with a map to mark the stop on it.',
        es: 'Para reformarlo más adelante, aparca en una estación. Si se queda tirado, la llave lo pasa a una vía cercana. Haz clic derecho en una estación con un mapa para señalar la parada.',
        picture: [
          highlightParts([5, 0, -2]),
          showWrench([2, 1, 0.5]),
          showClick([5, 0.3, -2], 'Map', 'Mapa'),
        ],
      },
    ],
  },
  {
    id: 'train-driving',
    title: { en: 'Take the driver’s seat', es: 'Ponte a los mandos' },
    thumbnail: 'trainControls',
    itemIds: ['create:controls'],
    scenes: ['train_controls'],
    steps: [
      {
        en: 'Sit down in an assembled train and right-click the Train Controls to take the levers. Crouching or another click lets go.',
        es: 'Siéntate en un tren ensamblado y haz clic derecho en los controles para tomar las palancas. Si te agachas o haces otro clic, las sueltas.',
        picture: [
          addParts('track', [0, 0, 0], [3, 0, 0]),
          addPart('bogey', [1, 0, 0]),
          addParts('planks', [0, 1, 0], [2, 1, 0]),
          addPart('seat', [1, 2, 0]),
          addPart('trainControls', [2, 2, 0], 'west'),
          highlightParts([2, 2, 0]),
          showClick([2.2, 2, 0.5], 'Drive', 'Conducir'),
        ],
      },
      {
        en: 'Your walking keys now drive: forward and back for speed, left and right to pick a branch. Scrolling sets a speed limit, and the sprint key blows a whistle if you have one.',
        es: 'Ahora conduces con las teclas de andar: adelante y atrás para la velocidad, izquierda y derecha para elegir ramal. La rueda del ratón fija un límite y la tecla de correr toca el silbato, si llevas uno.',
        picture: [
          clearScene(),
          addParts('track', [0, 0, 0], [7, 0, 0]),
          addPart('trackCurve', [3, 0.01, 0]),
          addPart('train', [1, 1, 0]),
          showFlow('motion', [3, 0, 0], [6, 0, 0]),
          showFlow('motion', [3, 0, 0], [4.6, 0, 0.7], [5.7, 0, 2.2]),
          showLabel([5.9, -0.3, 2.8], 'Steer right', 'Girar a la derecha'),
        ],
      },
      {
        en: 'Stopping near a station by eye doesn’t count as arriving, and you won’t be able to take the train apart.',
        es: 'Parar a ojo cerca de una estación no cuenta como llegar, y no podrás desmontar el tren.',
        picture: [
          clearScene(),
          addParts('track', [0, 0, 0], [4, 0, 0]),
          addPart('markedTrack', [5, 0, 0]),
          addPart('station', [5, 0, -2]),
          addPart('train', [1, 1, 0]),
          showMistake([3.5, -0.4, 0], 'Short of the marker', 'Lejos de la marca'),
        ],
      },
      {
        en: 'Keep the space bar down as you come in, and the train parks itself exactly on the marker.',
        es: 'Mantén la barra espaciadora al entrar y el tren aparcará solo, justo en la marca.',
        picture: [
          moveParts([1, 1, 0], [1, 1, 0], [2.5, 0, 0]),
          showFlow('motion', [0, 0, 0], [1.8, 0, 0]),
          showLabel([3.1, 1.2, 0], 'Hold Space', 'Mantén Espacio'),
        ],
      },
    ],
  },
];
