import { expect, test } from 'vitest';
import { createScaleOps, scaleTarget } from './scale-list.ts';

test.each([1, 70, 3333])('dividing by 3 reverses multiplying %i by 3', (target) => {
  expect(scaleTarget(scaleTarget(target, 'multiply', 3), 'divide', 3)).toBe(target);
});

test('dividing rounds up', () => {
  expect(scaleTarget(10, 'divide', 3)).toBe(4);
});

test('a target that does not change gets no op', () => {
  expect(createScaleOps([{ target: 1 }], 'divide', 2)).toEqual([]);
});
