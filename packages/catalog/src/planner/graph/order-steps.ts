import { CRAFTING_PROCESS_ID } from '../defaults/process-ranks.ts';
import type { ResourceNode, StepNode } from './nodes.ts';

export interface ByProduct {
  readonly step: StepNode;
  readonly resource: ResourceNode;
}

interface OrderNode {
  readonly step: StepNode;
  readonly dependencies: OrderNode[];
  readonly dependents: OrderNode[];
  pendingDependencyCount: number;
}

function addDependency(node: OrderNode, dependency: OrderNode): void {
  node.dependencies.push(dependency);
  node.pendingDependencyCount++;
  dependency.dependents.push(node);
}

function collectDependencies(node: OrderNode, collected: Set<OrderNode>): Set<OrderNode> {
  if (!collected.has(node)) {
    collected.add(node);
    for (const dependency of node.dependencies) collectDependencies(dependency, collected);
  }
  return collected;
}

/** Puts `step` before `consumingSteps`, except those that it depends on. */
function addSupplierDependencies(
  nodes: readonly OrderNode[],
  step: StepNode,
  consumingSteps: readonly StepNode[],
): void {
  const supplier = nodes[step.index];
  if (!supplier || consumingSteps.length === 0) return;
  const dependencies = collectDependencies(supplier, new Set());
  for (const { index } of consumingSteps) {
    const consumer = nodes[index];
    if (consumer && !dependencies.has(consumer)) addDependency(consumer, supplier);
  }
}

/** Puts the steps that yield `fuel` before the steps that burn it. */
function addFuelDependencies(nodes: readonly OrderNode[], fuel: ResourceNode): void {
  if (fuel.suppliers.length === 0) return;
  const furnaceSteps = nodes.map(({ step }) => step).filter((step) => step.recipe.process.usesFuel);
  for (const { step } of fuel.suppliers) {
    if (step !== fuel.producer) addSupplierDependencies(nodes, step, furnaceSteps);
  }
  // The producer is last, because it may be a furnace that can burn the by-product of the others.
  if (fuel.producer) addSupplierDependencies(nodes, fuel.producer, furnaceSteps);
}

function createOrderNodes(steps: readonly StepNode[]): OrderNode[] {
  const nodes = steps.map((step): OrderNode => ({
    step,
    dependencies: [],
    dependents: [],
    pendingDependencyCount: 0,
  }));
  for (const node of nodes) {
    for (const { resource } of node.step.inputs) {
      const producer = resource.producer && nodes[resource.producer.index];
      if (producer) addDependency(node, producer);
    }
  }
  return nodes;
}

/** Other stations go before the crafting table, which most steps need, so that it has few visits. */
function selectNextProcessId(processIds: string[]): string | undefined {
  return processIds.find((processId) => processId !== CRAFTING_PROCESS_ID) ?? processIds[0];
}

/** A topological order of acyclic `steps` that stays with one process for as long as it can. */
export function orderSteps(
  steps: readonly StepNode[],
  byProducts: readonly ByProduct[],
  fuel: ResourceNode | undefined,
): StepNode[] {
  const queueByProcessId = new Map<string, OrderNode[]>();
  function enqueueNode(node: OrderNode): void {
    const processId = node.step.recipe.process.id;
    const queue = queueByProcessId.get(processId);
    if (queue) queue.push(node);
    else queueByProcessId.set(processId, [node]);
  }

  const nodes = createOrderNodes(steps);
  for (const { step, resource } of byProducts) {
    const consumingSteps = resource.consumers.map((input) => input.step);
    addSupplierDependencies(nodes, step, consumingSteps);
  }
  if (fuel) addFuelDependencies(nodes, fuel);
  for (const node of nodes) {
    if (node.pendingDependencyCount === 0) enqueueNode(node);
  }
  const orderedSteps: StepNode[] = [];
  let processId = selectNextProcessId([...queueByProcessId.keys()]);
  while (processId !== undefined) {
    // The queue grows during the loop, as dependents with the same process become ready.
    for (const node of queueByProcessId.get(processId) ?? []) {
      orderedSteps.push(node.step);
      for (const dependent of node.dependents) {
        dependent.pendingDependencyCount--;
        if (dependent.pendingDependencyCount === 0) enqueueNode(dependent);
      }
    }
    queueByProcessId.delete(processId);
    processId = selectNextProcessId([...queueByProcessId.keys()]);
  }
  return orderedSteps;
}
