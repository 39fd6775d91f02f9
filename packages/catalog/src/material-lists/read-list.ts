import type { CatalogItem, Language } from '../items/index.ts';
import { splitContentWords, type ItemSearch } from '../search/index.ts';
import { matchRows } from './match-rows.ts';
import { parseList } from './parse-list.ts';
import { isQuantity } from './quantity.ts';
import type { ImportedList, ImportRow, ListRefusal, MatchContext } from './types.ts';

type ReadResult = { ok: true; list: ImportedList } | { ok: false; reason: ListRefusal };

// A few unknown names in the Latin alphabet are as likely to be custom items.
const MIN_ROWS_TO_JUDGE_LANGUAGE = 5;
// Other languages share some names ("Sand", "Granito"); other mods share most of their words.
const MAX_FOREIGN_MATCH_SHARE = 0.5;

function isOtherLanguage(rows: readonly ImportRow[], { isKnownWord }: ItemSearch): boolean {
  const unmatchedRows = rows.filter((row) => row.itemId === null);
  if (rows.length - unmatchedRows.length >= rows.length * MAX_FOREIGN_MATCH_SHARE) return false;
  const words = unmatchedRows
    .flatMap((row) => splitContentWords(row.name))
    .filter((word) => /\D/.test(word));
  const isFamiliar =
    rows.length >= MIN_ROWS_TO_JUDGE_LANGUAGE ? isKnownWord : (word: string) => /[a-z]/.test(word);
  return words.filter(isFamiliar).length < words.length / 3;
}

function isMaterialRow({ itemId, name, quantity }: ImportRow): boolean {
  return itemId !== null || (isQuantity(quantity) && /[^\d\s.,;]/.test(name));
}

/** Reads any supported format. Only an equal name or id matches; see `suggestItem` for the rest. */
export function readMaterialList(text: string, context: MatchContext): ReadResult {
  const parsedList = parseList(text);
  if (typeof parsedList === 'string') return { ok: false, reason: parsedList };
  const rows = matchRows(parsedList.rows, context);
  if (!rows.some(isMaterialRow)) return { ok: false, reason: 'noRows' };
  const { title, isIngredientList = false } = parsedList;
  return {
    ok: true,
    list: {
      title,
      rows,
      isIngredientList,
      isOtherLanguage: isOtherLanguage(rows, context.itemSearch),
    },
  };
}

/** The item that `name` most likely means, for the player to confirm. */
export function suggestItem(
  name: string,
  language: Language,
  { itemSearch, scope }: MatchContext,
): CatalogItem | undefined {
  // A file saved in a legacy encoding has U+FFFD for each accented letter, which makes it a typo.
  const queries = [name.replaceAll('\ufffd', ''), name.replace(/[([].*/, '')];
  for (const query of new Set(queries)) {
    if (query.trim() === '') continue;
    const item =
      itemSearch.search(query, { language, scope })[0] ?? itemSearch.search(query, { language })[0];
    if (item) return item;
  }
  return undefined;
}
