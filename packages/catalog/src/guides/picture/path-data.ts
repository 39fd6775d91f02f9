import type { Point } from '../geometry/vector.ts';
import type { PathShape } from './types.ts';

function formatPoint(point: Point): string {
  return `${Math.round(point[0] * 10) / 10} ${Math.round(point[1] * 10) / 10}`;
}

export function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function formatPolygon(points: readonly Point[]): string {
  return `${formatPolyline(points)}Z`;
}

export function formatRoundedRectangle(
  [centerX, centerY]: Point,
  width: number,
  height: number,
  radius: number,
): string {
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${formatPoint([centerX - innerWidth / 2, centerY - height / 2])}`,
    `h${innerWidth}${arc} ${radius} ${radius}`,
    `v${innerHeight}${arc} ${-radius} ${radius}`,
    `h${-innerWidth}${arc} ${-radius} ${-radius}`,
    `v${-innerHeight}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

export function formatCircle(center: Point, radius: number): string {
  return formatRoundedRectangle(center, 2 * radius, 2 * radius, radius);
}

export function createFill(d: string, fill: string): PathShape {
  return { d, fill, stroke: 'none', strokeWidth: 0 };
}

export function createStroke(d: string, stroke: string, strokeWidth: number): PathShape {
  return { d, fill: 'none', stroke, strokeWidth };
}
