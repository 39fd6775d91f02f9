import type { Guide } from '@village-planner/catalog/guides';
import { describe, expect, it } from 'vitest';
import { findClosePhrases, findSceneProblems, findUnsourcedNumbers } from './source-problems.ts';

const LANGUAGE_FILE = {
  'create.ponder.kettle.header': 'Boiling water with Kettles',
  'create.ponder.kettle.text_1': 'Copper kettles whistle loudly after 8 seconds on the stove',
};

function createGuides(text: string, scenes = ['kettle']): Guide[] {
  return [
    {
      id: 'tea',
      title: { en: 'Make tea', es: 'Prepara té' },
      thumbnail: 'basin',
      itemIds: ['create:basin'],
      scenes,
      steps: [{ en: text, es: '', picture: [] }],
    },
  ];
}

describe('findSceneProblems', () => {
  it('reports a scene that no guide covers', () => {
    expect(findSceneProblems(createGuides('', []), LANGUAGE_FILE)).toEqual([
      'No guide covers scene kettle.',
    ]);
  });

  it('reports a scene id that upstream lacks', () => {
    expect(findSceneProblems(createGuides('', ['kettle', 'mug']), LANGUAGE_FILE)).toEqual([
      'Scene mug does not exist upstream.',
    ]);
  });
});

describe('findUnsourcedNumbers', () => {
  it('reports only the numbers that the scenes do not state', () => {
    expect(findUnsourcedNumbers(createGuides('Wait 8 or 9 seconds.'), LANGUAGE_FILE)).toEqual([
      'tea: its scenes do not state the number 9.',
    ]);
  });
});

describe('findClosePhrases', () => {
  it('reports a light rewording', () => {
    const guides = createGuides('On a stove, a copper kettle whistles within seconds.');
    expect(findClosePhrases(guides, 'en', LANGUAGE_FILE)).toHaveLength(1);
  });

  it('reports a copied run of words in a longer sentence', () => {
    const guides = createGuides(
      'Bring cups, saucers, spoons, milk, sugar, biscuits and napkins, and call loudly after 8 seconds on the stove.',
    );
    expect(findClosePhrases(guides, 'en', LANGUAGE_FILE)).toHaveLength(1);
  });

  it('accepts the same fact in other words', () => {
    const guides = createGuides('Light the burner and listen for the kettle.');
    expect(findClosePhrases(guides, 'en', LANGUAGE_FILE)).toEqual([]);
  });
});
