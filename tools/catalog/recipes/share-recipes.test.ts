import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitIntoLayers } from './share-recipes.ts';

function splitKeys(keyLists) {
  return splitIntoLayers(
    keyLists.map((keys, index) => ({
      gameVersion: `${index}`,
      recipeByKey: new Map(keys.map((key) => [key, key])),
    })),
  );
}

it('stores a recipe that every version has once', () => {
  expect(splitKeys([['stick'], ['stick', 'mace'], ['stick', 'mace']])).toEqual([
    { gameVersions: ['0', '1', '2'], recipes: ['stick'] },
    { gameVersions: ['1', '2'], recipes: ['mace'] },
  ]);
});

it('gives each version exactly its own recipes', () => {
  const keyListsArbitrary = fc.array(fc.subarray(['a', 'b', 'c', 'd']), { maxLength: 14 });
  return fc.assert(
    fc.property(keyListsArbitrary, (keyLists) => {
      const layers = splitKeys(keyLists);
      const loadedLists = keyLists.map((_, index) =>
        layers
          .filter((layer) => layer.gameVersions.includes(`${index}`))
          .flatMap((layer) => layer.recipes)
          .sort(),
      );
      expect(loadedLists).toEqual(keyLists);
    }),
    { seed: 1 },
  );
});
