import type { Ingredient, Recipe } from '../../recipes/index.ts';
import { FUEL_ITEM_ID } from '../graph/selection.ts';
import { sumBy } from './amounts.ts';
import type { Amounts } from './types.ts';

export const FUEL_INGREDIENT: Ingredient = {
  key: 'fuel',
  members: [FUEL_ITEM_ID, 'minecraft:charcoal'],
};

const TICKS_PER_FUEL_ITEM = 1600;
/** Blast furnaces and smokers work and burn at twice the rate of a furnace. */
const DOUBLE_RATE_PROCESS_IDS = ['minecraft:blasting', 'minecraft:smoking'];

/** The burn time that the runs take, at the rate of a furnace. */
export function getFuelTicks({ process, durationTicks }: Recipe, runCount: number): number {
  if (!process.usesFuel || durationTicks === null) return 0;
  return runCount * durationTicks * (DOUBLE_RATE_PROCESS_IDS.includes(process.id) ? 2 : 1);
}

export function getFuelAmount(ticks: number): number {
  return Math.ceil(ticks / TICKS_PER_FUEL_ITEM);
}

/** Each kind of furnace is rounded up apart, because two cannot share a coal. */
export function sumFuelAmounts(ticksByProcessId: Amounts): number {
  return sumBy(ticksByProcessId.values(), getFuelAmount);
}
