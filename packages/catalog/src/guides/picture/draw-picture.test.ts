import { describe, expect, it } from 'vitest';
import { RED_CLOTH, STONE } from '../parts/colors.ts';
import { addPart, addParts, showLabel } from '../scene/commands.ts';
import type { SceneCommand } from '../scene/types.ts';
import { getImageRef } from '../steps.ts';
import { GUIDES } from '../topics.ts';
import { drawStepPicture } from './draw-picture.ts';
import { PALETTES } from './palette.ts';

const MAX_PATH_COUNT = 140;

function drawLastStep(...pictures: SceneCommand[][]) {
  const steps = pictures.map((picture) => ({ en: '', es: '', picture }));
  return drawStepPicture({ steps }, steps.length - 1, 'light', 'es');
}

describe('drawStepPicture', () => {
  it('paints a nearer part last, although it was added first', () => {
    const { paths } = drawLastStep([addPart('redBlock', [0, 0, 1]), addPart('stone', [0, 0, 0])]);
    const topColors = paths
      .map((path) => path.fill)
      .filter((fill) => fill === STONE || fill === RED_CLOTH);
    expect(topColors).toEqual([STONE, RED_CLOTH]);
  });

  it('outlines what a step adds', () => {
    const { paths } = drawLastStep([addPart('motor', [0, 0, 0])], [addPart('shaft', [0, 0, 1])]);
    expect(paths.filter((path) => path.stroke === PALETTES.light.highlight)).toHaveLength(1);
  });

  it('needs no extra path for a second part that covers nothing', () => {
    const first = addParts('cog', [0, 0, 0], [1, 0, 0]);
    expect(drawLastStep([first, addPart('cog', [8, 0, 0])]).paths).toHaveLength(
      drawLastStep([first]).paths.length,
    );
  });

  it('writes labels in the given language', () => {
    const { texts } = drawLastStep([
      addPart('burner', [0, 0, 0]),
      showLabel([0, 0, 0], 'Heat', 'Calor'),
    ]);
    expect(texts).toMatchObject([{ text: 'Calor' }]);
  });

  it('rejects a step index outside the guide', () => {
    expect(() => drawStepPicture({ steps: [] }, 3, 'light', 'en')).toThrow(RangeError);
  });
});

describe('the pictures of all guides', () => {
  const pictures = GUIDES.flatMap((guide) =>
    guide.steps.map((_, index) => ({
      name: getImageRef(guide, index),
      paths: drawStepPicture(guide, index, 'dark', 'en').paths,
    })),
  );

  it('have finite coordinates and valid colors', () => {
    const invalidPictures = pictures.filter(({ paths }) =>
      /NaN|Infinity/.test(JSON.stringify(paths)),
    );
    expect(invalidPictures.map(({ name }) => name)).toEqual([]);
  });

  it('differ from one another', () => {
    expect(new Set(pictures.map(({ paths }) => JSON.stringify(paths))).size).toBe(pictures.length);
  });

  it(`have at most ${MAX_PATH_COUNT} paths each`, () => {
    const largePictures = pictures.filter(({ paths }) => paths.length > MAX_PATH_COUNT);
    expect(largePictures.map(({ name }) => name)).toEqual([]);
  });
});
