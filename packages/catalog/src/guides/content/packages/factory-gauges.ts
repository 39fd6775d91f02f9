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
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const FACTORY_GAUGE_GUIDES: readonly Guide[] = [
  {
    id: 'restocking',
    title: { en: 'Keep a chest topped up', es: 'Mantén un cofre abastecido' },
    thumbnail: 'ironGauge',
    itemIds: ['create:factory_gauge'],
    scenes: ['factory_gauge_restocker'],
    steps: [
      {
        en: 'Tune a Factory Gauge on one of the warehouse’s Stock Links, then stick it on the packager of the chest to be supplied. Show it an item, and it counts how many that chest has.',
        es: 'Sintoniza un medidor industrial con un enlace de stock del almacén y pégalo al empaquetador del cofre que quieras abastecer. Enséñale un objeto y contará cuántos hay en ese cofre.',
        picture: [
          addPart('vault', [0, 0, 0]),
          addPart('packager', [1, 0, 0]),
          addPart('stockLink', [1, 1, 0]),
          addPart('packager', [4, 0, 0]),
          addPart('chest', [5, 0, 0]),
          addPart('lowPlankGauge', [4, 0, 1]),
          highlightParts([4, 0, 1]),
          showClick([1, 1.3, 0], 'Link first', 'Primero el enlace'),
        ],
      },
      {
        en: 'Right-click the gauge to enter this chest’s address, and hold the use button on it to say how many to keep. Any shortfall is ordered for you.',
        es: 'Haz clic derecho en el medidor para escribir la dirección de este cofre, y mantén el botón de usar para indicar cuántos quieres tener. Lo que falte se pedirá solo.',
        picture: [
          addPart('package', [1, 0.2, 1.2]),
          showFlow('signal', [3.7, 0.8, 0.3], [2.6, 1.5, 0], [1.5, 1.3, 0]),
          showClick([4, 0, 0.6], 'Hold: amount', 'Mantener: cantidad'),
        ],
      },
      {
        en: 'The gauge orders, but it doesn’t deliver. Without a route, the box just sits at the warehouse.',
        es: 'El medidor pide, pero no reparte. Sin una ruta, la caja se queda en el almacén.',
        picture: [showMistake([1.6, -0.3, 1.4], 'No route', 'Sin ruta')],
      },
      {
        en: 'Bring it over by belt, chain or train, and into the packager. The gauge turns green when the chest has enough.',
        es: 'Tráela por cinta, cadena o tren hasta meterla en el empaquetador. El medidor se pone verde cuando el cofre tiene bastante.',
        picture: [
          clearScene(),
          addBelt([0, 0, 0], [2, 0, 0]),
          addPart('package', [0.6, 1, 0]),
          addPart('inputFunnel', [2, 1, 0], 'west'),
          addParts('support', [3, 0, 0], [4, 0, 0]),
          addPart('packager', [3, 1, 0]),
          addPart('chest', [4, 1, 0]),
          addPart('plankGauge', [3, 1, 1]),
          highlightParts([3, 1, 1]),
          showFlow('item', [0.4, 0, 0.6], [1.6, 0, 0.6]),
        ],
      },
    ],
  },
  {
    id: 'production-board',
    title: { en: 'Make things on demand', es: 'Fabrica según la demanda' },
    thumbnail: 'plankGauge',
    itemIds: ['create:factory_gauge'],
    scenes: ['factory_gauge_recipe', 'factory_gauge_links'],
    steps: [
      {
        en: 'Stick tuned Factory Gauges on a plain wall, where each counts its item across the whole warehouse. Give one a log and another planks.',
        es: 'Pega medidores industriales sintonizados en una pared normal, donde cada uno cuenta su objeto en todo el almacén. Dale a uno un tronco y a otro tablones.',
        picture: [
          addParts('stone', [0, 0, 0], [4, 1, 0]),
          addPart('logGauge', [0, 1, 1]),
          addPart('lowPlankGauge', [2, 1, 1]),
          showLabel([0, 1.2, 0.6], 'Logs', 'Troncos'),
          showLabel([2, 1.2, 0.6], 'Planks', 'Tablones'),
        ],
      },
      {
        en: 'Open the planks gauge and connect the log gauge as an input. Enter the yield of one batch and your sawmill’s address, then hold the use button to set a stock target. Below it, logs are shipped.',
        es: 'Abre el medidor de tablones y conecta el de troncos como entrada. Indica cuánto rinde una tanda y la dirección de tu aserradero, y mantén el botón de usar para fijar un objetivo. Por debajo de él, se envían troncos.',
        picture: [
          addPart('saw', [2, 0, 3], 'up'),
          addBelt([0, 0, 3], [1, 0, 3]),
          addPart('package', [0.5, 1, 3]),
          showFlow('item', [0.5, 1, 0.6], [1.5, 1, 0.6]),
          showLabel([0.5, 0.6, 3.3], 'To: Sawmill', 'Para: Aserradero'),
        ],
      },
      {
        en: 'The planks have to end up in a linked chest. Anywhere else, the gauge never sees them and the target is never met.',
        es: 'Los tablones tienen que acabar en un cofre enlazado. En cualquier otro sitio, el medidor no los ve y el objetivo nunca se cumple.',
        picture: [
          addPart('depot', [3, 0, 3]),
          addPart('plankItem', [3, 1, 3]),
          showMistake([3, 0, 3.5], 'Not on the network', 'Fuera de la red'),
        ],
      },
      {
        en: 'Chain on more gauges for longer recipes. Each minds its own item, and its lines go green when it has enough. The Wrench tidies their paths.',
        es: 'Encadena más medidores para recetas más largas. Cada uno se ocupa de su objeto, y sus líneas se ponen verdes cuando tiene bastante. La llave ordena su trazado.',
        picture: [
          removeParts([0, 0, 3], [3, 1, 3]),
          addPart('plankGauge', [2, 1, 1]),
          addPart('ironGauge', [4, 1, 1]),
          showFlow('item', [0.5, 1, 0.6], [1.5, 1, 0.6]),
          showFlow('item', [2.5, 1, 0.6], [3.5, 1, 0.6]),
        ],
      },
      {
        en: 'Links can be connected like ingredients. A sending Redstone Link reports that the target is met, a receiving one suspends orders, and a Display Link lists how each gauge is doing.',
        es: 'Los enlaces se conectan igual que los ingredientes. Uno de redstone emisor avisa de que el objetivo se cumple, uno receptor suspende los pedidos y uno de pantalla resume cómo va cada medidor.',
        picture: [
          addPart('transmitter', [2, 0, 1], 'down'),
          addPart('displayLink', [4, 0, 1], 'down'),
          showLabel([2, -0.2, 0.8], 'Target met', 'Objetivo cumplido'),
          showLabel([4, -0.2, 0.8], 'Status', 'Estado'),
        ],
      },
    ],
  },
  {
    id: 'auto-crafting',
    title: { en: 'One crafter for every recipe', es: 'Un ensamblador para todas las recetas' },
    thumbnail: 'loadedCrafter',
    itemIds: ['create:factory_gauge', 'create:mechanical_crafter'],
    scenes: ['factory_gauge_crafting'],
    steps: [
      {
        en: 'Connect a gauge to the ingredients of a crafting-table recipe. It recognizes the recipe and offers a crafting button. Turn that on, and set an address and a stock target.',
        es: 'Conecta un medidor a los ingredientes de una receta de mesa de trabajo. La reconocerá y mostrará un botón de fabricación. Actívalo y fija una dirección y un objetivo.',
        picture: [
          addParts('stone', [0, 0, 0], [2, 1, 0]),
          addPart('plankGauge', [0, 1, 1]),
          addPart('ironGauge', [0, 0, 1]),
          addPart('lowPlankGauge', [2, 1, 1]),
          showFlow('item', [0.5, 1, 0.6], [1.5, 1, 0.6]),
          showFlow('item', [0.5, 0, 0.6], [2, 0, 0.6], [2, 0.5, 0.6]),
          showClick([2, 1, 0.6], 'Use crafting', 'Usar fabricación'),
        ],
      },
      {
        en: 'At that address, build a 3x3 wall of Mechanical Crafters with a Packager on it. Its boxes only unpack into the right slots once you have joined all the crafters from behind with the Wrench.',
        es: 'En esa dirección, levanta una pared de 3x3 ensambladores con un empaquetador. Las cajas solo se reparten en las casillas correctas cuando has unido todos los ensambladores por detrás con la llave.',
        picture: [
          clearScene(),
          addParts('crafterDown', [0, 1, 0], [2, 2, 0]),
          addParts('crafterRight', [0, 0, 0], [2, 0, 0]),
          addPart('cog', [3, 2, 0]),
          addPart('packager', [-1, 0, 0]),
          showMistake([0.5, 2.5, -0.4], 'Inputs not joined', 'Entradas sin unir'),
        ],
      },
      {
        en: 'Pass deliveries through a Re-Packager so that they arrive whole, and send the product to a linked chest. Any number of gauges can now share this one wall.',
        es: 'Pasa las entregas por un reempaquetador para que lleguen completas y manda el producto a un cofre enlazado. Ahora todos los medidores que quieras pueden compartir esta pared.',
        picture: [
          addPart('repackager', [-3, 0, 0]),
          addPart('package', [-2, 0.2, 0.3]),
          addPart('chest', [3, 0, 0]),
          addPart('packager', [4, 0, 0]),
          addPart('stockLink', [4, 1, 0]),
          showFlow('item', [-3, -0.4, 1], [3, -0.4, 1]),
        ],
      },
    ],
  },
];
