import { mixColors } from './color.ts';
import {
  addVectors,
  getBounds,
  getCirclePoint,
  getDotProduct,
  mapPlanePoint,
  scaleVector,
} from './vector.ts';
import type { Axis, Direction, Point, Vector } from './vector.ts';

export interface Face {
  readonly vertices: readonly Vector[];
  readonly normal: Vector;
  readonly color: string;
  /** Paint order within the solid. Faces of one layer do not cover each other. */
  readonly layer: number;
}

/** The unit of depth sorting: faces in ascending `layer` order. */
export type Solid = readonly Face[];
export type Polygon = readonly Point[];
export type Decal = readonly [color: string, polygon: Polygon];
/** Start and end along an axis, ascending. */
export type Span = readonly [number, number];

export const BLOCK_CENTER: Point = [8, 8];
export const WALLS: readonly Direction[] = ['south', 'east', 'north', 'west'];
export const ALL_SIDES: readonly Direction[] = [...WALLS, 'up', 'down'];

function createFace(vertices: Vector[], outward: Vector, color: string, layer: number): Face {
  // Newell's method.
  let normal: Vector = [0, 0, 0];
  vertices.forEach(([x, y, z], index) => {
    const [nextX, nextY, nextZ] = vertices[(index + 1) % vertices.length] as Vector;
    normal = addVectors(normal, [
      (y - nextY) * (z + nextZ),
      (z - nextZ) * (x + nextX),
      (x - nextX) * (y + nextY),
    ]);
  });
  const sign = getDotProduct(normal, outward) < 0 ? -1 : 1;
  return {
    vertices: sign < 0 ? [...vertices].reverse() : vertices,
    normal: scaleVector(normal, sign / Math.hypot(...normal)),
    color,
    layer,
  };
}

/** Joins two counterclockwise profiles that have the same number of points. */
function createLoft(
  color: string,
  axis: Axis,
  [start, end]: Span,
  startProfile: Polygon,
  endProfile: Polygon,
): Solid {
  const startRing = startProfile.map((point) => mapPlanePoint(axis, point, start));
  const endRing = endProfile.map((point) => mapPlanePoint(axis, point, end));
  const sides = startProfile.map(([u, v], index) => {
    const nextIndex = (index + 1) % startProfile.length;
    const [nextU, nextV] = startProfile[nextIndex] as Point;
    const vertices = [startRing[index], startRing[nextIndex], endRing[nextIndex], endRing[index]];
    return createFace(
      vertices as Vector[],
      mapPlanePoint(axis, [nextV - v, u - nextU], 0),
      color,
      0,
    );
  });
  return [
    ...sides,
    createFace(startRing, mapPlanePoint(axis, [0, 0], -1), color, 1),
    createFace(endRing, mapPlanePoint(axis, [0, 0], 1), color, 1),
  ];
}

export function createRectangle(minU: number, minV: number, maxU: number, maxV: number): Polygon {
  return [
    [minU, minV],
    [maxU, minV],
    [maxU, maxV],
    [minU, maxV],
  ];
}

export function createTriangle(first: Point, second: Point, third: Point): Polygon {
  return [first, second, third];
}

/** A regular polygon with a flat top. `radius` is measured to the middle of a side. */
export function createDisc(radius: number, center = BLOCK_CENTER, sideCount = 8): Polygon {
  const cornerRadius = radius / Math.cos(Math.PI / sideCount);
  return Array.from({ length: sideCount }, (_, index) =>
    getCirclePoint(center, cornerRadius, ((index + 0.5) * 360) / sideCount),
  );
}

/** A rectangle of the given `width` around the segment from `start` to `end`. */
export function createStrip(start: Point, end: Point, width: number): Polygon {
  const scale = width / 2 / Math.hypot(end[0] - start[0], end[1] - start[1]);
  const offsetU = (end[1] - start[1]) * scale;
  const offsetV = (start[0] - end[0]) * scale;
  return [
    [start[0] + offsetU, start[1] + offsetV],
    [end[0] + offsetU, end[1] + offsetV],
    [end[0] - offsetU, end[1] - offsetV],
    [start[0] - offsetU, start[1] - offsetV],
  ];
}

/** Extrudes a counterclockwise `profile` along `axis`. */
export function createPrism(color: string, axis: Axis, span: Span, profile: Polygon): Solid {
  return createLoft(color, axis, span, profile, profile);
}

export function createBox(
  color: string,
  min: Vector = [0, 0, 0],
  max: Vector = [16, 16, 16],
): Solid {
  return createPrism(color, 'z', [min[2], max[2]], createRectangle(min[0], min[1], max[0], max[1]));
}

export function createCylinder(
  color: string,
  axis: Axis,
  span: Span,
  radius: number,
  center = BLOCK_CENTER,
): Solid {
  return createPrism(color, axis, span, createDisc(radius, center));
}

export function createCone(
  color: string,
  axis: Axis,
  span: Span,
  [startRadius, endRadius]: readonly [number, number],
  sideCount = 4,
): Solid {
  return createLoft(
    color,
    axis,
    span,
    createDisc(startRadius, BLOCK_CENTER, sideCount),
    createDisc(endRadius, BLOCK_CENTER, sideCount),
  );
}

/** Darkens a prism's side faces, so that a toothed profile stays legible at a small size. */
export function darkenSides(prism: Solid): Solid {
  return prism.map((face) =>
    face.layer === 0 ? { ...face, color: mixColors(face.color, '#000000', 0.35) } : face,
  );
}

/** Teeth are offset by a quarter pitch, so that those of two adjacent gears interleave. */
export function createGear(
  color: string,
  axis: Axis,
  span: Span,
  radius: number,
  toothCount: number,
  center = BLOCK_CENTER,
): Solid {
  const pitch = 360 / toothCount;
  const rootRadius = radius - Math.min(3, (radius * 3) / toothCount);
  const profile = Array.from({ length: toothCount }, (_, index) => (index + 0.25) * pitch).flatMap(
    (degrees) => [
      getCirclePoint(center, rootRadius, degrees - pitch * 0.28),
      getCirclePoint(center, radius, degrees - pitch * 0.19),
      getCirclePoint(center, radius, degrees + pitch * 0.19),
      getCirclePoint(center, rootRadius, degrees + pitch * 0.28),
    ],
  );
  return darkenSides(createPrism(color, axis, span, profile));
}

function getSidePlane(solid: Solid, side: Direction): { axis: Axis; offset: number; sign: number } {
  const { min, max } = getBounds(solid.flatMap((face) => face.vertices));
  switch (side) {
    case 'east':
      return { axis: 'x', offset: max[0], sign: 1 };
    case 'west':
      return { axis: 'x', offset: min[0], sign: -1 };
    case 'up':
      return { axis: 'y', offset: max[1], sign: 1 };
    case 'down':
      return { axis: 'y', offset: min[1], sign: -1 };
    case 'south':
      return { axis: 'z', offset: max[2], sign: 1 };
    case 'north':
      return { axis: 'z', offset: min[2], sign: -1 };
  }
}

/** Paints flat polygons, in order, on the given sides of the solid's bounding box. */
export function addDecals(solid: Solid, sides: readonly Direction[], ...decals: Decal[]): Solid {
  let layer = Math.max(...solid.map((face) => face.layer));
  const planes = sides.map((side) => getSidePlane(solid, side));
  const faces = decals.flatMap(([color, polygon], index) => {
    // Consecutive decals of one color share a layer, and therefore a path.
    if (color !== decals[index - 1]?.[0]) layer += 1;
    return planes.map(({ axis, offset, sign }) => {
      const vertices = polygon.map((point) => mapPlanePoint(axis, point, offset));
      return createFace(vertices, mapPlanePoint(axis, [0, 0], sign), color, layer);
    });
  });
  return [...solid, ...faces];
}

/** A box with an inset panel on each side. */
export function createFramedBox(
  frameColor: string,
  panelColor: string,
  min: Vector = [0, 0, 0],
  max: Vector = [16, 16, 16],
): Solid {
  const [minX, minY, minZ] = addVectors(min, [1.8, 1.8, 1.8]);
  const [maxX, maxY, maxZ] = addVectors(max, [-1.8, -1.8, -1.8]);
  let solid = createBox(frameColor, min, max);
  solid = addDecals(
    solid,
    ['south', 'north'],
    [panelColor, createRectangle(minX, minY, maxX, maxY)],
  );
  solid = addDecals(solid, ['east', 'west'], [panelColor, createRectangle(minZ, minY, maxZ, maxY)]);
  return addDecals(solid, ['up', 'down'], [panelColor, createRectangle(minX, minZ, maxX, maxZ)]);
}
