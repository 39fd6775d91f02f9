import {
  BLOCK_CENTER,
  WALLS,
  addDecals,
  createBox,
  createCone,
  createCylinder,
  createDisc,
  createFramedBox,
  createGear,
  createPrism,
  createRectangle,
  createStrip,
  createTriangle,
} from '../geometry/solids.ts';
import type { Decal, Polygon, Solid } from '../geometry/solids.ts';
import { getCirclePoint } from '../geometry/vector.ts';
import {
  ANDESITE,
  BLACK,
  BRASS,
  DARK_ANDESITE,
  DARK_IRON,
  FLAME,
  IRON,
  LAVA,
  RUBBER,
  SOUL_FLAME,
  STONE,
  WATER,
  WHITE,
  WOOD,
} from './colors.ts';
import {
  addShaftSockets,
  createAndesiteCasing,
  createArrowPolygon,
  createBrassCasing,
  createCog,
  createShaft,
  createShaftEnds,
  defineModel,
} from './common-solids.ts';

function createBasin(...contents: Decal[]): Solid[] {
  const bowl = addDecals(
    createBox(DARK_ANDESITE, [0, 3, 0], [16, 16, 16]),
    WALLS,
    [ANDESITE, createRectangle(0, 13, 16, 16)],
    [BLACK, createRectangle(6, 7.5, 10, 11.5)],
  );
  return [
    createCone(DARK_IRON, 'y', [0, 3], [6, 7.5]),
    addDecals(
      bowl,
      ['up'],
      [ANDESITE, createRectangle(0, 0, 16, 16)],
      [RUBBER, createRectangle(2, 2, 14, 14)],
      [BLACK, createRectangle(6, 7, 14, 14)],
      ...contents,
    ),
  ];
}

function createBurner(...contents: Solid[]): Solid[] {
  const bars = [1, 13.8].flatMap((x) =>
    [1, 13.8].map((z) => createBox(DARK_IRON, [x, 5, z], [x + 1.2, 15, z + 1.2])),
  );
  return [createFramedBox(DARK_IRON, BLACK, [1, 0, 1], [15, 5, 15]), ...contents, ...bars];
}

function createBlazeHead(color: string, flameColor: string): Solid {
  const flames: Polygon = [
    [3, 5],
    [13, 5],
    [13, 9],
    [11.3, 7],
    [9.6, 8.6],
    [8, 6.8],
    [6.4, 8.6],
    [4.7, 7],
    [3, 9],
  ];
  const head = addDecals(createBox(color, [3, 5, 3], [13, 14.5, 13]), WALLS, [flameColor, flames]);
  return addDecals(
    head,
    ['south'],
    [BLACK, createRectangle(4.5, 10, 7, 11.8)],
    [BLACK, createRectangle(9, 10, 11.5, 11.8)],
  );
}

/** The shaft runs along x.  */
function createPress(): Solid[] {
  const casing = addShaftSockets(createAndesiteCasing([0, 2, 0], [16, 16, 16]), ['east', 'west']);
  return [
    createBox(DARK_IRON, [2, -7, 2], [14, -3, 14]),
    createBox(IRON, [5.5, -3, 5.5], [10.5, 2, 10.5]),
    addDecals(
      casing,
      ['south', 'north'],
      [BLACK, createRectangle(5, 2, 11, 16)],
      [IRON, createRectangle(6.3, 2, 9.7, 16)],
    ),
    createBox(IRON, [5.5, 16, 5.5], [10.5, 24, 10.5]),
  ];
}

/** The shaft runs along x. `reach` is where the hand starts. */
function createDeployer(reach: number, pose: 'point' | 'fist'): Solid[] {
  const finger = createBox(BRASS, [5, 8.5, reach + 5], [7.5, 11, reach + 10]);
  return [
    addShaftSockets(createAndesiteCasing([0, 0, 0], [16, 16, 12]), ['east', 'west']),
    createShaft('z', [12, reach]),
    createBox(BRASS, [5, 5, reach], [11, 11, reach + 5]),
    ...(pose === 'point' ? [finger] : []),
  ];
}

function createCrafter(...frontDecals: Decal[]): Solid[] {
  let casing = addDecals(
    createBrassCasing(),
    ['east', 'west'],
    [WOOD, createRectangle(6.5, 1, 9.5, 15)],
  );
  casing = addDecals(casing, ['up'], [WOOD, createRectangle(1, 6.5, 15, 9.5)]);
  return [addDecals(casing, ['south'], [BLACK, createRectangle(3, 3, 13, 13)], ...frontDecals)];
}

function createFanBlade(degrees: number): Decal {
  return [
    IRON,
    createTriangle(
      BLOCK_CENTER,
      getCirclePoint(BLOCK_CENTER, 6.2, degrees),
      getCirclePoint(BLOCK_CENTER, 6.2, degrees + 45),
    ),
  ];
}

const BURNER_ITEMS = ['create:blaze_burner'];
const CRAFTER_ITEMS = ['create:mechanical_crafter'];

export const PROCESSING_MODELS = {
  press: defineModel(['create:mechanical_press'], createPress),
  mixer: defineModel(['create:mechanical_mixer'], () => [
    createCone(IRON, 'y', [-13, -9], [2.5, 4.8], 12),
    createCone(IRON, 'y', [-9, -3], [4.8, 3.5], 12),
    createShaft('y', [-3, 1]),
    createAndesiteCasing([0.7, 1, 0.7], [15.3, 6, 15.3]),
    createCog('y'),
    createAndesiteCasing([0.7, 11, 0.7], [15.3, 16, 15.3]),
    createBox(IRON, [5.5, 16, 5.5], [10.5, 22, 10.5]),
  ]),
  basin: defineModel(['create:basin'], () => createBasin()),
  filledBasin: defineModel(['create:basin'], () =>
    createBasin([WATER, createRectangle(3.5, 4, 14, 14)]),
  ),
  basinWithSpout: defineModel(['create:basin'], () => [
    ...createBasin(),
    createPrism(
      ANDESITE,
      'x',
      [4.5, 11.5],
      [
        [16, 4],
        [22, 0],
        [22, 3],
        [16, 10],
      ],
    ),
  ]),
  emptyBurner: defineModel(['create:empty_blaze_burner'], () => createBurner()),
  litEmptyBurner: defineModel(['create:empty_blaze_burner'], () =>
    createBurner(createCone(LAVA, 'y', [5, 15], [5, 0.5])),
  ),
  burner: defineModel(BURNER_ITEMS, () => createBurner(createBlazeHead(FLAME, LAVA))),
  superheatedBurner: defineModel(BURNER_ITEMS, () =>
    createBurner(createBlazeHead(SOUL_FLAME, WATER)),
  ),
  millstone: defineModel(['create:millstone'], () => [
    createAndesiteCasing([0, 0, 0], [16, 6, 16]),
    createCog('y'),
    addDecals(createCylinder(STONE, 'y', [9.5, 16], 6), ['up'], [BLACK, createDisc(3.4)]),
  ]),
  crushingWheel: defineModel(['create:crushing_wheel'], () => [
    addDecals(
      createGear(STONE, 'z', [2.5, 13.5], 16, 12),
      ['south', 'north'],
      [DARK_ANDESITE, createDisc(9.5)],
      [WOOD, createDisc(6.5)],
    ),
    ...createShaftEnds('z', [2.5, 13.5]),
  ]),
  fan: defineModel(['create:encased_fan'], () => [
    addDecals(
      addShaftSockets(createAndesiteCasing(), ['north']),
      ['south'],
      [BLACK, createRectangle(1.8, 1.8, 14.2, 14.2)],
      ...[10, 100, 190, 280].map(createFanBlade),
      [WOOD, createDisc(1.4)],
    ),
  ]),
  saw: defineModel(['create:mechanical_saw'], () => [
    addDecals(
      addShaftSockets(createAndesiteCasing([0, 0, 0], [16, 16, 12]), ['down']),
      ['south'],
      [ANDESITE, createRectangle(1, 1, 15, 15)],
      [BLACK, createRectangle(0.7, 6.5, 15.3, 9.5)],
    ),
    createPrism(
      IRON,
      'y',
      [7.6, 8.4],
      Array.from({ length: 8 }, (_, index) => [
        getCirclePoint([8, 12], 5.8, index * 22.5),
        getCirclePoint([8, 12], 7.8, (index + 1) * 22.5),
      ]).flat(),
    ),
  ]),
  deployer: defineModel(['create:deployer'], () => createDeployer(19, 'point')),
  punchingDeployer: defineModel(['create:deployer'], () => createDeployer(23, 'fist')),
  crafterDown: defineModel(CRAFTER_ITEMS, () =>
    createCrafter([WHITE, createArrowPolygon([8, 12], [8, 4])]),
  ),
  crafterRight: defineModel(CRAFTER_ITEMS, () =>
    createCrafter([WHITE, createArrowPolygon([4, 8], [12, 8])]),
  ),
  loadedCrafter: defineModel(CRAFTER_ITEMS, () =>
    createCrafter([SOUL_FLAME, createDisc(3.2, BLOCK_CENTER, 6)]),
  ),
  stickCrafter: defineModel(CRAFTER_ITEMS, () =>
    createCrafter([WOOD, createStrip([5, 5], [11, 11], 1.8)]),
  ),
  coveredCrafter: defineModel([...CRAFTER_ITEMS, 'create:crafter_slot_cover'], () =>
    createCrafter([BRASS, createRectangle(3.5, 3.5, 12.5, 12.5)]),
  ),
};
