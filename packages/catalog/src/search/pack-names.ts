import { PACKS } from '../items/index.ts';
import { SEARCH_WORDS } from './search-words.ts';
import { splitWords } from './words.ts';

interface PackMention {
  readonly packId: string;
  readonly otherWords: readonly string[];
}

const MIN_UNFINISHED_WORD_LENGTH = 3;

/** Longest first, so that "applied energistics 2" leaves no "2" behind. */
const PACK_NAMES = PACKS.flatMap(({ id, nameEn, nameEs, namespaces }) =>
  [nameEn, nameEs, ...namespaces, ...(SEARCH_WORDS.packNames.get(id) ?? [])].map((name) => ({
    packId: id,
    nameWords: splitWords(name),
  })),
).sort((left, right) => right.nameWords.length - left.nameWords.length);

/** The last of `words` may be an unfinished later word of the name: "primal mag". */
function hasNameAt(words: readonly string[], startIndex: number, nameWords: readonly string[]) {
  return nameWords.every((nameWord, offset) => {
    const word = words[startIndex + offset] ?? '';
    const mayBeUnfinished =
      offset > 0 &&
      startIndex + offset === words.length - 1 &&
      word.length >= MIN_UNFINISHED_WORD_LENGTH;
    return mayBeUnfinished ? nameWord.startsWith(word) : word === nameWord;
  });
}

/** The pack that consecutive `words` name, if any. */
export function findPackMention(words: readonly string[]): PackMention | undefined {
  for (const { packId, nameWords } of PACK_NAMES) {
    const startIndex = words.indexOf(nameWords[0] ?? '');
    if (startIndex === -1 || !hasNameAt(words, startIndex, nameWords)) continue;
    const endIndex = startIndex + nameWords.length;
    return { packId, otherWords: [...words.slice(0, startIndex), ...words.slice(endIndex)] };
  }
  return undefined;
}
