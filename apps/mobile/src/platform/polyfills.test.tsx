import { v4 as createUuid, validate as isUuid } from 'uuid';
import './polyfills';

describe('the polyfills for Hermes', () => {
  it.each([
    ['en', 1, 'one'],
    ['en', 1_000_000, 'other'],
    ['es', 2, 'other'],
    ['es', 1_000_000, 'many'],
  ])('select the %s plural form of %d', (language, count, expectedForm) => {
    expect(new Intl.PluralRules(language).select(count)).toBe(expectedForm);
  });

  it('let uuid create an id', () => {
    expect(isUuid(createUuid())).toBe(true);
  });
});
