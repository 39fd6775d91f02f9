import {
  WALLS,
  addDecals,
  createBox,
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
  CARDBOARD,
  COPPER,
  DARK_IRON,
  DARK_WOOD,
  GLASS,
  IRON,
  PLANKS,
  REDSTONE_OFF,
  REDSTONE_ON,
  RED_CLOTH,
  SLIME,
  SOUL_FLAME,
  WATER,
  WHITE,
  WOOD,
} from './colors.ts';
import { createAndesiteCasing, createShaftEnds, defineModel } from './common-solids.ts';

function createPackager(frameColor: string): Solid[] {
  return [
    addDecals(
      createFramedBox(frameColor, DARK_IRON),
      WALLS,
      [BLACK, createRectangle(3, 3, 13, 11)],
      [CARDBOARD, createRectangle(3, 3, 13, 5)],
      [REDSTONE_ON, createRectangle(6.5, 12, 9.5, 13.5)],
    ),
  ];
}

function createPackage(bottom: number, tapeColor: string): Solid {
  const top = bottom + 9;
  const box = addDecals(
    createBox(CARDBOARD, [3, bottom, 3], [13, top, 13]),
    ['up'],
    [tapeColor, createRectangle(6.7, 3, 9.3, 13)],
  );
  const taped = addDecals(
    box,
    ['south', 'north'],
    [tapeColor, createRectangle(6.7, top - 4, 9.3, top)],
  );
  return addDecals(
    taped,
    ['east', 'west'],
    [WHITE, createRectangle(5, bottom + 2, 11, bottom + 5.5)],
  );
}

function createFactoryGauge(itemColor: string, lightColor: string): Solid[] {
  return [
    addDecals(
      createBox(BRASS, [2.5, 2.5, 0], [13.5, 13.5, 2]),
      ['south'],
      [BLACK, createRectangle(4, 4, 12, 12)],
      [itemColor, createRectangle(5.5, 5.5, 10.5, 10.5)],
      [lightColor, createDisc(1.7, [12, 12])],
    ),
  ];
}

const GAUGE_ITEMS = ['create:factory_gauge'];

export const PACKAGE_MODELS = {
  packager: defineModel(['create:packager'], () => createPackager(ANDESITE)),
  repackager: defineModel(['create:repackager'], () => createPackager(RED_CLOTH)),
  package: defineModel([], () => [createPackage(-3, DARK_WOOD)]),
  bluePackage: defineModel([], () => [createPackage(-3, WATER)]),
  hangingPackage: defineModel([], () => [
    createPackage(6, DARK_WOOD),
    createBox(DARK_IRON, [7.4, 15, 7.4], [8.6, 23, 8.6]),
  ]),
  chainConveyor: defineModel(['create:chain_conveyor'], () => [
    ...createShaftEnds('y', [4, 12]),
    createCylinder(WOOD, 'y', [4, 7], 14),
    createCylinder(DARK_IRON, 'y', [7, 9], 13.5),
    addDecals(
      createCylinder(WOOD, 'y', [9, 12], 14),
      ['up'],
      [DARK_WOOD, createDisc(11)],
      [ANDESITE, createDisc(5)],
    ),
  ]),
  /** Both strands of a conveyor's loop, along x. */
  chain: defineModel(['minecraft:iron_chain'], () =>
    [-4.5, 20.5].flatMap((z) =>
      [-8, 0, 8, 16].map((x) =>
        createBox(x % 16 === 0 ? DARK_IRON : ANDESITE, [x, 7, z - 0.8], [x + 8, 9, z + 0.8]),
      ),
    ),
  ),
  frogport: defineModel(['create:package_frogport'], () => [
    createAndesiteCasing([1, 0, 1], [15, 4, 15]),
    addDecals(
      createBox('#79a86a', [2, 4, 2], [14, 13, 14]),
      ['south'],
      [PLANKS, createRectangle(2, 4, 14, 8)],
      [REDSTONE_OFF, createRectangle(2, 8, 14, 9.4)],
    ),
    ...[2, 10].map((x) =>
      addDecals(
        createBox(BRASS, [x, 13, 8], [x + 4, 16.5, 12]),
        ['south'],
        [BLACK, createRectangle(x + 0.8, 14, x + 3.2, 15.5)],
      ),
    ),
  ]),
  postbox: defineModel(['create:red_postbox'], () => [
    addDecals(
      createPrism(
        RED_CLOTH,
        'z',
        [1, 15],
        [
          [2.5, 0],
          [13.5, 0],
          [13.5, 10],
          [11, 14],
          [5, 14],
          [2.5, 10],
        ],
      ),
      ['south'],
      [IRON, createRectangle(4.5, 2, 11.5, 10)],
      [BLACK, createRectangle(5.5, 7, 10.5, 8.5)],
    ),
    createBox(BRASS, [13.5, 6, 4], [14.5, 19, 5.5]),
    createBox(BRASS, [13.5, 15.5, 5.5], [14.5, 19, 10]),
  ]),
  stockLink: defineModel(['create:stock_link'], () => [
    createFramedBox(DARK_IRON, WOOD, [1, 0, 1], [15, 5, 15]),
    createBox(COPPER, [6.5, 5, 6.5], [9.5, 10, 9.5]),
    createBox(SOUL_FLAME, [5.5, 10, 5.5], [10.5, 15, 10.5]),
  ]),
  stockTicker: defineModel(['create:stock_ticker'], () => [
    createBox(DARK_WOOD, [1, 0, 1], [15, 4, 15]),
    addDecals(
      createBox(GLASS, [2.5, 4, 2.5], [13.5, 16, 13.5]),
      WALLS,
      [BRASS, createDisc(3.6, [8, 10])],
      [WHITE, createRectangle(6.8, 4, 9.2, 10)],
    ),
  ]),
  requester: defineModel(['create:redstone_requester'], () => [
    addDecals(
      createFramedBox(DARK_IRON, ANDESITE),
      [...WALLS, 'up'],
      [REDSTONE_ON, createDisc(4.6)],
      [SOUL_FLAME, createRectangle(5.8, 5.8, 10.2, 10.2)],
    ),
  ]),
  logGauge: defineModel(GAUGE_ITEMS, () => createFactoryGauge(DARK_WOOD, SLIME)),
  plankGauge: defineModel(GAUGE_ITEMS, () => createFactoryGauge(PLANKS, SLIME)),
  lowPlankGauge: defineModel(GAUGE_ITEMS, () => createFactoryGauge(PLANKS, REDSTONE_ON)),
  ironGauge: defineModel(GAUGE_ITEMS, () => createFactoryGauge(IRON, SLIME)),
  /** A cloth with the block that it covers. */
  table: defineModel(['create:red_table_cloth'], () => [
    addDecals(
      addDecals(
        createBox(PLANKS),
        WALLS,
        [RED_CLOTH, createRectangle(0, 11, 16, 16)],
        [BRASS, createRectangle(0, 10, 16, 11)],
      ),
      ['up'],
      [RED_CLOTH, createRectangle(0, 0, 16, 16)],
    ),
  ]),
  /** Mounted on the block to its north. */
  sign: defineModel(['minecraft:oak_sign'], () => [
    addDecals(
      createBox(PLANKS, [0.5, 4, 0], [15.5, 12.5, 1.5]),
      ['south'],
      [BLACK, createRectangle(3, 9, 13, 10.2)],
      [BLACK, createRectangle(5, 6.3, 11, 7.5)],
    ),
  ]),
};
