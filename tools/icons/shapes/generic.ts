import { drawSprite } from '../rendering/sprite.ts';

/** Shapes that say nothing about an item but that it exists. */
export const GENERIC_SHAPES = {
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
