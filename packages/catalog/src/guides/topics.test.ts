import { describe, expect, it } from 'vitest';
import { BEGINNER_GUIDES, findNextGuide, GUIDES } from './topics.ts';

function listIdsInReadingOrder() {
  const guideIds: string[] = [];
  for (let guide = BEGINNER_GUIDES[0]; guide; guide = findNextGuide(guide)) guideIds.push(guide.id);
  return guideIds;
}

describe('findNextGuide', () => {
  it('follows the beginner path first', () => {
    expect(listIdsInReadingOrder().slice(0, 5)).toEqual([
      'water-wheels',
      'shafts',
      'cogwheels',
      'millstone',
      'press',
    ]);
  });

  it('visits every guide once', () => {
    expect(listIdsInReadingOrder().sort()).toEqual(GUIDES.map((guide) => guide.id).sort());
  });
});
