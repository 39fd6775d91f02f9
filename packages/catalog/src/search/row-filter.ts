import { findPackOfItem } from '../items/index.ts';
import { parseQuery } from './query.ts';
import { listGameNames, SEARCH_WORDS, type NamedResource } from './search-words.ts';
import { listEquivalentWords, splitContentWords, splitWords } from './words.ts';

/** `ownText` is what the player wrote on the row: a note, a task's title or a custom item's name. */
export type RowFilter = (resource: NamedResource | undefined, ownText?: string) => boolean;

/** Cached, because each keystroke in a filter reads the names of every row. */
const normalizedNamesByResource = new WeakMap<NamedResource, readonly string[]>();

/** Each word is between spaces, so that a substring test can require a whole word. */
function normalizeText(text: string): string {
  return text === '' ? '' : ` ${splitWords(text).join(' ')} `;
}

function getNormalizedNames(resource: NamedResource): readonly string[] {
  const names =
    normalizedNamesByResource.get(resource) ??
    [
      ...listGameNames(resource),
      ...(SEARCH_WORDS.aliases.get(resource.id) ?? []),
      ...(SEARCH_WORDS.keywords.get(resource.id) ?? []),
    ].map(normalizeText);
  normalizedNamesByResource.set(resource, names);
  return names;
}

/** A typed word matches anywhere, so "stone" finds cobblestone; its equivalents must be whole words. */
function createWordFilter(words: readonly string[]): RowFilter {
  const substringsByWord = words.map((word) => [
    word,
    ...listEquivalentWords(word).map((equivalent) => ` ${equivalent} `),
  ]);
  return (resource, ownText = '') => {
    const normalizedOwnText = normalizeText(ownText);
    return (resource ? getNormalizedNames(resource) : ['']).some((name) =>
      substringsByWord.every((substrings) =>
        substrings.some((part) => name.includes(part) || normalizedOwnText.includes(part)),
      ),
    );
  };
}

/**
 * Filters a few hundred rows by the names that search knows, without its index and without
 * correcting typos. A blank `filterText` accepts every row.
 */
export function createRowFilter(filterText: string): RowFilter {
  const words = splitContentWords(filterText);
  if (words.length === 0) return () => true;
  const matchesAllWords = createWordFilter(words);
  const { packId, terms } = parseQuery(filterText);
  if (packId === undefined) return matchesAllWords;

  const matchesOtherWords = createWordFilter(terms);
  return (resource, ownText) =>
    resource && findPackOfItem(resource.id)?.id === packId
      ? matchesOtherWords(resource, ownText)
      : matchesAllWords(resource, ownText);
}
