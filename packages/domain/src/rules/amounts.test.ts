import { expect, test } from 'vitest';
import { splitAmount } from './amounts.ts';

test.each([
  [1184, 64, 0, 18, 32],
  [1728, 64, 1, 0, 0],
  [450, 16, 1, 1, 2],
  [30, 1, 1, 0, 3],
])(
  '%i with a stack size of %i is %i boxes, %i stacks and %i items',
  (amount, stackSize, shulkerBoxes, stacks, items) => {
    expect(splitAmount(amount, stackSize)).toEqual({ shulkerBoxes, stacks, items });
  },
);
