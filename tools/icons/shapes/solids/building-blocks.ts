import { createBox, createLayer } from '../../rendering/geometry.ts';
import {
  addBorder,
  addEmblem,
  addGrain,
  drawRings,
  drawStripes,
  overrideFaces,
  repeatDrawing,
  type Material,
} from '../../rendering/material.ts';
import { drawCube, drawSolid } from '../../rendering/solid.ts';
import {
  BARK,
  BRICKS,
  COBBLESTONE,
  CRYSTAL,
  GLASS_GLINT,
  PLANKS,
  POLISHED,
  SHINGLES,
  SMOOTH,
  STONE,
  STRIPPED_WOOD,
  TILES,
} from './materials.ts';

function drawStairs(material: Material) {
  return drawSolid(createLayer(16, [0, 8], material), createBox([0, 8, 0], [8, 16, 16], material));
}

function drawSlab(material: Material) {
  return drawSolid(createLayer(16, [0, 8], material));
}

function drawWall(material: Material) {
  return drawSolid(createLayer(8, [0, 16], material), createBox([5, 0, 0], [11, 13, 16], material));
}

const ORE = addEmblem(
  STONE,
  `
  ......dc....
  .dc...cb....
  dccb......d.
  .bb......dcb
  .....ed...b.
  ....dccb....
  .d...bb.....
  dcb......ec.
  .b..dc..dccb
  ....cb...bb.
  `,
);

const CARVING = `
  11111111
  14444443
  14aaaa13
  14adec13
  14acdc13
  14accc13
  14111113
  13333333
`;

const RUNE = `
  ..CD..
  .C..C.
  C.DC.C
  ..CC..
  ..CC..
  .C..C.
  CB..BC
`;

const BOOKS = repeatDrawing(`
  33333333333333
  33333333333333
  3kRkkgkkkUkkk3
  3URkygRkrUgkR3
  3URrygRkrUgyR3
  3URrygRUrUgyR3
  3URrygRUrUgyR3
  22222222222222
`);

const GRASS_SIDE = repeatDrawing(`
  3333333
  3333333
  3233323
  2u232u2
  uvu2uvu
  vvvuvvv
  vuvvvwv
  vvvwvvv
  wvuvvvu
  vvvvuvv
  vuvvvvv
  vvvwvuv
  uvvvvvv
  vvuvvwv
  vwvvuvv
  vvvvvvu
`);

const LEAVES = repeatDrawing(`
  3412341
  4321132
  2.14321
  1243124
  1432143
  3211432
  2134321
  11432.2
`);

const MOSAIC = repeatDrawing(`
  c33c33c
  33cdc33
  3c343c3
  cd4C4dc
  cd4C4dc
  3c343c3
  33cdc33
  c33c33c
`);

const FLUTING = addGrain(repeatDrawing('4332'), 0.03, [1, 3]);

export const BUILDING_BLOCK_SHAPES = {
  smooth_block: drawCube(SMOOTH),
  stone_block: drawCube(STONE),
  polished_block: drawCube(POLISHED),
  cobblestone: drawCube(COBBLESTONE),
  bricks: drawCube(BRICKS),
  tiles: drawCube(TILES),
  shingles: drawCube(SHINGLES),
  planks: drawCube(PLANKS),
  mosaic: drawCube(MOSAIC),
  layered_block: drawCube(overrideFaces(addGrain(drawStripes('43321'), 0.04), { top: POLISHED })),
  chiseled_block: drawCube(addEmblem(POLISHED, CARVING)),
  runed_block: drawCube(overrideFaces(addEmblem(POLISHED, RUNE), { top: POLISHED })),
  pillar: drawCube(overrideFaces(FLUTING, { top: addBorder('3', '24323') })),
  log: drawCube(overrideFaces(BARK, { top: addBorder('b', '3dcbdc') })),
  wood: drawCube(BARK),
  stripped_log: drawCube(overrideFaces(STRIPPED_WOOD, { top: addBorder('2', '343243') })),
  stripped_wood: drawCube(STRIPPED_WOOD),
  leaves: drawCube(LEAVES),
  turf: drawCube(overrideFaces(GRASS_SIDE, { top: addGrain('3', 0.1, [1, 1]) })),
  granular_block: drawCube(addGrain('3', 0.09, [1, 1])),
  ore: drawCube(ORE),
  metal_block: drawCube(addBorder(drawStripes('3334'), '25')),
  crystal_block: drawCube(CRYSTAL),
  budding_block: drawCube(addEmblem(CRYSTAL, '1....1 .1..1. ..11.. ..15.. .1..1. 1....1')),
  glass: drawCube(addEmblem(addBorder('~', '3'), GLASS_GLINT)),
  window: drawCube(addBorder(repeatDrawing('jiii2 iiij2 iiji2 ijii2 22222'), '32')),
  lamp: drawCube(addBorder(drawRings('5554443'), 'bc')),
  casing: drawCube(addBorder(addGrain(drawStripes('dccb'), 0.05), '42')),
  cage: drawCube(addBorder(repeatDrawing('3kk 3kk 3kk 433'), '3')),
  bookshelf: drawCube(overrideFaces(BOOKS, { top: PLANKS })),
  crate: drawCube(addBorder(repeatDrawing('3342 3423 4233 2334'), '431')),
  smooth_stairs: drawStairs(SMOOTH),
  stone_stairs: drawStairs(STONE),
  brick_stairs: drawStairs(BRICKS),
  tile_stairs: drawStairs(TILES),
  plank_stairs: drawStairs(PLANKS),
  smooth_slab: drawSlab(SMOOTH),
  stone_slab: drawSlab(STONE),
  brick_slab: drawSlab(BRICKS),
  tile_slab: drawSlab(TILES),
  plank_slab: drawSlab(PLANKS),
  stone_wall: drawWall(STONE),
  brick_wall: drawWall(BRICKS),
  tile_wall: drawWall(TILES),
  fence: drawSolid(
    createBox([6, 0, 0], [10, 16, 4], STRIPPED_WOOD),
    createBox([6, 0, 12], [10, 16, 16], STRIPPED_WOOD),
    createBox([7, 12, -2], [9, 15, 18], STRIPPED_WOOD),
    createBox([7, 5, -2], [9, 8, 18], STRIPPED_WOOD),
  ),
  fence_gate: drawSolid(
    createBox([7, 2, -2], [9, 16, 1], STRIPPED_WOOD),
    createBox([7, 2, 15], [9, 16, 18], STRIPPED_WOOD),
    createBox([7, 11, 1], [9, 14, 15], STRIPPED_WOOD),
    createBox([7, 4, 1], [9, 7, 15], STRIPPED_WOOD),
    createBox([7, 7, 6], [9, 11, 10], STRIPPED_WOOD),
  ),
  button: drawSolid(createBox([6, 5, 4], [11, 11, 12], STONE)),
  pressure_plate: drawSolid(createLayer(14, [2, 4], STONE)),
  carpet: drawSolid(createLayer(16, [3, 4], addBorder(STONE, '34'))),
  trapdoor: drawSolid(
    createLayer(
      16,
      [1, 4],
      overrideFaces('3', { top: addBorder(repeatDrawing('33k 33k 333'), '342') }),
    ),
  ),
  column: drawSolid(
    createLayer(12, [-1, 2], SMOOTH),
    createLayer(8, [2, 14], FLUTING),
    createLayer(12, [14, 17], SMOOTH),
  ),
  scaffolding: drawSolid(
    createBox([0, 0, 0], [2, 16, 2], '2'),
    createLayer(
      16,
      [0, 16],
      overrideFaces(addBorder(undefined, '32'), { top: addBorder(repeatDrawing('31 12'), '43') }),
    ),
  ),
  girder: drawSolid(
    createBox([4, 2, 0], [12, 4, 16], STONE),
    createBox([7, 4, 0], [9, 12, 16], STONE),
    createBox([4, 12, 0], [12, 14, 16], STONE),
  ),
};
