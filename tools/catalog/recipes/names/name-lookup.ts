import type { ItemCatalog } from '@village-planner/catalog/items';
import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import { type } from 'arktype';
import type { PackArchive } from '../../sources/index.ts';
import modelTranslations from './model-translations.json' with { type: 'json' };

const languageFileSchema = type({ '[string]': 'unknown' });
const MODEL_SPANISH_BY_ENGLISH = new Map(Object.entries<string>(modelTranslations));

export interface NameLookup {
  hasName(key: string): boolean;
  /** The first of the language `keys` that exists. An id's colon stands for a period. */
  getName(...keys: string[]): LocalizedName;
  getItemName(itemId: string): LocalizedName;
  /** The English names that were requested and have no Spanish. */
  untranslatedNames: ReadonlySet<string>;
}

function readLanguage(archives: readonly PackArchive[], locale: string): Map<string, string> {
  const textByKey = new Map<string, string>();
  for (const archive of archives) {
    const paths = archive.namespaces.map((namespace) => `assets/${namespace}/lang/${locale}.json`);
    for (const path of paths.filter((candidate) => archive.hasFile(candidate))) {
      const file = languageFileSchema.assert(archive.readJson(path));
      for (const [key, text] of Object.entries(file)) {
        if (typeof text === 'string') textByKey.set(key, text.replace(/§./g, '').trim());
      }
    }
  }
  return textByKey;
}

/** Upstream's translations by English text, which survives a key's rename between versions. */
function indexTranslations(archives: readonly PackArchive[]): Map<string, string> {
  const english = readLanguage(archives, 'en_us');
  const spanishByEnglish = new Map<string, string>();
  for (const [key, nameEs] of readLanguage(archives, 'es_es')) {
    const nameEn = english.get(key);
    if (nameEn !== undefined && nameEn !== nameEs) spanishByEnglish.set(nameEn, nameEs);
  }
  return spanishByEnglish;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createNameLookup(
  allArchives: readonly PackArchive[],
  items: ItemCatalog,
  gameVersion: string,
): NameLookup {
  const archives = allArchives.filter((archive) => archive.gameVersion === gameVersion);
  const english = readLanguage(archives, 'en_us');
  const spanish = readLanguage(archives, 'es_es');
  const fallbackByEnglish = new Map([
    ...indexTranslations(allArchives),
    ...items.items.map((item): [string, string] => [item.nameEn, item.nameEs]),
    ...MODEL_SPANISH_BY_ENGLISH,
  ]);
  const untranslatedNames = new Set<string>();
  const toLanguageKey = (key: string) => key.replace(':', '.');

  function getName(...keys: string[]): LocalizedName {
    const key = keys.map(toLanguageKey).find((candidate) => english.has(candidate)) ?? '';
    const nameEn = english.get(key);
    if (nameEn === undefined) throw new Error(`No language file has key ${keys.join(' or ')}.`);
    const upstream = spanish.get(key);
    // The base game is fully translated, so its names that equal the English are intended.
    const isTranslated = upstream !== nameEn || key.includes('.minecraft.');
    if (upstream && isTranslated) return { nameEn, nameEs: capitalizeText(upstream) };

    if (!fallbackByEnglish.has(nameEn)) untranslatedNames.add(nameEn);
    const nameEs = capitalizeText(fallbackByEnglish.get(nameEn) ?? nameEn);
    return { nameEn, nameEs, ...(nameEs !== nameEn && { isModelTranslated: true }) };
  }

  function getItemName(itemId: string): LocalizedName {
    const item = items.findItem(itemId);
    if (!item) throw new Error(`Unknown item "${itemId}".`);
    const { nameEn, nameEs, isModelTranslated } = item;
    return { nameEn, nameEs, ...(isModelTranslated && { isModelTranslated }) };
  }

  return {
    hasName: (key) => english.has(toLanguageKey(key)),
    getName,
    getItemName,
    untranslatedNames,
  };
}
