import { getRunCount } from '../recipes/index.ts';
import { getMinimumBalance } from './balances.ts';
import { updateFuelInputs } from './fuel.ts';
import {
  getDemand,
  getProducedAmount,
  type ContainerLoop,
  type InputEdge,
  type OutputEdge,
  type PlanGraph,
  type StepNode,
} from './graph/nodes.ts';

function updateContainerLoop(loop: ContainerLoop): void {
  const { containerInput, emptyingInputs } = loop;
  const emptiedAmount = emptyingInputs.reduce((sum, input) => sum + input.consumedAmount, 0);
  const refilledAmount = Math.min(emptiedAmount, containerInput.consumedAmount);
  containerInput.consumedAmount -= refilledAmount;
  loop.surplusAmount = emptiedAmount - refilledAmount;
}

/** What every run but the last gives back, such as the obsidian that survives crushing. */
function subtractRecycledAmount(input: InputEdge, output: OutputEdge): void {
  const runCount = Math.max(input.step.runCount - 1, 0);
  const returnedAmount = getProducedAmount(runCount, output.yieldPerRun);
  const amount = Math.min(returnedAmount, runCount * input.amountPerRun);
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
  if (step.fuelInput) updateFuelInputs(step.fuelInput.resource);
}

/** The runs that cover the step's own products when no other step supplies them. */
function getUpperRunCount(step: StepNode): number {
  let runCount = 0;
  for (const { resource, yieldPerRun } of step.outputs) {
    if (resource.producer !== step) continue;
    const missingAmount = getDemand(resource) + resource.reservedAmount - resource.stockAmount;
    runCount = Math.max(runCount, getRunCount(missingAmount, yieldPerRun));
  }
  return runCount;
}

/** The part of `output` that keeps its resource's balance at `reservedAmount` or more. */
export function getRequiredOutputAmount({ step, resource, producedAmount }: OutputEdge): number {
  return producedAmount + resource.reservedAmount - getMinimumBalance(resource, step.index);
}

/** The fewest runs that yield the required amount of every crafted output. */
function getMinimumRunCount(step: StepNode): number {
  let runCount = 0;
  for (const output of step.outputs) {
    if (!output.resource.producer) continue;
    runCount = Math.max(runCount, getRunCount(getRequiredOutputAmount(output), output.yieldPerRun));
  }
  return runCount;
}

function hasSharedProduct(step: StepNode): boolean {
  return step.outputs.some(
    ({ resource }) =>
      resource.producer && resource.suppliers.length + resource.containerLoops.length > 1,
  );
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
