import {
  addPart,
  highlightParts,
  showClick,
  showFlow,
  showLabel,
  showMistake,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const ORDERING_GUIDES: readonly Guide[] = [
  {
    id: 'stock-link',
    title: { en: 'Join chests into one warehouse', es: 'Une tus cofres en un almacén' },
    thumbnail: 'stockLink',
    itemIds: ['create:stock_link'],
    scenes: ['stock_link'],
    steps: [
      {
        en: 'Put a Packager on a chest and a Stock Link on the packager. You now have a network, and that chest is its stock.',
        es: 'Pon un empaquetador junto a un cofre y un enlace de stock sobre el empaquetador. Ya tienes una red, y ese cofre son sus existencias.',
        picture: [
          addPart('chest', [0, 0, 0]),
          addPart('packager', [1, 0, 0]),
          addPart('stockLink', [1, 1, 0]),
          highlightParts([1, 1, 0]),
        ],
      },
      {
        en: 'A fresh link placed on the next chest starts a separate network, and the two know nothing of each other.',
        es: 'Un enlace nuevo puesto en el siguiente cofre crea una red aparte, y ninguna sabe nada de la otra.',
        picture: [
          addPart('chest', [3, 0, 0]),
          addPart('packager', [4, 0, 0]),
          addPart('stockLink', [4, 1, 0]),
          showMistake([4, 1.3, 0], 'Separate network', 'Otra red'),
        ],
      },
      {
        en: 'Pick it up, right-click the first link with it, and place it again. Now both chests answer the same orders, at any distance.',
        es: 'Recógelo, haz clic derecho con él en el primer enlace y vuelve a colocarlo. Ahora los dos cofres atienden los mismos pedidos, a cualquier distancia.',
        picture: [
          showClick([1, 1.3, 0], 'Click this first', 'Primero haz clic aquí'),
          showFlow('signal', [1.4, 1.4, 0], [2.5, 1.8, 0], [3.6, 1.4, 0]),
        ],
      },
      {
        en: 'An order only makes the packagers box things up. Moving the boxes is your job. A weak redstone signal makes a link the last resort, and a full one takes it off the network.',
        es: 'Un pedido solo hace que los empaquetadores preparen cajas. Moverlas es cosa tuya. Una señal débil de redstone deja un enlace como último recurso, y una máxima lo saca de la red.',
        picture: [
          addPart('package', [1, 0.2, 1.3]),
          addPart('support', [5, 0, 0]),
          addPart('analogLever', [5, 1, 0]),
          showLabel([5, 1.2, 0], 'Lower priority', 'Menos prioridad'),
        ],
      },
    ],
  },
  {
    id: 'stock-ticker',
    title: { en: 'Order from a counter', es: 'Haz pedidos en un mostrador' },
    thumbnail: 'stockTicker',
    itemIds: ['create:stock_ticker'],
    scenes: ['stock_ticker', 'stock_ticker_address'],
    steps: [
      {
        en: 'Right-click one of your Stock Links with a Stock Ticker, then place the ticker where you want the counter. On its own it takes no orders: it needs a clerk.',
        es: 'Tu mostrador será un telégrafo de stock. Antes de ponerlo, haz clic derecho con él en uno de tus enlaces. Por sí solo no acepta pedidos: necesita un dependiente.',
        picture: [
          addPart('chest', [0, 0, 0]),
          addPart('packager', [1, 0, 0]),
          addPart('stockLink', [1, 1, 0]),
          addPart('stockTicker', [4, 0, 1]),
          showClick([1, 1.3, 0], 'Link first', 'Primero el enlace'),
          showMistake([4, 0, 0], 'No clerk', 'Sin dependiente'),
        ],
      },
      {
        en: 'Seat a mob next to it, or use a Blaze Burner. Right-click the clerk to browse everything in the linked chests and fill a basket.',
        es: 'Sienta a una criatura a su lado, o usa un quemador de blaze. Haz clic derecho en el dependiente para ver todo lo que hay en los cofres enlazados y llenar la cesta.',
        picture: [addPart('seatedMob', [4, 0, 0]), showClick([4, 1, 0], 'Order', 'Pedir')],
      },
      {
        en: 'Type an address before you send the order. The boxes appear at the warehouse bearing it, ready for package filters, frogports or postboxes to steer them to you.',
        es: 'Escribe una dirección antes de enviar el pedido. Las cajas aparecen en el almacén con ella puesta, listas para que filtros, empaquesapos o buzones las lleven hasta ti.',
        picture: [
          addPart('package', [1, 0.2, 1.2]),
          showFlow('item', [1.5, -0.3, 1.5], [3.2, -0.3, 1.5]),
          showLabel([1, -0.2, 1.5], 'To: Counter', 'Para: Mostrador'),
        ],
      },
      {
        en: 'Right-click the ticker itself to sort the list into categories, each defined by a filter. Building with a schematicannon? Give the clerk its material checklist to order the lot.',
        es: 'Haz clic derecho en el propio telégrafo para ordenar la lista en categorías, cada una definida por un filtro. ¿Construyes con el esquematicañón? Dale al dependiente su lista de materiales para pedirlo todo.',
        picture: [
          addPart('paper', [3, 1.7, 0]),
          showClick([4, 0, 1.4], 'Categories', 'Categorías'),
          showLabel([3, 1.6, 0], 'Checklist', 'Lista de materiales'),
        ],
      },
    ],
  },
  {
    id: 'requester',
    title: { en: 'Order at the push of a button', es: 'Pide con solo pulsar un botón' },
    thumbnail: 'requester',
    itemIds: ['create:redstone_requester'],
    scenes: ['redstone_requester'],
    steps: [
      {
        en: 'Tune a Redstone Requester by right-clicking a Stock Link with it. Place it, open it, and enter the items and an address. Or click your clerk with it and pick the order from the stock list.',
        es: 'Sintoniza un solicitador de redstone haciendo clic derecho con él en un enlace de stock. Colócalo, ábrelo e indica los objetos y una dirección. O haz clic con él en tu dependiente y elige el pedido de la lista.',
        picture: [
          addPart('chest', [0, 0, 0]),
          addPart('packager', [1, 0, 0]),
          addPart('stockLink', [1, 1, 0]),
          addPart('requester', [4, 0, 0]),
          highlightParts([4, 0, 0]),
          showClick([1, 1.3, 0], 'Link first', 'Primero el enlace'),
        ],
      },
      {
        en: 'Add a button. Each press sends that same order to the warehouse.',
        es: 'Añade un botón. Cada pulsación manda ese mismo pedido al almacén.',
        picture: [
          addPart('button', [4, 1, 0]),
          addPart('package', [1, 0.2, 1.2]),
          showFlow('signal', [3.6, 0.9, 0], [2.6, 1.5, 0], [1.5, 1.3, 0]),
        ],
      },
      {
        en: 'A lever left on orders once and no more. For regular deliveries, drive it with a Pulse Timer.',
        es: 'Una palanca que se queda encendida pide una vez y ya está. Para entregas periódicas, usa un temporizador de pulso.',
        picture: [
          addPart('leverOn', [4, 1, 0]),
          showMistake([4, 0.6, 0.3], 'Only one order', 'Un solo pedido'),
        ],
      },
    ],
  },
  {
    id: 'shop',
    title: { en: 'Open a shop', es: 'Abre una tienda' },
    thumbnail: 'table',
    itemIds: ['create:red_table_cloth', 'create:stock_ticker'],
    scenes: ['table_cloth'],
    steps: [
      {
        en: 'Set up the back room: a chest of goods, a Packager and a Stock Link. Out front, place a Stock Ticker tuned to that link, and a clerk.',
        es: 'Prepara la trastienda: guarda el género en un cofre conectado a la red, con su empaquetador y su enlace. Delante, pon un telégrafo sintonizado con ese enlace y un dependiente.',
        picture: [
          addPart('chest', [0, 0, 0]),
          addPart('packager', [1, 0, 0]),
          addPart('stockLink', [1, 1, 0]),
          addPart('stockTicker', [4, 0, 1]),
          addPart('seatedMob', [4, 0, 0]),
          showFlow('signal', [1.4, 1.2, 0.1], [3.4, 0.5, 1]),
        ],
      },
      {
        en: 'Laying your wares on a Table Cloth by hand makes a nice shop window, but nobody can buy them.',
        es: 'Los objetos que pongas a mano sobre un mantel son solo un escaparate. Nadie puede comprarlos.',
        picture: [
          addPart('table', [1, 0, 3]),
          addPart('logItem', [1, 1.2, 3]),
          showMistake([1, 0.1, 3.5], 'Not for sale', 'No está en venta'),
        ],
      },
      {
        en: 'To make an offer, right-click the clerk with the cloth and choose what one purchase contains. Lay the cloth down and put the price in the slot on its edge.',
        es: 'Para crear una oferta, haz clic derecho en el dependiente con el mantel y elige qué incluye cada compra. Extiende el mantel y pon el precio en la ranura del borde.',
        picture: [
          highlightParts([1, 0, 3]),
          showClick([4, 1, 0], 'Table Cloth', 'Mantel'),
          showClick([1, 0.3, 3.5], 'Price', 'Precio'),
        ],
      },
      {
        en: 'Customers right-click the cloth and then pay the clerk. Their goods are boxed in the back room, so run a belt to the front. Your takings wait inside the ticker.',
        es: 'Los clientes hacen clic derecho en el mantel y pagan al dependiente. Su compra se empaqueta en la trastienda, así que lleva una cinta hasta la entrada. Tus ganancias esperan dentro del telégrafo.',
        picture: [
          addPart('player', [4, 0, 3], 'north'),
          addPart('package', [1.5, 0.2, 1.2]),
          showFlow('item', [2, -0.3, 1.6], [3.3, -0.3, 2.7]),
          showLabel([4.3, 0, 1], 'Takings', 'Ganancias'),
        ],
      },
    ],
  },
];
