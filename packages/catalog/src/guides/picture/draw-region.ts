import { addVectors } from '../geometry/vector.ts';
import type { Cell, RegionAnnotation } from '../scene/types.ts';
import { applyCamera, projectCellCorner } from './camera.ts';
import type { Camera } from './camera.ts';
import { projectBoxOutline } from './draw-floor.ts';
import type { Palette } from './palette.ts';
import { createStroke, formatPolygon, formatPolyline } from './path-data.ts';
import type { PathShape } from './types.ts';

/** In blocks. Keeps the edges clear of the blocks inside. */
const OUTSET = 0.07;

/** Draws a region as a translucent box with dashed edges. */
export function drawRegion(
  { kind, region }: RegionAnnotation,
  camera: Camera,
  palette: Palette,
): PathShape {
  const min = addVectors(region.min, [-OUTSET, -OUTSET, -OUTSET]);
  const max = addVectors(region.max, [1 + OUTSET, 1 + OUTSET, 1 + OUTSET]);
  const outline = projectBoxOutline({ min, max }).map((point) => applyCamera(camera, point));
  const edgeEnds: Cell[] = [
    [min[0], max[1], max[2]],
    [max[0], min[1], max[2]],
    [max[0], max[1], min[2]],
  ];
  const frontEdges = edgeEnds.map((end) =>
    formatPolyline([max, end].map((corner) => applyCamera(camera, projectCellCorner(corner)))),
  );
  return {
    ...createStroke(formatPolygon(outline) + frontEdges.join(''), palette.regions[kind], 2.4),
    strokeDasharray: '6 5',
    fill: palette.regions[kind],
    fillOpacity: kind === 'gap' ? 0.06 : 0.18,
  };
}
