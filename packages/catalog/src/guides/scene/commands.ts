import { getBounds } from '../geometry/vector.ts';
import type { Axis, Direction, Vector } from '../geometry/vector.ts';
import type { PartKind } from '../parts/part-models.ts';
import type {
  Cell,
  FlowKind,
  LabelAnnotation,
  Part,
  RotationDirection,
  SceneCommand,
} from './types.ts';

function listCells(from: Cell, to: Cell): Cell[] {
  const { min, max } = getBounds([from, to]);
  const cells: Cell[] = [];
  for (let x = min[0]; x <= max[0]; x++) {
    for (let y = min[1]; y <= max[1]; y++) {
      for (let z = min[2]; z <= max[2]; z++) cells.push([x, y, z]);
    }
  }
  return cells;
}

/** Starts a new build on an empty floor. */
export function clearScene(): SceneCommand {
  return { type: 'clear' };
}

/** Replaces any part in `cell`. A shaft or a wheel turns about the axis of `facing`. */
export function addPart(kind: PartKind, cell: Cell, facing: Direction = 'south'): SceneCommand {
  return { type: 'add', parts: [{ kind, cell, facing }] };
}

/** Fills the box between two corner cells. */
export function addParts(
  kind: PartKind,
  from: Cell,
  to: Cell,
  facing: Direction = 'south',
): SceneCommand {
  return { type: 'add', parts: listCells(from, to).map((cell) => ({ kind, cell, facing })) };
}

/** Adds a level belt along x or z, with a shaft at each end. */
export function addBelt(from: Cell, to: Cell): SceneCommand {
  const facing = from[2] === to[2] ? 'south' : 'west';
  const parts = listCells(from, to).map((cell, index, cells): Part => {
    if (index === 0) return { kind: 'beltStart', cell, facing };
    return { kind: index === cells.length - 1 ? 'beltEnd' : 'beltMiddle', cell, facing };
  });
  return { type: 'add', parts };
}

export function removeParts(from: Cell, to: Cell = from): SceneCommand {
  return { type: 'remove', region: getBounds([from, to]) };
}

export function moveParts(from: Cell, to: Cell, offset: Vector): SceneCommand {
  return { type: 'move', region: getBounds([from, to]), offset };
}

/** Highlights existing parts. Added and moved parts are highlighted without it. */
export function highlightParts(from: Cell, to: Cell = from): SceneCommand {
  return { type: 'highlight', region: getBounds([from, to]) };
}

export function showRotation(
  cell: Cell,
  axis: Axis,
  direction: RotationDirection,
  radius = 0.36,
): SceneCommand {
  return { type: 'rotation', cell, axis, direction, radius };
}

/** Draws an arrow through the centers of `cells`. */
export function showFlow(kind: FlowKind, ...cells: [Cell, Cell, ...Cell[]]): SceneCommand {
  return { type: 'flow', kind, cells };
}

export function showGlue(from: Cell, to: Cell): SceneCommand {
  return { type: 'region', kind: 'glue', region: getBounds([from, to]) };
}

/** Outlines a block that the player leaves empty. */
export function showGap(cell: Cell): SceneCommand {
  return { type: 'region', kind: 'gap', region: getBounds([cell]) };
}

/** Outlines a mechanical arm's target in the color that the game uses. */
export function showArmTarget(kind: 'input' | 'output', cell: Cell): SceneCommand {
  return { type: 'region', kind, region: getBounds([cell]) };
}

export function showLabel(cell: Cell, en: string, es: string = en): LabelAnnotation {
  return { type: 'label', cell, icon: 'none', text: { en, es } };
}

/** A right-click, with `itemId` in hand if given. */
export function showClick(cell: Cell, en: string, es: string, itemId?: string): SceneCommand {
  return { ...showLabel(cell, en, es), icon: 'rightClick', itemId };
}

export function showLeftClick(cell: Cell, en: string, es: string): SceneCommand {
  return { ...showLabel(cell, en, es), icon: 'leftClick' };
}

export function showWrench(cell: Cell): SceneCommand {
  return showClick(cell, 'Wrench', 'Llave inglesa', 'create:wrench');
}

/** Marks the fault in the picture, and the step as a common mistake. */
export function showMistake(cell: Cell, en: string, es: string): SceneCommand {
  return { ...showLabel(cell, en, es), icon: 'mistake' };
}
