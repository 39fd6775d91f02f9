import { getTokenText, type Token } from './tokenize.ts';

/** What a grammar rule read, and the index of the token after it. */
export interface Match<Value> {
  readonly value: Value;
  readonly end: number;
}

/**
 * Returns a rule that reads the longest phrase at a token index. Each entry holds comma-separated
 * phrases, whose tokens are separated by spaces, and their value.
 */
export function createPhraseReader<Value>(entries: readonly (readonly [string, Value])[]) {
  const phrasesByFirstWord = new Map<string, { words: string[]; value: Value }[]>();
  for (const [phrases, value] of entries) {
    for (const phrase of phrases.split(/,\s+/)) {
      const words = phrase.split(' ');
      const [firstWord = ''] = words;
      const siblings = [...(phrasesByFirstWord.get(firstWord) ?? []), { words, value }];
      siblings.sort((left, right) => right.words.length - left.words.length);
      phrasesByFirstWord.set(firstWord, siblings);
    }
  }
  return (tokens: readonly Token[], start: number): Match<Value> | undefined => {
    const phrase = phrasesByFirstWord
      .get(getTokenText(tokens, start))
      ?.find(({ words }) =>
        words.every((word, offset) => word === getTokenText(tokens, start + offset)),
      );
    return phrase && { value: phrase.value, end: start + phrase.words.length };
  };
}
