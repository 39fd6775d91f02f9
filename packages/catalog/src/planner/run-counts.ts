import { getRunCount } from '../recipes/index.ts';
import {
  getDemand,
  getProducedAmount,
  type ContainerLoop,
  type InputEdge,
  type OutputEdge,
  type PlanGraph,
  type ResourceNode,
  type StepNode,
} from './graph/nodes.ts';

/** The containers that a refilling step fills for a goal line. It can do so after all other steps. */
function getDeferredAmount(input: InputEdge): number {
  const loop = input.step.containerLoop;
  if (loop?.containerInput !== input) return 0;
  return Math.min(input.consumedAmount, loop.emptyingInputs[0]?.resource.goalAmount ?? 0);
}

/** The amount of `resource` that is available once the step at `stepIndex` has taken its inputs. */
function getBalance(resource: ResourceNode, stepIndex: number): number {
  let balance = resource.stockAmount;
  for (const output of resource.suppliers) {
    if (output.step.index < stepIndex) balance += output.producedAmount;
  }
  for (const input of resource.consumers) {
    if (input.step.index <= stepIndex) balance -= input.consumedAmount - getDeferredAmount(input);
  }
  return balance;
}

export function getTotalProduced(resource: ResourceNode): number {
  let total = 0;
  for (const output of resource.suppliers) total += output.producedAmount;
  return total;
}

/**
 * The lowest balance of `resource` after the step at `stepIndex`, before anything is gathered.
 * A balance only falls between two suppliers, so its minimum is at a supplier or at the end.
 */
export function getMinimumBalance(resource: ResourceNode, stepIndex: number): number {
  let minimum = resource.stockAmount + getTotalProduced(resource) - getDemand(resource);
  for (const { step, producedAmount } of resource.suppliers) {
    if (step.index > stepIndex && producedAmount > 0) {
      minimum = Math.min(minimum, getBalance(resource, step.index));
    }
  }
  return minimum;
}

function updateContainerLoop({ containerInput, emptyingInputs, surplusOutput }: ContainerLoop) {
  const emptiedAmount = emptyingInputs.reduce((sum, input) => sum + input.consumedAmount, 0);
  const refilledAmount = Math.min(emptiedAmount, containerInput.consumedAmount);
  containerInput.consumedAmount -= refilledAmount;
  surplusOutput.producedAmount = emptiedAmount - refilledAmount;
}

/** What every run but the last gives back, such as the obsidian that survives crushing. */
function subtractRecycledAmount(input: InputEdge, output: OutputEdge): void {
  const amount = getProducedAmount(Math.max(input.step.runCount - 1, 0), output.yieldPerRun);
  input.consumedAmount -= amount;
  output.producedAmount -= amount;
}

function setRunCount(step: StepNode, runCount: number): void {
  step.runCount = runCount;
  for (const output of step.outputs) {
    output.producedAmount = getProducedAmount(runCount, output.yieldPerRun);
  }
  for (const input of step.inputs) {
    const previousAmount = input.consumedAmount;
    input.consumedAmount = runCount * input.amountPerRun;
    if (input.recycledOutput) subtractRecycledAmount(input, input.recycledOutput);
    if (input === step.containerLoop?.containerInput) updateContainerLoop(step.containerLoop);
    input.resource.consumedAmount += input.consumedAmount - previousAmount;
  }
}

/** The runs that cover the step's own products when no other step supplies them. */
function getUpperRunCount(step: StepNode): number {
  let runCount = 0;
  for (const { resource, yieldPerRun } of step.outputs) {
    if (resource.producer !== step) continue;
    const missingAmount = getDemand(resource) - resource.stockAmount;
    runCount = Math.max(runCount, getRunCount(missingAmount, yieldPerRun));
  }
  return runCount;
}

/** The fewest runs that keep the balance of every crafted output at 0 or more. */
function getMinimumRunCount(step: StepNode): number {
  let runCount = 0;
  for (const { resource, yieldPerRun, producedAmount } of step.outputs) {
    if (!resource.producer) continue;
    const requiredAmount = producedAmount - getMinimumBalance(resource, step.index);
    runCount = Math.max(runCount, getRunCount(requiredAmount, yieldPerRun));
  }
  return runCount;
}

function hasSharedProduct(step: StepNode): boolean {
  return step.outputs.some(({ resource }) => resource.producer && resource.suppliers.length > 1);
}

/**
 * Sets every step's `runCount`. Steps are visited last to first, so that a resource's demand is
 * complete before it is rounded. The first pass ignores by-products and is feasible. The second
 * removes the runs that by-products make unnecessary, and is feasible after each removal.
 */
export function assignRunCounts(graph: PlanGraph): void {
  const reversedSteps = [...graph.steps].reverse();
  for (const step of reversedSteps) setRunCount(step, getUpperRunCount(step));
  if (!reversedSteps.some(hasSharedProduct)) return;
  for (const step of reversedSteps) {
    const runCount = getMinimumRunCount(step);
    if (runCount !== step.runCount || step.containerLoop) setRunCount(step, runCount);
  }
}
