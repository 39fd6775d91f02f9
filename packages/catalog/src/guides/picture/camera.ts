import { BLOCK_SIZE, addVectors, getDotProduct, scaleVector } from '../geometry/vector.ts';
import type { Point, Vector } from '../geometry/vector.ts';
import type { Cell } from '../scene/types.ts';

// At an azimuth of exactly 45 degrees, a block would hide its diagonal neighbor.
const AZIMUTH = (38 * Math.PI) / 180;
const ELEVATION = (29 * Math.PI) / 180;

const MAX_SCALE = 5.2;

const SCREEN_RIGHT: Vector = [Math.cos(AZIMUTH), 0, -Math.sin(AZIMUTH)];
const SCREEN_DOWN: Vector = [
  Math.sin(AZIMUTH) * Math.sin(ELEVATION),
  -Math.cos(ELEVATION),
  Math.cos(AZIMUTH) * Math.sin(ELEVATION),
];
export const TOWARD_VIEWER: Vector = [
  Math.sin(AZIMUTH) * Math.cos(ELEVATION),
  Math.sin(ELEVATION),
  Math.cos(AZIMUTH) * Math.cos(ELEVATION),
];

/** Maps projected model units to picture units. */
export interface Camera {
  readonly scale: number;
  readonly offset: Point;
}

export interface Viewport {
  readonly center: Point;
  readonly width: number;
  readonly height: number;
}

export function projectVector(vector: Vector): Point {
  return [getDotProduct(vector, SCREEN_RIGHT), getDotProduct(vector, SCREEN_DOWN)];
}

/** Projects the cell's corner with the lowest x, y and z. */
export function projectCellCorner(cell: Cell): Point {
  return projectVector(scaleVector(cell, BLOCK_SIZE));
}

export function projectCellCenter(cell: Cell): Point {
  return projectCellCorner(addVectors(cell, [0.5, 0.5, 0.5]));
}

/** Returns the camera that centers `points` in `viewport` at the largest scale that fits. */
export function fitCamera(points: readonly Point[], viewport: Viewport): Camera {
  const xs = points.map((point) => point[0]);
  const ys = points.map((point) => point[1]);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    MAX_SCALE,
    viewport.width / (right - left),
    viewport.height / (bottom - top),
  );
  return {
    scale,
    offset: [
      viewport.center[0] - ((left + right) / 2) * scale,
      viewport.center[1] - ((top + bottom) / 2) * scale,
    ],
  };
}

export function applyCamera({ scale, offset }: Camera, point: Point): Point {
  return [point[0] * scale + offset[0], point[1] * scale + offset[1]];
}
