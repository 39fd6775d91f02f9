import {
  createPhraseReader,
  readUnit,
  tokenize,
  type Token,
} from '@village-planner/domain/quantities';
import { IMPORT_LIMITS } from '../rows/limits.ts';
import { createWordSet } from '../rows/words.ts';
import type { BulkUnit } from '../typed/amount-cell.ts';

/** In order of precedence: "Total missing" is `missing`, and "Item count" is `amount`. */
const WORDS_BY_ROLE = {
  missing: createWordSet(`missing remaining left still short outstanding lacking go
    falta faltan faltante faltantes restante restantes pendiente pendientes quedan`),
  placed: createWordSet('placed used built colocado colocados colocadas usado usados puestos'),
  available: createWordSet('available disponible disponibles'),
  held: createWordSet(`have has got held owned own collected gathered obtained acquired stock stored
    inventory hand current done progress status complete completed tengo tenemos tienes hay recogido
    recogidos conseguido conseguidos obtenido obtenidos inventario actual hecho listo progreso estado`),
  remainder: createWordSet('remainder rest extra loose leftover singles resto sueltos sobrante'),
  total: createWordSet('total totals totales'),
  amount: createWordSet(`amount amt quantity qty count needed need required target goal many
    cantidad cant cuantos necesario necesarios necesaria necesito necesitamos requerido meta objetivo`),
  id: createWordSet('id identifier identificador'),
  note: createWordSet(
    'note notes comment comments remark remarks nota notas comentario comentarios observaciones',
  ),
  unit: createWordSet('unit unidad medida'),
  /** Holds the names, or the items that fill no stack: only its cells tell. */
  items: createWordSet('items blocks units pieces pcs objetos bloques unidades uds'),
  name: createWordSet(`item block material materials name resource resources
    objeto bloque materiales nombre articulo recurso recursos`),
  ordinal: createWordSet('no n nr num number row index numero fila'),
};

/** `part`: only a unit, such as "Stacks". */
export type ColumnRole = keyof typeof WORDS_BY_ROLE | 'part' | 'irrelevant' | 'unknown';

export interface Heading {
  readonly role: ColumnRole;
  /** Undefined where the heading names no unit. */
  readonly unit: BulkUnit | 'items' | undefined;
}

export const PROGRESS_ROLES: readonly ColumnRole[] = ['missing', 'placed', 'available', 'held'];
export const AMOUNT_ROLES: readonly ColumnRole[] = [
  'total',
  'amount',
  'part',
  'remainder',
  ...PROGRESS_ROLES,
];
export const NAME_ROLES: readonly ColumnRole[] = ['name', 'items', 'id'];

const ROLE_ENTRIES = Object.entries(WORDS_BY_ROLE) as [ColumnRole, ReadonlySet<string>][];
const IRRELEVANT_WORDS = createWordSet(`
  % percent percentage price cost value size max slot slots priority category mod icon image picture
  link url date time updated mismatched
  porcentaje precio coste costo valor tamano prioridad categoria icono imagen enlace fecha`);
const FILLER_WORDS = createWordSet(
  'of in on to the i we how so far grand full x minecraft display de del en ya aun que lo',
);

/** Units that only a heading uses, since beside a name they are items or other languages' words. */
const readHeadingUnit = createPhraseReader<BulkUnit>([
  ['stapel, piles, packs, staki, стак, стаки, стаков, 组, 組, 组数, スタック', 'stack'],
  ['chests, barrels, cofres, barriles, 盒, 盒数', 'sb'],
]);

/** The unit that a heading or a cell names. */
export function findUnit(tokens: readonly Token[]): Heading['unit'] {
  const units = tokens.flatMap(({ text }, index) =>
    // The "s" of "Item(s)" is a plural, not stacks.
    text.length > 1 ? (readUnit(tokens, index)?.value ?? []) : [],
  );
  const unit = units.find(({ items }) => items === 0);
  if (!unit) {
    const headingUnit = tokens.map((_, index) => readHeadingUnit(tokens, index)).find(Boolean);
    return headingUnit?.value ?? (units.length > 0 ? 'items' : undefined);
  }
  return unit.stacks > 0 ? 'stack' : unit.shulkerBoxes === 1 ? 'sb' : 'dc';
}

export function classifyHeading(text: string): Heading {
  const tokens = tokenize(text.slice(0, IMPORT_LIMITS.rowLength));
  // In Litematica's "Total (x64)", 64 is a multiplier that the total already includes.
  const unit = /x ?64\b/i.test(text) && !text.startsWith('Total (x') ? 'stack' : findUnit(tokens);
  const hasWordOf = (words: ReadonlySet<string>) => tokens.some((token) => words.has(token.text));
  if (hasWordOf(IRRELEVANT_WORDS)) return { role: 'irrelevant', unit };

  const hasUnknownWord = tokens.some(
    (token, index) =>
      token.kind === 'word' &&
      !FILLER_WORDS.has(token.text) &&
      !readHeadingUnit(tokens, index) &&
      !ROLE_ENTRIES.some(([, words]) => words.has(token.text)) &&
      ![index - 1, index].some((start) => (readUnit(tokens, start)?.end ?? 0) > index),
  );
  if (hasUnknownWord) return { role: 'unknown', unit };

  const [role = 'unknown'] = ROLE_ENTRIES.find(([, words]) => hasWordOf(words)) ?? [];
  if (AMOUNT_ROLES.includes(role)) {
    return { role: role === 'remainder' && unit && unit !== 'items' ? 'part' : role, unit };
  }
  if (unit !== undefined && unit !== 'items') return { role: 'part', unit };
  return { role: text === '#' ? 'ordinal' : role, unit };
}

/** Whether `cells` has headings for both a name and an amount. */
export function isHeaderRow(cells: readonly string[]): boolean {
  if (cells.length < 2 || cells.length > IMPORT_LIMITS.columns) return false;
  if (cells.some((cell) => /^\d+$/.test(cell))) return false;
  const roles = cells.map((cell) => classifyHeading(cell).role);
  const nameIndex = roles.findIndex((role) => NAME_ROLES.includes(role));
  return (
    nameIndex >= 0 &&
    roles.some(
      (role, index) => AMOUNT_ROLES.includes(role) || (role === 'items' && index !== nameIndex),
    )
  );
}
