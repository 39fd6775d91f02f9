import { addFractions, createFraction, type Fraction } from './fraction.ts';
import type { Recipe } from './types.ts';

/** The mean amount of `resourceId` that one run gives; zero if the recipe does not make it. */
export function getExpectedYield(recipe: Recipe, resourceId: string): Fraction {
  return recipe.outputs
    .filter((output) => output.resourceId === resourceId)
    .map(({ amount, chance }) => createFraction(amount * chance.numerator, chance.denominator))
    .reduce(addFractions, createFraction(0));
}

/** True when the amount of `resourceId` varies between runs. */
export function hasChanceYield(recipe: Recipe, resourceId: string): boolean {
  return recipe.outputs.some(
    (output) => output.resourceId === resourceId && output.chance.denominator > 1,
  );
}

/** `ceil(amount / yieldPerRun)`. Multiplying first keeps the division exact for whole results. */
export function getRunCount(amount: number, yieldPerRun: Fraction): number {
  return Math.ceil((amount * yieldPerRun.denominator) / yieldPerRun.numerator);
}
