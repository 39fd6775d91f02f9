import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { collectLicenses, LICENSES_PATH } from './collect-licenses.ts';

const licenses = collectLicenses();

test('the app shows the licences of the installed packages', () => {
  const shownLicenses = JSON.parse(readFileSync(LICENSES_PATH, 'utf8'));

  expect(shownLicenses, 'Run "npm run licenses".').toEqual(licenses);
});

test("an indirect dependency's copyright notice is included", () => {
  const { textIndex } = licenses.packages.find(({ name }) => name === 'scheduler');

  expect(licenses.texts[textIndex]).toContain('Copyright (c) Meta Platforms');
});
