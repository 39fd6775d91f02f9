/** `[x, y, z]`: x points east (right on screen), y up and z south (left on screen). */
export type Vector = readonly [number, number, number];
export type Point = readonly [number, number];
export type Axis = 'x' | 'y' | 'z';
export type Direction = 'south' | 'east' | 'north' | 'west' | 'up' | 'down';

export interface Bounds {
  readonly min: Vector;
  readonly max: Vector;
}

/** Model units along the edge of one block. */
export const BLOCK_SIZE = 16;

export function addVectors(left: Vector, right: Vector): Vector {
  return [left[0] + right[0], left[1] + right[1], left[2] + right[2]];
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function getDotProduct(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

export function getBounds(vectors: readonly Vector[]): Bounds {
  const xs = vectors.map((vector) => vector[0]);
  const ys = vectors.map((vector) => vector[1]);
  const zs = vectors.map((vector) => vector[2]);
  return {
    min: [Math.min(...xs), Math.min(...ys), Math.min(...zs)],
    max: [Math.max(...xs), Math.max(...ys), Math.max(...zs)],
  };
}

/** Maps a point of the plane normal to `axis` into space. The planes are (z, y), (x, z), (x, y). */
export function mapPlanePoint(axis: Axis, [u, v]: Point, offset: number): Vector {
  if (axis === 'x') return [offset, v, u];
  if (axis === 'y') return [u, offset, v];
  return [u, v, offset];
}

/** Applies the rotation about the origin that turns south into `facing`. */
export function rotateVector([x, y, z]: Vector, facing: Direction): Vector {
  switch (facing) {
    case 'south':
      return [x, y, z];
    case 'east':
      return [z, y, -x];
    case 'north':
      return [-x, y, -z];
    case 'west':
      return [-z, y, x];
    case 'up':
      return [x, z, -y];
    case 'down':
      return [x, -z, y];
  }
}

export function getCirclePoint(center: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [center[0] + radius * Math.cos(radians), center[1] + radius * Math.sin(radians)];
}
