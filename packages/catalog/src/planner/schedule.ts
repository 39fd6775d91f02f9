import { createPlanStep } from './describe-step.ts';
import { assignFuelAmounts, FUEL_ITEM_ID } from './fuel.ts';
import { getOrCreateResource, type PlanGraph, type ResourceNode } from './graph/nodes.ts';
import { assignRunCounts } from './run-counts.ts';
import { getLeftoverAmount, raiseReservedAmounts } from './stock-allocation.ts';
import { assignToolAmounts } from './tools.ts';
import type { PlanStep } from './types.ts';

/** The part of a plan that an entry on a gathered resource leaves as it is. */
export interface Schedule {
  readonly steps: readonly PlanStep[];
  readonly stationItemIds: readonly string[];
  /** The number of runs that burn fuel. */
  readonly fuelRunCount: number;
  readonly gatheredResources: readonly ResourceNode[];
  readonly toolResources: readonly ResourceNode[];
  /** The resources of which some may be left over. */
  readonly surplusResources: readonly ResourceNode[];
}

/** True when the resource's goal or stock can change a run count, a tool amount or the fuel. */
export function affectsSchedule(resource: ResourceNode): boolean {
  const isSuppliedFuel = resource.id === FUEL_ITEM_ID && resource.suppliers.length > 0;
  return resource.producer !== null || resource.containerLoops.length > 0 || isSuppliedFuel;
}

function canHaveSurplus(resource: ResourceNode): boolean {
  return affectsSchedule(resource)
    ? getLeftoverAmount(resource) > 0
    : resource.suppliers.length > 0;
}

/** Assigns the run counts, tool amounts and fuel that the graph's goals and stock require. */
export function assignSchedule(graph: PlanGraph): Schedule {
  const fuel = getOrCreateResource(graph.resources, FUEL_ITEM_ID);
  const resources = [...graph.resources.values()];
  for (const resource of resources) resource.reservedAmount = 0;
  // Tools and fuel follow from the run counts, and the stock that they take can add runs.
  do {
    for (const resource of resources) resource.toolAmount = 0;
    assignRunCounts(graph);
    assignToolAmounts(graph);
    assignFuelAmounts(fuel, graph.steps);
  } while (raiseReservedAmounts(resources));

  const steps = graph.steps.filter((step) => step.runCount > 0).map(createPlanStep);
  const processes = new Set(steps.map((step) => step.recipe.process));
  return {
    steps,
    stationItemIds: [...new Set([...processes].flatMap((process) => process.stationItemIds))],
    fuelRunCount: steps
      .filter((step) => step.recipe.process.usesFuel)
      .reduce((sum, step) => sum + step.runCount, 0),
    gatheredResources: resources.filter((resource) => resource.isUsed && !resource.producer),
    toolResources: resources.filter((resource) => resource.toolAmount > 0),
    surplusResources: resources.filter(canHaveSurplus),
  };
}
