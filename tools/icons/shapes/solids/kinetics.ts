import {
  createBox,
  createCylinder,
  createLayer,
  createRadialBoxes,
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
} from '../../rendering/material.ts';
import { drawCube, drawSolid } from '../../rendering/solid.ts';
import { EMBLEMS } from './machine-emblems.ts';
import {
  BRASS_CASING,
  DARK_WOOD,
  LIGHT_WOOD,
  POLISHED,
  STEEL,
  STEEL_CASING,
  STONE,
} from './materials.ts';

const AXLE = createBox([6, 6, -2], [10, 10, 18], STEEL);
const BEARING_FACE = addEmblem(STEEL_CASING, '.kkkk. kkkkkk kkkkkk kkkkkk kkkkkk kkkkkk .kkkk.');
const WOODEN_CASING = addBorder(DARK_WOOD, '42');
const BELT = drawStripes('lk');

export const KINETIC_SHAPES = {
  shaft: drawSolid(
    createBox(
      [5.5, 5.5, -4],
      [10.5, 10.5, 20],
      overrideFaces(addGrain('4', 0.08, [4, 1]), { front: '5', top: '5' }),
    ),
  ),
  hand_crank: drawSolid(
    createBox([6, 2, 0], [10, 6, 9], STEEL),
    createBox([5.5, 1, 8], [10.5, 17, 10], LIGHT_WOOD),
    createBox([6.5, 13, 10], [9.5, 16, 18], 'w'),
  ),
  gearbox: drawSolid(
    createLayer(16, [0, 16], overrideFaces(BEARING_FACE, { top: STEEL_CASING })),
    createBox([6, 6, 16], [10, 10, 17.5], 'p'),
    createBox([16, 6, 6], [17.5, 10, 10], 'p'),
  ),
  encased_shaft: drawSolid(createLayer(16, [0, 16], WOODEN_CASING), AXLE),
  encased_cogwheel: drawSolid(
    createLayer(15, [0, 16], WOODEN_CASING),
    createLayer(15.1, [6, 10], 'k'),
    ...createRadialBoxes('y', { count: 12, radii: [0, 11], width: 3 }, [6.5, 9.5], 'w'),
  ),
  gearshift: drawSolid(
    createLayer(
      16,
      [0, 16],
      overrideFaces(addEmblem(STEEL_CASING, 'kkkkkk kRRRRk kROORk kRRRRk kkkkkk'), {
        front: BEARING_FACE,
      }),
    ),
    AXLE,
  ),
  encased_fan: drawCube(
    overrideFaces(STEEL_CASING, { front: addEmblem(STEEL_CASING, EMBLEMS.fan) }),
  ),
  brass_crafter: drawCube(
    overrideFaces(BRASS_CASING, { front: addEmblem(BRASS_CASING, EMBLEMS.grid) }),
  ),
  motor: drawSolid(
    createBox([2, 0, 2], [14, 3, 12], 'm'),
    createCylinder('z', 6, [0, 13], addGrain('C', 0.1, [1, 8])),
    createCylinder('z', 4.5, [13, 14.5], 'l'),
    createBox([6.5, 6.5, 14], [9.5, 9.5, 20], 'o'),
  ),
  mechanical_press: drawSolid(
    createLayer(12, [-3, 0], 'o'),
    createLayer(4, [0, 21], STEEL),
    createLayer(
      13,
      [8, 16],
      overrideFaces(drawStripes('nvuuvutn'), { top: addBorder(DARK_WOOD, 'nnnm') }),
    ),
  ),
  mechanical_mixer: drawSolid(
    ...createRadialBoxes('y', { count: 4, radii: [4, 5.2], width: 1.4 }, [-3, 6], 'p'),
    ...createRadialBoxes('y', { count: 4, radii: [0, 5], width: 1.4 }, [-4, -3], 'o'),
    createLayer(2, [-3, 20], STEEL),
    createLayer(
      13,
      [9, 16],
      overrideFaces(drawStripes('nvuwwtn'), { top: addBorder(DARK_WOOD, 'nnnm') }),
    ),
  ),
  mechanical_saw: drawSolid(
    ...[
      ...createRadialBoxes('z', { count: 12, radii: [0, 8.5], width: 1.6 }, [7.6, 8.4], '*'),
      createCylinder('z', 7, [7.5, 8.5], 'p'),
    ].map((part) => translatePart(part, [0, 3, 0])),
    createLayer(16, [0, 10], STEEL_CASING),
  ),
  mechanical_drill: drawSolid(
    createBox([0, 0, 0], [16, 16, 9], STEEL_CASING),
    createCylinder('z', [6, 0.5], [9, 24], repeatDrawing('ppn pnp npp')),
  ),
  harvester: drawSolid(
    createBox([0, 2, 0], [16, 14, 3], STEEL_CASING),
    ...[
      ...createRadialBoxes('x', { count: 6, radii: [4, 6.5], width: 1 }, [0, 16], 'p'),
      ...createRadialBoxes('x', { count: 6, radii: [0, 6.5], width: 1.5 }, [15, 16], 'w'),
    ].map((part) => translatePart(part, [0, -1, 2])),
  ),
  plough: drawSolid(
    createBox([3, 9, 0], [13, 14, 9], STEEL_CASING),
    createBox([0, 5, 9], [16, 16, 11], 'm'),
    createBox([0, 2, 10], [16, 5, 13], 'n'),
    ...[0, 6.5, 13].map((x) => createBox([x, 1, 12], [x + 3, 2.5, 19], 'p')),
  ),
  roller: drawSolid(
    translatePart(createCylinder('x', 6.5, [1, 15], STEEL), [0, -2, 2]),
    createBox([0, 11, 0], [16, 16, 8], STEEL_CASING),
    createBox([15, 5, 8], [16.5, 13, 11], 'v'),
  ),
  ejector: drawSolid(
    createLayer(16, [0, 9], STEEL_CASING),
    createBox([6, 9, 8], [10, 15, 12], STEEL),
    createBox([1, 9, 1], [15, 12, 6], 'x'),
    createBox([1, 12, 5], [15, 15, 10], 'y'),
    createBox([1, 15, 9], [15, 17, 15], 'z'),
  ),
  cart_assembler: drawSolid(
    createBox([4, 0, -1], [12, 1, 17], overrideFaces('u', { top: repeatDrawing('uoRRouu') })),
    createBox([0, 0, 0], [3, 12, 16], DARK_WOOD),
    createBox([13, 0, 0], [16, 12, 16], DARK_WOOD),
    createLayer(16, [12, 16], STEEL),
  ),
  gantry_carriage: drawSolid(
    createBox([6, -2, -3], [10, 2, 20], 'R'),
    createCylinder('z', 4, [5, 17], 'w'),
    createLayer(16, [7, 16], STEEL_CASING),
  ),
  turntable: drawSolid(
    createLayer(4, [0, 8], STEEL),
    createCylinder('y', 10, [8, 10], overrideFaces('u', { top: drawRings('onwwvwwvww') })),
  ),
  deployer: drawSolid(
    createBox([0, 0, 0], [16, 16, 10], STEEL_CASING),
    AXLE,
    createBox([5, 5, 15], [11, 11, 20], 'y'),
    createBox([5, 9, 20], [7.5, 11, 24], 'z'),
  ),
  mechanical_piston: drawSolid(
    createLayer(16, [0, 9], STEEL_CASING),
    createLayer(4, [9, 14], STEEL),
    createLayer(16, [14, 16], overrideFaces('w', { top: addBorder(addGrain('C'), 'wv') })),
  ),
  bearing: drawSolid(
    createLayer(16, [0, 11], WOODEN_CASING),
    createCylinder('y', 8.5, [12, 16], overrideFaces('v', { top: drawRings('oDCCCvww') })),
  ),
  pulley: drawSolid(
    createBox([0, 0, 1], [2, 15, 15], STEEL_CASING),
    createCylinder('x', 6.5, [2, 14], repeatDrawing('DB')),
    createBox([14, 0, 3], [16, 12, 13], STEEL),
  ),
  mechanical_arm: drawSolid(
    createLayer(12, [-2, 2], overrideFaces('x', { top: drawRings('uuuuuy') })),
    createBox([6, 2, 3], [10, 17, 7], 'y'),
    createBox([5.5, 14, 2], [10.5, 19, 7.5], 'm'),
    createBox([6.5, 15, 7], [9.5, 18, 19], 'y'),
    createBox([6, 11, 17], [10, 15, 20], 'o'),
  ),
  millstone: drawSolid(
    createLayer(16, [0, 5], STEEL_CASING),
    ...createRadialBoxes('y', { count: 8, radii: [0, 10], width: 3.2 }, [6, 9], 'w'),
    createCylinder('y', 6.5, [9, 16], overrideFaces(STEEL, { top: drawRings('kkkmoon') })),
  ),
  depot: drawSolid(
    createLayer(16, [0, 10], STEEL_CASING),
    createLayer(15, [10, 13], overrideFaces('n', { top: addBorder('m', 'oon') })),
  ),
  basin: drawSolid(
    createLayer(13, [0, 5], '2'),
    ...createWalls(16, [3, 14], overrideFaces(STONE, { top: '5' })),
  ),
  funnel: drawSolid(
    createBox([1, 0, 3], [15, 16, 7], '2'),
    createBox(
      [0, 0, 7],
      [16, 16, 13],
      overrideFaces(POLISHED, { front: addBorder(repeatDrawing('llk'), '432') }),
    ),
  ),
  belt_tunnel: drawSolid(
    createLayer(15, [0, 9], addBorder(repeatDrawing('llk'), '33')),
    createLayer(16, [9, 16], POLISHED),
  ),
  chute: drawSolid(
    createLayer(9, [-1, 6], STONE),
    createLayer(12, [6, 11], overrideFaces(STONE, { top: 'k' })),
    ...createWalls(15, [11, 16], '4'),
  ),
  conveyor: drawSolid(
    createLayer(5, [0, 16], STEEL),
    createCylinder('y', 11, [6, 11], overrideFaces(BELT, { top: drawRings('uuuuvwvvwvn') })),
  ),
  spout: drawSolid(
    createCylinder('y', [1, 4], [-6, 4], 'm'),
    createLayer(
      13,
      [4, 17],
      overrideFaces(
        addEmblem(
          addGrain('C'),
          `
    AAAAAA
    AjiiiA
    AijiiA
    AiiiiA
    AAAAAA
    ......
    ......
    ......
    ......
  `,
        ),
        { top: drawRings('kkBDC') },
      ),
    ),
  ),
  engine: drawSolid(
    createLayer(14, [-1, 2], 'B'),
    createCylinder('y', 5.5, [2, 12], addGrain('C')),
    createCylinder('y', 6.2, [11, 13], 'y'),
    createLayer(3, [13, 21], 'o'),
  ),
  blaze_burner: drawSolid(
    createLayer(15, [0, 4], 'm'),
    createLayer(
      10,
      [5, 16],
      overrideFaces(drawStripes('zzyyyyOOOOR'), {
        top: 'z',
        front: addEmblem(drawStripes('zzzyyyyOOOR'), '*k..k* *k..k* ...... ...... ...... ......'),
      }),
    ),
    ...createWalls(
      15,
      [4, 8],
      overrideFaces(repeatDrawing('m..'), { top: repeatDrawing('n.. ... ...') }),
    ),
  ),
  vault: drawCube(
    overrideFaces(addBorder(repeatDrawing('432'), '2'), {
      front: addBorder(drawRings('oo1433'), '241'),
    }),
  ),
  cannon: drawSolid(
    createLayer(13, [-1, 2], 'm'),
    createLayer(7, [2, 8], LIGHT_WOOD),
    ...[
      createCylinder('z', [5, 3.5], [0, 19], STEEL),
      createCylinder('z', 2.2, [19, 19.1], 'k'),
    ].map((part) => translatePart(part, [0, 4, 0])),
  ),
  sail: drawSolid(
    createBox(
      [-1, -1, 7],
      [17, 17, 9],
      overrideFaces('v', { front: addBorder(addGrain('3', 0.04), 'v') }),
    ),
  ),
  redstone_diode: drawSolid(
    createLayer(16, [2, 4], overrideFaces('n', { top: addBorder('3', 'o') })),
    createBox([7, 4, 2], [9, 4.5, 14], 'R'),
    createBox([7, 4, 3], [9, 9, 5], 'v'),
    createBox([6.5, 9, 2.5], [9.5, 12, 5.5], 'R'),
    createBox([5, 4, 9], [11, 7, 13], 'C'),
  ),
  nixie_tube: drawSolid(
    createBox([0, 0, 4], [16, 4, 12], 'm'),
    createBox([1, 4, 5], [7, 15, 11], overrideFaces(drawStripes('iiijOzzOOzOi'), { top: 'j' })),
    createBox([9, 4, 5], [15, 15, 11], overrideFaces(drawStripes('iiijOzzOOzOi'), { top: 'j' })),
  ),
  speed_controller: drawSolid(
    createBox([0, 0, 0], [16, 14, 5], BRASS_CASING),
    createLayer(16, [0, 7], BRASS_CASING),
    createBox([0, 0, 11], [16, 14, 16], overrideFaces(BRASS_CASING, { top: 'y' })),
    AXLE,
  ),
  vertical_gearbox: drawSolid(
    createLayer(16, [0, 16], overrideFaces(BEARING_FACE, { side: STEEL_CASING })),
    createBox([6, 6, 16], [10, 10, 17.5], 'p'),
    createLayer(4, [16, 18], 'p'),
  ),
  clutch: drawSolid(
    createBox([0, 0, 0], [16, 16, 5], STEEL_CASING),
    createBox([1, 1, 5], [15, 15, 11], 'R'),
    createBox([0, 0, 11], [16, 16, 16], overrideFaces(STEEL_CASING, { front: BEARING_FACE })),
    AXLE,
  ),
  chain_drive: drawSolid(
    createLayer(
      16,
      [0, 16],
      overrideFaces(
        addEmblem(
          STEEL_CASING,
          `
    kook
    oklo
    oklo
    kook
    kook
    oklo
    oklo
    kook
    kook
    oklo
    oklo
    kook
  `,
        ),
        { front: BEARING_FACE, top: STEEL_CASING },
      ),
    ),
    AXLE,
  ),
  whistle: drawSolid(
    createCylinder('y', 4, [-3, 1], 'B'),
    createCylinder('y', 2, [1, 4], 'x'),
    createCylinder('y', 4.5, [4, 18], overrideFaces(drawStripes('yyyyyyyykkyyyyyy'), { top: 'z' })),
  ),
  wooden_casing: drawCube(WOODEN_CASING),
};
