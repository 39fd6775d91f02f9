import {
  BLOCK_CENTER,
  addDecals,
  createDisc,
  createFramedBox,
  createGear,
  createPrism,
  createRectangle,
  createStrip,
} from '../geometry/solids.ts';
import type { Polygon, Solid, Span } from '../geometry/solids.ts';
import type { Axis, Direction, Point, Vector } from '../geometry/vector.ts';
import {
  ANDESITE,
  BLACK,
  BRASS,
  COPPER,
  DARK_COPPER,
  DARK_WOOD,
  LIGHT_WOOD,
  RUBBER,
} from './colors.ts';

/** A drawing of one part in a 16-unit cell, with its front to the south. */
export interface PartModel {
  /** The items that building the part uses. Empty for scenery and for items being processed. */
  readonly itemIds: readonly string[];
  readonly createSolids: () => Solid[];
}

export function defineModel(itemIds: readonly string[], createSolids: () => Solid[]): PartModel {
  return { itemIds, createSolids };
}

export function repeatItem(itemId: string, count: number): string[] {
  return Array.from({ length: count }, () => itemId);
}

export function createShaft(axis: Axis, span: Span = [0, 16], center: Point = BLOCK_CENTER): Solid {
  return createPrism(ANDESITE, axis, span, createDisc(1.8, center, 4));
}

/** The two ends of a shaft that passes through a body occupying `bodySpan`. */
export function createShaftEnds(axis: Axis, bodySpan: Span, center: Point = BLOCK_CENTER): Solid[] {
  return [
    createShaft(axis, [Math.min(0, bodySpan[0] - 1), bodySpan[0]], center),
    createShaft(axis, [bodySpan[1], Math.max(16, bodySpan[1] + 1)], center),
  ];
}

export function addShaftSockets(solid: Solid, sides: readonly Direction[]): Solid {
  return addDecals(
    solid,
    sides,
    [BLACK, createRectangle(4.5, 4.5, 11.5, 11.5)],
    [ANDESITE, createRectangle(6, 6, 10, 10)],
  );
}

export function createAndesiteCasing(min?: Vector, max?: Vector): Solid {
  return createFramedBox(ANDESITE, DARK_WOOD, min, max);
}

export function createBrassCasing(min?: Vector, max?: Vector): Solid {
  return createFramedBox(BRASS, DARK_WOOD, min, max);
}

export function createCopperCasing(min?: Vector, max?: Vector): Solid {
  return createFramedBox(COPPER, DARK_COPPER, min, max);
}

export function createTrainCasing(min?: Vector, max?: Vector): Solid {
  return createFramedBox(BRASS, RUBBER, min, max);
}

export function createCog(axis: Axis, span: Span = [6.5, 9.5]): Solid {
  return createGear(LIGHT_WOOD, axis, span, 9.4, 8);
}

/** An arrow for a decal, pointing from `tail` to `tip`. */
export function createArrowPolygon(tail: Point, tip: Point): Polygon {
  const middle: Point = [(tail[0] + tip[0]) / 2, (tail[1] + tip[1]) / 2];
  const length = Math.hypot(tip[0] - tail[0], tip[1] - tail[1]);
  const stem = createStrip(tail, middle, length * 0.3);
  const head = createStrip(middle, tip, length * 0.85);
  return [...stem.slice(0, 2), ...head.slice(0, 1), tip, ...head.slice(3), ...stem.slice(2)];
}
