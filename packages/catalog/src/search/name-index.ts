import { BASE_PACK_ID, type CatalogItem } from '../items/index.ts';
import { isItemId } from '../recipes/resource-id.ts';
import { COSTS } from './costs.ts';
import { listGameNames, SEARCH_WORDS } from './search-words.ts';
import { isStopWord, splitWords } from './words.ts';

type NameKind = 'gameName' | 'alias' | 'keyword';

/** One text by which an item is found. */
export interface IndexedName {
  /** The position among all indexed names. */
  readonly nameIndex: number;
  readonly itemIndex: number;
  readonly item: CatalogItem;
  readonly kind: NameKind;
  readonly text: string;
  /** Without stop words. */
  readonly wordCount: number;
  /** The part of the ranking cost that does not depend on the query. */
  readonly baseCost: number;
}

export interface NameIndex {
  readonly nameCount: number;
  readonly namesByWord: ReadonlyMap<string, readonly IndexedName[]>;
  readonly sortedWords: readonly string[];
}

interface WordEntry {
  readonly isContentWord: boolean;
  /** The word's list in `namesByWord`. */
  readonly names: IndexedName[];
}

const ITEMS_PER_STEP = 250;
const MAX_COUNTED_ID_WORDS = 3;
const COMMON_VARIANT_PATTERN = /:(oak|white)_/;
const BASE_FORM_PATTERN = /:ingot_|_(ingot|log|crystal)$/;
const KIND_COSTS = { gameName: 0, alias: COSTS.alias, keyword: COSTS.keyword };

function getItemCost(item: CatalogItem): number {
  return (
    (isItemId(item.id) ? 0 : COSTS.substance) +
    (item.packId === BASE_PACK_ID ? 0 : COSTS.modItem) +
    item.id.split('_', MAX_COUNTED_ID_WORDS).length * COSTS.idWord +
    Math.max(COSTS.neverMentioned - item.mentionCount, 0) +
    (COMMON_VARIANT_PATTERN.test(item.id) ? 0 : COSTS.uncommonVariant) +
    (BASE_FORM_PATTERN.test(item.id) ? 0 : COSTS.derivedForm)
  );
}

/** Yields after each short step of work, so that the caller can spread the build over frames. */
export function* buildNameIndex(items: readonly CatalogItem[]): Generator<void, NameIndex> {
  const namesByWord = new Map<string, IndexedName[]>();
  // A token is the text between two spaces. Names repeat few tokens, so each is normalized once.
  const entriesByToken = new Map<string, WordEntry[]>();
  let nameCount = 0;

  function addToken(token: string): WordEntry[] {
    const entries = splitWords(token).map((word) => {
      const names = namesByWord.get(word) ?? [];
      namesByWord.set(word, names);
      return { isContentWord: !isStopWord(word), names };
    });
    entriesByToken.set(token, entries);
    return entries;
  }

  function addName(
    item: CatalogItem,
    itemIndex: number,
    itemCost: number,
    kind: NameKind,
    text: string,
  ): void {
    const name = { nameIndex: nameCount++, itemIndex, item, kind, text, wordCount: 0, baseCost: 0 };
    const addWord = (entry: WordEntry) => {
      entry.names.push(name);
      if (entry.isContentWord) name.wordCount++;
    };
    text
      .split(' ')
      .forEach((token) => (entriesByToken.get(token) ?? addToken(token)).forEach(addWord));
    // A storage block is not the plain item, even where Spanish calls it just "Cuarzo".
    const wordCount =
      name.wordCount === 1 && item.nameEn.startsWith('Block of ') ? 2 : name.wordCount;
    // A keyword that ends the name is the item's type: a Glass Cable is a cable, a Cable Facade is not.
    const kindCost = kind === 'keyword' && item.nameEn.endsWith(text) ? 0 : KIND_COSTS[kind];
    name.baseCost = itemCost + kindCost + wordCount * COSTS.nameWord;
  }

  function addItem(item: CatalogItem, itemIndex: number): void {
    const cost = getItemCost(item);
    listGameNames(item).forEach((text) => addName(item, itemIndex, cost, 'gameName', text));
    SEARCH_WORDS.aliases
      .get(item.id)
      ?.forEach((text) => addName(item, itemIndex, cost, 'alias', text));
    SEARCH_WORDS.keywords
      .get(item.id)
      ?.forEach((text) => addName(item, itemIndex, cost, 'keyword', text));
  }

  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_STEP) {
    items
      .slice(startIndex, startIndex + ITEMS_PER_STEP)
      .forEach((item, offset) => addItem(item, startIndex + offset));
    yield;
  }
  return { nameCount, namesByWord, sortedWords: [...namesByWord.keys()].sort() };
}
