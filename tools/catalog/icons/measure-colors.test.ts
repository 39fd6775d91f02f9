import { describe, expect, it } from 'vitest';
import { measureColors } from './measure-colors.ts';

const GRAY_BODY = { color: [128, 128, 128], weight: 70, x: 0.5, y: 0.5 };
const WHITE_TOP = { color: [240, 240, 240], weight: 28, x: 0.5, y: 0.1 };
const RED_DETAIL = { color: [200, 0, 0], weight: 2, x: 0.5, y: 0.9 };

describe('measureColors', () => {
  it('returns the main colour, the main colour unlike it and the most vivid colour', () => {
    expect(measureColors([RED_DETAIL, WHITE_TOP, GRAY_BODY])).toEqual([
      '#808080',
      '#f0f0f0',
      '#c80000',
    ]);
  });

  it('averages shades of one material', () => {
    const [primary] = measureColors([GRAY_BODY, { ...GRAY_BODY, color: [96, 96, 96] }]);
    expect(primary).toBe('#707070');
  });

  it('measures the primary colour where its relevance is high', () => {
    const [primary] = measureColors([GRAY_BODY, WHITE_TOP], ({ y }) => (y < 0.2 ? 1 : 0.1));
    expect(primary).toBe('#f0f0f0');
  });

  it('derives the other colours of a single-colour texture', () => {
    expect(measureColors([GRAY_BODY])).toEqual(['#808080', '#606060', '#606060']);
  });

  it('returns undefined without samples', () => {
    expect(measureColors([])).toBeUndefined();
  });
});
