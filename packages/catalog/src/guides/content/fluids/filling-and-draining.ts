import {
  addBelt,
  addPart,
  addParts,
  clearScene,
  removeParts,
  showClick,
  showFlow,
  showGap,
  showLabel,
  showMistake,
  showRotation,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const FILLING_AND_DRAINING_GUIDES: readonly Guide[] = [
  {
    id: 'hose-pulley',
    title: { en: 'Drain or fill a lake', es: 'Vacía o llena un lago' },
    thumbnail: 'hosePulley',
    itemIds: ['create:hose_pulley'],
    scenes: ['hose_pulley', 'hose_pulley_level', 'hose_pulley_infinite'],
    steps: [
      {
        en: 'Hang a Hose Pulley over the water, with a crank on its shaft side and a pump on its pipe side. Nothing flows yet, because the hose is still wound up.',
        es: 'Cuelga una polea de manguera sobre el agua, con una manivela en el lado del eje y una bomba en el de la tubería. Aún no fluye nada, porque la manguera sigue enrollada.',
        picture: [
          addParts('water', [0, 0, 0], [2, 1, 1]),
          addPart('hosePulley', [1, 3, 1]),
          addPart('shaft', [0, 3, 1], 'east'),
          addPart('handCrank', [-1, 3, 1], 'west'),
          addPart('pipe', [2, 3, 1], 'east'),
          addPart('pump', [3, 3, 1], 'east'),
          addPart('hoseEnd', [1, 2, 1]),
          showMistake([1, 2.3, 1.3], 'Hose wound up', 'Manguera recogida'),
        ],
      },
      {
        en: 'Crank the hose down to the depth you want to reach. Cranking the other way reels it in.',
        es: 'Baja la manguera con la manivela hasta la profundidad que quieras alcanzar. Si giras al revés, se recoge.',
        picture: [
          addPart('hose', [1, 2, 1]),
          showRotation([-0.6, 3, 1], 'x', 'ccw'),
          showFlow('motion', [0.4, 2.4, 1.4], [0.4, 1.6, 1.4]),
        ],
      },
      {
        en: 'Pump away from the pulley and the lake drops, layer by layer, until the nozzle hangs clear. A faster pump finishes sooner.',
        es: 'Bombea hacia fuera y el lago bajará, capa a capa, hasta dejar la boquilla al aire. Con una bomba más rápida acabas antes.',
        picture: [
          removeParts([0, 1, 0], [2, 1, 1]),
          addPart('hoseEnd', [1, 1, 1]),
          showFlow('fluid', [1.7, 1, 1.4], [1.7, 2.3, 1.4], [3.3, 2.3, 1.4]),
        ],
      },
      {
        en: 'Turn the pump around to flood a pit instead. The level rises from the floor and stops by the nozzle, so hang it where you want the surface.',
        es: 'Dale la vuelta a la bomba para inundar un foso. El nivel sube desde el fondo y se detiene junto a la boquilla, así que déjala donde quieras la superficie.',
        picture: [
          addParts('water', [0, 1, 0], [2, 1, 1]),
          addPart('pump', [3, 3, 1], 'west'),
          showFlow('fluid', [3.3, 2.3, 1.4], [1.7, 2.3, 1.4], [1.7, 1.5, 1.4]),
        ],
      },
      {
        en: 'A big enough sea, of water or of lava, counts as bottomless. Take or dump as much as you like and its level never changes.',
        es: 'Un mar lo bastante grande, de agua o de lava, cuenta como inagotable. Saca o vierte cuanto quieras, que su nivel no cambia.',
        picture: [
          clearScene(),
          addParts('lava', [-1, 0, -1], [3, 0, 2]),
          addPart('hosePulley', [1, 2, 1]),
          addPart('hose', [1, 1, 1]),
          addPart('pipe', [2, 2, 1], 'east'),
          addPart('pump', [3, 2, 1], 'east'),
          showFlow('fluid', [1.8, 3, 1], [3.6, 3, 1]),
          showLabel([0, 0.2, 2], 'Bottomless', 'Inagotable'),
        ],
      },
    ],
  },
  {
    id: 'spout',
    title: { en: 'Fill buckets and bottles', es: 'Llena cubos y frascos' },
    thumbnail: 'spout',
    itemIds: ['create:spout'],
    scenes: ['spout_filling'],
    steps: [
      {
        en: 'Hang a Spout over a Depot, leaving one block of air, and set an empty bucket underneath.',
        es: 'Cuelga un surtidor sobre un depósito, dejando un bloque de aire, y pon debajo un cubo vacío.',
        picture: [
          addPart('depot', [2, 0, 0]),
          addPart('emptySpout', [2, 2, 0]),
          addPart('bucket', [2, 1, 0]),
          showGap([2, 1, 0]),
          showLabel([2.5, 0.9, -0.2], 'One block of air', 'Un bloque de aire'),
        ],
      },
      {
        en: 'You can’t top up the spout by hand. It takes liquid from a pipe and from nothing else.',
        es: 'No puedes rellenar el surtidor a mano. Solo acepta el líquido que le llega por una tubería.',
        picture: [
          addPart('waterBucket', [0.8, 2.4, 0.5]),
          showMistake([2, 2, 0.5], 'Not by hand', 'A mano no'),
        ],
      },
      {
        en: 'Pump liquid into its side and it squirts as soon as something below can hold it.',
        es: 'Bombéale líquido por un lado y soltará un chorro en cuanto haya debajo algo que lo admita.',
        picture: [
          removeParts([0.8, 2.4, 0.5]),
          addPart('spout', [2, 2, 0]),
          addPart('waterPipe', [3, 2, 0], 'east'),
          addPart('pump', [4, 2, 0], 'west'),
          addPart('waterBucket', [2, 1, 0]),
          showFlow('fluid', [4.2, 2.9, 0], [2.8, 2.9, 0]),
        ],
      },
      {
        en: 'Put a belt under it for a bottling line. Each container stops for its fill and then rolls on.',
        es: 'Pon una cinta debajo y tendrás una embotelladora. Cada recipiente se para a llenarse y luego sigue.',
        picture: [
          addBelt([0, 0, 0], [4, 0, 0]),
          addPart('bucket', [0.4, 1, 0]),
          addPart('waterBucket', [3.6, 1, 0]),
          showFlow('item', [0.6, 0, 0.6], [3.4, 0, 0.6]),
        ],
      },
    ],
  },
  {
    id: 'item-drain',
    title: { en: 'Pour buckets into pipes', es: 'Vierte cubos en las tuberías' },
    thumbnail: 'drain',
    itemIds: ['create:item_drain'],
    scenes: ['item_drain'],
    steps: [
      {
        en: 'Place an Item Drain and use a full bucket or bottle on the grate. You keep the container.',
        es: 'Coloca un drenador de objetos y usa un cubo o un frasco lleno sobre la rejilla. El recipiente te lo quedas.',
        picture: [
          addPart('drain', [2, 0, 0]),
          addPart('waterBucket', [0.8, 1.6, 0]),
          showFlow('fluid', [1.1, 1.4, 0], [1.9, 1.3, 0], [2, 0.5, 0]),
          showClick([2.2, 0.3, 0.2], 'Water Bucket', 'Cubo de agua'),
        ],
      },
      {
        en: 'Send containers in by belt. They tip over as they cross the grate and come off the far side empty.',
        es: 'Mándale recipientes por una cinta. Vuelcan al cruzar la rejilla y salen vacíos por el otro lado.',
        picture: [
          addBelt([0, 0, 0], [1, 0, 0]),
          addBelt([3, 0, 0], [4, 0, 0]),
          removeParts([0.8, 1.6, 0]),
          addPart('waterBucket', [0.5, 1, 0]),
          addPart('bucket', [3.5, 1, 0]),
          showFlow('item', [1, 0.9, 0], [3, 0.9, 0]),
        ],
      },
      {
        en: 'The drain holds very little. Once it is full, the next bucket waits on top and the belt backs up.',
        es: 'En el drenador cabe muy poco. Cuando se llena, el siguiente cubo espera encima y la cinta se atasca.',
        picture: [
          removeParts([3.5, 1, 0]),
          addPart('waterBucket', [1.2, 1, 0]),
          addPart('waterBucket', [2, 1, 0]),
          showMistake([2, -0.1, 0.5], 'Full', 'Lleno'),
        ],
      },
      {
        en: 'Pump it out into a tank to keep the line moving.',
        es: 'Vacíalo con una bomba hacia un depósito de fluidos para que la línea no pare.',
        picture: [
          addPart('waterPipe', [2, 0, 1]),
          addPart('pump', [2, 0, 2]),
          addPart('waterTank', [2, 0, 3]),
          showFlow('fluid', [2.9, -0.3, 1], [2.9, -0.3, 2.8]),
        ],
      },
    ],
  },
];
