import {
  BLOCK_CENTER,
  WALLS,
  addDecals,
  createBox,
  createCylinder,
  createDisc,
  createFramedBox,
  createGear,
  createPrism,
  createRectangle,
  createStrip,
  createTriangle,
} from '../geometry/solids.ts';
import type { Decal, Solid, Span } from '../geometry/solids.ts';
import { getCirclePoint } from '../geometry/vector.ts';
import type { Point } from '../geometry/vector.ts';
import {
  ANDESITE,
  BLACK,
  BRASS,
  DARK_WOOD,
  IRON,
  LIGHT_WOOD,
  REDSTONE_OFF,
  REDSTONE_ON,
  RED_CLOTH,
  RUBBER,
  STONE,
  WHITE,
  WOOD,
} from './colors.ts';
import {
  addShaftSockets,
  createAndesiteCasing,
  createBrassCasing,
  createCog,
  createShaft,
  createShaftEnds,
  defineModel,
} from './common-solids.ts';

function createCogwheel(radius: number, toothCount: number): Solid[] {
  const gear = createGear(LIGHT_WOOD, 'z', [6.5, 9.5], radius, toothCount);
  return [
    addDecals(gear, ['south', 'north'], [WOOD, createDisc(radius - 5.2)]),
    ...createShaftEnds('z', [6.5, 9.5]),
  ];
}

function createControlBlock(frameColor: string, ...decals: Decal[]): Solid[] {
  const casing = addShaftSockets(createFramedBox(frameColor, DARK_WOOD), ['south', 'north']);
  return [addDecals(casing, ['east', 'west', 'up'], ...decals)];
}

function createClutch(color: string): Solid[] {
  return createControlBlock(ANDESITE, [BLACK, createDisc(4.6)], [color, createDisc(3.2)]);
}

function createGearshift(): Solid[] {
  return createControlBlock(
    ANDESITE,
    [BLACK, createRectangle(2.5, 4, 13.5, 12)],
    [REDSTONE_ON, createTriangle([7.3, 5], [7.3, 11], [3.3, 8])],
    [REDSTONE_ON, createTriangle([8.7, 5], [8.7, 11], [12.7, 8])],
  );
}

/** The chain runs along x. */
function createChainDrive(bandColor: string): Solid[] {
  const links = [1, 6.3, 11.6].map((x): Decal => [IRON, createRectangle(x, 7, x + 3.4, 9)]);
  const casing = addShaftSockets(createAndesiteCasing(), ['south', 'north']);
  return [
    addDecals(casing, ['up', 'down'], [bandColor, createRectangle(0, 4.5, 16, 11.5)], ...links),
  ];
}

function createBeltRun([start, end]: Span): Solid {
  const ribs = [2, 6, 10, 14]
    .filter((x) => x > start && x < end)
    .map((x): Decal => [STONE, createRectangle(x - 0.5, 4, x + 0.5, 12)]);
  const band = addDecals(createBox(RUBBER, [start, 3, 1], [end, 13, 15]), ['up', 'down'], ...ribs);
  return addDecals(band, ['south', 'north'], [BLACK, createRectangle(start, 5, end, 11)]);
}

function createBeltPulley(center: Point = BLOCK_CENTER): Solid[] {
  const pulley = createCylinder(RUBBER, 'z', [1, 15], 5, center);
  return [
    addDecals(pulley, ['south', 'north'], [WOOD, createDisc(3.4, center)]),
    ...createShaftEnds('z', [1, 15], center),
  ];
}

/** A whole belt from the cell's center to `end`. */
function createBeltSpan(end: Point): Solid[] {
  const degrees = (Math.atan2(end[1] - 8, end[0] - 8) * 180) / Math.PI;
  const offsets = [-90, -45, 0, 45, 90];
  const profile = [
    ...offsets.map((offset) => getCirclePoint(end, 5, degrees + offset)),
    ...offsets.map((offset) => getCirclePoint(BLOCK_CENTER, 5, degrees + 180 + offset)),
  ];
  return [
    addDecals(
      createPrism(RUBBER, 'z', [1, 15], profile),
      ['south', 'north'],
      [BLACK, createStrip(BLOCK_CENTER, end, 6)],
      [WOOD, createDisc(3.2)],
      [WOOD, createDisc(3.2, end)],
    ),
    ...createShaftEnds('z', [1, 15]),
    ...createShaftEnds('z', [1, 15], end),
  ];
}

/** The shaft runs along x. */
function createGauge(rimColor: string, needleDegrees: number): Solid[] {
  const casing = addShaftSockets(createAndesiteCasing([0, 0, 1], [16, 15, 15]), ['east', 'west']);
  return [
    addDecals(
      casing,
      ['south'],
      [rimColor, createDisc(6.4)],
      [WHITE, createDisc(5)],
      [REDSTONE_ON, createTriangle([10.5, 7], [13, 6.5], [12.6, 10])],
      [BLACK, createStrip([8, 6], getCirclePoint([8, 6], 5.5, needleDegrees), 1.2)],
    ),
  ];
}

const BELT_SPAN_ITEMS = ['create:belt_connector', 'create:shaft', 'create:shaft'];

export const ROTATION_MODELS = {
  shaft: defineModel(['create:shaft'], () => [createShaft('z')]),
  encasedShaft: defineModel(['create:shaft', 'create:andesite_casing'], () => [
    addShaftSockets(createAndesiteCasing(), ['south', 'north']),
  ]),
  brassEncasedShaft: defineModel(['create:shaft', 'create:brass_casing'], () => [
    addShaftSockets(createBrassCasing(), ['south', 'north']),
  ]),
  cog: defineModel(['create:cogwheel'], () => createCogwheel(9.4, 8)),
  largeCog: defineModel(['create:large_cogwheel'], () => createCogwheel(15.6, 16)),
  encasedCog: defineModel(['create:cogwheel', 'create:andesite_casing'], () => [
    createAndesiteCasing([0, 0, 0], [16, 16, 6]),
    createCog('z'),
    createAndesiteCasing([0, 0, 10], [16, 16, 16]),
  ]),
  gearbox: defineModel(['create:gearbox'], () => [addShaftSockets(createAndesiteCasing(), WALLS)]),
  verticalGearbox: defineModel(['create:vertical_gearbox'], () => [
    addShaftSockets(createAndesiteCasing(), ['up', 'east', 'west']),
  ]),
  clutch: defineModel(['create:clutch'], () => createClutch(REDSTONE_OFF)),
  clutchOn: defineModel(['create:clutch'], () => createClutch(REDSTONE_ON)),
  gearshiftOn: defineModel(['create:gearshift'], createGearshift),
  sequencedGearshift: defineModel(['create:sequenced_gearshift'], () =>
    createControlBlock(
      BRASS,
      [BLACK, createRectangle(3, 3, 13, 13)],
      [REDSTONE_ON, createRectangle(4, 10, 12, 12)],
      [REDSTONE_OFF, createRectangle(4, 7, 12, 9)],
      [REDSTONE_OFF, createRectangle(4, 4, 12, 6)],
    ),
  ),
  chainDrive: defineModel(['create:encased_chain_drive'], () => createChainDrive(BLACK)),
  chainGearshift: defineModel(['create:adjustable_chain_gearshift'], () =>
    createChainDrive(REDSTONE_ON),
  ),
  speedController: defineModel(['create:rotation_speed_controller'], () => [
    addDecals(
      addShaftSockets(createBrassCasing([0, 0, 0], [16, 12, 16]), ['east', 'west']),
      ['south'],
      [WHITE, createRectangle(5, 4, 11, 8)],
    ),
    createBox(BRASS, [0, 12, 2], [16, 15, 5]),
    createBox(BRASS, [0, 12, 11], [16, 15, 14]),
  ]),
  speedometer: defineModel(['create:speedometer'], () => createGauge(RED_CLOTH, 115)),
  stressometer: defineModel(['create:stressometer'], () => createGauge(BRASS, 140)),
  overloadedStressometer: defineModel(['create:stressometer'], () => createGauge(BRASS, 15)),
  beltStart: defineModel(['create:belt_connector', 'create:shaft'], () => [
    ...createBeltPulley(),
    createBeltRun([10, 16]),
  ]),
  beltMiddle: defineModel([], () => [createBeltRun([0, 16])]),
  beltEnd: defineModel(['create:shaft'], () => [createBeltRun([0, 6]), ...createBeltPulley()]),
  beltWithShaft: defineModel(['create:shaft'], () => [
    addDecals(createBeltRun([0, 16]), ['south', 'north'], [WOOD, createDisc(3.4)]),
    ...createShaftEnds('z', [1, 15]),
  ]),
  encasedBelt: defineModel(['create:andesite_casing'], () => [
    createBeltRun([0, 16]),
    addDecals(
      createBox(ANDESITE, [0, 0, 15], [16, 11.5, 16]),
      ['south'],
      [DARK_WOOD, createRectangle(1.8, 1.8, 14.2, 9.7)],
    ),
  ]),
  shortBelt: defineModel(BELT_SPAN_ITEMS, () => createBeltSpan([24, 8])),
  diagonalBelt: defineModel(BELT_SPAN_ITEMS, () => createBeltSpan([40, 40])),
  verticalBelt: defineModel(BELT_SPAN_ITEMS, () => createBeltSpan([8, 40])),
};
