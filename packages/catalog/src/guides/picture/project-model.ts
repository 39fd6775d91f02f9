import { mixColors } from '../geometry/color.ts';
import type { Solid } from '../geometry/solids.ts';
import { addVectors, getBounds, getDotProduct, rotateVector } from '../geometry/vector.ts';
import type { Bounds, Direction, Point, Vector } from '../geometry/vector.ts';
import { PART_MODELS } from '../parts/part-models.ts';
import type { PartKind } from '../parts/part-models.ts';
import { TOWARD_VIEWER, projectVector } from './camera.ts';

interface ProjectedFace {
  readonly points: readonly Point[];
  readonly screenBounds: Bounds;
  readonly color: string;
  readonly layer: number;
}

interface ProjectedSolid {
  readonly faces: readonly ProjectedFace[];
  readonly bounds: Bounds;
  readonly screenBounds: Bounds;
}

interface ProjectedModel {
  readonly solids: readonly ProjectedSolid[];
  readonly bounds: Bounds;
  /** The top left and bottom right corners of the drawing. */
  readonly extent: readonly [Point, Point];
}

const PROJECTED_X_AXIS = projectVector([1, 0, 0]);
const PROJECTED_Z_AXIS = projectVector([0, 0, 1]);
const SHADE_STEP = 0.13;

const modelCache = new Map<string, ProjectedModel>();

/**
 * Measures a screen point across each of the three projected axes. Bounds in these coordinates are
 * hexagons, which enclose the outline of a box exactly.
 */
export function getHexagonalCoordinates([x, y]: Point): Vector {
  return [
    x * PROJECTED_X_AXIS[1] - y * PROJECTED_X_AXIS[0],
    x,
    x * PROJECTED_Z_AXIS[1] - y * PROJECTED_Z_AXIS[0],
  ];
}

/** Shades are quantized so that more faces share a color, and therefore a path. */
function shadeColor(color: string, [x, y]: Vector): string {
  const stepCount = Math.max(0, Math.round(1 + 0.9 * x - y));
  return mixColors(color, '#14121f', stepCount * SHADE_STEP);
}

function projectSolid(solid: Solid, facing: Direction): ProjectedSolid {
  const rotatedFaces = solid.map((face) => ({
    ...face,
    normal: rotateVector(face.normal, facing),
    vertices: face.vertices.map((vertex) =>
      addVectors(rotateVector(addVectors(vertex, [-8, -8, -8]), facing), [8, 8, 8]),
    ),
  }));
  const faces = rotatedFaces
    .filter((face) => getDotProduct(face.normal, TOWARD_VIEWER) > 0)
    .map(({ vertices, normal, color, layer }) => {
      const points = vertices.map(projectVector);
      const screenBounds = getBounds(points.map(getHexagonalCoordinates));
      return { points, screenBounds, color: shadeColor(color, normal), layer };
    });
  return {
    faces,
    bounds: getBounds(rotatedFaces.flatMap((face) => face.vertices)),
    screenBounds: getBounds(
      faces.flatMap(({ screenBounds }) => [screenBounds.min, screenBounds.max]),
    ),
  };
}

/** Returns the visible, shaded faces of a part at the origin. */
export function projectModel(kind: PartKind, facing: Direction): ProjectedModel {
  const cacheKey = `${kind} ${facing}`;
  const cached = modelCache.get(cacheKey);
  if (cached) return cached;

  const solids = PART_MODELS[kind].createSolids().map((solid) => projectSolid(solid, facing));
  const points = solids.flatMap((solid) => solid.faces.flatMap((face) => face.points));
  const { min, max } = getBounds(points.map(([x, y]) => [x, y, 0]));
  const bounds = getBounds(solids.flatMap((solid) => [solid.bounds.min, solid.bounds.max]));
  const model: ProjectedModel = {
    solids,
    bounds,
    extent: [
      [min[0], min[1]],
      [max[0], max[1]],
    ],
  };
  modelCache.set(cacheKey, model);
  return model;
}
