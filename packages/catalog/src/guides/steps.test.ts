import { expect, it } from 'vitest';
import { resolveStepIndex } from './steps.ts';

const STEP = { en: '', es: '', picture: [] };

it.each([
  [undefined, 0],
  [2, 1],
  [0, 0],
  [99, 2],
  [1.5, 0],
  [NaN, 0],
])('resolves step number %s of three to index %i', (stepNumber, expectedIndex) => {
  expect(resolveStepIndex({ steps: [STEP, STEP, STEP] }, stepNumber)).toBe(expectedIndex);
});
