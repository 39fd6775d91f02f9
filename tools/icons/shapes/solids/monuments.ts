import { createBox, createLayer } from '../../rendering/geometry.ts';
import { drawSolid } from '../../rendering/solid.ts';
import { SMOOTH, STONE } from './materials.ts';

export const MONUMENT_SHAPES = {
  throne: drawSolid(
    createBox([2, -1, 2], [14, 18, 5], STONE),
    createBox([2, -1, 5], [14, 4, 14], STONE),
    createBox([4.5, 4, 5], [11.5, 15, 5.5], 'c'),
    createBox([4, 4, 5], [12, 5, 14], 'd'),
    createBox([1.5, 4, 5], [4, 8, 14], '4'),
    createBox([12, 4, 5], [14.5, 8, 14], '4'),
  ),
  sarcophagus: drawSolid(
    createBox([3, 2, -2], [13, 8, 18], STONE),
    createBox([2, 8, -3], [14, 10, 19], '4'),
    createBox([7, 10, 0], [9, 11, 16], 'c'),
    createBox([4, 10, 3], [12, 11, 5], 'c'),
  ),
  statue: drawSolid(
    createLayer(11, [-3, 0], STONE),
    createBox([5, 0, 6], [11, 13, 10], STONE),
    createBox([3, 8, 7], [13, 11, 12], '4'),
    createLayer(5.5, [13, 19.5], '4'),
    createBox([7, 13, 10], [9, 16, 12], '2'),
  ),
  plushie: drawSolid(
    createBox([4, 0, 5], [12, 8, 11], SMOOTH),
    createBox([1, 3, 6], [15, 7, 10], '2'),
    createBox([3, 0, 10], [7, 3, 16], '2'),
    createBox([9, 0, 10], [13, 3, 16], '2'),
    createLayer(10, [8, 17], 'd'),
    createBox([5, 11, 13], [6.5, 13, 13.2], 'k'),
    createBox([9.5, 11, 13], [11, 13, 13.2], 'k'),
  ),
};
