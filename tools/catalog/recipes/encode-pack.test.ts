import { expect, test } from 'vitest';
import { encodePack } from './encode-pack.ts';

test('a recipe without a grid, a sequence or a duration is encoded without those keys', () => {
  const recipe = {
    id: 'minecraft:stick',
    condition: [{}],
    process: { id: 'minecraft:crafting', name: { nameEn: 'Crafting', nameEs: 'Fabricación' } },
    inputs: [],
    outputs: [{ resourceId: 'minecraft:stick', amount: 4 }],
  };
  const descriptions = { describeProcess: (process) => process, describeSubstance: String };
  const file = encodePack('minecraft', { recipes: [recipe], dynamicRecipes: [] }, {}, descriptions);
  expect(JSON.parse(file.recipeRows)).toEqual([0, [], [[0, 4, 1, 1]], 0, {}]);
});
