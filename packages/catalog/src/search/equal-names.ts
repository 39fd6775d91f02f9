import type { CatalogItem } from '../items/index.ts';
import type { IndexedName, NameIndex } from './name-index.ts';
import { SYNONYMS } from './synonyms.ts';
import { listPluralForms, listSingularForms, splitContentWords } from './words.ts';

export interface EqualName {
  readonly item: CatalogItem;
  /** The item's name, an alias, or the words of its id. */
  readonly text: string;
  /** False when a word differs in grammatical number, or is a synonym. */
  readonly isExact: boolean;
  /** True when only players call the item so: by an alias, or with a synonym. */
  readonly isAlias: boolean;
}

/** Filled on demand, because most names are never compared and the index builds faster without it. */
const wordsByName = new WeakMap<IndexedName, readonly string[]>();

function getNameWords(name: IndexedName): readonly string[] {
  let words = wordsByName.get(name);
  if (!words) {
    words = splitContentWords(name.text);
    wordsByName.set(name, words);
  }
  return words;
}

/** The words that equal `word`: in either grammatical number, and then also by a synonym. */
function listWordForms(word: string) {
  const inflections = [word, ...listSingularForms(word), ...listPluralForms(word)];
  const synonyms = inflections.flatMap((inflection) => SYNONYMS.get(inflection) ?? []);
  return { inflections, allForms: [...inflections, ...synonyms] };
}

/** The names that have a form of the rarest word. Every equal name is among them. */
function listCandidates({ namesByWord }: NameIndex, formsByWord: string[][]): IndexedName[] {
  let rarestGroups: (readonly IndexedName[])[] = [];
  let lowestCount = Infinity;
  for (const forms of formsByWord) {
    const groups = forms.map((form) => namesByWord.get(form) ?? []);
    const nameCount = groups.reduce((sum, names) => sum + names.length, 0);
    if (nameCount >= lowestCount) continue;
    rarestGroups = groups;
    lowestCount = nameCount;
  }
  return rarestGroups.flatMap((names) =>
    names.filter(({ wordCount }) => wordCount === formsByWord.length),
  );
}

export function findEqualNames(index: NameIndex, text: string): EqualName[] {
  const words = splitContentWords(text);
  const wordForms = words.map(listWordForms);
  const candidates = listCandidates(
    index,
    wordForms.map(({ allForms }) => allForms),
  );
  const equalNames = candidates.filter(
    (name) =>
      name.kind !== 'keyword' &&
      getNameWords(name).every((word, position) => wordForms[position]?.allForms.includes(word)),
  );
  return [...new Set(equalNames)].map((name) => ({
    item: name.item,
    text: name.text,
    isExact: getNameWords(name).every((word, position) => word === words[position]),
    isAlias:
      name.kind === 'alias' ||
      !getNameWords(name).every((word, position) =>
        wordForms[position]?.inflections.includes(word),
      ),
  }));
}
