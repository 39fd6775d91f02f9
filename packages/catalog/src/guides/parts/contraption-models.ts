import {
  WALLS,
  addDecals,
  createBox,
  createCone,
  createCylinder,
  createDisc,
  createFramedBox,
  createPrism,
  createRectangle,
} from '../geometry/solids.ts';
import type { Solid } from '../geometry/solids.ts';
import {
  ANDESITE,
  BLACK,
  BRASS,
  DARK_ANDESITE,
  DARK_BRASS,
  DARK_IRON,
  DARK_WOOD,
  FLAME,
  IRON,
  LAVA,
  PLANKS,
  REDSTONE_OFF,
  REDSTONE_ON,
  RUBBER,
  SLIME,
  STONE,
  WHITE,
  WOOD,
} from './colors.ts';
import {
  addShaftSockets,
  createAndesiteCasing,
  createArrowPolygon,
  defineModel,
} from './common-solids.ts';

function createBearing(frameColor: string, plateColor: string): Solid[] {
  return [
    addShaftSockets(createFramedBox(frameColor, DARK_WOOD, [0, 0, 0], [16, 16, 10]), ['north']),
    createBox(BLACK, [1, 1, 10], [15, 15, 12]),
    createBox(plateColor, [0, 0, 12], [16, 16, 14.6]),
    createBox(SLIME, [0.5, 0.5, 14.6], [15.5, 15.5, 16]),
  ];
}

/** The shaft runs along x. */
function createPulley(frameColor: string, coilColor: string): Solid[] {
  return [
    addShaftSockets(createBox(frameColor, [0, 0, 0], [3, 16, 16]), ['west']),
    ...[3, 5.5, 8, 10.5].map((x) => createCylinder(coilColor, 'x', [x, x + 2.5], 6.5)),
    addShaftSockets(createBox(frameColor, [13, 0, 0], [16, 16, 16]), ['east']),
  ];
}

function createGantryShaft(threadColor: string): Solid[] {
  return [0, 4, 8, 12].map((z) => createCone(threadColor, 'z', [z, z + 4], [3.4, 2]));
}

function createChassis(sideColor: string, endColor: string): Solid[] {
  const body = addDecals(
    createBox(sideColor),
    WALLS,
    [ANDESITE, createRectangle(0, 0, 16, 3)],
    [ANDESITE, createRectangle(0, 13, 16, 16)],
    [BLACK, createRectangle(7, 4.5, 9, 11.5)],
  );
  return [
    addDecals(
      body,
      ['up', 'down'],
      [ANDESITE, createRectangle(0, 0, 16, 16)],
      [endColor, createRectangle(2, 2, 14, 14)],
    ),
  ];
}

function createRadialChassis(sideColor: string): Solid[] {
  return [
    addDecals(
      createFramedBox(DARK_WOOD, sideColor),
      ['up'],
      [DARK_WOOD, createRectangle(0, 0, 16, 16)],
      [ANDESITE, createDisc(6.5)],
      [WOOD, createDisc(4)],
    ),
  ];
}

function createSticker(padEnd: number, lightColor: string): Solid[] {
  return [
    addDecals(
      createAndesiteCasing([0, 0, 0], [16, 16, 10]),
      ['east', 'west'],
      [lightColor, createDisc(2.2, [5, 8])],
    ),
    createBox(SLIME, [1, 1, 10], [15, 15, padEnd]),
  ];
}

/** The rail runs along x. */
function createRail(railColor: string): Solid[] {
  return [
    ...[1.5, 6.8, 12.1].map((x) => createBox(DARK_WOOD, [x, 0, 1], [x + 2.4, 0.6, 15])),
    ...[3, 11.5].map((z) => createBox(railColor, [0, 0.6, z], [16, 1.6, z + 1.5])),
  ];
}

function createCartAssembler(lightColor: string, railColor: string): Solid[] {
  const walls = [0, 14].map((z) =>
    addDecals(
      createBox(ANDESITE, [2, 0, z], [14, 12, z + 2]),
      ['south', 'north'],
      [DARK_WOOD, createRectangle(3.5, 1.5, 12.5, 11)],
      [lightColor, createDisc(2.8, [8, 6])],
    ),
  );
  const top = addDecals(
    createBox(ANDESITE, [0, 12, 0], [16, 16, 16]),
    ['up'],
    [WOOD, createRectangle(2, 2, 14, 14)],
    [WHITE, createArrowPolygon([4, 8], [12, 8])],
  );
  return [...createRail(railColor), ...walls, top];
}

function createMinecart(): Solid[] {
  const wheels = [3, 13].flatMap((x) =>
    [2, 13].map((z) => createCylinder(BLACK, 'z', [z, z + 1], 2, [x, 3.5])),
  );
  return [
    addDecals(
      createBox(STONE, [-1, 3, 3], [17, 11.5, 13]),
      ['up'],
      [RUBBER, createRectangle(0.5, 4.3, 15.5, 11.7)],
    ),
    ...wheels,
  ];
}

export const CONTRAPTION_MODELS = {
  bearing: defineModel(['create:mechanical_bearing'], () => createBearing(ANDESITE, WOOD)),
  windmillBearing: defineModel(['create:windmill_bearing'], () =>
    createBearing(DARK_ANDESITE, WOOD),
  ),
  clockworkBearing: defineModel(['create:clockwork_bearing'], () =>
    createBearing(BRASS, DARK_BRASS),
  ),
  /** The shaft runs along x. */
  piston: defineModel(['create:mechanical_piston'], () => [
    addShaftSockets(createAndesiteCasing([0, 0, 0], [16, 16, 12]), ['east', 'west']),
    createBox(PLANKS, [0, 0, 12], [16, 16, 16]),
  ]),
  stickyPiston: defineModel(['create:sticky_mechanical_piston'], () => [
    addShaftSockets(createAndesiteCasing([0, 0, 0], [16, 16, 12]), ['east', 'west']),
    createBox(SLIME, [0, 0, 12], [16, 16, 16]),
  ]),
  extendedPiston: defineModel(['create:mechanical_piston'], () => [
    addShaftSockets(createAndesiteCasing([0, 0, 0], [16, 16, 12]), ['east', 'west']),
    createBox(WOOD, [6, 6, 12], [10, 10, 16]),
  ]),
  pistonHead: defineModel(['create:piston_extension_pole'], () => [
    createBox(WOOD, [6, 6, 0], [10, 10, 12]),
    createBox(PLANKS, [0, 0, 12], [16, 16, 16]),
  ]),
  pole: defineModel(['create:piston_extension_pole'], () => [
    createBox(ANDESITE, [5, 5, 0], [11, 11, 2]),
    createBox(WOOD, [6, 6, 2], [10, 10, 14]),
    createBox(ANDESITE, [5, 5, 14], [11, 11, 16]),
  ]),
  ropePulley: defineModel(['create:rope_pulley'], () => createPulley(ANDESITE, PLANKS)),
  elevatorPulley: defineModel(['create:elevator_pulley'], () => createPulley(BRASS, RUBBER)),
  rope: defineModel([], () => [createBox(PLANKS, [6.7, 0, 6.7], [9.3, 17, 9.3])]),
  ropeEnd: defineModel([], () => [
    createBox(DARK_IRON, [3.5, 0, 3.5], [12.5, 3, 12.5]),
    createBox(PLANKS, [6.7, 3, 6.7], [9.3, 17, 9.3]),
  ]),
  cable: defineModel([], () => [createBox(RUBBER, [4.5, 0, 7], [11.5, 17, 9])]),
  gantryShaft: defineModel(['create:gantry_shaft'], () => createGantryShaft(ANDESITE)),
  gantryShaftOn: defineModel(['create:gantry_shaft'], () => createGantryShaft('#e0685c')),
  /** Rides on a gantry shaft that runs along x in the cell below. */
  gantryCarriage: defineModel(['create:gantry_carriage'], () => [
    ...[2, 12].map((z) =>
      createPrism(
        DARK_ANDESITE,
        'z',
        [z, z + 2],
        [
          [5, -9],
          [11, -9],
          [15, 2],
          [1, 2],
        ],
      ),
    ),
    addDecals(
      addShaftSockets(createAndesiteCasing([0, 2, 0], [16, 16, 16]), ['south', 'north']),
      ['up'],
      [SLIME, createDisc(5)],
    ),
  ]),
  chassis: defineModel(['create:linear_chassis'], () => createChassis(DARK_WOOD, WOOD)),
  stickyChassis: defineModel(['create:linear_chassis'], () => createChassis(DARK_WOOD, SLIME)),
  radialChassis: defineModel(['create:radial_chassis'], () => createRadialChassis(WOOD)),
  stickyRadialChassis: defineModel(['create:radial_chassis'], () => createRadialChassis(SLIME)),
  sticker: defineModel(['create:sticker'], () => createSticker(11.5, REDSTONE_OFF)),
  extendedSticker: defineModel(['create:sticker'], () => createSticker(16, REDSTONE_ON)),
  glue: defineModel([], () => [
    createBox(IRON, [3, 0, 7], [13, 2, 9]),
    createCone(SLIME, 'y', [2, 13], [4.5, 3.5], 8),
    createCone(IRON, 'y', [13, 19], [2.5, 0.7], 8),
  ]),
  rail: defineModel(['minecraft:rail'], () => createRail(IRON)),
  cartAssembler: defineModel(['create:cart_assembler', 'minecraft:rail'], () =>
    createCartAssembler(REDSTONE_OFF, IRON),
  ),
  cartAssemblerOn: defineModel(['create:cart_assembler', 'minecraft:rail'], () =>
    createCartAssembler(REDSTONE_ON, IRON),
  ),
  cartAssemblerOnPoweredRail: defineModel(['create:cart_assembler', 'minecraft:powered_rail'], () =>
    createCartAssembler(REDSTONE_OFF, FLAME),
  ),
  minecart: defineModel(['minecraft:minecart', 'minecraft:rail'], () => [
    ...createRail(IRON),
    ...createMinecart(),
  ]),
  furnaceMinecart: defineModel(['minecraft:furnace_minecart', 'minecraft:rail'], () => [
    ...createRail(IRON),
    ...createMinecart(),
    addDecals(createBox(DARK_ANDESITE, [3, 11.5, 4], [13, 18, 12]), WALLS, [
      LAVA,
      createRectangle(5.5, 12.5, 10.5, 15.5),
    ]),
  ]),
};
