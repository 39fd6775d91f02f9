const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

function findLowerBound(sortedWords: readonly string[], word: string): number {
  let low = 0;
  let high = sortedWords.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedWords[middle] ?? '') < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

function hasWordWithPrefix(sortedWords: readonly string[], prefix: string): boolean {
  return sortedWords[findLowerBound(sortedWords, prefix)]?.startsWith(prefix) ?? false;
}

export function listWordsWithPrefix(sortedWords: readonly string[], prefix: string): string[] {
  const start = findLowerBound(sortedWords, prefix);
  let end = start;
  while (sortedWords[end]?.startsWith(prefix)) end++;
  return sortedWords.slice(start, end);
}

/** The prefixes of `sortedWords` at one deletion, insertion, substitution or swap from `term`. */
export function listCorrections(sortedWords: readonly string[], term: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index < term.length; index++) {
    const head = term.slice(0, index);
    if (!hasWordWithPrefix(sortedWords, head)) break;
    const character = term.charAt(index);
    const tail = term.slice(index + 1);
    edits.add(head + tail);
    edits.add(head + tail.charAt(0) + character + tail.slice(1));
    for (const letter of ALPHABET) {
      if (!hasWordWithPrefix(sortedWords, head + letter)) continue;
      edits.add(head + letter + tail);
      edits.add(head + letter + character + tail);
    }
  }
  return [...edits].filter((edit) => hasWordWithPrefix(sortedWords, edit));
}
