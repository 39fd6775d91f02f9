import { expect, test } from 'vitest';
import { createCopyName } from './copy-name.ts';

test.each([
  ['Survival', 'Survival (restored)'],
  ['x'.repeat(40), `${'x'.repeat(28)}… (restored)`],
])('the copy of "%s" is "%s"', (name, expectedName) => {
  expect(createCopyName(name, (text) => `${text} (restored)`)).toBe(expectedName);
});
