import type { ItemSource } from '@village-planner/catalog/source-file';
import type { Dimension } from './rules.ts';
import type { Vein } from './veins.ts';

const BAND_COUNT = 32;
const BEDROCK_DEPTH = 5;
/** Only mountains reach higher, so a peak above it is the best height only when it is the sole one. */
const MAX_COMMON_TERRAIN_Y = 128;
/** A wider peak is a range of equally good heights. */
const MAX_PEAK_WIDTH = 8;

export type OreHeights = Pick<ItemSource, 'minY' | 'maxY' | 'bestY' | 'bestRange' | 'densities'>;

/** Consecutive heights with the same density. */
interface Run {
  readonly minY: number;
  maxY: number;
  readonly density: number;
}

/** The game adds two uniform random numbers, which gives a trapezoid. */
function getVeinDensity({ minY, maxY, plateau, blockCount }: Vein, y: number): number {
  if (y < minY || y > maxY) return 0;
  const span = maxY - minY;
  const slopeWidth = Math.floor(Math.max(0, span - plateau) / 2);
  const combinationCount = Math.min(y - minY, maxY - y, slopeWidth) + 1;
  return (blockCount * combinationCount) / ((slopeWidth + 1) * (span - slopeWidth + 1));
}

/** An ore has one block for each kind of rock, and that block generates only in its rock. */
function hasHostRock(vein: Vein, blockId: string, { rockRanges }: Dimension, y: number): boolean {
  const hostTag = vein.hostTagByBlockId.get(blockId);
  if (!rockRanges || hostTag === undefined) return true;
  const range = rockRanges[hostTag];
  return range !== undefined && y >= range[0] && y <= range[1];
}

function findBestRun(
  heights: readonly number[],
  getDensity: (y: number) => number,
): Run | undefined {
  const runs: Run[] = [];
  for (const y of heights) {
    const lastRun = runs.at(-1);
    if (lastRun?.density === getDensity(y)) lastRun.maxY = y;
    else runs.push({ minY: y, maxY: y, density: getDensity(y) });
  }
  const peaks = runs
    .filter(
      ({ density }, index) =>
        density > Math.max(runs[index - 1]?.density ?? 0, runs[index + 1]?.density ?? 0),
    )
    .sort((left, right) => right.density - left.density);
  return peaks.find((peak) => peak.minY <= MAX_COMMON_TERRAIN_Y) ?? peaks[0];
}

function listHeights(minY: number, maxY: number): number[] {
  return Array.from({ length: maxY - minY + 1 }, (_, index) => minY + index);
}

function sampleBands(densities: readonly number[]): number[] {
  const bandCount = Math.min(BAND_COUNT, densities.length);
  const peakDensity = Math.max(...densities);
  const getStartIndex = (band: number) => Math.round((band * densities.length) / bandCount);
  return Array.from({ length: bandCount }, (_, band) => {
    const bandDensity = Math.max(...densities.slice(getStartIndex(band), getStartIndex(band + 1)));
    return Math.round((100 * bandDensity) / peakDensity);
  });
}

/** Where `veins` place any of `blockIds`. Undefined when they place none inside `dimension`. */
export function calculateOreHeights(
  veins: readonly Vein[],
  blockIds: readonly string[],
  dimension: Dimension,
): OreHeights | undefined {
  const getDensity = (y: number) =>
    veins
      .filter((vein) => blockIds.some((id) => hasHostRock(vein, id, dimension, y)))
      .reduce((sum, vein) => sum + getVeinDensity(vein, y), 0);

  const oreHeights = listHeights(dimension.minY, dimension.maxY).filter((y) => getDensity(y) > 0);
  const [minY, maxY] = [oreHeights[0], oreHeights.at(-1)];
  if (minY === undefined || maxY === undefined) return undefined;

  const heights = { minY, maxY, densities: sampleBands(listHeights(minY, maxY).map(getDensity)) };
  const best = findBestRun(
    listHeights(Math.max(minY, dimension.minY + BEDROCK_DEPTH), maxY),
    getDensity,
  );
  if (!best) return heights;
  return best.maxY - best.minY > MAX_PEAK_WIDTH
    ? { ...heights, bestRange: [best.minY, best.maxY] }
    : { ...heights, bestY: Math.floor((best.minY + best.maxY) / 2) };
}
