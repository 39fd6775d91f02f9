import type { PlanGraph, ResourceNode, StepNode } from './graph/nodes.ts';

type ToolAmounts = Map<ResourceNode, number>;

/** For each step that empties refilled containers, the empty containers that one run needs. */
function getContainerAmounts(graph: PlanGraph): Map<StepNode, ToolAmounts> {
  const amountsByStep = new Map<StepNode, ToolAmounts>();
  for (const { containerLoop, runCount } of graph.steps) {
    if (!containerLoop || runCount === 0) continue;
    const { resource: container, producedAmount: surplusAmount } = containerLoop.surplusOutput;
    for (const { step, resource, amountPerRun } of containerLoop.emptyingInputs) {
      // A filled container in stock joins the loop once it is emptied.
      const filledAmount = Math.min(resource.stockAmount, surplusAmount);
      const amounts = amountsByStep.get(step) ?? new Map<ResourceNode, number>();
      const emptyAmount = Math.max(amountPerRun - filledAmount, 0);
      amounts.set(container, (amounts.get(container) ?? 0) + emptyAmount);
      amountsByStep.set(step, amounts);
    }
  }
  return amountsByStep;
}

/** Sets each resource's `toolAmount` to the most that one step needs at a time. */
export function assignToolAmounts(graph: PlanGraph): void {
  const containerAmounts = getContainerAmounts(graph);
  for (const step of graph.steps) {
    if (step.runCount === 0 || (step.tools.length === 0 && !containerAmounts.has(step))) continue;
    const amounts: ToolAmounts = new Map(containerAmounts.get(step));
    for (const { resource, amountPerRun } of step.tools) {
      amounts.set(resource, (amounts.get(resource) ?? 0) + amountPerRun);
    }
    for (const [resource, amount] of amounts) {
      resource.toolAmount = Math.max(resource.toolAmount, amount);
    }
  }
}
