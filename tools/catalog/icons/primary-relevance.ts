import type { ShapeName } from '../../icons/shapes/index.ts';
import { getChroma, type ColorSample } from './measure-colors.ts';

const LOW_RELEVANCE = 0.03;

function preferTop({ y }: ColorSample): number {
  return y < 0.42 ? 1 : LOW_RELEVANCE;
}

function preferCenter({ x, y }: ColorSample): number {
  return Math.hypot(x - 0.5, y - 0.5) < 0.2 ? 1 : LOW_RELEVANCE;
}

function preferEdge({ x, y }: ColorSample): number {
  return Math.min(x, y, 1 - x, 1 - y) < 0.125 ? 1 : LOW_RELEVANCE;
}

function preferVivid({ color }: ColorSample): number {
  return (getChroma(color) + 10) ** 2;
}

function preferPetals(sample: ColorSample): number {
  const [red, green, blue] = sample.color;
  const isFoliage = green > 1.1 * red && green > 1.4 * blue;
  return preferTop({ ...sample, y: sample.y - 0.15 }) * (isFoliage ? 0.15 : 1);
}

interface RelevanceRule {
  readonly shapes: readonly ShapeName[];
  readonly getRelevance: (sample: ColorSample) => number;
}

const RELEVANCE_RULES: readonly RelevanceRule[] = [
  {
    shapes: [
      'sword',
      'greatsword',
      'dagger',
      'pickaxe',
      'axe',
      'shovel',
      'hoe',
      'paxel',
      'hammer',
      'scythe',
      'trident',
      'arrow',
      'shears',
      'wrench',
      'sapling',
      'mushroom',
      'turf',
      'cake',
    ],
    getRelevance: preferTop,
  },
  {
    shapes: [
      'flower',
      'daisy',
      'bell_flower',
      'spike_flower',
      'tulip',
      'tall_flower',
      'glowing_flower',
      'floating_flower',
    ],
    getRelevance: preferPetals,
  },
  {
    shapes: ['core', 'focus', 'soup', 'cup', 'shield', 'melon_slice', 'lamp', 'jar'],
    getRelevance: preferCenter,
  },
  {
    shapes: ['casing', 'encased_shaft', 'encased_cogwheel', 'bearing', 'picture_frame'],
    getRelevance: preferEdge,
  },
  {
    shapes: [
      'bucket',
      'lens',
      'vial',
      'bottle',
      'alloy',
      'electron_tube',
      'pellet',
      'quill_and_ink',
    ],
    getRelevance: preferVivid,
  },
];

/** Some shapes use the primary colour for one part, such as a tool's head, so it is measured there. */
export function findPrimaryRelevance(shape: ShapeName) {
  return RELEVANCE_RULES.find((rule) => rule.shapes.includes(shape))?.getRelevance;
}
