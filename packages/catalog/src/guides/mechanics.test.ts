import { describe, expect, it } from 'vitest';
import { resolveScenes } from './scene/resolve-scenes.ts';
import type { Part, Scene } from './scene/types.ts';
import { getImageRef } from './steps.ts';
import { getAxisIndex, propagateRotation } from './test-support/rotation-network.ts';
import { GUIDES } from './topics.ts';

const SCENES = GUIDES.flatMap((guide) =>
  resolveScenes(guide.steps).map((scene, index) => ({ ...scene, name: getImageRef(guide, index) })),
);

function findPart(scene: Scene, cell: readonly number[]) {
  return scene.parts.find((part) => part.cell.join() === cell.join());
}

/** An arrow lies on its cell's visible side, so a fractional cell is within the next whole one. */
function listRotatingParts(scene: Scene) {
  return scene.annotations
    .filter((annotation) => annotation.type === 'rotation')
    .flatMap((arrow) => {
      const part = findPart(scene, arrow.cell.map(Math.ceil));
      return part ? [{ part, arrow }] : [];
    });
}

function isOverheadMachine({ kind, facing }: Part) {
  return (
    ['press', 'mixer', 'spout', 'emptySpout'].includes(kind) ||
    (kind === 'deployer' && facing === 'down')
  );
}

describe('mechanics in the pictures', () => {
  it('draws the arrow of a shaft or wheel around its own axis', () => {
    expect.hasAssertions();
    for (const scene of SCENES) {
      for (const { part, arrow } of listRotatingParts(scene)) {
        if (!/^(shaft|cog|largeCog)$|Wheel$|^belt/.test(part.kind)) continue;
        expect(arrow.axis, scene.name).toBe('xyz'[getAxisIndex(part)]);
      }
    }
  });

  it('turns connected parts in directions that agree', () => {
    expect.hasAssertions();
    for (const scene of SCENES) {
      const rotatingParts = listRotatingParts(scene);
      for (const source of rotatingParts) {
        const signs = propagateRotation(scene.parts, source.part);
        for (const { part, arrow } of rotatingParts.filter((other) => signs.has(other.part))) {
          expect(arrow.direction === source.arrow.direction ? 1 : -1, scene.name).toBe(
            signs.get(part),
          );
        }
      }
    }
  });

  it('leaves one block between an overhead machine and its depot, belt or basin', () => {
    expect.hasAssertions();
    for (const scene of SCENES) {
      for (const { cell } of scene.parts.filter(isOverheadMachine)) {
        const surfaces = scene.parts.filter(
          (part) =>
            /depot|belt|basin/i.test(part.kind) &&
            part.cell[0] === cell[0] &&
            part.cell[2] === cell[2],
        );
        for (const surface of surfaces) expect(cell[1] - surface.cell[1], scene.name).toBe(2);
      }
    }
  });
});
