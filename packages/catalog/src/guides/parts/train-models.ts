import {
  WALLS,
  addDecals,
  createBox,
  createCylinder,
  createDisc,
  createPrism,
  createRectangle,
  createStrip,
} from '../geometry/solids.ts';
import type { Solid } from '../geometry/solids.ts';
import { getCirclePoint } from '../geometry/vector.ts';
import type { Point } from '../geometry/vector.ts';
import {
  ANDESITE,
  BLACK,
  BRASS,
  DARK_IRON,
  DARK_WOOD,
  FLAME,
  GLASS,
  IRON,
  LEAVES,
  REDSTONE_ON,
  RED_CLOTH,
  RUBBER,
  WATER,
  WHITE,
} from './colors.ts';
import { createArrowPolygon, createTrainCasing, defineModel } from './common-solids.ts';

/** Half the distance between the rails. */
const HALF_GAUGE = 7.5;
const CURVE_RADIUS = 56;
const CURVE_SEGMENT_COUNT = 10;

/** The track runs along x. */
function createTrack(): Solid[] {
  return [
    ...[2, 10].map((x) => createBox(DARK_WOOD, [x, 0, -3], [x + 4, 1.2, 19])),
    ...[8 - HALF_GAUGE, 8 + HALF_GAUGE].map((z) =>
      createBox(IRON, [0, 1.2, z - 1], [16, 3, z + 1]),
    ),
  ];
}

/** A quarter turn that enters the cell from the west and leaves southward from the cell at (3, 3). */
function createTrackCurve(): Solid[] {
  const center: Point = [0, 8 + CURVE_RADIUS];
  const step = 90 / CURVE_SEGMENT_COUNT;
  return Array.from({ length: CURVE_SEGMENT_COUNT }, (_, index) => index * step - 90).flatMap(
    (degrees) => [
      createPrism(
        DARK_WOOD,
        'y',
        [0, 1.2],
        createStrip(
          getCirclePoint(center, CURVE_RADIUS - 11, degrees + step / 2),
          getCirclePoint(center, CURVE_RADIUS + 11, degrees + step / 2),
          4,
        ),
      ),
      ...[CURVE_RADIUS - HALF_GAUGE, CURVE_RADIUS + HALF_GAUGE].map((radius) =>
        createPrism(
          IRON,
          'y',
          [1.2, 3],
          createStrip(
            getCirclePoint(center, radius, degrees),
            getCirclePoint(center, radius, degrees + step),
            2,
          ),
        ),
      ),
    ],
  );
}

function createBogey(): Solid[] {
  const wheels = [0, 16].flatMap((x) =>
    [-0.5, 14.5].map((z) =>
      addDecals(
        createCylinder(RUBBER, 'z', [z, z + 2], 5.5, [x, 8.5]),
        ['south', 'north'],
        [RED_CLOTH, createDisc(3.6, [x, 8.5])],
      ),
    ),
  );
  return [createBox(DARK_IRON, [-4, 7, 1.5], [20, 16, 14.5]), ...wheels];
}

/** A small engine heading east, for the cell above a track. */
function createTrain(color: string): Solid[] {
  const wheels = [-2, 8, 18].flatMap((x) =>
    [-0.5, 14.5].map((z) =>
      addDecals(
        createCylinder(RUBBER, 'z', [z, z + 2], 4, [x, -9]),
        ['south', 'north'],
        [BRASS, createDisc(1.6, [x, -9])],
      ),
    ),
  );
  const cab = addDecals(
    createBox(color, [-8, -5, 1.5], [4, 10, 14.5]),
    ['south', 'north'],
    [GLASS, createRectangle(-5.5, 2, 1.5, 8)],
  );
  return [
    ...wheels,
    createBox(DARK_IRON, [-8, -10, 1.5], [25, -5, 14.5]),
    cab,
    createBox(RUBBER, [-9, 10, 0.5], [5, 12, 15.5]),
    addDecals(
      createCylinder(color, 'x', [4, 23], 5.5, [8, 0.5]),
      ['east'],
      [BRASS, createDisc(3, [8, 0.5])],
    ),
    createBox(RUBBER, [16, 6, 6], [20, 12, 10]),
  ];
}

function createSignal(postColor: string, lightColor: string): Solid[] {
  return [
    createTrainCasing([1, 0, 1], [15, 7, 15]),
    addDecals(
      createBox(postColor, [3, 7, 3], [13, 17, 13]),
      WALLS,
      [BLACK, createDisc(4.2, [8, 12])],
      [lightColor, createDisc(3.2, [8, 12])],
    ),
  ];
}

const SIGNAL_ITEMS = ['create:track_signal'];

export const TRAIN_MODELS = {
  track: defineModel(['create:track'], createTrack),
  trackCurve: defineModel([], createTrackCurve),
  /** The marker points east. */
  markedTrack: defineModel(['create:track'], () => [
    ...createTrack(),
    createPrism(FLAME, 'y', [1.2, 2], createArrowPolygon([1, 8], [15, 8])),
  ]),
  bogey: defineModel(['create:track', 'create:railway_casing'], () => [
    ...createTrack(),
    ...createBogey(),
  ]),
  train: defineModel([], () => createTrain('#3f9468')),
  redTrain: defineModel([], () => createTrain(RED_CLOTH)),
  station: defineModel(['create:track_station'], () => [
    createTrainCasing([0, 0, 0], [16, 13, 16]),
    createBox(IRON, [1, 13, 1], [2.6, 28, 2.6]),
    createBox(WATER, [2.6, 21, 1.4], [12, 28, 2.2]),
  ]),
  signal: defineModel(SIGNAL_ITEMS, () => createSignal(ANDESITE, WHITE)),
  redSignal: defineModel(SIGNAL_ITEMS, () => createSignal(ANDESITE, REDSTONE_ON)),
  redBrassSignal: defineModel(SIGNAL_ITEMS, () => createSignal(BRASS, REDSTONE_ON)),
  trainObserver: defineModel(['create:track_observer'], () => [
    addDecals(
      createTrainCasing(),
      [...WALLS, 'up'],
      [IRON, createDisc(4)],
      [REDSTONE_ON, createDisc(2.2)],
    ),
  ]),
  /** The driver stands to the south. */
  trainControls: defineModel(['create:controls'], () => [
    createTrainCasing([0, 0, 0], [16, 13, 10]),
    ...[3.5, 10.5].flatMap((x) => [
      createPrism(IRON, 'x', [x, x + 2], createStrip([5, 13.4], [8, 19], 1.6)),
      createBox(RED_CLOTH, [x - 0.7, 19, 6.5], [x + 2.7, 22, 9.8]),
    ]),
  ]),
  seat: defineModel(['create:red_seat'], () => createSeat()),
  seatedMob: defineModel(['create:red_seat'], () => [...createSeat(), ...createVillager(7)]),
};

function createSeat(): Solid[] {
  return [
    createBox(DARK_WOOD, [0, 0, 0], [16, 3, 16]),
    createBox(RED_CLOTH, [0, 3, 0], [16, 7, 16]),
  ];
}

function createVillager(bottom: number): Solid[] {
  const neck = bottom + 10;
  const head = addDecals(
    createBox('#d9a47f', [4, neck, 4], [12, neck + 9, 12]),
    ['south'],
    [LEAVES, createRectangle(5, neck + 4.5, 7, neck + 6)],
    [LEAVES, createRectangle(9, neck + 4.5, 11, neck + 6)],
  );
  return [
    createBox(DARK_WOOD, [3, bottom, 5], [13, neck, 11]),
    head,
    createBox('#c48860', [7, neck, 12], [9, neck + 4.5, 14]),
  ];
}
