/** Create's rules for passing rotation between parts, as a check on the arrows in the pictures. */
import type { Part } from '../scene/types.ts';

const AXIS_INDICES = { east: 0, west: 0, up: 1, down: 1, south: 2, north: 2 } as const;
const SMALL_COG_KINDS = ['cog', 'encasedCog', 'pump'];
const CHAIN_KINDS = ['chainDrive', 'chainGearshift'];
const BELT_KINDS = ['beltStart', 'beltMiddle', 'beltWithShaft', 'beltEnd'];
const AXLE_KINDS = [
  'shaft',
  'encasedShaft',
  'brassEncasedShaft',
  'cog',
  'largeCog',
  'clutch',
  'crushingWheel',
];

export function getAxisIndex(part: Part) {
  return AXIS_INDICES[part.facing];
}

/** 1 if two parts drive each other in the same direction, -1 if in opposite ones, otherwise 0. */
function getCoupling(first: Part, second: Part): number {
  const axis = getAxisIndex(first);
  if (axis !== getAxisIndex(second)) return 0;
  const offsets = ([0, 1, 2] as const).map((index) =>
    Math.abs(first.cell[index] - second.cell[index]),
  );
  const kinds = [first.kind, second.kind];
  const areBothIn = (group: string[]) => kinds.every((kind) => group.includes(kind));
  const isAdjacent = Math.hypot(...offsets) === 1;

  if (offsets[axis] !== 0) return isAdjacent && areBothIn(AXLE_KINDS) ? 1 : 0;
  if (isAdjacent && areBothIn(SMALL_COG_KINDS)) return -1;
  if (isAdjacent && (areBothIn(CHAIN_KINDS) || areBothIn(BELT_KINDS))) return 1;
  const isDiagonal = offsets.filter((offset) => offset === 1).length === 2;
  return isDiagonal && kinds.includes('cog') && kinds.includes('largeCog') ? -1 : 0;
}

/** Maps every part that `source` drives to 1 (same direction) or -1 (opposite direction). */
export function propagateRotation(parts: readonly Part[], source: Part): Map<Part, number> {
  const signs = new Map([[source, 1]]);
  for (const [driver, sign] of signs) {
    for (const part of parts) {
      const coupling = getCoupling(driver, part);
      if (coupling !== 0 && !signs.has(part)) signs.set(part, sign * coupling);
    }
  }
  return signs;
}
