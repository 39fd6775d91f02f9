import { findPackMention } from './pack-names.ts';
import { isStopWord, splitWords } from './words.ts';

// Well above the longest name; bounds the work that pasted text can cause.
const MAX_QUERY_LENGTH = 120;

interface ParsedQuery {
  readonly terms: readonly string[];
  /** Set when some words name a pack, as in "primal magick wand" or "create:fluid_pipe". */
  readonly packId: string | undefined;
}

export function parseQuery(query: string): ParsedQuery {
  const words = splitWords(query.trim().slice(0, MAX_QUERY_LENGTH));
  const mention = findPackMention(words);
  const terms = (mention?.otherWords ?? words)
    // The last word may be unfinished: "de" also starts "deepslate".
    .filter((word, index, { length }) => index === length - 1 || !isStopWord(word));
  return { terms, packId: mention?.packId };
}

/** Each way to remove one space from `terms` ("cobble stone") that forms an accepted word. */
export function listJoinedTerms(
  terms: readonly string[],
  isAcceptedWord: (word: string) => boolean,
): string[][] {
  return terms.slice(1).flatMap((nextTerm, index) => {
    const word = (terms[index] ?? '') + nextTerm;
    return isAcceptedWord(word)
      ? [[...terms.slice(0, index), word, ...terms.slice(index + 2)]]
      : [];
  });
}

/** Each way to insert one space into `terms` after a known word ("ironingot"). */
export function listSplitTerms(
  terms: readonly string[],
  isKnownWord: (word: string) => boolean,
): string[][] {
  return terms.flatMap((term, index) => {
    const before = terms.slice(0, index);
    const after = terms.slice(index + 1);
    const splitTerms: string[][] = [];
    for (let length = 2; length < term.length - 1; length++) {
      const head = term.slice(0, length);
      if (isKnownWord(head)) splitTerms.push([...before, head, term.slice(length), ...after]);
    }
    return splitTerms;
  });
}
