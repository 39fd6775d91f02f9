import { describe, expect, it } from 'vitest';
import { chooseShape } from './choose-shape.ts';

function createSource(itemId, overrides = {}) {
  return {
    itemId,
    isBlock: false,
    template: '',
    tagCategories: [],
    ...overrides,
  };
}

describe('chooseShape', () => {
  it('matches whole words only', () => {
    expect(chooseShape(createSource('example:mana_string'))).toBe('string');
  });

  it("prefers the pack's rules to the shared rules", () => {
    expect(chooseShape(createSource('example:rose', { packRules: { crystal: /rose/ } }))).toBe(
      'crystal',
    );
  });

  it('distinguishes a block from a flat item of the same name', () => {
    expect(chooseShape(createSource('example:raw_tin'))).toBe('raw_ore');
    expect(chooseShape(createSource('example:raw_tin', { isBlock: true }))).toBe('cobblestone');
  });

  it('uses a tag when no name rule matches', () => {
    expect(chooseShape(createSource('example:peridot', { tagCategories: ['gems'] }))).toBe('gem');
  });

  it("uses the model's template when no tag matches", () => {
    expect(chooseShape(createSource('example:angler', { template: 'item/handheld_rod' }))).toBe(
      'fishing_rod',
    );
  });

  it('falls back to a generic shape', () => {
    expect(chooseShape(createSource('example:widget'))).toBe('generic_item');
  });
});
