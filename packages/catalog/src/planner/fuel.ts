import { getBalance, getTotalProduced } from './balances.ts';
import { getDemand, type ResourceNode, type StepNode } from './graph/nodes.ts';
import { getRequiredAmount } from './stock-allocation.ts';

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

/** Divides what `steps` burn into the surplus of earlier steps and what the player supplies. */
export function assignFuelAmounts(fuel: ResourceNode, steps: readonly StepNode[]): void {
  const getBurnedAmount = (stepCount: number) =>
    getFuelAmount(steps.slice(0, stepCount), (step) => step.runCount);
  const burnedAmount = getBurnedAmount(steps.length);
  let minimumBalance = fuel.stockAmount + getTotalProduced(fuel) - getDemand(fuel) - burnedAmount;
  // A balance only falls between two suppliers, so its minimum is at a supplier or at the end.
  for (const { step } of fuel.suppliers) {
    const balance = getBalance(fuel, step.index) - getBurnedAmount(step.index + 1);
    minimumBalance = Math.min(minimumBalance, balance);
  }
  const initialAmount = fuel.stockAmount - minimumBalance;
  fuel.fuelAmount = Math.max(initialAmount - getRequiredAmount(fuel), 0);
  fuel.surplusFuelAmount = burnedAmount - fuel.fuelAmount;
}
