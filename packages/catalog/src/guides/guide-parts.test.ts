import { describe, expect, it } from 'vitest';
import { getGuideParts } from './guide-parts.ts';
import { addBelt, addPart, addParts, clearScene, showWrench } from './scene/commands.ts';
import type { SceneCommand } from './scene/types.ts';

function getParts(...pictures: SceneCommand[][]) {
  return getGuideParts({
    itemIds: ['create:shaft'],
    steps: pictures.map((picture) => ({ en: '', es: '', picture })),
  });
}

describe('getGuideParts', () => {
  it('counts a belt of any length as one belt and two shafts', () => {
    expect(getParts([addBelt([0, 0, 0], [5, 0, 0])])).toEqual([
      { itemId: 'create:shaft', amount: 2 },
      { itemId: 'create:belt_connector', amount: 1 },
    ]);
  });

  it('takes the largest amount that any one picture needs', () => {
    const parts = getParts(
      [addParts('shaft', [0, 0, 0], [0, 0, 2])],
      [clearScene(), addPart('shaft', [0, 0, 0])],
    );
    expect(parts).toEqual([{ itemId: 'create:shaft', amount: 3 }]);
  });

  it('counts a tool once however often it is used', () => {
    expect(getParts([showWrench([0, 0, 0]), showWrench([1, 0, 0])])).toEqual([
      { itemId: 'create:wrench', amount: 1 },
    ]);
  });

  it('leaves out scenery and the placeholder generator', () => {
    expect(getParts([addPart('support', [0, 0, 0]), addPart('motor', [0, 1, 0])])).toEqual([]);
  });
});
