import { addVectors, getCirclePoint, rotateVector } from '../geometry/vector.ts';
import type { Axis, Direction, Point } from '../geometry/vector.ts';
import type { FlowAnnotation, RotationAnnotation } from '../scene/types.ts';
import { applyCamera, projectCellCenter } from './camera.ts';
import type { Camera } from './camera.ts';
import type { Palette } from './palette.ts';
import { createStroke, formatPolygon, formatPolyline } from './path-data.ts';
import type { PathShape } from './types.ts';

type Arrow = FlowAnnotation | RotationAnnotation;

const VISIBLE_SIDES: Readonly<Record<Axis, Direction>> = { x: 'east', y: 'up', z: 'south' };
const ARC_START_DEGREES = -40;
const ARC_STEP_DEGREES = 13;
const ARC_POINT_COUNT = 21;
const LINE_WIDTH = 3;
const OUTLINE_WIDTH = 5.5;
const HEAD_RADIUS = 5.2;

/** The arc lies on the cell's visible side. */
function projectArc({ cell, axis, direction, radius }: RotationAnnotation): Point[] {
  const counterclockwisePoints = Array.from({ length: ARC_POINT_COUNT }, (_, index) => {
    const [x, y] = getCirclePoint([0, 0], radius, ARC_START_DEGREES + index * ARC_STEP_DEGREES);
    return projectCellCenter(addVectors(cell, rotateVector([x, y, 0.5], VISIBLE_SIDES[axis])));
  });
  return direction === 'ccw' ? counterclockwisePoints : counterclockwisePoints.reverse();
}

/** One pass of Chaikin's algorithm, which rounds a polyline and keeps its end points. */
function cutCorners(points: readonly Point[]): Point[] {
  return points.flatMap((point, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    if (!previous || !next) return [point];
    return [previous, next].map(([x, y]): Point => [
      (3 * point[0] + x) / 4,
      (3 * point[1] + y) / 4,
    ]);
  });
}

/** Returns the arrow's line, from tail to head. */
export function projectArrow(arrow: Arrow): Point[] {
  return arrow.type === 'rotation'
    ? projectArc(arrow)
    : cutCorners(cutCorners(arrow.cells.map(projectCellCenter)));
}

function formatArrowHead(points: readonly Point[]): string {
  const [previous, end] = points.slice(-2) as [Point, Point];
  const degrees = (Math.atan2(end[1] - previous[1], end[0] - previous[0]) * 180) / Math.PI;
  return formatPolygon(
    [0, 125, -125].map((offset) => getCirclePoint(end, HEAD_RADIUS, degrees + offset)),
  );
}

export function drawArrow(arrow: Arrow, camera: Camera, palette: Palette): PathShape[] {
  const kind = arrow.type === 'rotation' ? 'rotation' : arrow.kind;
  const color = palette.arrows[kind];
  const points = projectArrow(arrow).map((point) => applyCamera(camera, point));
  const line = createStroke(formatPolyline(points), color, LINE_WIDTH);
  const head = { ...createStroke(formatArrowHead(points), color, LINE_WIDTH), fill: color };
  return [
    createStroke(line.d + head.d, palette.lineOutline, OUTLINE_WIDTH),
    kind === 'signal' || kind === 'air' ? { ...line, strokeDasharray: '4 6' } : line,
    head,
  ];
}
