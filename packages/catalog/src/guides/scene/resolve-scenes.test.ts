import { describe, expect, it } from 'vitest';
import { addPart, clearScene, moveParts, removeParts, showRotation } from './commands.ts';
import { resolveScenes } from './resolve-scenes.ts';
import type { Part, Scene, SceneCommand } from './types.ts';

const FIRST_PICTURE = [
  addPart('motor', [0, 0, 0]),
  addPart('shaft', [0, 0, 1]),
  showRotation([0, 0, 1], 'z', 'cw'),
];

function resolveSecondStep(...picture: SceneCommand[]) {
  return resolveScenes([{ picture: FIRST_PICTURE }, { picture }])[1] as Scene;
}

function listKinds(parts: Iterable<Part>) {
  return Array.from(parts, (part) => part.kind);
}

describe('resolveScenes', () => {
  it('keeps the parts of earlier steps', () => {
    expect(listKinds(resolveSecondStep(addPart('cog', [0, 0, 2])).parts)).toEqual([
      'motor',
      'shaft',
      'cog',
    ]);
  });

  it('highlights only what the step adds', () => {
    expect(listKinds(resolveSecondStep(addPart('cog', [0, 0, 2])).highlightedParts)).toEqual([
      'cog',
    ]);
  });

  it('replaces the part in an occupied cell', () => {
    expect(listKinds(resolveSecondStep(addPart('cog', [0, 0, 1])).parts)).toEqual(['motor', 'cog']);
  });

  it('moves the parts of a region together', () => {
    const { parts } = resolveSecondStep(moveParts([0, 0, 0], [0, 0, 1], [0, 0, 1]));
    expect(parts.map((part) => part.cell[2])).toEqual([1, 2]);
  });

  it('drops the annotations of earlier steps', () => {
    expect(resolveSecondStep().annotations).toEqual([]);
  });

  it('highlights nothing in a new build', () => {
    expect(resolveSecondStep(clearScene(), addPart('cog', [0, 0, 0])).highlightedParts.size).toBe(
      0,
    );
  });

  it('rejects a command that selects no part', () => {
    expect(() => resolveSecondStep(removeParts([5, 0, 0]))).toThrow('[5,0,0] contains no part');
  });
});
