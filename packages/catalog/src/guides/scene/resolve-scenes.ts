import { addVectors } from '../geometry/vector.ts';
import type { Bounds } from '../geometry/vector.ts';
import type { Annotation, Part, Scene, SceneCommand } from './types.ts';

const EMPTY_SCENE: Scene = {
  parts: [],
  highlightedParts: new Set(),
  annotations: [],
  buildIndex: 0,
};

function selectParts(parts: readonly Part[], { min, max }: Bounds): Part[] {
  const selected = parts.filter(({ cell }) =>
    ([0, 1, 2] as const).every((axis) => cell[axis] >= min[axis] && cell[axis] <= max[axis]),
  );
  if (selected.length === 0) {
    throw new Error(`The region from [${min.join()}] to [${max.join()}] contains no part.`);
  }
  return selected;
}

function excludeParts(parts: readonly Part[], excluded: readonly Part[]): Part[] {
  return parts.filter((part) => !excluded.includes(part));
}

function mergeParts(parts: readonly Part[], added: readonly Part[]): Part[] {
  const addedCells = new Set(added.map((part) => part.cell.join()));
  return [...parts.filter((part) => !addedCells.has(part.cell.join())), ...added];
}

function applyCommands(previous: Scene, commands: readonly SceneCommand[]): Scene {
  let { parts, buildIndex } = previous;
  const selectedParts: Part[] = [];
  const annotations: Annotation[] = [];
  for (const command of commands) {
    switch (command.type) {
      case 'clear':
        parts = [];
        buildIndex += 1;
        break;
      case 'add':
        parts = mergeParts(parts, command.parts);
        break;
      case 'remove':
        parts = excludeParts(parts, selectParts(parts, command.region));
        break;
      case 'move': {
        const sources = selectParts(parts, command.region);
        const moved = sources.map((part) => ({
          ...part,
          cell: addVectors(part.cell, command.offset),
        }));
        parts = mergeParts(excludeParts(parts, sources), moved);
        break;
      }
      case 'highlight':
        selectedParts.push(...selectParts(parts, command.region));
        break;
      default:
        annotations.push(command);
    }
  }
  // A highlight on every part distinguishes none, so a new build has only explicit highlights.
  const newParts = excludeParts(parts, previous.parts);
  const changedParts = newParts.length === parts.length ? [] : newParts;
  return {
    parts,
    highlightedParts: new Set([...changedParts, ...selectedParts]),
    annotations,
    buildIndex,
  };
}

/** Accumulates the steps' changes into one complete scene per step. */
export function resolveScenes(
  steps: readonly { readonly picture: readonly SceneCommand[] }[],
): Scene[] {
  let scene = EMPTY_SCENE;
  return steps.map((step) => {
    scene = applyCommands(scene, step.picture);
    return scene;
  });
}
