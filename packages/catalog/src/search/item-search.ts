import {
  BASE_PACK_ID,
  isItemInScope,
  resolveItemId,
  type CatalogItem,
  type CatalogScope,
  type Language,
} from '../items/index.ts';
import { COSTS } from './costs.ts';
import { findEqualNames, type EqualName } from './equal-names.ts';
import { matchNames, type NameMatches } from './match-names.ts';
import { buildNameIndex, type NameIndex } from './name-index.ts';
import { listJoinedTerms, listSplitTerms, parseQuery } from './query.ts';
import { SEARCH_WORDS } from './search-words.ts';

interface SearchOptions {
  /** The language on screen. Names in both languages match; this one's rank higher. */
  readonly language: Language;
  readonly scope?: CatalogScope;
  readonly limit?: number;
  /** Whether fluids and chemicals match too. They have a page, but cannot be list lines. */
  readonly includesSubstances?: boolean;
}

export interface ItemSearch {
  /** Best match first. A blank query gives every item in scope, in catalog order. */
  readonly search: (query: string, options: SearchOptions) => CatalogItem[];
  /**
   * The items' names, aliases and ids that equal `text` but for case, accents, punctuation, plurals
   * and synonyms.
   */
  readonly findEqualNames: (text: string) => EqualName[];
  /** Whether any name has `word`, as `splitContentWords` gives it. */
  readonly isKnownWord: (word: string) => boolean;
  /**
   * Builds a few milliseconds' worth of the index, and returns whether it is complete. Optional:
   * the first search builds whatever is left.
   */
  readonly advanceIndex: () => boolean;
}

/** With fewer prefix matches than this, the query may as well be a typo: "wol" for "wool". */
const MIN_CONVINCING_MATCH_COUNT = 20;

function matchNamesAtCost(index: NameIndex, terms: readonly string[], cost: number): NameMatches {
  const { names, termCosts } = matchNames(index, terms, false);
  for (const { nameIndex } of names) termCosts[nameIndex] = (termCosts[nameIndex] ?? 0) + cost;
  return { names, termCosts };
}

function findMatches(
  index: NameIndex,
  terms: readonly string[],
  isIncluded: (item: CatalogItem) => boolean,
): NameMatches[] {
  const matches = matchNames(index, terms, false);
  const isConvincing = matches.names.some(
    (name, position) =>
      (position >= MIN_CONVINCING_MATCH_COUNT || matches.termCosts[name.nameIndex] === 0) &&
      isIncluded(name.item),
  );
  const isKnownWord = (word: string) => index.namesByWord.has(word);
  const joinedMatches = listJoinedTerms(terms, isKnownWord).map((joinedTerms) =>
    matchNamesAtCost(index, joinedTerms, COSTS.extraSpace),
  );
  if (isConvincing) return [matches, ...joinedMatches];
  const respacings = [
    ...listJoinedTerms(terms, (word) => !isKnownWord(word)),
    ...listSplitTerms(terms, isKnownWord),
  ];
  return [
    matchNames(index, terms, true),
    ...joinedMatches,
    ...respacings.map((respacedTerms) => matchNamesAtCost(index, respacedTerms, COSTS.typo)),
  ];
}

/** The matched items in ascending order of their cheapest name. */
function rankItems(
  items: readonly CatalogItem[],
  matchGroups: readonly NameMatches[],
  language: Language,
): CatalogItem[] {
  const displayField = language === 'es' ? 'nameEs' : 'nameEn';
  // Zero marks an unmatched item: every real cost is positive.
  const itemCosts = new Uint32Array(items.length);
  const itemIndexes: number[] = [];
  for (const { names, termCosts } of matchGroups) {
    names.forEach(({ nameIndex, itemIndex, item, text, baseCost }) => {
      const nameCost = text === item[displayField] ? 0 : COSTS.hiddenName;
      const cost = baseCost + nameCost + (termCosts[nameIndex] ?? 0);
      const lowestCost = itemCosts[itemIndex];
      if (!lowestCost) itemIndexes.push(itemIndex);
      if (!lowestCost || cost < lowestCost) itemCosts[itemIndex] = cost;
    });
  }
  // Cost and index share one number because, without a JIT, a comparator would dominate the search.
  const sortKeys = new Float64Array(
    itemIndexes.map((itemIndex) => (itemCosts[itemIndex] ?? 0) * items.length + itemIndex),
  );
  const rankedItems: CatalogItem[] = [];
  sortKeys.sort().forEach((sortKey) => {
    const item = items[sortKey % items.length];
    if (item) rankedItems.push(item);
  });
  return rankedItems;
}

/** An exact id outranks another item whose name has the same words. */
function moveExactIdFirst(results: CatalogItem[], query: string): CatalogItem[] {
  if (!query.includes(':')) return results;
  const itemId = resolveItemId(query.trim().toLowerCase());
  return [
    ...results.filter(({ id }) => id === itemId),
    ...results.filter(({ id }) => id !== itemId),
  ];
}

export function createItemSearch(items: readonly CatalogItem[]): ItemSearch {
  // Without mods, water and lava have no page. Their buckets are found instead.
  const substances = new Set(
    SEARCH_WORDS.substances.filter(({ packId }) => packId !== BASE_PACK_ID),
  );
  const resources = [...items, ...substances];
  const indexBuilder = buildNameIndex(resources);
  let buildStep: IteratorResult<void, NameIndex> = { done: false, value: undefined };

  function advanceIndex(): boolean {
    if (!buildStep.done) buildStep = indexBuilder.next();
    return buildStep.done === true;
  }

  function getIndex(): NameIndex {
    while (!buildStep.done) buildStep = indexBuilder.next();
    return buildStep.value;
  }

  function search(query: string, options: SearchOptions): CatalogItem[] {
    const { language, scope = {}, limit, includesSubstances = false } = options;
    const { terms, packId } = parseQuery(query);
    const isIncluded = (item: CatalogItem) =>
      (packId === undefined || item.packId === packId) &&
      isItemInScope(item, scope) &&
      (includesSubstances || !substances.has(item));
    if (terms.length === 0) {
      const hasOnlySymbols = packId === undefined && query.trim() !== '';
      return hasOnlySymbols ? [] : items.filter(isIncluded).slice(0, limit);
    }
    const rankedItems = rankItems(resources, findMatches(getIndex(), terms, isIncluded), language);
    return moveExactIdFirst(rankedItems.filter(isIncluded), query).slice(0, limit);
  }

  return {
    search,
    findEqualNames: (text) =>
      findEqualNames(getIndex(), text).filter(({ item }) => !substances.has(item)),
    isKnownWord: (word) => getIndex().namesByWord.has(word),
    advanceIndex,
  };
}
