import { addBorder } from '../rendering/material.ts';
import { drawCube } from '../rendering/solid.ts';
import { drawSprite } from '../rendering/sprite.ts';
import { STONE } from './solids/materials.ts';

/** Shapes that say nothing about an item but that it exists. */
export const GENERIC_SHAPES = {
  generic_block: drawCube(addBorder(STONE, '2')),
  generic_item: drawSprite(`
    ...dd..dd...
    ...dcddcc...
    55555dc55554
    44444dc44443
    22222cb22221
    43333dc33332
    43333dc33332
    dddddddddddc
    43333dc33332
    43333dc33332
    32222cb22221
  `),
};
