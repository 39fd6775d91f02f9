import {
  BLOCK_CENTER,
  WALLS,
  addDecals,
  createBox,
  createCone,
  createCylinder,
  createDisc,
  createFramedBox,
  createPrism,
  createRectangle,
  createTriangle,
} from '../geometry/solids.ts';
import type { Decal, Solid, Span } from '../geometry/solids.ts';
import type { Axis } from '../geometry/vector.ts';
import {
  ANDESITE,
  BLACK,
  BRASS,
  COPPER,
  CREATIVE,
  DARK_COPPER,
  DARK_IRON,
  GLASS,
  LEAVES,
  REDSTONE_ON,
  RUBBER,
  WATER,
  WHITE,
} from './colors.ts';
import {
  addShaftSockets,
  createCog,
  createCopperCasing,
  defineModel,
  repeatItem,
} from './common-solids.ts';

function createPipeRun(axis: Axis, span: Span): Solid {
  return createPrism(COPPER, axis, span, createDisc(3.6, BLOCK_CENTER, 4));
}

function createFlange(axis: Axis, start: number): Solid {
  return createPrism(DARK_COPPER, axis, [start, start + 1.5], createDisc(4.8, BLOCK_CENTER, 4));
}

/** A pipe along z whose middle is `body`. */
function createInlinePipe(...body: Solid[]): Solid[] {
  return [
    createFlange('z', 0),
    ...body,
    addDecals(createFlange('z', 14.5), ['south'], [BLACK, createRectangle(5.5, 5.5, 10.5, 10.5)]),
  ];
}

function createWindowedPipe(color: string): Solid[] {
  const pipe = addDecals(
    createPipeRun('z', [1.5, 14.5]),
    ['east', 'west'],
    [color, createRectangle(2.5, 5.4, 13.5, 10.6)],
  );
  return createInlinePipe(
    addDecals(pipe, ['up', 'down'], [color, createRectangle(5.4, 2.5, 10.6, 13.5)]),
  );
}

/** The shaft runs along x. The pointer on top lies along the pipe when the valve is open. */
function createValve(pointer: Decal): Solid[] {
  const body = addShaftSockets(createCopperCasing([1.5, 1.5, 1.5], [14.5, 14.5, 14.5]), [
    'east',
    'west',
  ]);
  return createInlinePipe(addDecals(body, ['up'], [WHITE, createDisc(5)], pointer));
}

/** `width` and `height` are in blocks. */
function createTank(width: number, height: number, fillRatio: number, wallColor = COPPER): Solid[] {
  const [size, top] = [width * 16, height * 16];
  const [left, right] = [size / 2 - 2 - width * 1.5, size / 2 + 2 + width * 1.5];
  const body = createFramedBox(DARK_COPPER, wallColor, [0, 0, 0], [size, top, size]);
  const emptyTank = addDecals(body, WALLS, [GLASS, createRectangle(left, 3, right, top - 3)]);
  if (fillRatio === 0) return [emptyTank];
  return [addDecals(emptyTank, WALLS, [WATER, createRectangle(left, 3, right, top * fillRatio)])];
}

function createPumpHousing(start: number): Solid {
  const arrow = createTriangle([start + 1.2, 5.5], [start + 1.2, 10.5], [start + 5.3, 8]);
  return addDecals(
    createBox(DARK_COPPER, [4.2, 4.2, start], [11.8, 11.8, start + 6.5]),
    ['east', 'west'],
    [WHITE, arrow],
  );
}

function createSpout(...contents: Decal[]): Solid[] {
  return [
    createCone(DARK_IRON, 'y', [-6, -1], [1.2, 2.5]),
    createCone(DARK_COPPER, 'y', [-1, 3], [3.5, 6]),
    addDecals(
      createCopperCasing([1, 3, 1], [15, 16, 15]),
      WALLS,
      [GLASS, createRectangle(4.5, 5, 11.5, 14)],
      ...contents,
    ),
  ];
}

const PIPE_ITEMS = ['create:fluid_pipe'];
const TANK_ITEM = 'create:fluid_tank';

export const FLUID_MODELS = {
  pipe: defineModel(PIPE_ITEMS, () => createInlinePipe(createPipeRun('z', [1.5, 14.5]))),
  windowedPipe: defineModel(PIPE_ITEMS, () => createWindowedPipe(GLASS)),
  waterPipe: defineModel(PIPE_ITEMS, () => createWindowedPipe(WATER)),
  /** Joins south and east. */
  pipeBend: defineModel(PIPE_ITEMS, () => [
    createPipeRun('z', [4.4, 14.5]),
    createFlange('z', 14.5),
    createPipeRun('x', [11.6, 14.5]),
    createFlange('x', 14.5),
  ]),
  /** Joins west, east and south. */
  pipeJunction: defineModel(PIPE_ITEMS, () => [
    createFlange('x', 0),
    createPipeRun('x', [1.5, 14.5]),
    createFlange('x', 14.5),
    createPipeRun('z', [11.6, 14.5]),
    createFlange('z', 14.5),
  ]),
  encasedPipe: defineModel([...PIPE_ITEMS, 'create:copper_casing'], () => [createCopperCasing()]),
  smartPipe: defineModel(['create:smart_fluid_pipe'], () =>
    createInlinePipe(
      createPipeRun('z', [1.5, 14.5]),
      addDecals(
        createBox(BRASS, [3.5, 11.6, 3], [12.5, 15, 13]),
        ['up'],
        [BLACK, createRectangle(5.5, 5.5, 10.5, 10.5)],
      ),
    ),
  ),
  openValve: defineModel(['create:fluid_valve'], () =>
    createValve([LEAVES, createRectangle(6.7, 3, 9.3, 13)]),
  ),
  closedValve: defineModel(['create:fluid_valve'], () =>
    createValve([REDSTONE_ON, createRectangle(3, 6.7, 13, 9.3)]),
  ),
  /** Pumps toward its front. */
  pump: defineModel(['create:mechanical_pump'], () => [
    createPumpHousing(0),
    createCog('z'),
    createPumpHousing(9.5),
  ]),
  tank: defineModel([TANK_ITEM], () => createTank(1, 1, 0)),
  waterTank: defineModel([TANK_ITEM], () => createTank(1, 1, 0.65)),
  tallWaterTank: defineModel(repeatItem(TANK_ITEM, 2), () => createTank(1, 2, 0.65)),
  wideTank: defineModel(repeatItem(TANK_ITEM, 4), () => createTank(2, 1, 0.65)),
  largeTank: defineModel(repeatItem(TANK_ITEM, 8), () => createTank(2, 2, 0.65)),
  creativeTank: defineModel([], () => createTank(1, 2, 0.9, CREATIVE)),
  emptySpout: defineModel(['create:spout'], () => createSpout()),
  spout: defineModel(['create:spout'], () =>
    createSpout([WATER, createRectangle(4.5, 5, 11.5, 11)]),
  ),
  drain: defineModel(['create:item_drain'], () => [
    addDecals(
      createCopperCasing([0, 0, 0], [16, 13, 16]),
      ['up'],
      [BLACK, createRectangle(2, 2, 14, 14)],
      ...[3.5, 6.1, 8.7, 11.3].map((x): Decal => [ANDESITE, createRectangle(x, 2, x + 1.2, 14)]),
    ),
  ]),
  /** The shaft enters from the west and the pipe from the east. */
  hosePulley: defineModel(['create:hose_pulley'], () => [
    addShaftSockets(createBox(COPPER, [0, 1, 1], [3, 15, 15]), ['west']),
    ...[3, 6.33, 9.66].map((x) => createCylinder(RUBBER, 'x', [x, x + 3.33], 6)),
    addDecals(
      createBox(COPPER, [13, 1, 1], [16, 15, 15]),
      ['east'],
      [DARK_COPPER, createRectangle(3.5, 3.5, 12.5, 12.5)],
      [BLACK, createRectangle(5.5, 5.5, 10.5, 10.5)],
    ),
  ]),
  hose: defineModel([], () => [createBox(RUBBER, [6, 0, 6], [10, 18, 10])]),
  hoseEnd: defineModel([], () => [createBox(COPPER, [4.5, 12, 4.5], [11.5, 16, 11.5])]),
};
