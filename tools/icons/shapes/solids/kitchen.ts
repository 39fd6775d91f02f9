import { createBox, createCylinder, createLayer, createWalls } from '../../rendering/geometry.ts';
import {
  addBorder,
  addEmblem,
  addGrain,
  drawRings,
  drawStripes,
  overrideFaces,
  repeatDrawing,
} from '../../rendering/material.ts';
import { drawCube, drawSolid } from '../../rendering/solid.ts';
import { LIGHT_WOOD, PLANKS, STONE, STRIPPED_WOOD } from './materials.ts';

const CABINET_DOORS = addEmblem(repeatDrawing('1433321'), 'p..p o..o n..n');
const WICKER = repeatDrawing('4432 3321 3244 2133');
const PRODUCE = repeatDrawing('EDAED DCADC AAEDA EDDCA DCAAB');

export const KITCHEN_SHAPES = {
  cabinet: drawCube(addBorder(overrideFaces(PLANKS, { front: CABINET_DOORS }), '2')),
  basket: drawSolid(createLayer(13, [0, 8], '1'), ...createWalls(15, [0, 14], WICKER)),
  produce_crate: drawCube(
    addBorder(overrideFaces(addGrain(drawStripes('wvvt')), { top: PRODUCE }), 'w'),
  ),
  bale: drawCube(
    overrideFaces(addGrain(drawStripes('333bb333333bb333'), 0.12, [1, 3]), { top: STONE }),
  ),
  skillet: drawSolid(
    createCylinder('y', 8, [6, 9], overrideFaces('m', { top: drawRings('llllllln') })),
    createBox([6.5, 7, 16], [9.5, 9, 24], LIGHT_WOOD),
  ),
  cutting_board: drawSolid(
    createBox([1, 5, 0], [15, 7, 17], STRIPPED_WOOD),
    createBox([6, 7, 2], [9, 7.5, 10], 'p'),
    createBox([7, 7, 10], [9, 8, 15], 't'),
  ),
  platter: drawSolid(
    createLayer(17, [2, 4], overrideFaces(LIGHT_WOOD, { top: addBorder(addGrain('g'), 'wv') })),
    createCylinder('y', 6, [4, 9], STONE),
    createCylinder('y', [6, 3], [9, 12], addGrain('4')),
  ),
};
