import type { BiomeId } from '../../../ui/index.ts';

/** A rectangle in cells, from the middle of its sprite's base: left, bottom, width, height. */
type Block = readonly [left: number, bottom: number, width: number, height: number];

/** Layers of one colour each, back to front. */
export type Sprite = readonly (readonly [color: string, ...blocks: Block[]])[];

export interface BiomeScenery {
  sky: string;
  /** A sky that is dark at all hours has no night variant, sun or clouds. */
  isAlwaysDark?: boolean;
  farHills: string;
  nearHills: string;
  surface: string;
  soil: string;
  /** The greatest rise of the ground above its lowest level, in cells. */
  groundRelief: number;
  plant: Sprite;
  landmark: Sprite;
}

// prettier-ignore
function createHouse(wall: string, roof: string): Sprite {
  return [
    [wall, [-4, 0, 8, 4]],
    [roof, [-5, 4, 10, 1], [-4, 5, 8, 1], [-3, 6, 6, 1], [-1, 7, 2, 1], [-3, 0, 2, 3]],
    ['#ffe9a3', [1, 1.5, 2, 1.5]],
  ];
}

// prettier-ignore
export const BIOME_SCENERY: Record<BiomeId, BiomeScenery> = {
  plains: {
    sky: '#bfe3f7', farHills: '#a9d6cb', nearHills: '#8fc79e', surface: '#4c9f3f', soil: '#8b6240',
    groundRelief: 3,
    plant: [['#6b4a2c', [-0.5, 0, 1, 3]], ['#3a8636', [-2.5, 3, 5, 2], [-1.5, 5, 3, 2]]],
    landmark: createHouse('#d9b783', '#7a4f2e'),
  },
  cherry: {
    sky: '#fde7ef', farHills: '#f9d3e1', nearHills: '#f4bcd2', surface: '#86b95c', soil: '#8b6240',
    groundRelief: 3,
    plant: [
      ['#4d2c38', [-0.5, 0, 1, 4]],
      ['#e77fab', [-3.5, 4, 7, 2], [-2.5, 6, 5, 1], [-3.5, 3, 1, 1], [1.5, 3, 1, 1]],
    ],
    landmark: createHouse('#fff6f0', '#8d4660'),
  },
  nether: {
    sky: '#43171a', farHills: '#5a1d1f', nearHills: '#732524', surface: '#d2432a', soil: '#551a1b',
    isAlwaysDark: true, groundRelief: 3,
    plant: [
      ['#9c4a63', [-0.5, 0, 1, 5]],
      ['#c22c28', [-2.5, 5, 5, 2], [-1.5, 7, 3, 1], [-2.5, 3, 1, 2], [1.5, 4, 1, 1]],
      ['#ffb454', [0, 5.5, 1, 1]],
    ],
    landmark: [['#1c1026', [-3, 0, 6, 8]], ['#a24df0', [-2, 1, 4, 6]], ['#cf9bff', [-1, 4, 1, 2], [0, 2, 1, 1]]],
  },
  ocean: {
    sky: '#cfecfb', farHills: '#b4dcf2', nearHills: '#96cbe6', surface: '#55aae8', soil: '#2a76c4',
    groundRelief: 0,
    plant: [['#f4fbff', [-3, 0, 6, 0.5], [-2, 0.5, 3, 0.5]]],
    landmark: [
      ['#6b4a2c', [-4, 0, 8, 1], [-5, 1, 10, 1], [-1, 2, 1, 7]],
      ['#ffffff', [0, 3, 4, 2], [0, 5, 3, 1], [0, 6, 2, 1], [0, 7, 1, 1]],
    ],
  },
  desert: {
    sky: '#fdeecb', farHills: '#f7dfae', nearHills: '#f0cd8f', surface: '#e2b562', soil: '#c58f4a',
    groundRelief: 2,
    plant: [['#4f8f3a', [-0.5, 0, 1, 6], [-2.5, 2, 2, 1], [-2.5, 3, 1, 1], [0.5, 3, 2, 1], [1.5, 4, 1, 1]]],
    landmark: [
      ['#d19c4e', [-6, 0, 12, 2], [-4.5, 2, 9, 2], [-3, 4, 6, 2], [-1.5, 6, 3, 2]],
      ['#8a4d22', [-1, 0, 2, 3]],
    ],
  },
  taiga: {
    sky: '#d8edf0', farHills: '#bfdde0', nearHills: '#9fc6c6', surface: '#f7fbfc', soil: '#6d5541',
    groundRelief: 3,
    plant: [
      ['#4a3524', [-0.5, 0, 1, 2]],
      ['#2b6652', [-2.5, 2, 5, 1], [-1.5, 3, 3, 1], [-2.5, 4, 5, 1], [-1.5, 5, 3, 2], [-0.5, 7, 1, 2]],
    ],
    landmark: createHouse('#8a6340', '#43301f'),
  },
  swamp: {
    sky: '#dde6c8', farHills: '#c5d3ab', nearHills: '#a8bb8b', surface: '#667d36', soil: '#4f4a33',
    groundRelief: 1,
    plant: [
      ['#54402a', [-0.5, 0, 1, 4]],
      ['#52692c', [-3.5, 4, 7, 2], [-2.5, 6, 5, 1], [-3.5, 1, 0.5, 3], [2, 2, 0.5, 2]],
    ],
    landmark: [
      ['#7d5c3a', [-3, 0, 1, 3], [2, 0, 1, 3], [-3, 3, 6, 4]],
      ['#43301f', [-4, 7, 8, 1], [-3, 8, 6, 1], [-4, 2.5, 8, 0.5]],
      ['#ffe9a3', [-1, 4.5, 2, 1.5]],
    ],
  },
  end: {
    sky: '#1f1733', farHills: '#2c2147', nearHills: '#3d2e5e', surface: '#e8e6ae', soil: '#bcb884',
    isAlwaysDark: true, groundRelief: 2,
    plant: [
      ['#8d5fa6', [-0.5, 0, 1, 6], [-2.5, 2, 2, 1], [-2.5, 3, 1, 1], [0.5, 3, 2, 1], [1.5, 4, 1, 3]],
      ['#e2c6f2', [-0.5, 6, 1, 1], [-2.5, 4, 1, 1], [1.5, 7, 1, 1]],
    ],
    landmark: [['#0e0a18', [-2, 0, 4, 11]], ['#f29bf0', [-0.75, 12, 1.5, 1.5]]],
  },
};
