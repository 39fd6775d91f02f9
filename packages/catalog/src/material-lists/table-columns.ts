import { splitContentWords } from '../search/index.ts';

const STACKS_UNIT_PATTERN = /\((in |en )?(stacks|pilas)\)/i;

/** The headings of each column, in order of preference. */
const HEADINGS = {
  id: ['id', 'item id', 'block id'],
  name: [
    'item',
    'items',
    'item name',
    'block',
    'block name',
    'material',
    'materials',
    'name',
    'resource',
    'objeto',
    'objetos',
    'bloque',
    'materiales',
    'nombre',
    'articulo',
    'recurso',
    'blocks',
    'bloques',
  ],
  total: [
    'total',
    'total needed',
    'amount',
    'quantity',
    'qty',
    'count',
    'needed',
    'need',
    'required',
    'target',
    'goal',
    'cantidad',
    'cantidad total',
    'cant',
    'necesario',
    'necesarios',
    'meta',
    'unidades',
  ],
  missing: ['missing', 'remaining', 'left', 'falta', 'faltan', 'faltante', 'faltantes', 'restante'],
  available: ['available', 'disponible', 'disponibles'],
  collected: ['have', 'collected', 'gathered', 'tengo', 'tenemos', 'recogido', 'conseguido'],
  boxes: ['shulkers', 'shulker boxes', 'boxes', 'sb', 'cajas', 'cajas shulker'],
  stacks: ['stacks', 'pilas'],
  remainder: ['remainder', 'extra', 'items', 'blocks', 'resto', 'sueltos', 'objetos', 'bloques'],
};

/** The index of each column, or -1. */
export type Columns = Record<
  'id' | 'name' | 'total' | 'missing' | 'inventory' | 'boxes' | 'stacks' | 'remainder',
  number
>;

function normalizeHeading(cell: string): string {
  // A multiplied list has the heading "Total (x2)".
  const heading = splitContentWords(cell.replace(/\(.*\)/, '')).join(' ');
  return HEADINGS.total.includes(heading) && STACKS_UNIT_PATTERN.test(cell) ? 'stacks' : heading;
}

/** An amount that is split over adjacent columns: Shulkers, Stacks, Items. */
function findUnitColumns(headings: readonly string[]) {
  const stacks = headings.findIndex((heading) => HEADINGS.stacks.includes(heading));
  // When Stacks is the first column, an Items column after it holds the names.
  const findAdjacentColumn = (index: number, names: string[]) =>
    stacks > 0 && names.includes(headings[index] ?? '') ? index : -1;
  return {
    boxes: findAdjacentColumn(stacks - 1, HEADINGS.boxes),
    stacks,
    remainder: findAdjacentColumn(stacks + 1, HEADINGS.remainder),
  };
}

export function findColumns(cells: readonly string[]): Columns | undefined {
  const headings = cells.map(normalizeHeading);
  const unitColumns = findUnitColumns(headings);
  const findColumn = (names: string[]) =>
    names
      .map((name) => headings.indexOf(name))
      .find((index) => index >= 0 && index !== unitColumns.remainder) ?? -1;
  const id = findColumn(HEADINGS.id);
  const name = findColumn(HEADINGS.name);
  const total = findColumn([...HEADINGS.total, ...HEADINGS.missing]);
  if ((total < 0 && unitColumns.stacks < 0) || (id < 0 && name < 0)) return undefined;

  const columns = { ...unitColumns, id, name, total };
  const available = findColumn(HEADINGS.available);
  const collected = findColumn(HEADINGS.collected);
  // In a player's own sheet, Missing is Total less Have, so reading both would count progress twice.
  return available < 0 && collected >= 0
    ? { ...columns, missing: -1, inventory: collected }
    : { ...columns, missing: findColumn(HEADINGS.missing), inventory: available };
}
