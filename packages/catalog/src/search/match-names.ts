import { COSTS } from './costs.ts';
import type { IndexedName, NameIndex } from './name-index.ts';
import { listCorrections, listWordsWithPrefix } from './vocabulary.ts';
import { listEquivalentWords } from './words.ts';

const MIN_CORRECTED_WORD_LENGTH = 3;
// A shorter term is one typo away from the start of too many words.
const MIN_CORRECTED_PREFIX_LENGTH = 5;

export interface NameMatches {
  readonly names: readonly IndexedName[];
  /** The summed cost of the query's terms, by `nameIndex`. */
  readonly termCosts: Uint32Array;
}

/** The words that `term` matches, in groups of ascending cost. */
function expandTerm({ sortedWords }: NameIndex, term: string, allowsTypo: boolean) {
  const isCorrectable = allowsTypo && term.length >= MIN_CORRECTED_WORD_LENGTH;
  const corrections = isCorrectable ? listCorrections(sortedWords, term) : [];
  const correctedPrefixes = term.length >= MIN_CORRECTED_PREFIX_LENGTH ? corrections : [];
  return [
    { cost: 0, words: [term] },
    { cost: COSTS.equivalentWord, words: listEquivalentWords(term) },
    { cost: COSTS.prefix, words: listWordsWithPrefix(sortedWords, term) },
    { cost: COSTS.typo, words: corrections },
    {
      cost: COSTS.typo + COSTS.prefix,
      words: correctedPrefixes.flatMap((prefix) => listWordsWithPrefix(sortedWords, prefix)),
    },
  ];
}

/** The names in which every one of `terms` matches a word. */
export function matchNames(
  index: NameIndex,
  terms: readonly string[],
  allowsTypo: boolean,
): NameMatches {
  const matchedTermCounts = new Uint8Array(index.nameCount);
  const termCosts = new Uint32Array(index.nameCount);
  let names: IndexedName[] = [];
  for (const [termIndex, term] of terms.entries()) {
    names = [];
    for (const { cost, words } of expandTerm(index, term, allowsTypo)) {
      for (const word of words) {
        index.namesByWord.get(word)?.forEach((name) => {
          // Either an earlier term missed this name, or a cheaper word has matched this term.
          if (matchedTermCounts[name.nameIndex] !== termIndex) return;
          matchedTermCounts[name.nameIndex] = termIndex + 1;
          termCosts[name.nameIndex] = (termCosts[name.nameIndex] ?? 0) + cost;
          names.push(name);
        });
      }
    }
    if (names.length === 0) break;
  }
  return { names, termCosts };
}
