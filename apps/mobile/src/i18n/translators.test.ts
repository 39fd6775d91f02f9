import { beforeAll, expect, test, vi } from 'vitest';
import { i18n, initializeI18n } from './instance.ts';
import { getTranslator } from './translators.ts';

beforeAll(() => initializeI18n('en'));

test('a repeated call does not reach i18next', () => {
  const t = getTranslator('en', 'logging');
  t('left', { count: 7 });
  const translate = vi.spyOn(i18n, 't');
  expect(t('left', { count: 7 })).toBe('7 left');
  expect(translate).not.toHaveBeenCalled();
});

test('other options give another text', () => {
  const t = getTranslator('en', 'common');
  expect([1, 2].map((count) => t('amounts.stacks', { count }))).toEqual(['1 stack', '2 stacks']);
});

test.each([
  ['en', '12,345'],
  ['es', '12.345'],
])('a number in a text is formatted for %s', (language, expectedNumber) => {
  expect(getTranslator(language, 'logging')('left', { count: 12345 })).toContain(expectedNumber);
});
