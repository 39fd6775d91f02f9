import { existsSync, readFileSync } from 'node:fs';
import type { ItemCatalog } from '@village-planner/catalog/items';
import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import { type } from 'arktype';
import { getPackFilePath } from '../../pack-registry.ts';
import type { PackArchive } from '../../sources/index.ts';

const languageFileSchema = type({ '[string]': 'unknown' });
const dictionarySchema = type({ '[string]': 'string > 0' });

/** Model-translated Spanish, by English, for the names of processes, effects, research and the like. */
const DICTIONARY_FILE_NAME = 'label-translations.json';

export interface NameLookup {
  hasName(key: string): boolean;
  /** The first of the language `keys` that exists. An id's colon stands for a period. */
  getName(...keys: string[]): LocalizedName;
  /** Item data may name an entity, effect or enchantment that no language file has. */
  findName(key: string): LocalizedName | undefined;
  getItemName(itemId: string): LocalizedName;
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

function readDictionary(packId: string): [string, string][] {
  const filePath = getPackFilePath(packId, DICTIONARY_FILE_NAME);
  if (!existsSync(filePath)) return [];
  return Object.entries(dictionarySchema.assert(JSON.parse(readFileSync(filePath, 'utf8'))));
}

interface Texts {
  readonly english: ReadonlyMap<string, string>;
  readonly spanish: ReadonlyMap<string, string>;
}

/** Upstream's translations by English text, which survives a key's rename between versions. */
function listTranslations({ english, spanish }: Texts): [string, string][] {
  return [...spanish].flatMap(([key, nameEs]): [string, string][] => {
    const nameEn = english.get(key);
    return nameEn === undefined || nameEn === nameEs ? [] : [[nameEn, nameEs]];
  });
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function toLanguageKey(key: string): string {
  return key.replace(':', '.');
}

/** The language files of all `archives`. */
export function createNameIndex(archives: readonly PackArchive[], items: ItemCatalog) {
  const textsByVersion = new Map<string, Texts>();
  for (const [gameVersion, group] of Map.groupBy(archives, (archive) => archive.gameVersion)) {
    textsByVersion.set(gameVersion, {
      english: readLanguage(group, 'en_us'),
      spanish: readLanguage(group, 'es_es'),
    });
  }
  const fallbackByEnglish = new Map([
    ...[...textsByVersion.values()].flatMap(listTranslations),
    ...items.items.map((item): [string, string] => [item.nameEn, item.nameEs]),
    ...[...new Set(archives.map((archive) => archive.packId))].flatMap(readDictionary),
  ]);
  const missingTranslations = new Set<string>();

  function getItemName(itemId: string): LocalizedName {
    const item = items.findItem(itemId);
    if (!item) throw new Error(`Unknown item "${itemId}".`);
    const { nameEn, nameEs, isModelTranslated } = item;
    return { nameEn, nameEs, ...(isModelTranslated && { isModelTranslated }) };
  }

  /** The names of every pack at `gameVersion`. A missing translation is reported for `packId`. */
  function getLookup({
    packId,
    gameVersion,
  }: Pick<PackArchive, 'packId' | 'gameVersion'>): NameLookup {
    const texts = textsByVersion.get(gameVersion);
    const hasName = (key: string) => texts?.english.has(toLanguageKey(key)) ?? false;

    function getName(...keys: string[]): LocalizedName {
      const key = toLanguageKey(keys.find(hasName) ?? '');
      const nameEn = texts?.english.get(key);
      if (nameEn === undefined) throw new Error(`No language file has key ${keys.join(' or ')}.`);
      const upstream = texts?.spanish.get(key);
      // The base game is fully translated, so its names that equal the English are intended.
      const isTranslated = upstream !== nameEn || key.includes('.minecraft.');
      if (upstream && isTranslated) return { nameEn, nameEs: capitalizeText(upstream) };

      if (!fallbackByEnglish.has(nameEn)) {
        missingTranslations.add(
          `packs/${packId}/${DICTIONARY_FILE_NAME} has no entry for "${nameEn}".`,
        );
      }
      const nameEs = capitalizeText(fallbackByEnglish.get(nameEn) ?? nameEn);
      return { nameEn, nameEs, ...(nameEs !== nameEn && { isModelTranslated: true }) };
    }

    return {
      hasName,
      getName,
      findName: (key) => (hasName(key) ? getName(key) : undefined),
      getItemName,
    };
  }

  return { getLookup, listMissingTranslations: () => [...missingTranslations] };
}
