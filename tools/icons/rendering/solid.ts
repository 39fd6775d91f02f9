import { ICON_SIZE } from '../../../packages/catalog/src/icons/atlas-layout.ts';
import { BLOCK_SIZE, createLayer, getDotProduct, type Part, type Vector } from './geometry.ts';
import {
  FACE_HEIGHTS,
  FACE_WIDTH,
  sampleMaterial,
  type Face,
  type Material,
  type Texel,
} from './material.ts';
import { createShape, type Shape, type ShapePixel } from './shape.ts';

/** The projection gives a block the same 28 x 30 outline as the base game's icons. */
const HORIZONTAL_SCALE = FACE_WIDTH / BLOCK_SIZE;
const ORIGIN_ROW = 17;
const DIRECTION_TO_VIEWER: Vector = [1, HORIZONTAL_SCALE, 1];

/** A pixel this far behind its neighbour is darkened, which separates overlapping parts. */
const OCCLUSION_DEPTH = 2.5;
const OCCLUSION_BRIGHTNESS = 0.8;

interface Intersection {
  /** Grows towards the viewer. */
  readonly depth: number;
  readonly normal: Vector;
}

function intersectPart(rayOrigin: Vector, part: Part): Intersection | undefined {
  let front: Intersection = { depth: Infinity, normal: DIRECTION_TO_VIEWER };
  let backDepth = -Infinity;
  for (const { normal, offset } of part.halfSpaces) {
    const alignment = getDotProduct(normal, DIRECTION_TO_VIEWER);
    const depth = (offset - getDotProduct(normal, rayOrigin)) / alignment;
    if (alignment < 0) backDepth = Math.max(backDepth, depth);
    else if (depth < front.depth) front = { depth, normal };
  }
  return front.depth > backDepth ? front : undefined;
}

function createTexel(face: Face, horizontal: number, vertical: number): Texel {
  return {
    face,
    u: Math.floor((horizontal * FACE_WIDTH) / BLOCK_SIZE),
    v: Math.floor((vertical * FACE_HEIGHTS[face]) / BLOCK_SIZE),
  };
}

/** Projects the intersection onto the block face that its surface is most nearly parallel to. */
function getTexel(rayOrigin: Vector, { depth, normal }: Intersection): Texel {
  const x = rayOrigin[0] + depth * DIRECTION_TO_VIEWER[0];
  const y = rayOrigin[1] + depth * DIRECTION_TO_VIEWER[1];
  const z = rayOrigin[2] + depth * DIRECTION_TO_VIEWER[2];
  // The margin keeps rounding errors from deciding the face of a 45-degree surface.
  const isDominant = (component: number) => Math.abs(component) > 0.72 * Math.hypot(...normal);
  if (isDominant(normal[1])) return createTexel('top', x, z);
  if (isDominant(normal[0])) return createTexel('side', BLOCK_SIZE - z, BLOCK_SIZE - y);
  return createTexel('front', x, BLOCK_SIZE - y);
}

function getLighting(normal: Vector): number {
  const [x, y, z] = normal;
  const axisBrightness: Vector = [x > 0 ? 0.56 : 0.95, y > 0 ? 1 : 0.4, z > 0 ? 0.8 : 0.45];
  return getDotProduct([x * x, y * y, z * z], axisBrightness) / getDotProduct(normal, normal);
}

function castRay(parts: readonly Part[], column: number, row: number) {
  const x = (column + 0.5 - ICON_SIZE / 2) / (2 * HORIZONTAL_SCALE);
  const rayOrigin: Vector = [x, ORIGIN_ROW - row - 0.5, -x];
  let nearest: (ShapePixel & { depth: number }) | undefined;
  for (const part of parts) {
    const intersection = intersectPart(rayOrigin, part);
    if (!intersection || (nearest && intersection.depth < nearest.depth)) continue;
    const pixel = sampleMaterial(part.material, getTexel(rayOrigin, intersection));
    if (!pixel) continue;
    const brightness = pixel.brightness * getLighting(intersection.normal);
    nearest = { symbol: pixel.symbol, brightness, depth: intersection.depth };
  }
  return nearest;
}

/** Draws `parts` in isometric view. Where two surfaces coincide, the later part shows. */
export function drawSolid(...parts: Part[]): Shape {
  const indexes = [...Array(ICON_SIZE).keys()];
  const hits = indexes.map((row) => indexes.map((column) => castRay(parts, column, row)));
  return createShape((x, y) => {
    const hit = hits[y]?.[x];
    if (!hit) return undefined;
    const isOccluded = [hits[y - 1]?.[x], hits[y]?.[x - 1], hits[y]?.[x + 1]].some(
      (neighbor) => neighbor && neighbor.depth - hit.depth > OCCLUSION_DEPTH,
    );
    const brightness = hit.brightness * (isOccluded ? OCCLUSION_BRIGHTNESS : 1);
    return { symbol: hit.symbol, brightness };
  });
}

export function drawCube(material: Material): Shape {
  return drawSolid(createLayer(BLOCK_SIZE, [0, BLOCK_SIZE], material));
}
