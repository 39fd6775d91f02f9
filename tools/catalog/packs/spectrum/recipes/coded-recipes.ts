import type { FormatReader } from '../../../recipes/draft.ts';
import { JsonNode } from '../../../recipes/parsing/json-node.ts';

/** Reads a fixed recipe that Spectrum defines in code as if `content` were its file. */
function defineCodedRecipe(content: object): FormatReader {
  return (_, context) => context.readRecipe(new JsonNode(content));
}

export const CODED_READERS = {
  'spectrum:pedestal_star_candy': defineCodedRecipe({
    type: 'spectrum:pedestal',
    tier: 'basic',
    yellow: 1,
    pattern: ['SSS', 'DDD', 'AAA'],
    key: { S: 'minecraft:sugar', D: 'spectrum:stardust', A: 'spectrum:amaranth_grains' },
    results: [
      { item: 'spectrum:star_candy', chance: 0.99 },
      { item: 'spectrum:purple_star_candy', chance: 0.01 },
    ],
    required_advancement: 'spectrum:unlocks/food/star_candy',
  }),
  'spectrum:titration_barrel_cheong': defineCodedRecipe({
    type: 'spectrum:titration_barrel',
    ingredients: [
      { tag: 'c:fruits', count: 8 },
      { item: 'minecraft:sugar', count: 16 },
    ],
    fluid: 'minecraft:water',
    tapping_item: 'minecraft:glass_bottle',
    min_fermentation_time_hours: 4,
    result: { item: 'spectrum:cheong', count: 4 },
  }),
};
