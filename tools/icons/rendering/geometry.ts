import type { Material } from './material.ts';

/** A block spans 0 to 16. `x` points out of its side, `y` up and `z` out of its front. */
export type Vector = readonly [x: number, y: number, z: number];
type Axis = 'x' | 'y' | 'z';

export const BLOCK_SIZE = 16;
const BLOCK_CENTER: Vector = [8, 8, 8];

/** The points whose dot product with `normal` is at most `offset`. */
interface HalfSpace {
  readonly normal: Vector;
  readonly offset: number;
}

/** A convex polyhedron: the intersection of its half-spaces. */
export interface Part {
  readonly halfSpaces: readonly HalfSpace[];
  readonly material: Material;
}

export function getDotProduct(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

/** Returns a vector with the component `axial` along `axis` and length `radial` across it. */
function createAxisVector(axis: Axis, axial: number, radial = 0, angle = 0): Vector {
  const cosine = radial * Math.cos(angle);
  const sine = radial * Math.sin(angle);
  if (axis === 'x') return [axial, sine, cosine];
  return axis === 'y' ? [cosine, axial, sine] : [cosine, sine, axial];
}

function createAxisBounds(axis: Axis, start: number, end: number): HalfSpace[] {
  return [
    { normal: createAxisVector(axis, -1), offset: -start },
    { normal: createAxisVector(axis, 1), offset: end },
  ];
}

function createTangent(center: Vector, normal: Vector, distance: number): HalfSpace {
  return { normal, offset: getDotProduct(normal, center) + distance };
}

export function createBox(from: Vector, to: Vector, material: Material): Part {
  const halfSpaces = [
    ...createAxisBounds('x', from[0], to[0]),
    ...createAxisBounds('y', from[1], to[1]),
    ...createAxisBounds('z', from[2], to[2]),
  ];
  return { halfSpaces, material };
}

type Range = readonly [start: number, end: number];

/** A box with a square footprint of side `width`, centred on the block's vertical axis. */
export function createLayer(width: number, [bottom, top]: Range, material: Material): Part {
  const inset = (BLOCK_SIZE - width) / 2;
  return createBox([inset, bottom, inset], [inset + width, top, inset + width], material);
}

const CYLINDER_SIDE_COUNT = 8;

/** An octagonal cylinder through the block's centre. A pair of radii makes it a cone. */
export function createCylinder(
  axis: Axis,
  radius: number | Range,
  [start, end]: Range,
  material: Material,
): Part {
  const [startRadius, endRadius] = typeof radius === 'number' ? [radius, radius] : radius;
  const slope = (endRadius - startRadius) / (end - start);
  const centerRadius = startRadius + slope * (BLOCK_SIZE / 2 - start);
  const sides = Array.from({ length: CYLINDER_SIDE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CYLINDER_SIDE_COUNT;
    return createTangent(BLOCK_CENTER, createAxisVector(axis, -slope, 1, angle), centerRadius);
  });
  return { halfSpaces: [...createAxisBounds(axis, start, end), ...sides], material };
}

interface RadialPattern {
  readonly count: number;
  readonly radii: Range;
  readonly width: number;
}

/** Boxes arranged evenly around `axis`: spokes, teeth, paddles or the segments of a rim. */
export function createRadialBoxes(
  axis: Axis,
  { count, radii: [innerRadius, outerRadius], width }: RadialPattern,
  [start, end]: Range,
  material: Material,
): Part[] {
  return Array.from({ length: count }, (_, index) => {
    const sides = [outerRadius, width / 2, -innerRadius, width / 2].map((distance, quarter) => {
      const angle = 2 * Math.PI * (index / count + quarter / 4);
      return createTangent(BLOCK_CENTER, createAxisVector(axis, 0, 1, angle), distance);
    });
    return { halfSpaces: [...createAxisBounds(axis, start, end), ...sides], material };
  });
}

/** The four walls, two units thick, of an open container with a square footprint. */
export function createWalls(width: number, heights: Range, material: Material): Part[] {
  const radii = [width / 2 - 2, width / 2] as const;
  return createRadialBoxes('y', { count: 4, radii, width }, heights, material);
}

export function translatePart(part: Part, translation: Vector): Part {
  const halfSpaces = part.halfSpaces.map(({ normal, offset }) =>
    createTangent(translation, normal, offset),
  );
  return { ...part, halfSpaces };
}
