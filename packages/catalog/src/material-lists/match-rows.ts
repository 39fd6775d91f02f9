import { itemIdSchema } from '@village-planner/domain/validation';
import {
  BASE_PACK_ID,
  GAME_LOCALES,
  getDisplayName,
  getItemPath,
  getLocaleLanguage,
  isCustomItemId,
  isItemInScope,
  type CatalogScope,
  type GameLocale,
  type ItemCatalog,
} from '../items/index.ts';
import type { EqualName } from '../search/index.ts';
import { IMPORT_LIMITS } from './limits.ts';
import { parseQuantity } from './quantity.ts';
import type { ImportRow, MatchContext, ParsedRow, Reading } from './types.ts';

interface MatchedReading extends Reading {
  readonly writtenId: string | undefined;
  readonly equalNames: readonly EqualName[];
}

const BRACKETED_ID_PATTERN = /\[([^\s[\]]+:[^\s[\]]+)\]$/;

/** The id in "minecraft:stone" or "Stone [minecraft:stone]". An id of no known item is kept. */
function findWrittenId(name: string, catalog: ItemCatalog): string | undefined {
  if (!name.includes(':')) return undefined;
  if (isCustomItemId(name)) return itemIdSchema.allows(name) ? name : undefined;
  const id = BRACKETED_ID_PATTERN.exec(name)?.[1] ?? name;
  // "stone:64" has the form of an id, but is a name and an amount.
  const isWellFormed = itemIdSchema.allows(id) && parseQuantity(getItemPath(id)) === 'notNumeric';
  return catalog.findItem(id.toLowerCase())?.id ?? (isWellFormed ? id : undefined);
}

function isOneItem(names: readonly EqualName[]): boolean {
  return names.length > 0 && names.every(({ item }) => item === names[0]?.item);
}

/** Stops at the first reading that names exactly one item, since no later one can be chosen. */
function matchReadings(
  { readings }: ParsedRow,
  { catalog, itemSearch }: MatchContext,
): MatchedReading[] {
  const matchedReadings: MatchedReading[] = [];
  for (const { name, quantity } of readings) {
    if (name.length > IMPORT_LIMITS.rowLength) continue;
    const writtenId = findWrittenId(name, catalog);
    const equalNames = writtenId === undefined ? itemSearch.findEqualNames(name) : [];
    matchedReadings.push({ name, quantity, writtenId, equalNames });
    if (writtenId !== undefined || isOneItem(equalNames)) break;
  }
  return matchedReadings;
}

function isNameInLocale({ item, text }: EqualName, locale: GameLocale): boolean {
  return (
    item.gameNames?.[locale]?.includes(text) ??
    text === getDisplayName(item, getLocaleLanguage(locale))
  );
}

/** Locales by how many rows they explain. One region's name for a block may be another's for another. */
function rankLocales(rows: readonly (readonly MatchedReading[])[]): GameLocale[] {
  const namesByRow = rows.map((readings) => readings.flatMap((reading) => reading.equalNames));
  return GAME_LOCALES.map((locale) => ({
    locale,
    rowCount: namesByRow.filter((names) => names.some((name) => isNameInLocale(name, locale)))
      .length,
  }))
    .sort((left, right) => right.rowCount - left.rowCount)
    .map(({ locale }) => locale);
}

/** Narrows `names` by each preference that some meet. Undefined if several items remain. */
function chooseItemId(
  names: readonly EqualName[],
  locales: readonly GameLocale[],
  scope: CatalogScope,
): string | undefined {
  if (names.length === 0 || isOneItem(names)) return names[0]?.item.id;

  const preferences: ((name: EqualName) => boolean)[] = [
    ({ item }) => isItemInScope(item, scope),
    ({ isAlias }) => !isAlias,
    ({ isExact }) => isExact,
    ({ item }) => item.packId === BASE_PACK_ID,
    ...locales.map((locale) => (name: EqualName) => isNameInLocale(name, locale)),
  ];
  let candidates = names;
  for (const isPreferred of preferences) {
    if (candidates.some(isPreferred)) candidates = candidates.filter(isPreferred);
  }
  return isOneItem(candidates) ? candidates[0]?.item.id : undefined;
}

/** The first reading that names one item; else one that names several; else the most likely one. */
function chooseReading(
  readings: readonly MatchedReading[],
  locales: readonly GameLocale[],
  scope: CatalogScope,
): { reading: Reading | undefined; itemId: string | null } {
  for (const reading of readings) {
    const itemId = reading.writtenId ?? chooseItemId(reading.equalNames, locales, scope);
    if (itemId !== undefined) return { reading, itemId };
  }
  return {
    reading: readings.find(({ equalNames }) => equalNames.length > 0) ?? readings[0],
    itemId: null,
  };
}

export function matchRows(rows: readonly ParsedRow[], context: MatchContext): ImportRow[] {
  const readingsByRow = rows.map((row) => matchReadings(row, context));
  const locales = rankLocales(readingsByRow);
  return rows.flatMap(({ text, placed = 0, inventory = 0, isPreamble }, index) => {
    const { reading, itemId } = chooseReading(readingsByRow[index] ?? [], locales, context.scope);
    const { name = '', quantity = 'empty' } = reading ?? {};
    if (isPreamble && (itemId === null || quantity === 'empty')) return [];
    const shortText = text.slice(0, IMPORT_LIMITS.rowLength);
    return { index, text: shortText, name, quantity, itemId, placed, inventory, isSkipped: false };
  });
}
