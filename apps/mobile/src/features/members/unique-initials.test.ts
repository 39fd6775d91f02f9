import { expect, it } from 'vitest';
import { createUniqueInitials } from './unique-initials.ts';

it.each([
  [
    ['Sam', 'Steph'],
    ['Sa', 'St'],
  ],
  [
    ['Sam', 'Sara', 'sam'],
    ['Sa', 'Sr', 'Sm'],
  ],
  [
    ['Builder A', 'Builder B', 'Bart'],
    ['BA', 'BB', 'Br'],
  ],
  [
    ['🐝 keeper', '', ''],
    ['🐝K', '?', '?2'],
  ],
])('abbreviates %j to %j', (names, expected) => {
  expect(createUniqueInitials(names)).toEqual(expected);
});

it('gives twenty members of one name different initials', () => {
  expect(new Set(createUniqueInitials(Array(20).fill('Al'))).size).toBe(20);
});
