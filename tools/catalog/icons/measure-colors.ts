import { formatHexColor, mapChannels, scaleColor, type Rgb } from '../../icons/rendering/color.ts';
import type { IconColors } from '../../icons/rendering/palette.ts';

interface WeightedColor {
  readonly color: Rgb;
  readonly weight: number;
}

export interface ColorSample extends WeightedColor {
  /** Position in the texture, from 0 to 1. */
  readonly x: number;
  readonly y: number;
}

/** Colours closer than this count as shades of one material. */
const CLUSTER_RADIUS = 42;
const HISTOGRAM_BIN_WIDTH = 12;
const MIN_ACCENT_CHROMA = 40;

function getLuma([red, green, blue]: Rgb): number {
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}

export function getChroma(color: Rgb): number {
  return Math.max(...color) - Math.min(...color);
}

/** Discounts luma, because shading changes it much more than it changes hue. */
function getColorDistance(left: Rgb, right: Rgb): number {
  const [red, green, blue] = mapChannels((channel) => left[channel] - right[channel]);
  return Math.hypot(0.7 * getLuma([red, green, blue]), red - green, (red + green) / 2 - blue);
}

function averageColors(colors: readonly WeightedColor[]): WeightedColor {
  const weight = colors.reduce((sum, entry) => sum + entry.weight, 0);
  const color = mapChannels(
    (channel) =>
      colors.reduce((sum, entry) => sum + entry.color[channel] * entry.weight, 0) / weight,
  );
  return { color, weight };
}

/** Returns the mean of the heaviest cluster, after multiplying each weight by `getRelevance`. */
function findDominantColor(
  samples: readonly ColorSample[],
  getRelevance: (sample: ColorSample) => number,
): Rgb | undefined {
  const relevantColors = samples
    .map((sample) => ({ color: sample.color, weight: sample.weight * getRelevance(sample) }))
    .filter(({ weight }) => weight > 0);
  const histogram = Map.groupBy(relevantColors, ({ color }) =>
    color.map((value) => Math.floor(value / HISTOGRAM_BIN_WIDTH)).join(),
  );
  const bins = [...histogram.values()].map(averageColors);
  const clusters = bins.map((center) =>
    averageColors(bins.filter((bin) => getColorDistance(bin.color, center.color) < CLUSTER_RADIUS)),
  );
  return clusters.sort((left, right) => right.weight - left.weight)[0]?.color;
}

/** A flat item's dark outline and pale highlights would otherwise outweigh its material. */
export function emphasizeMidtones(sample: ColorSample): ColorSample {
  const outlineFactor = Math.min(1, 0.1 + Math.max(...sample.color) / 190) ** 2;
  const chromaFactor = 1 + getChroma(sample.color) / 80;
  return { ...sample, weight: sample.weight * outlineFactor * chromaFactor };
}

/**
 * Reduces `samples` to the main colour, the main colour unlike it, and the most vivid colour.
 * `getPrimaryRelevance` must be positive. Returns undefined when `samples` is empty.
 */
export function measureColors(
  samples: readonly ColorSample[],
  getPrimaryRelevance: (sample: ColorSample) => number = () => 1,
): IconColors | undefined {
  const primary = findDominantColor(samples, getPrimaryRelevance);
  if (!primary) return undefined;
  const secondary =
    findDominantColor(samples, ({ color }) => getColorDistance(color, primary) - CLUSTER_RADIUS) ??
    scaleColor(primary, 0.75);
  const accent =
    findDominantColor(
      samples,
      ({ color }) => Math.max(0, getChroma(color) - MIN_ACCENT_CHROMA) ** 2,
    ) ?? secondary;
  return [formatHexColor(primary), formatHexColor(secondary), formatHexColor(accent)];
}
