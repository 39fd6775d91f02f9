import { expect, it } from 'vitest';
import { BIOME_IDS } from '../../../ui/theme/palettes.ts';
import { createSkyline, getSky } from './create-skyline.ts';

it('draws the same skyline for the same world', () => {
  expect(createSkyline('a', 'plains', 'light')).toEqual(createSkyline('a', 'plains', 'light'));
});

it('draws another skyline for another world', () => {
  expect(createSkyline('a', 'plains', 'light')).not.toEqual(createSkyline('b', 'plains', 'light'));
});

it.each(BIOME_IDS)('draws %s with well-formed paths', (biomeId) => {
  for (const { path } of createSkyline('a', biomeId, 'dark'))
    expect(path).toMatch(/^M[-\d. MVhvz]+z$/);
});

it('requires light text on the Nether sky in the light appearance', () => {
  expect(getSky('nether', 'light').appearance).toBe('dark');
});
