import { createBox, createCylinder, createRadialBoxes } from '../../rendering/geometry.ts';
import { addGrain, overrideFaces, type Material } from '../../rendering/material.ts';
import { drawSolid } from '../../rendering/solid.ts';
import { LIGHT_WOOD, STEEL } from './materials.ts';

/** Dark edges make the teeth of a wheel stand out from its face. */
const WHEEL_WOOD = overrideFaces('u', { front: addGrain('w', 0.05) });

function createGear(radius: number, toothCount: number) {
  const teeth = { count: toothCount, radii: [0, radius], width: 3.2 } as const;
  return [
    ...createRadialBoxes('z', teeth, [7.5, 9.5], WHEEL_WOOD),
    createCylinder('z', radius - 3.5, [7.5, 9.5], WHEEL_WOOD),
  ];
}

function createSpokedWheel(radius: number, spokeCount: number, material: Material) {
  const rim = { count: 12, radii: [radius - 2.5, radius], width: radius * 0.55 } as const;
  const spokes = { count: spokeCount, radii: [0, radius - 1], width: 1.8 } as const;
  return [
    ...createRadialBoxes('z', spokes, [7.5, 9], material),
    ...createRadialBoxes('z', rim, [7, 9.5], material),
  ];
}

export const WHEEL_SHAPES = {
  cogwheel: drawSolid(
    ...createGear(11, 8),
    createCylinder('z', 4, [7, 10], 'u'),
    createBox([6, 6, 2], [10, 10, 13], 'p'),
  ),
  large_cogwheel: drawSolid(
    ...createGear(13.5, 12),
    createCylinder('z', 7.5, [6, 10.1], 't'),
    ...createRadialBoxes('z', { count: 4, radii: [0, 8], width: 3 }, [10, 10.5], 'v'),
    createBox([6, 6, 0], [10, 10, 15], 'o'),
  ),
  water_wheel: drawSolid(
    ...createRadialBoxes('z', { count: 8, radii: [0, 8], width: 1.5 }, [4, 12], 'v'),
    createCylinder('z', 5.5, [3, 12.5], WHEEL_WOOD),
    createCylinder('z', 2, [2, 15], 'o'),
    createBox([0, 0, 2], [14, 1, 15], addGrain('U', 0.15)),
  ),
  large_water_wheel: drawSolid(
    ...createRadialBoxes('z', { count: 12, radii: [10, 13.5], width: 1.5 }, [5, 10], 'w'),
    ...createSpokedWheel(11.5, 8, 'u'),
    createCylinder('z', 3, [4, 11], STEEL),
    createBox([-3, -5, 5], [11, -3.5, 11], addGrain('U', 0.15)),
  ),
  crushing_wheel: drawSolid(
    ...createRadialBoxes('z', { count: 12, radii: [0, 12.5], width: 3 }, [4, 11], 'm'),
    createCylinder('z', 10, [3.5, 12], STEEL),
    createCylinder('z', 5.5, [12, 12.5], LIGHT_WOOD),
    createCylinder('z', 2, [12, 16], 'o'),
  ),
  flywheel: drawSolid(...createSpokedWheel(13, 8, 'C'), createCylinder('z', 3, [4, 12], STEEL)),
  valve_handle: drawSolid(
    ...createSpokedWheel(9.5, 4, '3'),
    createCylinder('z', 2, [1, 11], STEEL),
  ),
  pump: drawSolid(
    createCylinder('z', 4.5, [-1, 17], 'C'),
    ...createGear(10, 8),
    createCylinder('z', 5.5, [15, 17], 'D'),
    createCylinder('z', 3, [17, 17.1], 'k'),
  ),
};
