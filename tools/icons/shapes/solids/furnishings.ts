import {
  createBox,
  createCylinder,
  createLayer,
  createWalls,
  translatePart,
} from '../../rendering/geometry.ts';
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
import { BARK, LIGHT_WOOD, SMOOTH, STONE } from './materials.ts';

function createCrystal(radius: number, bottom: number, top: number, material: Material) {
  const middle = (bottom + top) / 2;
  return [
    createCylinder('y', [0, radius], [bottom, middle], material),
    createCylinder('y', [radius, 0], [middle, top], material),
  ];
}

function createTableLegs(material: Material) {
  return [
    createBox([1, 0, 12], [4, 12, 15], material),
    createBox([12, 0, 12], [15, 12, 15], material),
    createBox([12, 0, 1], [15, 12, 4], material),
  ];
}

const FUR = addGrain('3', 0.08, [2, 2]);

const CREATURE_FACE = `
  *k....k*
  *k....k*
  ........
  ..dccd..
  ..cbbc..
`;

const SKULL_FACE = `
  kkk..kkk
  kkk..kkk
  ...11...
  ........
  .k1k1k1.
`;

const PARCEL = addEmblem(SMOOTH, 'cc cc cc cc cc cc cc cc cc cc cc cc cc cc');

export const FURNISHING_SHAPES = {
  chest: drawSolid(
    createLayer(
      14,
      [0, 14],
      overrideFaces(addGrain(drawStripes('1123331233333321'), 0.05), {
        top: addBorder(STONE, '11'),
      }),
    ),
    createBox([6.5, 7, 15], [9.5, 12, 16], 'p'),
  ),
  barrel: drawSolid(
    createCylinder(
      'y',
      8,
      [0, 16],
      overrideFaces(addGrain(drawStripes('333ml333333ml333'), 0.1, [1, 16]), {
        top: drawRings('kk2333314'),
      }),
    ),
  ),
  cardboard_box: drawSolid(createLayer(14, [1, 14], PARCEL)),
  toolbox: drawSolid(
    createBox(
      [0, 1, 3],
      [16, 11, 13],
      overrideFaces(drawStripes('33333443y3323332'), { top: SMOOTH }),
    ),
    createBox([6.5, 5, 13], [9.5, 9, 14], 'z'),
    createBox(
      [4, 11, 7],
      [12, 14, 9],
      overrideFaces('o', {
        front: repeatDrawing(
          `
    oooooooooooooo
    oooooooooooooo
    oooooooooooooo
    ooooo....ooooo
    ooooo....ooooo
  `,
        ),
      }),
    ),
  ),
  postbox: drawSolid(
    createLayer(4, [-4, 4], LIGHT_WOOD),
    createBox([3, 4, 1], [13, 11, 15], SMOOTH),
    translatePart(createCylinder('z', 5, [1, 15], SMOOTH), [0, 3, 0]),
    createBox([5, 10, 15], [11, 12, 15.2], 'k'),
    createBox([13, 9, 3], [14, 18, 5], 'y'),
  ),
  seat: drawSolid(
    createLayer(16, [1, 4], LIGHT_WOOD),
    createLayer(15.5, [4, 9], addGrain('3', 0.04)),
  ),
  table_cloth: drawSolid(
    createLayer(
      16,
      [5, 10],
      overrideFaces(repeatDrawing('3333 3333 .22. 3333 3333 3333 3333 5555'), {
        top: addBorder(SMOOTH, '335'),
      }),
    ),
  ),
  table: drawSolid(...createTableLegs('2'), createLayer(16, [11, 14], STONE)),
  workbench: drawSolid(
    ...createTableLegs('2'),
    createLayer(16, [10, 14], overrideFaces(STONE, { top: addBorder(addGrain('c'), '33y') })),
    createBox([4, 14, 7], [10, 15, 13], 's'),
    createBox([10, 14, 3], [13, 18, 6], 'D'),
  ),
  altar: drawSolid(
    createLayer(15, [0, 3], STONE),
    createLayer(9, [3, 9], STONE),
    createLayer(
      16,
      [9, 14],
      overrideFaces(addGrain(drawStripes('334C332')), { top: drawRings('EC333DC3') }),
    ),
  ),
  pedestal: drawSolid(
    createLayer(12, [-1, 2], STONE),
    createLayer(6, [2, 13], STONE),
    createLayer(11, [13, 16], overrideFaces(STONE, { top: drawRings('DCC24') })),
  ),
  bowl_stand: drawSolid(
    createLayer(11, [-2, 1], STONE),
    createLayer(5, [1, 10], STONE),
    createLayer(11, [9, 14], overrideFaces(STONE, { top: addGrain('U', 0.1) })),
    ...createWalls(14, [11, 16], STONE),
  ),
  mana_pool: drawSolid(
    createLayer(15, [2, 8.5], addGrain('V', 0.08)),
    ...createWalls(17, [2, 10], STONE),
  ),
  mana_spreader: drawSolid(
    createBox(
      [2, 2, 0],
      [14, 14, 16],
      overrideFaces(addGrain('3', 0.14, [4, 1]), {
        front: addEmblem(
          '4',
          `
    .yyyyyy.
    ykkkkkkx
    ykkkkkkx
    ykkhhkkx
    ykkhgkkx
    ykkkkkkx
    ykkkkkkx
    .xxxxxx.
  `,
        ),
      }),
    ),
  ),
  ritual_plate: drawSolid(
    createLayer(16, [3, 6], overrideFaces('c', { top: addBorder(drawRings('5C33E333'), 'd') })),
  ),
  pylon: drawSolid(
    ...createCrystal(6, -7, 23, addGrain('4', 0.1, [1, 3])),
    createCylinder('y', 7, [6, 8], 'y'),
  ),
  mana_font: drawSolid(
    createLayer(12, [-2, 1], 'p'),
    createLayer(7, [1, 5], 'p'),
    ...createCrystal(5, 7, 23, addGrain('4', 0.1, [1, 3])),
  ),
  crystal_node: drawSolid(
    createLayer(10, [0, 2], '3'),
    createLayer(6, [2, 5], '2'),
    ...createCrystal(4, 4, 20, 'D'),
  ),
  obelisk: drawSolid(
    createLayer(12, [-2, 1], STONE),
    createLayer(
      7,
      [1, 17],
      overrideFaces(STONE, { front: addEmblem(STONE, 'DC .C D. CD .. DC C.') }),
    ),
    createCylinder('y', [4, 0], [17, 23], '4'),
  ),
  brazier: drawSolid(
    createLayer(11, [-2, 1], STONE),
    createLayer(6, [1, 5], STONE),
    createLayer(13, [5, 9], overrideFaces(STONE, { top: addBorder('k', '444') })),
    createCylinder('y', [4.5, 0], [9, 22], addGrain(drawStripes('CDDEEEEEECCCCCCC'), 0.1, [1, 3])),
  ),
  cauldron: drawSolid(
    createCylinder('y', [5, 9], [0, 4], STONE),
    createCylinder('y', 9, [4, 11], STONE),
    createCylinder('y', 8, [11, 14], overrideFaces('2', { top: drawRings('DCDCCB155') })),
  ),
  anvil: drawSolid(
    createLayer(12, [0, 4], STONE),
    createBox([6, 4, 4], [10, 10, 12], STONE),
    createBox([3, 10, -1], [13, 16, 17], overrideFaces(STONE, { top: '4' })),
  ),
  urn: drawSolid(
    createCylinder('y', [4, 8], [-2, 6], STONE),
    createCylinder('y', 8, [6, 9], 'c'),
    createCylinder('y', [8, 3], [9, 15], STONE),
    createCylinder('y', 4.5, [15, 18], overrideFaces('3', { top: drawRings('kkk4') })),
  ),
  drum: drawSolid(
    createCylinder('y', 7.5, [1, 14], overrideFaces(BARK, { top: drawRings('ssssssrC') })),
  ),
  bell: drawSolid(
    createCylinder('y', [8.5, 6], [0, 4], 'C'),
    createCylinder('y', [6, 4.5], [4, 14], 'D'),
    createLayer(3, [14, 18], 'm'),
  ),
  candle: drawSolid(
    createCylinder('y', 5, [-3, -1], '2'),
    createCylinder('y', 3.5, [-1, 12], '3'),
    createLayer(1, [12, 15], 'k'),
    ...createCrystal(2, 14, 22, 'z'),
  ),
  gravestone: drawSolid(
    createBox([0, 0, 3], [16, 2, 13], STONE),
    createBox([2, 2, 6], [14, 15, 10], addEmblem(STONE, '..11.. 111111 ..11.. ..11.. ..11..')),
    createBox([4, 15, 6], [12, 18, 10], STONE),
  ),
  mob_head: drawSolid(
    createLayer(13.5, [1, 14], overrideFaces(FUR, { front: addEmblem(FUR, CREATURE_FACE) })),
  ),
  skull: drawSolid(
    createLayer(13.5, [1, 14], overrideFaces(FUR, { front: addEmblem(FUR, SKULL_FACE) })),
  ),
  idol: drawCube(addBorder(overrideFaces(FUR, { front: addEmblem(FUR, CREATURE_FACE) }), 'om')),
  light_fixture: drawSolid(
    createLayer(11, [1, 4], STONE),
    createLayer(7, [4, 12], drawRings('*EEED')),
    createLayer(8, [12, 13], STONE),
  ),
};
