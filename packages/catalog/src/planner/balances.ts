import {
  getDemand,
  isFuelInput,
  type ContainerLoop,
  type InputEdge,
  type ResourceNode,
} from './graph/nodes.ts';

/** What steps yield of `resource`, including the containers that are emptied and not refilled. */
export function getTotalProduced(resource: ResourceNode): number {
  let total = 0;
  for (const output of resource.suppliers) total += output.producedAmount;
  for (const loop of resource.containerLoops) total += loop.surplusAmount;
  return total;
}

/**
 * The fillings that the steps up to and including `stepIndex` need. A container is filled only when
 * a step lacks a filled one, and those for a goal line are filled after the last step.
 */
export function getFilledAmount(loop: ContainerLoop, stepIndex: number): number {
  const { filledItem, containerInput } = loop;
  const fillingStep = containerInput.step;
  if (stepIndex <= fillingStep.index) return 0;
  let minimumBalance = getBalance(filledItem, stepIndex);
  for (const { step } of filledItem.suppliers) {
    if (step.index > fillingStep.index && step.index < stepIndex) {
      minimumBalance = Math.min(minimumBalance, getBalance(filledItem, step.index));
    }
  }
  const deferredAmount = minimumBalance - filledItem.reservedAmount;
  return Math.max(fillingStep.runCount - deferredAmount, 0);
}

/** Containers filled less containers emptied. Negative when filled stock has been emptied. */
export function getNetFilledAmount(loop: ContainerLoop, stepIndex: number): number {
  let amount = getFilledAmount(loop, stepIndex);
  for (const input of loop.emptyingInputs) {
    if (input.step.index <= stepIndex) amount -= input.consumedAmount;
  }
  return amount;
}

/** What `input` has consumed once the step at `stepIndex` has taken its inputs. */
function getConsumedAmount(input: InputEdge, stepIndex: number): number {
  const loop = input.step.containerLoop;
  if (!loop || isFuelInput(input)) return input.step.index <= stepIndex ? input.consumedAmount : 0;
  if (input === loop.containerInput) return getNetFilledAmount(loop, stepIndex);
  return input.amountPerRun * getFilledAmount(loop, stepIndex);
}

/**
 * The amount of `resource` that is available once the step at `stepIndex` has taken its inputs and
 * emptied their containers, before anything is gathered.
 */
export function getBalance(resource: ResourceNode, stepIndex: number): number {
  let balance = resource.stockAmount;
  for (const output of resource.suppliers) {
    if (output.step.index < stepIndex) balance += output.producedAmount;
  }
  for (const input of resource.consumers) balance -= getConsumedAmount(input, stepIndex);
  return balance;
}

/** The lowest balance of `resource` after the step at `stepIndex` that tools do not cover. */
export function getMinimumBalance(resource: ResourceNode, stepIndex: number): number {
  let minimum = resource.stockAmount + getTotalProduced(resource) - getDemand(resource);
  if (resource.containerLoops.length > 0) {
    // Refilling may borrow the containers that are tools, so only the other consumers count.
    for (const { step, consumedAmount } of resource.consumers) {
      if (step.index > stepIndex && consumedAmount > 0 && !step.containerLoop) {
        minimum = Math.min(minimum, getBalance(resource, step.index));
      }
    }
    return minimum;
  }
  // A balance only falls between two suppliers, so its minimum is at a supplier or at the end.
  for (const { step, producedAmount } of resource.suppliers) {
    if (step.index > stepIndex && producedAmount > 0) {
      minimum = Math.min(minimum, getBalance(resource, step.index));
    }
  }
  return minimum;
}
