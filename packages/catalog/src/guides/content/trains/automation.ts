import {
  addPart,
  addParts,
  clearScene,
  highlightParts,
  moveParts,
  removeParts,
  showClick,
  showFlow,
  showLabel,
  showMistake,
  showWrench,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const TRAIN_AUTOMATION_GUIDES: readonly Guide[] = [
  {
    id: 'schedules',
    title: { en: 'Hire a driver', es: 'Contrata a un maquinista' },
    thumbnail: 'seatedMob',
    itemIds: ['create:schedule', 'create:track_station'],
    scenes: ['train_schedule', 'auto_schedule'],
    steps: [
      {
        en: 'Seat a mob at the controls. If it is on a lead, just right-click the seat. A Blaze Burner in that spot can drive too.',
        es: 'Sienta a una criatura ante los controles. Si la llevas con una rienda, basta un clic derecho en el asiento. Un quemador de blaze en ese sitio también sabe conducir.',
        picture: [
          addParts('track', [0, 0, 0], [3, 0, 0]),
          addPart('bogey', [1, 0, 0]),
          addParts('planks', [0, 1, 0], [2, 1, 0]),
          addPart('seatedMob', [1, 2, 0], 'east'),
          addPart('trainControls', [2, 2, 0], 'west'),
          highlightParts([1, 2, 0]),
        ],
      },
      {
        en: 'Use a Train Schedule in your hand to list the stops, then give it to the driver and the train sets off. Right-click the driver whenever you want it back.',
        es: 'Usa una programación de tren en la mano para anotar las paradas, dásela al maquinista y el tren arrancará. Haz clic derecho en él cuando quieras recuperarla.',
        picture: [
          addPart('paper', [0, 3.3, 1]),
          showClick([1, 2.4, 0.3], 'Train Schedule', 'Programación de tren', 'create:schedule'),
          showFlow('motion', [1.5, -0.4, 1.2], [3.4, -0.4, 1.2]),
        ],
      },
      {
        en: 'A station is one-way. If the driver can’t find a path, check that the marker’s arrow points the way the train arrives.',
        es: 'Una estación es de sentido único. Si el maquinista no encuentra camino, comprueba que la flecha de la marca apunte hacia donde avanza el tren al llegar.',
        picture: [
          clearScene(),
          addParts('track', [0, 0, 0], [5, 0, 0]),
          addPart('markedTrack', [4, 0, 0], 'north'),
          addPart('station', [4, 0, -2]),
          addPart('train', [1, 1, 0]),
          showMistake([4.3, -0.4, 0.6], 'Points the other way', 'Apunta al revés'),
        ],
      },
      {
        en: 'Leave a schedule on the station itself and every train that stops gets a copy, while the original stays. A comparator there tells you that a train is in.',
        es: 'Deja una programación en la propia estación y cada tren que pare recibirá una copia; el original se queda. Un comparador ahí te avisa de que hay un tren.',
        picture: [
          addPart('markedTrack', [4, 0, 0]),
          moveParts([1, 1, 0], [1, 1, 0], [1.4, 0, 0]),
          addPart('paper', [4.1, 1, -1.8]),
          addPart('comparator', [5, 0, -2], 'east'),
          showFlow('item', [3.7, 1.2, -1.5], [2.5, 1.4, -0.3]),
        ],
      },
    ],
  },
  {
    id: 'signals',
    title: { en: 'Keep trains from crashing', es: 'Evita que los trenes choquen' },
    thumbnail: 'redSignal',
    itemIds: ['create:track_signal'],
    scenes: ['train_signal_placement', 'train_signal_signaling', 'train_signal_redstone'],
    steps: [
      {
        en: 'Before you add a second train, cut the line into sections. Mark each boundary with a Train Signal in hand, and plant the post at the lineside. A Nixie Tube on top makes a bigger light.',
        es: 'Antes de añadir un segundo tren, reparte la línea en tramos. Marca cada frontera con una señal en la mano y planta el poste al borde. Con un tubo Nixie encima, la luz se ve mejor.',
        picture: [
          addParts('track', [0, 0, 0], [7, 0, 0]),
          addPart('markedTrack', [3, 0, 0]),
          addPart('signal', [3, 0, 2]),
          highlightParts([3, 0, 2]),
          showClick([3, -0.4, 0], 'Track first', 'Primero la vía'),
        ],
      },
      {
        en: 'While a train is anywhere in the section, the signal is red and scheduled trains wait their turn. It won’t brake for you when you drive.',
        es: 'Mientras haya un tren en el tramo, la señal está en rojo y los trenes programados esperan su turno. Si conduces tú, no frenará por ti.',
        picture: [
          addPart('redSignal', [3, 0, 2]),
          addPart('train', [1, 1, 0]),
          addPart('redTrain', [6, 1, 0]),
          showLabel([0.6, 1.2, 0], 'Waits', 'Espera'),
        ],
      },
      {
        en: 'A lone signal makes the line one-way, and drivers coming from behind it find no path. For traffic both ways, add a second signal on the same spot, facing back.',
        es: 'Una señal sola deja la línea en sentido único, y quien venga por detrás no encuentra camino. Para circular en ambos, añade otra en el mismo punto, mirando al revés.',
        picture: [
          removeParts([1, 1, 0]),
          addPart('redTrain', [6, 1, 0], 'north'),
          showFlow('motion', [4.7, 0, 0], [3.7, 0, 0]),
          showMistake([3, -0.3, -0.5], 'One-way', 'Sentido único'),
        ],
      },
      {
        en: 'Before a crossing, wrench the signal to make it brass. It then admits a train only if the ordinary signal after the crossing is clear too, so nobody stops in the middle.',
        es: 'Antes de un cruce, usa la llave para volver la señal de latón. Solo dejará entrar si la señal normal que hay tras el cruce también está libre, y nadie se parará en medio.',
        picture: [
          clearScene(),
          addParts('track', [0, 0, 0], [9, 0, 0]),
          addParts('track', [4.5, 0, -2], [4.5, 0, 2], 'east'),
          addPart('redBrassSignal', [2.6, 0, 1.6]),
          addPart('redSignal', [6.4, 0, 1.6]),
          addPart('train', [1, 1, 0]),
          addPart('redTrain', [8, 1, 0]),
          highlightParts([2.6, 0, 1.6]),
          showLabel([4.5, -0.3, 0], 'Stays clear', 'Queda libre'),
          showWrench([2.6, -0.2, 2]),
        ],
      },
      {
        en: 'Power a signal to hold trains, at an open drawbridge for example. A comparator on a signal lights whenever it shows red.',
        es: 'Dale redstone a una señal para retener los trenes, por ejemplo ante un puente levadizo abierto. Un comparador junto a ella se enciende siempre que esté en rojo.',
        picture: [
          clearScene(),
          addParts('track', [0, 0, 0], [5, 0, 0]),
          addPart('markedTrack', [3, 0, 0]),
          addPart('train', [1, 1, 0]),
          addPart('redSignal', [3, 0, 2]),
          addPart('leverOn', [3, 0, 3]),
          addPart('comparator', [4, 0, 2], 'east'),
          addPart('wireOn', [5, 0, 2], 'east'),
          showLabel([3, -0.2, 3], 'Hold trains', 'Retener trenes'),
        ],
      },
    ],
  },
  {
    id: 'train-observer',
    title: { en: 'Trigger a level crossing', es: 'Activa un paso a nivel' },
    thumbnail: 'trainObserver',
    itemIds: ['create:track_observer'],
    scenes: ['track_observer'],
    steps: [
      {
        en: 'With a Train Observer in hand, right-click the piece of track to watch. Put the block down close by and wire it to your lamp or gate.',
        es: 'Con un observador de tren en la mano, haz clic derecho en el trozo de vía que quieras vigilar. Deja el bloque cerca y conéctalo a tu lámpara o barrera.',
        picture: [
          addParts('track', [0, 0, 0], [5, 0, 0]),
          addPart('markedTrack', [3, 0, 0]),
          addPart('trainObserver', [3, 0, 3]),
          addPart('lamp', [2, 0, 3]),
          showClick([3, -0.4, 0], 'Track first', 'Primero la vía'),
        ],
      },
      {
        en: 'It gives power for as long as any part of a train is on that spot.',
        es: 'Da señal mientras cualquier parte de un tren esté sobre ese punto.',
        picture: [
          addPart('train', [3, 1, 0]),
          addPart('lampOn', [2, 0, 3]),
          showFlow('signal', [3, -0.3, 0.9], [3, -0.3, 1.7]),
        ],
      },
      {
        en: 'An item in its filter limits it to trains with that cargo. That suits a loading bay, but leave it empty at a crossing or other trains will pass unannounced.',
        es: 'Un objeto en su filtro lo limita a los trenes con esa carga. Va bien en un muelle, pero déjalo vacío en un paso a nivel o los demás pasarán sin avisar.',
        picture: [
          addPart('redTrain', [3, 1, 0]),
          addPart('goldIngot', [3, 1.2, 3]),
          addPart('lamp', [2, 0, 3]),
          showMistake([2.6, 1.2, 0], 'No gold on board', 'No lleva oro'),
        ],
      },
    ],
  },
];
