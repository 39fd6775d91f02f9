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
  createStrip,
} from '../geometry/solids.ts';
import type { Decal, Solid } from '../geometry/solids.ts';
import {
  ANDESITE,
  BLACK,
  BRASS,
  DARK_ANDESITE,
  DARK_BRASS,
  DARK_IRON,
  DARK_WOOD,
  GLASS,
  IRON,
  RUBBER,
  WOOD,
} from './colors.ts';
import {
  addShaftSockets,
  createAndesiteCasing,
  createArrowPolygon,
  createBrassCasing,
  createCog,
  defineModel,
  repeatItem,
} from './common-solids.ts';

function createFlaps(bottom: number, top: number): Decal[] {
  return [3, 5.6, 8.2, 10.8].map((u) => [RUBBER, createRectangle(u, bottom, u + 2.2, top)]);
}

/** Mounted on the block to its north. The arrow on top shows which way items pass. */
function createFunnel(color: string, mode: 'extract' | 'insert'): Solid[] {
  const arrow =
    mode === 'extract' ? createArrowPolygon([8, 3], [8, 9]) : createArrowPolygon([8, 9], [8, 3]);
  const hood = addDecals(
    createBox(color, [1, -2, 2], [15, 14, 10]),
    ['south'],
    [BLACK, createRectangle(2.6, -2, 13.4, 9)],
    ...createFlaps(-2, 9),
  );
  return [createBox(DARK_IRON, [0, -2, 0], [16, 16, 2]), addDecals(hood, ['up'], [BLACK, arrow])];
}

function createTopFunnel(color: string): Solid[] {
  return [
    createCone(DARK_IRON, 'y', [0, 6], [4, 7]),
    addDecals(
      createBox(color, [0, 6, 0], [16, 11, 16]),
      ['up'],
      [BLACK, createRectangle(2, 2, 14, 14)],
    ),
  ];
}

function createTunnel(color: string): Solid[] {
  return [
    addDecals(
      createFramedBox(color, DARK_WOOD, [0, -3, 0], [16, 14, 16]),
      WALLS,
      [BLACK, createRectangle(2.6, -3, 13.4, 7)],
      ...createFlaps(-3, 7),
    ),
  ];
}

function createChute(rimColor: string, ...decals: Decal[]): Solid[] {
  return [
    addDecals(createBox(DARK_IRON, [2.5, 0, 2.5], [13.5, 11, 13.5]), WALLS, ...decals),
    addDecals(
      createBox(rimColor, [1, 11, 1], [15, 16, 15]),
      ['up'],
      [BLACK, createRectangle(3, 3, 13, 13)],
    ),
  ];
}

/** The long side runs along x. Sizes are in blocks. */
function createVault(width: number, length: number): Solid[] {
  const size = width * 16;
  const ribs = Array.from({ length: length * 3 }, (_, index): Decal => [
    DARK_IRON,
    createRectangle((index * 16) / 3 + 1.8, 0, (index * 16) / 3 + 3.6, size),
  ]);
  const body = addDecals(
    createBox('#7b8592', [0, 0, 0], [length * 16, size, size]),
    ['south', 'north', 'up'],
    ...ribs,
  );
  return [
    addDecals(
      body,
      ['east', 'west'],
      [DARK_IRON, createRectangle(2, 2, size - 2, size - 2)],
      [ANDESITE, createDisc(size / 6, [size / 2, size / 2])],
    ),
  ];
}

export const TRANSPORT_MODELS = {
  depot: defineModel(['create:depot'], () => [
    createAndesiteCasing([0, 0, 0], [16, 11, 16]),
    addDecals(
      createBox(DARK_ANDESITE, [1, 11, 1], [15, 13, 15]),
      ['up'],
      [DARK_IRON, createRectangle(2.5, 2.5, 13.5, 13.5)],
    ),
  ]),
  outputFunnel: defineModel(['create:andesite_funnel'], () => createFunnel(ANDESITE, 'extract')),
  inputFunnel: defineModel(['create:andesite_funnel'], () => createFunnel(ANDESITE, 'insert')),
  topFunnel: defineModel(['create:andesite_funnel'], () => createTopFunnel(ANDESITE)),
  brassOutputFunnel: defineModel(['create:brass_funnel'], () => createFunnel(BRASS, 'extract')),
  brassInputFunnel: defineModel(['create:brass_funnel'], () => createFunnel(BRASS, 'insert')),
  brassTopFunnel: defineModel(['create:brass_funnel'], () => createTopFunnel(BRASS)),
  tunnel: defineModel(['create:andesite_tunnel'], () => createTunnel(ANDESITE)),
  brassTunnel: defineModel(['create:brass_tunnel'], () => createTunnel(BRASS)),
  chute: defineModel(['create:chute'], () => createChute(DARK_ANDESITE)),
  windowedChute: defineModel(['create:chute'], () =>
    createChute(DARK_ANDESITE, [GLASS, createRectangle(5, 2, 11, 9)]),
  ),
  smartChute: defineModel(['create:smart_chute'], () =>
    createChute(
      BRASS,
      [BRASS, createRectangle(4.5, 2, 11.5, 9)],
      [BLACK, createRectangle(6, 3.5, 10, 7.5)],
    ),
  ),
  /** Descends to the north. */
  diagonalChute: defineModel(['create:chute'], () => [
    createPrism(
      DARK_IRON,
      'x',
      [2.5, 13.5],
      [
        [-13.5, 0],
        [-1, 0],
        [13.5, 12],
        [1, 12],
      ],
    ),
    createBox(DARK_ANDESITE, [1, 12, 1], [15, 16, 15]),
  ]),
  arm: defineModel(['create:mechanical_arm'], () => [
    createBrassCasing([0, 0, 0], [16, 6, 16]),
    createCog('y'),
    createCylinder(BRASS, 'y', [9.5, 14], 5),
    createPrism(WOOD, 'x', [6, 10], createStrip([8, 14], [1, 28], 4)),
    createCylinder(DARK_IRON, 'x', [5, 11], 3, [1, 29]),
    createPrism(BRASS, 'x', [6.3, 9.7], createStrip([4, 29], [19, 27], 3.4)),
    createBox(DARK_IRON, [5, 23.5, 19], [11, 29.5, 24]),
    ...[5, 9.5].map((x) => createBox(IRON, [x, 19, 20], [x + 1.5, 23.5, 23])),
  ]),
  ejector: defineModel(['create:weighted_ejector'], () => [
    addShaftSockets(createAndesiteCasing([0, 0, 0], [16, 11.5, 16]), ['east', 'west']),
    addDecals(
      createBox(BRASS, [1, 11.5, 1], [15, 13, 15]),
      ['up'],
      [DARK_BRASS, createArrowPolygon([8, 3], [8, 13])],
    ),
  ]),
  openEjector: defineModel(['create:weighted_ejector'], () => [
    addShaftSockets(createAndesiteCasing([0, 0, 0], [16, 11.5, 16]), ['east', 'west']),
    createPrism(BRASS, 'x', [1, 15], createStrip([15, 12.3], [5, 22], 1.5)),
  ]),
  vault: defineModel(['create:item_vault'], () => createVault(1, 1)),
  largeVault: defineModel(repeatItem('create:item_vault', 12), () => createVault(2, 3)),
};
