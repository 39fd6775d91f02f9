import {
  addBelt,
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
  showRotation,
  showWrench,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const DELIVERY_GUIDES: readonly Guide[] = [
  {
    id: 'packager',
    title: { en: 'Box and label your goods', es: 'Empaqueta y etiqueta tu mercancía' },
    thumbnail: 'package',
    itemIds: ['create:packager', 'create:package_filter'],
    scenes: ['packager', 'packager_address'],
    steps: [
      {
        en: 'Put a Packager against a chest and press a button on it. Some of the contents come out in a cardboard box, which you can carry or send by belt.',
        es: 'Pon un empaquetador contra un cofre y pulsa un botón sobre él. Parte del contenido sale en una caja de cartón, que puedes llevar encima o mandar por cinta.',
        picture: [
          addParts('support', [0, 0, 0], [1, 0, 0]),
          addPart('chest', [0, 1, 0]),
          addPart('packager', [1, 1, 0]),
          addPart('button', [1, 2, 0]),
          addPart('outputFunnel', [2, 1, 0], 'east'),
          addBelt([2, 0, 0], [5, 0, 0]),
          addPart('package', [3, 1, 0]),
          highlightParts([1, 1, 0]),
          showFlow('item', [2.5, 0, 0.6], [4.5, 0, 0.6]),
        ],
      },
      {
        en: 'Hang a sign on the packager and write a destination. Every box now leaves with that address.',
        es: 'Cuelga un cartel en el empaquetador y escribe un destino. Desde ahora, cada caja sale con esa dirección.',
        picture: [
          addPart('sign', [1, 1, 1]),
          showLabel([1, 1, 0.6], 'Forge', 'Forja'),
          showLabel([3, 0.9, 0], 'To: Forge', 'Para: Forja'),
        ],
      },
      {
        en: 'Type the same address into a Package Filter and put it in a brass funnel along the belt. It picks out those boxes and lets the others by. Frogports and postboxes read addresses too.',
        es: 'Escribe esa dirección en un filtro de paquetes y ponlo en un embudo de latón junto a la cinta. Apartará esas cajas y dejará pasar las demás. Los empaquesapos y los buzones también leen direcciones.',
        picture: [
          addPart('support', [4, 0, -1]),
          addPart('packager', [4, 1, -1]),
          addPart('brassInputFunnel', [4, 1, 0]),
          showClick([4, 1.2, 0.1], 'Filter: Forge', 'Filtro: Forja', 'create:package_filter'),
        ],
      },
      {
        en: 'A box fed into a second packager is emptied into its chest, but only if everything fits. One full chest makes the boxes queue.',
        es: 'Una caja que entra en otro empaquetador se vacía en su cofre, pero solo si cabe todo. Con el cofre lleno, las cajas hacen cola.',
        picture: [addPart('chest', [4, 2, -1]), showMistake([4, 2.4, -1], 'Full', 'Lleno')],
      },
      {
        en: 'Short of room? Run the boxes over an upturned saw and the contents spill onto the next belt.',
        es: '¿Poco sitio? Pasa las cajas por una sierra boca arriba y el contenido caerá en la cinta siguiente.',
        picture: [
          clearScene(),
          addBelt([0, 0, 0], [1, 0, 0]),
          addPart('saw', [2, 0, 0], 'up'),
          addBelt([3, 0, 0], [4, 0, 0]),
          addPart('package', [0.6, 1, 0]),
          addPart('copperStack', [3.5, 1, 0]),
          highlightParts([2, 0, 0]),
          showFlow('item', [1, 1.3, 0], [3, 1.3, 0]),
        ],
      },
    ],
  },
  {
    id: 'chain-conveyor',
    title: { en: 'String an overhead line', es: 'Tiende una línea aérea' },
    thumbnail: 'chainConveyor',
    itemIds: ['create:chain_conveyor'],
    scenes: ['chain_conveyor'],
    steps: [
      {
        en: 'Raise two Chain Conveyors on posts. With a stack of ordinary chains, right-click one wheel and then the other.',
        es: 'Levanta dos cadenas transportadoras sobre postes. Con un stack de cadenas normales, haz clic derecho en una rueda y luego en la otra.',
        picture: [
          addParts('shaft', [0, 0, 0], [0, 2, 0], 'up'),
          addParts('shaft', [5, 0, 0], [5, 2, 0], 'up'),
          addPart('chainConveyor', [0, 3, 0]),
          addPart('chainConveyor', [5, 3, 0]),
          showClick([0, 3.3, 0], 'First', 'Primero'),
          showClick([5, 3.3, 0], 'Second', 'Segundo'),
        ],
      },
      {
        en: 'The loop hangs still until a wheel is driven, and a cogwheel at the rim won’t do it. Power has to come through the axle, from above or below.',
        es: 'El circuito no se mueve hasta que una rueda gira, y un engranaje en el borde no sirve. La energía debe entrar por el eje, desde arriba o desde abajo.',
        picture: [
          addParts('chain', [1, 3, 0], [4, 3, 0]),
          addPart('cog', [6.4, 3, 0], 'up'),
          showMistake([6.4, 3, 0.3], 'No mesh', 'No encajan'),
        ],
      },
      {
        en: 'Drive one post and the chain turns the other, so the line also carries power across your base.',
        es: 'Mueve un poste y la cadena hará girar el otro, de modo que la línea también lleva energía por tu base.',
        picture: [
          removeParts([6.4, 3, 0]),
          addPart('motor', [0, 0, 0], 'up'),
          showRotation([0, 0.6, 0], 'y', 'cw'),
          showRotation([5, 0.6, 0], 'y', 'cw'),
        ],
      },
      {
        en: 'You can ride it, too: right-click the chain with your Wrench to hook on. Where lines fork, look at the one you want.',
        es: 'También puedes viajar en ella: tu llave inglesa hace de gancho con un clic derecho. En las bifurcaciones, mira hacia la que quieras tomar.',
        picture: [
          addPart('player', [3, 1.2, 0.8]),
          showFlow('motion', [2.3, 1.8, 0.8], [1.2, 1.8, 0.8]),
          showWrench([3, 3, 0.8]),
        ],
      },
    ],
  },
  {
    id: 'frogport',
    title: { en: 'Mail boxes by frog', es: 'Envía cajas con sapos' },
    thumbnail: 'frogport',
    itemIds: ['create:package_frogport'],
    scenes: ['package_frogport'],
    steps: [
      {
        en: 'With a Package Frogport in hand, right-click a spot on a running chain, then set the frog down below it. Open it and give it a name.',
        es: 'Con un empaquesapo en la mano, haz clic derecho en un punto de una cadena en marcha y coloca el sapo debajo. Ábrelo y ponle nombre.',
        picture: [
          addParts('shaft', [0, 0, 0], [0, 2, 0], 'up'),
          addParts('shaft', [5, 0, 0], [5, 2, 0], 'up'),
          addPart('chainConveyor', [0, 3, 0]),
          addPart('chainConveyor', [5, 3, 0]),
          addParts('chain', [1, 3, 0], [4, 3, 0]),
          addPart('frogport', [1, 0, 2]),
          highlightParts([1, 0, 2]),
          showClick([1, 3, 0.8], 'Chain first', 'Primero la cadena'),
          showLabel([1, 0, 2.4], 'Mine', 'Mina'),
        ],
      },
      {
        en: 'Feed it a box meant for somewhere else and it hangs it on the chain. If no frog has that name, or you misspelled it, the box just goes round and round.',
        es: 'Dale una caja dirigida a otro sitio y la colgará de la cadena. Si ningún sapo se llama así, o lo has escrito mal, la caja se queda dando vueltas.',
        picture: [
          addPart('hangingPackage', [2, 2, 0.8]),
          showFlow('item', [1, 0.7, 2], [1.7, 1.7, 1.1]),
          showMistake([2.4, 2.1, 0.8], 'No frog named Forge', 'Nadie se llama Forja'),
        ],
      },
      {
        en: 'Add a frog with the matching name anywhere on the connected chains. The box finds its own way there and is snapped up.',
        es: 'Añade un sapo con ese nombre en cualquier punto de las cadenas conectadas. La caja encuentra sola el camino y el sapo la atrapa.',
        picture: [
          addPart('frogport', [5, 0, 2]),
          moveParts([2, 2, 0.8], [2, 2, 0.8], [2, 0, 0]),
          showFlow('item', [4.2, 1.7, 1], [4.9, 0.7, 1.9]),
          showLabel([5, 0, 2.4], 'Forge', 'Forja'),
        ],
      },
      {
        en: 'Sit each frog on a chest or a packager and it loads and unloads without help. Right-click frogs with a Clipboard to note their names, and address fields will suggest them.',
        es: 'Pon cada sapo sobre un cofre o un empaquetador y cargará y descargará sin ayuda. Haz clic derecho en ellos con un portapapeles para anotar sus nombres, y los campos de dirección te los sugerirán.',
        picture: [
          moveParts([1, 0, 2], [5, 0, 2], [0, 1, 0]),
          addPart('packager', [1, 0, 2]),
          addPart('packager', [5, 0, 2]),
          addPart('chest', [2, 0, 2]),
          addPart('chest', [6, 0, 2]),
        ],
      },
    ],
  },
  {
    id: 'postbox',
    title: { en: 'Send mail by train', es: 'Manda el correo en tren' },
    thumbnail: 'postbox',
    itemIds: ['create:red_postbox', 'create:white_postbox'],
    scenes: ['postbox'],
    steps: [
      {
        en: 'With a Postbox in hand, right-click the station that it belongs to, then set it on the platform. Open it and name this stop.',
        es: 'Con un buzón en la mano, haz clic derecho en la estación a la que pertenece y ponlo en el andén. Ábrelo y dale nombre a esta parada.',
        picture: [
          addParts('track', [0, 0, 0], [5, 0, 0]),
          addPart('markedTrack', [4, 0, 0]),
          addPart('station', [5, 0, 2]),
          addPart('postbox', [2, 0, 3]),
          highlightParts([2, 0, 3]),
          showClick([5, 0.3, 2], 'Station first', 'Primero la estación'),
          showLabel([2, 0, 3.4], 'Village', 'Aldea'),
        ],
      },
      {
        en: 'Drop in boxes for other places. The next train that stops takes them aboard, even when nobody is near enough to load the area.',
        es: 'Echa las cajas que van a otros sitios. El próximo tren que pare se las lleva, aunque no haya nadie cerca que mantenga cargada la zona.',
        picture: [
          addPart('train', [2, 1, 0]),
          addPart('package', [2, 1.6, 1.8]),
          showFlow('item', [2.6, 0.5, 2.6], [2.6, 0.7, 0.8]),
          showLabel([2, 1.4, 1.8], 'To: Mine', 'Para: Mina'),
        ],
      },
      {
        en: 'A box that bears this postbox’s own name counts as delivered and never leaves.',
        es: 'Una caja que lleve el nombre de este mismo buzón se da por entregada y nunca sale.',
        picture: [
          removeParts([2, 1.6, 1.8]),
          addPart('bluePackage', [2, 1.1, 3]),
          showMistake([2, 0.9, 3.3], 'To: Village', 'Para: Aldea'),
        ],
      },
      {
        en: 'That is also how incoming mail arrives. Put a funnel on the postbox to pass it on to your sorting line.',
        es: 'Así es también como llega el correo entrante. Pon un embudo en el buzón para pasarlo a tu línea de clasificación.',
        picture: [
          addPart('outputFunnel', [3, 0.1, 3], 'east'),
          moveParts([2, 1.1, 3], [2, 1.1, 3], [2, -0.9, 0]),
          showFlow('item', [2, 0.8, 0.8], [2, 0.7, 2.6]),
        ],
      },
    ],
  },
  {
    id: 'repackager',
    title: { en: 'Keep an order together', es: 'Mantén unido un pedido' },
    thumbnail: 'repackager',
    itemIds: ['create:repackager'],
    scenes: ['repackager'],
    steps: [
      {
        en: 'An order filled from several chests travels as several boxes. Another order can slip between them and scramble a crafter’s ingredients.',
        es: 'Un pedido que sale de varios cofres viaja en varias cajas. Otro pedido puede colarse entre ellas y desordenar los ingredientes de un ensamblador.',
        picture: [
          addBelt([0, 0, 0], [3, 0, 0]),
          addPart('package', [0, 1, 0]),
          addPart('bluePackage', [1, 1, 0]),
          addPart('package', [2, 1, 0]),
          showFlow('item', [0.5, 0, 0.6], [2.5, 0, 0.6]),
          showMistake([1, 1.1, 0], 'Another order', 'Otro pedido'),
        ],
      },
      {
        en: 'Collect the boxes in a chest first. Put a Re-Packager on that chest and leave a lever switched on.',
        es: 'Reúne antes las cajas en un cofre. Pon un reempaquetador en ese cofre y deja una palanca encendida.',
        picture: [
          addParts('support', [4, 0, 0], [5, 0, 0]),
          addPart('inputFunnel', [3, 1, 0], 'west'),
          addPart('chest', [4, 1, 0]),
          addPart('repackager', [5, 1, 0]),
          addPart('leverOn', [5, 2, 0]),
        ],
      },
      {
        en: 'It waits for the last piece of an order and then sends the lot on together, sorted the way it was requested.',
        es: 'Espera a la última parte de un pedido y entonces lo envía todo junto, ordenado tal como se pidió.',
        picture: [
          removeParts([0, 1, 0], [2, 1, 0]),
          addPart('outputFunnel', [5, 1, 1]),
          addBelt([5, 0, 1], [5, 0, 3]),
          addPart('package', [5, 1, 2.4]),
          showFlow('item', [5.6, 0, 1.4], [5.6, 0, 2.6]),
          showLabel([5, 0.6, 2.7], 'Whole order', 'Pedido completo'),
        ],
      },
    ],
  },
];
