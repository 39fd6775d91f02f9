import {
  ALL_SIDES,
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
import type { Decal, Polygon, Solid } from '../geometry/solids.ts';
import { getCirclePoint } from '../geometry/vector.ts';
import type { Vector } from '../geometry/vector.ts';
import {
  ANDESITE,
  BLACK,
  BRASS,
  COPPER,
  DARK_ANDESITE,
  DARK_COPPER,
  DARK_IRON,
  DARK_WOOD,
  FLAME,
  GLASS,
  IRON,
  LAVA,
  LEAVES,
  PLANKS,
  RED_CLOTH,
  SLIME,
  STONE,
  WATER,
  WHITE,
  WOOD,
} from './colors.ts';
import { defineModel } from './common-solids.ts';

/** Loose items rest on a belt or depot in the cell below, whose top is at this height. */
const ITEM_BASE = -3;

function createPlanks(min: Vector, max: Vector): Solid {
  const seams = [4, 8, 12]
    .filter((y) => y < max[1])
    .map((y): Decal => [WOOD, createRectangle(0, y - 0.1, 16, y + 0.1)]);
  return addDecals(createBox(PLANKS, min, max), WALLS, ...seams);
}

function createFluid(color: string, rippleColor: string, height: number): Solid[] {
  return [
    addDecals(
      createBox(color, [0, 0, 0], [16, height, 16]),
      ['up'],
      [rippleColor, createRectangle(2, 4, 8, 5.2)],
      [rippleColor, createRectangle(8, 10.5, 14, 11.7)],
    ),
  ];
}

function createFlame(bottom: number): Solid {
  const outline: Polygon = [
    [3, bottom],
    [13, bottom],
    [14, 9],
    [12, 13],
    [10.3, 10],
    [8, 16],
    [5.7, 10.5],
    [3.6, 13],
    [2, 8],
  ];
  return addDecals(
    createPrism(LAVA, 'z', [6, 11], outline),
    ['south', 'north'],
    [FLAME, createTriangle([5, bottom], [11, bottom], [8, 11])],
  );
}

function createIngot(color: string, bottom = ITEM_BASE): Solid[] {
  return [
    createPrism(
      color,
      'x',
      [3, 13],
      [
        [4.8, bottom],
        [11.2, bottom],
        [10, bottom + 3.5],
        [6, bottom + 3.5],
      ],
    ),
  ];
}

function createBlockItem(color: string, panelColor: string): Solid[] {
  return [createFramedBox(color, panelColor, [4.5, ITEM_BASE, 4.5], [11.5, ITEM_BASE + 7, 11.5])];
}

function createBucket(contentColor: string): Solid[] {
  return [
    addDecals(
      createCone(IRON, 'y', [ITEM_BASE, ITEM_BASE + 7], [2.8, 4.2], 8),
      ['up'],
      [contentColor, createDisc(3.3)],
    ),
  ];
}

function createFarmland(): Solid {
  return addDecals(
    createBox(DARK_WOOD, [0, 0, 0], [16, 0.6, 16]),
    ['up'],
    ...[2, 7, 12].map((z): Decal => ['#553a22', createRectangle(0, z, 16, z + 2)]),
  );
}

function createCrop(color: string, height: number): Solid[] {
  return [
    createFarmland(),
    ...[3, 11].flatMap((x) =>
      [3, 11].map((z) => createBox(color, [x, 0.6, z], [x + 2, height, z + 2])),
    ),
  ];
}

export const SCENERY_MODELS = {
  /** A neutral block that only holds a part up. */
  support: defineModel([], () => [createBox('#c9c6bc')]),
  stone: defineModel([], () => [createBox(STONE)]),
  crackedStone: defineModel([], () => [
    addDecals(createBox(STONE), ALL_SIDES, [
      BLACK,
      [
        [2, 13],
        [7, 8],
        [5, 2],
        [8.4, 7],
        [14, 5],
        [9, 8.6],
        [11, 14],
        [7.7, 9.4],
      ],
    ]),
  ]),
  bricks: defineModel([], () => [createFramedBox('#a2584a', '#bd6d5b')]),
  planks: defineModel([], () => [createPlanks([0, 0, 0], [16, 16, 16])]),
  woodBeam: defineModel([], () => [createBox(DARK_WOOD, [5, 5, 0], [11, 11, 16])]),
  redBeam: defineModel([], () => [createBox(RED_CLOTH, [5.5, 5.5, 0], [10.5, 10.5, 16])]),
  redBlock: defineModel([], () => [createBox(RED_CLOTH)]),
  log: defineModel([], () => [
    addDecals(
      addDecals(
        createBox(DARK_WOOD),
        WALLS,
        ['#5d4024', createRectangle(3, 0, 5, 16)],
        ['#5d4024', createRectangle(10, 0, 12, 16)],
      ),
      ['up'],
      [PLANKS, createRectangle(2, 2, 14, 14)],
    ),
  ]),
  leaves: defineModel([], () => [
    addDecals(
      createBox(LEAVES),
      ALL_SIDES,
      [SLIME, createRectangle(3, 9, 6, 12)],
      [SLIME, createRectangle(10, 3, 13, 6)],
    ),
  ]),
  water: defineModel([], () => createFluid(WATER, GLASS, 16)),
  shallowWater: defineModel([], () => createFluid(WATER, GLASS, 9)),
  lava: defineModel([], () => createFluid(LAVA, FLAME, 9)),
  campfire: defineModel(['minecraft:campfire'], () => [
    createBox(DARK_WOOD, [0, 0, 1], [16, 4, 5]),
    createFlame(1),
    createBox(DARK_WOOD, [0, 0, 11], [16, 4, 15]),
  ]),
  chest: defineModel(['minecraft:chest'], () => [
    addDecals(
      addDecals(createFramedBox('#5d4024', '#c48d37', [0.5, 0, 0.5], [15.5, 15, 15.5]), WALLS, [
        '#5d4024',
        createRectangle(0.5, 9, 15.5, 10.2),
      ]),
      ['south'],
      [IRON, createRectangle(6.8, 7, 9.2, 11.5)],
    ),
  ]),
  torch: defineModel([], () => [
    createBox(WOOD, [7, 0, 7], [9, 8, 9]),
    createBox(FLAME, [6.6, 8, 6.6], [9.4, 11, 9.4]),
  ]),
  farmland: defineModel([], () => [createFarmland()]),
  wheat: defineModel([], () => createCrop(BRASS, 13)),
  seedling: defineModel([], () => createCrop(SLIME, 3.5)),
  /** Three blocks wide and four high, centered on the cell. */
  portal: defineModel([], () => [
    addDecals(
      createBox('#372a52', [-20, 0, 3], [36, 60, 13]),
      ['south', 'north'],
      ['#a35cf0', createRectangle(-10, 0, 26, 50)],
    ),
  ]),
  player: defineModel([], () => [
    createBox('#4a4fa8', [4.5, 0, 6], [11.5, 10, 10]),
    createBox('#2fb3b8', [2, 10, 6], [14, 21, 10]),
    addDecals(
      addDecals(
        createBox('#d9a47f', [4.5, 21, 4.5], [11.5, 28, 11.5]),
        ['up'],
        ['#553a22', createRectangle(4.5, 4.5, 11.5, 11.5)],
      ),
      ['south'],
      [BLACK, createRectangle(5.5, 24, 7, 25.3)],
      [BLACK, createRectangle(9, 24, 10.5, 25.3)],
    ),
  ]),
  blaze: defineModel([], () => [
    ...[20, 110, 200, 290].map((degrees) =>
      createPrism(LAVA, 'y', [4, 14], createDisc(1, getCirclePoint(BLOCK_CENTER, 6, degrees), 4)),
    ),
    addDecals(
      createBox(FLAME, [4, 16, 4], [12, 24, 12]),
      ['south'],
      [BLACK, createRectangle(5, 19.5, 7.2, 21)],
      [BLACK, createRectangle(8.8, 19.5, 11, 21)],
    ),
  ]),
  ironIngot: defineModel([], () => createIngot(IRON)),
  goldIngot: defineModel([], () => createIngot(FLAME)),
  copperIngot: defineModel([], () => createIngot(COPPER)),
  copperStack: defineModel([], () =>
    [0, 3.5, 7].flatMap((height) => createIngot(COPPER, ITEM_BASE + height)),
  ),
  ironSheet: defineModel([], () => [createBox(IRON, [3, ITEM_BASE, 3], [13, ITEM_BASE + 1, 13])]),
  stoneItem: defineModel([], () => createBlockItem(DARK_ANDESITE, STONE)),
  stoneSlabItem: defineModel([], () => [
    createBox(STONE, [4.5, ITEM_BASE, 4.5], [11.5, ITEM_BASE + 3.5, 11.5]),
  ]),
  stoneStairsItem: defineModel([], () => [
    createPrism(
      STONE,
      'z',
      [4.5, 11.5],
      [
        [4.5, ITEM_BASE],
        [11.5, ITEM_BASE],
        [11.5, 0.5],
        [8, 0.5],
        [8, 4],
        [4.5, 4],
      ],
    ),
  ]),
  oreItem: defineModel([], () => createBlockItem(STONE, COPPER)),
  logItem: defineModel([], () => [
    addDecals(
      createBox(DARK_WOOD, [4.5, ITEM_BASE, 4.5], [11.5, ITEM_BASE + 7, 11.5]),
      ['up'],
      [PLANKS, createRectangle(5.5, 5.5, 10.5, 10.5)],
    ),
  ]),
  plankItem: defineModel([], () => createBlockItem(PLANKS, PLANKS)),
  goldBlockItem: defineModel([], () => createBlockItem(BRASS, FLAME)),
  casingItem: defineModel([], () => createBlockItem(ANDESITE, DARK_WOOD)),
  wheatItem: defineModel([], () => [
    createCone(BRASS, 'y', [ITEM_BASE, 1], [2.6, 1.2], 8),
    createCone(BRASS, 'y', [1, 7], [1.2, 3.4], 8),
  ]),
  flour: defineModel([], () => [createCone(WHITE, 'y', [ITEM_BASE, ITEM_BASE + 5], [5, 1], 8)]),
  crushedOre: defineModel([], () => [
    createCone(COPPER, 'y', [ITEM_BASE, ITEM_BASE + 5], [5, 1], 8),
  ]),
  food: defineModel([], () => [
    createCylinder(DARK_COPPER, 'x', [2, 10], 3, [8, 0]),
    createCylinder(WHITE, 'x', [10, 15], 1, [8, 0]),
  ]),
  bucket: defineModel([], () => createBucket(DARK_IRON)),
  waterBucket: defineModel([], () => createBucket(WATER)),
  paper: defineModel([], () => [
    addDecals(
      createBox(WHITE, [3.5, ITEM_BASE, 7.5], [12.5, 9, 8.5]),
      ['south'],
      ...[0, 3, 6].map((y): Decal => [DARK_IRON, createRectangle(5, y, 11, y + 0.8)]),
    ),
  ]),
};
