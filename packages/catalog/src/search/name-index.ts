import { BASE_PACK_ID, findFormerItemId, getItemPath, type CatalogItem } from '../items/index.ts';
import { COSTS } from './costs.ts';
import { createStemKey, isStopWord, splitWords } from './words.ts';

/** One of an item's names, or its id. */
export interface IndexedName {
  /** The position among all indexed names. */
  readonly nameIndex: number;
  readonly itemIndex: number;
  readonly item: CatalogItem;
  readonly text: string;
  /** Without stop words. */
  readonly words: readonly string[];
  /** The part of the ranking cost that does not depend on the query. */
  readonly baseCost: number;
}

export interface NameIndex {
  readonly nameCount: number;
  readonly namesByWord: ReadonlyMap<string, readonly IndexedName[]>;
  readonly namesByStemKey: ReadonlyMap<string, readonly IndexedName[]>;
  readonly sortedWords: readonly string[];
}

const ITEMS_PER_STEP = 150;
const MAX_COUNTED_ID_WORDS = 3;
const COMMON_VARIANT_PATTERN = /:(oak|white)_/;
const BASE_FORM_PATTERN = /:ingot_|_(ingot|log|crystal)$/;

function listSearchableTexts(item: CatalogItem): Set<string> {
  return new Set([
    item.nameEn,
    item.nameEs,
    ...Object.values(item.gameNames ?? {}).flat(),
    ...[item.id, findFormerItemId(item.id) ?? item.id]
      .map(getItemPath)
      // Most ids only repeat the English name.
      .filter((path) => path.replaceAll('_', ' ') !== item.nameEn.toLowerCase()),
  ]);
}

function getItemCost(item: CatalogItem): number {
  const idWordCount = Math.min(item.id.split('_').length, MAX_COUNTED_ID_WORDS);
  return (
    (item.packId === BASE_PACK_ID ? 0 : COSTS.modItem) +
    idWordCount * COSTS.idWord +
    Math.max(COSTS.neverMentioned - item.mentionCount, 0) +
    (COMMON_VARIANT_PATTERN.test(item.id) ? 0 : COSTS.uncommonVariant) +
    (BASE_FORM_PATTERN.test(item.id) ? 0 : COSTS.derivedForm)
  );
}

function appendName(namesByKey: Map<string, IndexedName[]>, key: string, name: IndexedName): void {
  const names = namesByKey.get(key);
  if (names) names.push(name);
  else namesByKey.set(key, [name]);
}

/** Yields after each short step of work, so that the caller can spread the build over frames. */
export function* buildNameIndex(items: readonly CatalogItem[]): Generator<void, NameIndex> {
  const namesByWord = new Map<string, IndexedName[]>();
  const namesByStemKey = new Map<string, IndexedName[]>();
  let nameCount = 0;
  for (const [itemIndex, item] of items.entries()) {
    const itemCost = getItemCost(item);
    // A storage block is not the plain item, even where Spanish calls it just "Cuarzo".
    const minWordCount = item.nameEn.startsWith('Block of ') ? 2 : 1;
    for (const text of listSearchableTexts(item)) {
      const allWords = splitWords(text);
      const words = allWords.filter((word) => !isStopWord(word));
      const baseCost = itemCost + Math.max(words.length, minWordCount) * COSTS.nameWord;
      const name = { nameIndex: nameCount++, itemIndex, item, text, words, baseCost };
      for (const word of allWords) appendName(namesByWord, word, name);
      appendName(namesByStemKey, createStemKey(words), name);
    }
    if ((itemIndex + 1) % ITEMS_PER_STEP === 0) yield;
  }
  return { nameCount, namesByWord, namesByStemKey, sortedWords: [...namesByWord.keys()].sort() };
}
