import { beforeAll, describe, expect, it } from 'vitest';
import { getFormatters } from './formatters.ts';
import { initializeI18n } from './instance.ts';

const NOW = new Date(2027, 2, 10, 0, 30).getTime();
const MINUTE_MS = 60_000;

beforeAll(() => initializeI18n('en'));

describe('formatStacks', () => {
  it.each([
    [63, 64, null],
    [64, 64, '1 stack'],
    [1184, 64, '18 stacks + 32'],
    [1728, 64, '1 shulker box'],
    [3525, 64, '2 shulker boxes + 1 stack + 5'],
    [40, 16, '2 stacks + 8'],
    [26, 1, null],
    [30, 1, '1 shulker box + 3'],
  ])('formats %i with stack size %i as %s', (amount, stackSize, expected) => {
    expect(getFormatters('en').formatStacks(amount, stackSize)).toBe(expected);
  });

  it('uses the language of the formatters', () => {
    expect(getFormatters('es').formatStacks(3584, 64)).toBe('2 cajas de shulker + 2 stacks');
  });
});

describe('formatNumber', () => {
  it.each([
    ['en', '12,400'],
    ['es', '12.400'],
  ])('groups digits in %s', (language, expected) => {
    expect(getFormatters(language).formatNumber(12_400)).toBe(expected);
  });
});

describe('formatRelativeTime', () => {
  it.each([
    [-5, 'just now'],
    [0.9, 'just now'],
    [59, '59 min ago'],
    [60, '1 h ago'],
    [48 * 60, '2 days ago'],
  ])('formats %d elapsed minutes as %s', (minutes, expected) => {
    expect(getFormatters('en').formatRelativeTime(NOW - minutes * MINUTE_MS, NOW)).toBe(expected);
  });
});

describe('formatDay', () => {
  it.each([
    ['Today', new Date(2027, 2, 10, 0, 0)],
    ['Yesterday', new Date(2027, 2, 9, 23, 59)],
    ['March 8', new Date(2027, 2, 8)],
    ['December 31, 2026', new Date(2026, 11, 31)],
  ])('returns %s by calendar day', (expected, date) => {
    expect(getFormatters('en').formatDay(date.getTime(), NOW)).toBe(expected);
  });
});

it.each([
  [4921, '2 sb 22 st 57'],
  [3456, '2 sb'],
  [63, null],
])('the short form of %i items is %s', (amount, expected) => {
  expect(getFormatters('en').formatShortStacks(amount, 64)).toBe(expected);
});
