import { importItemPaths, NAME_IMPORTERS } from '../../../data/list-names/importers.ts';
import { BASE_PACK_ID } from '../../items/index.ts';
import { splitContentWords, type ItemSearch } from '../../search/index.ts';
import type { ForeignNames, ParsedRow } from '../rows/types.ts';
import { isCatalogWord, normalizeName } from '../rows/words.ts';
import { isRecognized } from './match-name.ts';
import { isKindName } from './suggest-items.ts';

type ForeignLocale = keyof typeof NAME_IMPORTERS;

const LOCALES_BY_SCRIPT: readonly (readonly [RegExp, readonly ForeignLocale[]])[] = [
  [/[\u0400-\u04ff]/, ['ru_ru', 'uk_ua']],
  [/[\uac00-\ud7af]/, ['ko_kr']],
  [/[\u3040-\u30ff]/, ['ja_jp']],
  [/[\u4e00-\u9fff]/, ['zh_cn', 'zh_tw', 'ja_jp']],
  [/[a-z]/i, ['de_de', 'fr_fr', 'pt_br', 'it_it', 'nl_nl', 'pl_pl']],
];

// Portuguese and Italian share many of their words with Spanish.
const MIN_FOREIGN_ROW_SHARE = 0.2;
// A few unknown names in the Latin alphabet are as likely to be custom items.
const MIN_ROWS_TO_JUDGE_LANGUAGE = 5;

const namesByLocale = new Map<ForeignLocale, ForeignNames>();

function listUnknownNames(rows: readonly ParsedRow[]): string[] {
  return rows.filter((row) => !isRecognized(row) && !isKindName(row.name)).map(({ name }) => name);
}

async function loadNames(locale: ForeignLocale): Promise<ForeignNames> {
  const loadedNames = namesByLocale.get(locale);
  if (loadedNames) return loadedNames;
  const [paths, names] = await Promise.all([importItemPaths(), NAME_IMPORTERS[locale]()]);
  const itemIdsByName = new Map<string, string[]>();
  for (const [index, name] of names.default.entries()) {
    const key = normalizeName(name);
    const itemId = `${BASE_PACK_ID}:${paths.default[index]}`;
    if (key !== '') itemIdsByName.set(key, [...(itemIdsByName.get(key) ?? []), itemId]);
  }
  namesByLocale.set(locale, itemIdsByName);
  return itemIdsByName;
}

/**
 * Loads the languages in whose script the unknown names of `rows` are written, and returns the one
 * that has the most rows. Loads nothing for a list in English or Spanish.
 */
export async function findForeignNames(
  rows: readonly ParsedRow[],
  itemSearch: ItemSearch,
): Promise<ForeignNames | undefined> {
  const foreignTexts = listUnknownNames(rows).filter((name) =>
    splitContentWords(name).some((word) => !isCatalogWord(word, itemSearch)),
  );
  if (foreignTexts.length < rows.length * MIN_FOREIGN_ROW_SHARE) return undefined;
  const [, locales = []] =
    LOCALES_BY_SCRIPT.find(([script]) => foreignTexts.some((text) => script.test(text))) ?? [];
  // A browser that went offline before caching the languages must still read a list with a typo.
  const results = await Promise.allSettled(locales.map(loadNames));
  const languages = results.flatMap((result) =>
    result.status === 'fulfilled' ? [result.value] : [],
  );
  // A lone "glas" is a typo of an English word sooner than it is German.
  const isEvident = (names: ForeignNames) => {
    const [text, secondText] = foreignTexts.filter((name) => names.has(normalizeName(name)));
    return (
      text !== undefined &&
      (secondText !== undefined || itemSearch.search(text, { language: 'en' }).length === 0)
    );
  };
  const keys = rows.map(({ name }) => normalizeName(name));
  const [language] = languages
    .filter(isEvident)
    .map((names) => ({ names, rowCount: keys.filter((key) => names.has(key)).length }))
    .sort((left, right) => right.rowCount - left.rowCount);
  // In a mostly Spanish list, "Barro" is mud, although it is packed mud in Portuguese.
  const recognizedRows = rows.filter(isRecognized);
  if (!language || language.rowCount > recognizedRows.length) return language?.names;
  const recognizedKeys = new Set(recognizedRows.map(({ name }) => normalizeName(name)));
  return new Map([...language.names].filter(([key]) => !recognizedKeys.has(key)));
}

/** Other languages share some names ("Sand", "Granit"); other mods share most of their words. */
export function isOtherLanguage(rows: readonly ParsedRow[], itemSearch: ItemSearch): boolean {
  const unknownNames = listUnknownNames(rows);
  if (unknownNames.length <= rows.length / 2) return false;
  const words = unknownNames.flatMap(splitContentWords).filter((word) => /\D/.test(word));
  const familiarWords = words.filter((word) =>
    rows.length >= MIN_ROWS_TO_JUDGE_LANGUAGE
      ? isCatalogWord(word, itemSearch)
      : /[a-z]/.test(word),
  );
  return familiarWords.length < words.length / 3;
}
