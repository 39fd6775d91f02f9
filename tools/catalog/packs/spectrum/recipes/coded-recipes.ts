import { defineDynamicFormat } from '../../../recipes/draft-builders.ts';
import type { FormatReader } from '../../../recipes/draft.ts';
import { JsonNode } from '../../../recipes/parsing/json-node.ts';
import { BASIC_PEDESTAL } from './processes.ts';

/** Reads a fixed recipe that Spectrum defines in code as if `content` were its file. */
function defineCodedRecipe(content: object): FormatReader {
  return (_, context) => context.readRecipe(new JsonNode(content));
}

const readFixedStarCandy = defineCodedRecipe({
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
});

/** From 1.21.1 there are five candies, and the player's luck sets their odds. */
const describeRandomStarCandy = defineDynamicFormat(
  BASIC_PEDESTAL,
  ['sugary', 'mellow', 'gleaming', 'enchanted', 'magnificent'].map(
    (kind) => `spectrum:${kind}_star_candy`,
  ),
  'Craft sugar, stardust and amaranth grains with citrine powder. Which candy you get depends on your luck.',
  'Combina azúcar, polvo de estrellas y granos de amaranto con polvo de citrino. El caramelo que sale depende de tu suerte.',
);

const readStarCandy: FormatReader = (file, context) =>
  context.packItemIds.has('spectrum:star_candy')
    ? readFixedStarCandy(file, context)
    : describeRandomStarCandy();

export const CODED_READERS = {
  'spectrum:pedestal_star_candy': readStarCandy,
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
