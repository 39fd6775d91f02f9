import { hashString } from '../../../ui/hash-string.ts';
import type { Appearance, BiomeId } from '../../../ui/theme/palettes.ts';
import { BIOME_SCENERY, type Sprite } from './biome-scenery.ts';

/** The drawing's size in cells. A view shows its middle, and more of it the wider it is. */
export const SKYLINE_WIDTH = 480;
export const SKYLINE_HEIGHT = 22;

const PLOT_WIDTH = 12;
const HILL_COLUMN_WIDTH = 4;
const CLOUD_SPACING = 40;
const STAR_SPACING = 7;
const PLANT_PROBABILITY = 0.55;
const NIGHT_RGB = [16, 22, 44];
const NIGHT_STRENGTH = { sky: 0.86, farHills: 0.78, nearHills: 0.68, foreground: 0.28 };

interface SkylineLayer {
  color: string;
  path: string;
}

/** Returns a number in [0, 1) that depends only on the world and `key`. */
type Random = (key: string) => number;

function blendWithNight(color: string, strength: number) {
  const channels = NIGHT_RGB.map((nightChannel, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);
    return Math.round(channel + (nightChannel - channel) * strength);
  });
  return `rgb(${channels.join(', ')})`;
}

function createShader(biomeId: BiomeId, appearance: Appearance) {
  const isNight = appearance === 'dark' && !BIOME_SCENERY[biomeId].isAlwaysDark;
  return (color: string, depth: keyof typeof NIGHT_STRENGTH) =>
    isNight ? blendWithNight(color, NIGHT_STRENGTH[depth]) : color;
}

export function getSky(biomeId: BiomeId, appearance: Appearance) {
  const { sky, isAlwaysDark } = BIOME_SCENERY[biomeId];
  return {
    color: createShader(biomeId, appearance)(sky, 'sky'),
    /** The appearance whose text is legible on this sky. */
    appearance: isAlwaysDark ? 'dark' : appearance,
  };
}

function drawRectangle(left: number, bottom: number, width: number, height: number) {
  return `M${left} ${SKYLINE_HEIGHT - bottom}v${-height}h${width}v${height}z`;
}

function drawTerrain(heights: readonly number[]) {
  const columnWidth = SKYLINE_WIDTH / heights.length;
  const steps = heights.map((height) => `V${SKYLINE_HEIGHT - height}h${columnWidth}`);
  return `M0 ${SKYLINE_HEIGHT}${steps.join('')}V${SKYLINE_HEIGHT}z`;
}

function mapColumns<Value>(columnWidth: number, getValue: (index: number) => Value): Value[] {
  return Array.from({ length: SKYLINE_WIDTH / columnWidth }, (_, index) => getValue(index));
}

/** Two sine waves of random phase, rounded to whole cells. */
function createHillHeights(random: Random, name: string, baseHeight: number) {
  const longPhase = random(`${name} long`) * 2 * Math.PI;
  const shortPhase = random(`${name} short`) * 2 * Math.PI;
  return mapColumns(HILL_COLUMN_WIDTH, (index) =>
    Math.round(baseHeight + 2 * Math.sin(index / 3 + longPhase) + Math.sin(index + shortPhase)),
  );
}

function drawClouds(random: Random) {
  return mapColumns(CLOUD_SPACING, (index) => {
    const left = index * CLOUD_SPACING + 23 + Math.floor(random(`cloud x ${index}`) * 18);
    const bottom = 15 + Math.floor(random(`cloud y ${index}`) * 4);
    return drawRectangle(left, bottom, 10, 1.5) + drawRectangle(left + 2, bottom + 1.5, 5, 1);
  }).join('');
}

function drawStars(random: Random) {
  return mapColumns(STAR_SPACING, (index) => {
    const left = Math.floor((index + random(`star x ${index}`)) * STAR_SPACING);
    return drawRectangle(left, 11 + Math.floor(random(`star y ${index}`) * 10), 0.5, 0.5);
  }).join('');
}

/** Draws `sprite` in the middle of each plot. */
function drawSprites(sprite: Sprite, plots: readonly { index: number; height: number }[]) {
  return sprite.map(([color, ...blocks]) => ({
    color,
    path: plots
      .flatMap((plot) =>
        blocks.map(([left, bottom, width, height]) =>
          drawRectangle(
            (plot.index + 0.5) * PLOT_WIDTH + left,
            plot.height + bottom,
            width,
            height,
          ),
        ),
      )
      .join(''),
  }));
}

function drawForeground(random: Random, biomeId: BiomeId): SkylineLayer[] {
  const { surface, soil, groundRelief, plant, landmark } = BIOME_SCENERY[biomeId];
  const plots = mapColumns(PLOT_WIDTH, (index) => ({
    index,
    height: 4 + Math.floor(random(`ground ${index}`) * (groundRelief + 1)),
  }));
  const landmarkIndex = plots.length / 2 - 2 + Math.floor(random('landmark') * 3);
  const plantedPlots = plots.filter(
    ({ index }) => index !== landmarkIndex && random(`plant ${index}`) < PLANT_PROBABILITY,
  );
  return [
    ...drawSprites(plant, plantedPlots),
    ...drawSprites(landmark, plots.slice(landmarkIndex, landmarkIndex + 1)),
    { color: surface, path: drawTerrain(plots.map(({ height }) => height)) },
    { color: soil, path: drawTerrain(plots.map(({ height }) => height - 1.5)) },
  ];
}

/** The layers of a world's skyline, back to front. Equal arguments give an equal drawing. */
export function createSkyline(
  worldId: string,
  biomeId: BiomeId,
  appearance: Appearance,
): SkylineLayer[] {
  const seed = hashString(worldId);
  const random: Random = (key) => hashString(`${key} ${seed}`) / 2 ** 32;
  const scenery = BIOME_SCENERY[biomeId];
  const shade = createShader(biomeId, appearance);
  const sun = {
    color: '#fffdf0',
    path: drawRectangle(SKYLINE_WIDTH / 2 + 12 + Math.floor(random('sun') * 6), 16, 4, 4),
  };

  return [
    getSky(biomeId, appearance).appearance === 'dark'
      ? { color: 'rgba(255, 240, 220, 0.6)', path: drawStars(random) }
      : { color: 'rgba(255, 255, 255, 0.7)', path: drawClouds(random) },
    ...(scenery.isAlwaysDark ? [] : [sun]),
    {
      color: shade(scenery.farHills, 'farHills'),
      path: drawTerrain(createHillHeights(random, 'far', 12)),
    },
    {
      color: shade(scenery.nearHills, 'nearHills'),
      path: drawTerrain(createHillHeights(random, 'near', 9)),
    },
    ...drawForeground(random, biomeId).map(({ color, path }) => ({
      color: shade(color, 'foreground'),
      path,
    })),
  ];
}
