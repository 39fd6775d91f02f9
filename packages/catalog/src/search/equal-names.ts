import type { CatalogItem } from '../items/index.ts';
import type { IndexedName, NameIndex } from './name-index.ts';
import { listSingularForms, splitContentWords } from './words.ts';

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

/** The names that have the rarest of `words`, in the singular or the plural. */
function listCandidates({ namesByWord }: NameIndex, words: readonly string[]): IndexedName[] {
  const nameGroupsByWord = words.map((word) => {
    const forms = [word, `${word}s`, `${word}es`, ...listSingularForms(word)];
    const nameGroups = forms.map((form) => namesByWord.get(form) ?? []);
    return { nameGroups, nameCount: nameGroups.reduce((sum, names) => sum + names.length, 0) };
  });
  const [rarest] = nameGroupsByWord.sort((left, right) => left.nameCount - right.nameCount);
  return (rarest?.nameGroups ?? []).flatMap((names) =>
    names.filter((name) => name.words.length === words.length),
  );
}

export function findEqualNames(index: NameIndex, text: string): EqualName[] {
  const words = splitContentWords(text);
  return listCandidates(index, words)
    .filter((name) => name.words.every((word, position) => isSameWord(word, words[position] ?? '')))
    .map((name) => ({
      item: name.item,
      text: name.text,
      isExact: name.words.every((word, position) => word === words[position]),
    }));
}
