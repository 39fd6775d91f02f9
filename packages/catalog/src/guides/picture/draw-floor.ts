import { BLOCK_SIZE, addVectors, getBounds, scaleVector } from '../geometry/vector.ts';
import type { Bounds, Point } from '../geometry/vector.ts';
import type { Cell, Part } from '../scene/types.ts';
import { applyCamera, projectCellCorner } from './camera.ts';
import type { Camera } from './camera.ts';
import type { Palette } from './palette.ts';
import { createFill, formatPolygon } from './path-data.ts';
import { projectModel } from './project-model.ts';
import type { PathShape } from './types.ts';

/** In blocks. */
const MARGIN = 0.25;
const MIN_SHADOW_HEIGHT = 0.25;
const THICKNESS = 0.16;

function getPartBounds({ kind, facing, cell }: Part): Bounds {
  const { min, max } = projectModel(kind, facing).bounds;
  return {
    min: addVectors(cell, scaleVector(min, 1 / BLOCK_SIZE)),
    max: addVectors(cell, scaleVector(max, 1 / BLOCK_SIZE)),
  };
}

/** The floor slab under `parts`, in blocks. */
export function getFloorBounds(parts: readonly Part[]): Bounds {
  const { min, max } = getBounds(
    parts.flatMap((part) => {
      const bounds = getPartBounds(part);
      return [bounds.min, bounds.max, part.cell, addVectors(part.cell, [1, 1, 1])];
    }),
  );
  return {
    min: [min[0] - MARGIN, -THICKNESS, min[2] - MARGIN],
    max: [max[0] + MARGIN, 0, max[2] + MARGIN],
  };
}

export function projectBoxOutline({ min, max }: Bounds): Point[] {
  const corners: Cell[] = [
    [min[0], max[1], min[2]],
    [max[0], max[1], min[2]],
    [max[0], min[1], min[2]],
    [max[0], min[1], max[2]],
    [min[0], min[1], max[2]],
    [min[0], max[1], max[2]],
  ];
  return corners.map(projectCellCorner);
}

function formatFootprint({ min, max }: Bounds, camera: Camera): string {
  const corners: Cell[] = [
    [min[0], 0, min[2]],
    [max[0], 0, min[2]],
    [max[0], 0, max[2]],
    [min[0], 0, max[2]],
  ];
  return formatPolygon(corners.map((corner) => applyCamera(camera, projectCellCorner(corner))));
}

function listAlternateTiles({ min, max }: Bounds): Bounds[] {
  const tiles: Bounds[] = [];
  for (let x = Math.floor(min[0]); x < max[0]; x++) {
    for (let z = Math.floor(min[2]); z < max[2]; z++) {
      if ((x + z) % 2 === 0) continue;
      tiles.push({
        min: [Math.max(x, min[0]), 0, Math.max(z, min[2])],
        max: [Math.min(x + 1, max[0]), 0, Math.min(z + 1, max[2])],
      });
    }
  }
  return tiles;
}

/** Draws a checkered floor, one tile per block, with the shadow of each part. */
export function drawFloor(
  floor: Bounds,
  parts: readonly Part[],
  camera: Camera,
  palette: Palette,
): PathShape[] {
  const outline = projectBoxOutline(floor).map((point) => applyCamera(camera, point));
  const tiles = listAlternateTiles(floor).map((tile) => formatFootprint(tile, camera));
  const shadows = parts
    .map(getPartBounds)
    .filter((bounds) => bounds.max[1] > MIN_SHADOW_HEIGHT)
    .map((bounds) => formatFootprint(bounds, camera));
  return [
    createFill(formatPolygon(outline), palette.floorEdge),
    createFill(formatFootprint(floor, camera), palette.floorTile),
    createFill(tiles.join(''), palette.floorAlternateTile),
    { ...createFill(shadows.join(''), '#000000'), fillOpacity: 0.13 },
  ];
}
