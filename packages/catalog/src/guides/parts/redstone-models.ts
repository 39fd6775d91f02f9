import {
  WALLS,
  addDecals,
  createBox,
  createCylinder,
  createFramedBox,
  createPrism,
  createRectangle,
  createStrip,
  createTriangle,
} from '../geometry/solids.ts';
import type { Decal, Polygon, Solid } from '../geometry/solids.ts';
import {
  ANDESITE,
  BLACK,
  BRASS,
  COPPER,
  CREATIVE,
  DARK_ANDESITE,
  DARK_BRASS,
  DARK_IRON,
  DARK_WOOD,
  FLAME,
  GLASS,
  IRON,
  LEAVES,
  PLANKS,
  REDSTONE_OFF,
  REDSTONE_ON,
  RUBBER,
  SLIME,
  SOUL_FLAME,
  STONE,
  WHITE,
  WOOD,
} from './colors.ts';
import { createArrowPolygon, createBrassCasing, defineModel } from './common-solids.ts';

const NIXIE_GLOW = '#ff9a3c';
const LEFT_GLYPH_1 = createRectangle(4, 5, 5.2, 12);
const RIGHT_GLYPH_5: Polygon = [
  [10, 5],
  [13, 5],
  [13, 9],
  [11, 9],
  [11, 11],
  [13, 11],
  [13, 12],
  [10, 12],
  [10, 8],
  [12, 8],
  [12, 6],
  [10, 6],
];
const LEFT_GLYPH_H: Polygon = [
  [3, 5],
  [4, 5],
  [4, 8],
  [5, 8],
  [5, 5],
  [6, 5],
  [6, 12],
  [5, 12],
  [5, 9],
  [4, 9],
  [4, 12],
  [3, 12],
];
const RIGHT_GLYPH_A: Polygon = [
  [9.7, 5],
  [10.7, 5],
  [11.1, 7.5],
  [11.9, 7.5],
  [12.3, 5],
  [13.3, 5],
  [12, 12],
  [11, 12],
];

function createLever(tipX: number, tipColor: string): Solid[] {
  return [
    createBox(STONE, [3, 0, 5], [13, 3, 11]),
    createPrism(WOOD, 'z', [7, 9], createStrip([8, 3.6], [tipX, 10], 2)),
    createBox(tipColor, [tipX - 1.6, 10, 6.4], [tipX + 1.6, 13, 9.6]),
  ];
}

/** A flat circuit whose output is at its front. */
function createCircuit(plateColor: string, ...components: Solid[]): Solid[] {
  const base = addDecals(
    createBox(ANDESITE, [0, 0, 0], [16, 2, 16]),
    ['up'],
    [plateColor, createRectangle(1.5, 1.5, 14.5, 14.5)],
    [REDSTONE_OFF, createTriangle([5, 11], [11, 11], [8, 15])],
  );
  return [base, ...components];
}

function createTorch(z: number): Solid[] {
  return [
    createBox(WOOD, [7, 2, z], [9, 6, z + 2]),
    createBox(REDSTONE_ON, [6.6, 6, z - 0.4], [9.4, 8.6, z + 2.4]),
  ];
}

function createLatch(plateColor: string, tipZ: number, handleColor: string): Solid[] {
  return createCircuit(
    plateColor,
    createBox(DARK_IRON, [5, 2, 3], [11, 4, 10]),
    createPrism(handleColor, 'x', [7, 9], createStrip([6.5, 4.6], [tipZ, 11], 2)),
  );
}

function createRedstoneLink(
  antennaColor: string,
  slotColor: string,
  ...antennaParts: Solid[]
): Solid[] {
  const base = addDecals(
    createBox(DARK_WOOD, [1, 0, 2], [15, 3, 14]),
    ['up'],
    [BRASS, createRectangle(2, 7, 14, 13)],
    [SOUL_FLAME, createRectangle(3, 8, 7.3, 12)],
    [slotColor, createRectangle(8.7, 8, 13, 12)],
  );
  return [
    base,
    createBox(DARK_IRON, [7.4, 3, 3.9], [8.6, 12, 5.1]),
    ...antennaParts,
    createBox(antennaColor, [6.5, 13, 3], [9.5, 16, 6]),
  ];
}

function createReceiverDish(): Solid {
  return createCylinder(IRON, 'y', [12, 13], 4, [8, 4.5]);
}

function createNixieTube(glowColor: string, leftGlyph: Polygon, rightGlyph: Polygon): Solid[] {
  const tubes = [1.5, 8.5].map((x) =>
    addDecals(
      createBox(GLASS, [x, 3, 5], [x + 6, 14, 11]),
      ['south'],
      [BLACK, createRectangle(x + 0.7, 3.7, x + 5.3, 13)],
    ),
  ) as [Solid, Solid];
  return [
    createBox(DARK_BRASS, [0, 0, 4], [16, 3, 12]),
    addDecals(tubes[0], ['south'], [glowColor, leftGlyph]),
    addDecals(tubes[1], ['south'], [glowColor, rightGlyph]),
  ];
}

function createDisplayBoard(upperColor: string, lowerColor: string): Solid[] {
  const flaps = [1, 4.7, 8.4, 12.1].flatMap((x): Decal[] => [
    [upperColor, createRectangle(x, 9.5, x + 2.9, 14)],
    [lowerColor, createRectangle(x, 2, x + 2.9, 6.5)],
  ]);
  const body = addDecals(
    createBox(DARK_ANDESITE, [0, 0, 3], [16, 16, 13]),
    ['east', 'west'],
    [WOOD, createRectangle(6.5, 1, 9.5, 15)],
  );
  return [addDecals(body, ['south'], [BLACK, createRectangle(0, 0.6, 16, 15.4)], ...flaps)];
}

/** Mounted on the block to its north. */
function createWhistle(top: number, radius: number): Solid[] {
  return [
    createBox(COPPER, [5, 2, 0], [11, 7, 11]),
    addDecals(createCylinder(BRASS, 'y', [7, top], radius), WALLS, [
      BLACK,
      createRectangle(6.8, 9, 9.2, 12),
    ]),
    createCylinder(DARK_BRASS, 'y', [top, top + 1.5], radius + 0.7),
  ];
}

const LINK_ITEMS = ['create:redstone_link'];

export const REDSTONE_MODELS = {
  lever: defineModel(['minecraft:lever'], () => createLever(4, REDSTONE_OFF)),
  leverOn: defineModel(['minecraft:lever'], () => createLever(12, REDSTONE_ON)),
  analogLever: defineModel(['create:analog_lever'], () => [
    addDecals(
      createBox(DARK_WOOD, [1, 0, 3], [15, 3, 13]),
      ['up'],
      [REDSTONE_ON, createTriangle([2, 12], [14, 12], [14, 9])],
    ),
    createPrism(IRON, 'z', [6, 8], createStrip([8, 3.4], [10, 12], 2)),
    createBox(BRASS, [8.4, 12, 4.5], [11.6, 14.5, 9.5]),
  ]),
  button: defineModel(['minecraft:oak_button'], () => [createBox(PLANKS, [4, 0, 5], [12, 3, 11])]),
  wire: defineModel(['minecraft:redstone'], () => [
    createBox(REDSTONE_OFF, [6.4, 0, 0], [9.6, 0.5, 16]),
  ]),
  wireOn: defineModel(['minecraft:redstone'], () => [
    createBox(REDSTONE_ON, [6.4, 0, 0], [9.6, 0.5, 16]),
  ]),
  lamp: defineModel([], () => [createFramedBox('#4f3626', '#82583a')]),
  lampOn: defineModel([], () => [createFramedBox(DARK_BRASS, '#fff3a3')]),
  comparator: defineModel(['minecraft:comparator'], () =>
    createCircuit(
      IRON,
      ...createTorch(8),
      ...[3, 11].map((x) => createBox(REDSTONE_ON, [x, 2, 2.5], [x + 2, 7, 4.5])),
    ),
  ),
  pulseRepeater: defineModel(['create:pulse_repeater'], () =>
    createCircuit(BRASS, ...createTorch(6)),
  ),
  pulseExtender: defineModel(['create:pulse_extender'], () =>
    createCircuit(BRASS, ...createTorch(2.5), ...createTorch(8)),
  ),
  pulseTimer: defineModel(['create:pulse_timer'], () =>
    createCircuit(BRASS, createCylinder(CREATIVE, 'y', [2, 6], 3, [8, 6])),
  ),
  latch: defineModel(['create:powered_latch'], () => createLatch(IRON, 2.5, REDSTONE_OFF)),
  latchOn: defineModel(['create:powered_latch'], () => createLatch(IRON, 10.5, REDSTONE_ON)),
  toggleLatchOn: defineModel(['create:powered_toggle_latch'], () =>
    createLatch(WHITE, 10.5, REDSTONE_ON),
  ),
  transmitter: defineModel(LINK_ITEMS, () => createRedstoneLink(REDSTONE_ON, LEAVES)),
  receiver: defineModel(LINK_ITEMS, () =>
    createRedstoneLink(REDSTONE_ON, LEAVES, createReceiverDish()),
  ),
  mismatchedReceiver: defineModel(LINK_ITEMS, () =>
    createRedstoneLink(REDSTONE_OFF, CREATIVE, createReceiverDish()),
  ),
  nixieTube: defineModel(['create:nixie_tube'], () =>
    createNixieTube(NIXIE_GLOW, LEFT_GLYPH_1, RIGHT_GLYPH_5),
  ),
  letterNixieTube: defineModel(['create:nixie_tube'], () =>
    createNixieTube(SOUL_FLAME, LEFT_GLYPH_H, RIGHT_GLYPH_A),
  ),
  quartzLamp: defineModel(['create:rose_quartz_lamp'], () => [
    createFramedBox('#6e3040', '#93404f'),
  ]),
  quartzLampOn: defineModel(['create:rose_quartz_lamp'], () => [
    createFramedBox('#f2628a', '#ffd0d8'),
  ]),
  smartObserver: defineModel(['create:content_observer'], () => [
    addDecals(
      addDecals(
        createFramedBox(BRASS, DARK_IRON),
        ['up'],
        [WHITE, createArrowPolygon([8, 3.5], [8, 12.5])],
      ),
      ['south'],
      [REDSTONE_ON, createRectangle(3.5, 8, 7, 10.5)],
      [REDSTONE_ON, createRectangle(9, 8, 12.5, 10.5)],
    ),
  ]),
  observer: defineModel(['minecraft:observer'], () => [
    addDecals(
      createFramedBox(DARK_IRON, STONE),
      ['up'],
      [BLACK, createArrowPolygon([8, 12.5], [8, 3.5])],
    ),
  ]),
  thresholdSwitch: defineModel(['create:stockpile_switch'], () => [
    addDecals(
      createFramedBox(BRASS, DARK_IRON),
      WALLS,
      [BLACK, createRectangle(5.5, 3, 10.5, 13)],
      ...[3.8, 6.1, 8.4].map((y): Decal => [REDSTONE_ON, createRectangle(6.3, y, 9.7, y + 1.6)]),
    ),
  ]),
  blankBoard: defineModel(['create:display_board'], () => createDisplayBoard(RUBBER, RUBBER)),
  board: defineModel(['create:display_board'], () => createDisplayBoard(WHITE, WHITE)),
  dyedBoard: defineModel(['create:display_board'], () => createDisplayBoard(FLAME, RUBBER)),
  displayLink: defineModel(['create:display_link'], () => [
    createBrassCasing([1, 0, 1], [15, 5, 15]),
    createBox(COPPER, [4, 5, 4], [7, 10, 7]),
    createBox(SLIME, [3, 10, 3], [8, 15, 8]),
  ]),
  whistle: defineModel(['create:steam_whistle'], () => createWhistle(17, 3.4)),
  tallWhistle: defineModel(['create:steam_whistle'], () => createWhistle(32, 3.4)),
  wideWhistle: defineModel(['create:steam_whistle'], () => createWhistle(32, 5)),
};
