import type { Bounds } from '../geometry/vector.ts';

interface Sortable {
  readonly bounds: Bounds;
  readonly screenBounds: Bounds;
}

const AXIS_INDICES = [0, 1, 2] as const;
const TOLERANCE = 0.01;

/** Bounds that only touch do not overlap. */
export function hasOverlap(left: Bounds, right: Bounds): boolean {
  return (
    left.max[1] - right.min[1] > TOLERANCE &&
    right.max[1] - left.min[1] > TOLERANCE &&
    left.max[0] - right.min[0] > TOLERANCE &&
    right.max[0] - left.min[0] > TOLERANCE &&
    left.max[2] - right.min[2] > TOLERANCE &&
    right.max[2] - left.min[2] > TOLERANCE
  );
}

/** Compares along the axis that separates the boxes or, if they intersect, penetrates least. */
function isBehind(left: Bounds, right: Bounds): boolean {
  let leastPenetration = Infinity;
  let isLeftBehind = true;
  for (const axis of AXIS_INDICES) {
    const penetrationIfBehind = left.max[axis] - right.min[axis];
    const penetrationIfInFront = right.max[axis] - left.min[axis];
    const penetration = Math.min(penetrationIfBehind, penetrationIfInFront);
    const isConcentric = Math.abs(penetrationIfBehind - penetrationIfInFront) < TOLERANCE;
    if (!isConcentric && penetration < leastPenetration) {
      leastPenetration = penetration;
      isLeftBehind = penetrationIfBehind < penetrationIfInFront;
    }
  }
  return isLeftBehind;
}

/** Maps each solid to the solids that it covers. The keys are in back-to-front order. */
export function sortByDepth<T extends Sortable>(solids: readonly T[]): Map<T, T[]> {
  const unvisited = new Map<T, T[]>(solids.map((solid) => [solid, []]));
  solids.forEach((first, firstIndex) => {
    for (let secondIndex = firstIndex + 1; secondIndex < solids.length; secondIndex++) {
      const second = solids[secondIndex] as T;
      if (!hasOverlap(first.screenBounds, second.screenBounds)) continue;
      if (isBehind(first.bounds, second.bounds)) unvisited.get(second)?.push(first);
      else unvisited.get(first)?.push(second);
    }
  });

  const sorted = new Map<T, T[]>();
  function visitSolid(solid: T): void {
    const coveredSolids = unvisited.get(solid);
    if (!coveredSolids) return;
    unvisited.delete(solid);
    coveredSolids.forEach(visitSolid);
    sorted.set(solid, coveredSolids);
  }
  solids.forEach(visitSolid);
  return sorted;
}
