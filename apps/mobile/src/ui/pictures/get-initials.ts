/** The first code point of the first and last words of `name`, or "?" for a blank name. */
export function getInitials(name: string): string {
  const [firstInitial = '?', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}
