export { addFractions, createFraction, type Fraction } from './fraction.ts';
export { isItemId } from './resource-id.ts';
export type * from './types.ts';
export { getExpectedYield, getRunCount, hasChanceYield } from './yields.ts';
