import { mixColors } from '../geometry/color.ts';
import { BLOCK_SIZE, addVectors, scaleVector } from '../geometry/vector.ts';
import type { Bounds, Vector } from '../geometry/vector.ts';
import type { Part } from '../scene/types.ts';
import { applyCamera, projectCellCorner } from './camera.ts';
import type { Camera } from './camera.ts';
import { hasOverlap, sortByDepth } from './depth-sort.ts';
import type { Palette } from './palette.ts';
import { createStroke, formatPolygon } from './path-data.ts';
import { getHexagonalCoordinates, projectModel } from './project-model.ts';
import type { PathShape } from './types.ts';

interface SceneFace {
  readonly pathData: string;
  readonly screenBounds: Bounds;
  readonly color: string;
  readonly layer: number;
}

interface SceneSolid {
  readonly faces: readonly SceneFace[];
  readonly bounds: Bounds;
  readonly screenBounds: Bounds;
  readonly part: Part;
}

/** Solids in back-to-front order, each with the solids that it covers. */
type SortedSolids = Map<SceneSolid, SceneSolid[]>;

const EDGE_WIDTH = 0.6;
const EDGE_DARKNESS = 0.38;
const HIGHLIGHT_WIDTH = 7;

function translateBounds({ min, max }: Bounds, offset: Vector): Bounds {
  return { min: addVectors(min, offset), max: addVectors(max, offset) };
}

function getSceneSolids(part: Part, camera: Camera): SceneSolid[] {
  const origin = projectCellCorner(part.cell);
  const screenOffset = getHexagonalCoordinates(origin);
  const partCamera = { scale: camera.scale, offset: applyCamera(camera, origin) };
  return projectModel(part.kind, part.facing).solids.map((solid) => ({
    part,
    bounds: translateBounds(solid.bounds, scaleVector(part.cell, BLOCK_SIZE)),
    screenBounds: translateBounds(solid.screenBounds, screenOffset),
    faces: solid.faces.map((face) => ({
      pathData: formatPolygon(face.points.map((point) => applyCamera(partCamera, point))),
      screenBounds: translateBounds(face.screenBounds, screenOffset),
      color: face.color,
      layer: face.layer,
    })),
  }));
}

/**
 * Each path is a native view on a phone. A face therefore joins the earliest path of its color
 * that is painted after every face that it covers.
 */
function batchFaces(solids: SortedSolids): PathShape[] {
  const colors: string[] = [];
  const pathData: string[] = [];
  const pathIndices = new Map<SceneFace, number>();
  for (const [solid, coveredSolids] of solids) {
    const coveredFaces = coveredSolids.flatMap((covered) => covered.faces);
    for (const face of solid.faces) {
      const lowerFaces = solid.faces.filter((other) => other.layer < face.layer);
      let firstAllowedIndex = 0;
      for (const other of coveredFaces.concat(lowerFaces)) {
        if (!hasOverlap(face.screenBounds, other.screenBounds)) continue;
        firstAllowedIndex = Math.max(firstAllowedIndex, (pathIndices.get(other) ?? -1) + 1);
      }
      const existingIndex = colors.indexOf(face.color, firstAllowedIndex);
      const pathIndex = existingIndex === -1 ? colors.length : existingIndex;
      colors[pathIndex] = face.color;
      pathData[pathIndex] = (pathData[pathIndex] ?? '') + face.pathData;
      pathIndices.set(face, pathIndex);
    }
  }
  return colors.map((fill, index) => ({
    d: pathData[index] as string,
    fill,
    stroke: mixColors(fill, '#000000', EDGE_DARKNESS),
    strokeWidth: EDGE_WIDTH,
  }));
}

/** Draws the parts back to front, with one outline around all of `highlightedParts`. */
export function drawParts(
  parts: readonly Part[],
  highlightedParts: ReadonlySet<Part>,
  camera: Camera,
  palette: Palette,
): PathShape[] {
  const underOutline: SortedSolids = new Map();
  const overOutline: SortedSolids = new Map();
  let outlineData = '';
  for (const [solid, coveredSolids] of sortByDepth(
    parts.flatMap((part) => getSceneSolids(part, camera)),
  )) {
    const isHighlighted = highlightedParts.has(solid.part);
    if (isHighlighted) outlineData += solid.faces.map((face) => face.pathData).join('');
    const isOverOutline =
      isHighlighted || coveredSolids.some((covered) => overOutline.has(covered));
    (isOverOutline ? overOutline : underOutline).set(solid, coveredSolids);
  }
  return [
    ...batchFaces(underOutline),
    createStroke(outlineData, palette.highlight, HIGHLIGHT_WIDTH),
    ...batchFaces(overOutline),
  ];
}
