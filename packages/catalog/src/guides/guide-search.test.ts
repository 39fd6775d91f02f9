import { describe, expect, it } from 'vitest';
import { loadItemCatalog } from '../items-node/index.ts';
import type { Language } from '../items/index.ts';
import { createGuideSearch } from './guide-search.ts';

function searchGuideIds(query: string, language: Language = 'en') {
  return createGuideSearch(loadItemCatalog(), language)(query).map((guide) => guide.id);
}

describe('createGuideSearch', () => {
  it('ranks the guide about an item above those that mention it', () => {
    expect(searchGuideIds('blaze burner')[0]).toBe('blaze-burner');
  });

  it('matches the start of a word', () => {
    expect(searchGuideIds('windm')).toEqual(['windmills']);
  });

  it('matches a plural', () => {
    expect(searchGuideIds('gearboxes')[0]).toBe('gearbox');
  });

  it('matches the text of a step', () => {
    expect(searchGuideIds('ferris')).toEqual(['bearing']);
  });

  it('ignores case and accents', () => {
    expect(searchGuideIds('HIDRAULICA', 'es')).toEqual(['water-wheels']);
  });

  it('matches English item names while the app is in Spanish', () => {
    expect(searchGuideIds('millstone', 'es')).toEqual(['millstone']);
  });

  it('requires every word to match', () => {
    expect(searchGuideIds('windmill submarine')).toEqual([]);
  });
});
