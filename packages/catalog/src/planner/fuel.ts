import type { StepNode } from './graph/nodes.ts';

export const FUEL_ITEM_ID = 'minecraft:coal';

const TICKS_PER_FUEL_ITEM = 1600;
/** Blast furnaces and smokers work and burn at twice the rate of a furnace. */
const DOUBLE_RATE_PROCESS_IDS = ['minecraft:blasting', 'minecraft:smoking'];

/** The coal that `steps` burn. Each kind of station is rounded up apart: two cannot share a coal. */
export function getFuelAmount(
  steps: readonly StepNode[],
  getStepRunCount: (step: StepNode) => number,
): number {
  const ticksByProcessId = new Map<string, number>();
  for (const step of steps) {
    const { process, durationTicks } = step.recipe;
    if (!process.usesFuel || durationTicks === null) continue;
    const burnRate = DOUBLE_RATE_PROCESS_IDS.includes(process.id) ? 2 : 1;
    const ticks = getStepRunCount(step) * durationTicks * burnRate;
    ticksByProcessId.set(process.id, (ticksByProcessId.get(process.id) ?? 0) + ticks);
  }
  let fuelAmount = 0;
  for (const ticks of ticksByProcessId.values()) {
    fuelAmount += Math.ceil(ticks / TICKS_PER_FUEL_ITEM);
  }
  return fuelAmount;
}
