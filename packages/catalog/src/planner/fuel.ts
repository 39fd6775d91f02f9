import { getBalance, getTotalProduced } from './balances.ts';
import { getDemand, isFuelInput, type ResourceNode, type StepNode } from './graph/nodes.ts';
import { getRequiredAmount } from './stock-allocation.ts';

export const FUEL_ITEM_ID = 'minecraft:coal';

const TICKS_PER_FUEL_ITEM = 1600;
/** Blast furnaces and smokers work and burn at twice the rate of a furnace. */
const DOUBLE_RATE_PROCESS_IDS = ['minecraft:blasting', 'minecraft:smoking'];

/**
 * Returns a function that adds a step's runs to those of its earlier calls and returns the coal
 * that they add. Each kind of station is rounded up apart: two cannot share a coal.
 */
function createFuelCounter(): (step: StepNode, runCount: number) => number {
  const ticksByProcessId = new Map<string, number>();
  return ({ recipe: { process, durationTicks } }, runCount) => {
    if (!process.usesFuel || durationTicks === null) return 0;
    const burnRate = DOUBLE_RATE_PROCESS_IDS.includes(process.id) ? 2 : 1;
    const ticksBefore = ticksByProcessId.get(process.id) ?? 0;
    const ticks = ticksBefore + runCount * durationTicks * burnRate;
    ticksByProcessId.set(process.id, ticks);
    return Math.ceil(ticks / TICKS_PER_FUEL_ITEM) - Math.ceil(ticksBefore / TICKS_PER_FUEL_ITEM);
  };
}

/** The coal that `steps` burn. */
export function getFuelAmount(
  steps: readonly StepNode[],
  getStepRunCount: (step: StepNode) => number,
): number {
  const countFuel = createFuelCounter();
  return steps.reduce((sum, step) => sum + countFuel(step, getStepRunCount(step)), 0);
}

/** Updates every furnace step's demand for crafted `fuel`, since one coal can serve several steps. */
export function updateFuelInputs(fuel: ResourceNode): void {
  const countFuel = createFuelCounter();
  for (const input of fuel.consumers.filter(isFuelInput)) {
    const amount = countFuel(input.step, input.step.runCount);
    fuel.consumedAmount += amount - input.consumedAmount;
    input.consumedAmount = amount;
  }
}

/** The stock of crafted `fuel` that furnaces must burn, because earlier steps yield too little. */
export function getBurnedStockAmount(fuel: ResourceNode): number {
  let burnedAmount = 0;
  let stockAmount = 0;
  for (const input of fuel.consumers.filter(isFuelInput)) {
    burnedAmount += input.consumedAmount;
    const producedAmount = fuel.suppliers
      .filter(({ step }) => step.index < input.step.index)
      .reduce((sum, output) => sum + output.producedAmount, 0);
    stockAmount = Math.max(stockAmount, burnedAmount - producedAmount);
  }
  return stockAmount;
}

export function burnsGatheredFuel(step: StepNode): boolean {
  return step.recipe.process.usesFuel && !step.fuelInput;
}

/** Divides the fuel that is not crafted into the surplus of earlier steps and what is gathered. */
export function assignFuelAmounts(fuel: ResourceNode, steps: readonly StepNode[]): void {
  const furnaceSteps = steps.filter(burnsGatheredFuel);
  const getBurnedAmount = (stepCount: number) =>
    getFuelAmount(furnaceSteps, (step) => (step.index < stepCount ? step.runCount : 0));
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
