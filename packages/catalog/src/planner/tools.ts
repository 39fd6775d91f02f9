import { getBalance, getFilledAmount, getNetFilledAmount } from './balances.ts';
import type { ContainerLoop, PlanGraph, ResourceNode, StepNode } from './graph/nodes.ts';
import { getRequiredAmount } from './stock-allocation.ts';

/** The steps before whose runs the loop's containers are filled. */
function listSuppliedSteps({ filledItem }: ContainerLoop): StepNode[] {
  return filledItem.consumers
    .flatMap(({ step }) => (step.containerLoop ? listSuppliedSteps(step.containerLoop) : [step]))
    .filter((step) => step.runCount > 0);
}

/** Of the containers that `step` empties, those that are full when its first run starts. */
function getInitiallyFullAmount(loop: ContainerLoop, step: StepNode): number {
  const input = loop.emptyingInputs.find((candidate) => candidate.step === step);
  if (!input) return 0;
  const refilledAmount = getFilledAmount(loop, step.index) - getFilledAmount(loop, step.index - 1);
  const stockedAmount = input.consumedAmount - refilledAmount;
  return Math.max(stockedAmount, input.amountPerRun);
}

/**
 * The containers from filled stock that are empty and not used up after `step`. Negative when steps
 * have used up containers that only a later step empties.
 */
function getSpareAmount(container: ResourceNode, step: StepNode): number {
  const emptiedAmount = container.containerLoops.reduce(
    (sum, loop) => sum + Math.max(-getNetFilledAmount(loop, step.index), 0),
    0,
  );
  const initialAmount = getRequiredAmount(container);
  const balance = getBalance(container, step.index) - container.stockAmount + initialAmount;
  return Math.min(emptiedAmount, balance);
}

/** The amount of `resource` that container loops have taken from the tools while `step` runs. */
function getBorrowedAmount(resource: ResourceNode, step: StepNode): number {
  if (resource.containerLoops.length === 0) return 0;
  const fullAmount = resource.containerLoops.reduce(
    (sum, loop) => sum + getInitiallyFullAmount(loop, step),
    0,
  );
  return Math.max(fullAmount - getSpareAmount(resource, step), 0);
}

function raiseToolAmount(resource: ResourceNode, amount: number): void {
  resource.toolAmount = Math.max(resource.toolAmount, amount);
}

/** Sets each resource's `toolAmount` to the most that one step needs at a time. */
export function assignToolAmounts(graph: PlanGraph): void {
  for (const step of graph.steps) {
    if (step.runCount === 0) continue;
    for (const { resource, amountPerRun } of step.tools) {
      raiseToolAmount(resource, amountPerRun + getBorrowedAmount(resource, step));
    }
    if (!step.containerLoop) continue;
    for (const suppliedStep of listSuppliedSteps(step.containerLoop)) {
      for (const { resource } of step.inputs) {
        raiseToolAmount(resource, getBorrowedAmount(resource, suppliedStep));
      }
    }
  }
}
