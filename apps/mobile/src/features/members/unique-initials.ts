/** The abbreviations of `name`, best first. The sequence does not end. */
function* listAbbreviations(name: string): Generator<string, never> {
  const words = name
    .normalize()
    .split(/[\s_]+/)
    .filter(Boolean)
    .map((word) => Array.from(word));
  const [firstLetter = '?', ...otherLetters] = words.flat();
  const initial = firstLetter.toUpperCase();
  if (words.length > 1) yield initial + (words.at(-1)?.[0] ?? '').toUpperCase();
  for (const letter of otherLetters) yield initial + letter.toLowerCase();
  if (otherLetters.length === 0) yield initial;
  for (let suffix = 2; ; suffix++) yield `${initial}${suffix}`;
}

/** A different abbreviation for each of `names`. Appending a name changes no earlier result. */
export function createUniqueInitials(names: readonly string[]): string[] {
  const usedKeys = new Set<string>();
  return names.map((name) => {
    const abbreviations = listAbbreviations(name);
    let initials = abbreviations.next().value;
    while (usedKeys.has(initials.toLowerCase())) initials = abbreviations.next().value;
    usedKeys.add(initials.toLowerCase());
    return initials;
  });
}
