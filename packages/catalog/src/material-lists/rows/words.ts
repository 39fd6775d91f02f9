import { splitContentWords, type ItemSearch } from '../../search/index.ts';

/** `words` is separated by whitespace, and written as the tokenizer gives them. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Equal for names that differ only in case, accents, punctuation and articles. */
export function normalizeName(name: string): string {
  return splitContentWords(name).join(' ');
}

/** Whether any item's name has `word` or its singular. */
export function isCatalogWord(word: string, { isKnownWord }: ItemSearch): boolean {
  return [word, word.replace(/s$/, ''), word.replace(/es$/, '')].some(isKnownWord);
}
