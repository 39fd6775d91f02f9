import { getRunCount, isItemId } from '../../recipes/index.ts';
import type { RunInput } from '../graph/types.ts';
import { getInputAmount, getProducedAmount, sumBy, sumHeld } from '../solve/amounts.ts';
import { getFuelAmount, getFuelTicks } from '../solve/fuel.ts';
import { getStage, Inventory, listBurnableFuels, type InputPart } from '../solve/inventory.ts';
import type { Plan, PlanStep } from '../solve/types.ts';
import { findAwaitedStation } from './stations.ts';

/** A tool may be spare or on a line. */
export function getHeldAmount({ spare, linesByItemId }: Plan, itemId: string): number {
  return (spare.get(itemId) ?? 0) + sumHeld(linesByItemId.get(itemId));
}

/** The runs that the player logs on the step itself. */
export function getLoggedRunCount({ isImplied, runCount, refillCount }: PlanStep): number {
  return isImplied ? 0 : runCount - refillCount;
}

function canRun(plan: Plan, firstStep: PlanStep, firstRunCount: number): boolean {
  const stage = getStage(plan, firstStep);
  const inventory = new Inventory(stage);

  function hasContainers(containerId: string): boolean {
    return (plan.spare.get(containerId) ?? 0) >= (stage.balances.get(containerId)?.toolAmount ?? 0);
  }

  /** Fluids and refills are made on the way. A fluid that no step makes is taken to be there. */
  function canSupply(
    { containerId }: RunInput,
    { resourceId, amount, availableAmount }: InputPart,
  ): boolean {
    const lackingAmount = amount - availableAmount;
    if (lackingAmount === 0) return true;
    const step = stage.balances.get(resourceId)?.step;
    const product = step?.outputs.find((output) => output.resourceId === resourceId);
    if (!step || !product) return !isItemId(resourceId);
    const isRefill = containerId !== undefined && step.refillCount > 0;
    if (!step.isImplied && !isRefill) return false;
    const runCount = getRunCount(lackingAmount, product.yieldPerRun);
    if (!hasInputs(step, runCount, isRefill)) return false;
    for (const output of step.outputs) {
      inventory.addResource(output.resourceId, getProducedAmount(runCount, output.yieldPerRun));
    }
    inventory.takeResource(resourceId, lackingAmount);
    return true;
  }

  function hasInputs(step: PlanStep, runCount: number, isRefill: boolean): boolean {
    const containerId = isRefill ? stage.balances.get(step.productId)?.containerId : undefined;
    const fuelAmount = getFuelAmount(getFuelTicks(step.recipe, runCount));
    return (
      step.inputs.every((input) =>
        input.resourceId === containerId
          ? hasContainers(containerId)
          : inventory
              .takeInput(input, getInputAmount(input, runCount))
              .every((part) => canSupply(input, part)),
      ) &&
      step.tools.every(({ resourceId, amount }) => getHeldAmount(plan, resourceId) >= amount) &&
      fuelAmount <= sumBy(listBurnableFuels(stage), (fuel) => fuel.amount) &&
      findAwaitedStation(plan, step) === undefined
    );
  }

  return hasInputs(firstStep, firstRunCount, firstStep.refillCount === firstStep.runCount);
}

/** True when the step has a button, and inputs, tools, fuel and stations allow at least one run. */
export function isStepReady(plan: Plan, step: PlanStep): boolean {
  return !step.isImplied && canRun(plan, step, 1);
}

/** The runs that are possible now if this step goes first. */
export function getReadyRunCount(plan: Plan, step: PlanStep): number {
  let possibleCount = 0;
  let maxCount = step.isImplied ? step.runCount : getLoggedRunCount(step);
  if (!canRun(plan, step, 1)) return 0;
  while (possibleCount < maxCount) {
    const runCount = Math.ceil((possibleCount + maxCount) / 2);
    if (canRun(plan, step, runCount)) possibleCount = runCount;
    else maxCount = runCount - 1;
  }
  return possibleCount;
}
