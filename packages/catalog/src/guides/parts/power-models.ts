import {
  BLOCK_CENTER,
  addDecals,
  createBox,
  createCylinder,
  createDisc,
  createPrism,
  createRectangle,
  createStrip,
  darkenSides,
} from '../geometry/solids.ts';
import type { Decal, Solid } from '../geometry/solids.ts';
import { getCirclePoint } from '../geometry/vector.ts';
import {
  ANDESITE,
  BLACK,
  BRASS,
  COPPER,
  CREATIVE,
  DARK_ANDESITE,
  DARK_COPPER,
  DARK_IRON,
  IRON,
  LIGHT_WOOD,
  RED_CLOTH,
  WHITE,
  WOOD,
} from './colors.ts';
import { createCopperCasing, createShaft, createShaftEnds, defineModel } from './common-solids.ts';

function createMotor(): Solid[] {
  return [
    createBox(DARK_IRON, [4, 0, 0], [12, 2, 3]),
    createBox(DARK_IRON, [4, 0, 10], [12, 2, 13]),
    createCylinder(DARK_IRON, 'z', [0, 2], 6),
    addDecals(
      createCylinder(CREATIVE, 'z', [2, 11], 6),
      ['east', 'west'],
      [WHITE, createRectangle(4, 6.3, 9, 9.7)],
    ),
    createCylinder(DARK_IRON, 'z', [11, 13], 6),
    createShaft('z', [13, 16]),
  ];
}

function createWaterWheel(radius: number, paddleCount: number): Solid[] {
  const angles = Array.from({ length: paddleCount }, (_, index) => (index * 360) / paddleCount);
  const rimRadius = radius - 4.5;
  const paddleDegrees = 75 / radius;
  const profile = angles.flatMap((degrees) => [
    getCirclePoint(BLOCK_CENTER, rimRadius, degrees),
    getCirclePoint(BLOCK_CENTER, radius, degrees + paddleDegrees),
    getCirclePoint(BLOCK_CENTER, radius, degrees + 2 * paddleDegrees),
    getCirclePoint(BLOCK_CENTER, rimRadius, degrees + 1.6 * paddleDegrees),
  ]);
  const spokes = [0, 45, 90, 135].map((degrees): Decal => [
    LIGHT_WOOD,
    createStrip(
      getCirclePoint(BLOCK_CENTER, rimRadius - 2, degrees),
      getCirclePoint(BLOCK_CENTER, rimRadius - 2, degrees + 180),
      1.8,
    ),
  ]);
  return [
    addDecals(
      darkenSides(createPrism(LIGHT_WOOD, 'z', [2.5, 13.5], profile)),
      ['south', 'north'],
      ['#4d3520', createDisc(rimRadius - 2.5, BLOCK_CENTER, 16)],
      ...spokes,
      [DARK_ANDESITE, createDisc(3.6)],
    ),
    ...createShaftEnds('z', [2.5, 13.5]),
  ];
}

function createSail(clothColor: string): Solid[] {
  return [
    addDecals(
      createBox(WOOD, [0, 0, 6], [16, 16, 9]),
      ['south', 'north'],
      [clothColor, createRectangle(1, 1, 15, 15)],
    ),
  ];
}

export const POWER_MODELS = {
  creativeMotor: defineModel(['create:creative_motor'], createMotor),
  /** Represents any generator, so it adds nothing to a guide's parts. */
  motor: defineModel([], createMotor),
  waterWheel: defineModel(['create:water_wheel'], () => createWaterWheel(14, 10)),
  largeWaterWheel: defineModel(['create:large_water_wheel'], () => createWaterWheel(25, 16)),
  handCrank: defineModel(['create:hand_crank'], () => [
    createShaft('z', [0, 5]),
    createPrism(LIGHT_WOOD, 'z', [5, 8], createStrip([10.5, 6.5], [0, 12.5], 4)),
    createCylinder(ANDESITE, 'z', [8, 15], 1.5, [2, 11.4]),
  ]),
  valveHandle: defineModel(['create:copper_valve_handle'], () => [
    createShaft('z', [0, 4]),
    addDecals(
      createCylinder(COPPER, 'z', [4, 6.5], 7),
      ['south', 'north'],
      [BLACK, createDisc(5)],
      [COPPER, createRectangle(3, 7, 13, 9)],
      [COPPER, createRectangle(7, 3, 9, 13)],
    ),
  ]),
  sail: defineModel(['create:white_sail'], () => createSail(WHITE)),
  redSail: defineModel(['create:white_sail'], () => createSail(RED_CLOTH)),
  sailFrame: defineModel(['create:sail_frame'], () => [
    ...[0, 14].map((y) => createBox(WOOD, [0, y, 6], [16, y + 2, 9])),
    ...[0, 7, 14].map((x) => createBox(WOOD, [x, 2, 6], [x + 2, 14, 9])),
  ]),
  steamEngine: defineModel(['create:steam_engine'], () => [
    createBox(DARK_COPPER, [1, 1, 0], [15, 15, 3]),
    createCopperCasing([3, 3, 3], [13, 13, 13]),
    createBox(BRASS, [4.5, 4.5, 13], [11.5, 11.5, 18]),
  ]),
  /** Goes two cells in front of a steam engine. The shaft runs along x. */
  crankshaft: defineModel(['create:shaft'], () => [
    createBox(IRON, [6.5, 6.5, -14], [9.5, 9.5, -6]),
    createPrism(BRASS, 'x', [6.5, 9.5], createStrip([-7, 8], [8, 13], 3)),
    ...[4.5, 9.5].map((x) => createBox(DARK_IRON, [x, 4.5, 5], [x + 2, 15.5, 11])),
    ...createShaftEnds('x', [4.5, 11.5]),
  ]),
};
