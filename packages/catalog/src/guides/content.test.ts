import { describe, expect, it } from 'vitest';
import guideLinks from '../../data/guides/links.json' with { type: 'json' };
import { loadItemCatalog } from '../items-node/index.ts';
import { getGuideParts } from './guide-parts.ts';
import { isMistakeStep } from './steps.ts';
import { PONDER_SCENE_IDS } from './test-support/ponder-scene-ids.ts';
import { GUIDES } from './topics.ts';

describe('guide content', () => {
  it('covers each of the 167 Ponder scenes once', () => {
    const coveredIds = GUIDES.flatMap((guide) => guide.scenes);
    expect(coveredIds).toHaveLength(167);
    expect(new Set(coveredIds)).toEqual(new Set(PONDER_SCENE_IDS));
  });

  it('has unique guide ids', () => {
    expect(new Set(GUIDES.map((guide) => guide.id)).size).toBe(GUIDES.length);
  });

  it('has at least three steps in every guide', () => {
    expect(GUIDES.filter((guide) => guide.steps.length < 3)).toEqual([]);
  });

  it('shows a common mistake in every guide', () => {
    expect(GUIDES.filter((guide) => !guide.steps.some(isMistakeStep))).toEqual([]);
  });

  it('has English and Spanish text for every title and step', () => {
    const texts = GUIDES.flatMap((guide) => [guide.title, ...guide.steps]);
    expect(texts.filter(({ en, es }) => en === '' || es === '' || en === es)).toEqual([]);
  });

  it.each(['1.20.1', '1.21.1'])(
    'uses only items that a %s world with Create has',
    (gameVersion) => {
      const items = loadItemCatalog().listItems({
        gameVersion,
        enabledPacks: ['minecraft', 'create'],
      });
      const availableIds = new Set(items.map((item) => item.id));
      const usedIds = GUIDES.flatMap((guide) => [
        ...guide.itemIds,
        ...getGuideParts(guide).map((part) => part.itemId),
      ]);
      expect(usedIds.filter((itemId) => !availableIds.has(itemId))).toEqual([]);
    },
  );

  it('matches the index written by tools/guides/write-links.ts', () => {
    expect(guideLinks).toEqual(GUIDES.map(({ id, title, itemIds }) => ({ id, title, itemIds })));
  });
});
