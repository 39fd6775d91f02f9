import type { CatalogItem } from '../items/index.ts';
import type { NameIndex } from './name-index.ts';
import { createStemKey, listSingularForms, splitContentWords } from './words.ts';

export interface EqualName {
  readonly item: CatalogItem;
  /** The item's name, or the path of its id. */
  readonly text: string;
  /** False when a word differs in grammatical number. */
  readonly isExact: boolean;
}

function isSameWord(left: string, right: string): boolean {
  return (
    left === right ||
    listSingularForms(left).includes(right) ||
    listSingularForms(right).includes(left)
  );
}

export function findEqualNames(index: NameIndex, text: string): EqualName[] {
  const words = splitContentWords(text);
  return (index.namesByStemKey.get(createStemKey(words)) ?? [])
    .filter((name) => name.words.every((word, position) => isSameWord(word, words[position] ?? '')))
    .map((name) => ({
      item: name.item,
      text: name.text,
      isExact: name.words.every((word, position) => word === words[position]),
    }));
}
