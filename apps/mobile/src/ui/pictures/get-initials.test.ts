import { expect, it } from 'vitest';
import { getInitials } from './get-initials.ts';

it.each([
  ['Builder', 'B'],
  ['Builder A', 'BA'],
  [' árbol de  roble ', 'ÁR'],
  ['🐝 keeper', '🐝K'],
  ['', '?'],
])('abbreviates "%s" to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
