import {
  GAME_LOCALES,
  getDisplayName,
  getLocaleLanguage,
  type GameLocale,
} from '../../items/index.ts';
import type { EqualName, ItemSearch } from '../../search/index.ts';
import type { ParsedRow } from '../rows/types.ts';
import { applyPreferences, createMatch } from './match-name.ts';

/** A list's region is judged by this many of its first rows. */
const SAMPLE_SIZE = 100;

function isNameInLocale({ item, text }: EqualName, locale: GameLocale): boolean {
  return (
    item.gameNames?.[locale]?.includes(text) ??
    text === getDisplayName(item, getLocaleLanguage(locale))
  );
}

/** One region's name for a block may be another's for another, so the list's region decides. */
export function resolveRegionalNames(
  rows: readonly ParsedRow[],
  itemSearch: ItemSearch,
): readonly ParsedRow[] {
  if (!rows.some(({ candidateIds }) => candidateIds.length > 1)) return rows;
  const namesByRow = rows.slice(0, SAMPLE_SIZE).map(({ name }) => itemSearch.findEqualNames(name));
  const preferences = GAME_LOCALES.map((locale) => {
    const isInLocale = (name: EqualName) => isNameInLocale(name, locale);
    return { isInLocale, rowCount: namesByRow.filter((names) => names.some(isInLocale)).length };
  })
    .sort((left, right) => right.rowCount - left.rowCount)
    .map(({ isInLocale }) => isInLocale);

  return rows.map((row) => {
    if (row.candidateIds.length < 2) return row;
    const names = itemSearch
      .findEqualNames(row.name)
      .filter(({ item }) => row.candidateIds.includes(item.id));
    const namesakeCount = new Set(names.map(({ item }) => item)).size;
    if (namesakeCount < row.candidateIds.length) return row;
    const itemIds = applyPreferences(names, preferences).map(({ item }) => item.id);
    return { ...row, ...createMatch(itemIds) };
  });
}
