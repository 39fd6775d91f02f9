import { GAME_LOCALES, type GameLocale } from '@village-planner/catalog/items';
import { type } from 'arktype';
import type { PackArchive } from '../sources/index.ts';

export type LocalizedText = Partial<Record<GameLocale, string>>;

const languageFileSchema = type({ '[string]': 'unknown' });
const FORMATTING_CODE_PATTERN = /§.|\p{Cf}/gu;
const PLACEHOLDER_PATTERN = /%(\d\$)?[sd]/;

/** Undefined for a template that the game fills in at run time. */
function cleanText(value: unknown): string | undefined {
  if (typeof value !== 'string' || PLACEHOLDER_PATTERN.test(value)) return undefined;
  const text = value.replace(FORMATTING_CODE_PATTERN, '').replace(/\s+/g, ' ').trim();
  return text === '' ? undefined : text.normalize('NFC');
}

/** Returns a lookup that gives, in each locale, the text of the first of `keys` that English has. */
export function readLanguageFiles(archive: PackArchive): (keys: string[]) => LocalizedText {
  const entriesByLocale = new Map(
    GAME_LOCALES.map((locale) => {
      const entries = archive.namespaces
        .map((namespace) => `assets/${namespace}/lang/${locale}.json`)
        .filter((path) => archive.hasFile(path))
        .flatMap((path) => Object.entries(languageFileSchema.assert(archive.readJson(path))));
      return [locale, new Map(entries)];
    }),
  );

  return (keys) => {
    const key = keys.find((candidate) => entriesByLocale.get('en_us')?.has(candidate));
    const texts: LocalizedText = {};
    for (const [locale, entries] of entriesByLocale) {
      texts[locale] = key === undefined ? undefined : cleanText(entries.get(key));
    }
    return texts;
  };
}
