import { FUEL_ITEM_ID } from '../fuel.ts';
import { breakCycle, findCycle } from './break-cycles.ts';
import {
  addContainerLoops,
  addReturnedContainers,
  extractRefills,
  type ContainerRefill,
} from './containers.ts';
import { expandGoals, type CycleBreaks, type ExpansionSettings } from './expand-goals.ts';
import type { PlanGraph, ResourceNode, StepNode } from './nodes.ts';
import { orderSteps, type ByProduct } from './order-steps.ts';

/** Terminates because each iteration adds a new entry to `cycleBreaks`, and the book is finite. */
function expandWithoutCycles(goalItemIds: readonly string[], settings: ExpansionSettings) {
  const cycleBreaks: CycleBreaks = { gatheredIds: new Set(), defaultedIngredients: new Set() };
  for (;;) {
    const graph = expandGoals(goalItemIds, settings, cycleBreaks);
    const cycle = findCycle(graph);
    if (!cycle) return graph;
    breakCycle(cycle, settings.choices, cycleBreaks);
  }
}

function involvesItem({ resources, steps }: PlanGraph, itemId: string): boolean {
  return (
    resources.has(itemId) ||
    (itemId === FUEL_ITEM_ID && steps.some((step) => step.recipe.process.usesFuel))
  );
}

/**
 * Lets stock select members only when a tag matches a stocked item that the plan would otherwise
 * not involve, so that logging the plan's own materials does not replace them with others.
 */
function expandWithStock(goalItemIds: readonly string[], settings: ExpansionSettings): PlanGraph {
  const matchedIds: string[] = [];
  const ignoreStock = (itemId: string) => {
    if (settings.isStocked(itemId)) matchedIds.push(itemId);
    return false;
  };
  const graph = expandWithoutCycles(goalItemIds, { ...settings, isStocked: ignoreStock });
  return matchedIds.every((itemId) => involvesItem(graph, itemId))
    ? graph
    : expandWithoutCycles(goalItemIds, settings);
}

function linkRecycledOutputs({ inputs, outputs }: StepNode): void {
  for (const input of inputs) {
    input.recycledOutput = outputs.find((output) => output.resource === input.resource);
  }
}

/** Makes the furnace steps consumers of crafted `fuel`, unless crafting it takes a furnace. */
function addFuelInputs(fuel: ResourceNode, steps: readonly StepNode[]): void {
  const { producer } = fuel;
  if (!producer) return;
  const furnaceSteps = steps.filter((step) => step.recipe.process.usesFuel);
  if (furnaceSteps.some((step) => step.index <= producer.index)) return;
  for (const step of furnaceSteps) {
    step.fuelInput = {
      step,
      resource: fuel,
      recipeInputs: [],
      amountPerRun: 0,
      recycledOutput: undefined,
      consumedAmount: 0,
    };
    fuel.consumers.push(step.fuelInput);
  }
}

/** The acyclic, ordered graph of everything that the goals can need. All amounts are still 0. */
export function buildGraph(goalItemIds: readonly string[], settings: ExpansionSettings): PlanGraph {
  const graph = expandWithStock(goalItemIds, settings);
  const refills: ContainerRefill[] = [];
  const byProducts: ByProduct[] = [];
  const tools = new Set<ResourceNode>();
  for (const step of graph.steps) {
    addReturnedContainers(settings.book, graph, step);
    if (step.outputs.length > 1) {
      refills.push(...extractRefills(settings.book, step));
      byProducts.push(...step.outputs.filter(({ resource }) => resource.producer !== step));
      linkRecycledOutputs(step);
    }
    for (const input of step.inputs) input.resource.consumers.push(input);
    for (const output of step.outputs) output.resource.suppliers.push(output);
    for (const { resource } of step.tools) tools.add(resource);
  }
  for (const { emptyingInput, containerInput } of refills) {
    // A filled container from stock is emptied without being refilled. One that is a tool counts as
    // stocked from the start, so that logging it does not reorder the steps.
    if (tools.has(emptyingInput.resource) || settings.isStocked(emptyingInput.resource.id)) {
      byProducts.push({ step: emptyingInput.step, resource: containerInput.resource });
    }
  }
  const fuel = graph.resources.get(FUEL_ITEM_ID);
  const steps = orderSteps(graph.steps, byProducts, fuel);
  steps.forEach((step, index) => {
    step.index = index;
  });
  addContainerLoops(refills);
  if (fuel) addFuelInputs(fuel, steps);
  return { ...graph, steps };
}
