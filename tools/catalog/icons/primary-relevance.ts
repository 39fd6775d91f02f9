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

function preferMuted(sample: ColorSample): number {
  return 1 / (getChroma(sample.color) + 10);
}

/** The cork at the top of a bottle is often more vivid than the contents. */
function preferBottleContents(sample: ColorSample): number {
  return sample.y > 0.45 ? preferVivid(sample) : LOW_RELEVANCE;
}

function preferPetals(sample: ColorSample): number {
  const [red, green, blue] = sample.color;
  const isFoliage = green > 1.1 * red && green > 1.4 * blue;
  return (sample.y < 0.57 ? 1 : LOW_RELEVANCE) * (isFoliage ? 0.15 : 1);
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
      'spear',
      'pasta',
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
    shapes: [
      'casing',
      'wooden_casing',
      'encased_shaft',
      'encased_cogwheel',
      'bearing',
      'picture_frame',
    ],
    getRelevance: preferEdge,
  },
  {
    shapes: ['bucket', 'lens', 'alloy', 'electron_tube', 'pellet', 'quill_and_ink'],
    getRelevance: preferVivid,
  },
  { shapes: ['vial', 'bottle'], getRelevance: preferBottleContents },
  { shapes: ['card', 'tablet', 'module'], getRelevance: preferMuted },
];

/** Some shapes use the primary colour for one part, such as a tool's head, so it is measured there. */
export function findPrimaryRelevance(shape: ShapeName) {
  return RELEVANCE_RULES.find((rule) => rule.shapes.includes(shape))?.getRelevance;
}
