import { parseText } from '@village-planner/domain/validation';

/** Returns `formatName(name)`, with `name` shortened as far as the limit on names requires. */
export function createCopyName(name: string, formatName: (name: string) => string): string {
  const characters = [...name];
  for (let length = characters.length; length > 0; length--) {
    const ellipsis = length < characters.length ? '…' : '';
    const result = parseText(
      'name',
      formatName(characters.slice(0, length).join('').trim() + ellipsis),
    );
    if (result.ok) return result.value;
  }
  return name;
}
