import { ICON_SIZE } from '@village-planner/catalog/icons';
import { describe, expect, it } from 'vitest';
import { overrideFaces } from './material.ts';
import { renderShape } from './shape.ts';
import { drawCube } from './solid.ts';
import { drawSprite } from './sprite.ts';

const COLORS = ['#fa0000', '#00fa00', '#0000fa'];

function getPixel(shape, x, y) {
  const offset = (y * ICON_SIZE + x) * 4;
  return [...renderShape(shape, COLORS).subarray(offset, offset + 4)];
}

describe('sprites', () => {
  it.each([
    ['3', [250, 0, 0, 255]],
    ['c', [0, 250, 0, 255]],
    ['C', [0, 0, 250, 255]],
  ])("render the symbol %s in the item's own colour", (symbol, expectedPixel) => {
    expect(getPixel(drawSprite(symbol), 14, 16)).toEqual(expectedPixel);
  });

  it('have an outline in a darker shade', () => {
    expect(getPixel(drawSprite('3'), 16, 16)).toEqual([90, 0, 0, 255]);
  });

  it('have no outline around a thread', () => {
    expect(getPixel(drawSprite('-'), 16, 16)).toEqual([0, 0, 0, 0]);
  });

  it('reject rows of different lengths', () => {
    expect(() => drawSprite('333 33')).toThrow('must have 3 symbols');
  });

  it('reject a drawing that leaves no room for the outline', () => {
    expect(() => drawSprite('3'.repeat(15))).toThrow('exceeds 14 x 14');
  });

  it('reject an unknown symbol', () => {
    expect(() => renderShape(drawSprite('?'), COLORS)).toThrow('Unknown palette symbol "?"');
  });
});

describe('solids', () => {
  const cube = drawCube(overrideFaces('3', { front: 'c', side: 'C' }));

  it.each([
    ['top', 16, 8, [250, 0, 0, 255]],
    ['front', 8, 20, [0, 200, 0, 255]],
    ['side', 24, 20, [0, 0, 140, 255]],
  ])('shade the %s face', (_face, x, y, expectedPixel) => {
    expect(getPixel(cube, x, y)).toEqual(expectedPixel);
  });
});
